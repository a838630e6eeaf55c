// Holds one player for each sound in a changing set, and releases the others.

import type { AudioOutput, AudioPlayer } from '../../device/audio';
import { guardPlayer } from './guardedPlayer';

interface PoolEntry {
  /** Null until loaded. */
  player: AudioPlayer | null;
  /** Resolves to null if the sound fails to load. */
  loading: Promise<AudioPlayer | null>;
}

export function createPlayerPool(audio: AudioOutput, onError: () => void) {
  const entries = new Map<string, PoolEntry>();

  function loadEntry(soundName: string): PoolEntry {
    const entry: PoolEntry = {
      player: null,
      loading: audio.loadSound(soundName).then(
        player => {
          entry.player = guardPlayer(player, onError);
          return entry.player;
        },
        () => {
          // The next request for this sound loads it again.
          if (entries.get(soundName) === entry) entries.delete(soundName);
          return null;
        }
      ),
    };
    entries.set(soundName, entry);
    return entry;
  }

  function acquireEntry(soundName: string): PoolEntry {
    return entries.get(soundName) ?? loadEntry(soundName);
  }

  function retainSounds(soundNames: readonly string[]) {
    for (const [soundName, { loading }] of entries) {
      if (soundNames.includes(soundName)) continue;
      entries.delete(soundName);
      void loading.then(player => player?.release());
    }
    soundNames.forEach(acquireEntry);
  }

  return { acquireEntry, retainSounds };
}
