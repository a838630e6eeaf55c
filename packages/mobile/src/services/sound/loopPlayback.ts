// Loops the layers of one soundscape together. Its volume moves in short ramps,
// so that starting, stopping and dragging the slider never click.

import {
  SOUNDSCAPE_LOAD_TIMEOUT_MS,
  VOLUME_RAMP_MS,
  VOLUME_RAMP_STEP_MS,
} from '../../config/sound';
import type { Device } from '../../device';
import type { AudioPlayer } from '../../device/audio';
import { clamp } from '../../helpers/math';
import { createRestartableTimer } from '../../helpers/restartableTimer';
import { guardPlayer } from './guardedPlayer';

export interface LoopPlayback {
  /** `level` is the perceived volume, from 0 to 1. */
  setLevel(level: number): void;
  fadeOutAndRelease(): void;
  release(): void;
}

const MAX_LEVEL_STEP = VOLUME_RAMP_STEP_MS / VOLUME_RAMP_MS;

/** Squaring makes equal steps of level sound about equally large. */
function convertLevelToGain(level: number): number {
  return level ** 2;
}

export function startLoopPlayback(
  { audio, clock }: Pick<Device, 'audio' | 'clock'>,
  soundNames: readonly string[],
  onError: () => void
): LoopPlayback {
  const players: AudioPlayer[] = [];
  let phase: 'loading' | 'playing' | 'fadingOut' | 'released' = 'loading';
  let level = 0;
  let targetLevel = 0;
  /** The load timeout while loading, and afterwards the next step of a ramp. */
  const timer = createRestartableTimer(clock);

  function release() {
    phase = 'released';
    timer.cancel();
    for (const player of players.splice(0)) {
      player.stop();
      player.release();
    }
  }

  function handleError() {
    const isInUse = phase === 'loading' || phase === 'playing';
    release();
    if (isInUse) onError();
  }

  function stepRamp() {
    if (level === targetLevel) {
      if (phase === 'fadingOut') release();
      return;
    }
    timer.start(VOLUME_RAMP_STEP_MS, stepRamp);
    level = clamp(targetLevel, level - MAX_LEVEL_STEP, level + MAX_LEVEL_STEP);
    players.forEach(player => player.setVolume(convertLevelToGain(level)));
  }

  function setLevel(nextLevel: number) {
    targetLevel = nextLevel;
    if (!timer.isPending() && phase !== 'released') stepRamp();
  }

  function handleLoad(loadedPlayer: AudioPlayer) {
    players.push(guardPlayer(loadedPlayer, handleError));
    if (phase === 'released') return release();
    if (players.length < soundNames.length) return;
    phase = 'playing';
    timer.start(VOLUME_RAMP_STEP_MS, stepRamp);
    players.forEach(player => player.play({ volume: 0, loop: true }));
  }

  timer.start(SOUNDSCAPE_LOAD_TIMEOUT_MS, handleError);
  for (const soundName of soundNames) {
    audio.loadSound(soundName).then(handleLoad, handleError);
  }

  return {
    setLevel,
    release,
    fadeOutAndRelease() {
      if (phase !== 'playing') return release();
      phase = 'fadingOut';
      setLevel(0);
    },
  };
}
