// The shipped files are exactly what the recipes and seeds produce.

import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { voiceRecipe } from '../../../packages/mobile/src/buddies/classic/voiceRecipe';
import { createSeededRandom } from '../../standIns/seededRandom';
import { measureLoudnessLufs, measurePeak } from '../dsp/level';
import { generateSamples, TWO_PI } from '../dsp/signal';
import { renderAllSounds } from '../renderAllSounds';
import { listSoundNames, readSoundFile } from '../soundFiles';
import { renderPhrase } from '../voice/phrase';
import { getVoicePackUrl } from '../voice/voicePack';

const QUANTISATION_STEP = 2 ** -15;

describe('`npm run sounds`', async () => {
  const { files, voices } = await renderAllSounds();

  it('produces every shipped file and no other', () => {
    expect(listSoundNames().sort()).toEqual(
      files.map(file => file.soundName).sort()
    );
  });

  it('reproduces the shipped audio', () => {
    for (const { soundName, signal } of files) {
      const { samples } = readSoundFile(soundName);
      const errors = signal.samples.map(
        (sample, index) => sample - samples[index]
      );
      expect(measurePeak(errors), soundName).toBeLessThan(QUANTISATION_STEP);
    }
  });

  it('reproduces each voicePack.json', () => {
    for (const { buddyId, voicePack } of voices) {
      const json = readFileSync(getVoicePackUrl(buddyId), 'utf8');
      expect(JSON.parse(json), buddyId).toEqual(voicePack);
    }
  });
});

it('refuses a phrase that is too long for a line', () => {
  const phrase = [{ style: 'sing', vowels: 'a', ms: 950, pitch: [0] }];
  expect(() =>
    renderPhrase(phrase, voiceRecipe.timbre, createSeededRandom(1))
  ).toThrow(/at most 880 ms, got 950 ms/);
});

it('measures the reference tone of BS.1770 at -3.01 LUFS', () => {
  const sampleRateHz = 48_000;
  const samples = generateSamples(sampleRateHz, index =>
    Math.sin((TWO_PI * 997 * index) / sampleRateHz)
  );
  expect(measureLoudnessLufs({ samples, sampleRateHz })).toBeCloseTo(-3.01, 1);
});
