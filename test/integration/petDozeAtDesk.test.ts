// How agents' activity, over a real socket, affects the idle doze.

import { expect, it } from 'vitest';

import { MINUTE_MS } from '../../packages/mobile/src/config/units';
import { selectIsPetDozing } from '../../packages/mobile/src/store/pet/petSlice';
import {
  chooseSleepTimer,
  playSoundscape,
} from '../../packages/mobile/src/store/sound/soundThunks';
import { startPairedPhone } from '../support/pairedRuntime';

it('dozes 10 minutes after the agent stops working', async () => {
  const { bridge, phone } = await startPairedPhone();
  bridge.emitSession({ state: 'typing' });
  await phone.stayConnected(bridge, 2 * MINUTE_MS);
  bridge.emitSession({ state: 'idle' });
  await phone.receiveEvents(bridge);

  await phone.stayConnected(bridge, 9.9 * MINUTE_MS);
  expect(phone.select(selectIsPetDozing)).toBe(false);
  await phone.stayConnected(bridge, 0.2 * MINUTE_MS);
  expect(phone.select(selectIsPetDozing)).toBe(true);
});

it.each([
  [null, false],
  [30, true],
])(
  'with the sleep timer at %s, dozing after an agent finishes is %s',
  async (sleepTimerMin, expected) => {
    const { bridge, phone } = await startPairedPhone();
    phone.store.dispatch(chooseSleepTimer(sleepTimerMin));
    phone.store.dispatch(playSoundscape('rain'));
    await phone.stayConnected(bridge, 11 * MINUTE_MS);
    expect(phone.select(selectIsPetDozing)).toBe(true);

    bridge.emitSession({ state: 'done' });
    await phone.receiveEvents(bridge);
    expect(phone.select(selectIsPetDozing)).toBe(expected);
  }
);
