import { createSeededRandom } from '../../../../../../dev/standIns/seededRandom';
import {
  createTestDevice,
  startTestRuntime,
} from '../../../../../../test/support/testRuntime';
import { MODES } from '../../../config/settings';
import { createHostStorage } from '../../../services/agents/hostStorage';
import { recordInteraction } from '../../pet/petSlice';
import { updateSettings } from '../../settings/settingsSlice';

const HOST = {
  id: 'host-1',
  label: 'Desk',
  address: '127.0.0.1',
  port: 4000,
  lastSeenAt: 0,
};
const PAIR_TOKEN = '0'.repeat(64);
const UNUSABLE_LOCATION_STATUSES = [
  'undetermined',
  'denied',
  'approximate',
  'servicesOff',
];

// mode, location usable, motion consent, services on screen, in the background
const SERVICE_TABLE = [
  ['auto', true, true, ['location', 'motion', 'bridge'], ['bridge']],
  ['auto', true, false, ['location', 'bridge'], ['bridge']],
  ['auto', false, true, ['bridge'], ['bridge']],
  ['auto', false, false, ['bridge'], ['bridge']],
  ['drive', true, true, ['location', 'motion'], []],
  ['drive', true, false, ['location'], []],
  ['drive', false, true, [], []],
  ['drive', false, false, [], []],
  ['code', true, true, ['bridge'], ['bridge']],
  ['code', true, false, ['bridge'], ['bridge']],
  ['code', false, true, ['bridge'], ['bridge']],
  ['code', false, false, ['bridge'], ['bridge']],
  ['standby', true, true, [], []],
  ['standby', true, false, [], []],
  ['standby', false, true, [], []],
  ['standby', false, false, [], []],
];

const SERVICE_CASES = SERVICE_TABLE.flatMap(
  ([mode, hasLocation, motionConsent, onScreen, background]) =>
    (hasLocation ? ['granted'] : UNUSABLE_LOCATION_STATUSES).map(location => ({
      mode,
      location,
      motionConsent,
      expected: { active: onScreen, inactive: onScreen, background },
    }))
);

let runtime;
afterEach(() => runtime.dispose());

/** A device with one paired host, whose sockets never leave the process. */
async function createPairedDevice() {
  const openSockets = new Set();
  const device = createTestDevice({
    sockets: {
      openSockets,
      openSocket() {
        const socket = {
          sendFrame() {},
          close: () => openSockets.delete(socket),
        };
        openSockets.add(socket);
        return socket;
      },
    },
  });
  const hostStorage = createHostStorage(device);
  await hostStorage.saveHost(HOST);
  await hostStorage.savePairToken(HOST.id, PAIR_TOKEN);
  return device;
}

async function startRuntime(settings, device) {
  runtime = await startTestRuntime(settings, device);
  // The link reads its cursor first, and the database opens in real time.
  await runtime.services.history.storage.loadCursor(HOST.id);
}

/** Has one entry for each subscription, so a duplicate shows. */
function listRunningServices({ location, motion, sockets }) {
  return [
    ...Array(location.subscribers.size).fill('location'),
    ...Array(motion.subscribers.size).fill('motion'),
    ...Array(sockets.openSockets.size).fill('bridge'),
  ];
}

function countResources(device) {
  return {
    services: listRunningServices(device).length,
    timers: device.clock.countTimers(),
    lifecycleListeners: device.lifecycle.listeners.size,
    wifiListeners: device.wifi.listeners.size,
    discoveryListeners: device.discovery.listeners.size,
  };
}

async function applyCase({ mode, location, motionConsent }, lifecycleState) {
  const { store, device } = runtime;
  store.dispatch(recordInteraction());
  store.dispatch(updateSettings({ mode, motionConsent }));
  device.permissions.statuses.location = location;
  device.lifecycle.setState(lifecycleState);
  await device.clock.advanceTimeAsync(0);
}

