import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  playFrames,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';
import { loadSettings } from '../../../services/settings/settingsStorage';
import { setMotionCapabilities } from '../../../store/system/systemSlice';

jest.useFakeTimers();
// Drawing the buddy is most of the cost of a render, and no test here needs it.
jest.mock('../../../components/pet/rig/LiveBuddy', () => ({
  LiveBuddy: () => null,
}));

let app;
beforeEach(async () => {
  app = await renderApp();
  await pressControl('Settings');
});

it('saves each preference', async () => {
  for (const label of ['Pastimes', 'Reaction sounds', 'Motion']) {
    fireEvent(screen.getByLabelText(label), 'valueChange', false);
  }
  await pressControl('mph');
  expect(await loadSettings(app.device.settingsStore, null)).toMatchObject({
    pastimesEnabled: false,
    reactionSounds: false,
    motionConsent: false,
    units: 'imperial',
  });
});

it('shows the permissions as they are on a return from the system settings', async () => {
  app.device.permissions.statuses = {
    location: 'approximate',
    notifications: 'granted',
    localNetwork: 'denied',
  };
  act(() => app.device.lifecycle.setState('active'));
  await playFrames();
  expect(screen.getByLabelText(/^Location, Approximate/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Notifications, Allowed/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Local network, Not allowed/)
  ).toBeOnTheScreen();
});

it.each([
  [{ hasAccelerometer: true, hasGyroscope: false }, /no gyroscope/],
  [{ hasAccelerometer: false, hasGyroscope: false }, /no motion sensor/],
])('explains a phone with %j', (capabilities, expectedText) => {
  act(() => app.store.dispatch(setMotionCapabilities(capabilities)));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('lets the screen sleep until Home is back', async () => {
  expect(app.device.keepAwake.isEnabled).toBe(false);
  await pressControl('Back');
  expect(app.device.keepAwake.isEnabled).toBe(true);
});
