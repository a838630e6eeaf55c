// The user's preferences and permissions.

import Info from 'lucide-react-native/icons/info';

import { IconTile } from '../../components/common/IconTile';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { HistorySettingsSection } from '../../components/history/HistorySettingsSection';
import { BuddySection } from '../../components/settings/BuddySection';
import { PermissionsSection } from '../../components/settings/PermissionsSection';
import { UnitsSection } from '../../components/settings/UnitsSection';
import type { ScreenProps } from '../../navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <Screen title="Settings">
      <BuddySection />
      <UnitsSection />
      <HistorySettingsSection />
      <PermissionsSection />
      <Section>
        <Row
          title="About Nodkin"
          subtitle="Safety, privacy and licences"
          leading={<IconTile icon={Info} />}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
    </Screen>
  );
}
