import { describe, expect, it, vi } from 'vitest';

import { ROUTES } from '../../dev/simulator/routes';
import { createSimulatedCar } from '../../dev/simulator/simulatedCar';
import { MINUTE_MS } from '../../packages/mobile/src/config/units';
import { updateSettings } from '../../packages/mobile/src/store/settings/settingsSlice';
import { listArchivedIds } from '../support/historyFixtures';
import { startPairedPhone, waitUntil } from '../support/pairedRuntime';

const DRIVE_STEP_MS = 20;

/** A phone that has paired, stored a finished session and synced it. */
async function startUsedPhone() {
  const { bridge, phone, device } = await startPairedPhone({ mode: 'auto' });
  bridge.emitSession({ state: 'done' });
  bridge.emitItem({ text: 'Water the tomatoes' });
  await phone.receiveEvents(bridge);
  phone.store.dispatch(updateSettings({ syncEnabled: true }));
  await waitUntil(
    () => phone.store.getState().history.syncStatus.phase === 'synced'
  );
  return { bridge, phone, device };
}

async function readStores({ cloud, secureStore, settingsStore, sqlite }) {
  const database = await sqlite.getRawDatabase();
  return {
    secure: JSON.stringify([...secureStore.entries]),
    settings: JSON.stringify([...settingsStore.entries]),
    cloud: JSON.stringify([...cloud.files]),
    database: Buffer.from(database.export()).toString('latin1'),
  };
}

/** Drives the town route, then stands until the drive has ended. */
async function driveWholeRoute({ device, store }) {
  const { clock, location, motion } = device;
  const car = createSimulatedCar({
    startTimeMs: clock.getMonotonicMs(),
    onSample: motion.emitSample,
    onFix: location.emitFix,
  });
  const isConfirmed = () => store.getState().drive.drivingConfirmed;
  let wasConfirmed = false;
  car.followRoute(ROUTES.town);
  while (car.getState().isOnRoute || isConfirmed()) {
    clock.advanceTime(DRIVE_STEP_MS);
    car.advanceTo(clock.getMonotonicMs());
    wasConfirmed ||= isConfirmed();
    if (clock.getMonotonicMs() > 60 * MINUTE_MS)
      throw new Error('The drive did not end');
  }
  await clock.advanceTimeAsync(MINUTE_MS);
  expect(wasConfirmed).toBe(true);
}

describe('what is stored', () => {
  it('does not change by one byte during a whole drive', async () => {
    const { bridge, phone, device } = await startUsedPhone();
    // Disconnecting stores when the host was last seen, so it comes first.
    await bridge.close();
    await phone.waitForStatus(bridge, 'connecting');
    const storesBefore = await readStores(device);
    const writeSpies = [
      vi.spyOn(device.settingsStore, 'setItem'),
      vi.spyOn(device.secureStore, 'setItem'),
      vi.spyOn(device.cloud, 'pushChange'),
    ];

    await driveWholeRoute(phone);

    expect(writeSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
    expect(await readStores(device)).toEqual(storesBefore);
  });

  it('has the pairToken in the secure store only', async () => {
    const { bridge, phone, device } = await startUsedPhone();
    const { hostStorage } = phone.services.agents;
    const pairToken = await hostStorage.loadPairToken(bridge.bridgeId);
    const stores = {
      ...(await readStores(device)),
      redux: JSON.stringify(phone.store.getState()),
    };
    const listStoresWith = text =>
      Object.keys(stores).filter(name => stores[name].includes(text));

    expect(listStoresWith('Water the tomatoes')).toEqual(['cloud', 'database']);
    expect(listStoresWith(pairToken)).toEqual(['secure']);
  });

  it("keeps a host's history when the host is removed", async () => {
    const { bridge, phone } = await startUsedPhone();

    await phone.services.agents.removeHost(bridge.bridgeId);

    expect(await listArchivedIds(phone.services.history)).toEqual([
      'session-1',
    ]);
  });
});
