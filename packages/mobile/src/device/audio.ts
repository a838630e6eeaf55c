// Playback of the bundled sound files, mixed with other apps' audio.

import type { Unsubscribe } from './subscription';

/** One player of one file. Overlapping playback needs two players. */
export interface AudioPlayer {
  readonly durationMs: number;
  /** Starts from the beginning of the file. */
  play(options: { volume: number; loop: boolean }): void;
  /** `volume` is a linear gain from 0 to 1. */
  setVolume(volume: number): void;
  stop(): void;
  release(): void;
}

/** On iOS, Siri and alarms count as calls. */
export type AudioSessionEvent =
  'callStarted' | 'callEnded' | 'headphonesDisconnected';

export interface AudioOutput {
  /** `soundName` is a file name in assets/sounds, without `.wav`. */
  loadSound(soundName: string): Promise<AudioPlayer>;
  /** Keeps playback alive under the locked screen. Null ends that. */
  setBackgroundPlayback(title: string | null): Promise<void>;
  /** A listener that subscribes during a call gets `callStarted` at once. */
  subscribe(listener: (event: AudioSessionEvent) => void): Unsubscribe;
}
