// Spectrum and pitch measurements for the tests of the shipped files.

import { mean, median, range, sum } from 'es-toolkit';
import FFT from 'fft.js';

import { measureRms } from '../dsp/level';

const SEGMENT_SIZE = 4096;
const fft = new FFT(SEGMENT_SIZE);
const hannWindow = range(SEGMENT_SIZE).map(
  index => Math.sin((Math.PI * index) / SEGMENT_SIZE) ** 2
);

const PITCH_FRAME_MS = 20;
const PITCH_RANGE_HZ = { min: 120, max: 2000 };
const MAX_APERIODICITY = 0.2;

export const getSpread = values => Math.max(...values) - Math.min(...values);

/** Welch's estimate of the power spectrum, as `{ frequencyHz, power }` bins. */
export function measureSpectrum({ samples, sampleRateHz }) {
  const bins = range(SEGMENT_SIZE / 2).map(index => ({
    frequencyHz: (index * sampleRateHz) / SEGMENT_SIZE,
    power: 0,
  }));
  const output = fft.createComplexArray();
  const hopSize = SEGMENT_SIZE / 2;
  for (const start of range(-hopSize, samples.length, hopSize)) {
    const segment = hannWindow.map(
      (weight, index) => weight * (samples[start + index] ?? 0)
    );
    fft.realTransform(output, segment);
    bins.forEach((bin, index) => {
      bin.power += output[2 * index] ** 2 + output[2 * index + 1] ** 2;
    });
  }
  return bins;
}

function getBandPowers(spectrum, lowHz, highHz) {
  return spectrum
    .filter(({ frequencyHz }) => frequencyHz >= lowHz && frequencyHz < highHz)
    .map(({ power }) => power);
}

/** Power density in the third of an octave around `centerHz`. */
export function getDensityDb(spectrum, centerHz) {
  const edgeRatio = 2 ** (1 / 6);
  const powers = getBandPowers(
    spectrum,
    centerHz / edgeRatio,
    centerHz * edgeRatio
  );
  return 10 * Math.log10(mean(powers));
}

export function getPowerFractionAbove(spectrum, lowHz) {
  return (
    sum(getBandPowers(spectrum, lowHz, Infinity)) /
    sum(getBandPowers(spectrum, 0, Infinity))
  );
}

/** The spectral centroid, which is heard as brightness. */
export function measureCentroidHz(signal) {
  const spectrum = measureSpectrum(signal);
  return (
    sum(spectrum.map(({ frequencyHz, power }) => frequencyHz * power)) /
    sum(spectrum.map(({ power }) => power))
  );
}

/** The YIN estimate of one frame's period in samples, or null if it has none. */
function estimatePeriod(samples, frameSize, minLag, maxLag) {
  const scores = [1];
  let totalDifference = 0;
  for (let lag = 1; lag <= maxLag; lag++) {
    let difference = 0;
    for (let index = 0; index < frameSize; index++) {
      difference += (samples[index] - samples[index + lag]) ** 2;
    }
    totalDifference += difference;
    scores.push((difference * lag) / totalDifference);
    const [before, lowest, after] = scores.slice(-3);
    if (lag > minLag && lowest < MAX_APERIODICITY && after > lowest) {
      return lag - 1 + (before - after) / (2 * (before - 2 * lowest + after));
    }
  }
  return null;
}

/** The fundamental of each 20 ms frame, or null where it is quiet or unvoiced. */
export function measurePitchTrackHz({ samples, sampleRateHz }) {
  const frameSize = (PITCH_FRAME_MS * sampleRateHz) / 1000;
  const minLag = sampleRateHz / PITCH_RANGE_HZ.max;
  const maxLag = sampleRateHz / PITCH_RANGE_HZ.min;
  const quietRms = measureRms(samples) / 3;
  return range(0, samples.length - frameSize - maxLag, frameSize).map(start => {
    const frame = samples.subarray(start, start + frameSize + maxLag);
    if (measureRms(frame) < quietRms) return null;
    const period = estimatePeriod(frame, frameSize, minLag, maxLag);
    return period && sampleRateHz / period;
  });
}

export function getMedianPitchHz(pitchTrackHz) {
  return median(pitchTrackHz.filter(Boolean));
}

/** The longest time for which the pitch stays within a quarter of a semitone. */
export function getLongestSteadyToneMs(pitchTrackHz) {
  const frameCounts = pitchTrackHz.map((startHz, startIndex) =>
    [...pitchTrackHz.slice(startIndex), null].findIndex(
      pitchHz => !pitchHz || Math.abs(12 * Math.log2(pitchHz / startHz)) > 0.25
    )
  );
  return PITCH_FRAME_MS * Math.max(...frameCounts);
}
