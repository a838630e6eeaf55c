// The G dot and its trail on the disc, above the force to two decimals.

import { StyleSheet, Text, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme/tokens';
import { LINE_HEIGHT_EM } from './dashboardLayout';
import type { DashboardValues } from './dashboardValues';
import { DISC_FACE, LABELLED_DISC_FACE } from './dialArt';
import { DialLayer } from './DialLayer';
import { DigitColumn } from './DigitColumn';
import { ForceDot } from './ForceDot';
import type { FigureFont } from './TextColumn';

interface Props {
  values: DashboardValues;
  size: number;
  captionFont: FigureFont;
}

/** On a smaller dial, the rings' labels are too small to read. */
const MIN_LABELLED_SIZE = 100;

export function ForceDial({ values, size, captionFont }: Props) {
  const { colors } = useTheme();
  const digitProps = { text: values.forceText, font: captionFont };
  const lineHeight = Math.round(captionFont.fontSize * LINE_HEIGHT_EM);
  const textStyle = [styles.text, captionFont, { lineHeight }];
  return (
    <View style={styles.dial}>
      <View testID="force-disc" style={{ width: size, height: size }}>
        <DialLayer
          art={size < MIN_LABELLED_SIZE ? DISC_FACE : LABELLED_DISC_FACE}
          dialSize={size}
        />
        <ForceDot values={values} dialSize={size} />
      </View>
      <View testID="dashboard-force" style={styles.caption}>
        <DigitColumn {...digitProps} characterIndex={0} />
        <Text allowFontScaling={false} style={textStyle}>
          .
        </Text>
        <DigitColumn {...digitProps} characterIndex={2} />
        <DigitColumn {...digitProps} characterIndex={3} />
        <Text
          allowFontScaling={false}
          style={[textStyle, styles.unit, { color: colors.textMuted }]}
        >
          g
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', gap: SPACE.xs },
  caption: { flexDirection: 'row' },
  text: { includeFontPadding: false },
  unit: { marginLeft: SPACE.xs },
});
