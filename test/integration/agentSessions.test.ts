import { describe, expect, it } from 'vitest';

import { MINUTE_MS } from '../../packages/mobile/src/config/units';
import {
  selectBannerRequests,
  selectFollowedSessions,
  selectHasActiveSession,
  selectLatestOutcome,
  selectUrgentWorkState,
} from '../../packages/mobile/src/store/agents/agentSelectors';
import { setSessionFollowed } from '../../packages/mobile/src/store/agents/hostThunks';
import { observeStore } from '../../packages/mobile/src/store/observeStore';
import {
  startPairedPhone,
  startPhone,
  waitUntil,
} from '../support/pairedRuntime';

async function startWithSessions(...sessions) {
  const setup = await startPairedPhone();
  sessions.forEach(session => setup.bridge.emitSession(session));
  await setup.phone.receiveEvents(setup.bridge);
  return setup;
}

describe('live sessions', () => {
  it('stay active until they have been silent for 30 minutes', async () => {
    const { bridge, phone } = await startWithSessions({
      ageMs: 29 * MINUTE_MS,
    });
    await phone.stayConnected(bridge, 55_000);
    expect(phone.select(selectHasActiveSession)).toBe(true);
    await phone.stayConnected(bridge, 5000);
    expect(phone.getAgents().sessions).toEqual([]);
  });

  it('keep a finished bubble in the same position', async () => {
    const { bridge, phone } = await startWithSessions({ id: 'b' }, { id: 'a' });
    bridge.emitSession({ id: 'b', state: 'done' });
    await phone.receiveEvents(bridge);
    expect(phone.getAgents().sessions).toMatchObject([
      { id: 'b', state: 'done' },
      { id: 'a' },
    ]);
  });

  it('do not count a finished bubble as active', async () => {
    const { phone } = await startWithSessions({
      state: 'done',
      ageMs: 9 * MINUTE_MS,
    });

    expect(phone.getAgents().sessions).toHaveLength(1);
    expect(phone.select(selectHasActiveSession)).toBe(false);
  });

  it('keep a finished bubble for 10 minutes', async () => {
    const { bridge, phone } = await startWithSessions({
      state: 'done',
      ageMs: 8 * MINUTE_MS,
    });

    await phone.stayConnected(bridge, 115_000);
    expect(phone.getAgents().sessions).toMatchObject([{ ageMin: 9 }]);
    await phone.stayConnected(bridge, 5000);
    expect(phone.getAgents().sessions).toEqual([]);
  });

  it('do not age when the date changes', async () => {
    const { bridge, phone, device } = await startWithSessions({});
    device.clock.shiftEpoch(120 * MINUTE_MS);
    await phone.stayConnected(bridge, 10_000);
    expect(phone.getAgents().sessions).toMatchObject([{ ageMin: 0 }]);
  });

  it('do not include old sessions from a catch-up', async () => {
    const { phone } = await startWithSessions(
      { id: 'silent', state: 'typing', ageMs: 31 * MINUTE_MS },
      { id: 'finished', state: 'done', ageMs: 11 * MINUTE_MS }
    );
    expect(phone.getAgents().sessions).toEqual([]);
  });

  it('have a token rate only with a figure and a running turn', async () => {
    const { phone } = await startWithSessions(
      { id: 'running', state: 'testing', tokPerSec: 42 },
      { id: 'no figure', state: 'typing', tokPerSec: 0 },
      { id: 'no turn', state: 'done', tokPerSec: 42 }
    );
    const rates = phone.getAgents().sessions.map(({ tokPerSec }) => tokPerSec);
    expect(rates).toEqual([42, null, null]);
  });

  it('show their last state, greyed, after a relaunch with the host down', async () => {
    const { bridge, phone, device } = await startWithSessions({
      state: 'reading',
    });
    await phone.dispose();
    await bridge.close();
    const relaunched = await startPhone('code', device);
    await expect
      .poll(() => relaunched.getAgents().sessions)
      .toMatchObject([{ state: 'reading', isStale: true }]);
  });

  it('reach the store twice a second at 1,000 events a second', async () => {
    const { bridge, phone, device } = await startWithSessions();
    const { storage } = phone.services.history;
    let updateCount = -1;
    observeStore(
      phone.store,
      state => state.agents,
      () => (updateCount += 1)
    );
    for (let tokPerSec = 1; tokPerSec <= 100; tokPerSec += 1) {
      for (let index = 0; index < 20; index += 1) {
        bridge.emitSession({
          id: `s${index}`,
          tokPerSec,
          updatedAt: tokPerSec,
        });
      }
      await waitUntil(
        async () => (await storage.loadSession('s19'))?.tokPerSec === tokPerSec
      );
      device.clock.advanceTime(20);
    }
    expect(updateCount).toBe(5);
    expect(phone.getAgents().sessions.at(-1).tokPerSec).toBe(100);
  });
});

describe('what the pet acts', () => {
  it('is the most urgent state of all sessions', async () => {
    const { bridge, phone } = await startWithSessions({ state: 'idle' });
    expect(phone.select(selectUrgentWorkState)).toBeNull();
    const states = [
      'thinking',
      'reading',
      'typing',
      'testing',
      'waiting_approval',
    ];
    for (const state of states) {
      bridge.emitSession({ id: state, state });
      await phone.receiveEvents(bridge);
      expect(phone.select(selectUrgentWorkState)).toBe(state);
    }
  });

  it.each(['done', 'error'])('includes %s once', async state => {
    const { bridge, phone } = await startWithSessions({ state });
    const outcome = phone.select(selectLatestOutcome);
    bridge.emitSession({ state });
    await phone.receiveEvents(bridge);
    expect(outcome).toEqual({ state });
    expect(phone.select(selectLatestOutcome)).toBe(outcome);
  });

  it('excludes a session that finished while the phone was away', async () => {
    const { phone } = await startWithSessions({
      state: 'done',
      ageMs: MINUTE_MS,
    });
    expect(phone.getAgents().sessions).toHaveLength(1);
    expect(phone.select(selectLatestOutcome)).toBeNull();
  });
});

describe('an unfollowed session', () => {
  async function startWithUnfollowedSession() {
    const setup = await startWithSessions({ id: 'hidden', state: 'typing' });
    setup.phone.store.dispatch(setSessionFollowed('hidden', false));
    return setup;
  }

  it('has no bubble and does not move the pet', async () => {
    const { bridge, phone } = await startWithUnfollowedSession();
    expect(phone.select(selectFollowedSessions)).toEqual([]);
    expect(phone.select(selectUrgentWorkState)).toBeNull();
    bridge.emitSession({ id: 'hidden', state: 'done' });
    await phone.receiveEvents(bridge);
    expect(phone.select(selectLatestOutcome)).toBeNull();
  });

  it('still shows its approvals', async () => {
    const { bridge, phone } = await startWithUnfollowedSession();
    bridge.emitRequest({ sessionId: 'hidden' });
    await phone.receiveEvents(bridge);
    expect(phone.select(selectBannerRequests)).toHaveLength(1);
    expect(phone.select(selectUrgentWorkState)).toBe('waiting_approval');
  });

  it('stays unfollowed after a relaunch', async () => {
    const { phone, device } = await startWithUnfollowedSession();
    await phone.dispose();
    const relaunched = await startPhone('code', device);
    await waitUntil(() => relaunched.getAgents().sessions.length === 1);
    expect(relaunched.select(selectFollowedSessions)).toEqual([]);
  });
});
