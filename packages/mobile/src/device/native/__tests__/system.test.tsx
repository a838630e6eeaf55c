import {
  advanceTime,
  installPhone,
  PLATFORMS,
  startPhone,
} from '../../../../test/phone';
import { HOUR_MS, MINUTE_MS } from '../../../config/units';

jest.useFakeTimers();

describe.each(PLATFORMS)('the clock on %s', platform => {
  it('counts the time that the phone slept', () => {
    const { device, modules } = startPhone(platform);
    modules.RNBackgroundTimer.simulateSleep(HOUR_MS);
    expect(device.clock.getMonotonicMs()).toBe(HOUR_MS);
  });

  it('moves only the date when the user sets the time', () => {
    const { device, modules } = startPhone(platform);
    const epochMs = device.clock.getEpochMs();
    modules.RNBackgroundTimer.shiftWallClock(-HOUR_MS);
    expect(device.clock.getEpochMs()).toBe(epochMs - HOUR_MS);
    expect(device.clock.getMonotonicMs()).toBe(0);
  });

  it('fires a timeout that expired in sleep within a second of waking', async () => {
    const { device, modules } = startPhone(platform);
    const callback = jest.fn();
    device.clock.setTimeout(callback, 15 * MINUTE_MS);
    modules.RNBackgroundTimer.simulateSleep(HOUR_MS);
    await advanceTime(1000);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('needs one native timer for a watchdog that is reset 1,000 times', () => {
    const { device, modules } = startPhone(platform);
    for (let count = 0; count < 1000; count++) {
      device.clock.setTimeout(jest.fn(), 30_000)();
    }
    expect(modules.RNBackgroundTimer.setTimeout).toHaveBeenCalledTimes(1);
  });
});

describe.each(PLATFORMS)('the lifecycle on %s', platform => {
  it.each([
    ['showSystemPrompt', 'inactive'],
    ['leaveApp', 'background'],
  ])('reports %s as %s, and then the return', (action, expected) => {
    const { device, modules } = startPhone(platform);
    const listener = jest.fn();
    device.lifecycle.subscribe(listener);
    modules.AppState[action]();
    expect(listener).toHaveBeenLastCalledWith(expected);
    modules.AppState.returnToApp();
    expect(listener).toHaveBeenLastCalledWith('active');
  });

  it('applies keep-awake again after a return, if the system dropped it', () => {
    const { device, modules } = startPhone(platform);
    device.keepAwake.setEnabled(true);
    modules.AppState.leaveApp();
    modules.ReactNativeKCKeepAwake.isActive = false;
    modules.AppState.returnToApp();
    expect(modules.ReactNativeKCKeepAwake.isActive).toBe(true);
  });

  it('lets the screen time out when keep-awake is turned off', () => {
    const { device, modules } = startPhone(platform);
    device.keepAwake.setEnabled(true);
    device.keepAwake.setEnabled(false);
    expect(modules.ReactNativeKCKeepAwake.isActive).toBe(false);
  });
});

it('is inactive under Android’s notification shade', () => {
  const { device, emit } = startPhone('android');
  emit('appStateFocusChange', false);
  expect(device.lifecycle.getState()).toBe('inactive');
});

it.each([
  ['ios', 'en_US', 'US'],
  ['ios', 'en_US@rg=dezzzz', 'DE'],
  ['ios', 'zh-Hans_GB@calendar=gregorian', 'GB'],
  ['ios', undefined, null],
  ['android', 'sr_RS_#Latn', 'RS'],
  ['android', 'es_419', null],
])(
  'reads the region of the %s locale %s as %s',
  (platform, locale, expected) => {
    const { modules, loadDevice } = installPhone(platform);
    if (platform === 'ios')
      modules.SettingsManager.getConstants().settings.AppleLocale = locale;
    else modules.I18nManager.getConstants().localeIdentifier = locale;
    expect(loadDevice().device.regionCode).toBe(expected);
  }
);
