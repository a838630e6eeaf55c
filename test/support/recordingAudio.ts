// SCAFFOLD. `playedSounds` lists the soundName of every play() call.
export function createRecordingAudio(_clock) {
  return {
    playedSounds: [],
    loadSound: () => Promise.reject(new Error('Not implemented')),
    setBackgroundPlayback: async () => {},
    subscribe: () => () => {},
  };
}

export function createRecordingSpeech() {
  const spokenTexts = [];
  return { spokenTexts, speakText: async text => void spokenTexts.push(text) };
}
