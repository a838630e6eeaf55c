// Bridge discovery on react-native-zeroconf.

import { BRIDGE_SERVICE_TYPE } from '@nodkin/shared';
import { maxBy } from 'es-toolkit/array/maxBy';
import Zeroconf, { type Service } from 'react-native-zeroconf';

import type { BridgeDiscovery, DiscoveredBridge } from '../discovery';
import type { WifiMonitor } from '../wifi';

function countSharedOctets(address: string, phoneAddress: string): number {
  const phoneOctets = phoneAddress.split('.');
  return address
    .split('.')
    .findIndex((octet, index) => octet !== phoneOctets[index]);
}

/** A computer may also announce the addresses of its VPN and its containers. */
function convertService(
  { name, ipv4, port, txt }: Service,
  phoneAddress: string
): DiscoveredBridge[] {
  const address = maxBy(ipv4, candidate =>
    countSharedOctets(candidate, phoneAddress)
  );
  return address ? [{ name, address, port, bridgeId: txt.id ?? null }] : [];
}

export function createNativeDiscovery(wifi: WifiMonitor): BridgeDiscovery {
  return {
    subscribe(listener) {
      // Each instance runs its own scan. A scan that fails finds nothing, and
      // the user can still type an address.
      const zeroconf = new Zeroconf();
      const services = new Map<string, Service>();
      let phoneAddress = '';

      function reportBridges() {
        listener(
          [...services.values()].flatMap(service =>
            convertService(service, phoneAddress)
          )
        );
      }

      const unsubscribeWifi = wifi.subscribe(connection => {
        phoneAddress = connection?.ipAddress ?? '';
        if (services.size > 0) reportBridges();
      });
      zeroconf.on('resolved', service => {
        services.set(service.name, service);
        reportBridges();
      });
      zeroconf.on('remove', name => {
        if (services.delete(name)) reportBridges();
      });
      zeroconf.scan({ type: BRIDGE_SERVICE_TYPE, protocol: 'tcp' });
      return () => {
        unsubscribeWifi();
        zeroconf.stop();
        zeroconf.removeDeviceListeners();
      };
    },
  };
}
