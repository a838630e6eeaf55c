// Audio output on react-native-sound, mixed with other apps' audio.

import { createNanoEvents } from 'nanoevents';
import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import type { AudioOutput, AudioSessionEvent } from '../../audio';
import type { Clock } from '../../clock';
import type { AppLifecycle } from '../../lifecycle';
import { createGaplessPlayer } from './gaplessPlayer';
import { createPlaybackService } from './playbackService';
import { loadSoundPlayer } from './soundPlayer';

const MIX_WITH_OTHERS = true;

export function createNativeAudio(
  clock: Clock,
  lifecycle: AppLifecycle
): AudioOutput {
  const isAndroid = Platform.OS === 'android';
  const events = createNanoEvents<{
    session(event: AudioSessionEvent): void;
  }>();
  const loopingSounds = new Set<Sound>();
  let isInCall = false;

  // iOS pauses every player for Siri or an alarm, and resumes none.
  function resumeLoops() {
    if (!isInCall) loopingSounds.forEach(sound => sound.play());
  }

  function setCallState(isNowInCall: boolean) {
    if (isNowInCall === isInCall) return;
    isInCall = isNowInCall;
    events.emit('session', isInCall ? 'callStarted' : 'callEnded');
  }

  // Must precede the first load, which would otherwise stop other apps' music.
  Sound.setCategory('Playback', MIX_WITH_OTHERS);
  Sound.addSessionListener(event => {
    if (event === 'interruptionEnded') resumeLoops();
    else if (event === 'headphonesDisconnected') events.emit('session', event);
    else setCallState(event === 'callStarted');
  });
  // An app that was suspended during the interruption never hears of its end.
  lifecycle.subscribe(state => {
    if (state === 'active' && !isAndroid) resumeLoops();
  });

  return {
    async loadSound(soundName) {
      const loadPlayer = () => loadSoundPlayer(soundName, loopingSounds);
      const player = await loadPlayer();
      return isAndroid
        ? createGaplessPlayer(player, loadPlayer, clock)
        : player;
    },
    // On iOS the `audio` background mode suffices.
    setBackgroundPlayback: isAndroid
      ? createPlaybackService()
      : () => Promise.resolve(),
    subscribe(listener) {
      if (isInCall) listener('callStarted');
      return events.on('session', listener);
    },
  };
}
