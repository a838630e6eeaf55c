import { once } from 'node:events';

import { HEARTBEAT_INTERVAL_MS, IDLE_TIMEOUT_MS } from '@nodkin/shared';
import { afterEach, expect, it, vi } from 'vitest';
import { WebSocket } from 'ws';

import { startBridge } from './inProcessBridge';

afterEach(() => vi.useRealTimers());

/** Resolves once each end has read what was sent before the call, or on close. */
function waitForRoundTrip({ socket, closed }) {
  socket.ping();
  return Promise.race([once(socket, 'pong'), closed]);
}

it('keeps a connection that carries only heartbeats', async () => {
  const { pairPhone } = await startBridge();
  vi.useFakeTimers();
  const phone = await pairPhone();
  await phone.waitForEvent('cursor');

  for (
    let elapsedMs = 0;
    elapsedMs < 2 * IDLE_TIMEOUT_MS;
    elapsedMs += HEARTBEAT_INTERVAL_MS
  ) {
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    // One for the bridge's heartbeat, and one for the phone's answer.
    await waitForRoundTrip(phone);
    await waitForRoundTrip(phone);
  }
  expect(phone.socket.readyState).toBe(WebSocket.OPEN);
});
