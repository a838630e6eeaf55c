// Creates the services that play sound: the buddy's voice, the approval alerts
// and the soundscape. All three are silent during a call.

import { createNanoEvents } from 'nanoevents';

import type { VoiceLine } from '../../buddies/voiceTypes';
import { CHIME_SOUND_NAME, MAX_PRELOADED_LINE_COUNT } from '../../config/sound';
import type { Device } from '../../device';
import type { AudioSessionEvent } from '../../device/audio';
import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import { createOneShotChannel } from './oneShotChannel';
import {
  createSoundscapeController,
  type SoundscapeSession,
} from './soundscapeController';

interface SoundEvents {
  sessionChange(session: SoundscapeSession | null): void;
  soundscapeError(): void;
  /** Any failure of the audio or speech device, a soundscape's included. */
  deviceError(): void;
}

export function createSoundServices(
  device: Pick<Device, 'audio' | 'clock' | 'speech'>
) {
  const events = createNanoEvents<SoundEvents>();
  const reportError = () => events.emit('deviceError');
  let isInCall = false;

  const voiceChannel = createOneShotChannel(device, reportError);
  const alertChannel = createOneShotChannel(device, reportError);
  const soundscape = createSoundscapeController(device, {
    isInCall: () => isInCall,
    onSessionChange: session => events.emit('sessionChange', session),
    onPlaybackError() {
      events.emit('soundscapeError');
      reportError();
    },
    onBackgroundError: reportError,
  });

  function handleSessionEvent(event: AudioSessionEvent) {
    if (event !== 'headphonesDisconnected') isInCall = event === 'callStarted';
    if (isInCall) {
      voiceChannel.stopSound();
      alertChannel.stopSound();
    }
    soundscape.handleSessionEvent(event);
  }

  return {
    events,
    soundscape,
    /** Follows calls and headphones. Unsubscribing releases every player. */
    startAudioSession(): Unsubscribe {
      return combineSubscriptions([
        device.audio.subscribe(handleSessionEvent),
        soundscape.stopImmediately,
        voiceChannel.releaseSounds,
        alertChannel.releaseSounds,
      ]);
    },
    voice: {
      /** Loads the first lines for low latency, and releases any others. */
      preloadLines(lines: readonly VoiceLine[]): void {
        voiceChannel.preloadSounds(
          lines.slice(0, MAX_PRELOADED_LINE_COUNT).map(line => line.soundName)
        );
      },
      /** Returns false in a call, or if a line is playing and `interrupt` is off. */
      playLine(line: VoiceLine, options?: { interrupt: boolean }): boolean {
        if (isInCall || (voiceChannel.isBusy() && !options?.interrupt)) {
          return false;
        }
        voiceChannel.playSound(line.soundName, line.durationMs);
        return true;
      },
    },
    alerts: {
      playChime(): void {
        if (!isInCall) alertChannel.playSound(CHIME_SOUND_NAME);
      },
      speakInputNeeded(): void {
        if (!isInCall)
          device.speech.speakText('Input needed').catch(reportError);
      },
    },
  };
}
