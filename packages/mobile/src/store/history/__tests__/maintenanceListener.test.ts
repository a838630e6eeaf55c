import {
  createFinishedBatch,
  createRequest,
  createSession,
  listArchivedIds,
  START_MS,
} from '../../../../../../test/support/historyFixtures';
import { launchHistory } from '../../../../../../test/support/launchHistory';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../config/units';
import { updateSettings } from '../../settings/settingsSlice';

const LIVE_BATCH = {
  hostId: 'host-1',
  sessions: [createSession()],
  requests: [createRequest()],
};

describe('while the app runs', () => {
  it('archives a session after 30 silent minutes', async () => {
    const app = await launchHistory();
    await app.storage.saveBatch(LIVE_BATCH);

    await app.clock.advanceTimeAsync(29 * MINUTE_MS);
    expect(await listArchivedIds(app)).toEqual([]);
    await app.clock.advanceTimeAsync(MINUTE_MS);
    expect(await listArchivedIds(app)).toEqual(['session-1']);
  });

  it('purges once a day', async () => {
    const app = await launchHistory({ retentionDays: 7 });
    await app.storage.saveBatch(
      createFinishedBatch('old', { endedAt: START_MS - 7 * DAY_MS + HOUR_MS })
    );

    app.clock.advanceTime(DAY_MS - MINUTE_MS);
    await app.clock.advanceTimeAsync(0);
    expect(await listArchivedIds(app)).toEqual(['old']);
    await app.clock.advanceTimeAsync(MINUTE_MS);
    expect(await listArchivedIds(app)).toEqual([]);
  });

  it('purges as soon as retention is shortened', async () => {
    const app = await launchHistory({ retentionDays: 30 });
    await app.storage.saveBatch(
      createFinishedBatch('old', { endedAt: START_MS - 8 * DAY_MS })
    );
    app.store.dispatch(updateSettings({ retentionDays: 7 }));
    await app.clock.advanceTimeAsync(0);

    expect(await listArchivedIds(app)).toEqual([]);
  });
});

describe('at launch', () => {
  it('archives a session whose 30 minutes passed while the app was closed', async () => {
    const app = await launchHistory();
    await app.storage.saveBatch(LIVE_BATCH);

    const relaunched = await app.relaunchAfter(30 * MINUTE_MS);

    expect(await listArchivedIds(relaunched)).toEqual(['session-1']);
  });

  it('purges a session that both ended and expired while the app was closed', async () => {
    const app = await launchHistory({ retentionDays: 7 });
    await app.storage.saveBatch(LIVE_BATCH);

    const { storage } = await app.relaunchAfter(8 * DAY_MS);

    expect(await storage.loadSession('session-1')).toBeNull();
  });

  it('deletes nothing by default', async () => {
    const app = await launchHistory();
    await app.storage.saveBatch(createFinishedBatch('session-1'));

    const relaunched = await app.relaunchAfter(3650 * DAY_MS);

    expect(await listArchivedIds(relaunched)).toEqual(['session-1']);
  });

  it('expires the requests that were pending', async () => {
    const app = await launchHistory();
    await app.storage.saveBatch(LIVE_BATCH);

    const { storage } = await app.relaunchAfter(0);

    expect(await storage.loadRequests('session-1')).toMatchObject([
      { state: 'expired' },
    ]);
  });

  it('completes a delete that could still be undone when the app closed', async () => {
    const app = await launchHistory();
    await app.storage.saveBatch(createFinishedBatch('session-1'));
    await app.deletes.deleteSession('session-1');

    const { storage } = await app.relaunchAfter(0);

    expect(await storage.loadSession('session-1')).toBeNull();
  });

  it('leaves archived sessions and their items out of the store', async () => {
    const app = await launchHistory();
    await app.storage.saveBatch(createFinishedBatch('session-1'));

    const { store } = await app.relaunchAfter(0);

    expect(JSON.stringify(store.getState())).not.toContain('session-1');
  });

  it('scans no table that grows with the archive', async () => {
    const app = await launchHistory({ retentionDays: 365 });
    const database = await app.sqlite.getRawDatabase();
    const planSteps = [];
    app.sqlite.hooks.beforeStatement = (sql, params) => {
      const [plan] = database.exec(`EXPLAIN QUERY PLAN ${sql}`, params);
      planSteps.push(...(plan?.values.map(row => row.at(-1)) ?? []));
    };

    await app.relaunchAfter(0);

    expect(planSteps.join('\n')).toMatch(/SEARCH sessions/);
    const scans = new Set(planSteps.filter(step => step.startsWith('SCAN')));
    expect([...scans]).toEqual(['SCAN pending_deletes']);
  });
});
