// A transform that follows the OLED drift, without rendering.

import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { DRIFT_INTERVAL_MS } from '../config/display';
import { useRuntime } from '../context/RuntimeContext';
import { getDriftOffset } from '../services/display/pixelDrift';

export function usePixelDrift(isActive: boolean) {
  const { clock } = useRuntime().device;
  const offset = useSharedValue(getDriftOffset(clock.getMonotonicMs()));

  useEffect(() => {
    if (!isActive) return undefined;
    const updateOffset = () =>
      offset.set(getDriftOffset(clock.getMonotonicMs()));
    updateOffset();
    return clock.setInterval(updateOffset, DRIFT_INTERVAL_MS);
  }, [clock, isActive, offset]);

  return useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));
}
