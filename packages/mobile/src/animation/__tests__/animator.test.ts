import { findPlainFunctions } from '../../../test/worklets';
import { BUDDIES } from '../../buddies';
import { compileClip } from '../../buddies/compileClip';
import { REST_CLIPS } from '../../buddies/sharedClips/restClips';
import { ROAD_CLIPS } from '../../buddies/sharedClips/roadClips';
import { advanceAnimator, createAnimator } from '../animator';
import { buildEyePaths } from '../face/eyePaths';
import { buildMouthPaths } from '../face/mouthPaths';
import { hasVisibleChange, markDrawn } from '../framePacing';
import { evaluateMotion } from '../layerMotion';
import { NO_FORCES } from '../types';

function recordSignals({
  buddy = BUDDIES.classic,
  clip = ROAD_CLIPS.cruising,
  seconds = 3,
  forces,
  ...inputs
}) {
  const compile = source =>
    compileClip(buddy, source, 'sustained', { hasWheel: true });
  const animator = createAnimator(
    buddy.physique,
    compile(ROAD_CLIPS.cruising),
    1
  );
  const input = {
    sequence: compile(clip),
    forces: { ...NO_FORCES, ...forces },
    mouthEnvelope: [],
    pointer: null,
    isMotionReduced: false,
    ...inputs,
  };
  return Array.from({ length: 60 * seconds }, () => {
    advanceAnimator(animator, input, 1000 / 60);
    const isDrawn = hasVisibleChange(animator);
    if (isDrawn) markDrawn(animator);
    return { ...animator.signals, isDrawn };
  });
}

const getPeak = (frames, name) => Math.max(...frames.map(frame => frame[name]));

function getLeanOvershoot(options) {
  const frames = recordSignals({ forces: { lateralG: 0.2 }, ...options });
  return getPeak(frames, 'lean') / frames.at(-1).lean - 1;
}

it('leans out of a left bend, and looks and steers into it', () => {
  const { lean, gazeX, steer } = recordSignals({
    forces: { lateralG: 0.3 },
  }).at(-1);
  expect([lean, gazeX, steer].map(Math.sign)).toEqual([1, -1, -1]);
});

it('leans further for a stronger force', () => {
  const [weak, strong] = [0.1, 0.5].map(
    lateralG => recordSignals({ forces: { lateralG } }).at(-1).lean
  );
  expect(strong).toBeGreaterThan(2 * weak);
});

it('overshoots most as Baby, and not at all as Neon', () => {
  expect(getLeanOvershoot({ buddy: BUDDIES.neon })).toBeLessThan(0.001);
  expect(getLeanOvershoot({ buddy: BUDDIES.baby })).toBeGreaterThan(
    getLeanOvershoot({ buddy: BUDDIES.classic })
  );
});

it('keeps the volume while squashing', () => {
  const { bodyScaleX, bodyScaleY } = recordSignals({
    clip: { start: [{ ms: 100, stretch: 0.8 }] },
  }).at(-1);
  expect(bodyScaleY).toBeLessThan(0.85);
  expect(bodyScaleX ** 2 * bodyScaleY).toBeCloseTo(1);
});

it('shows speed as wind in the loose parts', () => {
  const [still, fast] = [0, 30].map(speedMps =>
    getPeak(recordSignals({ forces: { speedMps } }), 'spread')
  );
  expect(fast - still).toBeGreaterThan(0.15);
});

it('blinks at least every 8 s', () => {
  const blinkTimesMs = recordSignals({ seconds: 120 })
    .filter(frame => frame.eyeOpen < 0.05)
    .map(frame => frame.timeMs);
  const gapsMs = blinkTimesMs.map(
    (timeMs, index) => timeMs - (blinkTimesMs[index - 1] ?? 0)
  );
  expect(gapsMs.filter(gapMs => gapMs > 3000).length).toBeGreaterThanOrEqual(
    14
  );
  expect(Math.max(...gapsMs)).toBeLessThan(8300);
});

it('opens the mouth with the voice, and closes it afterwards', () => {
  const frames = recordSignals({ mouthEnvelope: [1, 1, 1, 1, 0] });
  expect(getPeak(frames, 'mouthOpen')).toBeGreaterThan(0.5);
  expect(frames.at(-1).mouthOpen).toBeCloseTo(0);
});

it('looks at a finger', () => {
  expect(recordSignals({ pointer: [0.8, 0] }).at(-1).gazeX).toBeCloseTo(0.8);
});

it.each(Object.values(BUDDIES))(
  'needs under 10 frames a second for a dozing $name',
  buddy => {
    const frames = recordSignals({
      buddy,
      clip: REST_CLIPS.dozing,
      seconds: 25,
    }).slice(60 * 5);
    expect(frames.filter(frame => frame.isDrawn).length / 20).toBeLessThan(10);
  }
);

describe('under Reduce Motion', () => {
  it('does not bounce', () => {
    expect(
      getLeanOvershoot({ buddy: BUDDIES.baby, isMotionReduced: true })
    ).toBeLessThan(0.001);
  });

  it('keeps the expression of a bump, without the hop', () => {
    const frames = recordSignals({
      clip: BUDDIES.classic.reactions.full.bump.boing,
      isMotionReduced: true,
    });
    expect(getPeak(frames, 'eyeSqueeze')).toBeGreaterThan(0.95);
    expect(getPeak(frames, 'lift')).toBeLessThan(5);
  });
});

it.each([
  createAnimator,
  advanceAnimator,
  hasVisibleChange,
  evaluateMotion,
  buildEyePaths,
  buildMouthPaths,
])('calls only worklets from %p', worklet => {
  expect(findPlainFunctions(worklet)).toEqual([]);
});
