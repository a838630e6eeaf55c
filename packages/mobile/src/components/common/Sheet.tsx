// A modal bottom sheet with a title and scrolling content. The content renders
// in a portal, outside the screen's context.

import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useContext, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeProvider, useTheme } from '../../context/ThemeContext';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useSheetModal } from '../../hooks/useSheetModal';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectIsLocked,
  selectIsLockedOnDrive,
} from '../../store/drive/driveSlice';
import { MAX_CONTENT_WIDTH, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { OpenSheetContext } from './SheetHost';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';

export interface SheetVisibility {
  isOpen: boolean;
  onClose: () => void;
}

interface Props extends SheetVisibility {
  title: string;
  children: ReactNode;
}

export function Sheet({ title, isOpen, onClose, children }: Props) {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isLocked = useAppSelector(selectIsLocked);
  const mustShowHome = useAppSelector(selectIsLockedOnDrive);
  const isScreenFocused = useIsFocused();
  const registerOpenSheet = useContext(OpenSheetContext);
  const modalProps = useSheetModal(isOpen, onClose);

  useEffect(
    () => (isOpen ? registerOpenSheet?.() : undefined),
    [isOpen, registerOpenSheet]
  );

  // A sheet is above the whole stack, so it would cover the next screen too.
  const mustClose = isOpen && (mustShowHome || !isScreenFocused);
  useEffect(() => {
    if (mustClose) onClose();
  }, [mustClose, onClose]);

  useBackHandler(isOpen, onClose);

  const marginHorizontal = Math.max(
    (width - MAX_CONTENT_WIDTH) / 2,
    insets.left,
    insets.right
  );
  return (
    <BottomSheetModal
      {...modalProps}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + SPACE.sm}
      // A content pan would also drag the sheet while a slider is dragged.
      enableContentPanningGesture={false}
      enableHandlePanningGesture={!isLocked}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      backgroundStyle={{ backgroundColor: colors.sheet }}
      style={{ marginHorizontal }}
    >
      <ThemeProvider scheme={scheme}>
        <BottomSheetScrollView>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={isLocked ? undefined : onClose}
            style={[styles.content, { marginBottom: insets.bottom }]}
          >
            <View style={styles.header}>
              <AppText variant="title" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton label="Close" icon={X} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </ThemeProvider>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.xl,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
});
