// A round button that shows an icon.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { RADIUS } from '../../theme/tokens';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  testID?: string;
}

export function IconButton({ icon: Icon, ...touchableProps }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, { backgroundColor: colors.chip }]}
    >
      <Icon size={20} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
