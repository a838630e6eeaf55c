// The part of an audio stand-in that the browser and the tests share: it records
// what each player is told to do, and emits call and headphone events.

import type {
  AudioOutput,
  AudioPlayer,
  AudioSessionEvent,
} from '@nodkin/mobile/src/device/audio';

export interface PlayerRecord {
  soundName: string;
  /** True from play() until stop(), even after a one-shot has ended. */
  isStarted: boolean;
  loop: boolean;
  volume: number;
}

export function createAudioStandIn(loadPlayer: AudioOutput['loadSound']) {
  const listeners = new Set<(event: AudioSessionEvent) => void>();

  function recordPlayer(soundName: string, player: AudioPlayer): AudioPlayer {
    const record = { soundName, isStarted: false, loop: false, volume: 0 };
    audio.players.add(record);
    return {
      durationMs: player.durationMs,
      play(options) {
        player.play(options);
        Object.assign(record, options, { isStarted: true });
        audio.playedSounds.push(soundName);
      },
      setVolume(volume) {
        player.setVolume(volume);
        record.volume = volume;
      },
      stop() {
        player.stop();
        record.isStarted = false;
      },
      release() {
        player.release();
        audio.players.delete(record);
      },
    };
  }

  const audio = {
    listeners,
    /** Every player that is loaded and not released. */
    players: new Set<PlayerRecord>(),
    /** The soundName of every play() call. */
    playedSounds: [] as string[],
    backgroundTitle: null as string | null,
    isInCall: false,
    getPlayingLoops: (): PlayerRecord[] =>
      [...audio.players].filter(({ isStarted, loop }) => isStarted && loop),
    loadSound: async (soundName: string): Promise<AudioPlayer> =>
      recordPlayer(soundName, await loadPlayer(soundName)),
    setBackgroundPlayback(title: string | null) {
      audio.backgroundTitle = title;
      return Promise.resolve();
    },
    subscribe(listener: (event: AudioSessionEvent) => void) {
      listeners.add(listener);
      if (audio.isInCall) listener('callStarted');
      return () => void listeners.delete(listener);
    },
    emitSessionEvent(event: AudioSessionEvent) {
      if (event !== 'headphonesDisconnected') {
        audio.isInCall = event === 'callStarted';
      }
      listeners.forEach(listener => listener(event));
    },
  };
  return audio;
}
