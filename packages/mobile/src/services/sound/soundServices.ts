// Creates the services that play sound.

import type { VoiceLine } from '../../buddies/voiceTypes';
import type { Device } from '../../device';

// SCAFFOLD
export function createSoundServices(_device: Device) {
  return {
    voice: {
      /** Loads these lines for low latency, and releases any others. */
      preloadLines(_lines: readonly VoiceLine[]): void {},
      /** Returns false in a call, or if a line is playing and `interrupt` is off. */
      playLine(_line: VoiceLine, _options?: { interrupt: boolean }): boolean {
        return false;
      },
    },
    alerts: {
      playChime(): void {},
      speakInputNeeded(): void {},
    },
  };
}
