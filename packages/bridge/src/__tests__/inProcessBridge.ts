// Starts createBridge() on loopback in a temporary home, for the current test.

import { onTestFinished } from 'vitest';

import { createTestHome } from '../../testing/testHome';
import { connectPhone } from '../../testing/testPhone';
import { createBridge } from '../createBridge';

export const HOUR_MS = 3_600_000;

export async function startBridge(home = createTestHome()) {
  const bridge = createBridge({
    environment: home,
    host: '127.0.0.1',
    port: 0,
    isDiscoverable: false,
    onNotice: () => {},
  });
  const { port } = await bridge.start();
  onTestFinished(bridge.stop);
  const address = `127.0.0.1:${port}`;
  const pairPhone = () =>
    connectPhone(address, { code: bridge.renewPairingCode() });
  return { ...bridge, home, port, address, pairPhone };
}

export async function listTextsUntil(phone, lastText) {
  await phone.waitForEvent('item', { text: lastText });
  return phone.listEvents('item').map(item => item.text);
}
