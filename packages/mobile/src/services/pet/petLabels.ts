// Captions and screen-reader descriptions.

import type { Buddy, CaptionKey } from '../../buddies/types';
import type { Labels } from './types';

/** Each buddy has its own caption for these. */
const DESCRIPTIONS: Record<CaptionKey, string> = {
  idle: 'resting',
  cruising: 'driving along',
  content: 'enjoying a smooth road',
  rough: 'bracing on a rough road',
  stopped: 'looking about while the car is stopped',
  tunnel: 'wondering where the location signal went',
  left: 'turning left',
  right: 'turning right',
  brake: 'braking',
  accel: 'accelerating',
  bump: 'bouncing over a bump',
  dizzy: 'dizzy from the bends',
  greeting: 'picking up the wheel',
  arriving: 'glad to have arrived',
  waking: 'waking up',
  tapped: 'answering your tap',
  petted: 'being petted',
};

const SHARED_LABELS = {
  drowsy: { caption: 'Getting sleepy', description: 'growing drowsy' },
  dozing: { caption: 'Dozing', description: 'dozing' },
  parked: { caption: 'Ready to roll', description: 'waiting for a drive' },
  expectant: { caption: 'Going somewhere?', description: 'expecting a drive' },
  thinking: { caption: 'Thinking it over', description: 'thinking' },
  typing: { caption: 'Typing away', description: 'typing' },
  reading: { caption: 'Reading up', description: 'reading' },
  testing: {
    caption: 'Running tests',
    description: 'worrying about the tests',
  },
  waiting_approval: {
    caption: 'Input needed',
    description: 'worried, asking for approval',
  },
  error: { caption: 'Something broke', description: 'upset by an error' },
  done: { caption: 'All done!', description: 'celebrating a finished task' },
} as const satisfies Record<string, Labels>;

export type LabelKey = CaptionKey | keyof typeof SHARED_LABELS;

function isCaptionKey(key: LabelKey): key is CaptionKey {
  return key in DESCRIPTIONS;
}

export function getLabels(buddy: Buddy, key: LabelKey): Labels {
  return isCaptionKey(key)
    ? { caption: buddy.captions[key], description: DESCRIPTIONS[key] }
    : SHARED_LABELS[key];
}
