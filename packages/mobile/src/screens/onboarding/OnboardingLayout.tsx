// One onboarding step. The buttons scroll with the text and come after it, so
// the safety notice cannot be acknowledged before it has been on screen.

import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../components/common/AppText';
import { BuddyPortrait } from '../../components/pet/BuddyPortrait';
import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme/tokens';
import type { OnboardingStep } from './onboardingSteps';

interface Props {
  step: OnboardingStep;
  header: ReactNode;
  /** The buttons. */
  children: ReactNode;
}

const MIN_SIDE_BY_SIDE_WIDTH = 640;
const MAX_PORTRAIT_SIZE = 280;
const PORTRAIT_WINDOW_FRACTION = 0.27;

export function OnboardingLayout({ step, header, children }: Props) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isSideBySide = width > height && width >= MIN_SIDE_BY_SIDE_WIDTH;
  const portraitSize = Math.min(
    (isSideBySide ? width : height) * PORTRAIT_WINDOW_FRACTION,
    MAX_PORTRAIT_SIZE
  );
  const portrait = step.portrait && (
    <View style={styles.portrait}>
      <BuddyPortrait size={portraitSize} {...step.portrait} />
    </View>
  );
  return (
    <SafeAreaView
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      {header}
      <View style={styles.body}>
        {isSideBySide && portrait}
        <ScrollView
          style={styles.column}
          contentContainerStyle={styles.content}
        >
          <View style={styles.explanation}>
            {!isSideBySide && portrait}
            <AppText variant="largeTitle" role="heading" style={styles.title}>
              {step.title}
            </AppText>
            <AppText color="textMuted" style={styles.message}>
              {step.message}
            </AppText>
            {step.content}
          </View>
          <View style={styles.buttons}>{children}</View>
        </ScrollView>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  column: { maxWidth: 460 },
  content: {
    flexGrow: 1,
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.lg,
  },
  explanation: { flexGrow: 1, justifyContent: 'center' },
  portrait: { alignSelf: 'center', marginHorizontal: SPACE.lg },
  title: { textAlign: 'center', marginVertical: SPACE.xs },
  message: { textAlign: 'center', marginBottom: SPACE.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
