// Fails each SQL statement of an operation in turn, BEGIN and COMMIT included.

import { createMemoryCloud } from '../../../../../../dev/standIns/memoryCloud';
import {
  createFinishedBatch,
  createTestHistory,
  deletePermanently,
  dumpTables,
  listArchivedIds,
  START_MS,
} from '../../../../../../test/support/historyFixtures';
import { createTestSqlite } from '../../../../../../test/support/testSqlite';
import { DAY_MS } from '../../../config/units';
import { createHistoryDatabase } from '../historyDatabase';
import { MIGRATIONS } from '../migrations';

/** Each query returns the rows that break an invariant. */
const VIOLATION_QUERIES = [
  `SELECT * FROM pragma_integrity_check WHERE integrity_check != 'ok'`,
  'SELECT * FROM items WHERE session_id NOT IN (SELECT id FROM sessions)',
  'SELECT * FROM requests WHERE session_id NOT IN (SELECT id FROM sessions)',
  // Every session in these tests has two items, and no cutoff is partial.
  `SELECT * FROM sessions
    WHERE 2 != (SELECT count(*) FROM items WHERE session_id = sessions.id)`,
  'SELECT * FROM cutoffs WHERE session_id IN (SELECT id FROM sessions)',
  // Every cursor in these tests names the session that it covers.
  'SELECT * FROM cursors WHERE cursor NOT IN (SELECT id FROM sessions)',
  `SELECT 'count' WHERE (SELECT total(session_count) FROM projects)
    != (SELECT count(*) FROM archived_sessions)`,
];

let fileBytes;
let cloudFiles;

beforeAll(async () => {
  const other = createTestHistory();
  for (const id of ['remote', 'deleted-remotely']) {
    await other.storage.saveBatch(createFinishedBatch(id));
  }
  await deletePermanently(other, 'deleted-remotely');
  await other.sync.setEnabled(true);
  cloudFiles = other.cloud.files;

  const { storage, sqlite } = createTestHistory();
  await storage.saveBatch(createFinishedBatch('deleted-remotely'));
  await storage.saveBatch(
    createFinishedBatch('old', { endedAt: START_MS - 8 * DAY_MS })
  );
  fileBytes = (await sqlite.getRawDatabase()).export();
});

/** Calls `runAttempt` with one failing statement after another, then with none. */
async function failEachStatement(initialBytes, runAttempt) {
  let failingIndex = 0;
  for (let hasFailed = true; hasFailed; failingIndex += 1) {
    const sqlite = createTestSqlite(initialBytes);
    let statementIndex = 0;
    hasFailed = false;
    sqlite.hooks.beforeStatement = () => {
      if (statementIndex++ !== failingIndex) return;
      hasFailed = true;
      throw new Error('disk I/O error');
    };
    await runAttempt(sqlite, () => delete sqlite.hooks.beforeStatement);
  }
  expect(failingIndex).toBeGreaterThan(5);
}

it.each([
  {
    operation: 'a write',
    run: ({ storage }) =>
      storage.saveBatch({ ...createFinishedBatch('new'), cursor: 'new' }),
    expectedIds: ['new', 'deleted-remotely', 'old'],
  },
  {
    operation: 'a purge',
    run: ({ archive }) => archive.purgeExpiredSessions(7),
    expectedIds: ['deleted-remotely'],
  },
  {
    operation: 'a project delete',
    run: ({ archive }) => archive.deleteProject('garden'),
    expectedIds: [],
  },
  {
    operation: 'a merge and push',
    run: ({ sync }) => sync.setEnabled(true),
    expectedIds: ['remote', 'old'],
  },
])(
  'a failure at any step of $operation leaves the database whole, and a relaunch completes it',
  ({ run, expectedIds }) =>
    failEachStatement(fileBytes, async (sqlite, stopFailing) => {
      const cloud = createMemoryCloud(new Map(cloudFiles));
      await Promise.allSettled([run(createTestHistory({ sqlite, cloud }))]);
      stopFailing();

      const database = await sqlite.getRawDatabase();
      expect(VIOLATION_QUERIES.flatMap(sql => database.exec(sql))).toEqual([]);

      const relaunched = createTestHistory({ sqlite, cloud });
      await run(relaunched);
      expect(await listArchivedIds(relaunched)).toEqual(expectedIds);
    })
);

const LATER_MIGRATIONS = [
  ...MIGRATIONS,
  ['ALTER TABLE items ADD COLUMN note TEXT', `UPDATE items SET note = 'added'`],
  ['DROP TABLE cursors'],
];

it.each([
  ['an empty file', () => undefined],
  ['the current version', () => fileBytes],
])(
  'a failure at any step of a migration from %s applies all of it or none',
  async (_origin, getInitialBytes) => {
    const migrate = sqlite =>
      createHistoryDatabase(sqlite, LATER_MIGRATIONS).queryRows(
        'PRAGMA user_version'
      );
    const tablesBefore = await dumpTables(createTestSqlite(getInitialBytes()));

    await failEachStatement(getInitialBytes(), async (sqlite, stopFailing) => {
      await Promise.allSettled([migrate(sqlite)]);
      stopFailing();
      const tablesAfterFailure = await dumpTables(sqlite);

      expect(await migrate(sqlite)).toEqual([
        { user_version: LATER_MIGRATIONS.length },
      ]);
      expect([tablesBefore, await dumpTables(sqlite)]).toContainEqual(
        tablesAfterFailure
      );
    });
  }
);
