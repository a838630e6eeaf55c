// The user's prompt, as a bubble on the right.

import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';

interface Props {
  text: string;
}

export function PromptBubble({ text }: Props) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.bubble, { backgroundColor: colors.accent }]}
      testID="prompt"
    >
      <AppText color="onAccent">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    marginTop: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.xl,
    borderBottomRightRadius: RADIUS.sm,
  },
});
