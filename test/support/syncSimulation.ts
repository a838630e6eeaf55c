// Three devices, one computer and a cloud that delivers late, out of order and
// repeatedly. It also keeps a plain model of what each device should hold.

import { maxBy, sortBy } from 'es-toolkit/array';

import { createMemoryCloud } from '../../dev/standIns/memoryCloud';
import { DAY_MS, HOUR_MS } from '../../packages/mobile/src/config/units';
import { CloudError } from '../../packages/mobile/src/device/cloud';
import {
  createSession,
  createTestHistory,
  createToolItem,
  deletePermanently,
  listArchivedIds,
  START_MS,
  syncOnce,
} from './historyFixtures';
import { createManualClock } from './manualClock';

export const SESSION_IDS = ['first', 'second', 'third', 'fourth'];
const MAX_OUTAGE_MS = 30 * DAY_MS - HOUR_MS;

/** A device sees its own replica, which changes only when a file is delivered. */
function createDevice(server, clockOffsetMs) {
  const cloud = createMemoryCloud();
  const { pushChange, removeChange } = cloud;
  let remainingStepCount = Infinity;
  function countStep() {
    remainingStepCount -= 1;
    if (remainingStepCount < 0) throw new CloudError('unavailable', 'Killed');
  }
  cloud.pushChange = async (file, content) => {
    countStep();
    await pushChange(file, content);
    server.pushedFiles.push({ ...file, content });
    countStep();
  };
  cloud.removeChange = async file => {
    countStep();
    await removeChange(file);
    server.removedIds.add(file.id);
    countStep();
  };
  const clock = createManualClock(START_MS + clockOffsetMs);
  return {
    ...createTestHistory({ cloud, clock }),
    interruptAfter: stepCount => (remainingStepCount = stepCount),
    caughtUpAt: START_MS,
    /** By session id, the end of the part that this device deleted or purged. */
    removedUntil: new Map(),
  };
}

export const hasRemoved = (device, item) =>
  item.createdAt <= device.removedUntil.get(item.sessionId);

export async function loadItems(device, sessionId) {
  return (await device.storage.loadItems(sessionId, { limit: 1000 })).items;
}

export function createSyncSimulation(clockOffsetsMs, retentionDays) {
  const server = { pushedFiles: [], removedIds: new Set() };
  const devices = clockOffsetsMs.map(offset => createDevice(server, offset));
  const computer = new Map();
  const receivedItems = new Map();
  const deletedUntil = new Map();
  let nowMs = START_MS;

  function deliverFile(device, file) {
    if (server.removedIds.has(file.id)) device.cloud.files.delete(file.id);
    else device.cloud.files.set(file.id, file);
  }

  async function maintainDevice(device) {
    await device.archive.archiveInactiveSessions();
    if (retentionDays === null) return;
    const expiryMs = device.clock.getEpochMs() - retentionDays * DAY_MS;
    for (const sessionId of await listArchivedIds(device)) {
      const { endedAt } = await device.storage.loadSession(sessionId);
      if (endedAt < expiryMs) device.removedUntil.set(sessionId, endedAt);
    }
    await device.archive.purgeExpiredSessions(retentionDays);
  }

  async function catchUpDevice(device) {
    device.cloud.setCondition('available');
    device.interruptAfter(Infinity);
    server.pushedFiles.forEach(file => deliverFile(device, file));
    await syncOnce(device);
    device.caughtUpAt = nowMs;
  }

  const commands = {
    /** The agent finishes its running tool and starts another. */
    async runAgent({ sessionId, randomValue, ...command }) {
      nowMs += 1;
      const items = (computer.get(sessionId)?.items ?? []).map(item => ({
        ...item,
        toolStatus: item.seq % 2 === 0 ? 'ok' : 'failed',
      }));
      items.push(
        createToolItem(items.length, 'running', {
          sessionId,
          createdAt: nowMs,
          // Long items spread a session over several change files.
          text: 'x'.repeat(randomValue % 3 === 0 ? 30_000 : 5),
        })
      );
      const state = randomValue % 4 === 0 ? 'typing' : 'done';
      const session = createSession({ id: sessionId, state, updatedAt: nowMs });
      computer.set(sessionId, { session, items });
      await commands.receiveEvents({ sessionId, randomValue, ...command });
    },

    /** The bridge sends, or sends again, the session and its newest items. */
    async receiveEvents({ device, sessionId, randomValue }) {
      if (!computer.has(sessionId)) return;
      const { session, items: allItems } = computer.get(sessionId);
      const items = allItems.slice(-1 - (randomValue % 7));
      const sessions = [{ ...session, ageMs: nowMs - session.updatedAt }];
      await device.storage.saveBatch({ hostId: 'host-1', sessions, items });
      items.forEach(item => receivedItems.set(sessionId + item.id, item));
    },

    async deleteSession({ device, sessionId }) {
      if (!(await listArchivedIds(device)).includes(sessionId)) return;
      const items = await loadItems(device, sessionId);
      const untilMs = maxBy(items, item => item.createdAt).createdAt;
      device.removedUntil.set(sessionId, untilMs);
      deletedUntil.set(
        sessionId,
        Math.max(untilMs, deletedUntil.get(sessionId) ?? 0)
      );
      await deletePermanently(device, sessionId);
    },

    async syncDevice({ device }) {
      device.interruptAfter(Infinity);
      await syncOnce(device);
    },

    async interruptSync({ device, randomValue }) {
      device.interruptAfter(randomValue % 5);
      await syncOnce(device);
    },

    setOutage({ device, randomValue }) {
      const conditions = ['available', 'available', 'signedOut', 'full'];
      device.cloud.setCondition(conditions[randomValue % conditions.length]);
    },

    /** Brings a subset of the files up to date, newest first. */
    deliverFiles({ device, randomValue }) {
      server.pushedFiles
        .filter((_file, index) => (randomValue >> (index % 8)) & 1)
        .reverse()
        .forEach(file => deliverFile(device, file));
    },

    /** Delivers a file again, even one that has been removed since. */
    repeatDelivery({ device, randomValue }) {
      const file = server.pushedFiles[randomValue % server.pushedFiles.length];
      if (file) device.cloud.files.set(file.id, file);
    },

    async advanceHours({ randomValue }) {
      const durationMs = (randomValue + 1) * HOUR_MS;
      for (const device of devices) {
        const outageMs = nowMs + durationMs - device.caughtUpAt;
        if (outageMs > MAX_OUTAGE_MS) await catchUpDevice(device);
      }
      nowMs += durationMs;
      for (const device of devices) {
        device.clock.advanceTime(durationMs);
        await maintainDevice(device);
      }
    },
  };

  return {
    devices,

    runCommand: ({ name, deviceIndex, ...command }) =>
      commands[name]({ ...command, device: devices[deviceIndex] }),

    /** Lets every session end, and every device exchange all that it has. */
    async settleDevices() {
      await commands.advanceHours({ randomValue: 0 });
      for (const device of [...devices, ...devices])
        await catchUpDevice(device);
    },

    /** The last status of each item that any device received. */
    listReceivedItems: sessionId =>
      sortBy([...receivedItems.values()], ['seq']).filter(
        item => item.sessionId === sessionId
      ),

    isDeleted: item => item.createdAt <= deletedUntil.get(item.sessionId),

    listCloudItems: () =>
      server.pushedFiles
        .filter(file => !server.removedIds.has(file.id))
        .flatMap(file => JSON.parse(file.content).change.items ?? []),
  };
}
