// The backdrop, background and handle of a Sheet. The library's own are
// screen-reader stops without an action; Close and the escape gesture replace
// them.

import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useStore';
import { selectIsLocked } from '../../store/drive/driveSlice';
import { PALETTES, RADIUS, SPACE } from '../../theme/tokens';

export function SheetBackdrop(props: BottomSheetBackdropProps) {
  const isLocked = useAppSelector(selectIsLocked);
  return (
    <View aria-hidden style={styles.backdrop}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isLocked ? 'none' : 'close'}
      />
    </View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

export function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: SPACE.xxl,
    height: SPACE.xs,
    marginVertical: SPACE.md,
    borderRadius: RADIUS.full,
    backgroundColor: PALETTES.light.track,
  },
});
