import { advanceTime, PLATFORMS, startPhone } from '../../../../test/phone';

jest.useFakeTimers();

const HOME_WIFI = { ipAddress: '192.168.1.20', subnetMask: '255.255.255.0' };
const LAPTOP = {
  name: 'Laptop',
  port: 47810,
  addresses: ['fe80::1', '172.17.0.1', '192.168.56.1', '192.168.1.7'],
  txt: { id: 'bridge-1' },
};

async function subscribe(platform, adapterName) {
  const { device, modules } = startPhone(platform);
  const reports = [];
  const unsubscribe = device[adapterName].subscribe(report =>
    reports.push(report)
  );
  await advanceTime();
  return { ...modules, reports, unsubscribe };
}

describe.each(PLATFORMS)('Wi-Fi on %s', platform => {
  it('reports the current connection, then its loss', async () => {
    const { RNCNetInfo, reports } = await subscribe(platform, 'wifi');
    RNCNetInfo.changeNetwork('cellular', null);
    await advanceTime();
    expect(reports).toEqual([HOME_WIFI, null]);
  });

  it('still has Wi-Fi when a VPN takes over the default route', async () => {
    const { RNCNetInfo, reports } = await subscribe(platform, 'wifi');
    RNCNetInfo.changeNetwork('vpn', HOME_WIFI.ipAddress);
    await advanceTime();
    expect(reports).toEqual([HOME_WIFI]);
  });

  it('sends no reachability request to the internet', async () => {
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue({ status: 204 });
    await subscribe(platform, 'wifi');
    await advanceTime(120_000);
    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

describe.each(PLATFORMS)('discovery on %s', platform => {
  it('scans for bridges only while subscribed', async () => {
    const { RNZeroconf, unsubscribe } = await subscribe(platform, 'discovery');
    expect([...RNZeroconf.scans.values()]).toEqual(['_nodkin._tcp']);
    unsubscribe();
    expect(RNZeroconf.scans.size).toBe(0);
  });

  it('picks the bridge’s address that is nearest to the phone’s', async () => {
    const { RNZeroconf, reports } = await subscribe(platform, 'discovery');
    RNZeroconf.announceService(LAPTOP);
    expect(reports).toEqual([
      [
        {
          name: 'Laptop',
          address: '192.168.1.7',
          port: 47810,
          bridgeId: 'bridge-1',
        },
      ],
    ]);
  });

  it('drops a bridge that has left', async () => {
    const { RNZeroconf, reports } = await subscribe(platform, 'discovery');
    RNZeroconf.announceService(LAPTOP);
    RNZeroconf.announceService({ ...LAPTOP, name: 'Desktop', txt: {} });
    RNZeroconf.removeService('Laptop');
    expect(reports.at(-1)).toMatchObject([{ name: 'Desktop', bridgeId: null }]);
  });

  it('omits a bridge until it has an IPv4 address', async () => {
    const { RNZeroconf, reports } = await subscribe(platform, 'discovery');
    RNZeroconf.announceService({ ...LAPTOP, addresses: ['fe80::1'] });
    expect(reports.at(-1)).toEqual([]);
  });
});
