// Records each spoken text, and says it if the computer has an English voice.

export function createBrowserSpeech() {
  const spokenTexts: string[] = [];
  // The first call starts loading the list, which is empty until that finishes.
  speechSynthesis.getVoices();
  return {
    spokenTexts,
    speakText(text: string) {
      spokenTexts.push(text);
      // A voice that is not local sends the text to the browser's vendor.
      const voice = speechSynthesis
        .getVoices()
        .find(
          ({ localService, lang }) => localService && lang.startsWith('en')
        );
      if (voice !== undefined) {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.voice = voice;
        speechSynthesis.speak(utterance);
      }
      return Promise.resolve();
    },
  };
}
