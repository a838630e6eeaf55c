// Feeds the drive's telemetry to the dashboard on the UI thread. The frame
// callback runs only while the dashboard is visible and has not settled.

import { useCallback, useEffect, useState } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
} from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import {
  SETTLE_CHECK_INTERVAL_MS,
  SETTLE_DURATION_MS,
} from '../../config/dashboard';
import type { Units } from '../../config/settings';
import { useRuntime } from '../../context/RuntimeContext';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import type { DriveTelemetry } from '../../services/drive/types';
import { advanceMotion, INITIAL_MOTION } from './dashboardMotion';
import {
  createReading,
  UNKNOWN_READING,
  type DashboardReading,
} from './dashboardReading';
import {
  createDashboardValues,
  publishMotion,
  type DashboardValues,
} from './dashboardValues';

export function useDashboardValues(
  isVisible: boolean,
  units: Units
): DashboardValues {
  const { services, device } = useRuntime();
  const [values] = useState(createDashboardValues);
  const reading = useSharedValue(UNKNOWN_READING);
  const motion = useSharedValue(INITIAL_MOTION);
  // Counted in frames, since the timer also fires while no frame is drawn.
  const settlingTimeMs = useSharedValue(0);

  const advanceFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const elapsedMs = timeSincePreviousFrame ?? 0;
      motion.set(advanceMotion(motion.get(), reading.get(), elapsedMs));
      publishMotion(values, motion.get());
      settlingTimeMs.set(settlingTimeMs.get() + elapsedMs);
    },
    [motion, reading, settlingTimeMs, values]
  );
  const frameCallback = useFrameCallback(advanceFrame, false);

  useEffect(() => {
    if (!isVisible) return;
    let lastReading: DashboardReading | null = null;
    let hasChangedInInterval = false;

    function applyTelemetry(telemetry: DriveTelemetry) {
      const nextReading = createReading(telemetry, units);
      if (shallowEqual(nextReading, lastReading)) return;
      lastReading = nextReading;
      hasChangedInInterval = true;
      reading.set(nextReading);
      if (!frameCallback.isActive) frameCallback.setActive(true);
    }

    function stopFramesIfSettled() {
      if (!frameCallback.isActive) return;
      if (hasChangedInInterval) {
        hasChangedInInterval = false;
        settlingTimeMs.set(0);
      } else if (settlingTimeMs.get() >= SETTLE_DURATION_MS) {
        frameCallback.setActive(false);
      }
    }

    applyTelemetry(services.drive.getTelemetry());
    return combineSubscriptions([
      services.drive.events.on('telemetry', applyTelemetry),
      device.clock.setInterval(stopFramesIfSettled, SETTLE_CHECK_INTERVAL_MS),
      () => frameCallback.setActive(false),
    ]);
  }, [
    device,
    frameCallback,
    isVisible,
    reading,
    services,
    settlingTimeMs,
    units,
  ]);

  return values;
}
