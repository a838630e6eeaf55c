// Runs transcript lines through the adapters, on a clock that the test advances.

import { formatLines } from '../../../testing';
import { inspectTranscript } from '../../services/transcripts/inspectTranscript';

export function createLineOptions(sessionId = 'session-1') {
  let nowMs = Date.UTC(2026, 0, 2);
  return {
    sessionId,
    workingDirectory: '/code/garden',
    getNowMs: () => nowMs,
    /** Returns no lines, so that it can stand in a list of steps. */
    advanceSeconds(seconds) {
      nowMs += seconds * 1000;
      return [];
    },
  };
}

export async function parseChunks(chunks, path = 'transcript.jsonl') {
  const events = [];
  for await (const event of inspectTranscript(path, chunks, () => {})) {
    events.push(event);
  }
  const itemEvents = events.filter(event => event.type === 'item');
  const items = [...new Map(itemEvents.map(item => [item.id, item])).values()];
  const sessions = events.filter(event => event.type === 'session');
  const listChanges = values =>
    values.filter((value, index) => value !== values[index - 1]);
  return {
    events,
    items,
    texts: items.map(item => item.text),
    toolStatuses: items.flatMap(item => item.toolStatus ?? []),
    session: sessions.at(-1),
    states: listChanges(sessions.map(session => session.state)),
    rates: listChanges(sessions.map(session => session.tokPerSec)),
  };
}

export function parseSteps(...steps) {
  return parseChunks([Buffer.from(formatLines(steps.flat()))]);
}
