// What the browser cannot show: Android's Back, iOS gestures, the keyboard, the
// status bar and screen-reader actions.

import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, StatusBar } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { HomeStatus } from '../src/components/home/HomeStatus';
import { MINUTE_MS } from '../src/config/units';
import { showError } from '../src/store/notices/noticesSlice';
import {
  pressControl,
  renderApp,
  simulateAndroidBack,
} from '../test/renderApp';

jest.useFakeTimers();
// Drawing the buddy is most of the cost of a render, and no test here needs it.
jest.mock('../src/components/pet/rig/LiveBuddy', () => ({
  LiveBuddy: () => null,
}));
// A part of Home that a test can make throw.
jest.mock('../src/components/home/HomeStatus', () => ({
  HomeStatus: jest.fn(),
}));

afterEach(() => {
  cleanup();
  jest.restoreAllMocks();
});

/** False under another screen or a sheet, which hide it from screen readers. */
const isHomeInFront = () => screen.queryByTestId('home') !== null;
const isHeadingShown = name => screen.queryByRole('heading', { name }) !== null;

describe('Android’s Back', () => {
  let pressBack;
  beforeEach(() => {
    pressBack = simulateAndroidBack();
  });

  it('leaves a screen', async () => {
    await renderApp();
    await pressControl('Settings');
    await pressBack();
    expect(isHomeInFront()).toBe(true);
  });

  it('closes a sheet and stays on its screen', async () => {
    await renderApp();
    await pressControl('Settings');
    await pressControl('Buddy, Classic');
    expect(isHeadingShown('Settings')).toBe(false);
    await pressBack();
    expect(isHeadingShown('Settings')).toBe(true);
  });

  it('returns to the previous onboarding step', async () => {
    await renderApp({ onboardingComplete: false });
    await pressControl('I understand');
    await pressBack();
    expect(screen.getByTestId('safety-notice')).toBeOnTheScreen();
  });

  it('is left to the system on Home', async () => {
    await renderApp();
    expect(await pressBack()).toBe(false);
  });

  it('does not leave the app under the lock', async () => {
    const { setSensorInput } = await renderApp();
    await setSensorInput({ speedKmh: 10 });
    expect(await pressBack()).toBe(true);
  });

  it('does not leave a screen under the lock', async () => {
    const { setSensorInput } = await renderApp();
    await pressControl('Settings');
    await setSensorInput({ speedKmh: 10 });
    await pressBack();
    expect(isHeadingShown('Settings')).toBe(true);
  });

  it('does not close a sheet under the lock', async () => {
    const { setSensorInput } = await renderApp();
    await pressControl('Sounds');
    await setSensorInput({ speedKmh: 10 });
    await pressBack();
    expect(isHomeInFront()).toBe(false);
  });
});

describe('the movement lock', () => {
  it('disables the iOS swipe-back gesture', async () => {
    const { setSensorInput } = await renderApp();
    await pressControl('Settings');
    const isSwipeBackEnabled = () =>
      screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.gestureEnabled;
    expect(isSwipeBackEnabled()).toBe(true);
    await setSensorInput({ speedKmh: 10 });
    expect(isSwipeBackEnabled()).toBe(false);
  });

  it.each([
    [0, true],
    [10, false],
  ])(
    'at %d km/h lets VoiceOver’s escape gesture go back: %s',
    async (speedKmh, expected) => {
      const { setSensorInput } = await renderApp();
      await pressControl('Settings');
      await setSensorInput({ speedKmh });
      fireEvent(
        screen.getByRole('heading', { name: 'Settings' }),
        'accessibilityEscape'
      );
      expect(isHomeInFront()).toBe(expected);
    }
  );

  it('dismisses the keyboard', async () => {
    const { setSensorInput } = await renderApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await setSensorInput({ speedKmh: 10 });
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('leaves the pet and the dashboard readable to a screen reader', async () => {
    const { setSensorInput } = await renderApp({ mode: 'drive' });
    await setSensorInput({ speedKmh: 30 });
    expect(screen.getByTestId('pet')).toBeOnTheScreen();
    expect(screen.getByTestId('dashboard')).toBeOnTheScreen();
  });

  it('offers screen readers Unlock in place of the hold', async () => {
    const { setSensorInput, advanceDeviceClock, store } = await renderApp();
    await advanceDeviceClock(5000);
    await setSensorInput({ speedKmh: 30 });
    await advanceDeviceClock(3000);
    await setSensorInput({ speedKmh: null });
    await advanceDeviceClock(10_000);
    const stoppedButton = screen.getByLabelText('Stopped?');
    const [action] = stoppedButton.props.accessibilityActions;
    fireEvent(stoppedButton, 'accessibilityAction', {
      nativeEvent: { actionName: action.name },
    });
    expect(store.getState().drive.locked).toBe(false);
  });
});

describe('the status bar in the light theme', () => {
  const getBarStyle = () => screen.UNSAFE_getByType(StatusBar).props.barStyle;

  it('is light on Home’s dark stage', async () => {
    await renderApp();
    expect(getBarStyle()).toBe('light-content');
  });

  it('is dark on other screens', async () => {
    await renderApp();
    await pressControl('Settings');
    expect(getBarStyle()).toBe('dark-content');
  });
});

it('announces a notice to screen readers', async () => {
  const { store } = await renderApp();
  act(() => store.dispatch(showError('Something failed.')));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Something failed.'
  );
});

it('commits nothing during five minutes in the background', async () => {
  const { device, advanceDeviceClock, onCommit } = await renderApp();
  await act(async () => device.lifecycle.setState('background'));
  onCommit.mockClear();
  await advanceDeviceClock(5 * MINUTE_MS);
  expect(onCommit).not.toHaveBeenCalled();
});

describe('after a render error', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    HomeStatus.mockImplementation(() => {
      throw new Error('Render failed');
    });
    await renderApp({ mode: 'code' });
    HomeStatus.mockReset();
  });

  it('says so in place of a blank screen', () => {
    expect(isHeadingShown('Something went wrong')).toBe(true);
  });

  it('restarts on Home with the settings intact', async () => {
    await pressControl('Restart Nodkin');
    expect(screen.getByRole('radio', { name: 'Code' })).toBeChecked();
  });
});

it('says in onboarding that Nodkin senses a drive only on screen', async () => {
  await renderApp({ onboardingComplete: false });
  await pressControl('I understand');
  await pressControl('Continue');
  expect(screen.getByText('Works while it is on screen')).toBeOnTheScreen();
});
