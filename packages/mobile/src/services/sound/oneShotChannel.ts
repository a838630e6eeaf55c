// Plays short sounds, one at a time. It keeps the preloaded sounds and the most
// recent one in memory, and loads any other on demand.

import { MAX_ONE_SHOT_DELAY_MS } from '../../config/sound';
import type { Device } from '../../device';
import type { AudioPlayer } from '../../device/audio';
import { createPlayerPool } from './playerPool';

interface PlayRequest {
  soundName: string;
  durationMs: number;
  /** The time of the request, then the time at which playback started. */
  startMs: number;
  player: AudioPlayer | null;
}

export function createOneShotChannel(
  { audio, clock }: Pick<Device, 'audio' | 'clock'>,
  onError: () => void
) {
  const pool = createPlayerPool(audio, onError);
  let preloadedNames: readonly string[] = [];
  let currentRequest: PlayRequest | null = null;

  function updatePool() {
    const currentNames = currentRequest ? [currentRequest.soundName] : [];
    pool.retainSounds([...currentNames, ...preloadedNames]);
  }

  function startPlayer(request: PlayRequest, player: AudioPlayer) {
    const nowMs = clock.getMonotonicMs();
    const isLate = nowMs - request.startMs > MAX_ONE_SHOT_DELAY_MS;
    if (request !== currentRequest || isLate) return;
    request.startMs = nowMs;
    request.player = player;
    // Full gain leaves the level to the phone's media volume.
    player.play({ volume: 1, loop: false });
  }

  function stopSound() {
    currentRequest?.player?.stop();
    currentRequest = null;
  }

  /** Replaces the current sound. The channel is busy for `durationMs`. */
  function playSound(soundName: string, durationMs = 0) {
    stopSound();
    const startMs = clock.getMonotonicMs();
    const request = { soundName, durationMs, startMs, player: null };
    currentRequest = request;
    updatePool();
    const entry = pool.acquireEntry(soundName);
    if (entry.player !== null) {
      startPlayer(request, entry.player);
      return;
    }
    void entry.loading.then(player =>
      player === null ? onError() : startPlayer(request, player)
    );
  }

  function preloadSounds(soundNames: readonly string[]) {
    preloadedNames = soundNames;
    updatePool();
  }

  function releaseSounds() {
    stopSound();
    preloadSounds([]);
  }

  function isBusy(): boolean {
    if (currentRequest === null) return false;
    const { startMs, durationMs } = currentRequest;
    return clock.getMonotonicMs() < startMs + durationMs;
  }

  return { playSound, stopSound, preloadSounds, releaseSounds, isBusy };
}
