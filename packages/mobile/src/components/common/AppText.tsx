// Text in one of the theme's variants and colours.

import { Text, type TextProps } from 'react-native';

import { useTheme, type ThemeColors } from '../../context/ThemeContext';
import { TEXT_VARIANTS } from '../../theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: keyof ThemeColors;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
    />
  );
}
