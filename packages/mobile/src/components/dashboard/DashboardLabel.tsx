// The dashboard's readings as one element for screen readers. It is a component
// of its own, so that an update renders nothing else.

import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LABEL_INTERVAL_MS } from '../../config/dashboard';
import type { Units } from '../../config/settings';
import { useRuntime } from '../../context/RuntimeContext';
import { createReading, describeReading } from './dashboardReading';

interface Props {
  units: Units;
  hasMotion: boolean;
}

export function DashboardLabel({ units, hasMotion }: Props) {
  const { services, device } = useRuntime();
  const getLabel = useCallback(() => {
    const reading = createReading(services.drive.getTelemetry(), units);
    return describeReading(reading, units, hasMotion);
  }, [hasMotion, services, units]);
  const [label, setLabel] = useState(getLabel);

  useEffect(
    () =>
      device.clock.setInterval(() => setLabel(getLabel()), LABEL_INTERVAL_MS),
    [device, getLabel]
  );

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
