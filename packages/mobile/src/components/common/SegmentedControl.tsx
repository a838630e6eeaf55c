// A row of options of which one is selected.

import { StyleSheet, View } from 'react-native';

import { useTheme, type ThemeColors } from '../../context/ThemeContext';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Option<Value> {
  value: Value;
  label: string;
  /** Shown as disabled. A press still calls `onChange`, which can say why. */
  isUnavailable?: boolean;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `compact` is for a bar that the control shares with other controls. */
  size?: keyof typeof TEXT_PROPS;
  /** `fill` is for a control on a card. */
  trackColor?: 'chip' | 'fill';
}

const TEXT_PROPS = {
  regular: { variant: 'label' },
  compact: { variant: 'caption', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE },
} as const;

function getTextColor(
  isSelected: boolean,
  isUnavailable: boolean
): keyof ThemeColors {
  if (isUnavailable) return isSelected ? 'textMuted' : 'textDisabled';
  return isSelected ? 'onAccent' : 'text';
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  size = 'regular',
  trackColor = 'chip',
}: Props<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      {options.map(({ isUnavailable = false, ...option }) => {
        const isSelected = option.value === value;
        const selectedColor = isUnavailable ? colors.fill : colors.accent;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            label={
              isUnavailable ? `${option.label}, unavailable` : option.label
            }
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && (
              <View
                style={[styles.thumb, { backgroundColor: selectedColor }]}
              />
            )}
            <AppText
              {...TEXT_PROPS[size]}
              color={getTextColor(isSelected, isUnavailable)}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.xl,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
  },
  thumb: {
    position: 'absolute',
    top: SPACE.xs,
    bottom: SPACE.xs,
    left: 0,
    right: 0,
    borderRadius: RADIUS.full,
  },
});
