// The dashboard's readings as one element for screen readers. It is a component
// of its own, so that an update renders nothing else.

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LABEL_INTERVAL_MS } from '../../config/dashboard';
import type { Units } from '../../config/settings';
import { useRuntime } from '../../context/RuntimeContext';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import {
  createReading,
  describeReading,
  UNKNOWN_READING,
} from './dashboardReading';

interface Props {
  isVisible: boolean;
  units: Units;
  hasMotion: boolean;
}

export function DashboardLabel({ isVisible, units, hasMotion }: Props) {
  const { services, device } = useRuntime();
  const [label, setLabel] = useState(() =>
    describeReading(UNKNOWN_READING, units, hasMotion)
  );

  useEffect(() => {
    if (!isVisible) return;
    let reading = UNKNOWN_READING;
    return combineSubscriptions([
      services.drive.events.on('telemetry', telemetry => {
        reading = createReading(telemetry, units);
      }),
      device.clock.setInterval(
        () => setLabel(describeReading(reading, units, hasMotion)),
        LABEL_INTERVAL_MS
      ),
    ]);
  }, [device, hasMotion, isVisible, services, units]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="dashboard-label"
      style={StyleSheet.absoluteFill}
    />
  );
}
