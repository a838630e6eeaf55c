// Turns drive events into reactions: a hit, a hold for as long as the force
// lasts, and a settle.

import { sumDurationsMs } from '../../buddies/compileClip';
import type { ReactionKind } from '../../buddies/types';
import {
  EVENT_THRESHOLDS_G,
  GENTLE_FRACTION,
  MAX_BUMP_DURATION_MS,
} from '../../config/drive';
import {
  MURMUR_INTERVAL_MS,
  REACTION_RELEASE_FRACTION,
  ROUGH_ROAD_VOICE_INTERVAL_MS,
} from '../../config/pet';
import { clamp, lerp } from '../../helpers/math';
import { createRestartableTimer } from '../../helpers/restartableTimer';
import type {
  DriveEvent,
  DriveEventKind,
  DriveTelemetry,
} from '../drive/types';
import type { DirectorTools } from './directorTools';
import { getLabels } from './petLabels';
import type { RoadMemory } from './roadMemory';
import type { Playback } from './types';

const INTENSITY = { atThreshold: 0.9, atDoubleThreshold: 1.25 };

const EVENT_TRAITS = {
  left: { reactionKind: 'turn', axis: 'lateralG', sign: 1 },
  right: { reactionKind: 'turn', axis: 'lateralG', sign: -1 },
  brake: { reactionKind: 'brake', axis: 'longitudinalG', sign: -1 },
  accel: { reactionKind: 'accel', axis: 'longitudinalG', sign: 1 },
  bump: { reactionKind: 'bump', axis: 'verticalG', sign: 1 },
} as const satisfies Record<
  DriveEventKind,
  { reactionKind: ReactionKind; axis: keyof DriveTelemetry; sign: number }
>;

function getThresholdG({ kind, level }: DriveEvent): number {
  return EVENT_THRESHOLDS_G[kind] * (level === 'gentle' ? GENTLE_FRACTION : 1);
}

function getIntensity(event: DriveEvent): number {
  const excess = clamp(event.forceG / getThresholdG(event) - 1, 0, 1);
  return lerp(INTENSITY.atThreshold, INTENSITY.atDoubleThreshold, excess);
}

export function createReactionController(
  tools: DirectorTools,
  memory: RoadMemory
) {
  const { clock, player, picker, getContext, playVoice, updateBase } = tools;
  const murmurTimer = createRestartableTimer(clock);
  let held: { event: DriveEvent; playback: Playback; hitEndMs: number } | null =
    null;
  let nextMurmurMs = 0;
  let nextRoughRoadVoiceMs = 0;

  /** Called after a gentle event, once it can no longer grow into a full one. */
  function playMurmur(): void {
    if (clock.getMonotonicMs() < nextMurmurMs) return;
    nextMurmurMs = clock.getMonotonicMs() + MURMUR_INTERVAL_MS;
    playVoice('murmur');
  }

  function playReactionVoice(
    { kind, timeMs }: DriveEvent,
    isRough: boolean
  ): void {
    murmurTimer.cancel();
    if (kind === 'bump') {
      if (isRough && timeMs < nextRoughRoadVoiceMs) return;
      nextRoughRoadVoiceMs = timeMs + ROUGH_ROAD_VOICE_INTERVAL_MS;
    }
    playVoice(EVENT_TRAITS[kind].reactionKind);
  }

  function createPlayback(event: DriveEvent): Playback {
    const { buddy } = getContext();
    const { reactionKind } = EVENT_TRAITS[event.kind];
    return {
      clip: picker.pickVariant(buddy.reactions[event.level][reactionKind]),
      // A caption that changed with every gentle event would draw the eye.
      labels: event.level === 'full' ? getLabels(buddy, event.kind) : undefined,
      isMirrored: event.kind === 'right',
      intensity: getIntensity(event),
    };
  }

  function canPlayGentle({ kind }: DriveEvent, isRough: boolean): boolean {
    if (held?.event.level === 'full') return false;
    // A small bump only jiggles a braced pose or a held reaction.
    if (kind === 'bump' && (isRough || held !== null)) return false;
    const oneShot = player.getOneShot();
    if (oneShot === null || oneShot.isMinor) return true;
    // A new bend cuts a settle short, so that no caption names the wrong side.
    return oneShot.part === 'end' && EVENT_TRAITS[kind].reactionKind === 'turn';
  }

  return {
    getPlayback: () => held?.playback,

    handleEvent(event: DriveEvent): void {
      memory.recordEvent(event);
      const isGentle = event.level === 'gentle';
      const isBump = event.kind === 'bump';
      const isRough = memory.getMood(event.timeMs) === 'rough';
      if (isGentle && !canPlayGentle(event, isRough)) return;

      const playback = createPlayback(event);
      if (isBump) {
        player.playOneShot({ ...playback, isMinor: isGentle });
      } else {
        const hitEndMs =
          clock.getMonotonicMs() + sumDurationsMs(playback.clip.start);
        held = { event, playback, hitEndMs };
        updateBase();
        player.stopOneShot();
      }
      if (!isGentle) playReactionVoice(event, isRough);
      else if (isBump) murmurTimer.start(2 * MAX_BUMP_DURATION_MS, playMurmur);
    },

    handleTelemetry(telemetry: DriveTelemetry): void {
      if (held === null || clock.getMonotonicMs() < held.hitEndMs) return;
      const { event, playback } = held;
      const { axis, sign } = EVENT_TRAITS[event.kind];
      if (
        sign * telemetry[axis] >
        REACTION_RELEASE_FRACTION * getThresholdG(event)
      )
        return;

      held = null;
      const isGentle = event.level === 'gentle';
      if (isGentle) playMurmur();
      if (memory.consumeDizziness()) {
        const { buddy } = getContext();
        const labels = getLabels(buddy, 'dizzy');
        player.playOneShot({ clip: buddy.clips.dizzy, labels });
      } else if (player.getOneShot() === null) {
        player.playOneShot({ ...playback, part: 'end', isMinor: isGentle });
      }
      updateBase();
    },

    cancelReaction(): void {
      held = null;
      murmurTimer.cancel();
    },
  };
}
