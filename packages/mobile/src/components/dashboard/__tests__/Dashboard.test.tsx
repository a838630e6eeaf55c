import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  useAnimatedStyle,
  useDerivedValue,
  useFrameCallback,
} from 'react-native-reanimated';

import { startSensorFeed } from '../../../../../../dev/simulator/sensorFeed';
import { startTestRuntime } from '../../../../../../test/support/testRuntime';
import { findPlainFunctions } from '../../../../test/worklets';
import { SETTLE_DURATION_MS } from '../../../config/dashboard';
import { RuntimeProvider } from '../../../context/RuntimeContext';
import { ThemeProvider } from '../../../context/ThemeContext';
import { Dashboard } from '../Dashboard';

jest.useFakeTimers();
// The real hooks, wrapped to record the worklets that they receive.
jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  return {
    ...actual,
    __esModule: true,
    useAnimatedStyle: jest.fn(actual.useAnimatedStyle),
    useDerivedValue: jest.fn(actual.useDerivedValue),
    useFrameCallback: jest.fn(actual.useFrameCallback),
  };
});

// The drawn figures are hidden from screen readers, which get one label.
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function renderDashboard(settings = {}) {
  const runtime = await startTestRuntime({ mode: 'drive', ...settings });
  const feed = startSensorFeed(runtime.device, { speedKmh: 0 });
  const wrapper = ({ children }) => (
    <RuntimeProvider runtime={runtime}>
      <ThemeProvider scheme="dark">{children}</ThemeProvider>
    </RuntimeProvider>
  );
  render(<Dashboard isVisible />, { wrapper });
  fireEvent(await screen.findByTestId('dashboard'), 'layout', {
    nativeEvent: { layout: { width: 358 } },
  });
  const advanceTime = durationMs =>
    act(() => runtime.device.clock.advanceTimeAsync(durationMs));
  return { feed, advanceTime };
}

function isAnimating() {
  return jest.mocked(useFrameCallback).mock.results.at(-1).value.isActive;
}

it('calls no plain function on the UI thread', async () => {
  await renderDashboard();
  const worklets = [
    useAnimatedStyle,
    useDerivedValue,
    useFrameCallback,
  ].flatMap(hook => jest.mocked(hook).mock.calls.map(([worklet]) => worklet));
  expect(worklets.length).toBeGreaterThan(20);
  expect(worklets.flatMap(worklet => findPlainFunctions(worklet))).toEqual([]);
});

it('shows miles per hour with imperial units', async () => {
  await renderDashboard({ units: 'imperial' });
  expect(screen.getByText('mph', INCLUDE_HIDDEN)).toBeTruthy();
});

it.each([
  [true, 2],
  [false, 0],
])(
  'with motion consent %s, shows %d dials',
  async (motionConsent, expected) => {
    await renderDashboard({ motionConsent });
    expect(screen.getByTestId('dashboard-speed', INCLUDE_HIDDEN)).toBeTruthy();
    expect(
      screen.queryAllByTestId(/^(mirror-car|force-disc)$/, INCLUDE_HIDDEN)
    ).toHaveLength(expected);
  }
);

it('stops its frames while the readings are constant', async () => {
  const { feed, advanceTime } = await renderDashboard();
  await advanceTime(2000);
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS + 100));
  await advanceTime(2000);
  expect(isAnimating()).toBe(false);

  act(() => feed.setInput({ speedKmh: 20 }));
  await advanceTime(1100);
  expect(isAnimating()).toBe(true);
});

it('keeps its frames on until they have drawn the last reading', async () => {
  const { advanceTime } = await renderDashboard();
  await advanceTime(3 * SETTLE_DURATION_MS);
  expect(isAnimating()).toBe(true);
});

it('runs no frames while it is not visible', async () => {
  const { feed, advanceTime } = await renderDashboard();
  screen.rerender(<Dashboard isVisible={false} />);
  act(() => feed.setInput({ speedKmh: 20 }));
  await advanceTime(1100);
  expect(isAnimating()).toBe(false);
});

it('has the current speed as soon as it is visible again', async () => {
  const { feed, advanceTime } = await renderDashboard();
  screen.rerender(<Dashboard isVisible={false} />);
  act(() => feed.setInput({ speedKmh: 20 }));
  await advanceTime(3000);
  screen.rerender(<Dashboard isVisible />);
  expect(screen.getByLabelText(/^20 kilometres per hour/)).toBeTruthy();
});
