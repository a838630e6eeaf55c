// The whole text of a request, with its hidden characters made visible.

import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import { revealHiddenCharacters } from '../../../services/agents/hiddenCharacters';
import { splitPlainText } from '../../../services/agents/textChunks';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACE,
} from '../../../theme/tokens';
import { AppText } from '../../common/AppText';

interface Props {
  command: string;
}

/** Absorbs rounding between the two measured heights. */
const OVERFLOW_TOLERANCE = 2;

const CommandText = memo(function CommandText({ command }: Props) {
  return splitPlainText(revealHiddenCharacters(command)).map((chunk, index) => (
    <AppText key={index} variant="code" style={styles.command}>
      {chunk}
    </AppText>
  ));
});

export function CommandPreview({ command }: Props) {
  const { colors } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + OVERFLOW_TOLERANCE;
  return (
    <View style={[styles.frame, { backgroundColor: colors.background }]}>
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        tabIndex={0}
        contentContainerStyle={styles.content}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        testID="request-command"
      >
        <CommandText command={command} />
      </ScrollView>
      {isOverflowing && (
        <AppText
          variant="caption"
          color="warning"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.hint, { borderColor: colors.border }]}
        >
          Scroll to read all of it
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  content: { padding: SPACE.md },
  command: { writingDirection: 'ltr', textAlign: 'left' },
  hint: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
