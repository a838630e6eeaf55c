// A reply, rendered as Markdown. A link shows its address and cannot be opened.

import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { useTheme, type ThemeColors } from '../../../context/ThemeContext';
import { FONTS, RADIUS, SPACE, TEXT_VARIANTS } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { markdownParser } from './markdownParser';

interface Props {
  text: string;
}

const MIN_TABLE_COLUMN_WIDTH = 124;

const RENDER_RULES: RenderRules = {
  link(node, children) {
    const address = String(node.attributes.href);
    return (
      <Text key={node.key}>
        {children}
        {node.children[0]?.content !== address && (
          <AppText color="textMuted"> ({address})</AppText>
        )}
      </Text>
    );
  },
  blocklink: (node, children) => <View key={node.key}>{children}</View>,
  table: (node, children) => (
    <ScrollView
      key={node.key}
      horizontal
      persistentScrollbar
      tabIndex={0}
      contentContainerStyle={styles.fill}
    >
      <View style={styles.fill}>{children}</View>
    </ScrollView>
  ),
};

export const MarkdownReply = memo(function MarkdownReply({ text }: Props) {
  const { colors } = useTheme();
  const markdownStyles = useMemo(() => createMarkdownStyles(colors), [colors]);
  return (
    <View testID="reply">
      <Markdown
        markdownit={markdownParser}
        rules={RENDER_RULES}
        style={markdownStyles}
      >
        {text}
      </Markdown>
    </View>
  );
});

function createMarkdownStyles(colors: ThemeColors) {
  const { body, code, headline, label, title } = TEXT_VARIANTS;
  const codeBlock = {
    ...code,
    padding: SPACE.md,
    borderWidth: 0,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  };
  const listMarker = { marginLeft: SPACE.xs, marginRight: SPACE.sm };
  const cell = {
    flex: undefined,
    flexGrow: 1,
    width: MIN_TABLE_COLUMN_WIDTH,
    padding: SPACE.sm,
  };
  return StyleSheet.create({
    body: {
      ...body,
      color: colors.text,
      gap: SPACE.md,
      paddingTop: SPACE.md,
    },
    paragraph: { marginTop: 0, marginBottom: 0 },
    textgroup: { flexShrink: 1 },
    heading1: title,
    heading2: headline,
    heading3: headline,
    heading4: label,
    heading5: label,
    heading6: label,
    // Each weight is its own font file, which Android ignores under fontWeight.
    strong: { fontFamily: FONTS.bold, fontWeight: 'normal' },
    link: { color: colors.accentText },
    code_inline: {
      fontFamily: code.fontFamily,
      fontSize: code.fontSize,
      padding: 0,
      borderWidth: 0,
      backgroundColor: colors.fill,
    },
    code_block: codeBlock,
    fence: codeBlock,
    blockquote: {
      gap: SPACE.sm,
      marginLeft: 0,
      paddingHorizontal: SPACE.sm,
      borderColor: colors.track,
      backgroundColor: colors.background,
    },
    bullet_list: { gap: SPACE.xs },
    ordered_list: { gap: SPACE.xs },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    hr: { backgroundColor: colors.border },
    tr: { borderColor: colors.border },
    th: { ...cell, fontFamily: FONTS.semiBold },
    td: cell,
  });
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
