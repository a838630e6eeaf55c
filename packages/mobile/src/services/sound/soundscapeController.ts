// The rules of a soundscape: when it plays, pauses, fades and stops. Only
// playSoundscape starts one.

import { MAX_VOLUME, type SoundId } from '../../config/settings';
import { MAX_CALL_PAUSE_MS, SOUNDSCAPES } from '../../config/sound';
import { MINUTE_MS } from '../../config/units';
import type { Device } from '../../device';
import type { AudioSessionEvent } from '../../device/audio';
import { createRestartableTimer } from '../../helpers/restartableTimer';
import {
  getFadeLevel,
  getNextStepMs,
  replaceFade,
  type Fade,
  type FadeKind,
} from './fades';
import { createSoundscapeOutput } from './soundscapeOutput';

export type PauseReason = 'call' | 'headphones';

/** Lasts from Play until Stop or the end of a fade. Fades run while paused. */
export interface SoundscapeSession {
  soundId: SoundId;
  pauseReason: PauseReason | null;
  fades: Fade[];
}

interface ControllerOptions {
  isInCall: () => boolean;
  onSessionChange: (session: SoundscapeSession | null) => void;
  /** The soundscape could not be played, and its session has ended. */
  onPlaybackError: () => void;
  /** The soundscape plays, but may not continue under the locked screen. */
  onBackgroundError: () => void;
}

const PAUSE_REASONS = {
  callStarted: 'call',
  callEnded: null,
  headphonesDisconnected: 'headphones',
} as const satisfies Record<AudioSessionEvent, PauseReason | null>;

/** A call keeps background playback, as Android cannot restart it off screen. */
function getBackgroundTitle(session: SoundscapeSession | null): string | null {
  if (session === null || session.pauseReason === 'headphones') return null;
  return SOUNDSCAPES[session.soundId].name;
}

export function createSoundscapeController(
  device: Pick<Device, 'audio' | 'clock'>,
  options: ControllerOptions
) {
  const { audio, clock } = device;
  const output = createSoundscapeOutput(device, () => {
    stopImmediately();
    options.onPlaybackError();
  });
  const fadeTimer = createRestartableTimer(clock);
  let session: SoundscapeSession | null = null;
  let volume = 0;
  let sleepTimerMin: number | null = null;
  let isDozeFadeDue = false;
  let callStartMs = 0;

  /** Runs before each change, because timers are late in a suspended app. */
  function endOverdueSession() {
    if (session && getFadeLevel(session.fades, clock.getMonotonicMs()) === 0) {
      stopImmediately();
    }
  }

  function updateOutput() {
    fadeTimer.cancel();
    endOverdueSession();
    if (session === null) return output.fadeOutSound();
    const { soundId, pauseReason, fades } = session;
    const nowMs = clock.getMonotonicMs();
    if (fades.length > 0) {
      const delayMs = getNextStepMs(fades, nowMs) - nowMs;
      fadeTimer.start(Math.ceil(delayMs), updateOutput);
    }
    const level = (volume / MAX_VOLUME) * getFadeLevel(fades, nowMs);
    if (pauseReason === null) output.playSound(soundId, level);
    else output.stopSound();
  }

  function setSession(nextSession: SoundscapeSession | null) {
    const title = getBackgroundTitle(nextSession);
    if (title !== getBackgroundTitle(session)) {
      audio.setBackgroundPlayback(title).catch(options.onBackgroundError);
    }
    session = nextSession;
    updateOutput();
    options.onSessionChange(session);
  }

  function stopImmediately() {
    output.stopSound();
    setSession(null);
  }

  function setFade(kind: FadeKind, startMs: number | null) {
    endOverdueSession();
    if (session === null) return;
    const fades = replaceFade(session.fades, kind, startMs);
    setSession({ ...session, fades });
  }

  function getSleepDeadlineMs(): number | null {
    if (sleepTimerMin === null) return null;
    return clock.getMonotonicMs() + sleepTimerMin * MINUTE_MS;
  }

  /** The fades of a soundscape played now. A timer still counting down is kept. */
  function getInitialFades(): Fade[] {
    const nowMs = clock.getMonotonicMs();
    const runningTimer = session?.fades.find(
      fade => fade.kind === 'sleepTimer' && fade.startMs > nowMs
    );
    const deadlineMs = runningTimer?.startMs ?? getSleepDeadlineMs();
    const fades = replaceFade([], 'sleepTimer', deadlineMs);
    return replaceFade(fades, 'doze', isDozeFadeDue ? nowMs : null);
  }

  return {
    getInitialFades,
    stopImmediately,
    updateOutput,
    /** Starts, resumes or switches to `soundId`. */
    playSoundscape(soundId: SoundId) {
      endOverdueSession();
      const pauseReason = options.isInCall() ? 'call' : null;
      setSession({ soundId, pauseReason, fades: getInitialFades() });
    },
    stopSoundscape() {
      setSession(null);
    },
    setVolume(nextVolume: number) {
      volume = nextVolume;
      updateOutput();
    },
    /** Restarts the countdown of a soundscape that is playing. */
    setSleepTimer(minutes: number | null) {
      sleepTimerMin = minutes;
      setFade('sleepTimer', getSleepDeadlineMs());
    },
    setDozeFade(isDue: boolean) {
      isDozeFadeDue = isDue;
      setFade('doze', isDue ? clock.getMonotonicMs() : null);
    },
    startDriveFade() {
      if (session?.fades.some(fade => fade.kind === 'drive')) return;
      setFade('drive', clock.getMonotonicMs());
    },
    handleSessionEvent(event: AudioSessionEvent) {
      const nowMs = clock.getMonotonicMs();
      if (event === 'callStarted') callStartMs = nowMs;
      endOverdueSession();
      // Only the user ends this pause, or the speaker would start by itself.
      if (session === null || session.pauseReason === 'headphones') return;
      const isExpired =
        event === 'callEnded' && nowMs - callStartMs > MAX_CALL_PAUSE_MS;
      setSession(
        isExpired ? null : { ...session, pauseReason: PAUSE_REASONS[event] }
      );
    },
  };
}
