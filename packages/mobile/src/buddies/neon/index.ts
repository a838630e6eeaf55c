// Neon: calm, and moves like a gimbal.

import { DEFAULT_CLIPS } from '../sharedClips';
import { CRUISE_FIDGETS } from '../sharedClips/roadClips';
import type { Buddy } from '../types';
import { art } from './art';
import { fullReactions } from './fullReactions';
import { gentleReactions } from './gentleReactions';
import { mannerisms } from './mannerisms';
import voicePack from './voicePack.json';

export const neon: Buddy = {
  name: 'Neon',
  personality: 'calm',
  voiceDescription: 'soft synth glides',
  accent: '#3DF2FF',
  accentOnLight: '#00707A',
  art,
  physique: {
    bodySpring: { frequencyHz: 3.4, dampingRatio: 1 },
    looseSpring: { frequencyHz: 2.4, dampingRatio: 0.9 },
    pivot: [200, 262],
    height: 215,
    eyeRegion: { y: 212, halfWidth: 104 },
    maxLeanDeg: 13,
    elasticity: 0.25,
    softness: 0,
    forceResponse: { leanDeg: 9, slide: 12, squash: 0, hop: 9 },
    breath: { periodMs: 4000, stretch: 0, lift: 3.2 },
  },
  expressions: {
    watchful: { eyeOpen: 0.5 },
    focused: { eyeOpen: 0.45, lidTilt: 0.55 },
    cool: { eyeOpen: 0.28 },
    curious: { wink: -0.45 },
    thinking: { wink: -0.5 },
    serene: { eyeOpen: 0.85, lidTilt: 0, eyeSmile: 0.65 },
    pleased: { eyeSize: 1, eyeSmile: 0.5 },
    worried: { eyeOpen: 0.7, lidTilt: -0.9 },
    pleading: { eyeOpen: 0.8, lidTilt: -0.7, eyeSize: 1.15 },
    drowsy: { eyeOpen: 0.17 },
  },
  reactions: { full: fullReactions, gentle: gentleReactions },
  mannerisms,
  clips: { ...DEFAULT_CLIPS },
  cruiseFidgets: { ...CRUISE_FIDGETS },
  captions: {
    idle: 'Standing by',
    cruising: 'On course',
    content: 'All systems smooth',
    rough: 'Some turbulence',
    stopped: 'Scanning around',
    tunnel: 'Seeking satellites',
    left: 'Banking left',
    right: 'Banking right',
    brake: 'Reverse thrust',
    accel: 'Thrusters on',
    bump: 'Minor glitch',
    dizzy: 'Recalibrating',
    greeting: 'Co-pilot online',
    arriving: 'Docking complete',
    waking: 'Back online',
    tapped: 'Input received',
    petted: 'Affection detected',
  },
  voicePack,
};
