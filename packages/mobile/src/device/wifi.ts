// The phone's Wi-Fi address. It only selects error text and triggers retries,
// because hotspots and VPNs make it unreliable as a gate.

import type { Unsubscribe } from './subscription';

export interface WifiConnection {
  ipAddress: string;
  subnetMask: string | null;
}

export interface WifiMonitor {
  /** Reports the current connection, then each change. Null is no Wi-Fi. */
  subscribe(listener: (connection: WifiConnection | null) => void): Unsubscribe;
}
