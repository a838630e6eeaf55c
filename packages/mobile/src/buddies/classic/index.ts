// Classic: cheerful, and moves like jelly.

import { DEFAULT_CLIPS } from '../sharedClips';
import { CRUISE_FIDGETS } from '../sharedClips/roadClips';
import type { Buddy } from '../types';
import { art } from './art';
import { deskClips } from './deskClips';
import { fullReactions } from './fullReactions';
import { gentleReactions } from './gentleReactions';
import { mannerisms } from './mannerisms';
import { cruiseFidgets, roadClips } from './roadClips';
import voicePack from './voicePack.json';

export const classic: Buddy = {
  name: 'Classic',
  personality: 'cheerful',
  voiceDescription: 'marimba chirps',
  accent: '#FFB23E',
  accentOnLight: '#955600',
  art,
  physique: {
    bodySpring: { frequencyHz: 2.9, dampingRatio: 0.34 },
    looseSpring: { frequencyHz: 2.6, dampingRatio: 0.26 },
    pivot: [200, 342],
    height: 304,
    eyeRegion: { y: 218, halfWidth: 104 },
    maxLeanDeg: 20,
    elasticity: 1,
    softness: 0.36,
    forceResponse: { leanDeg: 13, slide: 10, squash: 0.07, hop: 0 },
    breath: { periodMs: 3400, stretch: 0.013, lift: 0 },
  },
  expressions: {},
  reactions: { full: fullReactions, gentle: gentleReactions },
  mannerisms,
  clips: { ...DEFAULT_CLIPS, ...roadClips, ...deskClips },
  cruiseFidgets: { ...CRUISE_FIDGETS, ...cruiseFidgets },
  captions: {
    idle: 'Hanging out',
    cruising: 'Cruising along',
    content: 'Loving this',
    rough: 'Bumpy ride',
    stopped: 'Looking around',
    tunnel: 'Ooh, a tunnel?',
    left: 'Turning left',
    right: 'Turning right',
    brake: 'Whoa, brakes!',
    accel: 'Off we go!',
    bump: 'Boing!',
    dizzy: 'So many bends',
    greeting: 'Road trip!',
    arriving: 'We made it!',
    waking: 'Wide awake',
    tapped: 'Hello there!',
    petted: 'That tickles',
  },
  voicePack,
};
