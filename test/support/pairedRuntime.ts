// The real store and services on a manual clock, paired with a stand-in bridge
// over a real socket.

import { expect, onTestFinished, vi } from 'vitest';

import { SESSION_UPDATE_INTERVAL_MS } from '../../packages/mobile/src/config/agents';
import { selectHost } from '../../packages/mobile/src/store/agents/agentSelectors';
import { pairHost } from '../../packages/mobile/src/store/agents/hostThunks';
import { startStandInBridge } from './standInBridge';
import { createTestDevice, startTestRuntime } from './testRuntime';

/** Waits for socket traffic. The manual clock does not move. */
export const waitUntil = condition =>
  vi.waitUntil(condition, { interval: 2, timeout: 60_000 });

export async function startBridge(options = {}) {
  const bridge = await startStandInBridge(options);
  onTestFinished(() => bridge.close());
  return bridge;
}

export async function startPhone(mode = 'code', device = createTestDevice()) {
  const runtime = await startTestRuntime({ mode }, device);
  onTestFinished(() => runtime.dispose());
  const { store, services } = runtime;
  const getAgents = () => store.getState().agents;
  const getHost = bridge => selectHost(store.getState(), bridge.bridgeId);
  const waitForStatus = (bridge, status) =>
    waitUntil(() => getHost(bridge)?.status === status);
  const submitCode = (bridge, code = bridge.code) =>
    store.dispatch(pairHost({ address: bridge.host, port: bridge.port }, code));

  async function pairWith(bridge) {
    expect(await submitCode(bridge)).toBeNull();
    await waitForStatus(bridge, 'connected');
  }

  /** Resolves once all that a stand-in has emitted is in SQLite and the store. */
  async function receiveEvents(bridge) {
    const { id, sessionId } = bridge.emitItem({ sessionId: 'delivery-marker' });
    await waitUntil(async () => {
      const page = await services.history.storage.loadItems(sessionId, {
        limit: 1,
      });
      return page.items[0]?.id === id;
    });
    await device.clock.advanceTimeAsync(SESSION_UPDATE_INTERVAL_MS);
  }

  /** Advances the clock with enough traffic to keep the link alive. */
  async function stayConnected(bridge, durationMs) {
    const endMs = device.clock.getMonotonicMs() + durationMs;
    while (endMs - device.clock.getMonotonicMs() > 13_000) {
      await device.clock.advanceTimeAsync(12_000);
      await receiveEvents(bridge);
    }
    await device.clock.advanceTimeAsync(endMs - device.clock.getMonotonicMs());
  }

  async function loadRequestState({ id, sessionId }) {
    const requests = await services.history.storage.loadRequests(sessionId);
    return requests.find(request => request.id === id)?.state;
  }

  await waitUntil(() => getAgents().areHostsLoaded);
  return {
    ...runtime,
    device,
    select: selector => selector(store.getState()),
    getAgents,
    getHost,
    waitForStatus,
    submitCode,
    pairWith,
    receiveEvents,
    stayConnected,
    loadRequestState,
  };
}

export async function startPairedPhone({
  mode = 'code',
  ...bridgeOptions
} = {}) {
  const bridge = await startBridge(bridgeOptions);
  const phone = await startPhone(mode);
  await phone.pairWith(bridge);
  return { bridge, phone, device: phone.device };
}
