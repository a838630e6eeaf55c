// One native player of a bundled sound file, on react-native-sound.

import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import { SECOND_MS } from '../../../config/units';
import type { AudioPlayer } from '../../audio';

const ENDLESS_LOOP_COUNT = -1;

/** Both native projects include assets/sounds as a directory. */
function getSoundsDirectory(): string {
  return Platform.OS === 'ios'
    ? `${Sound.MAIN_BUNDLE}/sounds`
    : 'asset:/sounds';
}

function loadSound(fileName: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound = new Sound(fileName, getSoundsDirectory(), error => {
      if (error === null) resolve(sound);
      else
        reject(new Error(`Cannot load ${fileName}: ${JSON.stringify(error)}`));
    });
  });
}

export async function loadSoundPlayer(soundName: string): Promise<AudioPlayer> {
  const sound = await loadSound(`${soundName}.wav`);
  return {
    durationMs: sound.getDuration() * SECOND_MS,
    play({ volume, loop }) {
      // Neither platform rewinds a sound that is still playing.
      sound.stop();
      sound.setNumberOfLoops(loop ? ENDLESS_LOOP_COUNT : 0);
      sound.setVolume(volume);
      sound.play();
    },
    setVolume: volume => sound.setVolume(volume),
    stop: () => sound.stop(),
    release: () => sound.release(),
  };
}
