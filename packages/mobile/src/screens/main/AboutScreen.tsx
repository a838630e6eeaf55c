// The version, the safety notice, privacy and licences.

import Cloud from 'lucide-react-native/icons/cloud';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wifi from 'lucide-react-native/icons/wifi';

import { version } from '../../../package.json';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { FactList } from '../../components/settings/FactList';
import { LicensesSection } from '../../components/settings/LicensesSection';
import { SafetyNotice } from '../../components/settings/SafetyNotice';

const PRIVACY_FACTS = [
  {
    icon: ShieldCheck,
    title: 'No account, ads or analytics',
    detail: 'Nodkin has no server of its own and collects nothing about you.',
  },
  {
    icon: MapPin,
    title: 'Drives are never recorded',
    detail:
      'Location and motion are used on this phone, in the moment, and are never stored or sent.',
  },
  {
    icon: Wifi,
    title: 'Coding stays on your Wi-Fi',
    detail:
      'Agent activity goes straight from your computer to this phone, encrypted.',
  },
  {
    icon: Cloud,
    title: 'History is yours',
    detail:
      'It is kept on this phone. If you turn on sync, it is also copied to your own private cloud.',
  },
];

export function AboutScreen() {
  return (
    <Screen title="About">
      <EmptyState
        title="Nodkin"
        message={`Version ${version}`}
        expression="happy"
      />
      <SafetyNotice title="Safety" />
      <FactList title="Privacy" facts={PRIVACY_FACTS} />
      <LicensesSection />
    </Screen>
  );
}
