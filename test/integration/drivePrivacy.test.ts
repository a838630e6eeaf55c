// Location and motion are neither sent nor logged.

import { afterEach, expect, it, vi } from 'vitest';
import { WebSocket } from 'ws';

import { startSensorFeed } from '../../dev/simulator/sensorFeed';
import { startPairedPhone } from '../support/pairedRuntime';

afterEach(() => vi.restoreAllMocks());

/** Synchronous, so that no heartbeat from the bridge arrives and is answered. */
function driveThroughBend({ device, store }) {
  const feed = startSensorFeed(device, { speedKmh: 50 });
  device.clock.advanceTime(11_000);
  feed.setInput({ lateralG: 0.4 });
  device.clock.advanceTime(2000);
  expect(store.getState().drive.drivingConfirmed).toBe(true);
}

it('sends no frame to a connected computer during a drive', async () => {
  const { bridge, phone } = await startPairedPhone({ mode: 'auto' });
  const sendFrame = vi.spyOn(WebSocket.prototype, 'send');
  driveThroughBend(phone);
  expect(phone.getHost(bridge).status).toBe('connected');
  expect(sendFrame).not.toHaveBeenCalled();
});

it('logs nothing during a drive', async () => {
  const { phone } = await startPairedPhone({ mode: 'auto' });
  const logSpies = ['debug', 'info', 'log', 'warn', 'error'].map(level =>
    vi.spyOn(console, level)
  );
  driveThroughBend(phone);
  expect(logSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
});
