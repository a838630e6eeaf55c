// Drives the imperative BottomSheetModal from an `isOpen` prop.

import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { Easing, ReduceMotion } from 'react-native-reanimated';

import { useIsMotionReduced } from './useIsMotionReduced';

// When Reanimated skips the animation for Reduce Motion, the sheet stops
// following a rotation. An animation of one frame looks the same.
const SLIDE = {
  duration: 280,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};
const INSTANT_SLIDE = { ...SLIDE, duration: 1 };

/** Returns props for the modal. `onClose` reports a dismissal by gesture. */
export function useSheetModal(isOpen: boolean, onClose: () => void) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isDismissRequestedRef = useRef(false);
  const [isPresented, setIsPresented] = useState(false);
  const isMotionReduced = useIsMotionReduced();

  // Each call waits for the previous slide to end: the library loses a dismiss
  // that comes before the sheet has moved, and then refuses to present again.
  useEffect(() => {
    if (isOpen === isPresented) return;
    isDismissRequestedRef.current = !isOpen;
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen, isPresented]);

  return {
    ref: modalRef,
    animationConfigs: isMotionReduced ? INSTANT_SLIDE : SLIDE,
    onChange: (snapIndex: number) => {
      if (snapIndex >= 0) setIsPresented(true);
    },
    onDismiss: () => {
      setIsPresented(false);
      if (!isDismissRequestedRef.current) onClose();
    },
  };
}
