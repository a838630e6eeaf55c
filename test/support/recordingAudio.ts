// Silent audio and speech that record their calls, with faults that a test can
// switch on.

import { createAudioStandIn } from '../../dev/standIns/audio';

export function createRecordingAudio(clock) {
  const faults = { loadDelayMs: 0, failsToLoad: false, failsToPlay: false };

  async function loadPlayer(soundName) {
    if (faults.loadDelayMs > 0) {
      await new Promise(resolve =>
        clock.setTimeout(resolve, faults.loadDelayMs)
      );
    }
    if (faults.failsToLoad) throw new Error(`Cannot load ${soundName}`);
    return {
      durationMs: 1000,
      play() {
        if (faults.failsToPlay) throw new Error(`Cannot play ${soundName}`);
      },
      setVolume() {},
      stop() {},
      release() {},
    };
  }

  return Object.assign(createAudioStandIn(loadPlayer), { faults });
}

export function createRecordingSpeech() {
  const spokenTexts = [];
  return { spokenTexts, speakText: async text => void spokenTexts.push(text) };
}
