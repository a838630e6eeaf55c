// Writes a transcript of any length, with a realistic mix of items.

import type { ScriptedSession } from '../../packages/bridge/testing';

const REPLY_SECTION =
  '## Result\n\nThe parser now keeps **every** field, and `parseLine` is faster.\n\n- One\n- Two\n\n';
/** Transcripts whose lengths are multiples of this end with the same items. */
const CYCLE_ITEM_COUNT = 100;

/** The text of the reply that ends the transcript. */
export const LAST_TEXT = 'The last item';

export function writeLongTranscript(
  { id, lines, writeLines }: ScriptedSession,
  itemCount: number
): void {
  function buildItem(index: number) {
    const position = index % CYCLE_ITEM_COUNT;
    if (index === itemCount - 1) return lines.buildReply(LAST_TEXT);
    if (position === 1) return lines.buildReply(REPLY_SECTION.repeat(200));
    if (position % 10 === 0) return lines.buildPrompt('Now fix the next one.');
    if (position % 3 === 0) {
      return lines.buildReply(REPLY_SECTION.repeat(1 + (position % 4)));
    }
    const callId = `${id}-${index}`;
    return [
      ...lines.buildToolCall(callId, 'Bash', { command: 'npm test -- parser' }),
      ...lines.buildToolResult(callId),
    ];
  }

  writeLines(
    Array.from({ length: itemCount }, (_, index) => buildItem(index)).flat()
  );
}
