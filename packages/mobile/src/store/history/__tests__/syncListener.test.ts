import { createMemoryCloud } from '../../../../../../dev/standIns/memoryCloud';
import {
  createFinishedBatch,
  createLaterTurn,
  createTestHistory,
  listArchivedIds,
  loadItemIds,
  START_MS,
  syncOnce,
} from '../../../../../../test/support/historyFixtures';
import { launchHistory } from '../../../../../../test/support/launchHistory';
import {
  PURGE_SYNC_TIMEOUT_MS,
  SYNC_DELAY_MS,
  SYNC_INTERVAL_MS,
} from '../../../config/history';
import { DAY_MS } from '../../../config/units';
import { CloudError } from '../../../device/cloud';
import { serializeChange } from '../../../services/sync/changeFormat';
import { updateSettings } from '../../settings/settingsSlice';
import { selectSyncStatus } from '../historySlice';

const getStatus = ({ store }) => selectSyncStatus(store.getState());

async function pushFromOtherDevice({ cloud }, batch) {
  const other = createTestHistory({ cloud: createMemoryCloud(cloud.files) });
  await other.storage.saveBatch(batch);
  await syncOnce(other);
}

it('never contacts the cloud by default', async () => {
  const cloud = createMemoryCloud();
  const listChanges = jest.spyOn(cloud, 'listChanges');
  const app = await launchHistory({}, { cloud });
  await app.storage.saveBatch(createFinishedBatch('session-1'));
  app.lifecycle.setState('background');
  await app.clock.advanceTimeAsync(SYNC_INTERVAL_MS);

  expect(listChanges).not.toHaveBeenCalled();
  expect(cloud.files.size).toBe(0);
});

it('pushes the existing history when the user turns sync on', async () => {
  const app = await launchHistory();
  await app.storage.saveBatch(createFinishedBatch('session-1'));
  app.store.dispatch(updateSettings({ syncEnabled: true }));
  await app.clock.advanceTimeAsync(0);

  expect(app.cloud.files.size).toBe(1);
  expect(getStatus(app)).toEqual({ phase: 'synced', syncedAt: START_MS });
});

it('pushes no further file once the user turns sync off', async () => {
  const app = await launchHistory();
  await app.storage.saveBatch(createFinishedBatch('session-1'));
  await app.storage.saveBatch(createFinishedBatch('session-2'));
  const pushChange = jest
    .spyOn(app.cloud, 'pushChange')
    .mockImplementation(async () => {
      app.store.dispatch(updateSettings({ syncEnabled: false }));
    });
  app.store.dispatch(updateSettings({ syncEnabled: true }));
  await app.clock.advanceTimeAsync(SYNC_INTERVAL_MS);

  expect(pushChange).toHaveBeenCalledTimes(1);
  expect(getStatus(app)).toEqual({ phase: 'off' });
});

