// The approval chime: a quick rising kalimba figure that ends like a question.
// A car's warning repeats one steady note, so this never repeats a note.

import { CHIME_SOUND_NAME } from '@nodkin/mobile/src/config/sound';

import { createSeededRandom } from '../standIns/seededRandom';
import { normalizeLoudness } from './dsp/level';
import { addReverb } from './dsp/reverb';
import { countSamples, mixSegments, transposePitch } from './dsp/signal';
import type { SoundFile } from './soundFiles';
import { shapeEdges } from './voice/phrase';
import { renderStrike, VOICE_SAMPLE_RATE_HZ } from './voice/sources';

const ROOT_PITCH_HZ = 523.25;
const NOTES = [
  { startMs: 0, semitones: 0, gain: 0.7 },
  { startMs: 75, semitones: 7, gain: 0.7 },
  { startMs: 150, semitones: 9, gain: 0.65 },
  { startMs: 300, semitones: 14, gain: 1 },
];
const TINE_PARTIALS = [
  { ratio: 1, gain: 1, decayMs: 135 },
  { ratio: 2, gain: 0.16, decayMs: 80 },
  { ratio: 5.9, gain: 0.12, decayMs: 16 },
];
const REVERB = { wetGain: 0.18, decayMs: 400 };
/** Above the voices, because it asks for the user's attention. */
const LOUDNESS_LUFS = -19;

export function renderChime(): SoundFile {
  const sampleRateHz = VOICE_SAMPLE_RATE_HZ;
  const samples = mixSegments(
    NOTES.map(({ startMs, semitones, gain }) => ({
      samples: renderStrike(TINE_PARTIALS, () =>
        transposePitch(ROOT_PITCH_HZ, semitones)
      ),
      startIndex: countSamples(startMs, sampleRateHz),
      gain,
    }))
  );
  const getRandom = createSeededRandom(CHIME_SOUND_NAME);
  const chime = addReverb({ samples, sampleRateHz }, REVERB, getRandom);
  return {
    soundName: CHIME_SOUND_NAME,
    signal: normalizeLoudness(shapeEdges(chime), LOUDNESS_LUFS),
  };
}
