// A text button.

import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme, type ThemeColors } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TONES = {
  primary: { background: 'accent', text: 'onAccent' },
  secondary: { background: 'fill', text: 'text' },
  danger: { background: 'dangerFill', text: 'onDanger' },
} as const satisfies Record<string, Record<string, keyof ThemeColors>>;

interface Props {
  label: string;
  onPress: () => void;
  tone?: keyof typeof TONES;
  disabled?: boolean;
  /** For a button in a container that cannot grow or scroll. */
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  tone = 'primary',
  maxFontScale,
  style,
  ...touchableProps
}: Props) {
  const { colors } = useTheme();
  const { background, text } = TONES[tone];
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        touchableProps.disabled && styles.disabled,
        style,
      ]}
    >
      <AppText
        variant="headline"
        color={text}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.lg,
  },
  label: { textAlign: 'center' },
  disabled: { opacity: 0.45 },
});
