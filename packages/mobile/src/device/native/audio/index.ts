// Audio output on react-native-sound, mixed with other apps' audio.

import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import type { AudioOutput } from '../../audio';
import type { Clock } from '../../clock';
import type { AppLifecycle } from '../../lifecycle';
import { createGaplessPlayer } from './gaplessPlayer';
import { createPlaybackService } from './playbackService';
import { observeAudioSession } from './sessionEvents';
import { loadSoundPlayer } from './soundPlayer';

const MIX_WITH_OTHERS = true;

export function createNativeAudio(
  clock: Clock,
  lifecycle: AppLifecycle
): AudioOutput {
  // Must precede the first load, which would otherwise stop other apps' music.
  Sound.setCategory('Playback', MIX_WITH_OTHERS);
  const subscribe = observeAudioSession(lifecycle);

  if (Platform.OS === 'ios') {
    return {
      subscribe,
      loadSound: loadSoundPlayer,
      // The `audio` background mode in Info.plist suffices.
      setBackgroundPlayback: () => Promise.resolve(),
    };
  }
  return {
    subscribe,
    async loadSound(soundName) {
      const loadPlayer = () => loadSoundPlayer(soundName);
      return createGaplessPlayer(await loadPlayer(), loadPlayer, clock);
    },
    setBackgroundPlayback: createPlaybackService(),
  };
}
