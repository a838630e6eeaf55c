// Formats a duration for the workbench's readouts.

import { SECOND_MS } from '@nodkin/mobile/src/config/units';

/** As minutes and seconds, such as 1:05. */
export function formatDuration(durationMs: number): string {
  const totalSec = Math.floor(durationMs / SECOND_MS);
  const secondsText = String(totalSec % 60).padStart(2, '0');
  return `${Math.floor(totalSec / 60)}:${secondsText}`;
}
