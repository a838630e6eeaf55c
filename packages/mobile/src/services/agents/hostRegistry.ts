// The paired hosts, their statuses, and one link to each while enabled.

import { noop } from 'es-toolkit/function/noop';

import type { Device } from '../../device';
import type { SessionStorage } from '../history/sessionStorage';
import type { EventRouter } from './eventRouter';
import { startHostLink, type HostLink } from './hostLink';
import type { HostStorage } from './hostStorage';
import type { Host, StoredHost } from './types';

interface RegistryOptions {
  device: Device;
  historyStorage: SessionStorage;
  hostStorage: HostStorage;
  router: EventRouter;
  onChange: (hosts: Host[]) => void;
}

export type HostRegistry = ReturnType<typeof createHostRegistry>;

export function createHostRegistry(options: RegistryOptions) {
  const { device, historyStorage, hostStorage, router } = options;
  const hosts = new Map<string, Host>();
  const links = new Map<string, HostLink>();
  let isEnabled = false;

  function updateHost(hostId: string, changes: Partial<Host>) {
    const previous = hosts.get(hostId);
    if (previous === undefined) return;
    const host = { ...previous, ...changes };
    if (previous.status === 'connected' || host.status === 'connected') {
      host.lastSeenAt = device.clock.getEpochMs();
      // The pairing is stored already, and the next connection saves again.
      hostStorage.saveHost(host).catch(noop);
    }
    hosts.set(hostId, host);
    router.flushSessions();
    // First, so that a session is stale before its request stops masking its state.
    options.onChange([...hosts.values()]);
    // A new connection starts with the requests that are still open.
    router.expireRequests(
      hostId,
      host.status === 'connecting' ? 'sent' : 'all'
    );
  }

  function startLink(host: Host) {
    updateHost(host.id, { status: 'connecting', failure: null });
    const link = startHostLink(device, {
      host,
      loadPairToken: () => hostStorage.loadPairToken(host.id),
      loadCursor: () => historyStorage.loadCursor(host.id),
      onConnected: ({ hostName }, { address, port }) =>
        updateHost(host.id, {
          status: 'connected',
          failure: null,
          label: hostName || address,
          address,
          port,
        }),
      storeEvents: events => router.routeEvents(host.id, events),
      onDisconnected: () => updateHost(host.id, { status: 'connecting' }),
      onOffline: failure => updateHost(host.id, { status: 'offline', failure }),
    });
    links.set(host.id, link);
  }

  function stopLink(hostId: string) {
    links.get(hostId)?.stop();
    links.delete(hostId);
    router.flushSessions();
    router.expireRequests(hostId, 'all');
  }

  return {
    isEnabled: () => isEnabled,
    getLink: (hostId: string) => links.get(hostId),
    retryLinks: () => links.forEach(link => link.retryNow()),

    hasDisconnectedHost: () =>
      [...hosts.values()].some(host => host.status !== 'connected'),

    /** Replaces a host that has the same id. */
    addHost(storedHost: StoredHost) {
      const host: Host = { ...storedHost, status: 'offline', failure: null };
      stopLink(host.id);
      hosts.set(host.id, host);
      if (isEnabled) startLink(host);
      else options.onChange([...hosts.values()]);
    },

    /** Returns the removed host. */
    removeHost(hostId: string): StoredHost | undefined {
      const host = hosts.get(hostId);
      stopLink(hostId);
      hosts.delete(hostId);
      options.onChange([...hosts.values()]);
      return host;
    },

    startLinks() {
      isEnabled = true;
      hosts.forEach(startLink);
    },

    stopLinks() {
      isEnabled = false;
      for (const hostId of hosts.keys()) {
        stopLink(hostId);
        updateHost(hostId, { status: 'offline', failure: null });
      }
    },
  };
}
