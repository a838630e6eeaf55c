// What the built bridge sends to a phone that connects again with its cursor.

import { afterAll, beforeAll, expect, it } from 'vitest';

import {
  createScriptedSession,
  createTemporaryHome,
  spawnBridge,
} from '../../../testing';
import { connectPhone } from '../../../testing/testPhone';

const home = createTemporaryHome();
let bridge;
let session;
let reconnectedPhone;

beforeAll(async () => {
  bridge = await spawnBridge(home);
  const phone = await connectPhone(bridge.address, { code: bridge.code });
  session = createScriptedSession(home);
  session.writePrompt('Build it');
  await phone.waitForEvent('item');
  session.callHook('PermissionRequest', {
    tool_name: 'Bash',
    tool_input: { command: 'make' },
  });
  await phone.waitForEvent('request');

  // The first connection stays open, as after a drop that the bridge has not
  // detected. Its close would change the request, and so send it again.
  reconnectedPhone = await connectPhone(bridge.address, phone.credential, {
    cursor: phone.getCursor(),
  });
  await reconnectedPhone.waitForEvent('cursor');
});

afterAll(async () => {
  await bridge.stop();
  home.remove();
});

it('sends a current session that has no new item', () => {
  expect(reconnectedPhone.listEvents('session')).toMatchObject([
    { id: session.id, state: 'waiting_approval' },
  ]);
});

it('sends a request that is still open', () => {
  expect(reconnectedPhone.listEvents('request')).toMatchObject([
    { sessionId: session.id, summary: 'make', actionable: true },
  ]);
});
