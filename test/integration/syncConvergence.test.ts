import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { listArchivedIds } from '../support/historyFixtures';
import {
  createSyncSimulation,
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
  interruptSync: 3,
  setOutage: 1,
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

const clockOffsetsArbitrary = fc.array(
  fc.integer({ min: -40 * DAY_MS, max: 40 * DAY_MS }),
  { minLength: 3, maxLength: 3 }
);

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

function assertAfterRandomCommands(retentionArbitrary, assertOutcome) {
  const property = fc.asyncProperty(
    clockOffsetsArbitrary,
    retentionArbitrary,
    fc.noBias(fc.array(commandArbitrary, { maxLength: 120, size: 'max' })),
    async (clockOffsetsMs, retentionDays, commands) => {
      const simulation = createSyncSimulation(clockOffsetsMs, retentionDays);
      for (const command of commands) {
        await simulation.runCommand(command);
        await expectNothingRestored(simulation.devices[command.deviceIndex]);
      }
      await simulation.settleDevices();
      await assertOutcome(simulation);
    }
  );
  return fc.assert(property, { seed: 20270108, numRuns: 15 });
}

describe('three devices with an unreliable cloud and different clocks', () => {
  it('end with the same history: every item once, and nothing that was deleted', () =>
    assertAfterRandomCommands(fc.constant(null), async simulation => {
      const loadSessions = ({ storage }) =>
        Promise.all(SESSION_IDS.map(storage.loadSession));
      const expectedSessions = await loadSessions(simulation.devices[0]);
      for (const device of simulation.devices) {
        expect(await loadSessions(device)).toEqual(expectedSessions);
      }
      await expectEveryItemOnce(simulation);
      expect(simulation.listCloudItems().filter(simulation.isDeleted)).toEqual(
        []
      );
    }));

  // A purge is final on its own device only, so one that precedes a session's
  // next turn leaves that device with less of the session than the others.
  it('with a retention period, agree on every item that none of them purged', () =>
    assertAfterRandomCommands(fc.constantFrom(7, 30, 90), expectEveryItemOnce));
});
