import { PLATFORMS, startPhone } from '../../../../test/phone';

jest.useFakeTimers();

function startPermissions(platform) {
  const phone = startPhone(platform);
  return {
    ...phone,
    permissions: phone.device.permissions,
    system: phone.modules.RNPermissions,
  };
}

describe.each(PLATFORMS)('permissions on %s', platform => {
  it.each(['location', 'notifications'])(
    'reads %s as undetermined on a new install, without a prompt',
    async name => {
      const { permissions, system } = startPermissions(platform);
      expect(await permissions.getStatus(name)).toBe('undetermined');
      expect(system.showPrompt).not.toHaveBeenCalled();
    }
  );

  it.each([
    ['location', 'allow', 'granted'],
    ['location', 'approximate', 'approximate'],
    ['location', 'refuse', 'denied'],
    ['notifications', 'allow', 'granted'],
    ['notifications', 'refuse', 'denied'],
  ])(
    'reports %s after "%s" as %s, also after a relaunch',
    async (name, answer, expected) => {
      const { permissions, system, loadDevice } = startPermissions(platform);
      system.showPrompt.mockReturnValue(answer);
      expect(await permissions.requestAccess(name)).toBe(expected);
      expect(await loadDevice().device.permissions.getStatus(name)).toBe(
        expected
      );
    }
  );

  it('asks to upgrade an approximate location', async () => {
    const { permissions, system } = startPermissions(platform);
    system.answers.location = 'approximate';
    expect(await permissions.requestAccess('location')).toBe('granted');
  });

  it('reports that location is switched off for the whole phone', async () => {
    const { permissions, system, modules } = startPermissions(platform);
    system.answers.location = 'allow';
    modules.RNFusedLocation.isServiceEnabled = false;
    expect(await permissions.getStatus('location')).toBe('servicesOff');
  });

  it('may ask again after "only this time" has expired', async () => {
    const { permissions, system } = startPermissions(platform);
    await permissions.requestAccess('location');
    delete system.answers.location;
    expect(await permissions.getStatus('location')).toBe('undetermined');
  });

  it('opens the app’s page in the system settings', async () => {
    const { permissions, system } = startPermissions(platform);
    await permissions.openSystemSettings('location');
    expect(system.openSettings).toHaveBeenCalledWith('application');
  });
});

it('opens Android’s location switch when that is what is off', async () => {
  const { permissions, system, modules } = startPermissions('android');
  system.answers.location = 'allow';
  modules.RNFusedLocation.isServiceEnabled = false;
  await permissions.openSystemSettings('location');
  expect(
    jest.requireActual('react-native').Linking.sendIntent
  ).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

describe('the local network', () => {
  it('needs no permission on Android', async () => {
    const { permissions } = startPermissions('android');
    expect(await permissions.getStatus('localNetwork')).toBe('granted');
  });

  it('is not probed on iOS before it was requested, which would prompt', async () => {
    const { permissions, modules } = startPermissions('ios');
    expect(await permissions.getStatus('localNetwork')).toBe('undetermined');
    expect(modules.RNZeroconf.checkLocalNetworkAccess).not.toHaveBeenCalled();
  });

  it('follows a later change in the iOS settings', async () => {
    const { permissions, modules } = startPermissions('ios');
    expect(await permissions.requestAccess('localNetwork')).toBe('granted');
    modules.RNZeroconf.checkLocalNetworkAccess.mockResolvedValue('denied');
    expect(await permissions.getStatus('localNetwork')).toBe('denied');
  });
});
