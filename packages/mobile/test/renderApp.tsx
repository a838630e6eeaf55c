// Renders the whole app on the real runtime, for behaviour that only a phone has.

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { BackHandler, Platform } from 'react-native';

import { startSensorFeed } from '../../../dev/simulator/sensorFeed';
import { startTestRuntime } from '../../../test/support/testRuntime';
import { App } from '../App';

export async function renderApp(settings = {}) {
  const runtime = await startTestRuntime(settings);
  const feed = startSensorFeed(runtime.device, { speedKmh: 0 });
  const onCommit = jest.fn();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App runtime={runtime} />
    </Profiler>
  );
  await playFrames();
  return {
    ...runtime,
    onCommit,
    setSensorInput: input => act(async () => feed.setInput(input)),
    advanceDeviceClock: durationMs =>
      act(async () => runtime.device.clock.advanceTime(durationMs)),
  };
}

export function playFrames(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
  await playFrames();
}

/** Returns a function that presses Back, and tells whether the app handled it. */
export function simulateAndroidBack() {
  const handlers = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, handler) => {
      handlers.unshift(handler);
      return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
    });
  return async () => {
    let isHandled;
    await act(async () => {
      isHandled = handlers.some(handler => handler());
    });
    return isHandled;
  };
}
