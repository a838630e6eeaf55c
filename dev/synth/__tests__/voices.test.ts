// Measures the voice files that the app ships.

import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  MOUTH_ENVELOPE_STEP_MS,
  VOICE_CUES,
} from '@nodkin/mobile/src/buddies/voiceTypes';
import { median, windowed } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  measureEnvelope,
  measureLoudnessLufs,
  measurePeak,
} from '../dsp/level';
import { convertGainToDb, countSamples, getDurationMs } from '../dsp/signal';
import { readSoundFile } from '../soundFiles';
import { getVoicePackUrl, listBuddyIds } from '../voice/voicePack';
import {
  getLongestSteadyToneMs,
  getMedianPitchHz,
  getSpread,
  measureCentroidHz,
  measurePitchTrackHz,
} from './analysis';

const MIN_LINE_COUNTS = {
  turn: 3,
  brake: 3,
  accel: 3,
  bump: 3,
  murmur: 3,
  tap: 2,
  petted: 2,
};

function readLines(buddyId) {
  const voicePack = JSON.parse(readFileSync(getVoicePackUrl(buddyId), 'utf8'));
  return VOICE_CUES.flatMap(cue =>
    voicePack[cue].map(line => {
      const signal = readSoundFile(line.soundName);
      return {
        ...line,
        cue,
        signal,
        pitchTrackHz: measurePitchTrackHz(signal),
      };
    })
  );
}

const voices = listBuddyIds().map(buddyId => ({
  buddyId,
  lines: readLines(buddyId),
}));
const allLines = voices.flatMap(({ lines }) => lines);

/** The ratio between the two voices whose medians of `measureLine` are closest. */
function getClosestRatio(measureLine) {
  const medians = voices
    .map(({ lines }) => median(lines.map(measureLine)))
    .sort((first, second) => first - second);
  expect(medians.length).toBeGreaterThanOrEqual(4);
  return Math.min(...windowed(medians, 2).map(([low, high]) => high / low));
}

describe.each(voices)('the voice of $buddyId', ({ lines }) => {
  it('has enough lines for each cue', () => {
    for (const cue of VOICE_CUES) {
      const lineCount = lines.filter(line => line.cue === cue).length;
      expect(lineCount, cue).toBeGreaterThanOrEqual(MIN_LINE_COUNTS[cue] ?? 1);
    }
  });

  it('keeps each line under 1 s', () => {
    for (const { soundName, signal } of lines) {
      expect(getDurationMs(signal), soundName).toBeLessThan(1000);
    }
  });

  it('peaks at least 1 dB below clipping', () => {
    for (const { soundName, signal } of lines) {
      expect(
        convertGainToDb(measurePeak(signal.samples)),
        soundName
      ).toBeLessThan(-1);
    }
  });

  it('starts and ends each line in silence', () => {
    for (const { soundName, signal } of lines) {
      const edgeCount = countSamples(2, signal.sampleRateHz);
      const edgePeak = Math.max(
        measurePeak(signal.samples.subarray(0, edgeCount)),
        measurePeak(signal.samples.subarray(-edgeCount))
      );
      expect(convertGainToDb(edgePeak), soundName).toBeLessThan(-70);
    }
  });

  it('holds no steady tone, as a horn or a warning chime does', () => {
    for (const { soundName, pitchTrackHz } of lines) {
      expect(
        getLongestSteadyToneMs(pitchTrackHz),
        soundName
      ).toBeLessThanOrEqual(200);
    }
  });

  it('opens the mouth fully where the file is loudest', () => {
    for (const { soundName, signal, mouthEnvelope } of lines) {
      const levels = measureEnvelope(signal, MOUTH_ENVELOPE_STEP_MS);
      const loudestIndex = levels.indexOf(Math.max(...levels));
      expect(mouthEnvelope[loudestIndex], soundName).toBe(1);
    }
  });

  it('closes the mouth as each line ends', () => {
    for (const { soundName, signal, mouthEnvelope } of lines) {
      const endIndex = Math.floor(
        getDurationMs(signal) / MOUTH_ENVELOPE_STEP_MS
      );
      expect(mouthEnvelope.slice(endIndex), soundName).toEqual([0]);
    }
  });
});

describe('the voices together', () => {
  const murmurs = allLines.filter(({ cue }) => cue === 'murmur');
  const fullLines = allLines.filter(({ cue }) => cue !== 'murmur');
  const measureLines = lines =>
    lines.map(({ signal }) => measureLoudnessLufs(signal));

  it('share no audio', () => {
    const hashes = allLines.map(({ signal }) =>
      createHash('sha256').update(signal.samples).digest('hex')
    );
    expect(new Set(hashes).size).toBe(allLines.length);
  });

  it('match in loudness within 0.5 dB, murmurs aside', () => {
    expect(getSpread(measureLines(fullLines))).toBeLessThan(0.5);
  });

  it('murmur at least 2 dB more softly than they react', () => {
    expect(Math.max(...measureLines(murmurs))).toBeLessThan(
      Math.min(...measureLines(fullLines)) - 2
    );
  });

  it('differ in pitch by at least 3 semitones', () => {
    const ratio = getClosestRatio(line => getMedianPitchHz(line.pitchTrackHz));
    expect(12 * Math.log2(ratio)).toBeGreaterThan(3);
  });

  it('differ in brightness by at least 20 percent', () => {
    expect(
      getClosestRatio(line => measureCentroidHz(line.signal))
    ).toBeGreaterThan(1.2);
  });
});
