// Keeps a failing audio device from throwing into the code that asked for sound.

import type { AudioPlayer } from '../../device/audio';

/** Returns a player whose methods call `onError` instead of throwing. */
export function guardPlayer(
  player: AudioPlayer,
  onError: () => void
): AudioPlayer {
  function runGuarded(operation: () => void) {
    try {
      operation();
    } catch {
      onError();
    }
  }

  return {
    durationMs: player.durationMs,
    play: options => runGuarded(() => player.play(options)),
    setVolume: volume => runGuarded(() => player.setVolume(volume)),
    stop: () => runGuarded(() => player.stop()),
    release: () => runGuarded(() => player.release()),
  };
}
