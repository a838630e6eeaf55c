// Three devices, one computer and a cloud that delivers late, out of order and
// repeatedly. It also keeps a plain model of what each device should hold.

import { configureStore } from '@reduxjs/toolkit';
import { maxBy, sortBy, uniqBy } from 'es-toolkit/array';

import { createStandIns } from '../../dev/standIns';
import { PURGE_SYNC_TIMEOUT_MS } from '../../packages/mobile/src/config/history';
import { DAY_MS, HOUR_MS } from '../../packages/mobile/src/config/units';
import { CloudError } from '../../packages/mobile/src/device/cloud';
import { startHistoryListener } from '../../packages/mobile/src/store/history/historyListener';
import { rootReducer } from '../../packages/mobile/src/store/rootReducer';
import { updateSettings } from '../../packages/mobile/src/store/settings/settingsSlice';
import {
  createSession,
  createTestHistory,
  createToolItem,
  deletePermanently,
  listArchivedIds,
  START_MS,
} from './historyFixtures';
import { createManualClock } from './manualClock';

export const SESSION_IDS = ['first', 'second', 'third', 'fourth'];
const MAX_OUTAGE_MS = 30 * DAY_MS - HOUR_MS;

export const getExpiryMs = (device, retentionDays) =>
  device.clock.getEpochMs() - retentionDays * DAY_MS;

async function recordExpectedPurge(device, retentionDays) {
  const expiryMs = getExpiryMs(device, retentionDays);
  for (const sessionId of SESSION_IDS) {
    const session = await device.storage.loadSession(sessionId);
    if (session?.archived && session.endedAt < expiryMs) {
      device.removedUntil.set(sessionId, session.endedAt);
    }
  }
}

const parseItems = file => JSON.parse(file.content).change.items ?? [];

/** The last status of each item of the session, in ascending `seq`. */
function selectLatestItems(itemVersions, sessionId) {
  const sortedVersions = sortBy(
    itemVersions.filter(item => item.sessionId === sessionId),
    ['seq', item => item.toolStatus === 'running']
  );
  return uniqBy(sortedVersions, item => item.id);
}

/** A device sees its own replica, which changes only when a file is delivered. */
function createDevice(server, clock) {
  const { cloud, lifecycle } = createStandIns(1);
  const { pullChange, pushChange, removeChange } = cloud;
  let remainingStepCount = Infinity;
  function countStep() {
    remainingStepCount -= 1;
    if (remainingStepCount < 0) throw new CloudError('unavailable', 'Killed');
  }
  cloud.pullChange = async file => {
    const content = await pullChange(file);
    return cloud.files.get(file.id)?.isDownloading ? null : content;
  };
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
  const device = {
    ...createTestHistory({ cloud, clock }),
    lifecycle,
    interruptAfter: stepCount => (remainingStepCount = stepCount),
    caughtUpAt: START_MS,
    /** By session id, the end of the part that this device deleted or purged. */
    removedUntil: new Map(),
    /** Every version of every item that the bridge sent to this device. */
    receivedItems: [],
  };
  const { purgeExpiredSessions } = device.archive;
  device.archive.purgeExpiredSessions = async retentionDays => {
    await recordExpectedPurge(device, retentionDays);
    await purgeExpiredSessions(retentionDays);
  };
  return device;
}

export const hasRemoved = (device, item) =>
  item.createdAt <= device.removedUntil.get(item.sessionId);

export async function loadItems(device, sessionId) {
  return (await device.storage.loadItems(sessionId, { limit: 1000 })).items;
}

