// Text to speech, mixed with other apps' audio.

export interface Speech {
  speakText(text: string): Promise<void>;
}
