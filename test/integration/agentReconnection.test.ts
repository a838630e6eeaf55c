import { IDLE_TIMEOUT_MS } from '@nodkin/shared';
import { describe, expect, it } from 'vitest';

import { REFETCH_DELAY_MS } from '../../packages/mobile/src/config/agents';
import { selectUrgentWorkState } from '../../packages/mobile/src/store/agents/agentSelectors';
import { updateSettings } from '../../packages/mobile/src/store/settings/settingsSlice';
import {
  startBridge,
  startPairedPhone,
  startPhone,
  waitUntil,
} from '../support/pairedRuntime';
import { observePet } from '../support/petRuntime';

/** Drops the link, and fails each later attempt at once until restored. */
async function cutNetwork({ bridge, phone, device }) {
  const { openSocket } = device.sockets;
  const startMs = device.clock.getMonotonicMs();
  const attemptTimesSec = [];
  device.sockets.openSocket = (_url, handlers) => {
    attemptTimesSec.push((device.clock.getMonotonicMs() - startMs) / 1000);
    queueMicrotask(handlers.onClose);
    return { sendFrame() {}, close() {} };
  };
  bridge.dropConnections();
  await phone.waitForStatus(bridge, 'connecting');
  return {
    attemptTimesSec,
    restoreNetwork: () => Object.assign(device.sockets, { openSocket }),
  };
}

async function goOffline(setup) {
  const network = await cutNetwork(setup);
  await setup.device.clock.advanceTimeAsync(7000);
  expect(setup.phone.getHost(setup.bridge).status).toBe('offline');
  network.restoreNetwork();
}

describe('a lost connection', () => {
  it('is retried after 1, 2, 4, 8 and 16 s, then every 30 s', async () => {
    const setup = await startPairedPhone();
    const { attemptTimesSec } = await cutNetwork(setup);
    await setup.device.clock.advanceTimeAsync(125_000);
    expect(attemptTimesSec).toEqual([1, 3, 7, 15, 31, 61, 91, 121]);
  });

  it('shows the host offline at the third failure', async () => {
    const setup = await startPairedPhone();
    const { bridge, phone, device } = setup;
    await cutNetwork(setup);
    await device.clock.advanceTimeAsync(6999);
    expect(phone.getHost(bridge).status).toBe('connecting');
    await device.clock.advanceTimeAsync(1);
    expect(phone.getHost(bridge).status).toBe('offline');
  });

  it('keeps the last state greyed once offline, and the pet stops acting it', async () => {
    const setup = await startPairedPhone();
    const { bridge, phone } = setup;
    bridge.emitSession({ state: 'typing' });
    await phone.receiveEvents(bridge);
    await goOffline(setup);
    expect(phone.getAgents().sessions).toMatchObject([
      { state: 'typing', isStale: true },
    ]);
    expect(phone.select(selectUrgentWorkState)).toBeNull();
  });

  it('lets the pet rest at once when a request expires with its host', async () => {
    const setup = await startPairedPhone();
    const { bridge, phone } = setup;
    bridge.emitSession({ state: 'typing' });
    bridge.emitRequest();
    await phone.receiveEvents(bridge);
    const { presentations } = observePet(phone);
    await goOffline(setup);
    expect(presentations[0].description).toBe('resting');
  });

  it('expires pending requests once offline', async () => {
    const setup = await startPairedPhone();
    const { bridge, phone } = setup;
    bridge.emitSession();
    const request = bridge.emitRequest();
    await phone.receiveEvents(bridge);
    await goOffline(setup);
    expect(phone.getAgents().requests).toEqual([]);
    expect(await phone.loadRequestState(request)).toBe('expired');
  });

  it('is detected from silence, as when a laptop sleeps', async () => {
    const { bridge, phone, device } = await startPairedPhone();
    await phone.stayConnected(bridge, 4 * IDLE_TIMEOUT_MS);
    expect(phone.getHost(bridge).status).toBe('connected');
    device.clock.advanceTime(IDLE_TIMEOUT_MS);
    expect(phone.getHost(bridge).status).toBe('connecting');
  });

  it('is retried at once when Wi-Fi returns', async () => {
    const setup = await startPairedPhone();
    const { bridge, phone, device } = setup;
    device.wifi.setState(null);
    await goOffline(setup);
    device.wifi.setState({ ipAddress: '127.0.0.1', subnetMask: null });
    await expect.poll(() => phone.getHost(bridge).status).toBe('connected');
  });

  it('is retried at once when the app returns', async () => {
    const setup = await startPairedPhone();
    const { bridge, phone, device } = setup;
    device.lifecycle.setState('background');
    await goOffline(setup);
    device.lifecycle.setState('active');
    await expect.poll(() => phone.getHost(bridge).status).toBe('connected');
  });

  it('leaves the other computers connected', async () => {
    const setup = await startPairedPhone();
    const { phone } = setup;
    const otherBridge = await startBridge();
    await phone.pairWith(otherBridge);
    otherBridge.emitSession({ id: 'other', state: 'testing' });
    await phone.receiveEvents(otherBridge);
    await goOffline(setup);
    expect(phone.getHost(otherBridge).status).toBe('connected');
    expect(phone.select(selectUrgentWorkState)).toBe('testing');
  });

  it('keeps the token of a host that says the phone is not paired', async () => {
    const { bridge, phone, device } = await startPairedPhone();
    bridge.revokePairings();
    await waitUntil(async () => {
      await device.clock.advanceTimeAsync(200);
      return phone.getHost(bridge).failure === 'not_paired';
    });
    expect(device.secureStore.entries.size).toBe(1);
  });
});

