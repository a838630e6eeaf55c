// The stand-ins that the browser entry and the tests have in common.

import type { DiscoveredBridge } from '@nodkin/mobile/src/device/discovery';
import type { LifecycleState } from '@nodkin/mobile/src/device/lifecycle';
import type { WifiConnection } from '@nodkin/mobile/src/device/wifi';

import { createMemoryCloud } from './memoryCloud';
import { createMemoryStore } from './memoryStore';
import { createObservableState } from './observableState';
import { createPermissionsStandIn } from './permissions';
import { createSeededRandom } from './seededRandom';
import { createLocationStandIn, createMotionStandIn } from './sensors';

export function createStandIns(seed: number) {
  const keepAwake = {
    isEnabled: false,
    setEnabled(isEnabled: boolean) {
      keepAwake.isEnabled = isEnabled;
    },
  };
  return {
    cloud: createMemoryCloud(),
    discovery: createObservableState<DiscoveredBridge[]>([], {
      emitOnSubscribe: true,
    }),
    keepAwake,
    lifecycle: createObservableState<LifecycleState>('active', {
      emitOnSubscribe: false,
    }),
    location: createLocationStandIn(),
    motion: createMotionStandIn(),
    permissions: createPermissionsStandIn(),
    secureStore: createMemoryStore(),
    settingsStore: createMemoryStore(),
    wifi: createObservableState<WifiConnection | null>(
      { ipAddress: '127.0.0.1', subnetMask: '255.0.0.0' },
      { emitOnSubscribe: true }
    ),
    regionCode: null,
    getRandom: createSeededRandom(seed),
  };
}
