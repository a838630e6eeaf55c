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
import { getEventForceG } from '../drive/eventAxes';
import type {
  DriveEvent,
  DriveEventKind,
  DriveTelemetry,
} from '../drive/types';
import type { ControllerDependencies } from './controllerDependencies';
import { getLabels } from './petLabels';
import type { RoadHistory } from './roadHistory';
import type { Playback } from './types';

const INTENSITY = { atThreshold: 0.9, atDoubleThreshold: 1.25 };

const REACTION_KINDS: Record<DriveEventKind, ReactionKind> = {
  left: 'turn',
  right: 'turn',
  brake: 'brake',
  accel: 'accel',
  bump: 'bump',
};

function getThresholdG({ kind, level }: DriveEvent): number {
  return EVENT_THRESHOLDS_G[kind] * (level === 'gentle' ? GENTLE_FRACTION : 1);
}

function getIntensity(event: DriveEvent): number {
  const excess = clamp(event.forceG / getThresholdG(event) - 1, 0, 1);
  return lerp(INTENSITY.atThreshold, INTENSITY.atDoubleThreshold, excess);
}

export function createReactionController(
  dependencies: ControllerDependencies,
  roadHistory: RoadHistory
) {
  const { clock, player, picker, getContext, playVoice, updateBase } =
    dependencies;
  const murmurTimer = createRestartableTimer(clock);
  let heldReaction: {
    event: DriveEvent;
    playback: Playback;
    hitEndMs: number;
  } | null = null;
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
    playVoice(REACTION_KINDS[kind]);
  }

  function createPlayback(event: DriveEvent): Playback {
    const { buddy } = getContext();
    const reactionKind = REACTION_KINDS[event.kind];
    return {
      clip: picker.pickVariant(buddy.reactions[event.level][reactionKind]),
      // A caption that changed with every gentle event would draw the eye.
      labels: event.level === 'full' ? getLabels(buddy, event.kind) : undefined,
      isMirrored: event.kind === 'right',
      intensity: getIntensity(event),
    };
  }

  function canPlayGentle({ kind }: DriveEvent, isRough: boolean): boolean {
    if (heldReaction?.event.level === 'full') return false;
    // A small bump only jiggles a braced pose or a held reaction.
    if (kind === 'bump' && (isRough || heldReaction !== null)) return false;
    const oneShot = player.getOneShot();
    if (oneShot === null || oneShot.isMinor) return true;
    // A new bend cuts a settle short, so that no caption names the wrong side.
    return oneShot.part === 'end' && REACTION_KINDS[kind] === 'turn';
  }

  return {
    getPlayback: () => heldReaction?.playback,

    handleEvent(event: DriveEvent): void {
      roadHistory.recordEvent(event);
      const isGentle = event.level === 'gentle';
      const isBump = event.kind === 'bump';
      const isRough = roadHistory.getMood(event.timeMs) === 'rough';
      if (isGentle && !canPlayGentle(event, isRough)) return;

      const playback = createPlayback(event);
      if (isBump) {
        player.playOneShot({ ...playback, isMinor: isGentle });
      } else {
        const hitEndMs =
          clock.getMonotonicMs() + sumDurationsMs(playback.clip.start);
        heldReaction = { event, playback, hitEndMs };
        updateBase();
        player.stopOneShot();
      }
      if (!isGentle) playReactionVoice(event, isRough);
      else if (isBump) murmurTimer.start(2 * MAX_BUMP_DURATION_MS, playMurmur);
    },

    handleTelemetry(telemetry: DriveTelemetry): void {
      if (
        heldReaction === null ||
        clock.getMonotonicMs() < heldReaction.hitEndMs
      )
        return;
      const { event, playback } = heldReaction;
      const releaseG = REACTION_RELEASE_FRACTION * getThresholdG(event);
      if (getEventForceG(event.kind, telemetry) > releaseG) return;

      heldReaction = null;
      const isGentle = event.level === 'gentle';
      if (isGentle) playMurmur();
      if (roadHistory.consumeDizziness()) {
        const { buddy } = getContext();
        const labels = getLabels(buddy, 'dizzy');
        player.playOneShot({ clip: buddy.clips.dizzy, labels });
      } else if (player.getOneShot() === null) {
        player.playOneShot({ ...playback, part: 'end', isMinor: isGentle });
      }
      updateBase();
    },

    cancelReaction(): void {
      heldReaction = null;
      murmurTimer.cancel();
    },
  };
}
