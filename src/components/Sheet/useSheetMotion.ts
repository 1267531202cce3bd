import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '../../libs/theme/metrics';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const SLIDE_IN = { duration: 280, easing: Easing.out(Easing.cubic) };
const SLIDE_OUT = { duration: ANIMATION_DURATION_MS, easing: Easing.in(Easing.quad) };

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

interface SheetMotionOptions {
  /** While false, a drag past the threshold slides back and calls `onDismissBlocked`. */
  canDismiss: boolean;
  onDismissBlocked: () => void;
  onDismissed: () => void;
}

interface SheetMotion {
  backdropStyle: AnimatedViewStyle;
  panelStyle: AnimatedViewStyle;
  dragGesture: PanGesture;
  slideOut: () => void;
}

export function useSheetMotion({
  canDismiss,
  onDismissBlocked,
  onDismissed,
}: SheetMotionOptions): SheetMotion {
  const { height: windowHeight } = useWindowDimensions();
  const offset = useSharedValue(windowHeight);

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_IN));
  }, [offset]);

  const slideOut = (): void => {
    'worklet';
    offset.set(
      withTiming(windowHeight, SLIDE_OUT, isFinished => {
        if (isFinished) {
          scheduleOnRN(onDismissed);
        }
      }),
    );
  };

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      const isDismissal = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isDismissal && canDismiss) {
        slideOut();
        return;
      }
      offset.set(withTiming(0, SLIDE_IN));
      if (isDismissal) {
        scheduleOnRN(onDismissBlocked);
      }
    },
  });

  const backdropStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: 1 - offset.get() / windowHeight,
  }));
  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  return { backdropStyle, panelStyle, dragGesture, slideOut };
}
