// A rounded card of rows, with an optional title above and footer below.

import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';

interface Props {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText
          variant="sectionTitle"
          color="textMuted"
          role="heading"
          style={styles.inset}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.card, { backgroundColor: colors.border }]}>
        {Children.map(children, row =>
          row ? (
            <View style={{ backgroundColor: colors.card }}>{row}</View>
          ) : null
        )}
      </View>
      {footer !== undefined && (
        <AppText variant="footnote" color="textMuted" style={styles.inset}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  inset: { paddingHorizontal: SPACE.lg },
  // The card's background shows through the gaps as the row separators.
  card: {
    gap: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
  },
});