export async function createSyncSimulation(clockOffsetsMs, retentionDays) {
  const server = { pushedFiles: [], removedIds: new Set() };
  const clock = createManualClock(START_MS);
  const devices = clockOffsetsMs.map(offsetMs =>
    createDevice(server, {
      ...clock,
      getEpochMs: () => clock.getEpochMs() + offsetMs,
    })
  );
  // Device ids break ties in a merge, so random ones would defeat the seed.
  for (const [index, { database }] of devices.entries()) {
    await database.executeBatch([
      ['UPDATE device SET id = ?', [`device${index}`]],
    ]);
  }
  const computer = new Map();
  const deletedUntil = new Map();

  function deliverFile(device, file) {
    if (server.removedIds.has(file.id)) device.cloud.files.delete(file.id);
    else device.cloud.files.set(file.id, file);
  }

  /** The app's own listeners decide when to sync and when to purge. */
  async function runApp(device, durationMs = 0) {
    const store = configureStore({
      reducer: rootReducer,
      middleware: () => [],
    });
    store.dispatch(updateSettings({ retentionDays, syncEnabled: true }));
    const services = { history: device };
    const stopListener = startHistoryListener({ device, services, store });
    await clock.advanceTimeAsync(durationMs);
    stopListener();
  }

  async function catchUpDevice(device) {
    device.cloud.setCondition('available');
    device.interruptAfter(Infinity);
    server.pushedFiles.forEach(file => deliverFile(device, file));
    await runApp(device);
    device.caughtUpAt = clock.getEpochMs();
  }

  /** Ends each outage that would otherwise reach 30 days within `durationMs`. */
  async function limitOutages(durationMs) {
    for (const device of devices) {
      const outageMs = clock.getEpochMs() + durationMs - device.caughtUpAt;
      if (outageMs > MAX_OUTAGE_MS) await catchUpDevice(device);
    }
  }

  const commands = {
    /** The agent finishes its running tool and starts another. */
    async runAgent({ sessionId, randomValue, ...command }) {
      clock.advanceTime(1);
      const nowMs = clock.getEpochMs();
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
      const ageMs = clock.getEpochMs() - session.updatedAt;
      const sessions = [{ ...session, ageMs }];
      await device.storage.saveBatch({ hostId: 'host-1', sessions, items });
      device.receivedItems.push(...items);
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
      await runApp(device);
    },

    async runUntilPurgeTimeout({ device }) {
      await limitOutages(PURGE_SYNC_TIMEOUT_MS);
      device.interruptAfter(Infinity);
      await runApp(device, PURGE_SYNC_TIMEOUT_MS);
    },

    async interruptSync({ device, randomValue }) {
      device.interruptAfter(randomValue % 5);
      await runApp(device);
    },

    async interruptPull({ device, randomValue }) {
      const { pullChange } = device.cloud;
      let remainingFileCount = randomValue % 3;
      device.cloud.pullChange = async file => {
        remainingFileCount -= 1;
        if (remainingFileCount < 0)
          throw new CloudError('unavailable', 'Killed');
        return pullChange(file);
      };
      await commands.syncDevice({ device });
      device.cloud.pullChange = pullChange;
    },

    setOutage({ device, randomValue }) {
      const conditions = ['available', 'available', 'signedOut', 'full'];
      device.cloud.setCondition(conditions[randomValue % conditions.length]);
    },

    /** Lists the files that the device lacks, without their content. */
    startDownloads({ device }) {
      server.pushedFiles
        .filter(file => !device.cloud.files.has(file.id))
        .forEach(file => deliverFile(device, { ...file, isDownloading: true }));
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
      await limitOutages(durationMs);
      clock.advanceTime(durationMs);
      for (const device of devices) {
        await device.archive.archiveInactiveSessions();
      }
    },
  };

  return {
    devices,
    retentionDays,

    runCommand: ({ name, deviceIndex, ...command }) =>
      commands[name]({ ...command, device: devices[deviceIndex] }),

    /** Lets every session end, and every device exchange all that it has. */
    async settleDevices() {
      await commands.advanceHours({ randomValue: 0 });
      for (const device of [...devices, ...devices])
        await catchUpDevice(device);
    },

    /** sql.js can hold only a limited number of open databases. */
    async closeDatabases() {
      for (const { sqlite } of devices) (await sqlite.getRawDatabase()).close();
    },

    /** The last status of each item that any device received. */
    listReceivedItems: sessionId =>
      selectLatestItems(
        devices.flatMap(device => device.receivedItems),
        sessionId
      ),

    /** The last status of each item that any device pushed. */
    listPushedItems: sessionId =>
      selectLatestItems(server.pushedFiles.flatMap(parseItems), sessionId),

    isDeleted: item => item.createdAt <= deletedUntil.get(item.sessionId),

    listCloudItems: () =>
      server.pushedFiles
        .filter(file => !server.removedIds.has(file.id))
        .flatMap(parseItems),
  };
}
