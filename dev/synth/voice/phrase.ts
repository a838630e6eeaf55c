// Renders a phrase to a finished voice line, and measures its mouth movement.

import type {
  Phrase,
  Timbre,
} from '@nodkin/mobile/src/buddies/voiceRecipeTypes';
import { MOUTH_ENVELOPE_STEP_MS } from '@nodkin/mobile/src/buddies/voiceTypes';

import { easeInOut } from '../dsp/curves';
import { measureEnvelope, measurePeak } from '../dsp/level';
import { addReverb } from '../dsp/reverb';
import {
  convertDbToGain,
  countSamples,
  mixSegments,
  type RandomSource,
  type Segment,
  type Signal,
} from '../dsp/signal';
import { VOICE_SAMPLE_RATE_HZ } from './sources';
import { renderSyllable } from './syllable';

const MAX_LINE_MS = 960;
/** Silence at the start, so that a player's volume ramp misses the attack. */
const LEAD_IN_MS = 10;
const FADE_OUT_MS = 70;
const MAX_PHRASE_MS = MAX_LINE_MS - LEAD_IN_MS - FADE_OUT_MS;
/** The tail is cut where it stays this far below the peak. */
const TAIL_THRESHOLD_DB = -42;
/** Below this fraction of the loudest window, only the room is sounding. */
const MOUTH_CLOSED_RATIO = 0.14;

/** Adds the lead-in, cuts the inaudible tail, and fades the end to zero. */
export function shapeEdges({ samples, sampleRateHz }: Signal): Signal {
  const threshold = measurePeak(samples) * convertDbToGain(TAIL_THRESHOLD_DB);
  const endIndex = Math.min(
    samples.findLastIndex(sample => Math.abs(sample) > threshold),
    countSamples(MAX_LINE_MS - LEAD_IN_MS, sampleRateHz)
  );
  const fadeOutCount = countSamples(FADE_OUT_MS, sampleRateHz);
  const faded = samples
    .subarray(0, endIndex)
    .map(
      (sample, index) => sample * easeInOut((endIndex - index) / fadeOutCount)
    );
  const startIndex = countSamples(LEAD_IN_MS, sampleRateHz);
  return {
    samples: mixSegments([{ samples: faded, startIndex, gain: 1 }]),
    sampleRateHz,
  };
}

export function renderPhrase(
  phrase: Phrase,
  timbre: Timbre,
  getRandom: RandomSource
): Signal {
  const sampleRateHz = VOICE_SAMPLE_RATE_HZ;
  const segments: Segment[] = [];
  let elapsedMs = 0;
  for (const step of phrase) {
    if ('restMs' in step) {
      elapsedMs += step.restMs;
      continue;
    }
    segments.push({
      samples: renderSyllable(step, timbre, getRandom),
      startIndex: countSamples(elapsedMs, sampleRateHz),
      gain: step.gain ?? 1,
    });
    elapsedMs += step.ms;
  }
  if (segments.length === 0 || elapsedMs > MAX_PHRASE_MS) {
    throw new RangeError(
      `A phrase needs at least one syllable and at most ${MAX_PHRASE_MS} ms, got ${elapsedMs} ms: ${JSON.stringify(phrase)}`
    );
  }
  const dry = { samples: mixSegments(segments), sampleRateHz };
  return shapeEdges(addReverb(dry, timbre.reverb, getRandom));
}

/** Mouth opening from 0 to 1 for each step of the line. It ends closed. */
export function measureMouthEnvelope(line: Signal): number[] {
  const levels = measureEnvelope(line, MOUTH_ENVELOPE_STEP_MS);
  const maxLevel = Math.max(...levels);
  const openings = levels.map(level => {
    const opening =
      (level / maxLevel - MOUTH_CLOSED_RATIO) / (1 - MOUTH_CLOSED_RATIO);
    return Number(Math.max(0, opening).toFixed(2));
  });
  return [...openings, 0];
}
