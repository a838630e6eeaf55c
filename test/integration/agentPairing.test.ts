import { describe, expect, it } from 'vitest';

import { CONNECT_TIMEOUT_MS } from '../../packages/mobile/src/config/agents';
import { removeHost } from '../../packages/mobile/src/store/agents/hostThunks';
import { updateSettings } from '../../packages/mobile/src/store/settings/settingsSlice';
import {
  startBridge,
  startPairedPhone,
  startPhone,
  waitUntil,
} from '../support/pairedRuntime';
import { createTestDevice } from '../support/testRuntime';

/** Sockets that neither open nor fail, like an address that drops packets. */
function createSilentSockets() {
  const sockets = {
    openCount: 0,
    openSocket() {
      sockets.openCount += 1;
      return { sendFrame() {}, close: () => (sockets.openCount = 0) };
    },
  };
  return sockets;
}

describe('pairing', () => {
  it('refuses a wrong code and stores no host', async () => {
    const bridge = await startBridge();
    const phone = await startPhone();
    const wrongCode = bridge.code === '000000' ? '000001' : '000000';
    expect(await phone.submitCode(bridge, wrongCode)).toBe('wrong_code');
    expect(phone.getAgents().hosts).toEqual([]);
    expect(phone.device.secureStore.entries.size).toBe(0);
  });

  it('keeps the pairToken in the secure store only', async () => {
    const { phone, device } = await startPairedPhone();
    const [pairToken] = device.secureStore.entries.values();
    const otherData = JSON.stringify([
      ...device.settingsStore.entries,
      phone.store.getState(),
    ]);
    expect(pairToken).toMatch(/^[\da-f]{64}$/);
    expect(otherData).not.toContain(pairToken);
  });

  it('asks for the local network and notifications at the first pairing', async () => {
    const phone = await startPhone();
    const { statuses } = phone.device.permissions;
    expect(statuses.notifications).toBe('undetermined');
    expect(statuses.localNetwork).toBe('undetermined');
    await phone.pairWith(await startBridge());
    expect(statuses.notifications).toBe('granted');
    expect(statuses.localNetwork).toBe('granted');
  });

  it('reports a refused local network permission', async () => {
    const phone = await startPhone();
    phone.device.permissions.promptAnswers.localNetwork = 'denied';
    expect(await phone.submitCode(await startBridge())).toBe(
      'permission_denied'
    );
  });

  it.each([
    ['unreachable', { ipAddress: '127.0.0.9', subnetMask: '255.255.255.0' }],
    ['different_network', { ipAddress: '10.0.0.9', subnetMask: '255.0.0.0' }],
    ['no_wifi', null],
  ])('explains a bridge that does not answer as %s', async (failure, wifi) => {
    const bridge = await startBridge();
    const phone = await startPhone();
    await bridge.close();
    phone.device.wifi.setState(wifi);
    expect(await phone.submitCode(bridge)).toBe(failure);
  });

  it('pairs over a hotspot, where the phone reports no Wi-Fi', async () => {
    const phone = await startPhone();
    phone.device.wifi.setState(null);
    expect(await phone.submitCode(await startBridge())).toBeNull();
  });

  it('times out on an address that never answers', async () => {
    const sockets = createSilentSockets();
    const phone = await startPhone('code', createTestDevice({ sockets }));
    const result = phone.submitCode(await startBridge());
    await waitUntil(() => sockets.openCount === 1);
    await phone.device.clock.advanceTimeAsync(CONNECT_TIMEOUT_MS);
    expect(await result).toBe('unreachable');
    expect(sockets.openCount).toBe(0);
  });

  it.each(['standby', 'drive'])('opens no socket in %s', async mode => {
    const phone = await startPhone(mode);
    expect(await phone.submitCode(await startBridge())).toBe('cancelled');
    expect(phone.device.sockets.attemptedUrls).toEqual([]);
  });

  it('closes the pairing socket when the mode changes to StandBy', async () => {
    const sockets = createSilentSockets();
    const phone = await startPhone('code', createTestDevice({ sockets }));
    const result = phone.submitCode(await startBridge());
    await waitUntil(() => sockets.openCount === 1);
    phone.store.dispatch(updateSettings({ mode: 'standby' }));
    expect(await result).toBe('cancelled');
    expect(sockets.openCount).toBe(0);
  });

  it('reports a pairing that cannot be saved, and lists no host', async () => {
    const phone = await startPhone();
    phone.device.secureStore.setItem = () => Promise.reject(new Error('full'));
    expect(await phone.submitCode(await startBridge())).toBe('storage_failed');
    expect(phone.getAgents().hosts).toEqual([]);
  });
});

describe('stored hosts', () => {
  it('reconnects after a relaunch without a code', async () => {
    const { bridge, phone, device } = await startPairedPhone();
    await phone.dispose();
    const relaunched = await startPhone('code', device);
    await relaunched.waitForStatus(bridge, 'connected');
    expect(relaunched.getHost(bridge).label).toBe('Test computer');
  });

  it('loads the other hosts when one record is damaged', async () => {
    const { phone, device } = await startPairedPhone();
    await phone.dispose();
    await device.settingsStore.setItem('host.v1.damaged', '{"id":');
    const relaunched = await startPhone('code', device);
    expect(relaunched.getAgents().hosts).toHaveLength(1);
    expect(device.settingsStore.entries.has('host.v1.damaged')).toBe(true);
  });

  it('deletes a token that outlived an uninstall', async () => {
    const { phone, device } = await startPairedPhone();
    await phone.dispose();
    device.settingsStore.entries.clear();
    await startPhone('code', device);
    expect(device.secureStore.entries.size).toBe(0);
  });
});

describe('removing a host', () => {
  async function removeActiveHost() {
    const { bridge, phone } = await startPairedPhone();
    const session = bridge.emitSession();
    bridge.emitItem();
    bridge.emitRequest();
    await phone.receiveEvents(bridge);
    await phone.store.dispatch(removeHost(bridge.bridgeId));
    return { phone, session };
  }

  it('keeps its history', async () => {
    const { phone, session } = await removeActiveHost();

    const { storage } = phone.services.history;
    const { items } = await storage.loadItems(session.id, { limit: 10 });
    expect(items).toHaveLength(1);
  });

  it('removes it from the store', async () => {
    const { phone } = await removeActiveHost();

    expect(phone.getAgents()).toMatchObject({
      hosts: [],
      sessions: [],
      requests: [],
    });
  });

  it('deletes its stored pairing', async () => {
    const { phone } = await removeActiveHost();

    expect(await phone.services.agents.hostStorage.loadHosts()).toEqual([]);
    expect(phone.device.secureStore.entries.size).toBe(0);
  });

  it('closes its socket', async () => {
    const { phone } = await removeActiveHost();

    expect(phone.device.sockets.countOpenSockets()).toBe(0);
  });
});
