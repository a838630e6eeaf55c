import { range } from 'es-toolkit/math';

import {
  createItem,
  createRequest,
  createSession,
  createTestHistory,
  createToolItem,
  loadItemIds,
  START_MS,
} from '../../../../../../test/support/historyFixtures';

const hostId = 'host-1';

function failWrites({ sqlite }) {
  sqlite.hooks.beforeStatement = sql => {
    if (sql === 'COMMIT') throw new Error('database or disk is full');
  };
  return () => delete sqlite.hooks.beforeStatement;
}

describe('saving events', () => {
  it('keeps sessions, items, requests and the cursor across a relaunch', async () => {
    const history = createTestHistory();
    const items = [createItem(1), createToolItem(2, 'running')];
    await history.storage.saveBatch({
      hostId,
      cursor: '007',
      sessions: [createSession()],
      items,
      requests: [createRequest()],
    });

    const { storage } = createTestHistory(history);

    expect(await storage.loadCursor(hostId)).toBe('007');
    expect(await storage.loadLiveSessions()).toEqual([
      {
        ...createSession(),
        hostId,
        deviceId: expect.stringMatching(/^[0-9a-f]{16}$/),
        ageMs: undefined,
        lastEventAt: START_MS,
        endedAt: null,
        archived: false,
      },
    ]);
    expect(await storage.loadItems('session-1', { limit: 5 })).toEqual({
      items,
      hasOlder: false,
    });
    expect(await storage.loadRequests('session-1')).toEqual([createRequest()]);
  });

  it('keeps the first text of an item that arrives twice', async () => {
    const { storage } = createTestHistory();
    await storage.saveBatch({ hostId, items: [createItem(1), createItem(1)] });
    await storage.saveBatch({
      hostId,
      items: [createItem(1, { text: 'Rewritten' })],
    });

    const { items } = await storage.loadItems('session-1', { limit: 5 });
    expect(items).toEqual([createItem(1)]);
  });

  it.each([
    [['running', 'ok'], 'ok'],
    [['running', 'failed'], 'failed'],
    [['ok', 'running'], 'ok'],
    [['failed', 'running'], 'failed'],
  ])('stores the tool statuses %j as %s', async (statuses, expected) => {
    const { storage } = createTestHistory();
    for (const status of statuses) {
      await storage.saveBatch({ hostId, items: [createToolItem(1, status)] });
    }

    const { items } = await storage.loadItems('session-1', { limit: 5 });
    expect(items).toEqual([createToolItem(1, expected)]);
  });

  it('keeps equal item ids of different sessions apart', async () => {
    const history = createTestHistory();
    await history.storage.saveBatch({ hostId, items: [createItem(1)] });
    await history.storage.saveBatch({
      hostId,
      items: [createItem(2), createItem(1, { sessionId: 'session-2' })],
    });

    expect(await loadItemIds(history)).toEqual(['item-1', 'item-2']);
    expect(await loadItemIds(history, 'session-2')).toEqual(['item-1']);
  });

  it('stores a batch that exceeds the parameter limit of one statement', async () => {
    const history = createTestHistory();
    await history.storage.saveBatch({
      hostId,
      sessions: range(1100).map(index => createSession({ id: `s${index}` })),
      items: range(1100).map(seq => createItem(seq)),
    });

    expect(await loadItemIds(history)).toHaveLength(1100);
    expect(await history.storage.loadLiveSessions()).toHaveLength(1100);
  });

  it.each([`'); DROP TABLE items; --`, '007', '1e3', '日本語 🌱\r\n', ''])(
    'returns the text %j unchanged',
    async text => {
      const { storage } = createTestHistory();
      const item = createItem(1, { id: text, sessionId: text, text });
      await storage.saveBatch({ hostId, items: [item] });

      const { items } = await storage.loadItems(text, { limit: 1 });
      expect(items).toEqual([item]);
    }
  );

  it('keeps the text that follows a NUL character', async () => {
    const { storage } = createTestHistory();
    await storage.saveBatch({
      hostId,
      items: [createItem(1, { text: 'before\0after' })],
    });

    const { items } = await storage.loadItems('session-1', { limit: 1 });
    expect(items[0].text).toBe('before\uFFFDafter');
  });

  it('applies batches in call order when the caller does not wait', async () => {
    const { storage } = createTestHistory();
    const denied = createRequest({ state: 'denied', decidedAt: START_MS + 5 });
    await Promise.all([
      storage.saveBatch({
        hostId,
        items: [createItem(1)],
        requests: [createRequest()],
      }),
      storage.saveBatch({ hostId, requests: [denied] }),
    ]);

    expect(await storage.loadRequests('session-1')).toEqual([denied]);
  });

  it('reports only the items that changed', async () => {
    const { storage } = createTestHistory();
    const firstItems = [createItem(1), createToolItem(2, 'running')];
    await storage.saveBatch({ hostId, items: firstItems });
    const listener = jest.fn();
    storage.subscribe(listener);

    await storage.saveBatch({ hostId, items: firstItems });
    await storage.saveBatch({
      hostId,
      items: [createItem(1), createToolItem(2, 'ok'), createItem(3)],
    });

    expect(listener.mock.calls.flat(2)).toEqual([
      {
        sessionId: 'session-1',
        items: [createToolItem(2, 'ok'), createItem(3)],
        isDeleted: false,
        isArchiveChanged: false,
      },
    ]);
  });
});

describe('paging items', () => {
  it('walks back from the newest item, also across equal seq values', async () => {
    const { storage } = createTestHistory();
    const items = [9, 10, 10, 10, 100].map((seq, index) =>
      createItem(seq, { id: `item-${index}` })
    );
    await storage.saveBatch({ hostId, items: [...items].reverse() });

    const newest = await storage.loadItems('session-1', { limit: 3 });
    const oldest = await storage.loadItems('session-1', {
      limit: 3,
      before: newest.items[0],
    });

    expect(newest).toEqual({ items: items.slice(2), hasOlder: true });
    expect(oldest).toEqual({ items: items.slice(0, 2), hasOlder: false });
  });
});

describe('the cursor', () => {
  async function createHistoryWithGap() {
    const history = createTestHistory();
    const saveItem = seq =>
      history.storage.saveBatch({
        hostId,
        cursor: `after-${seq}`,
        items: [createItem(seq)],
      });
    await saveItem(1);
    const restoreWrites = failWrites(history);
    expect(await saveItem(2)).toBe(false);
    restoreWrites();
    expect(await saveItem(3)).toBe(true);
    return { storage: history.storage, saveItem };
  }

  it('does not pass the events of a failed batch', async () => {
    const { storage } = await createHistoryWithGap();

    expect(await storage.loadCursor(hostId)).toBe('after-1');
  });

  it('advances again after a reconnect', async () => {
    const { storage, saveItem } = await createHistoryWithGap();
    await storage.loadCursor(hostId);
    await saveItem(2);

    expect(await storage.loadCursor(hostId)).toBe('after-2');
  });

  it('is removed with its host, whose history stays', async () => {
    const history = createTestHistory();
    await history.storage.saveBatch({
      hostId,
      cursor: 'after-1',
      items: [createItem(1)],
    });
    await history.storage.removeCursor(hostId);

    expect(await history.storage.loadCursor(hostId)).toBeNull();
    expect(await loadItemIds(history)).toEqual(['item-1']);
  });
});
