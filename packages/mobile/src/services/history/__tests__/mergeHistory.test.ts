import { sortBy } from 'es-toolkit/array';
import fc from 'fast-check';

import {
  createItem,
  createSession,
  createToolItem,
} from '../../../../../../test/support/historyFixtures';
import { createSessionHistory, mergeHistory } from '../mergeHistory';

const createHistory = parts => createSessionHistory('session-1', parts);

const createVersion = fields =>
  createHistory({
    session: createSession({ deviceId: 'a', archived: true, ...fields }),
  });

function mergeAll(...histories) {
  const merged = histories.reduce(mergeHistory, createHistory({}));
  return { ...merged, items: sortBy(merged.items, ['seq']) };
}

describe('the merge rules', () => {
  it('keeps the session version with the newest updatedAt', () => {
    const newer = createVersion({ updatedAt: 2, project: 'renamed' });
    const older = createVersion({ updatedAt: 1 });

    expect(mergeAll(newer, older).session).toBe(newer.session);
    expect(mergeAll(older, newer).session).toBe(newer.session);
  });

  it('follows a live session that changes twice in one millisecond', () => {
    const first = createVersion({ archived: false, state: 'typing' });
    const second = createVersion({ archived: false, state: 'reading' });

    expect(mergeAll(first, second).session.state).toBe('reading');
  });

  it('does not reopen an archived session when its last event is replayed', () => {
    const replay = createVersion({ archived: false });

    expect(mergeAll(createVersion({}), replay).session.archived).toBe(true);
  });

  it('drops an item that is older than the delete, although it arrives later', () => {
    const deleted = createHistory({ tombstone: { updatedAt: 50, seq: 1 } });
    const newer = createItem(3, { createdAt: 51 });
    const late = createHistory({
      items: [createItem(2, { createdAt: 50 }), newer],
    });

    expect(mergeAll(deleted, late).items).toEqual([newer]);
  });
});

describe('merging synced history', () => {
  const smallNumber = fc.nat(6);
  const historyArbitrary = fc
    .record({
      session: fc.option(
        fc
          .record({
            updatedAt: smallNumber,
            state: fc.constantFrom('done', 'idle', 'error'),
            deviceId: fc.constantFrom('a', 'b'),
            archived: fc.constant(true),
          })
          .map(createSession)
      ),
      items: fc.array(
        fc
          .tuple(smallNumber, fc.constantFrom('running', 'ok', 'failed'))
          .map(([seq, status]) =>
            createToolItem(seq, status, { createdAt: seq })
          )
      ),
      tombstone: fc.option(
        fc.record({ updatedAt: smallNumber, seq: smallNumber }),
        { freq: 2 }
      ),
    })
    .map(createHistory);
  const threeHistories = fc.array(historyArbitrary, {
    minLength: 3,
    maxLength: 3,
  });
  const assertProperty = predicate =>
    fc.assert(fc.property(threeHistories, predicate), {
      seed: 1,
      numRuns: 300,
    });

  it('gives the same result in any order', () => {
    assertProperty(([first, second, third]) => {
      expect(mergeAll(third, first, second)).toEqual(
        mergeAll(first, second, third)
      );
    });
  });

  it('gives the same result in any grouping', () => {
    assertProperty(([first, second, third]) => {
      expect(mergeAll(first, mergeAll(second, third))).toEqual(
        mergeAll(first, second, third)
      );
    });
  });

  it('is not changed by a repeated delivery', () => {
    assertProperty(histories => {
      expect(mergeAll(...histories, ...histories)).toEqual(
        mergeAll(...histories)
      );
    });
  });
});
