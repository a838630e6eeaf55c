// Reads and writes the app's sound files: mono 16-bit PCM WAV.

import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';

import wavefile from 'wavefile';

import { measurePeak } from './dsp/level';
import type { Signal } from './dsp/signal';

export interface SoundFile {
  /** The file name without `.wav`. */
  soundName: string;
  signal: Signal;
}

export const SOUNDS_DIRECTORY = new URL(
  '../../packages/mobile/assets/sounds/',
  import.meta.url
);

const FULL_SCALE = 32_767;

export function getSoundUrl(soundName: string): URL {
  return new URL(`${soundName}.wav`, SOUNDS_DIRECTORY);
}

export function listSoundNames(): string[] {
  return readdirSync(SOUNDS_DIRECTORY)
    .filter(fileName => fileName.endsWith('.wav'))
    .map(fileName => basename(fileName, '.wav'));
}

export function writeSoundFile({ soundName, signal }: SoundFile): void {
  const peak = measurePeak(signal.samples);
  if (Number.isNaN(peak) || peak >= 1) {
    throw new RangeError(`${soundName}: peak must be below 1, got ${peak}`);
  }
  const wave = new wavefile.WaveFile();
  wave.fromScratch(
    1,
    signal.sampleRateHz,
    '16',
    signal.samples.map(sample => Math.round(sample * FULL_SCALE))
  );
  writeFileSync(getSoundUrl(soundName), wave.toBuffer());
}

export function readSoundFile(soundName: string): Signal {
  const wave = new wavefile.WaveFile(readFileSync(getSoundUrl(soundName)));
  return {
    samples: wave.getSamples().map(sample => sample / FULL_SCALE),
    sampleRateHz: (wave.fmt as { sampleRate: number }).sampleRate,
  };
}
