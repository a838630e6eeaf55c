// SCAFFOLD
export function createBrowserSpeech() {
  const spokenTexts: string[] = [];
  return {
    spokenTexts,
    speakText(text: string) {
      spokenTexts.push(text);
      return Promise.resolve();
    },
  };
}
