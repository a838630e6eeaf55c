// Handles Android's Back for an overlay. The newest active handler gets the
// press, and under the movement lock the press is consumed with no effect.

import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useRuntime } from '../context/RuntimeContext';
import { selectIsLocked } from '../store/drive/driveSlice';

export function useBackHandler(isActive: boolean, onBack: () => void): void {
  const { store } = useRuntime();
  const handleBackPress = useEffectEvent(() => {
    if (!selectIsLocked(store.getState())) onBack();
    return true;
  });
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress()
    );
    return () => subscription.remove();
  }, [isActive]);
}
