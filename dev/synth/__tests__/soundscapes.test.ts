// Measures the soundscape files that the app ships.

import { statSync } from 'node:fs';

import { SOUNDSCAPES } from '@nodkin/mobile/src/config/sound';
import { chunk, mapValues, median, range, sum, windowed } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  measureEnvelope,
  measureLoudnessLufs,
  measurePeak,
  measureRms,
  sumLevelsDb,
} from '../dsp/level';
import { convertGainToDb, countSamples, getDurationMs } from '../dsp/signal';
import { getSoundUrl, readSoundFile } from '../soundFiles';
import {
  getDensityDb,
  getPowerFractionAbove,
  getSpread,
  measureSpectrum,
} from './analysis';

const THIRD_OCTAVES_HZ = range(20).map(index => 100 * 2 ** (index / 3));

const soundNames = Object.values(SOUNDSCAPES).flatMap(({ layers }) => layers);
const layersById = mapValues(SOUNDSCAPES, ({ layers }) =>
  layers.map(readSoundFile)
);

const measureLevelDb = samples => convertGainToDb(measureRms(samples));
const measureLevelsDb = (signal, windowMs) =>
  measureEnvelope(signal, windowMs).map(convertGainToDb);

/** How often the level rises from below `lowDb` to above `highDb`, a minute. */
function measureSwellsPerMinute(signal, windowMs, { lowDb, highDb }) {
  const averageDb = measureLevelDb(signal.samples);
  const extremesDb = measureLevelsDb(signal, windowMs)
    .map(levelDb => levelDb - averageDb)
    .filter(levelDb => levelDb < lowDb || levelDb > highDb);
  const swells = windowed([...extremesDb, extremesDb[0]], 2).filter(
    ([previousDb, nextDb]) => previousDb < lowDb && nextDb > highDb
  );
  return (swells.length * 60_000) / getDurationMs(signal);
}

describe.each(soundNames)('the seam of %s', soundName => {
  const { samples, sampleRateHz } = readSoundFile(soundName);
  const windowSize = countSamples(250, sampleRateHz);
  const beforeDb = measureLevelDb(samples.subarray(-windowSize));
  const afterDb = measureLevelDb(samples.subarray(0, windowSize));

  it('bends the waveform no more than the rest of the file does', () => {
    const curvatures = samples.map(
      (sample, index) =>
        sample - 2 * samples.at(index - 1) + samples.at(index - 2)
    );
    expect(measurePeak(curvatures.subarray(0, 2))).toBeLessThan(
      3 * measureRms(curvatures)
    );
  });

  it('has no step in level', () => {
    expect(Math.abs(afterDb - beforeDb)).toBeLessThan(0.5);
  });

  it('has no dip in level', () => {
    expect(Math.min(beforeDb, afterDb)).toBeGreaterThan(
      measureLevelDb(samples) - 0.5
    );
  });
});

describe('the six soundscapes', () => {
  it('take at most 12 MB', () => {
    const sizes = soundNames.map(name => statSync(getSoundUrl(name)).size);
    expect(sum(sizes)).toBeLessThanOrEqual(12e6);
  });

  it.each([
    ['K-weighted loudness', measureLoudnessLufs],
    ['RMS level', ({ samples }) => measureLevelDb(samples)],
  ])('are within 3 dB of each other in %s', (_name, measureLayerDb) => {
    const levelsDb = Object.values(layersById).map(layers =>
      sumLevelsDb(layers.map(measureLayerDb))
    );
    expect(getSpread(levelsDb)).toBeLessThan(3);
  });

  it('do not clip, however their layers align', () => {
    for (const [soundId, layers] of Object.entries(layersById)) {
      const peaks = layers.map(({ samples }) => measurePeak(samples));
      expect(sum(peaks), soundId).toBeLessThan(1);
    }
  });
});

it.each([
  ['white', 0],
  ['pink', 3],
])(
  '%s noise falls %d dB an octave within 1 dB, from 100 Hz to 8 kHz',
  (soundId, slopeDb) => {
    const spectrum = measureSpectrum(layersById[soundId][0]);
    const residualsDb = THIRD_OCTAVES_HZ.map(
      centerHz =>
        getDensityDb(spectrum, centerHz) + slopeDb * Math.log2(centerHz)
    );
    expect(getSpread(residualsDb)).toBeLessThan(1);
  }
);

it.each(['rain', 'drift', 'hush'])(
  'the layers of %s do not realign within 9 minutes',
  soundId => {
    const [firstMs, secondMs] = layersById[soundId].map(getDurationMs);
    const alignedTimesMs = range(firstMs, 9 * 60_000, firstMs).filter(
      timeMs => timeMs % secondMs === 0
    );
    expect(alignedTimesMs).toEqual([]);
  }
);

describe('Rain', () => {
  const getLoudestDropsDb = layer =>
    chunk(measureLevelsDb(layer, 10), 100).map(levelsDb =>
      Math.max(...levelsDb)
    );

  it('has drops well above its background in every second', () => {
    const nearLayer = layersById.rain[1];
    const backgroundDb = median(measureLevelsDb(nearLayer, 10));
    expect(Math.min(...getLoudestDropsDb(nearLayer))).toBeGreaterThan(
      backgroundDb + 8
    );
  });

  it('has no drop that stands 3 dB above those of a typical second', () => {
    for (const dropsDb of layersById.rain.map(getLoudestDropsDb)) {
      expect(Math.max(...dropsDb) - median(dropsDb)).toBeLessThan(3);
    }
  });
});

describe('Purr', () => {
  const [purr] = layersById.purr;

  it('breathes in and out 15 to 25 times a minute', () => {
    const breathRate =
      measureSwellsPerMinute(purr, 120, { lowDb: -6, highDb: -3 }) / 2;
    expect(breathRate).toBeGreaterThan(15);
    expect(breathRate).toBeLessThan(25);
  });

  it("has a quarter of its power above 400 Hz, where a phone's speaker plays", () => {
    expect(getPowerFractionAbove(measureSpectrum(purr), 400)).toBeGreaterThan(
      0.25
    );
  });
});

it('Hush has 5 to 9 waves a minute', () => {
  const waveRate = measureSwellsPerMinute(layersById.hush[0], 500, {
    lowDb: -6,
    highDb: 2,
  });
  expect(waveRate).toBeGreaterThan(5);
  expect(waveRate).toBeLessThan(9);
});

it('Drift changes by less than 3 dB from one second to the next', () => {
  for (const layer of layersById.drift) {
    const changesDb = windowed(measureLevelsDb(layer, 1000), 2).map(getSpread);
    expect(Math.max(...changesDb)).toBeLessThan(3);
  }
});
