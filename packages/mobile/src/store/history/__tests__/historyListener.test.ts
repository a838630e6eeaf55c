import {
  createFinishedBatch,
  createItem,
  createTestHistory,
  listArchivedIds,
} from '../../../../../../test/support/historyFixtures';
import { launchHistory } from '../../../../../../test/support/launchHistory';
import { createTestSqlite } from '../../../../../../test/support/testSqlite';
import {
  selectStorageErrorCode,
  selectUndoableDeleteCount,
} from '../historySlice';
import { deleteSession } from '../historyThunks';
import { STORAGE_MESSAGES } from '../storageMessages';

const getNotice = ({ store }) => store.getState().notices.latest;

async function exportFile(editDatabase = () => {}) {
  const { storage, sqlite } = createTestHistory();
  await storage.saveBatch(createFinishedBatch('session-1'));
  const database = await sqlite.getRawDatabase();
  editDatabase(database);
  return database.export();
}

it.each([
  ['is not a database', 'damaged', async () => new Uint8Array(4096).fill(7)],
  ['is cut short', 'damaged', async () => (await exportFile()).slice(0, 8192)],
  [
    'is newer than the app',
    'newer',
    () => exportFile(database => database.run('PRAGMA user_version = 999')),
  ],
])(
  'reports a file that %s, and only reads its version',
  async (_description, errorCode, createFileBytes) => {
    const sqlite = createTestSqlite(await createFileBytes());
    sqlite.hooks.beforeStatement = jest.fn();
    const app = await launchHistory({ retentionDays: 7 }, { sqlite });

    expect(await app.storage.saveBatch(createFinishedBatch('new'))).toBe(false);

    expect(getNotice(app).text).toBe(STORAGE_MESSAGES[errorCode]);
    expect(sqlite.hooks.beforeStatement.mock.calls).toEqual([
      ['PRAGMA user_version', []],
    ]);
  }
);

it('reports a file with overwritten pages, and leaves it as it was', async () => {
  const fileBytes = (await exportFile()).fill(7, 8192);
  const sqlite = createTestSqlite(fileBytes);
  const app = await launchHistory({ retentionDays: 7 }, { sqlite });

  expect(await app.storage.saveBatch(createFinishedBatch('new'))).toBe(false);

  expect(getNotice(app).text).toBe(STORAGE_MESSAGES.damaged);
  const bytesAfter = (await sqlite.getRawDatabase()).export();
  expect(Buffer.compare(bytesAfter, fileBytes)).toBe(0);
});

describe('a full disk', () => {
  const LARGE_BATCH = {
    hostId: 'host-1',
    items: [createItem(3, { text: 'x'.repeat(30_000) })],
  };
  let app;
  let database;

  beforeEach(async () => {
    app = await launchHistory();
    await app.storage.saveBatch(createFinishedBatch('session-1'));
    database = await app.sqlite.getRawDatabase();
    // SQLite raises the limit to the current size, so the file cannot grow.
    database.run('PRAGMA max_page_count = 1');
  });

  it('gets one message, however many writes fail', async () => {
    await app.storage.saveBatch(LARGE_BATCH);
    const firstNotice = getNotice(app);
    await app.storage.saveBatch(LARGE_BATCH);

    expect(firstNotice.text).toBe(STORAGE_MESSAGES.full);
    expect(getNotice(app)).toBe(firstNotice);
  });

  it('leaves earlier history readable', async () => {
    await app.storage.saveBatch(LARGE_BATCH);

    expect(await listArchivedIds(app)).toEqual(['session-1']);
  });

  it('is no longer reported once a write succeeds', async () => {
    await app.storage.saveBatch(LARGE_BATCH);
    database.run('PRAGMA max_page_count = 10000');

    expect(await app.storage.saveBatch(LARGE_BATCH)).toBe(true);
    expect(selectStorageErrorCode(app.store.getState())).toBeNull();
  });
});

it('says so when a delete fails, and offers no undo', async () => {
  const app = await launchHistory();
  await app.storage.saveBatch(createFinishedBatch('session-1'));
  (await app.sqlite.getRawDatabase()).run('PRAGMA query_only = ON');

  await app.store.dispatch(deleteSession('session-1'));

  expect(getNotice(app).text).toBe('The session could not be deleted.');
  expect(selectUndoableDeleteCount(app.store.getState())).toBe(0);
  expect(await listArchivedIds(app)).toEqual(['session-1']);
});
