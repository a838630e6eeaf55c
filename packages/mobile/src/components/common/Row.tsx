// One row of a Section. With onPress it is a button with a chevron.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  maxTitleLines?: number;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function Row({
  title,
  maxTitleLines,
  subtitle,
  value,
  leading,
  trailing,
  onPress,
  testID,
}: Props) {
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      <View style={styles.labels}>
        <View style={styles.titleLine}>
          <AppText numberOfLines={maxTitleLines} style={styles.text}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText color="textMuted" style={styles.text}>
              {value}
            </AppText>
          )}
        </View>
        {subtitle !== undefined && (
          <AppText variant="footnote" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ??
        (onPress && <ChevronRight size={18} color={colors.textMuted} />)}
    </>
  );
  if (onPress === undefined) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={[title, value, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
      testID={testID}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  labels: { flex: 1 },
  // The value moves under the title when both do not fit, as with large text.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  text: { flexShrink: 1 },
});