describe('with sync on', () => {
  let app;

  beforeEach(async () => {
    app = await launchHistory({ syncEnabled: true, retentionDays: 7 });
  });

  it('pushes a session shortly after it finishes', async () => {
    await app.storage.saveBatch(createFinishedBatch('session-1'));
    await app.clock.advanceTimeAsync(SYNC_DELAY_MS);

    expect(app.cloud.files.size).toBe(1);
  });

  it('pulls when the user returns to the app', async () => {
    await pushFromOtherDevice(app, createFinishedBatch('remote'));
    app.lifecycle.setState('active');
    await app.clock.advanceTimeAsync(0);

    expect(await listArchivedIds(app)).toEqual(['remote']);
  });

  it('comes back early for a file that was still downloading', async () => {
    await pushFromOtherDevice(app, createFinishedBatch('remote'));
    jest.spyOn(app.cloud, 'pullChange').mockResolvedValueOnce(null);
    await app.clock.advanceTimeAsync(SYNC_INTERVAL_MS);
    expect(getStatus(app)).toEqual({ phase: 'downloading' });

    await app.clock.advanceTimeAsync(SYNC_DELAY_MS);
    expect(await listArchivedIds(app)).toEqual(['remote']);
  });

  it("applies this device's retention to what it pulls", async () => {
    await pushFromOtherDevice(app, createFinishedBatch('recent'));
    await pushFromOtherDevice(
      app,
      createFinishedBatch('old', { endedAt: START_MS - 8 * DAY_MS })
    );
    await app.clock.advanceTimeAsync(SYNC_INTERVAL_MS);

    expect(await listArchivedIds(app)).toEqual(['recent']);
  });

  it('does not purge at launch a session that another device has continued', async () => {
    await app.storage.saveBatch(createFinishedBatch('session-1'));
    await pushFromOtherDevice(
      app,
      createLaterTurn('session-1', 3, START_MS + 6 * DAY_MS)
    );

    const relaunched = await app.relaunchAfter(8 * DAY_MS);

    expect(await loadItemIds(relaunched)).toEqual([
      'item-1',
      'item-2',
      'item-3',
    ]);
  });

  it('pushes a session that ended and expired while the app was closed', async () => {
    await app.storage.saveBatch(
      createLaterTurn('session-1', 1, START_MS, 'typing')
    );

    const relaunched = await app.relaunchAfter(8 * DAY_MS);

    expect(app.cloud.files.size).toBe(1);
    expect(await listArchivedIds(relaunched)).toEqual([]);
  });

  it('purges at launch when the cloud is signed out', async () => {
    await app.storage.saveBatch(createFinishedBatch('session-1'));
    app.cloud.setCondition('signedOut');

    const relaunched = await app.relaunchAfter(8 * DAY_MS);

    expect(await listArchivedIds(relaunched)).toEqual([]);
  });

  describe('while a listed file that continues a session is not merged', () => {
    const ALL_ITEM_IDS = ['item-1', 'item-2', 'item-3'];

    beforeEach(async () => {
      await app.storage.saveBatch(createFinishedBatch('session-1'));
      await pushFromOtherDevice(
        app,
        createLaterTurn('session-1', 3, START_MS + 6 * DAY_MS)
      );
    });

    it('does not purge after an interrupted pull', async () => {
      jest
        .spyOn(app.cloud, 'pullChange')
        .mockRejectedValueOnce(new CloudError('unavailable', 'Interrupted'));

      const relaunched = await app.relaunchAfter(8 * DAY_MS);
      await app.clock.advanceTimeAsync(SYNC_INTERVAL_MS);

      expect(await loadItemIds(relaunched)).toEqual(ALL_ITEM_IDS);
    });

    it('does not purge after a full cloud refuses a push', async () => {
      jest.spyOn(app.cloud, 'pullChange').mockResolvedValueOnce(null);
      app.cloud.setCondition('full');

      const relaunched = await app.relaunchAfter(8 * DAY_MS);
      await app.clock.advanceTimeAsync(SYNC_INTERVAL_MS);

      expect(await loadItemIds(relaunched)).toEqual(ALL_ITEM_IDS);
    });

    it('does not purge after another file is unreadable', async () => {
      jest.spyOn(app.cloud, 'pullChange').mockResolvedValueOnce(null);
      await app.cloud.pushChange({ kind: 'history', id: 'other-1' }, '{');

      const relaunched = await app.relaunchAfter(8 * DAY_MS);
      await app.clock.advanceTimeAsync(SYNC_INTERVAL_MS);

      expect(await loadItemIds(relaunched)).toEqual(ALL_ITEM_IDS);
    });

    it('merges a download that finishes shortly before the timeout', async () => {
      const pullChange = jest
        .spyOn(app.cloud, 'pullChange')
        .mockResolvedValue(null);

      const relaunched = await app.relaunchAfter(8 * DAY_MS);
      await app.clock.advanceTimeAsync(PURGE_SYNC_TIMEOUT_MS - 1);
      pullChange.mockRestore();
      await app.clock.advanceTimeAsync(SYNC_INTERVAL_MS);

      expect(await loadItemIds(relaunched)).toEqual(ALL_ITEM_IDS);
    });

    it('does not purge during a pull that progresses past the timeout', async () => {
      await app.cloud.pushChange(
        { kind: 'tombstones', id: 'other-1' },
        serializeChange({ kind: 'tombstones', tombstones: [] })
      );
      const { pullChange } = app.cloud;
      jest.spyOn(app.cloud, 'pullChange').mockImplementation(async file => {
        await new Promise(resolve =>
          app.clock.setTimeout(resolve, PURGE_SYNC_TIMEOUT_MS - 1)
        );
        return pullChange(file);
      });

      const relaunched = await app.relaunchAfter(8 * DAY_MS);
      await app.clock.advanceTimeAsync(2 * PURGE_SYNC_TIMEOUT_MS);

      expect(await loadItemIds(relaunched)).toEqual(ALL_ITEM_IDS);
    });
  });

  it('still purges after launch when a download never finishes', async () => {
    await app.storage.saveBatch(createFinishedBatch('session-1'));
    await pushFromOtherDevice(app, createFinishedBatch('remote'));
    jest.spyOn(app.cloud, 'pullChange').mockResolvedValue(null);

    const relaunched = await app.relaunchAfter(8 * DAY_MS);
    await app.clock.advanceTimeAsync(PURGE_SYNC_TIMEOUT_MS);

    expect(await listArchivedIds(relaunched)).toEqual([]);
  });

  it('does not restart the purge timeout for a file that stays unreadable', async () => {
    await app.storage.saveBatch(createFinishedBatch('session-1'));
    await pushFromOtherDevice(app, createFinishedBatch('remote'));
    await app.cloud.pushChange({ kind: 'history', id: 'other-1' }, '{');
    jest
      .spyOn(app.cloud, 'pullChange')
      .mockImplementation(async file => (file.id === 'other-1' ? '{' : null));

    const relaunched = await app.relaunchAfter(8 * DAY_MS);
    await app.clock.advanceTimeAsync(PURGE_SYNC_TIMEOUT_MS);

    expect(await listArchivedIds(relaunched)).toEqual([]);
  });

  it.each(['signedOut', 'full'])(
    'reports %s, keeps local history, and catches up afterwards',
    async errorCode => {
      app.cloud.setCondition(errorCode);
      await app.storage.saveBatch(createFinishedBatch('session-1'));
      await app.clock.advanceTimeAsync(SYNC_DELAY_MS);
      expect(getStatus(app)).toEqual({ phase: 'failed', errorCode });
      expect(await listArchivedIds(app)).toEqual(['session-1']);

      app.cloud.setCondition('available');
      await app.clock.advanceTimeAsync(SYNC_INTERVAL_MS);
      expect(getStatus(app).phase).toBe('synced');
      expect(app.cloud.files.size).toBe(1);
    }
  );
});
