// Fills quiet time with fidgets and pastimes.

import type { ClipSet } from '../../buddies/clipTypes';
import { sumDurationsMs } from '../../buddies/compileClip';
import {
  CRUISE_FIDGET_INTERVAL_MS,
  IDLE_FIDGET_INTERVAL_MS,
  PASTIME_DURATION_MS,
} from '../../config/pet';
import { SECOND_MS } from '../../config/units';
import { createRestartableTimer } from '../../helpers/restartableTimer';
import { PASTIMES } from '../../pastimes';
import type { Pastime } from '../../pastimes/types';
import type { ControllerDependencies } from './controllerDependencies';
import type { Playback } from './types';

export function createIdleController(
  dependencies: ControllerDependencies,
  canFidget: () => boolean
) {
  const { clock, player, picker, getContext, updateBase } = dependencies;
  const fidgetTimer = createRestartableTimer(clock);
  const pastimeTimer = createRestartableTimer(clock);
  let pastimePlayback: Playback | undefined;
  /** Kept until it plays, so that a cancelled pick cannot allow a repeat. */
  let nextPastime: Pastime | undefined;

  function scheduleFidget(
    fidgets: ClipSet,
    intervalMs: { min: number; max: number }
  ): void {
    fidgetTimer.start(picker.pickNumber(intervalMs), () => {
      if (canFidget()) {
        player.playOneShot({
          clip: picker.pickVariant(fidgets),
          isMinor: true,
        });
      }
      scheduleFidget(fidgets, intervalMs);
    });
  }

  /** The time until `end`, which follows a whole number of loops. */
  function pickSustainMs({ clip }: Pastime): number {
    const startMs = sumDurationsMs(clip.start);
    const loopMs = sumDurationsMs(clip.loop);
    const { min, max } = PASTIME_DURATION_MS;
    const totalMs = picker.pickNumber({ min: min + loopMs, max });
    const loopCount = Math.floor(
      (totalMs - startMs - sumDurationsMs(clip.end)) / loopMs
    );
    return startMs + loopCount * loopMs;
  }

  function startPastime(pastime: Pastime): void {
    const { id, name, clip } = pastime;
    const labels = { caption: name, description: name.toLowerCase() };
    const playback = { clip, labels, pastimeId: id };
    pastimePlayback = playback;
    nextPastime = undefined;
    updateBase();
    player.stopOneShot();
    pastimeTimer.start(pickSustainMs(pastime), () => {
      pastimePlayback = undefined;
      player.playOneShot({ ...playback, part: 'end', isMinor: true });
      updateBase();
      schedulePastime(sumDurationsMs(clip.end));
    });
  }

  function schedulePastime(idleStartDelayMs: number): void {
    const pastime = (nextPastime ??= picker.pickVariant(PASTIMES));
    const delayMs = idleStartDelayMs + pastime.minIdleSec * SECOND_MS;
    pastimeTimer.start(delayMs, () => startPastime(pastime));
  }

  function cancelTimers(): void {
    fidgetTimer.cancel();
    pastimeTimer.cancel();
  }

  return {
    getPlayback: () => pastimePlayback,
    cancelTimers,

    /** Drops any pastime, and counts idle time from now. */
    restartIdleTime(): void {
      const { buddy, activity, isForeground, arePastimesAllowed } =
        getContext();
      pastimePlayback = undefined;
      cancelTimers();
      if (!isForeground) return;
      if (activity === 'cruising')
        scheduleFidget(buddy.cruiseFidgets, CRUISE_FIDGET_INTERVAL_MS);
      if (activity === 'idle' || activity === 'parked') {
        scheduleFidget(buddy.mannerisms.fidgets, IDLE_FIDGET_INTERVAL_MS);
      }
      if (activity === 'idle' && arePastimesAllowed) schedulePastime(0);
    },
  };
}
