// The Wi-Fi address from netinfo.

import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import type { WifiConnection, WifiMonitor } from '../wifi';

const UNASSIGNED_ADDRESS = '0.0.0.0';

/**
 * Asks for the Wi-Fi interface, because the default route may be a VPN or mobile
 * data. `isConnected` describes that route, so only the address counts.
 */
async function fetchConnection(): Promise<WifiConnection | null> {
  const state = await NetInfo.fetch(NetInfoStateType.wifi);
  if (state.type !== NetInfoStateType.wifi) return null;
  const ipAddress = state.details?.ipAddress;
  if (!ipAddress || ipAddress === UNASSIGNED_ADDRESS) return null;
  return { ipAddress, subnetMask: state.details.subnet ?? null };
}

export function createNativeWifi(): WifiMonitor {
  // By default netinfo polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let isSubscribed = true;
      let reportedAddress: string | null | undefined;

      async function reportConnection() {
        const connection = await fetchConnection().catch(() => null);
        const address = connection?.ipAddress ?? null;
        if (!isSubscribed || address === reportedAddress) return;
        reportedAddress = address;
        listener(connection);
      }

      const removeListener = NetInfo.addEventListener(
        () => void reportConnection()
      );
      return () => {
        isSubscribed = false;
        removeListener();
      };
    },
  };
}
