// The unit of the dashboard's speed, in Settings.

import Gauge from 'lucide-react-native/icons/gauge';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { updateSettings } from '../../store/settings/settingsSlice';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'km/h' },
  { value: 'imperial', label: 'mph' },
] as const;

export function UnitsSection() {
  const dispatch = useAppDispatch();
  const currentUnits = useAppSelector(state => state.settings.units);
  return (
    <Section title="Dashboard">
      <Row
        title="Units"
        leading={<IconTile icon={Gauge} />}
        trailing={
          <View style={styles.control}>
            <SegmentedControl
              label="Units"
              size="compact"
              trackColor="fill"
              options={UNIT_OPTIONS}
              value={currentUnits}
              onChange={units => dispatch(updateSettings({ units }))}
            />
          </View>
        }
      />
    </Section>
  );
}

const styles = StyleSheet.create({ control: { minWidth: 128 } });
