import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { LAYOUT_TRANSITION_MS } from '../../../config/display';
import { AnimatedSlot } from '../AnimatedSlot';

jest.useFakeTimers();

const FRAME_MS = 17;

function renderSlot() {
  render(
    <View>
      <AnimatedSlot style={null}>{null}</AnimatedSlot>
    </View>
  );
  const [, slot, content] = screen.root.findAll(({ type }) => type === 'View');
  return {
    setHeight(height, durationMs) {
      const layout = { x: 0, y: 0, width: 390, height };
      fireEvent(slot, 'layout', { nativeEvent: { layout } });
      act(() => jest.advanceTimersByTime(durationMs));
    },
    getCenterY: () => getAnimatedStyle(content).transform[1].translateY,
  };
}

it('takes its first position at once', () => {
  const { setHeight, getCenterY } = renderSlot();
  setHeight(800, FRAME_MS);
  expect(getCenterY()).toBe(400);
});

it('animates to a later position', () => {
  const { setHeight, getCenterY } = renderSlot();
  setHeight(800, FRAME_MS);
  setHeight(400, LAYOUT_TRANSITION_MS / 2);
  expect(getCenterY()).toBeGreaterThan(250);
  expect(getCenterY()).toBeLessThan(350);
});
