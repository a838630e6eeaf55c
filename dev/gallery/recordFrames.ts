// Runs the real animator through one catalog entry, and keeps every frame.

import {
  advanceAnimator,
  createAnimator,
} from '@nodkin/mobile/src/animation/animator';
import { FRAME_MS } from '@nodkin/mobile/src/animation/framePacing';
import type { Signals } from '@nodkin/mobile/src/animation/signals';
import { NO_FORCES, type RoadForces } from '@nodkin/mobile/src/animation/types';
import type { Clip } from '@nodkin/mobile/src/buddies/clipTypes';
import {
  type ClipPart,
  compileClip,
  getClipDurationMs,
} from '@nodkin/mobile/src/buddies/compileClip';
import { REST_CLIPS } from '@nodkin/mobile/src/buddies/sharedClips/restClips';
import { ROAD_CLIPS } from '@nodkin/mobile/src/buddies/sharedClips/roadClips';
import type { Buddy } from '@nodkin/mobile/src/buddies/types';

import type { CatalogEntry } from './catalog';
import { copySignals } from './copySignals';

const CRUISE_SPEED_MPS = 13;

export function recordFrames(
  buddy: Buddy,
  entry: CatalogEntry
): [Signals, ...Signals[]] {
  const { clip, hasWheel = false, isMirrored = false } = entry;
  const restClip = hasWheel ? ROAD_CLIPS.cruising : REST_CLIPS.idle;
  const previous = entry.previous ?? { clip: restClip, hasWheel };
  const animator = createAnimator(
    buddy.physique,
    compileClip(buddy, previous.clip, 'sustained', previous),
    1
  );
  const frames: [Signals, ...Signals[]] = [copySignals(animator.signals)];

  function recordPart(
    partClip: Clip,
    part: ClipPart,
    partForces?: Partial<RoadForces>
  ) {
    const forces = {
      ...NO_FORCES,
      speedMps: hasWheel ? CRUISE_SPEED_MPS : 0,
      ...partForces,
    };
    if (isMirrored) forces.lateralG *= -1;
    const input = {
      sequence: compileClip(buddy, partClip, part, { hasWheel, isMirrored }),
      forces,
      mouthEnvelope: [],
      pointer: null,
      isMotionReduced: false,
    };
    const frameCount = Math.round(getClipDurationMs(partClip, part) / FRAME_MS);
    for (let index = 0; index < frameCount; index += 1) {
      advanceAnimator(animator, input, FRAME_MS);
      frames.push(copySignals(animator.signals));
    }
  }

  recordPart(clip, 'sustained', entry.forces);
  recordPart(clip, 'end');
  recordPart(restClip, 'sustained');
  return frames;
}

export function getFrameAt(
  frames: [Signals, ...Signals[]],
  timeMs: number
): Signals {
  const index = Math.min(Math.round(timeMs / FRAME_MS), frames.length - 1);
  return frames[index] ?? frames[0];
}
