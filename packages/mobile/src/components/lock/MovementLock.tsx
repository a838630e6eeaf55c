// Wraps the whole interface. While the car moves, an overlay takes every touch;
// at other times each touch counts as an interaction for the pet.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemeProvider } from '../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsLocked } from '../../store/drive/driveSlice';
import { recordInteraction } from '../../store/pet/petSlice';
import { LockOverlay } from './LockOverlay';

interface Props {
  children: ReactNode;
}

export function MovementLock({ children }: Props) {
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsLocked);

  /** Returns false, so the touch goes on to its target. */
  function handleTouchCapture() {
    if (!isLocked) dispatch(recordInteraction());
    return false;
  }

  return (
    <>
      <View
        collapsable={false}
        onStartShouldSetResponderCapture={handleTouchCapture}
        style={styles.content}
        testID="app-content"
      >
        {children}
      </View>
      {isLocked && (
        <ThemeProvider scheme="dark">
          <LockOverlay />
        </ThemeProvider>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
