// Announces the bridge over mDNS. ciao answers on each interface with that
// interface's address, and announces again when an address changes.

import type { AddressInfo } from 'node:net';

import { BRIDGE_SERVICE_TYPE, type PairingAuthority } from '@nodkin/shared';

import { getErrorMessage } from '../../helpers/errors';
import { isWildcardAddress } from './addresses';

/** A DNS label holds 63 bytes, and ciao appends a number on a name conflict. */
const MAX_SERVICE_NAME_LENGTH = 40;

/** Returns a function that withdraws the announcement. */
export async function announceBridge(
  { bridgeId, hostName }: PairingAuthority,
  { address, port }: AddressInfo,
  onWarning: (message: string) => void
): Promise<() => Promise<void>> {
  // Loaded on demand, because importing it installs a stack trace formatter.
  const { getResponder } = await import('@homebridge/ciao');
  const responder = getResponder();
  responder
    .createService({
      name: hostName.replace(/\..*/, '').slice(0, MAX_SERVICE_NAME_LENGTH),
      // The system's own responder already owns `<hostName>.local`.
      hostname: `nodkin-${bridgeId.slice(0, 8)}`,
      type: BRIDGE_SERVICE_TYPE,
      port,
      txt: { id: bridgeId },
      restrictedAddresses: isWildcardAddress(address) ? undefined : [address],
      disabledIpv6: address === '0.0.0.0',
    })
    .advertise()
    .catch((error: unknown) =>
      onWarning(
        `Phones cannot discover this computer, so type its address: ${getErrorMessage(error)}`
      )
    );
  return () => responder.shutdown();
}
