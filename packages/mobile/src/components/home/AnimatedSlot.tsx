// Takes up space as `style` says, and animates its children to that position
// whenever the layout moves it.

import { useRef, useState, type ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { LAYOUT_TRANSITION_MS } from '../../config/display';

interface Props {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Rounded, because a half-point offset blurs the children. */
const getHalf = (length: number) => Math.round(length / 2);

export function AnimatedSlot({ style, children }: Props) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const centerX = useSharedValue(0);
  const centerY = useSharedValue(0);
  const lastWindowWidth = useRef<number | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { x, y, width, height } = nativeEvent.layout;
    // A covered screen may be laid out with no size.
    if (width === 0) return;
    // The first layout and a rotation are not animated.
    const windowWidth = Dimensions.get('window').width;
    const isAnimated = windowWidth === lastWindowWidth.current;
    lastWindowWidth.current = windowWidth;
    const moveTo = (position: number) =>
      isAnimated
        ? withTiming(position, { duration: LAYOUT_TRANSITION_MS })
        : position;
    centerX.set(moveTo(x + getHalf(width)));
    centerY.set(moveTo(y + getHalf(height)));
    setSize({ width, height });
  }

  const positionStyle = useAnimatedStyle(() => ({
    // Hidden until the first layout has given it a position.
    opacity: centerX.get() === 0 ? 0 : 1,
    transform: [{ translateX: centerX.get() }, { translateY: centerY.get() }],
  }));
  return (
    <>
      <View style={style} onLayout={handleLayout} />
      <Animated.View
        style={[
          styles.content,
          { ...size, left: -getHalf(size.width), top: -getHalf(size.height) },
          positionStyle,
        ]}
      >
        {children}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute' },
});
