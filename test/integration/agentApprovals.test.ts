import { describe, expect, it } from 'vitest';

import { startSensorFeed } from '../../dev/simulator/sensorFeed';
import { REQUEST_BURST_GAP_MS } from '../../packages/mobile/src/config/agents';
import { selectBannerRequests } from '../../packages/mobile/src/store/agents/agentSelectors';
import { openConversation } from '../../packages/mobile/src/store/agents/agentsSlice';
import {
  dismissRequest,
  sendDecision,
} from '../../packages/mobile/src/store/agents/decisionThunks';
import {
  startBridge,
  startPairedPhone,
  waitUntil,
} from '../support/pairedRuntime';

async function startApprovals(options = {}) {
  const { bridge, phone, device } = await startPairedPhone(options);
  bridge.emitSession();
  return {
    bridge,
    phone,
    device,
    /** Returns the request as the store holds it. */
    async receiveRequest(fields = {}) {
      const { id } = bridge.emitRequest(fields);
      await phone.receiveEvents(bridge);
      return phone.getAgents().requests.find(request => request.id === id);
    },
    decide: ({ key }, decision) =>
      phone.store.dispatch(sendDecision(key, decision)),
    /** The third frame needs an acknowledgement, which follows any decision. */
    async listDecisions() {
      for (let index = 0; index < 3; index += 1)
        await phone.receiveEvents(bridge);
      return bridge.decisions;
    },
    async dropLink() {
      bridge.dropConnections();
      await phone.waitForStatus(bridge, 'connecting');
    },
    async restoreLink() {
      await device.clock.advanceTimeAsync(1000);
      await phone.receiveEvents(bridge);
    },
    getNotice: () => phone.store.getState().notices.latest,
    countChimes: () =>
      device.audio.playedSounds.filter(name => name === 'chime').length,
  };
}

describe('a decision', () => {
  it('shows as sent until the bridge confirms it', async () => {
    const app = await startApprovals({ confirmsDecisions: false });
    const request = await app.receiveRequest();
    app.decide(request, 'allow');
    expect(await app.listDecisions()).toEqual([
      { requestId: request.id, decision: 'allow' },
    ]);
    expect(app.phone.getAgents().requests).toMatchObject([{ isSent: true }]);

    app.bridge.resolveRequest(request.id, 'allowed');
    await app.phone.receiveEvents(app.bridge);
    expect(app.phone.getAgents().requests).toEqual([]);
    expect(await app.phone.loadRequestState(request)).toBe('allowed');
  });

  it('is sent only once', async () => {
    const app = await startApprovals({ confirmsDecisions: false });
    const request = await app.receiveRequest();
    app.decide(request, 'allow');
    app.decide(request, 'deny');
    expect(await app.listDecisions()).toHaveLength(1);
  });

  it('expires its request if the link drops before the confirmation', async () => {
    const app = await startApprovals({ confirmsDecisions: false });
    const request = await app.receiveRequest();
    app.decide(request, 'allow');
    await app.dropLink();
    await expect
      .poll(() => app.phone.loadRequestState(request))
      .toBe('expired');
  });

  it('is reported as unconfirmed if the link drops first', async () => {
    const app = await startApprovals({ confirmsDecisions: false });
    app.decide(await app.receiveRequest(), 'allow');
    await app.dropLink();
    expect(app.getNotice()).toEqual({
      text: 'Test computer did not confirm your answer. Check the request there.',
    });
  });

  it('is not reported if the link drops after the confirmation', async () => {
    const app = await startApprovals();
    app.decide(await app.receiveRequest(), 'allow');
    await waitUntil(() => app.phone.getAgents().requests.length === 0);
    await app.dropLink();
    expect(app.getNotice()).toBeNull();
  });

  it('is not reported as unconfirmed under the movement lock', async () => {
    const app = await startApprovals({
      mode: 'auto',
      confirmsDecisions: false,
    });
    expect(app.decide(await app.receiveRequest(), 'deny')).toBe(true);
    startSensorFeed(app.device, { speedKmh: 30 });
    await app.dropLink();
    expect(app.getNotice()).toBeNull();
  });

  it('is never queued for a later connection', async () => {
    const app = await startApprovals();
    const request = await app.receiveRequest();
    await app.dropLink();
    expect(app.decide(request, 'allow')).toBe(false);
    await app.restoreLink();
    expect(await app.listDecisions()).toEqual([]);
    expect(await app.phone.loadRequestState(request)).toBe('pending');
  });

  it('is refused for a request that is not actionable', async () => {
    const app = await startApprovals();
    app.decide(await app.receiveRequest({ actionable: false }), 'allow');
    expect(await app.listDecisions()).toEqual([]);
  });

  it('reaches the right computer when two use the same request id', async () => {
    const app = await startApprovals();
    const otherBridge = await startBridge();
    await app.phone.pairWith(otherBridge);
    await app.receiveRequest({ id: 'same' });
    otherBridge.emitRequest({ id: 'same', sessionId: 'other' });
    await app.phone.receiveEvents(otherBridge);
    app.decide(app.phone.getAgents().requests[1], 'allow');
    await waitUntil(() => otherBridge.decisions.length === 1);
    expect(await app.listDecisions()).toEqual([]);
  });

  it('is refused under the movement lock, whichever way it is made', async () => {
    const app = await startApprovals({ mode: 'auto' });
    const request = await app.receiveRequest();
    startSensorFeed(app.device, { speedKmh: 30 });
    app.decide(request, 'allow');
    app.decide(request, 'deny');
    app.phone.store.dispatch(dismissRequest(request.key));
    app.device.lifecycle.setState('background');
    expect(await app.listDecisions()).toEqual([]);
    expect(app.phone.select(selectBannerRequests)).toHaveLength(1);
  });

  it('to allow waits 3 s for a fix after a return to the app in Auto', async () => {
    const app = await startApprovals({ mode: 'auto' });
    app.device.lifecycle.setState('background');
    const request = await app.receiveRequest();
    app.device.lifecycle.setState('active');
    await app.device.clock.advanceTimeAsync(2900);
    expect(app.decide(request, 'allow')).toBe(false);
    await app.device.clock.advanceTimeAsync(400);
    expect(app.decide(request, 'allow')).toBe(true);
  });
});

