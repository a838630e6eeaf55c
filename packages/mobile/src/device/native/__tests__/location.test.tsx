import { advanceTime, PLATFORMS, startPhone } from '../../../../test/phone';

jest.useFakeTimers();

function startWatch(platform, { isServiceEnabled = true } = {}) {
  const { device, modules } = startPhone(platform);
  const native = modules.RNFusedLocation;
  native.isServiceEnabled = isServiceEnabled;
  const fixes = [];
  const errors = [];
  const unsubscribe = device.location.subscribe({
    onFix: fix => fixes.push(fix),
    onError: reason => errors.push(reason),
  });
  return { device, native, fixes, errors, unsubscribe };
}

describe.each(PLATFORMS)('location on %s', platform => {
  it('asks for every fix, once a second, at navigation accuracy', () => {
    expect(startWatch(platform).native.watchOptions).toEqual({
      accuracy: { android: 'high', ios: 'bestForNavigation' },
      distanceFilter: 0,
      interval: 1000,
    });
  });

  it('passes on speed, heading and accuracy, and no coordinates', async () => {
    const { native, fixes } = startWatch(platform);
    await advanceTime(500);
    native.emitPosition({ speed: 0, heading: 0, accuracy: 8 });
    expect(fixes).toEqual([
      { timeMs: 500, speedMps: 0, headingDeg: 0, accuracyM: 8 },
    ]);
  });

  it('reports a negative value as unknown', () => {
    const { native, fixes } = startWatch(platform);
    native.emitPosition({ speed: -1, heading: -1, accuracy: -1 });
    expect(fixes).toMatchObject([
      { speedMps: null, headingDeg: null, accuracyM: null },
    ]);
  });

  it('reports a revoked permission as denied', () => {
    const { native, errors } = startWatch(platform);
    native.emitError(1);
    expect(errors).toEqual(['denied']);
  });

  it('reports an outage once, however long it lasts', async () => {
    const { errors } = startWatch(platform, { isServiceEnabled: false });
    await advanceTime(60_000);
    expect(errors).toEqual(['unavailable']);
  });

  it('resumes when location is switched on', async () => {
    const { native, fixes } = startWatch(platform, { isServiceEnabled: false });
    await advanceTime(10_000);
    native.isServiceEnabled = true;
    await advanceTime(4000);
    native.emitPosition();
    expect(fixes).toHaveLength(1);
  });

  it('stays stopped when unsubscribed during an outage', async () => {
    const { native, unsubscribe } = startWatch(platform);
    native.emitError(2);
    unsubscribe();
    await advanceTime(10_000);
    expect(native.watchOptions).toBeNull();
  });

  it('keeps a new watch when an old one is unsubscribed twice', () => {
    const { device, native, unsubscribe } = startWatch(platform);
    unsubscribe();
    device.location.subscribe({});
    unsubscribe();
    expect(native.watchOptions).not.toBeNull();
  });
});

it('drops the cached fix that iOS begins a watch with', () => {
  const { native, fixes } = startWatch('ios');
  native.emitPosition({ speed: 30 }, Date.now() - 600_000);
  expect(fixes).toEqual([]);
});

it('accepts an Android fix whose GPS time differs from the phone’s clock', () => {
  const { native, fixes } = startWatch('android');
  native.emitPosition({ speed: 30 }, Date.now() - 600_000);
  expect(fixes).toHaveLength(1);
});
