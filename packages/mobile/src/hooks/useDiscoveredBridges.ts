// The bridges on the local network. It scans only in a mode that allows the link.

import { useEffect, useState } from 'react';

import { useRuntime } from '../context/RuntimeContext';
import type { DiscoveredBridge } from '../device/discovery';
import { selectIsLinkEnabled } from '../store/agents/agentSelectors';
import { selectIsForeground } from '../store/system/systemSlice';
import { useAppSelector } from './useStore';

export function useDiscoveredBridges(): DiscoveredBridge[] {
  const { discovery } = useRuntime().device;
  const isScanning = useAppSelector(
    state => selectIsLinkEnabled(state) && selectIsForeground(state)
  );
  const [bridges, setBridges] = useState<DiscoveredBridge[]>([]);
  useEffect(
    () => (isScanning ? discovery.subscribe(setBridges) : undefined),
    [discovery, isScanning]
  );
  return isScanning ? bridges : [];
}
