import type { AudioOutput } from '@nodkin/mobile/src/device/audio';

// SCAFFOLD. `playedSounds` lists the soundName of every play() call.
export function createBrowserAudio(): AudioOutput & { playedSounds: string[] } {
  return {
    playedSounds: [],
    loadSound: () => Promise.reject(new Error('Not implemented')),
    setBackgroundPlayback: () => Promise.resolve(),
    subscribe: () => () => {},
  };
}
