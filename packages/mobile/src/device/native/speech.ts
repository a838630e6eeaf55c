// Speech on react-native-tts. Ducking stays off: on iOS it would replace the
// shared audio category, and on Android it would take audio focus.

import { noop } from 'es-toolkit/function/noop';
import Tts from 'react-native-tts';

import type { Speech } from '../speech';

const LANGUAGE = 'en-US';
const PROGRESS_EVENTS = ['tts-start', 'tts-progress', 'tts-finish'] as const;

export function createNativeSpeech(): Speech {
  // iOS logs a warning for each event that has no listener.
  PROGRESS_EVENTS.forEach(name => Tts.addEventListener(name, noop));

  return {
    async speakText(text) {
      await Tts.getInitStatus();
      // Without an English voice, the default voice is better than no cue.
      await Tts.setDefaultLanguage(LANGUAGE).catch(noop);
      await Tts.speak(text);
    },
  };
}
