import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { BUDDIES } from '..';
import { createSignals } from '../../animation/signals';
import { CENTER_X } from '../../animation/stage';
import { PASTIMES } from '../../pastimes';
import {
  compileClip,
  getClipDurationMs,
  resolvePose,
  sumDurationsMs,
} from '../compileClip';
import { EXPRESSIONS } from '../expressions';
import { BOOK } from '../sharedClips/deskProps';
import { VOICE_CUES } from '../voiceTypes';

const HAND_RADIUS = 24;
/** Horizontal travel for each unit of vertical travel. */
const MAX_HAND_PATH_SLOPE = 2.5;

const buddies = Object.values(BUDDIES);
const countDistinct = values =>
  new Set(values.map(value => JSON.stringify(value))).size;

function readVoiceFile({ soundName }) {
  return readFileSync(
    join(__dirname, '../../../assets/sounds', `${soundName}.wav`)
  );
}

describe.each(buddies)('$name', buddy => {
  it('shows at least 28 expressions, each differently', () => {
    const poses = Object.keys(EXPRESSIONS).map(face =>
      resolvePose(buddy, { face })
    );
    expect(poses.length).toBeGreaterThanOrEqual(28);
    expect(countDistinct(poses)).toBe(poses.length);
  });

  it.each(['turn', 'brake', 'accel', 'bump'])(
    'has 3 full and 2 gentle %s reactions',
    kind => {
      expect(
        countDistinct(Object.values(buddy.reactions.full[kind]))
      ).toBeGreaterThanOrEqual(3);
      expect(
        countDistinct(Object.values(buddy.reactions.gentle[kind]))
      ).toBeGreaterThanOrEqual(2);
    }
  );

  it.each(['turn', 'brake', 'accel'])(
    'settles after every %s reaction',
    kind => {
      const { full, gentle } = buddy.reactions;
      for (const clip of [
        ...Object.values(full[kind]),
        ...Object.values(gentle[kind]),
      ]) {
        expect(getClipDurationMs(clip, 'end')).toBeGreaterThan(0);
      }
    }
  );

  it.each(['turn', 'brake', 'accel'])(
    'opens its eyes again during a long gentle %s',
    kind => {
      for (const clip of Object.values(buddy.reactions.gentle[kind])) {
        const { steps, loopIndex } = compileClip(buddy, clip, 'sustained');
        const opennesses = steps
          .slice(loopIndex)
          .map(step => step.pose.eyeOpen);
        expect(Math.max(...opennesses)).toBeGreaterThan(0.4);
      }
    }
  );

  it.each(['error', 'done'])('acts %s for 4 to 5 s', outcome => {
    const durationMs = getClipDurationMs(buddy.clips[outcome], 'whole');
    expect(Math.abs(durationMs - 4500)).toBeLessThanOrEqual(500);
  });

  it('keeps its reading loop in step with the turning page', () => {
    const { periodMs } = BOOK.find(layer => layer.cycle).cycle;
    expect(sumDurationsMs(buddy.clips.reading.loop) % periodMs).toBe(0);
  });

  it('moves a hand that would cover an eye to the side of it', () => {
    const { eyes } = buddy.art.faceSet;
    const eyeX = CENTER_X + eyes.offsetX;
    const pose = resolvePose(buddy, { rightHand: [eyeX, eyes.y] });
    const { rightHandStageX } = createSignals(pose, buddy.physique);
    expect(rightHandStageX - eyeX).toBeGreaterThan(eyes.radiusX + HAND_RADIUS);
  });

  it('moves a rising hand around an eye without a sideways jump', () => {
    const { eyes } = buddy.art.faceSet;
    const getHandX = y => {
      const rightHand = [CENTER_X + eyes.offsetX, y];
      const pose = resolvePose(buddy, { rightHand });
      return createSignals(pose, buddy.physique).rightHandStageX;
    };
    for (let y = eyes.y + 80; y > eyes.y - 80; y -= 1) {
      const slope = Math.abs(getHandX(y - 1) - getHandX(y));
      expect(slope).toBeLessThan(MAX_HAND_PATH_SLOPE);
    }
  });

  it('has at least 5 fidgets', () => {
    expect(
      countDistinct(Object.values(buddy.mannerisms.fidgets))
    ).toBeGreaterThanOrEqual(5);
  });

  it('has at least 2 answers to a tap', () => {
    expect(
      countDistinct(Object.values(buddy.mannerisms.taps))
    ).toBeGreaterThanOrEqual(2);
  });

  it('has a greeting', () => {
    expect(
      getClipDurationMs(buddy.mannerisms.greeting, 'whole')
    ).toBeGreaterThan(0);
  });

  it('has an end to its petting clip', () => {
    expect(getClipDurationMs(buddy.mannerisms.petted, 'end')).toBeGreaterThan(
      0
    );
  });

  it.each(VOICE_CUES)('has its %s voice files', cue => {
    const minCount = cue in buddy.reactions.full ? 2 : 1;
    expect(
      buddy.voicePack[cue].map(readVoiceFile).length
    ).toBeGreaterThanOrEqual(minCount);
  });

  it('keeps every caption to three words', () => {
    expect(
      Object.values(buddy.captions).filter(
        caption => caption.split(' ').length > 3
      )
    ).toEqual([]);
  });
});

it('shares no voice file between buddies', () => {
  const hashes = buddies
    .flatMap(buddy => Object.values(buddy.voicePack).flat())
    .map(line =>
      createHash('sha256').update(readVoiceFile(line)).digest('hex')
    );
  expect(countDistinct(hashes)).toBe(hashes.length);
});

it('shares no reaction between buddies', () => {
  const clips = buddies
    .flatMap(buddy => Object.values(buddy.reactions))
    .flatMap(Object.values)
    .flatMap(Object.values);
  expect(countDistinct(clips)).toBe(clips.length);
});

it.each([
  'stopped',
  'tunnel',
  'dozing',
  'waking',
  'reading',
  'testing',
  'done',
])('gives each buddy its own %s clip', name => {
  expect(countDistinct(buddies.map(buddy => buddy.clips[name]))).toBe(
    buddies.length
  );
});

it('mirrors a left turn into a right turn', () => {
  const clip = {
    start: [{ ms: 100, lean: 5, swooshLeft: 1, leftHand: [100, 150] }],
  };
  const [{ pose }] = compileClip(BUDDIES.classic, clip, 'whole', {
    isMirrored: true,
  }).steps;
  expect(pose).toMatchObject({
    lean: -5,
    swooshLeft: 0,
    swooshRight: 1,
    rightHandX: 300,
    rightGrip: 0,
    leftGrip: 1,
  });
});

it('has 15 pastimes, each with its own props and loop', () => {
  expect(countDistinct(PASTIMES.map(({ id }) => id))).toBe(15);
  expect(countDistinct(PASTIMES.map(({ clip }) => clip.props))).toBe(15);
  expect(countDistinct(PASTIMES.map(({ clip }) => clip.loop))).toBe(15);
});
