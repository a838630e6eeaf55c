// Neon: calm, and moves like a gimbal.

import { DEFAULT_CLIPS } from '../sharedClips';
import { CRUISE_FIDGETS } from '../sharedClips/roadClips';
import type { Buddy } from '../types';
import { art } from './art';
import { deskClips } from './deskClips';
import { fullReactions } from './fullReactions';
import { gentleReactions } from './gentleReactions';
import { mannerisms } from './mannerisms';
import { restClips } from './restClips';
import { cruiseFidgets, roadClips } from './roadClips';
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
    happy: { eyeSmile: 0.4, mouthOpen: 0.4, mouthWidth: 1.1 },
    pleased: { eyeSize: 1, eyeSmile: 0.8 },
    beaming: { mouthOpen: 0.5, mouthWidth: 1.2 },
    laughing: { mouthOpen: 0.65, mouthWidth: 1.3 },
    giggling: { mouthOpen: 0.3, mouthWidth: 0.8 },
    thrilled: { mouthOpen: 0.55, mouthWidth: 1.1 },
    watchful: { eyeOpen: 0.48 },
    serene: { eyeOpen: 0.6, eyeSmile: 0.7 },
    focused: { eyeOpen: 0.45, lidTilt: 0.35 },
    determined: { eyeOpen: 0.6, lidTilt: 0.7, browWeight: 0, mouthOpen: 0 },
    cool: { eyeOpen: 0.32 },
    curious: { wink: -0.45, browWeight: 0 },
    expectant: { eyeSize: 1.12, browWeight: 0, mouthOpen: 0.25 },
    amazed: { mouthOpen: 0.45, mouthWidth: 0.45 },
    alert: { browWeight: 0, eyeWhite: 0.4, eyeSize: 1, mouthOpen: 0.25 },
    startled: { mouthOpen: 0.65, mouthWidth: 0.55 },
    winking: { mouthOpen: 0 },
    tense: { browWeight: 0, eyeOpen: 0.36 },
    reading: { eyeOpen: 0.55 },
    thinking: { wink: -0.5, browWeight: 0 },
    worried: { eyeOpen: 0.7, lidTilt: -0.9, browWeight: 0 },
    pleading: { eyeOpen: 0.8, lidTilt: -0.7, eyeSize: 1.15 },
    sad: { eyeOpen: 0.5, lidTilt: -1, browWeight: 0 },
    drowsy: { eyeOpen: 0.2, browWeight: 0 },
  },
  reactions: { full: fullReactions, gentle: gentleReactions },
  mannerisms,
  clips: { ...DEFAULT_CLIPS, ...roadClips, ...restClips, ...deskClips },
  cruiseFidgets: { ...CRUISE_FIDGETS, ...cruiseFidgets },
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
