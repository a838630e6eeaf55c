// The safety notice, shown in onboarding and in About.

import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';

import { FactList } from './FactList';

interface Props {
  title?: string;
}

const SAFETY_RULES = [
  {
    icon: Smartphone,
    title: 'Set up before you drive',
    detail:
      'Secure your phone in a mount that blocks neither your view nor an airbag.',
  },
  {
    icon: Hand,
    title: 'Never touch it while moving',
    detail: 'Your buddy needs nothing from you. Pull over to change anything.',
  },
  {
    icon: Eye,
    title: 'Keep your eyes on the road',
    detail:
      'Nodkin is company, not an instrument. Trust your car’s speedometer and follow local law.',
  },
];

export function SafetyNotice({ title }: Props) {
  return (
    <View testID="safety-notice">
      <FactList title={title} facts={SAFETY_RULES} />
    </View>
  );
}
