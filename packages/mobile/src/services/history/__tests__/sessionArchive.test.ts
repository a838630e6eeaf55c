import { range } from 'es-toolkit/math';

import {
  createFinishedBatch,
  createItem,
  createLaterTurn,
  createSession,
  createTestHistory,
  dumpTables,
  listArchivedIds,
  loadItemIds,
  START_MS,
} from '../../../../../../test/support/historyFixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../config/units';

async function createHistoryWith(...batches) {
  const history = createTestHistory();
  for (const batch of batches) await history.storage.saveBatch(batch);
  return history;
}

const createLiveBatch = fields => ({
  hostId: 'host-1',
  sessions: [createSession(fields)],
});

const createAgedBatch = (id, ageDays, project = 'garden') =>
  createFinishedBatch(id, { project, endedAt: START_MS - ageDays * DAY_MS });

describe('archiving', () => {
  it('archives a session as soon as it is done', async () => {
    const history = await createHistoryWith(createFinishedBatch('session-1'));

    expect(await listArchivedIds(history)).toEqual(['session-1']);
    expect(await history.storage.loadLiveSessions()).toEqual([]);
  });

  it.each([
    ['agrees with', 0],
    ['is behind', -3 * HOUR_MS],
    ['is ahead of', 3 * HOUR_MS],
  ])(
    "archives after 30 silent minutes when the computer's clock %s the phone's",
    async (_relation, offsetMs) => {
      const history = await createHistoryWith(
        createLiveBatch({ updatedAt: START_MS + offsetMs })
      );

      history.clock.advanceTime(30 * MINUTE_MS - 1);
      await history.archive.archiveInactiveSessions();
      expect(await listArchivedIds(history)).toEqual([]);

      history.clock.advanceTime(1);
      await history.archive.archiveInactiveSessions();
      expect(await listArchivedIds(history)).toEqual(['session-1']);
    }
  );

  it('ends a silent session at the time of its last event', async () => {
    const history = await createHistoryWith(createLiveBatch({}));
    history.clock.advanceTime(5 * HOUR_MS);
    await history.archive.archiveInactiveSessions();

    expect(await history.storage.loadSession('session-1')).toMatchObject({
      archived: true,
      endedAt: START_MS,
    });
  });

  it('brings an archived session back whole on a newer event', async () => {
    const history = await createHistoryWith(
      createFinishedBatch('session-1'),
      createLaterTurn('session-1', 3, START_MS + 1, 'thinking')
    );

    expect(await listArchivedIds(history)).toEqual([]);
    expect(await history.storage.loadLiveSessions()).toMatchObject([
      { id: 'session-1', endedAt: null },
    ]);
    expect(await loadItemIds(history)).toEqual(['item-1', 'item-2', 'item-3']);
  });
});

describe('listing', () => {
  it('groups sessions by project, newest first', async () => {
    const history = await createHistoryWith(
      createAgedBatch('old-garden', 9),
      createAgedBatch('recipes', 2, 'recipes'),
      createAgedBatch('new-garden', 1)
    );

    expect(await listArchivedIds(history)).toEqual([
      'new-garden',
      'old-garden',
      'recipes',
    ]);
  });

  it('loads no more projects and sessions than it is asked for', async () => {
    const { archive } = await createHistoryWith(
      createAgedBatch('first', 1, '2024'),
      createAgedBatch('second', 2, '2024'),
      createAgedBatch('other', 3)
    );

    const page = await archive.loadPage({
      projectLimit: 1,
      sessionLimits: new Map([['2024', 1]]),
    });

    const session = {
      id: 'first',
      agentKind: 'claude',
      endedAt: START_MS - DAY_MS,
      firstPrompt: 'Prompt of first',
    };
    expect(page).toEqual({
      projects: [{ name: '2024', sessionCount: 2, sessions: [session] }],
      hasMoreProjects: true,
    });
  });
});

describe('retention', () => {
  it('counts and purges only sessions older than the period', async () => {
    const history = await createHistoryWith(
      createAgedBatch('at-limit', 7),
      createFinishedBatch('older', { endedAt: START_MS - 7 * DAY_MS - 1 })
    );

    expect(await history.archive.countExpiredSessions(7)).toBe(1);
    await history.archive.purgeExpiredSessions(7);
    expect(await listArchivedIds(history)).toEqual(['at-limit']);
  });

  // The item has arrived ahead of its session's update.
  it('keeps a session until its last item is older than the period', async () => {
    const history = await createHistoryWith(createAgedBatch('session-1', 8), {
      hostId: 'host-1',
      items: [createItem(3, { createdAt: START_MS - 7 * DAY_MS })],
    });

    expect(await history.archive.countExpiredSessions(7)).toBe(0);
    await history.archive.purgeExpiredSessions(7);
    expect(await loadItemIds(history)).toEqual(['item-1', 'item-2', 'item-3']);

    history.clock.advanceTime(1);
    expect(await history.archive.countExpiredSessions(7)).toBe(1);
    await history.archive.purgeExpiredSessions(7);
    expect(await loadItemIds(history)).toEqual([]);
  });

  it('takes the items and requests along, over several transactions', async () => {
    const history = await createHistoryWith(
      ...range(120).map(index => createAgedBatch(`old-${index}`, 8))
    );
    await history.archive.purgeExpiredSessions(7);

    expect(await dumpTables(history.sqlite)).toMatchObject({
      sessions: [],
      items: [],
      requests: [],
      projects: [],
    });
  });

  it('does not let a replay restore a purged session', async () => {
    const history = await createHistoryWith(createAgedBatch('session-1', 8));
    await history.archive.purgeExpiredSessions(7);
    await history.storage.saveBatch(createAgedBatch('session-1', 8));

    expect(await dumpTables(history.sqlite)).toMatchObject({
      sessions: [],
      items: [],
      requests: [],
    });
  });
});

describe('deleting a project', () => {
  it('spares its live sessions and other projects', async () => {
    const history = await createHistoryWith(
      createAgedBatch('finished', 1),
      createAgedBatch('other', 1, 'recipes'),
      createLiveBatch({ id: 'live' })
    );
    await history.archive.deleteProject('garden');

    expect(await listArchivedIds(history)).toEqual(['other']);
    expect(await loadItemIds(history, 'finished')).toEqual([]);
    expect(await history.storage.loadLiveSessions()).toHaveLength(1);
  });
});
