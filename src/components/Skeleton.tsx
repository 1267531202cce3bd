import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../libs/theme/createThemedStyles';
import { radii, spacing } from '../libs/theme/metrics';

const PULSE_DURATION_MS = 800;

/** Pulses its `SkeletonBlock` descendants, which screen readers hear as one loading indicator. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({
  height,
  width,
  borderRadius = radii.field,
}: SkeletonBlockProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, { borderRadius, height, width }]} />;
}

const useStyles = createThemedStyles(colors => ({
  skeleton: { gap: spacing.lg, paddingVertical: spacing.sm },
  block: { backgroundColor: colors.border },
}));
