// Takes the dashboard's position when Drive is the mode and location is lost.

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { ScrollView } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useHomeLayout } from '../../hooks/useHomeLayout';
import { useAppSelector } from '../../hooks/useStore';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { LOCATION_EXPLANATIONS } from '../settings/permissionTexts';

interface Props {
  onPress: () => void;
}

export function LocationNeededCard({ onPress }: Props) {
  const { colors } = useTheme();
  const { panelMaxHeight } = useHomeLayout();
  const status = useAppSelector(state => state.system.permissions.location);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ maxHeight: panelMaxHeight }}
    >
      <Section>
        <Row
          title="Drive needs location"
          subtitle={LOCATION_EXPLANATIONS[status]}
          leading={<MapPinOff size={22} color={colors.warning} />}
          onPress={onPress}
        />
      </Section>
    </ScrollView>
  );
}
