// Exchanges a pairing code for a pairToken, and explains a failure.

import { regexes } from 'zod';

import type { Device } from '../../device';
import type { WifiConnection } from '../../device/wifi';
import { openBridgeConnection } from './bridgeConnection';
import type { BridgeEndpoint, ConnectionFailure, StoredHost } from './types';

export type PairingFailure =
  | Exclude<ConnectionFailure, 'not_paired' | 'wrong_bridge'>
  | 'no_wifi'
  | 'different_network'
  | 'permission_denied'
  | 'storage_failed'
  | 'cancelled';

type ExchangeResult =
  { host: StoredHost; pairToken: string } | { failure: PairingFailure };

export function exchangePairingCode(
  device: Device,
  endpoint: BridgeEndpoint,
  code: string,
  signal: AbortSignal
): Promise<ExchangeResult> {
  return new Promise(resolve => {
    function finishExchange(result: ExchangeResult) {
      connection.close();
      resolve(result);
    }

    const connection = openBridgeConnection(device, {
      endpoint,
      credential: { code },
      cursor: null,
      onReady({ bridgeId, hostName, pairToken }) {
        const host: StoredHost = {
          ...endpoint,
          id: bridgeId,
          label: hostName || endpoint.address,
          lastSeenAt: device.clock.getEpochMs(),
        };
        finishExchange(
          pairToken === null
            ? { failure: 'invalid_frame' }
            : { host, pairToken }
        );
      },
      onClose(failure) {
        // A real bridge gives these two refusals for a pairToken only.
        const isInvalid =
          failure === 'not_paired' || failure === 'wrong_bridge';
        resolve({ failure: isInvalid ? 'invalid_frame' : failure });
      },
    });
    signal.addEventListener('abort', () =>
      finishExchange({ failure: 'cancelled' })
    );
  });
}

function isOutsideSubnet(address: string, wifi: WifiConnection): boolean {
  const { ipAddress, subnetMask } = wifi;
  if (subnetMask === null) return false;
  if (![address, ipAddress].every(ip => regexes.ipv4.test(ip))) return false;
  const maskOctets = subnetMask.split('.').map(Number);
  const getNetwork = (ip: string) =>
    ip
      .split('.')
      .map((octet, index) => Number(octet) & (maskOctets[index] ?? 0))
      .join('.');
  return getNetwork(address) !== getNetwork(ipAddress);
}

/** `wifi` is undefined while the Wi-Fi state is unknown. */
export function diagnoseUnreachable(
  { address }: BridgeEndpoint,
  wifi: WifiConnection | null | undefined
): PairingFailure {
  if (wifi === null) return 'no_wifi';
  return wifi !== undefined && isOutsideSubnet(address, wifi)
    ? 'different_network'
    : 'unreachable';
}
