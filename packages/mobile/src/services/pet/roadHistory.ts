// Recent drive events, which tell whether the road is winding, rough or smooth.

import { sumBy } from 'es-toolkit/math/sumBy';

import {
  DIZZY_BEND_COUNT,
  DIZZY_WINDOW_MS,
  ROUGH_ROAD_BUMP_COUNT,
  ROUGH_ROAD_RECOVERY_MS,
  ROUGH_ROAD_WINDOW_MS,
  SMOOTH_ROAD_MS,
} from '../../config/pet';
import type { DriveEvent } from '../drive/types';

const BEND_WEIGHTS = { gentle: 0.75, full: 1 };

export type RoadMood = 'cruising' | 'rough' | 'content';

export function createRoadHistory() {
  let bends: DriveEvent[] = [];
  let bumpTimesMs: number[] = [];
  let roughUntilMs = 0;
  let smoothSinceMs = 0;

  function recordBend(event: DriveEvent): void {
    bends = bends.filter(bend => event.timeMs - bend.timeMs <= DIZZY_WINDOW_MS);
    // A second event in one direction is the same bend, or no change of side.
    if (bends.at(-1)?.kind === event.kind) bends.pop();
    bends.push(event);
  }

  function recordBump({ timeMs }: DriveEvent): void {
    bumpTimesMs = [...bumpTimesMs, timeMs].filter(
      bumpTimeMs => timeMs - bumpTimeMs <= ROUGH_ROAD_WINDOW_MS
    );
    if (bumpTimesMs.length >= ROUGH_ROAD_BUMP_COUNT) {
      roughUntilMs = timeMs + ROUGH_ROAD_RECOVERY_MS;
    }
  }

  return {
    recordEvent(event: DriveEvent): void {
      smoothSinceMs = event.timeMs;
      if (event.kind === 'bump') recordBump(event);
      if (event.kind === 'left' || event.kind === 'right') recordBend(event);
    },

    restartSmoothStretch(nowMs: number): void {
      smoothSinceMs = nowMs;
    },

    /** True once for each run of bends. */
    consumeDizziness(): boolean {
      const bendCount = sumBy(bends, bend => BEND_WEIGHTS[bend.level]);
      if (bendCount < DIZZY_BEND_COUNT) return false;
      bends = [];
      return true;
    },

    getMood(nowMs: number): RoadMood {
      if (nowMs < roughUntilMs) return 'rough';
      return nowMs - smoothSinceMs >= SMOOTH_ROAD_MS ? 'content' : 'cruising';
    },
  };
}

export type RoadHistory = ReturnType<typeof createRoadHistory>;
