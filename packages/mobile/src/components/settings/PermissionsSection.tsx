// The status of all four permissions, and the link to the system's settings.

import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wifi from 'lucide-react-native/icons/wifi';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectHasMotion } from '../../store/modes/modeSelectors';
import { updateSettings } from '../../store/settings/settingsSlice';
import { openSystemSettings } from '../../store/system/permissionThunks';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { PermissionRow } from './PermissionRow';
import { getMotionExplanation, LOCATION_EXPLANATIONS } from './permissionTexts';

export function PermissionsSection() {
  const dispatch = useAppDispatch();
  const locationStatus = useAppSelector(
    state => state.system.permissions.location
  );
  const capabilities = useAppSelector(state => state.system.motionCapabilities);
  const hasMotion = useAppSelector(selectHasMotion);
  return (
    <Section
      title="Permissions"
      footer="Location and motion are used only while Nodkin is on screen, and are never stored or sent."
    >
      <PermissionRow
        name="location"
        icon={MapPin}
        title="Location"
        subtitle={LOCATION_EXPLANATIONS[locationStatus]}
      />
      <SwitchRow
        title="Motion"
        subtitle={getMotionExplanation(hasMotion, capabilities)}
        leading={<IconTile icon={Activity} />}
        value={hasMotion}
        disabled={!capabilities.hasAccelerometer}
        onChange={motionConsent => dispatch(updateSettings({ motionConsent }))}
      />
      <PermissionRow
        name="notifications"
        icon={Bell}
        title="Notifications"
        subtitle="Tell you when an agent needs input."
      />
      <PermissionRow
        name="localNetwork"
        icon={Wifi}
        title="Local network"
        subtitle="Reaches your computer over Wi-Fi."
      />
      <Row
        title="Open system settings"
        leading={<IconTile icon={ExternalLink} />}
        onPress={() => void dispatch(openSystemSettings())}
      />
    </Section>
  );
}
