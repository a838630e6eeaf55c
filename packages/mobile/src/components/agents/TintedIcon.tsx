// An icon on a faint disc of its own colour.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { type ThemeColors, useTheme } from '../../context/ThemeContext';
import { getTint } from '../../theme/tint';
import { RADIUS } from '../../theme/tokens';

interface Props {
  icon: LucideIcon;
  color: keyof ThemeColors;
}

const DISC_SIZE = 36;

export function TintedIcon({ icon: Icon, color }: Props) {
  const iconColor = useTheme().colors[color];
  return (
    <View style={[styles.disc, { backgroundColor: getTint(iconColor) }]}>
      <Icon size={18} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
