// The content of each onboarding step, in order.

import Activity from 'lucide-react-native/icons/activity';
import Gauge from 'lucide-react-native/icons/gauge';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import type { ExpressionName } from '../../buddies/expressions';
import { BuddyGrid } from '../../components/pet/BuddyGrid';
import { FactList } from '../../components/settings/FactList';
import { SafetyNotice } from '../../components/settings/SafetyNotice';
import { updateSettings } from '../../store/settings/settingsSlice';
import { requestPermission } from '../../store/system/permissionThunks';
import type { AppDispatch } from '../../store/types';

export interface OnboardingStep {
  title: string;
  message: string;
  /** Absent where the content itself shows the buddy. */
  buddy?: { expression: ExpressionName; hasWheel?: boolean };
  content: ReactNode;
  acceptLabel: string;
  /** If it returns a promise, the next step waits for it. */
  onAccept?: (dispatch: AppDispatch) => unknown;
  isSkippable?: boolean;
}

const LOCATION_FACTS = [
  {
    icon: Gauge,
    title: 'Speed and heading only',
    detail: 'Choose precise location. Without it, Drive mode is unavailable.',
  },
  {
    icon: Smartphone,
    title: 'Works while it is on screen',
    detail: 'Nodkin never uses your location in the background.',
  },
  {
    icon: ShieldCheck,
    title: 'Never stored or sent',
    detail: 'There is no map, no trip log and no score.',
  },
];

const MOTION_FACTS = [
  {
    icon: Activity,
    title: 'Turns, braking and bumps',
    detail: 'Without motion, Drive shows speed only.',
  },
  {
    icon: RotateCcw,
    title: 'Any mount, no set-up',
    detail: 'Upright, sideways or flat: it works out which way is forward.',
  },
  {
    icon: ShieldCheck,
    title: 'Never stored or sent',
    detail: 'You can change your mind in Settings.',
  },
];

export const ONBOARDING_STEPS: readonly [OnboardingStep, ...OnboardingStep[]] =
  [
    {
      title: 'Safety first',
      message:
        'Nodkin rides along and feels the drive. The driving is all yours.',
      buddy: { expression: 'happy' },
      content: <SafetyNotice />,
      acceptLabel: 'I understand',
      onAccept: dispatch => dispatch(updateSettings({ safetyAcked: true })),
    },
    {
      title: 'Choose your buddy',
      message:
        'Tap one to hear its voice. To swap later, press and hold your buddy.',
      content: <BuddyGrid />,
      acceptLabel: 'Continue',
    },
    {
      title: 'Take the wheel',
      message: 'Location tells your buddy when a real drive is under way.',
      buddy: { expression: 'expectant', hasWheel: true },
      content: <FactList facts={LOCATION_FACTS} />,
      acceptLabel: 'Allow location',
      onAccept: dispatch => dispatch(requestPermission('location')),
      isSkippable: true,
    },
    {
      title: 'Feel the road',
      message:
        'Motion lets your buddy lean through bends and bounce over bumps.',
      buddy: { expression: 'beaming', hasWheel: true },
      content: <FactList facts={MOTION_FACTS} />,
      acceptLabel: 'Allow motion',
      onAccept: dispatch => dispatch(updateSettings({ motionConsent: true })),
      isSkippable: true,
    },
  ];
