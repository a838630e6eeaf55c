import {
  createFinishedBatch,
  createLaterTurn,
  createTestHistory,
  deletePermanently,
  listArchivedIds,
  loadItemIds,
  START_MS,
} from '../../../../../../test/support/historyFixtures';
import { UNDO_DELETE_WINDOW_MS } from '../../../config/history';

let history;

beforeEach(async () => {
  history = createTestHistory();
  await history.storage.saveBatch(createFinishedBatch('session-1'));
});

describe('undoing a delete', () => {
  it('restores the whole session until the last moment', async () => {
    await history.deletes.deleteSession('session-1');
    expect(await listArchivedIds(history)).toEqual([]);

    await history.clock.advanceTimeAsync(UNDO_DELETE_WINDOW_MS - 1);
    await history.deletes.undoLastDelete();
    await history.clock.advanceTimeAsync(UNDO_DELETE_WINDOW_MS);

    expect(await listArchivedIds(history)).toEqual(['session-1']);
    expect(await loadItemIds(history)).toEqual(['item-1', 'item-2']);
  });

  it('does nothing once the time has passed', async () => {
    await deletePermanently(history, 'session-1');
    await history.deletes.undoLastDelete();

    expect(await history.storage.loadSession('session-1')).toBeNull();
  });

  it('gives each delete its own time', async () => {
    await history.storage.saveBatch(createFinishedBatch('session-2'));
    await history.deletes.deleteSession('session-1');
    await history.clock.advanceTimeAsync(UNDO_DELETE_WINDOW_MS - 1);
    await history.deletes.deleteSession('session-2');
    await history.clock.advanceTimeAsync(UNDO_DELETE_WINDOW_MS - 1);
    await history.deletes.undoLastDelete();

    expect(await listArchivedIds(history)).toEqual(['session-2']);
  });
});

describe('a deleted session', () => {
  it('leaves none of its text in the database file', async () => {
    await deletePermanently(history, 'session-1');

    const fileBytes = (await history.sqlite.getRawDatabase()).export();
    const fileText = Buffer.from(fileBytes).toString('latin1');
    expect(fileText.match(/Prompt of|Reply of|npm test|garden/g)).toBeNull();
  });

  it("does not come back with a bridge's replay", async () => {
    await deletePermanently(history, 'session-1');
    await history.storage.saveBatch(createFinishedBatch('session-1'));

    expect(await history.storage.loadSession('session-1')).toBeNull();
    expect(await loadItemIds(history)).toEqual([]);
  });

  it('starts afresh with newer items', async () => {
    await deletePermanently(history, 'session-1');
    await history.storage.saveBatch(
      createLaterTurn('session-1', 3, START_MS + 1)
    );
    await history.storage.saveBatch(createFinishedBatch('session-1'));

    expect(await listArchivedIds(history)).toEqual(['session-1']);
    expect(await loadItemIds(history)).toEqual(['item-3']);
  });

  it('stays out of History after a newer event with no item', async () => {
    await deletePermanently(history, 'session-1');
    await history.storage.saveBatch({
      ...createLaterTurn('session-1', 3, START_MS + 1),
      items: [],
    });

    expect(await listArchivedIds(history)).toEqual([]);
  });

  it('keeps the items that arrive while the delete can be undone', async () => {
    await history.deletes.deleteSession('session-1');
    await history.storage.saveBatch(
      createLaterTurn('session-1', 3, START_MS + 1)
    );
    await history.clock.advanceTimeAsync(UNDO_DELETE_WINDOW_MS);

    expect(await listArchivedIds(history)).toEqual(['session-1']);
    expect(await loadItemIds(history)).toEqual(['item-3']);
  });
});
