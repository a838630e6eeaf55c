// The system's Reduce Motion setting, kept current while the app runs.

import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export function useIsMotionReduced(): boolean {
  // Reanimated's value is synchronous, but fixed at launch.
  const [isReduced, setIsReduced] = useState(useReducedMotion());
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
}
