// A text input with its label above, and its hint or error below.

import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsLocked } from '../../store/drive/driveSlice';
import { FONTS, RADIUS, SPACE, TEXT_VARIANTS } from '../../theme/tokens';
import { AppText } from './AppText';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  editable = true,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const { colors, scheme } = useTheme();
  const isLocked = useAppSelector(selectIsLocked);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accentText : colors.track;
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textMuted}
        {...inputProps}
        editable={editable && !isLocked}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: error ? colors.danger : validBorderColor,
          },
          style,
        ]}
      />
      {error ? (
        <AppText
          variant="footnote"
          color="danger"
          role="alert"
          aria-live="polite"
        >
          {error}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="footnote" color="textMuted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  // No lineHeight: iOS shifts the text of an input that has one.
  input: {
    minHeight: 50,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.headline.fontSize,
  },
});
