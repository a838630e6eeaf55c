// Sends one phone the sessions, requests and items that it does not have yet.
// Items are never buffered for a slow phone: they are read from disk again.

import type { BridgeEvent, ServerChannel, SessionEvent } from '@nodkin/shared';

import { CONGESTED_QUEUE_FRAMES, MAX_SESSIONS } from '../../config';
import { createBoundedMap } from '../../helpers/boundedMap';
import type { RequestRegistry } from '../requests/requestRegistry';
import type { SessionRegistry } from '../sessions/sessionRegistry';
import { isSameSessionEvent } from '../sessions/sessionState';
import type { TranscriptMonitor } from '../transcripts/transcriptMonitor';
import type { TranscriptBatch } from '../transcripts/transcriptReader';
import type { TranscriptFile } from '../transcripts/transcriptWatcher';
import { parseCursor } from './cursor';

export interface FeedSources {
  sessions: SessionRegistry;
  requests: RequestRegistry;
  transcripts: TranscriptMonitor;
}

export interface PhoneFeed {
  /** Call when the channel's queue has become empty. */
  resume(): void;
  stop(): void;
}

export function startPhoneFeed(
  { sessions, requests, transcripts }: FeedSources,
  channel: Pick<ServerChannel, 'sendEvents' | 'getQueuedFrameCount'>,
  cursorText: string | null
): PhoneFeed {
  const cursor = parseCursor(cursorText);
  const sentSessions = createBoundedMap<SessionEvent>(MAX_SESSIONS);
  /** Files that may hold changes which this phone has not been sent. */
  const backlog = new Map<string, TranscriptFile>();
  let isCatchingUp = false;
  let isStopped = false;
  let resumeCatchUp = () => {};

  function filterUnsentSession(event: SessionEvent): BridgeEvent[] {
    if (isSameSessionEvent(sentSessions.get(event.id), event)) return [];
    sentSessions.set(event.id, event);
    return [event];
  }

  function sendBatch({ file, session, changes, revision }: TranscriptBatch) {
    const sentRevision = cursor.getRevision(file.path);
    if (revision <= sentRevision) return;
    const items = changes.flatMap(change =>
      change.type === 'item' && change.revision > sentRevision
        ? [change.item]
        : []
    );
    cursor.setRevision(file.path, revision);
    channel.sendEvents([
      ...filterUnsentSession(sessions.describeSession(session)),
      ...items,
      { type: 'cursor', cursor: cursor.serialize() },
    ]);
  }

  async function sendHistory(file: TranscriptFile) {
    const sentRevision = cursor.getRevision(file.path);
    for await (const batch of transcripts.readHistory(file, sentRevision)) {
      if (!isStopped && channel.getQueuedFrameCount() > 0) {
        await new Promise<void>(resolve => (resumeCatchUp = resolve));
      }
      if (isStopped) return;
      sendBatch(batch);
    }
  }

  async function catchUp(files: TranscriptFile[]) {
    files.forEach(file => backlog.set(file.path, file));
    if (isCatchingUp) return;
    isCatchingUp = true;
    for (const [path, file] of backlog) {
      if (isStopped) return;
      backlog.delete(path);
      await sendHistory(file);
    }
    isCatchingUp = false;
    if (isStopped) return;
    cursor.advanceBase(Date.now());
    channel.sendEvents([{ type: 'cursor', cursor: cursor.serialize() }]);
  }

  function forwardBatch(batch: TranscriptBatch) {
    const hasGap = batch.previousRevision > cursor.getRevision(batch.file.path);
    if (hasGap || channel.getQueuedFrameCount() > CONGESTED_QUEUE_FRAMES) {
      void catchUp([batch.file]);
      return;
    }
    if (!isCatchingUp) cursor.advanceBase(Date.now());
    sendBatch(batch);
  }

  const subscriptions = [
    sessions.onChange(event => channel.sendEvents(filterUnsentSession(event))),
    requests.onChange(event => channel.sendEvents([event])),
    transcripts.onBatch(forwardBatch),
  ];
  channel.sendEvents([
    ...sessions.listCurrentSessions().flatMap(filterUnsentSession),
    ...requests.listOpenRequests(),
  ]);
  void catchUp(
    transcripts
      .listFiles()
      .filter(file => file.modifiedAtMs >= cursor.getBaseRevision())
      .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs)
  );

  return {
    resume: () => resumeCatchUp(),
    stop() {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      resumeCatchUp();
    },
  };
}
