import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, radii } from '../../../libs/theme/metrics';
import { useTheme } from '../../../libs/theme/useTheme';

const BURST_TIMING = { duration: 900, easing: Easing.out(Easing.cubic) };
const BURST_RADIUS = 46;
const COLOR_CYCLE = ['accent', 'approved', 'compromise', 'paused'] as const;
const PIECE_COLORS = [...COLOR_CYCLE, ...COLOR_CYCLE, ...COLOR_CYCLE];

/** Expands and fades once. With reduced motion it skips to its invisible end state. */
export function Confetti(): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.8, 1], [0, 1, 1, 0]),
    transform: [{ scale: 0.3 + progress.get() }],
  }));

  useEffect(() => {
    progress.set(withDelay(ANIMATION_DURATION_MS, withTiming(1, BURST_TIMING)));
  }, [progress]);

  return (
    <Animated.View testID="confetti" style={[styles.burst, burstStyle]}>
      {PIECE_COLORS.map((color, index) => {
        const angle = (360 * index) / PIECE_COLORS.length;
        const transform = [{ rotate: `${angle}deg` }, { translateY: -BURST_RADIUS }];
        return (
          <View key={angle} style={[styles.piece, { backgroundColor: colors[color], transform }]} />
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: { alignItems: 'center', justifyContent: 'center', position: 'absolute' },
  piece: { borderRadius: radii.pill, height: 9, position: 'absolute', width: 4 },
});
