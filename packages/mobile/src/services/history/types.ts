// The records that history stores. Unless noted, times are epoch milliseconds on
// the clock of the computer that ran the agent, so every phone has the same.

import type { ItemEvent, SessionEvent } from '@nodkin/shared';

export type SessionUpdate = Omit<SessionEvent, 'type'>;
export type ConversationItem = Omit<ItemEvent, 'type'>;

export interface SessionRecord extends Omit<SessionUpdate, 'ageMs'> {
  hostId: string;
  /** The phone that received this version from the bridge. */
  deviceId: string;
  /** `updatedAt` on the clock of that phone. */
  lastEventAt: number;
  archived: boolean;
}

export interface StoredSession extends SessionRecord {
  endedAt: number | null;
}

export interface StoredRequest {
  id: string;
  sessionId: string;
  tool: string;
  summary: string;
  state: 'pending' | 'allowed' | 'denied' | 'expired';
  createdAt: number;
  decidedAt: number | null;
}

/** The point up to which a session was removed, inclusive. */
export interface Cutoff {
  updatedAt: number;
  /** -1 if the session had no items. */
  seq: number;
}

export interface SessionCutoff extends Cutoff {
  sessionId: string;
}

export const CUTOFF_KINDS = ['tombstone', 'purge'] as const;
export type CutoffKind = (typeof CUTOFF_KINDS)[number];

/** All or part of what is known about one session. */
export interface SessionHistory {
  sessionId: string;
  session: SessionRecord | null;
  items: readonly ConversationItem[];
  /** A delete by the user. It is synced. */
  tombstone: Cutoff | null;
  /** A removal by this device's retention period. It is never synced. */
  purge: Cutoff | null;
}

/** What one committed transaction changed in one session. */
export interface SessionChange {
  sessionId: string;
  /** The items that were added, or whose tool status moved forward. */
  items: readonly ConversationItem[];
  /** The session was deleted or purged up to some point. */
  isDeleted: boolean;
  /** The session is archived, or was before this change. */
  isArchiveChanged: boolean;
}

/** One row of History. */
export interface ArchivedSession {
  id: string;
  agentKind: string;
  endedAt: number;
  /** The start of the first prompt, if the session has one. */
  firstPrompt: string | null;
}

export interface ArchivedProject {
  name: string;
  sessionCount: number;
  /** The newest ones, newest first. */
  sessions: ArchivedSession[];
}

export type StorageErrorCode = 'full' | 'damaged' | 'newer' | 'unavailable';
