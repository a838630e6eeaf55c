// Random clips and forces interrupt each other, at three frame rates.

import {
  advanceAnimator,
  createAnimator,
} from '@nodkin/mobile/src/animation/animator';
import { CHANNELS } from '@nodkin/mobile/src/animation/channels';
import { BUDDIES } from '@nodkin/mobile/src/buddies';
import {
  createBodyLayers,
  createHandLayers,
  createWheelLayer,
} from '@nodkin/mobile/src/buddies/art/rigLayers';
import { compileClip } from '@nodkin/mobile/src/buddies/compileClip';
import { REST_CLIPS } from '@nodkin/mobile/src/buddies/sharedClips/restClips';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { GROUP_NAMES, listEntries } from '../catalog';
import { copySignals } from '../copySignals';
import { getStageOverflow, measureLayerTree } from './layerGeometry';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 30 };
/** Interruptions fall on frames that all three rates share. */
const SLOWEST_RATE = 30;
const STALL_MS = 5000;
const CHANNEL_ENTRIES = Object.entries(CHANNELS);

function createScenarioArbitrary(buddy) {
  const clips = GROUP_NAMES.filter(group => group !== 'expressions')
    .flatMap(group => listEntries(buddy, group))
    .map(entry => entry.clip);
  const forceG = fc.integer({ min: -15, max: 15 }).map(tenths => tenths / 10);
  const segment = fc.record({
    clipIndex: fc.nat(clips.length - 1),
    options: fc.record({
      hasWheel: fc.boolean(),
      isMirrored: fc.boolean(),
      intensity: fc.constantFrom(0.9, 1, 1.25),
    }),
    forces: fc.record({
      longitudinalG: forceG,
      lateralG: forceG,
      verticalG: forceG,
      speedMps: fc.nat(50),
    }),
    slowFrameCount: fc.integer({ min: 1, max: 24 }),
  });
  return {
    clips,
    segments: fc.array(segment, { minLength: 6, maxLength: 10 }),
  };
}

function playScenario(
  buddy,
  clips,
  segments,
  framesPerSecond,
  firstFrameMs = 1000 / framesPerSecond
) {
  const animator = createAnimator(
    buddy.physique,
    compileClip(buddy, REST_CLIPS.idle, 'sustained'),
    1
  );
  const frames = [copySignals(animator.signals)];
  for (const { clipIndex, options, forces, slowFrameCount } of segments) {
    const sequence = compileClip(buddy, clips[clipIndex], 'whole', options);
    const input = {
      sequence,
      forces,
      mouthEnvelope: [],
      pointer: null,
      isMotionReduced: false,
    };
    for (
      let index = 0;
      index < (slowFrameCount * framesPerSecond) / SLOWEST_RATE;
      index += 1
    ) {
      advanceAnimator(
        animator,
        input,
        index === 0 ? firstFrameMs : 1000 / framesPerSecond
      );
      frames.push(copySignals(animator.signals));
    }
  }
  return frames;
}

/** The largest change of a channel between two frames, as a share of its range. */
function getLargestStep(frames) {
  let largestStep = 0;
  for (let index = 1; index < frames.length; index += 1) {
    for (const [name, { min, max }] of CHANNEL_ENTRIES) {
      const change = Math.abs(frames[index][name] - frames[index - 1][name]);
      largestStep = Math.max(largestStep, change / (max - min));
    }
  }
  return largestStep;
}

describe.each(Object.values(BUDDIES))(
  '$name under random interruptions',
  buddy => {
    const { clips, segments } = createScenarioArbitrary(buddy);
    const assertForScenarios = check =>
      fc.assert(
        fc.property(segments, scenario => {
          check((...timing) => playScenario(buddy, clips, scenario, ...timing));
        }),
        PROPERTY_OPTIONS
      );

    it('moves identically at 30, 60 and 120 frames a second', () => {
      assertForScenarios(playAtRate => {
        const expected = playAtRate(30);
        for (const rate of [60, 120]) {
          const frames = playAtRate(rate).filter(
            (_, index) => index % (rate / 30) === 0
          );
          const differences = frames.map((frame, index) =>
            getLargestStep([frame, expected[index]])
          );
          expect(Math.max(...differences)).toBeLessThan(1e-9);
        }
      });
    });

    it('never crosses a fifth of a channel’s range in one 120 Hz frame', () => {
      assertForScenarios(playAtRate => {
        expect(getLargestStep(playAtRate(120))).toBeLessThan(0.2);
      });
    });

    it.each([30, 60, 120])(
      'stays finite through 5 s stalls at %i frames a second',
      rate => {
        assertForScenarios(playAtRate => {
          const frames = playAtRate(rate, STALL_MS);
          expect(
            frames.every(frame => Object.values(frame).every(Number.isFinite))
          ).toBe(true);
        });
      }
    );

    it('resumes after a 5 s stall as after one slow frame', () => {
      assertForScenarios(playAtRate => {
        expect(playAtRate(60, STALL_MS).at(-1)).toEqual(
          playAtRate(60, 50).at(-1)
        );
      });
    });

    it('stays on the stage', async () => {
      const rig = await measureLayerTree({
        children: [
          ...createBodyLayers(buddy),
          ...createHandLayers(buddy),
          createWheelLayer(buddy),
        ],
      });
      assertForScenarios(playAtRate => {
        expect(getStageOverflow(rig, playAtRate(30, STALL_MS))).toBe(0);
      });
    });
  }
);
