import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 4;

/** Two fingers enlarge and move `children`, which return to their size when released. */
export function PinchToZoom({ children }: PropsWithChildren): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinchGesture = usePinchGesture({
    onUpdate: event => {
      'worklet';
      scale.set(clamp(event.scale, 1, MAX_SCALE));
    },
    onDeactivate: () => {
      'worklet';
      scale.set(withTiming(1));
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    minPointers: 2,
    onUpdate: event => {
      'worklet';
      offsetX.set(event.translationX);
      offsetY.set(event.translationY);
    },
    onDeactivate: () => {
      'worklet';
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