describe('a host whose address changed', () => {
  const announceBridge = (device, { host, port }, bridgeId) =>
    device.discovery.setState([
      { name: 'Desk', address: host, port, bridgeId },
    ]);

  it('is found again by its identity, and the address is stored', async () => {
    const { bridge, phone, device } = await startPairedPhone();
    await bridge.close();
    await bridge.listen(0);
    await phone.waitForStatus(bridge, 'connecting');
    announceBridge(device, bridge, bridge.bridgeId);
    await phone.waitForStatus(bridge, 'connected');
    expect(await phone.services.agents.hostStorage.loadHosts()).toMatchObject([
      { id: bridge.bridgeId, port: bridge.port },
    ]);
    expect(device.discovery.listeners.size).toBe(0);
  });

  it('is not displaced by another computer that announces its identity', async () => {
    const setup = await startPairedPhone();
    const { bridge, phone, device } = setup;
    const otherBridge = await startBridge();
    await goOffline(setup);
    announceBridge(device, otherBridge, bridge.bridgeId);
    await waitUntil(async () => {
      await device.clock.advanceTimeAsync(200);
      return phone.getHost(bridge).status === 'connected';
    });
    expect(device.sockets.attemptedUrls).toContain(
      `ws://${otherBridge.address}`
    );
    expect(phone.getHost(bridge).port).toBe(bridge.port);
  });
});

describe('enabling and disabling the link', () => {
  it.each(['standby', 'drive'])(
    'closes the socket in %s, and expires requests without a decision',
    async mode => {
      const { bridge, phone } = await startPairedPhone();
      bridge.emitSession();
      const request = bridge.emitRequest();
      await phone.receiveEvents(bridge);
      phone.store.dispatch(updateSettings({ mode }));
      await waitUntil(() => bridge.getConnectionCount() === 0);
      expect(await phone.loadRequestState(request)).toBe('expired');
      expect(bridge.decisions).toEqual([]);
    }
  );

  it('keeps the same socket between Code and Auto, and in the background', async () => {
    const { bridge, phone, device } = await startPairedPhone();
    const attemptCount = device.sockets.attemptedUrls.length;
    phone.store.dispatch(updateSettings({ mode: 'auto' }));
    device.lifecycle.setState('background');
    await phone.receiveEvents(bridge);
    expect(device.sockets.attemptedUrls).toHaveLength(attemptCount);
  });

  it('leaves no timer, listener or socket behind', async () => {
    const bridge = await startBridge();
    const phone = await startPhone('standby');
    const { device } = phone;
    async function setMode(mode) {
      phone.store.dispatch(updateSettings({ mode }));
      await device.clock.advanceTimeAsync(0);
    }
    const countResources = () => ({
      timers: device.clock.countTimers(),
      sockets: device.sockets.countOpenSockets(),
      listeners: [device.wifi, device.discovery, device.lifecycle].map(
        source => source.listeners.size
      ),
    });
    const expected = countResources();
    await setMode('code');
    await phone.pairWith(bridge);
    bridge.emitSession({ state: 'idle' });
    await phone.receiveEvents(bridge);
    for (const mode of ['standby', 'code', 'auto', 'drive', 'standby']) {
      await setMode(mode);
    }
    expect(countResources()).toEqual(expected);
  });
});

describe('a full disk', () => {
  it('loses no item: the bridge sends them again once there is space', async () => {
    const { bridge, phone, device } = await startPairedPhone();
    const { hooks } = device.sqlite;
    const { beforeStatement } = hooks;
    hooks.beforeStatement = () => {
      throw new Error('database or disk is full');
    };
    const session = bridge.emitSession();
    const item = bridge.emitItem();
    bridge.emitRequest();
    await waitUntil(() => phone.getAgents().requests.length === 1);

    hooks.beforeStatement = beforeStatement;
    await phone.stayConnected(bridge, REFETCH_DELAY_MS - 1000);
    const storedItem = await waitUntil(async () => {
      bridge.sendHeartbeat();
      await device.clock.advanceTimeAsync(200);
      const { storage } = phone.services.history;
      return (await storage.loadItems(session.id, { limit: 1 })).items[0];
    });
    expect(storedItem.id).toBe(item.id);
  });
});
