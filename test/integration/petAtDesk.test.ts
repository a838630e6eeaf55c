// The pet acts out what a stand-in bridge reports over a real socket.

import { expect, it } from 'vitest';

import { startSensorFeed } from '../../dev/simulator/sensorFeed';
import { WORK_CLIPS } from '../../packages/mobile/src/buddies/sharedClips/deskClips';
import { MINUTE_MS } from '../../packages/mobile/src/config/units';
import {
  chooseSleepTimer,
  playSoundscape,
} from '../../packages/mobile/src/store/sound/soundThunks';
import { startPairedPhone } from '../support/pairedRuntime';
import { observePet } from '../support/petRuntime';

async function startDesk(mode = 'code') {
  const { bridge, phone, device } = await startPairedPhone({ mode });
  return {
    ...observePet(phone),
    bridge,
    phone,
    advanceTime: device.clock.advanceTimeAsync,
    async emitState(state, id = 'first') {
      bridge.emitSession({ id, state });
      await phone.receiveEvents(bridge);
    },
  };
}

it.each(['thinking', 'typing', 'reading', 'testing'])(
  'acts out %s with its props',
  async state => {
    const desk = await startDesk();
    await desk.emitState(state);
    expect(desk.getPresentation().props).toBe(WORK_CLIPS[state].props);
  }
);

it('acts the most urgent of several sessions', async () => {
  const desk = await startDesk();
  await desk.emitState('testing');
  await desk.emitState('typing', 'second');
  await desk.advanceTime(2000);
  expect(desk.getPresentation().caption).toBe('Running tests');
});

it('acts each state for at least a second', async () => {
  const desk = await startDesk();
  await desk.emitState('typing');
  await desk.emitState('reading');
  await desk.advanceTime(2000);
  const getStartMs = text =>
    desk.presentations.find(({ description }) => description === text).timeMs;
  expect(getStartMs('reading') - getStartMs('typing')).toBeGreaterThanOrEqual(
    1000
  );
});

it('fades one prop out before it shows the next', async () => {
  const desk = await startDesk();
  await desk.emitState('typing');
  await desk.emitState('reading');
  await desk.advanceTime(2000);
  const presences = desk.presentations.map(
    ({ sequence }) => sequence.steps[0].pose.propPresence
  );
  expect(presences).toEqual([1, 0, 1]);
});

it.each([
  ['done', 'All done!'],
  ['error', 'Something broke'],
])('acts %s once, then rests', async (state, caption) => {
  const desk = await startDesk();
  await desk.emitState('typing');
  await desk.emitState(state);
  expect(desk.getPresentation().caption).toBe(caption);
  await desk.advanceTime(5000);
  expect(desk.getPresentation().description).toBe('resting');
});

it('stops celebrating to ask for approval', async () => {
  const desk = await startDesk();
  await desk.emitState('typing');
  await desk.emitState('done');
  desk.bridge.emitRequest({ sessionId: 'first' });
  await desk.phone.receiveEvents(desk.bridge);
  expect(desk.getPresentation().caption).toBe('Input needed');
});

it('presents nothing new for twenty agents in the same state', async () => {
  const desk = await startDesk();
  for (let index = 0; index < 20; index += 1)
    await desk.emitState('typing', `session-${index}`);
  expect(desk.presentations).toHaveLength(1);
});

it('drops a pastime for an agent', async () => {
  const desk = await startDesk();
  await desk.phone.stayConnected(desk.bridge, 95_000);
  expect(desk.getPresentation().pastimeId).toBeDefined();
  await desk.emitState('thinking');
  expect(desk.getPresentation()).toMatchObject({
    pastimeId: undefined,
    description: 'thinking',
  });
});

it('wakes for an agent, without a sound', async () => {
  const desk = await startDesk();
  await desk.phone.stayConnected(desk.bridge, 11 * MINUTE_MS);
  await desk.emitState('thinking');
  expect(desk.getPresentation().description).toBe('waking up');
  expect(desk.voiceCues).toEqual([]);
});

it('does not wake for an agent while a sleep timer runs', async () => {
  const desk = await startDesk();
  desk.phone.store.dispatch(chooseSleepTimer(30));
  desk.phone.store.dispatch(playSoundscape('rain'));
  await desk.phone.stayConnected(desk.bridge, 11 * MINUTE_MS);
  await desk.emitState('thinking');
  expect(desk.getPresentation().description).toBe('dozing');
});

it('wakes in a stopped car to ask for approval', async () => {
  const desk = await startDesk('auto');
  const feed = startSensorFeed(desk.phone.device, { speedKmh: 30 });
  await desk.phone.stayConnected(desk.bridge, 12_000);
  feed.setInput({ speedKmh: 0 });
  await desk.phone.receiveEvents(desk.bridge);
  await desk.phone.stayConnected(desk.bridge, 70_000);
  expect(desk.getPresentation().caption).toBe('Dozing');

  desk.bridge.emitRequest();
  await desk.phone.receiveEvents(desk.bridge);
  await desk.advanceTime(4000);
  expect(desk.getPresentation().caption).toBe('Input needed');
});
