// Sakura: shy, with a quick flinch and a slow return.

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

export const sakura: Buddy = {
  name: 'Sakura',
  personality: 'shy',
  voiceDescription: 'breathy bells',
  accent: '#FF7FAE',
  accentOnLight: '#B92660',
  art,
  physique: {
    bodySpring: { frequencyHz: 4.2, dampingRatio: 0.7 },
    looseSpring: { frequencyHz: 2.1, dampingRatio: 0.42 },
    pivot: [200, 342],
    height: 308,
    eyeRegion: { y: 238, halfWidth: 104 },
    maxLeanDeg: 14,
    elasticity: 1,
    softness: 0.26,
    forceResponse: { leanDeg: 9.5, slide: 7, squash: 0.05, hop: 0 },
    breath: { periodMs: 3200, stretch: 0.011, lift: 0 },
  },
  expressions: {
    happy: { mouthOpen: 0.55, mouthWidth: 1 },
    beaming: { mouthOpen: 0.65, mouthWidth: 1.1 },
    laughing: { mouthOpen: 0.85, mouthWidth: 1.25 },
    thrilled: { mouthOpen: 0.75, mouthWidth: 1.1 },
    startled: { mouthOpen: 0.85, mouthWidth: 0.6 },
    focused: { mouthWidth: 0.75, mouthCurve: 0.85 },
    curious: { browSkew: 0.2, browTilt: -0.3 },
    thinking: { eyeOpen: 1, browSkew: 0.2, browLift: 0.4, browTilt: -0.5 },
    pleased: { mouthWidth: 1.15 },
  },
  reactions: { full: fullReactions, gentle: gentleReactions },
  mannerisms,
  clips: { ...DEFAULT_CLIPS, ...roadClips, ...restClips, ...deskClips },
  cruiseFidgets: { ...CRUISE_FIDGETS, ...cruiseFidgets },
  captions: {
    idle: 'Daydreaming',
    cruising: 'Riding along',
    content: 'This is nice',
    rough: 'Holding on tight',
    stopped: 'Peeking around',
    tunnel: 'Where are we?',
    left: 'Eep, left!',
    right: 'Eep, right!',
    brake: 'Can’t look!',
    accel: 'My ears!',
    bump: 'Hic!',
    dizzy: 'A bit dizzy',
    greeting: 'Ready, I think',
    arriving: 'Safe and sound',
    waking: 'Oh, I’m up',
    tapped: 'Oh, hello',
    petted: 'Blushing',
  },
  voicePack,
};
