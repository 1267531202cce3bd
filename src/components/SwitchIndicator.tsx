import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../libs/theme/createThemedStyles';
import { ANIMATION_DURATION_MS, radii } from '../libs/theme/metrics';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchIndicatorProps {
  isOn: boolean;
  isDisabled?: boolean;
}

/**
 * Draws a switch for a parent with the `switch` role. Unlike the platform's switch it moves only
 * when `isOn` changes, which for a shared rule is when the partner has confirmed.
 */
export function SwitchIndicator({ isOn, isDisabled = false }: SwitchIndicatorProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    backgroundColor: colors.track,
    borderRadius: radii.pill,
    padding: TRACK_PADDING,
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
  },
  trackOn: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
  thumb: {
    backgroundColor: colors.white,
    borderRadius: radii.pill,
    boxShadow: `0 1px 3px ${colors.shadowStrong}`,
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
}));
