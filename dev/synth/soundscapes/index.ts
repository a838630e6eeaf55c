// Renders a soundscape's layers, and sets the loudness of their sum.

import type { SoundId } from '@nodkin/mobile/src/config/settings';
import { SOUNDSCAPES } from '@nodkin/mobile/src/config/sound';

import { createSeededRandom } from '../../standIns/seededRandom';
import { measureLoudnessLufs, sumLevelsDb } from '../dsp/level';
import { convertDbToGain, type RandomSource, type Signal } from '../dsp/signal';
import type { SoundFile } from '../soundFiles';
import { renderDrift } from './drift';
import { renderHush } from './hush';
import { modulateLoop, rotateToSteadyLevel } from './loop';
import { renderPinkNoise, renderWhiteNoise } from './noise';
import { renderPurr } from './purr';
import { renderRain } from './rain';

interface SoundscapeGenerator {
  renderLayers: (getRandom: RandomSource) => Signal[];
  loudnessLufs: number;
}

const STEADY_LOUDNESS_LUFS = -20.5;
/** A sound that swells is judged by its crests, so its average is lower. */
const SWELLING_LOUDNESS_LUFS = -22;

const GENERATORS: Record<SoundId, SoundscapeGenerator> = {
  purr: { renderLayers: renderPurr, loudnessLufs: SWELLING_LOUDNESS_LUFS },
  rain: { renderLayers: renderRain, loudnessLufs: STEADY_LOUDNESS_LUFS },
  drift: { renderLayers: renderDrift, loudnessLufs: SWELLING_LOUDNESS_LUFS },
  hush: { renderLayers: renderHush, loudnessLufs: SWELLING_LOUDNESS_LUFS },
  white: { renderLayers: renderWhiteNoise, loudnessLufs: STEADY_LOUDNESS_LUFS },
  pink: { renderLayers: renderPinkNoise, loudnessLufs: STEADY_LOUDNESS_LUFS },
};

function renderSoundscape(soundId: SoundId): SoundFile[] {
  const { renderLayers, loudnessLufs } = GENERATORS[soundId];
  const layers = renderLayers(createSeededRandom(soundId));
  const gain = convertDbToGain(
    loudnessLufs - sumLevelsDb(layers.map(measureLoudnessLufs))
  );
  return layers.map((layer, index) => {
    const soundName = SOUNDSCAPES[soundId].layers[index];
    if (soundName === undefined) {
      throw new RangeError(
        `SOUNDSCAPES.${soundId}.layers has no name at index ${index}`
      );
    }
    const signal = rotateToSteadyLevel(modulateLoop(layer, () => gain));
    return { soundName, signal };
  });
}

export function renderSoundscapes(): SoundFile[] {
  // SOUND_IDS would import the buddies, whose voicePack.json may not exist yet.
  return (Object.keys(GENERATORS) as SoundId[]).flatMap(renderSoundscape);
}
