// The speed, with its unit after the last digit.

import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type { Units } from '../../config/settings';
import { useTheme } from '../../context/ThemeContext';
import { FONTS } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import {
  DIGIT_WIDTH_EM,
  LINE_HEIGHT_EM,
  SPEED_WIDTH_EM,
} from './dashboardLayout';
import { SPEED_UNITS } from './dashboardReading';
import { DigitColumn } from './DigitColumn';

interface Props {
  text: SharedValue<string>;
  units: Units;
  fontSize: number;
}

const UNIT_SIZE_EM = 0.24;
const UNIT_GAP_EM = 0.1;
const MIN_UNIT_FONT_SIZE = 12;
/** From the bottom of a line of Inter up to its baseline. */
const DESCENT_EM = 0.246;

export function SpeedFigure({ text, units, fontSize }: Props) {
  const { colors } = useTheme();
  const font = { fontFamily: FONTS.bold, fontSize, color: colors.text };
  const unitFontSize = Math.max(MIN_UNIT_FONT_SIZE, fontSize * UNIT_SIZE_EM);
  const digitCount = useDerivedValue(() => text.get().length);
  const unitStyle = useAnimatedStyle(() => {
    const offsetEm = digitCount.get() * DIGIT_WIDTH_EM + UNIT_GAP_EM;
    return { transform: [{ translateX: offsetEm * fontSize }] };
  });
  // The figure takes up one em of height: the rest of its line is blank.
  const marginVertical = (fontSize * (1 - LINE_HEIGHT_EM)) / 2;
  return (
    <View
      aria-hidden
      testID="dashboard-speed"
      style={[styles.row, { width: fontSize * SPEED_WIDTH_EM, marginVertical }]}
    >
      <DigitColumn text={text} characterIndex={0} font={font} />
      <DigitColumn text={text} characterIndex={1} font={font} />
      <DigitColumn text={text} characterIndex={2} font={font} />
      <Animated.View
        style={[
          styles.unit,
          { bottom: (fontSize - unitFontSize) * DESCENT_EM },
          unitStyle,
        ]}
      >
        <AppText
          variant="label"
          color="textMuted"
          allowFontScaling={false}
          style={{
            fontSize: unitFontSize,
            lineHeight: unitFontSize * LINE_HEIGHT_EM,
          }}
        >
          {SPEED_UNITS[units].symbol}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  unit: { position: 'absolute', left: 0 },
});
