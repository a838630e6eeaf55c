// Shows one of a fixed set of texts without a React commit: all are laid out in
// a clipped column, and a transform selects the visible one.

import { StyleSheet, Text, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

import { LINE_HEIGHT_EM } from './dashboardLayout';

export interface FigureFont {
  fontFamily: string;
  fontSize: number;
  color: string;
}

interface Props {
  options: readonly string[];
  /** A value outside `options` shows nothing. */
  selectedOption: DerivedValue<string>;
  font: FigureFont;
  width: number;
}

export function TextColumn({ options, selectedOption, font, width }: Props) {
  const lineHeight = Math.round(font.fontSize * LINE_HEIGHT_EM);
  const columnStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -options.indexOf(selectedOption.get()) * lineHeight },
    ],
  }));
  return (
    <View style={[styles.viewport, { width, height: lineHeight }]}>
      <Animated.View
        style={[{ height: options.length * lineHeight }, columnStyle]}
      >
        {options.map((option, index) => (
          <Text
            key={option}
            allowFontScaling={false}
            style={[
              styles.option,
              font,
              { lineHeight, top: index * lineHeight },
            ]}
          >
            {option}
          </Text>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  // Wider than the column, so a glyph whose advance exceeds it stays centred.
  option: {
    position: 'absolute',
    left: '-25%',
    right: '-25%',
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
});
