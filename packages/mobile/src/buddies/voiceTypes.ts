// The voice lines that every buddy has.

export const VOICE_CUES = [
  'turn',
  'brake',
  'accel',
  'bump',
  'murmur',
  'greeting',
  'yawn',
  'wake',
  'arrive',
  'tap',
  'petted',
] as const;

export type VoiceCue = (typeof VOICE_CUES)[number];

/** Time between consecutive entries of VoiceLine.mouthEnvelope. */
export const MOUTH_ENVELOPE_STEP_MS = 40;

export interface VoiceLine {
  /** File name in assets/sounds, without `.wav`. */
  soundName: string;
  durationMs: number;
  /** Mouth opening from 0 to 1. */
  mouthEnvelope: readonly number[];
}

export type VoicePack = Record<VoiceCue, readonly VoiceLine[]>;
