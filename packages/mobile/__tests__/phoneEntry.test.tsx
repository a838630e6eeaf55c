import initSqlJs from 'sql.js';

import { getSettingKey } from '../src/services/settings/settingsStorage';
import { advanceTime, installPhone, PLATFORMS } from '../test/phone';

jest.useFakeTimers();
beforeAll(() => initSqlJs());

/** A phone whose owner has finished onboarding and allowed location. */
function installOnboardedPhone(platform) {
  const { modules } = installPhone(platform);
  for (const name of ['safetyAcked', 'motionConsent', 'onboardingComplete']) {
    modules.RNAsyncStorage.entries.set(getSettingKey(name), 'true');
  }
  modules.RNPermissions.answers.location = 'allow';
  return modules;
}

async function launchApp() {
  const { AppRegistry } = jest.requireActual('react-native');
  const { act, render } = jest.requireActual(
    '@testing-library/react-native/pure'
  );
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const [appName, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  const screen = render(<Root />);
  await act(() => advanceTime(100));
  await act(() => advanceTime(100));
  return { appName, screen };
}

describe.each(PLATFORMS)('the phone entry on %s', platform => {
  it('reaches Home with the sensors on, and logs no error', async () => {
    const consoleError = jest.spyOn(console, 'error');
    const modules = installOnboardedPhone(platform);
    const { appName, screen } = await launchApp();

    expect(appName).toBe('Nodkin');
    expect(screen.getByTestId('pet')).toBeTruthy();
    expect(modules.RNSensorsAccelerometer.runningIntervalMs).not.toBeNull();
    expect(modules.RNFusedLocation.watchOptions).not.toBeNull();
    expect(modules.ReactNativeKCKeepAwake.isActive).toBe(true);
    expect(consoleError).not.toHaveBeenCalled();
  });
});

it('reaches Home and names the features whose native modules are missing', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const modules = installOnboardedPhone('ios');
  delete modules.RNBackgroundTimer;
  delete modules.RNSound;
  delete modules.RNSensorsAccelerometer;
  delete modules.RNSensorsGyroscope;
  const { screen } = await launchApp();

  expect(screen.getByTestId('pet')).toBeTruthy();
  expect(modules.RNFusedLocation.watchOptions).not.toBeNull();
  expect(
    screen.getByText(
      'Not working on this phone: timers under the locked screen, sound, motion.'
    )
  ).toBeTruthy();
});
