import { BUDDIES } from '../../buddies';
import { compileClip } from '../../buddies/compileClip';
import { advanceAnimator, createAnimator } from '../animator';
import { NO_FORCES } from '../types';

const FRAME_COUNT = 300;

/** The signals after FRAME_COUNT frames of a clip, under constant forces. */
function computeSignals(clipName, forces) {
  const buddy = BUDDIES.classic;
  const sequence = compileClip(buddy, buddy.clips[clipName], 'sustained');
  const animator = createAnimator(buddy.physique, sequence, 1);
  const input = {
    sequence,
    forces: { ...NO_FORCES, ...forces },
    mouthEnvelope: [],
    pointer: null,
    isMotionReduced: false,
  };
  for (let index = 0; index < FRAME_COUNT; index += 1) {
    advanceAnimator(animator, input, 1000 / 60);
  }
  return animator.signals;
}

/** How far `forces` move a signal from its value under no force. */
function measureResponse(clipName, forces, signalName) {
  return Math.abs(
    computeSignals(clipName, forces)[signalName] -
      computeSignals(clipName, {})[signalName]
  );
}

it.each([
  ['verticalG', 'stretch'],
  ['longitudinalG', 'zoom'],
])('responds more to a stronger %s, in %s', (axis, signalName) => {
  const weakResponse = measureResponse(
    'cruising',
    { [axis]: 0.05 },
    signalName
  );
  const strongResponse = measureResponse(
    'cruising',
    { [axis]: 0.2 },
    signalName
  );
  expect(weakResponse).toBeGreaterThan(0);
  expect(strongResponse).toBeGreaterThan(2 * weakResponse);
});

describe('a dozing buddy', () => {
  it('sways with a lateral force', () => {
    expect(
      measureResponse('dozing', { lateralG: 0.2 }, 'lean')
    ).toBeGreaterThan(1);
  });

  it.each([
    ['lateralG', 'gazeX'],
    ['verticalG', 'stretch'],
  ])('does not respond to %s in %s', (axis, signalName) => {
    expect(measureResponse('dozing', { [axis]: 0.2 }, signalName)).toBeCloseTo(
      0
    );
  });
});
