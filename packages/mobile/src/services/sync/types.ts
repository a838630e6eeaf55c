// What the steps of a sync share, and how its outcome is reported.

import type { Clock } from '../../device/clock';
import type { CloudErrorCode, CloudStore } from '../../device/cloud';
import type { HistoryDatabase } from '../history/historyDatabase';
import type { HistoryWriter } from '../history/historyWriter';

export interface SyncDependencies {
  clock: Clock;
  cloud: CloudStore;
  database: HistoryDatabase;
  writer: HistoryWriter;
  archiveInactiveSessions: () => Promise<void>;
}

export interface SyncContext extends SyncDependencies {
  /** Checked before each file, so that turning sync off takes effect at once. */
  isCancelled: () => boolean;
  /** Receives the number of listed files that the pull has not read yet. */
  setPendingFileCount: (fileCount: number) => void;
  onFileMerged: () => void;
}

export type SyncErrorCode = CloudErrorCode | 'unreadable' | 'storage';

export type SyncStatus =
  | { phase: 'off' | 'syncing' | 'downloading' }
  | { phase: 'synced'; syncedAt: number }
  | { phase: 'failed'; errorCode: SyncErrorCode };
