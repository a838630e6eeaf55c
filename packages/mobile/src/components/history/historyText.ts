// The wording of History's rows and confirmations.

import type { ArchivedSession } from '../../services/history/types';

export function formatSessionCount(sessionCount: number): string {
  return `${sessionCount.toLocaleString()} ${sessionCount === 1 ? 'session' : 'sessions'}`;
}

export function formatSessionTitle({ firstPrompt }: ArchivedSession): string {
  return firstPrompt?.replace(/\s+/g, ' ').trim() || 'Untitled session';
}

/** In the phone's locale, with the year only if it is not the current one. */
export function formatDateTime(epochMs: number, nowMs: number): string {
  const date = new Date(epochMs);
  const isThisYear = date.getFullYear() === new Date(nowMs).getFullYear();
  return date.toLocaleString(undefined, {
    year: isThisYear ? undefined : 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}
