// Onboarding's top bar: Back, and one dot for each step.

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/common/IconButton';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_TARGET, RADIUS, SPACE } from '../../theme/tokens';

interface Props {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function StepIndicator({ stepIndex, stepCount, onBack }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      <View style={styles.slot}>
        {stepIndex > 0 && (
          <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        style={styles.dots}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index === stepIndex
                ? { width: SPACE.xl, backgroundColor: colors.accentText }
                : { width: SPACE.sm, backgroundColor: colors.track },
            ]}
          />
        ))}
      </View>
      <View style={styles.slot} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
  },
  slot: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  dots: { flexDirection: 'row', gap: SPACE.sm },
  dot: { height: SPACE.sm, borderRadius: RADIUS.full },
});
