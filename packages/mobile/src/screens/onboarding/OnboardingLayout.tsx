// One onboarding step: the buddy, the explanation, and buttons that stay on screen.

import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { AppText } from '../../components/common/AppText';
import { BuddyPortrait } from '../../components/pet/BuddyPortrait';
import { useTheme } from '../../context/ThemeContext';
import { clamp } from '../../helpers/math';
import { SPACE } from '../../theme/tokens';
import type { OnboardingStep } from './onboardingSteps';

interface Props {
  step: OnboardingStep;
  header: ReactNode;
  /** The buttons. */
  children: ReactNode;
}

const MIN_LANDSCAPE_WIDTH = 560;
const MAX_WIDTH = { portrait: 460, landscape: 760 };
const BUDDY_SIZE = { min: 88, max: 280 };
/** The height that the rest of a step needs. The buddy gets the remainder. */
const RESERVED_HEIGHT = { portrait: 520, landscape: 240 };

export function OnboardingLayout({ step, header, children }: Props) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height && width >= MIN_LANDSCAPE_WIDTH;
  const orientation = isLandscape ? 'landscape' : 'portrait';
  const isSideBySide = isLandscape && step.buddy !== undefined;
  const buddySize = clamp(
    height - insets.top - insets.bottom - RESERVED_HEIGHT[orientation],
    BUDDY_SIZE.min,
    BUDDY_SIZE.max
  );
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      {header}
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <View
          style={[
            styles.column,
            isSideBySide && styles.row,
            { maxWidth: MAX_WIDTH[orientation] },
          ]}
        >
          <View style={[styles.introduction, isSideBySide && styles.fill]}>
            {step.buddy && <BuddyPortrait size={buddySize} {...step.buddy} />}
            <AppText variant="largeTitle" role="heading" style={styles.text}>
              {step.title}
            </AppText>
            <AppText color="textMuted" style={styles.text}>
              {step.message}
            </AppText>
          </View>
          <View style={isSideBySide && styles.contentBeside}>
            {step.content}
          </View>
        </View>
      </ScrollView>
      <View style={[styles.column, styles.buttons]}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  column: {
    width: '100%',
    alignSelf: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  introduction: { alignItems: 'center', gap: SPACE.xs },
  text: { textAlign: 'center' },
  contentBeside: { flex: 1.4 },
  buttons: {
    maxWidth: MAX_WIDTH.portrait,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
});
