// Baby: playful, and rocks like a roly-poly toy.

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

export const baby: Buddy = {
  name: 'Baby',
  personality: 'playful',
  voiceDescription: 'squeaks and giggles',
  accent: '#7FD6FF',
  accentOnLight: '#0A699B',
  art,
  physique: {
    bodySpring: { frequencyHz: 1.9, dampingRatio: 0.27 },
    looseSpring: { frequencyHz: 3.3, dampingRatio: 0.25 },
    pivot: [200, 318],
    height: 305,
    eyeRegion: { y: 214, halfWidth: 96 },
    maxLeanDeg: 24,
    elasticity: 0.7,
    softness: 0,
    forceResponse: { leanDeg: 15, slide: 16, squash: 0.04, hop: 5 },
    breath: { periodMs: 3000, stretch: 0.012, lift: 0 },
  },
  expressions: {
    amazed: { eyeSize: 1.18 },
    alert: { eyeSize: 1.08, browLift: 0.2 },
    curious: { eyeSize: 1.02, browLift: 0.2 },
    pleading: { eyeSize: 1.16 },
    expectant: { eyeSize: 1.1, browLift: 0.2 },
    thrilled: { eyeSize: 1.14 },
    // A closed beak cannot smile, so the shared resting eyes would look asleep.
    proud: { eyeArc: 0.8, browTilt: 0.6, mouthOpen: 0.35 },
    tense: { eyeOpen: 0.65, lidTilt: 0.3, browTilt: 0.6 },
    asleep: { mouthOpen: 0, mouthWidth: 0.6 },
  },
  reactions: { full: fullReactions, gentle: gentleReactions },
  mannerisms,
  clips: { ...DEFAULT_CLIPS, ...roadClips, ...restClips, ...deskClips },
  cruiseFidgets: { ...CRUISE_FIDGETS, ...cruiseFidgets },
  captions: {
    idle: 'Wanna play?',
    cruising: 'Vroom vroom',
    content: 'Snug as anything',
    rough: 'Wibble wobble',
    stopped: 'What’s that?',
    tunnel: 'Where’s the sky?',
    left: 'Wheee, left!',
    right: 'Wheee, right!',
    brake: 'Duck!',
    accel: 'Zoom!',
    bump: 'Pop!',
    dizzy: 'Scrambled!',
    greeting: 'My turn!',
    arriving: 'We’re here!',
    waking: 'Peep peep!',
    tapped: 'Peekaboo!',
    petted: 'More, more!',
  },
  voicePack,
};
