// Lets a sideways swipe dismiss its content, except under the movement lock.

import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAppSelector } from '../../../hooks/useStore';
import { selectIsLocked } from '../../../store/drive/driveSlice';

interface Props {
  onDismiss: () => void;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 20;
const DISMISS_DISTANCE = 100;

export function SwipeToDismiss({ onDismiss, children }: Props) {
  const isLocked = useAppSelector(selectIsLocked);
  const offsetX = useSharedValue(0);
  const pan = Gesture.Pan()
    .enabled(!isLocked)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    // A vertical drag scrolls the content instead.
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(event => offsetX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      offsetX.set(withTiming(0));
      if (isCompleted && Math.abs(event.translationX) >= DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
    });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));
  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
