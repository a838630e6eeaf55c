import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { listArchivedIds } from '../support/historyFixtures';
import {
  createSyncSimulation,
  getExpiryMs,
  hasRemoved,
  loadItems,
  SESSION_IDS,
} from '../support/syncSimulation';
import { DAY_MS } from '../../packages/mobile/src/config/units';

const COMMAND_WEIGHTS = {
  runAgent: 6,
  receiveEvents: 2,
  deleteSession: 2,
  syncDevice: 4,
  runUntilPurgeTimeout: 1,
  interruptSync: 3,
  interruptPull: 1,
  setOutage: 1,
  startDownloads: 2,
  deliverFiles: 3,
  repeatDelivery: 2,
  advanceHours: 3,
};

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    }))
  ),
  deviceIndex: fc.nat(2),
  sessionId: fc.constantFrom(...SESSION_IDS),
  randomValue: fc.nat(255),
});

const createOffsetsArbitrary = maxOffsetMs =>
  fc.array(fc.integer({ min: -maxOffsetMs, max: maxOffsetMs }), {
    minLength: 3,
    maxLength: 3,
  });

// An offset above the retention period purges every session on arrival, so half
// of the runs use smaller ones.
const differentClocksArbitrary = fc.oneof(
  createOffsetsArbitrary(2 * DAY_MS),
  createOffsetsArbitrary(40 * DAY_MS)
);
const equalClocksArbitrary = fc.constant([0, 0, 0]);
const finiteRetentionArbitrary = fc.constantFrom(7, 30, 90);

async function expectNothingRestored(device) {
  for (const sessionId of device.removedUntil.keys()) {
    const items = await loadItems(device, sessionId);
    expect(items.filter(item => hasRemoved(device, item))).toEqual([]);
  }
}

async function expectEveryItemOnce({ devices, isDeleted, listReceivedItems }) {
  const isKept = item => !devices.some(device => hasRemoved(device, item));
  for (const device of devices) {
    const archivedIds = await listArchivedIds(device);
    for (const sessionId of SESSION_IDS) {
      const items = await loadItems(device, sessionId);
      expect(items.filter(isDeleted)).toEqual([]);
      expect(items.filter(isKept)).toEqual(
        listReceivedItems(sessionId).filter(isKept)
      );
      expect(archivedIds.includes(sessionId)).toBe(items.length > 0);
    }
  }
}

/**
 * The only permitted difference is a device's own purge. The simulation derives
 * that from the device's clock, not from the cutoffs that the app stores.
 */
async function expectEqualExceptOwnPurge(simulation) {
  const { devices, isDeleted, listPushedItems } = simulation;
  for (const sessionId of SESSION_IDS) {
    const sharedItems = listPushedItems(sessionId).filter(
      item => !isDeleted(item)
    );
    for (const device of devices) {
      expect(await loadItems(device, sessionId)).toEqual(
        sharedItems.filter(item => !hasRemoved(device, item))
      );
    }
  }
}

async function expectEqualUnexpiredSessions({ devices, retentionDays }) {
  for (const sessionId of SESSION_IDS) {
    const sessions = await Promise.all(
      devices.map(({ storage }) => storage.loadSession(sessionId))
    );
    const sharedSession = sessions.find(session => session !== null);
    if (sharedSession === undefined) continue;
    expect(sessions).toEqual(
      devices.map(device =>
        sharedSession.endedAt < getExpiryMs(device, retentionDays)
          ? null
          : sharedSession
      )
    );
  }
}

async function expectEveryUnexpiredItem(simulation) {
  const { devices, isDeleted, listReceivedItems, retentionDays } = simulation;
  const isUnexpired = item =>
    devices.every(
      device => item.createdAt >= getExpiryMs(device, retentionDays)
    );
  for (const sessionId of SESSION_IDS) {
    const expectedItems = listReceivedItems(sessionId).filter(
      item => isUnexpired(item) && !isDeleted(item)
    );
    for (const device of devices) {
      const items = await loadItems(device, sessionId);
      expect(items.filter(isUnexpired)).toEqual(expectedItems);
    }
  }
}

function assertAfterRandomCommands(
  clockOffsetsArbitrary,
  retentionArbitrary,
  assertOutcome
) {
  const property = fc.asyncProperty(
    clockOffsetsArbitrary,
    retentionArbitrary,
    fc.noBias(fc.array(commandArbitrary, { maxLength: 120, size: 'max' })),
    async (clockOffsetsMs, retentionDays, commands) => {
      const simulation = await createSyncSimulation(
        clockOffsetsMs,
        retentionDays
      );
      for (const command of commands) {
        await simulation.runCommand(command);
        await expectNothingRestored(simulation.devices[command.deviceIndex]);
      }
      await simulation.settleDevices();
      await assertOutcome(simulation);
      await simulation.closeDatabases();
    }
  );
  return fc.assert(property, { seed: 20270108, numRuns: 15 });
}

describe('three devices with an unreliable cloud and different clocks', () => {
  it('end with the same history: every item once, and nothing that was deleted', () =>
    assertAfterRandomCommands(
      createOffsetsArbitrary(40 * DAY_MS),
      fc.constant(null),
      async simulation => {
        const loadSessions = ({ storage }) =>
          Promise.all(SESSION_IDS.map(storage.loadSession));
        const expectedSessions = await loadSessions(simulation.devices[0]);
        for (const device of simulation.devices) {
          expect(await loadSessions(device)).toEqual(expectedSessions);
        }
        await expectEveryItemOnce(simulation);
        expect(
          simulation.listCloudItems().filter(simulation.isDeleted)
        ).toEqual([]);
      }
    ));
});

describe.each([
  ['equal', equalClocksArbitrary],
  ['different', differentClocksArbitrary],
])(
  'three devices with one retention period and %s clocks',
  (_relation, clockOffsetsArbitrary) => {
    it('end with the same history, except for what each purged as expired', () =>
      assertAfterRandomCommands(
        clockOffsetsArbitrary,
        finiteRetentionArbitrary,
        async simulation => {
          await expectEqualUnexpiredSessions(simulation);
          await expectEveryUnexpiredItem(simulation);
          await expectEqualExceptOwnPurge(simulation);
          await expectEveryItemOnce(simulation);
          expect(
            simulation.listCloudItems().filter(simulation.isDeleted)
          ).toEqual([]);
        }
      ));
  }
);
