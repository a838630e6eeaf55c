// The phone's real link and SQLite against the built bridge, on a bad network.

import { expect, it, onTestFinished } from 'vitest';

import { createSeededRandom } from '../../dev/standIns/seededRandom';
import {
  createScriptedSession,
  spawnBridge,
} from '../../packages/bridge/testing';
import { createTestHome } from '../../packages/bridge/testing/testHome';
import { selectHasConnectedHost } from '../../packages/mobile/src/store/agents/agentSelectors';
import { startPhone, waitUntil } from '../support/pairedRuntime';

const CUT_COUNT = 100;
const ITEMS_PER_CUT = 100;
/** Fewer than a handshake and the frames of ITEMS_PER_CUT items take. */
const MAX_FRAMES_BEFORE_CUT = 4;

/** Cuts the socket when `remainingFrameCount` more frames have arrived. */
function installSocketCutter(sockets) {
  const { openSocket } = sockets;
  const cutter = { remainingFrameCount: Infinity, cutCount: 0 };
  sockets.openSocket = (url, handlers) => {
    const socket = openSocket(url, {
      ...handlers,
      onFrame(frame) {
        cutter.remainingFrameCount -= 1;
        if (cutter.remainingFrameCount >= 0) return handlers.onFrame(frame);
        cutter.remainingFrameCount = Infinity;
        cutter.cutCount += 1;
        socket.close();
        handlers.onClose();
      },
    });
    return socket;
  };
  return cutter;
}

/** Each batch ends the tool runs of the one before, so statuses cross the cuts. */
function createItemWriter(session, getRandom) {
  const expectedItems = [];
  let results = [];

  function finishTools() {
    session.writeLines(results.flatMap(buildResult => buildResult()));
    results = [];
  }

  function buildItem() {
    const text = `item ${expectedItems.length}`;
    const kind = ['prompt', 'reply', 'tool'][Math.floor(getRandom() * 3)];
    const finalStatus = getRandom() < 0.3 ? 'failed' : 'ok';
    const { lines } = session;
    expectedItems.push([kind, text, kind === 'tool' ? finalStatus : null]);
    if (kind === 'prompt') return lines.buildPrompt(text);
    if (kind === 'reply') return lines.buildReply(text);
    results.push(() => lines.buildToolResult(text, finalStatus === 'failed'));
    return lines.buildToolCall(text, 'Bash', { command: text });
  }

  function writeBatch() {
    finishTools();
    session.writeLines(Array.from({ length: ITEMS_PER_CUT }, buildItem).flat());
  }

  return { expectedItems, writeBatch, finishTools };
}

it('stores 10,000 items once, in order and final, through 100 cuts and a bridge restart', async () => {
  const home = createTestHome();
  let bridge = await spawnBridge(home);
  onTestFinished(() => bridge.stop());
  const phone = await startPhone();
  const { storage } = phone.services.history;
  const cutter = installSocketCutter(phone.device.sockets);
  const getRandom = createSeededRandom(1);
  const session = createScriptedSession(home);
  const writer = createItemWriter(session, getRandom);
  const reconnectUntil = condition =>
    waitUntil(async () => {
      if (phone.device.sockets.countOpenSockets() === 0) {
        await phone.device.clock.advanceTimeAsync(1000);
      }
      return condition();
    });

  async function restartWithOpenRequest() {
    await reconnectUntil(() => phone.select(selectHasConnectedHost));
    const call = { tool_name: 'Bash', tool_input: { command: 'make' } };
    const hook = session.callHook('PermissionRequest', call);
    await reconnectUntil(() => phone.getAgents().requests.length === 1);
    await bridge.stop('SIGKILL');
    await hook.result;
    writer.finishTools();
    bridge = await spawnBridge(home, { port: bridge.port });
  }

  expect(await phone.submitCode(bridge)).toBeNull();
  for (let cutCount = 1; cutCount <= CUT_COUNT; cutCount += 1) {
    cutter.remainingFrameCount = Math.round(
      getRandom() * MAX_FRAMES_BEFORE_CUT
    );
    writer.writeBatch();
    await reconnectUntil(() => cutter.cutCount === cutCount);
    if (cutCount === CUT_COUNT / 2) await restartWithOpenRequest();
  }
  writer.finishTools();
  session.writeReply('end');

  const loadItems = async limit =>
    (await storage.loadItems(session.id, { limit })).items;
  await reconnectUntil(async () => (await loadItems(1))[0]?.text === 'end');
  const storedItems = (await loadItems(20_000)).slice(0, -1);
  expect(storedItems).toHaveLength(CUT_COUNT * ITEMS_PER_CUT);
  expect(
    storedItems.map(({ kind, text, toolStatus }) => [kind, text, toolStatus])
  ).toEqual(writer.expectedItems);
  expect(phone.getAgents().requests).toEqual([]);
  expect(await storage.loadRequests(session.id)).toMatchObject([
    { state: 'expired' },
  ]);
});
