// An icon on a tinted tile, for the start of a Row.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/tokens';

interface Props {
  icon: LucideIcon;
}

export function IconTile({ icon: Icon }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.accentTint }]}>
      <Icon size={18} color={colors.accentText} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SPACE.xxl,
    height: SPACE.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
});
