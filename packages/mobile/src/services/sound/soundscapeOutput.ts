// Plays one soundscape at a time, and crossfades from one to the next.

import type { SoundId } from '../../config/settings';
import { SOUNDSCAPES } from '../../config/sound';
import type { Device } from '../../device';
import { startLoopPlayback, type LoopPlayback } from './loopPlayback';

export function createSoundscapeOutput(
  device: Pick<Device, 'audio' | 'clock'>,
  onError: () => void
) {
  let current: { soundId: SoundId; playback: LoopPlayback } | null = null;
  let outgoing: LoopPlayback | null = null;

  function fadeOutSound() {
    if (current === null) return;
    // Only one fades at a time, which bounds the players during rapid switching.
    outgoing?.release();
    outgoing = current.playback;
    current = null;
    outgoing.fadeOutAndRelease();
  }

  function stopSound() {
    outgoing?.release();
    current?.playback.release();
    current = null;
  }

  /** Starts `soundId` unless it is playing already, and sets its level. */
  function playSound(soundId: SoundId, level: number) {
    if (current?.soundId !== soundId) {
      fadeOutSound();
      const { layers } = SOUNDSCAPES[soundId];
      current = {
        soundId,
        playback: startLoopPlayback(device, layers, onError),
      };
    }
    current.playback.setLevel(level);
  }

  return { playSound, fadeOutSound, stopSound };
}