describe('a pending request', () => {
  it('expires when the bridge reports a timeout', async () => {
    const app = await startApprovals();
    const request = await app.receiveRequest();
    app.bridge.emitTimeout(request.id);
    await app.phone.receiveEvents(app.bridge);
    expect(app.phone.getAgents().requests).toEqual([]);
    expect(await app.phone.loadRequestState(request)).toBe('expired');
  });

  it('goes away if it was answered while the link was down', async () => {
    const app = await startApprovals();
    const request = await app.receiveRequest();
    await app.dropLink();
    app.bridge.resolveRequest(request.id);
    await app.restoreLink();
    expect(app.phone.getAgents().requests).toEqual([]);
  });

  it('keeps its position when it goes back to the computer', async () => {
    const app = await startApprovals({ confirmsDecisions: false });
    const first = await app.receiveRequest({ expiresInMs: 25_000 });
    const second = await app.receiveRequest();
    app.decide(first, 'allow');
    await app.receiveRequest({
      id: first.id,
      createdAt: first.createdAt,
      actionable: false,
    });
    expect(app.phone.getAgents().requests).toMatchObject([
      { id: first.id, actionable: false, isSent: false, deadlineMs: null },
      { id: second.id },
    ]);
  });
});

it('keeps the oldest request first when its computer reconnects', async () => {
  const { bridge, phone, dropLink, restoreLink } = await startApprovals();
  const otherBridge = await startBridge();
  await phone.pairWith(otherBridge);
  bridge.emitRequest({ summary: 'older', createdAt: Date.now() - 60_000 });
  await phone.receiveEvents(bridge);
  otherBridge.emitRequest({ summary: 'newer', sessionId: 'other' });
  await expect.poll(() => phone.getAgents().requests.length).toBe(2);

  await dropLink();
  await restoreLink();
  expect(phone.getAgents().requests.map(({ summary }) => summary)).toEqual([
    'older',
    'newer',
  ]);
});

describe('leaving', () => {
  it('for the background denies only the request that the banner shows', async () => {
    const app = await startApprovals();
    const oldest = await app.receiveRequest();
    await app.receiveRequest();
    app.device.lifecycle.setState('background');
    expect(await app.listDecisions()).toEqual([
      { requestId: oldest.id, decision: 'deny' },
    ]);
  });

  it('does not include a system overlay', async () => {
    const app = await startApprovals();
    await app.receiveRequest();
    app.device.lifecycle.setState('inactive');
    expect(await app.listDecisions()).toEqual([]);
  });

  it('denies nothing while the request is pinned in its conversation', async () => {
    const app = await startApprovals();
    const request = await app.receiveRequest();
    app.phone.store.dispatch(openConversation(request.sessionId));
    app.device.lifecycle.setState('background');
    expect(await app.listDecisions()).toEqual([]);
  });

  it('does not deny a request that arrives in the background', async () => {
    const app = await startApprovals();
    app.device.lifecycle.setState('background');
    await app.receiveRequest();
    app.device.lifecycle.setState('active');
    expect(await app.listDecisions()).toEqual([]);
    expect(app.phone.select(selectBannerRequests)).toHaveLength(1);
  });
});

describe('alerts', () => {
  it('chime once for each burst of requests', async () => {
    const app = await startApprovals();
    for (let index = 0; index < 3; index += 1) await app.receiveRequest();
    expect(app.countChimes()).toBe(1);
    await app.device.clock.advanceTimeAsync(REQUEST_BURST_GAP_MS);
    await app.receiveRequest();
    expect(app.countChimes()).toBe(2);
  });

  it('do not repeat when a new connection sends a request again', async () => {
    const app = await startApprovals();
    await app.receiveRequest();
    await app.device.clock.advanceTimeAsync(REQUEST_BURST_GAP_MS);
    await app.dropLink();
    await app.restoreLink();
    expect(app.phone.getAgents().requests).toHaveLength(1);
    expect(app.countChimes()).toBe(1);
  });

  it('include a notification without the command, until the answer', async () => {
    const app = await startApprovals();
    const { notifier } = app.device;
    const request = await app.receiveRequest({ summary: 'cat secrets.txt' });
    expect(notifier.shown).toEqual([
      {
        id: 'input-needed',
        title: 'Input needed',
        body: 'Waiting for you in garden.',
      },
    ]);
    app.decide(request, 'deny');
    await expect.poll(() => notifier.cancelledIds).toEqual(['input-needed']);
  });

  it('say "Input needed" under the movement lock', async () => {
    const app = await startApprovals({ mode: 'auto' });
    startSensorFeed(app.device, { speedKmh: 30 });
    await app.receiveRequest();
    await app.receiveRequest();
    await app.device.clock.advanceTimeAsync(2000);
    expect(app.device.speech.spokenTexts).toEqual(['Input needed']);
  });

  it('say it once for a request, however often the car pulls away', async () => {
    const app = await startApprovals({ mode: 'auto' });
    await app.receiveRequest();
    const feed = startSensorFeed(app.device, { speedKmh: 0 });
    for (const speedKmh of [30, 0, 30]) {
      feed.setInput({ speedKmh });
      await app.device.clock.advanceTimeAsync(4000);
    }
    expect(app.device.speech.spokenTexts).toEqual(['Input needed']);
  });
});
