// Creates, reads and removes change files, keeping the local index in step.
// The cloud changes first: after an interruption, the next pull repairs the index.

import type { ChangeFile } from '../../device/cloud';
import type { SqlStatement } from '../../device/sqlite';
import { createSessionHistory } from '../history/mergeHistory';
import { reserveFileId } from '../history/tables/device';
import type { SessionHistory } from '../history/types';
import { parseChange, serializeChange, type Change } from './changeFormat';
import { buildFileRecord, buildFileRecordRemoval } from './tables/cloudFiles';
import type { SyncContext } from './types';

/** `statements` commit only once the cloud has accepted the file. */
export async function pushFile(
  { clock, cloud, database, writer }: SyncContext,
  change: Change,
  statements: readonly SqlStatement[] = []
): Promise<void> {
  const id = await writer.runExclusive(() => reserveFileId(database));
  const file = { kind: change.kind, id };
  await cloud.pushChange(file, serializeChange(change));
  const record = buildFileRecord(file, change, clock.getEpochMs());
  await writer.commitWrite({ statements: [...record, ...statements] });
}

export function toHistoryChange(history: SessionHistory): Change {
  const { sessionId, session, items } = history;
  return { kind: 'history', sessionId, session, items };
}

export async function readHistoryFile(
  { cloud }: SyncContext,
  file: ChangeFile
): Promise<SessionHistory | null> {
  const content = await cloud.pullChange(file);
  const change = content === null ? null : parseChange(content);
  if (change?.kind !== 'history') return null;
  const { sessionId, session, items } = change;
  return createSessionHistory(sessionId, { session, items });
}

export async function removeFile(
  { cloud, writer }: SyncContext,
  file: ChangeFile
): Promise<void> {
  await cloud.removeChange(file);
  await writer.commitWrite({ statements: [buildFileRecordRemoval(file.id)] });
}
