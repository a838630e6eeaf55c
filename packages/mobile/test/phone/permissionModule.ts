// A fake of the native module of react-native-permissions.

type Answer = 'allow' | 'approximate' | 'refuse';

export function createFakePermissions({ isIos }, location) {
  /** The user's current choices. A missing entry was never asked for. */
  const answers: { location?: Answer; notifications?: Answer } = {};
  /** Returns the user's answer to a system prompt. */
  const showPrompt = jest.fn((): Answer => 'allow');

  function checkIos(name) {
    if (name === 'location' && !location.isServiceEnabled) return 'blocked';
    if (answers[name] === undefined) return 'denied';
    return answers[name] === 'refuse' ? 'blocked' : 'granted';
  }

  function requestIos(name) {
    if (checkIos(name) === 'denied') answers[name] = showPrompt();
    return checkIos(name);
  }

  const getAndroidName = permission =>
    permission.endsWith('_LOCATION') ? 'location' : 'notifications';

  function checkAndroid(permission) {
    const answer = answers[getAndroidName(permission)];
    const isCoarse = permission === 'android.permission.ACCESS_COARSE_LOCATION';
    const isGranted =
      answer === 'allow' || (answer === 'approximate' && isCoarse);
    return isGranted ? 'granted' : 'denied';
  }

  const checkMultiple = async permissions =>
    Object.fromEntries(
      permissions.map(permission => [permission, checkAndroid(permission)])
    );

  function requestMultiple(permissions) {
    if (
      permissions.some(permission => checkAndroid(permission) !== 'granted')
    ) {
      answers[getAndroidName(permissions[0])] = showPrompt();
    }
    return checkMultiple(permissions);
  }

  const checkLocationAccuracy = async () =>
    answers.location === 'allow' ? 'full' : 'reduced';

  const iosMethods = {
    check: async () => checkIos('location'),
    request: async () => requestIos('location'),
    checkNotifications: async () => ({ status: checkIos('notifications') }),
    requestNotifications: async () => ({ status: requestIos('notifications') }),
    checkLocationAccuracy,
    requestLocationAccuracy() {
      answers.location = showPrompt();
      return checkLocationAccuracy();
    },
  };
  const androidMethods = {
    check: async permission => checkAndroid(permission),
    request: async permission =>
      (await requestMultiple([permission]))[permission],
    checkMultiple,
    requestMultiple,
  };
  return {
    answers,
    showPrompt,
    openSettings: jest.fn(async () => true),
    ...(isIos ? iosMethods : androidMethods),
  };
}
