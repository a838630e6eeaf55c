// The sentences that say how long a soundscape will play.

import { MINUTE_MS } from '../../config/units';
import type { SoundscapeSchedule } from '../../hooks/useSoundscapeText';
import { getFadeEndMs } from '../../services/sound/fades';

/** The part of Home's line after the name, or null if nothing will stop it. */
export function formatTimeLeft({
  fade,
  nowMs,
  fadeWithDoze,
  buddyName,
}: SoundscapeSchedule): string | null {
  if (fade && fade.startMs <= nowMs) return 'fading out';
  if (fade?.kind === 'sleepTimer') {
    return `${Math.ceil(Math.round(fade.startMs - nowMs) / MINUTE_MS)} min left`;
  }
  return fadeWithDoze ? `until ${buddyName} dozes` : null;
}

/** The clock time includes the fade, so it is when the sound is gone. */
export function formatStopTime({
  fade,
  nowMs,
  epochMs,
  isStarted,
  fadeWithDoze,
  buddyName,
}: SoundscapeSchedule): string {
  const dozeClause = `after ${buddyName} dozes off`;
  if (fade === undefined) {
    return fadeWithDoze ? `Stops ${dozeClause}.` : 'Plays until you stop it.';
  }
  const time = new Date(
    epochMs + getFadeEndMs(fade) - nowMs
  ).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  const subject = isStarted ? 'Stops' : 'If played now, it stops';
  return fade.kind === 'doze'
    ? `${subject} at about ${time}, ${dozeClause}.`
    : `${subject} at ${time}.`;
}
