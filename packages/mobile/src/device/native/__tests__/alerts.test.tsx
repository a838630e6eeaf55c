import { PLATFORMS, startPhone } from '../../../../test/phone';

jest.useFakeTimers();

const REQUEST = { id: 'request', title: 'Input needed', body: 'shop' };
const ANDROID_IMPORTANCE = { low: 2, high: 4 };
const MEDIA_PLAYBACK_SERVICE_TYPE = 2;

function startNotifee(platform) {
  const phone = startPhone(platform);
  return { ...phone, ...phone.modules.NotifeeApiModule };
}

describe.each(PLATFORMS)('notifications on %s', platform => {
  it('shows one without action buttons', async () => {
    const { device, notifications } = startNotifee(platform);
    await device.notifier.show(REQUEST);
    const notification = notifications.get('request');
    expect(notification).toMatchObject(REQUEST);
    expect(notification.android?.actions).toBeUndefined();
    expect(notification.ios?.categoryId).toBeUndefined();
  });

  it('removes one that is cancelled while it is being shown', async () => {
    const { device, notifications } = startNotifee(platform);
    await Promise.all([
      device.notifier.show(REQUEST),
      device.notifier.cancel('request'),
    ]);
    expect(notifications.size).toBe(0);
  });
});

it('shows no iOS banner and plays no sound while the app is on screen', async () => {
  const { device, notifications } = startNotifee('ios');
  await device.notifier.show(REQUEST);
  expect(
    notifications.get('request').ios.foregroundPresentationOptions
  ).toMatchObject({
    alert: false,
    banner: false,
    sound: false,
  });
});

describe('an Android notification', () => {
  it.each([
    ['low', 'returnToApp'],
    ['high', 'leaveApp'],
  ])('has %s importance after %s', async (importance, action) => {
    const { device, modules, notifications, channels } =
      startNotifee('android');
    modules.AppState[action]();
    await device.notifier.show(REQUEST);
    const { channelId } = notifications.get('request').android;
    expect(channels.get(channelId).importance).toBe(
      ANDROID_IMPORTANCE[importance]
    );
  });

  it('shows markup as text', async () => {
    const { device, notifications } = startNotifee('android');
    await device.notifier.show({ ...REQUEST, body: '<b>a&b' });
    expect(notifications.get('request').body).toBe('&lt;b&gt;a&amp;b');
  });
});

describe('background playback', () => {
  it('runs a media service with a wake lock on Android', async () => {
    const { device, modules, notifications } = startNotifee('android');
    await device.audio.setBackgroundPlayback('Rain');
    expect([...notifications.values()]).toMatchObject([
      {
        title: 'Rain',
        android: {
          asForegroundService: true,
          foregroundServiceTypes: [MEDIA_PLAYBACK_SERVICE_TYPE],
        },
      },
    ]);
    expect(modules.RNBackgroundTimer.hasWakeLock).toBe(true);
  });

  it('leaves nothing running when it is ended during its start', async () => {
    const { device, modules, notifications } = startNotifee('android');
    await Promise.all(['Rain', null].map(device.audio.setBackgroundPlayback));
    expect(notifications.size).toBe(0);
    expect(modules.RNBackgroundTimer.hasWakeLock).toBe(false);
  });

  it('shows no notification on iOS', async () => {
    const { device, notifications } = startNotifee('ios');
    await device.audio.setBackgroundPlayback('Rain');
    expect(notifications.size).toBe(0);
  });
});

describe.each(PLATFORMS)('speech on %s', platform => {
  it('speaks without ducking music or changing the audio category', async () => {
    const { device, modules } = startPhone(platform);
    await device.speech.speakText('Input needed');
    expect(modules.TextToSpeech.speak).toHaveBeenCalledWith('Input needed', {});
    expect(modules.TextToSpeech.setDucking).not.toHaveBeenCalled();
    expect(modules.TextToSpeech.setIgnoreSilentSwitch).not.toHaveBeenCalled();
  });

  it('speaks on a phone without an English voice', async () => {
    const { device, modules } = startPhone(platform);
    modules.TextToSpeech.setDefaultLanguage.mockRejectedValue(
      new Error('Language not found')
    );
    await device.speech.speakText('Input needed');
    expect(modules.TextToSpeech.speak).toHaveBeenCalledTimes(1);
  });
});

it('rejects speech on an Android phone without a speech engine', async () => {
  const { device, modules } = startPhone('android');
  modules.TextToSpeech.getInitStatus.mockRejectedValue(
    new Error('No TTS engine installed')
  );
  await expect(device.speech.speakText('Input needed')).rejects.toThrow(
    'No TTS engine'
  );
});
