// Fades its children in on mount, and out while `isShown` is false. They keep
// their space in the layout.

import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { LAYOUT_TRANSITION_MS } from '../../config/display';

interface Props {
  isShown: boolean;
  testID?: string;
  children: ReactNode;
}

export function FadeView({ isShown, testID, children }: Props) {
  const opacity = useSharedValue(0);

  useEffect(() => {
    opacity.set(
      withTiming(isShown ? 1 : 0, { duration: LAYOUT_TRANSITION_MS })
    );
  }, [isShown, opacity]);

  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[opacityStyle, !isShown && styles.hidden]}
      testID={testID}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hidden: { pointerEvents: 'none' },
});
