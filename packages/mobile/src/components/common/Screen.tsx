// The frame of a stack screen: safe area, a header with Back, and the content.

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsLocked } from '../../store/drive/driveSlice';
import {
  MAX_BAR_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  SPACE,
} from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** False for content that scrolls by itself, such as a virtualised list. */
  isScrollable?: boolean;
  children: ReactNode;
}

const HEADER_TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
};

export function Screen({
  title,
  subtitle,
  headerAction,
  isScrollable = true,
  children,
}: Props) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isLocked = useAppSelector(selectIsLocked);

  // Unless it is handled here, iOS pops the screen for VoiceOver's escape
  // gesture, even under the lock.
  function handleEscape() {
    if (!isLocked) navigation.goBack();
  }

  return (
    <SafeAreaView style={[styles.root, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView
        behavior="padding"
        collapsable={false}
        onAccessibilityEscape={handleEscape}
        style={styles.column}
      >
        <View style={styles.header}>
          <IconButton
            label="Back"
            icon={ChevronLeft}
            onPress={() => navigation.goBack()}
          />
          <View style={styles.root}>
            <AppText variant="title" role="heading" {...HEADER_TEXT_PROPS}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText
                variant="footnote"
                color="textMuted"
                {...HEADER_TEXT_PROPS}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          {headerAction}
        </View>
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  content: { flexGrow: 1, gap: SPACE.xl, padding: SPACE.lg },
});
