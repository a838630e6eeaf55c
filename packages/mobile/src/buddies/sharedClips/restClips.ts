// Resting, falling asleep and waking.

import type { Clip, PoseChanges } from '../clipTypes';

/** The three clips that show a buddy in its sleeping pose. */
export function createSleepClips(
  sleepPose: PoseChanges
): Record<'fallingAsleep' | 'dozing' | 'stirring', Clip> {
  const pose = { ...sleepPose, sleepDepth: 1, gazeWander: 0 };
  return {
    fallingAsleep: {
      start: [
        {
          ms: 450,
          holdMs: 650,
          face: 'yawning',
          stretch: 1.06,
          rightHand: 'chin',
        },
        { ms: 500, holdMs: 200, face: 'drowsy', stretch: 0.97, spread: 0.4 },
        { ms: 900, face: 'asleep', ...sleepPose },
      ],
    },
    dozing: {
      pose,
      start: [{ ms: 700, holdMs: 2000, face: 'asleep', snore: 1 }],
    },
    stirring: {
      pose,
      start: [
        {
          ms: 400,
          holdMs: 700,
          face: 'drowsy',
          eyeOpen: 0.4,
          lidTilt: 0,
          browWeight: 0,
          wink: 1,
          eyeArc: -0.8,
          sway: 0.4,
        },
        {
          ms: 500,
          holdMs: 500,
          face: 'asleep',
          mouthOpen: 0,
          mouthCurve: 1,
          mouthWidth: 0.8,
        },
      ],
    },
  };
}

const { fallingAsleep, dozing, stirring } = createSleepClips({
  stretch: 0.87,
  lean: -3,
  spread: 0.85,
  lift: -4,
});

export const REST_CLIPS = {
  idle: { start: [{ ms: 450, face: 'neutral', gazeWander: 1 }] },
  drowsy: {
    pose: { spread: 0.4 },
    start: [{ ms: 1400, holdMs: 800, face: 'drowsy', stretch: 0.98 }],
    loop: [
      {
        ms: 1700,
        holdMs: 300,
        face: 'asleep',
        stretch: 0.94,
        lean: -3,
        sink: 0.15,
      },
      { ms: 200, holdMs: 400, face: 'alert', eyeSize: 1, spread: 0 },
      { ms: 900, holdMs: 1400, face: 'drowsy', stretch: 0.98 },
    ],
  },
  dozing,
} as const satisfies Record<string, Clip>;

export const REST_TRANSITIONS = {
  fallingAsleep,
  waking: {
    start: [
      { ms: 160, holdMs: 120, face: 'drowsy', stretch: 0.94, spread: 0.4 },
      {
        ms: 380,
        holdMs: 320,
        face: 'jolted',
        stretch: 1.09,
        hands: 'raised',
        spread: -0.4,
        lift: 5,
      },
      { ms: 280, holdMs: 400, face: 'happy' },
    ],
  },
  stirring,
} as const satisfies Record<string, Clip>;
