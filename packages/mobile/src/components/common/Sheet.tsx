// A modal bottom sheet with a title and scrolling content. The content renders
// in a portal, outside the navigator's context.

import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetVisibility {
  isOpen: boolean;
  onClose: () => void;
}

interface Props extends SheetVisibility {
  title: string;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

export function Sheet({ title, isOpen, onClose, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen) modalRef.current?.present();
    else if (isPresentedRef.current) modalRef.current?.dismiss();
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  function handleDismiss() {
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      topInset={insets.top + SPACE.sm}
      // A content pan would also drag the sheet while a slider is dragged.
      enableContentPanningGesture={false}
      backdropComponent={Backdrop}
      backgroundStyle={[styles.background, { backgroundColor: colors.sheet }]}
      handleIndicatorStyle={{ backgroundColor: colors.track }}
    >
      <BottomSheetScrollView>
        <View style={[styles.content, { marginBottom: insets.bottom }]}>
          <View style={styles.header}>
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: RADIUS.xl },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.xl,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
});
