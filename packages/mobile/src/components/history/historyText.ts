// The wording of History's rows and confirmations.

import { isSameYear } from 'date-fns/isSameYear';
import { isValid } from 'date-fns/isValid';

import type { ArchivedSession } from '../../services/history/types';

// Creating a formatter is slow on Hermes, so the rows share these.
const DAY_AND_TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

export function formatSessionCount(sessionCount: number): string {
  return `${sessionCount.toLocaleString()} ${sessionCount === 1 ? 'session' : 'sessions'}`;
}

export function formatSessionTitle({ firstPrompt }: ArchivedSession): string {
  return firstPrompt?.replace(/\s+/g, ' ').trim() || 'Untitled session';
}

/** In the phone's locale. In another year, the year replaces the time of day. */
export function formatDateTime(epochMs: number, nowMs: number): string {
  // Intl throws for a time outside the range of Date.
  if (!isValid(epochMs)) return 'Unknown date';
  const format = isSameYear(epochMs, nowMs) ? DAY_AND_TIME_FORMAT : DATE_FORMAT;
  return format.format(epochMs);
}
