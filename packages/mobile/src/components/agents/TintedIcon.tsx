// An icon on a faint disc of its own colour.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useTheme, type ThemeColors } from '../../context/ThemeContext';
import { RADIUS } from '../../theme/tokens';

interface Props {
  icon: LucideIcon;
  color: keyof ThemeColors;
}

const DISC_SIZE = 36;
/** 16% opacity, appended to a six-digit hex colour. */
const DISC_ALPHA_HEX = '29';

export function TintedIcon({ icon: Icon, color }: Props) {
  const tint = useTheme().colors[color];
  return (
    <View style={[styles.disc, { backgroundColor: tint + DISC_ALPHA_HEX }]}>
      <Icon size={18} color={tint} />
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
