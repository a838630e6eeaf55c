// Lists the events of a whole transcript, whichever agent wrote it.

import type { ItemEvent, SessionEvent } from '@nodkin/shared';

import { AGENT_ADAPTERS } from '../../agents';
import { parseJson } from '../../helpers/json';
import {
  createSessionEvent,
  isSameSessionEvent,
  type SessionSnapshot,
} from '../sessions/sessionState';
import { createLineSplitter } from './lineSplitter';
import { createTranscript, type Transcript } from './transcript';

export type InspectedEvent =
  ItemEvent | (SessionEvent & { outputTokens?: number });

async function* readLines(
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>,
  onOversizedLine: () => void
) {
  const splitLines = createLineSplitter(onOversizedLine);
  for await (const chunk of chunks) yield* splitLines(chunk);
  // Completes a last line that has no line end.
  yield* splitLines(Buffer.from('\n'));
}

/** The last event is the session's final state, with its total outputTokens. */
export async function* inspectTranscript(
  path: string,
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>,
  onOversizedLine: () => void
): AsyncGenerator<InspectedEvent> {
  const candidates = AGENT_ADAPTERS.map(adapter =>
    createTranscript(adapter, path)
  );
  let transcript: Transcript | undefined;
  let lastSessionEvent: SessionEvent | undefined;

  function* describeSession(session: SessionSnapshot) {
    const event = createSessionEvent(
      session,
      Date.now(),
      session.activity.state
    );
    if (!isSameSessionEvent(lastSessionEvent, event)) yield event;
    lastSessionEvent = event;
  }

  for await (const text of readLines(chunks, onOversizedLine)) {
    const line = parseJson(text);
    const changes = (transcript ? [transcript] : candidates).flatMap(
      candidate => candidate.applyLine(line)
    );
    transcript ??= candidates.find(candidate => candidate.getMetadata());
    const session = transcript?.getSession();
    if (!session) continue;

    for (const change of changes) {
      if (change.type === 'activity') {
        yield* describeSession({ ...session, ...change });
      } else {
        if (lastSessionEvent === undefined) yield* describeSession(session);
        yield change.item;
      }
    }
  }

  transcript?.applyEndOfFile();
  const session = transcript?.getSession();
  if (!session) return;
  const outputTokens = transcript?.getOutputTokenCount();
  yield { ...createSessionEvent(session, Date.now()), outputTokens };
}
