// Retries disconnected hosts at once when Wi-Fi or the app returns, and finds a
// host again by its identity when its address has changed.

import type { Device } from '../../device';
import type { DiscoveredBridge } from '../../device/discovery';
import type { Unsubscribe } from '../../device/subscription';
import type { WifiConnection } from '../../device/wifi';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import type { HostRegistry } from './hostRegistry';

export type NetworkWatcher = ReturnType<typeof startNetworkWatcher>;

export function startNetworkWatcher(
  { discovery, lifecycle, wifi }: Device,
  registry: HostRegistry,
  onWifiChange: (hasWifi: boolean) => void
) {
  /** Undefined until the first report. */
  let connection: WifiConnection | null | undefined;
  let isForeground = lifecycle.getState() !== 'background';
  let stopScan: Unsubscribe | null = null;

  function handleBridges(bridges: DiscoveredBridge[]) {
    for (const { bridgeId, address, port } of bridges) {
      if (bridgeId === null) continue;
      registry.getLink(bridgeId)?.tryDiscoveredEndpoint({ address, port });
    }
  }

  function setScanning(isScanning: boolean) {
    if (isScanning) {
      stopScan ??= discovery.subscribe(handleBridges);
    } else {
      stopScan?.();
      stopScan = null;
    }
  }

  function updateScan() {
    setScanning(
      isForeground && Boolean(connection) && registry.hasDisconnectedHost()
    );
  }

  const stop = combineSubscriptions([
    wifi.subscribe(nextConnection => {
      const hasJoined =
        connection !== undefined &&
        nextConnection !== null &&
        nextConnection.ipAddress !== connection?.ipAddress;
      connection = nextConnection;
      onWifiChange(connection !== null);
      if (hasJoined) registry.retryLinks();
      updateScan();
    }),
    lifecycle.subscribe(state => {
      const wasForeground = isForeground;
      isForeground = state !== 'background';
      if (isForeground && !wasForeground) registry.retryLinks();
      updateScan();
    }),
    () => setScanning(false),
  ]);

  return { getWifiConnection: () => connection, updateScan, stop };
}
