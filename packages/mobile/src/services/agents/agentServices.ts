// Creates the services that talk to bridges.

import type { Decision } from '@nodkin/shared';
import { noop } from 'es-toolkit/function/noop';
import { createNanoEvents } from 'nanoevents';

import type { Device } from '../../device';
import type { HistoryServices } from '../history/historyServices';
import { createEventRouter } from './eventRouter';
import { createHostRegistry } from './hostRegistry';
import { createHostStorage } from './hostStorage';
import { startNetworkWatcher, type NetworkWatcher } from './networkWatcher';
import {
  diagnoseUnreachable,
  exchangePairingCode,
  type PairingFailure,
} from './pairing';
import type { AgentEvents, BridgeEndpoint } from './types';

export function createAgentServices(device: Device, history: HistoryServices) {
  const events = createNanoEvents<AgentEvents>();
  const hostStorage = createHostStorage(device);
  const router = createEventRouter(device.clock, history.storage, events);
  let networkWatcher: NetworkWatcher | null = null;
  let pairingController: AbortController | null = null;

  const registry = createHostRegistry({
    device,
    historyStorage: history.storage,
    hostStorage,
    router,
    onChange(hosts) {
      events.emit('hosts', hosts);
      networkWatcher?.updateScan();
    },
  });

  function cancelPairing() {
    pairingController?.abort();
    pairingController = null;
  }

  /** While disabled, there is no socket, scan or timer, not even for pairing. */
  function setEnabled(isEnabled: boolean) {
    if (isEnabled === registry.isEnabled()) return;
    if (isEnabled) {
      registry.startLinks();
      networkWatcher = startNetworkWatcher(device, registry, hasWifi =>
        events.emit('wifi', hasWifi)
      );
    } else {
      cancelPairing();
      networkWatcher?.stop();
      networkWatcher = null;
      registry.stopLinks();
    }
  }

  async function loadHosts() {
    const hosts = await hostStorage.loadHosts();
    hosts.forEach(host => registry.addHost(host));
    // An orphaned token is never used, and the next launch tries again.
    await hostStorage.removeOrphanedTokens().catch(noop);
  }

  /** Resolves to null on success. */
  async function pairHost(
    endpoint: BridgeEndpoint,
    code: string
  ): Promise<PairingFailure | null> {
    cancelPairing();
    if (!registry.isEnabled()) return 'cancelled';
    pairingController = new AbortController();
    const { signal } = pairingController;
    const result = await exchangePairingCode(device, endpoint, code, signal);
    if ('failure' in result) {
      return result.failure === 'unreachable'
        ? diagnoseUnreachable(endpoint, networkWatcher?.getWifiConnection())
        : result.failure;
    }
    try {
      await hostStorage.savePairToken(result.host.id, result.pairToken);
      await hostStorage.saveHost(result.host);
    } catch {
      return 'storage_failed';
    }
    registry.addHost(result.host);
    return null;
  }

  /** The host's history stays. */
  async function removeHost(hostId: string) {
    // The link stops first, so that it cannot save the host again.
    const host = registry.removeHost(hostId);
    try {
      await hostStorage.removeHost(hostId);
    } catch (error) {
      if (host !== undefined) registry.addHost(host);
      throw error;
    }
    await history.storage.removeCursor(hostId);
  }

  /** Returns whether it was sent. It is never queued for a later connection. */
  function sendDecision(requestKey: string, decision: Decision): boolean {
    const request = router.getRequest(requestKey);
    if (!request?.actionable || request.isSent) return false;
    const link = registry.getLink(request.hostId);
    if (!link?.sendDecision(request.id, decision)) return false;
    router.markRequestSent(request);
    return true;
  }

  return {
    events,
    hostStorage,
    setEnabled,
    loadHosts,
    pairHost,
    cancelPairing,
    removeHost,
    sendDecision,
  };
}
