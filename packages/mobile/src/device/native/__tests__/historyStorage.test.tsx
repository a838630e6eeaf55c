// History on the phone's SQLite adapter, through the library's own JavaScript.

import initSqlJs from 'sql.js';

import {
  createFinishedBatch,
  createItem,
  createTestHistory,
} from '../../../../../../test/support/historyFixtures';
import { awaitWithTimers, startPhone } from '../../../../test/phone';

jest.useFakeTimers();
beforeAll(() => initSqlJs());

// SQLite then rolls the transaction back by itself, before the batch has ended.
describe('when the disk fills up in the middle of a batch', () => {
  let storage;
  const onErrorCode = jest.fn();

  beforeAll(async () => {
    const history = createTestHistory({
      sqlite: startPhone('ios').device.sqlite,
    });
    storage = history.storage;
    await awaitWithTimers(
      storage.saveBatch({
        ...createFinishedBatch('session-1'),
        cursor: 'after-2',
      })
    );
    await awaitWithTimers(
      history.database.queryRows('PRAGMA max_page_count = 1')
    );
    history.database.subscribeToErrors(onErrorCode);
    await awaitWithTimers(
      storage.saveBatch({
        hostId: 'host-1',
        items: [createItem(3, { text: 'x'.repeat(30_000) })],
        cursor: 'after-3',
      })
    );
  });

  it('does not store the cursor of the lost item', async () => {
    expect(await awaitWithTimers(storage.loadCursor('host-1'))).toBe('after-2');
  });

  it('reports the full disk', () => {
    expect(onErrorCode.mock.calls).toEqual([['full']]);
  });
});
