// Announces the bridge over mDNS. ciao answers on each interface with that
// interface's own address, so a phone is never sent a container's address.

import type { AddressInfo } from 'node:net';
import { isDeepStrictEqual } from 'node:util';

import type { CiaoService, Responder } from '@homebridge/ciao';
import { BRIDGE_SERVICE_TYPE, type PairingAuthority } from '@nodkin/shared';

import { NETWORK_CHECK_INTERVAL_MS } from '../../config';
import { getErrorMessage } from '../../helpers/errors';
import { listListeningAddresses } from './addresses';

/** A DNS label holds 63 bytes, and ciao appends a number on a name conflict. */
const MAX_SERVICE_NAME_LENGTH = 40;

/** Returns a function that withdraws the announcement. */
export async function announceBridge(
  { bridgeId, hostName }: PairingAuthority,
  { address, family, port }: AddressInfo,
  onWarning: (message: string) => void
): Promise<() => Promise<void>> {
  // Loaded on demand, because importing it installs a stack trace formatter.
  const { getResponder } = await import('@homebridge/ciao');
  let announcement: { responder: Responder; service: CiaoService } | undefined;
  let announcedAddresses: string[] = [];

  function reportError(error: unknown) {
    onWarning(
      `Phones may not discover this computer, so type its address: ${getErrorMessage(error)}`
    );
  }

  async function withdrawAnnouncement() {
    if (announcement === undefined) return;
    const { responder, service } = announcement;
    announcement = undefined;
    // The goodbye packet cannot be sent when the network is already gone.
    await service.destroy().catch(() => {});
    await responder.shutdown();
  }

  function updateAnnouncement() {
    const addresses = listListeningAddresses(address);
    if (isDeepStrictEqual(addresses, announcedAddresses)) return;
    announcedAddresses = addresses;
    void withdrawAnnouncement();
    if (addresses.length === 0) return;
    // ciao's own detection misses Linux interfaces named like `eth0@if2`.
    const responder = getResponder({ interface: addresses });
    const service = responder.createService({
      name: hostName.replace(/\..*/, '').slice(0, MAX_SERVICE_NAME_LENGTH),
      // The system's own responder already owns `<hostName>.local`.
      hostname: `nodkin-${bridgeId.slice(0, 8)}`,
      type: BRIDGE_SERVICE_TYPE,
      port,
      txt: { id: bridgeId },
      disabledIpv6: family === 'IPv4',
    });
    service.advertise().catch(reportError);
    announcement = { responder, service };
  }

  updateAnnouncement();
  const timer = setInterval(updateAnnouncement, NETWORK_CHECK_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return withdrawAnnouncement();
  };
}