describe('the running services', () => {
  it.each(SERVICE_CASES)(
    'match $mode with location $location and motion consent $motionConsent',
    async ({ mode, location, motionConsent, expected }) => {
      const device = await createPairedDevice();
      device.permissions.statuses.location = location;
      await startRuntime({ mode, motionConsent }, device);
      for (const state of ['active', 'inactive', 'background', 'active']) {
        device.lifecycle.setState(state);
        await device.clock.advanceTimeAsync(0);
        expect([state, listRunningServices(device)]).toEqual([
          state,
          expected[state],
        ]);
      }
    }
  );

  it.each(['safetyAcked', 'onboardingComplete'])(
    'are none while %s is false',
    async name => {
      const device = await createPairedDevice();
      await startRuntime({ [name]: false }, device);
      await device.clock.advanceTimeAsync(0);
      expect(listRunningServices(device)).toEqual([]);
    }
  );

  it.each([
    ['hasAccelerometer', ['location']],
    ['hasGyroscope', ['location', 'motion']],
  ])('in Drive with %s false are %j', async (capability, expected) => {
    const device = await createPairedDevice();
    device.motion.capabilities[capability] = false;
    await startRuntime({ mode: 'drive' }, device);
    expect(listRunningServices(device)).toEqual(expected);
  });
});

describe('1,000 random mode switches', () => {
  async function switchRandomly(onSwitch) {
    const getRandom = createSeededRandom('mode switches');
    const pickItem = items => items[Math.floor(getRandom() * items.length)];
    for (let index = 0; index < 1000; index += 1) {
      const serviceCase = pickItem(SERVICE_CASES);
      const lifecycleState = pickItem(['active', 'inactive', 'background']);
      // This mode is replaced before its asynchronous start has finished.
      runtime.store.dispatch(updateSettings({ mode: pickItem(MODES) }));
      await applyCase(serviceCase, lifecycleState);
      await onSwitch(serviceCase.expected[lifecycleState], getRandom);
    }
  }

  it('each leave exactly the right services running', async () => {
    const device = await createPairedDevice();
    await startRuntime({ mode: 'standby' }, device);
    await switchRandomly(expected =>
      expect(listRunningServices(device)).toEqual(expected)
    );
  });

  it('leave no subscription or timer behind', async () => {
    const device = await createPairedDevice();
    const standbyCase = {
      mode: 'standby',
      location: 'granted',
      motionConsent: true,
    };
    await startRuntime({ mode: 'standby' }, device);
    await applyCase(standbyCase, 'active');
    const initialCounts = countResources(device);

    await switchRandomly((_expected, getRandom) => {
      device.location.emitFix({
        timeMs: device.clock.getMonotonicMs(),
        speedMps: getRandom() * 20,
        headingDeg: 0,
        accuracyM: 5,
      });
      return device.clock.advanceTimeAsync(Math.round(getRandom() * 3000));
    });
    await applyCase(standbyCase, 'active');

    expect(countResources(device)).toEqual(initialCounts);
  });
});

it('releases every subscription and timer on dispose', async () => {
  const device = await createPairedDevice();
  await startRuntime({ mode: 'auto' }, device);
  await device.clock.advanceTimeAsync(1000);
  await runtime.dispose();
  expect(countResources(device)).toEqual({
    services: 0,
    timers: 0,
    lifecycleListeners: 0,
    wifiListeners: 0,
    discoveryListeners: 0,
  });
});

it('still connects the bridge, with a message, when the drive service throws', async () => {
  const device = await createPairedDevice();
  await startRuntime({ mode: 'standby' }, device);
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(runtime.services.drive, 'applyPlan').mockImplementationOnce(() => {
    throw new Error('Native module is missing');
  });
  runtime.store.dispatch(updateSettings({ mode: 'auto' }));
  await device.clock.advanceTimeAsync(0);
  expect(listRunningServices(device)).toEqual(['bridge']);
  expect(runtime.store.getState().notices.latest.text).toContain(
    'cannot sense the drive'
  );
});
