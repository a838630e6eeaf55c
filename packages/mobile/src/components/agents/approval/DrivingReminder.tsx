// Stands in for the banner on a moving drive: two words, clear of the speed.

import Hand from 'lucide-react-native/icons/hand';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHomeLayout } from '../../../hooks/useHomeLayout';
import { HOME_HEADER_BOTTOM, HOME_HEADER_TOP } from '../../../theme/homeLayout';
import { PALETTES, RADIUS, SPACE } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';

export function DrivingReminder() {
  const insets = useSafeAreaInsets();
  const { isLandscape, columnMargin } = useHomeLayout();
  const top = isLandscape ? HOME_HEADER_TOP : HOME_HEADER_BOTTOM + SPACE.sm;
  return (
    <View
      style={[
        styles.chip,
        { top: insets.top + top, left: insets.left + columnMargin },
      ]}
      testID="driving-reminder"
    >
      <Hand size={16} color={PALETTES.dark.danger} />
      <AppText variant="label" style={styles.label}>
        Input needed
      </AppText>
    </View>
  );
}

// A drive shows Home, which is dark in both themes.
const styles = StyleSheet.create({
  chip: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.full,
    backgroundColor: PALETTES.dark.chip,
  },
  label: { color: PALETTES.dark.text },
});
