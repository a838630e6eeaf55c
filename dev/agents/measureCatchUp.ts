// Catches the app's runtime up on a long transcript through the built bridge,
// and prints the longest turns of its event loop. They include sql.js, although
// a phone runs SQLite on another thread.

import { setImmediate } from 'node:timers/promises';

import { createWebSocketConnector } from '@nodkin/mobile/src/device/webSocketConnector';
import { saveSettings } from '@nodkin/mobile/src/services/settings/settingsStorage';
import { selectHasConnectedHost } from '@nodkin/mobile/src/store/agents/agentSelectors';
import { createRuntime } from '@nodkin/mobile/src/store/runtime';
import NodeWebSocket from 'ws';

import { createNodeDevice, openConnection } from '../history/nodeHistory';
import { ONBOARDED_SETTINGS } from '../standIns/onboardedSettings';
import { createBrowserClock } from '../web/device/browserClock';
import type { BridgeStatus } from './controlProtocol';
import { LAST_TEXT } from './writeLongTranscript';

export interface CatchUpMeasurement {
  longestHandshakeTurnMs: number;
  longestCatchUpTurnMs: number;
  totalMs: number;
}

async function measureLongestTurn(isFinished: () => boolean): Promise<number> {
  let longestMs = 0;
  while (!isFinished()) {
    const startMs = performance.now();
    const startUsage = process.cpuUsage();
    await setImmediate();
    const { user, system } = process.cpuUsage(startUsage);
    // Elapsed time includes other processes, and CPU time other threads.
    const turnMs = Math.min(
      performance.now() - startMs,
      (user + system) / 1000
    );
    longestMs = Math.max(longestMs, turnMs);
  }
  return longestMs;
}

const bridge = JSON.parse(process.argv[2] ?? '') as BridgeStatus;
const device = {
  ...createNodeDevice(await openConnection()),
  clock: createBrowserClock(),
  sockets: createWebSocketConnector(
    url => new NodeWebSocket(url) as unknown as WebSocket
  ),
};
await saveSettings(device.settingsStore, {
  mode: 'code',
  ...ONBOARDED_SETTINGS,
});
const { ready, services, store } = createRuntime(device);
await ready;
await services.history.storage.loadLiveSessions();

let isCaughtUp = false;
services.history.storage.subscribe(changes => {
  isCaughtUp ||= changes.some(({ items }) =>
    items.some(item => item.text === LAST_TEXT)
  );
});
const startMs = performance.now();
const endpoint = { address: bridge.host, port: bridge.port };
void services.agents.pairHost(endpoint, bridge.code);
const measurement: CatchUpMeasurement = {
  longestHandshakeTurnMs: await measureLongestTurn(() =>
    selectHasConnectedHost(store.getState())
  ),
  longestCatchUpTurnMs: await measureLongestTurn(() => isCaughtUp),
  totalMs: performance.now() - startMs,
};
process.stdout.write(JSON.stringify(measurement), () => process.exit());
