// Android's MediaPlayer can pause where a file loops. This player hides the gap:
// before the file ends, it crossfades to a second player of the same file.

import {
  LOOP_CROSSFADE_MS,
  LOOP_CROSSFADE_STEP_MS,
  LOOP_END_MARGIN_MS,
} from '../../../config/native';
import type { AudioPlayer } from '../../audio';
import type { Clock } from '../../clock';
import type { Unsubscribe } from '../../subscription';

export function createGaplessPlayer(
  firstPlayer: AudioPlayer,
  loadSecondPlayer: () => Promise<AudioPlayer>,
  clock: Clock
): AudioPlayer {
  const { durationMs } = firstPlayer;
  const periodMs = durationMs - LOOP_CROSSFADE_MS - LOOP_END_MARGIN_MS;
  let activePlayer = firstPlayer;
  let standbyPlayer: AudioPlayer | null = null;
  let standbyLoad: Promise<void> | null = null;
  let volume = 0;
  /** From 0 to 1 during a crossfade, and 1 otherwise. */
  let fadeProgress = 1;
  let cancelTimer: Unsubscribe | null = null;

  function applyVolumes() {
    // The two parts of the file are uncorrelated, so their powers must sum to 1.
    const angle = (fadeProgress * Math.PI) / 2;
    activePlayer.setVolume(volume * Math.sin(angle));
    if (fadeProgress < 1) standbyPlayer?.setVolume(volume * Math.cos(angle));
  }

  function stepCrossfade(startMs: number) {
    const elapsedMs = clock.getMonotonicMs() - startMs;
    fadeProgress = Math.min(1, elapsedMs / LOOP_CROSSFADE_MS);
    applyVolumes();
    if (fadeProgress < 1) return;
    standbyPlayer?.stop();
    cancelTimer?.();
    cancelTimer = clock.setTimeout(startCrossfade, periodMs - elapsedMs);
  }

  function startCrossfade() {
    if (standbyPlayer === null) return;
    [activePlayer, standbyPlayer] = [standbyPlayer, activePlayer];
    fadeProgress = 0;
    // The native loop stays on, so a stalled timer costs a gap, not silence.
    activePlayer.play({ volume: 0, loop: true });
    const startMs = clock.getMonotonicMs();
    cancelTimer = clock.setInterval(
      () => stepCrossfade(startMs),
      LOOP_CROSSFADE_STEP_MS
    );
  }

  async function loadStandbyPlayer() {
    // Without a second player, the native loop continues alone.
    standbyPlayer = await loadSecondPlayer().catch(() => null);
  }

  function cancelLoop() {
    cancelTimer?.();
    fadeProgress = 1;
    standbyPlayer?.stop();
  }

  return {
    durationMs,
    play(options) {
      cancelLoop();
      volume = options.volume;
      activePlayer.play(options);
      if (!options.loop || periodMs < LOOP_CROSSFADE_MS) return;
      standbyLoad ??= loadStandbyPlayer();
      cancelTimer = clock.setTimeout(startCrossfade, periodMs);
    },
    setVolume(newVolume) {
      volume = newVolume;
      applyVolumes();
    },
    stop() {
      cancelLoop();
      activePlayer.stop();
    },
    release() {
      cancelLoop();
      activePlayer.release();
      void standbyLoad?.then(() => standbyPlayer?.release());
    },
  };
}
