import { createConversationRows } from '../conversationRows';

function createRows(kinds, { expandedIds = [], hasOlder = false } = {}) {
  const items = kinds.map((kind, seq) => ({
    id: `${seq}`,
    seq,
    kind,
    text: 'x',
  }));
  return createConversationRows({ items, hasOlder }, new Set(expandedIds));
}

describe('createConversationRows', () => {
  it('folds each run of consecutive tools into one group', () => {
    expect(
      createRows(['prompt', 'tool', 'tool', 'reply', 'tool'])
    ).toMatchObject([
      { type: 'prompt' },
      { type: 'toolGroup', steps: [{ id: '1' }, { id: '2' }] },
      { type: 'reply' },
      { type: 'toolGroup', steps: [{ id: '4' }] },
    ]);
  });

  it('keeps a group expanded when it gains steps at either end', () => {
    const rows = createRows(['tool', 'tool', 'tool'], { expandedIds: ['1'] });
    expect(rows.filter(row => row.type === 'toolStep')).toHaveLength(3);
  });

  it('marks only a group at the start of a partial page as partial', () => {
    const rows = createRows(['tool', 'reply', 'tool'], { hasOlder: true });
    expect(rows.map(row => row.isPartial)).toEqual([true, undefined, false]);
  });
});
