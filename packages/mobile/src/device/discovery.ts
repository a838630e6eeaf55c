// mDNS discovery of bridges on the local network.

import type { Unsubscribe } from './subscription';

export interface DiscoveredBridge {
  name: string;
  address: string;
  port: number;
  /** The `id` entry of the TXT record. A hint: the handshake verifies it. */
  bridgeId: string | null;
}

export interface BridgeDiscovery {
  /** Scans while subscribed, and reports the whole list on each change. */
  subscribe(listener: (bridges: DiscoveredBridge[]) => void): Unsubscribe;
}
