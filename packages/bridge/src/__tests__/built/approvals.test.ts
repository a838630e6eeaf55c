// The built file, outside the checkout, with a real client and the real hook.

import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';

import {
  createScriptedSession,
  createTemporaryHome,
  spawnBridge,
  spawnHook,
} from '../../../testing';
import { connectPhone } from '../../../testing/testPhone';

const NO_DECISION = { exitCode: 0, stdout: '', stderr: '' };

const home = createTemporaryHome();
let bridge;
let phone;
let session;

beforeAll(async () => {
  bridge = await spawnBridge(home);
});

afterAll(async () => {
  await bridge.stop();
  home.remove();
});

beforeEach(async () => {
  const credential = phone?.credential ?? { code: bridge.code };
  phone = await connectPhone(bridge.address, credential);
  session = createScriptedSession(home);
  session.writePrompt('Tidy the shed');
});

afterEach(() => phone.close());

const buildCall = command => ({ tool_name: 'Bash', tool_input: { command } });

async function askPermission(command = 'rm -r shed') {
  const hook = session.callHook('PermissionRequest', buildCall(command));
  const fields = { sessionId: session.id, summary: command };
  const request = await phone.waitForEvent('request', fields);
  return { hook, request, requestId: request.id };
}

async function readBehavior(hook) {
  const { stdout } = await hook.result;
  return JSON.parse(stdout).hookSpecificOutput.decision.behavior;
}

describe.each(['claude', 'codex'])('a request from %s', agentKind => {
  beforeEach(() => {
    session = createScriptedSession(home, { agentKind });
  });

  it.each([
    ['allow', 'allowed', { behavior: 'allow' }],
    ['deny', 'denied', { behavior: 'deny', message: expect.any(String) }],
  ])(
    'prints the decision to %s, and confirms it',
    async (choice, outcome, decision) => {
      const { hook, requestId } = await askPermission();
      phone.sendDecision(requestId, choice);

      const { exitCode, stdout } = await hook.result;
      expect(exitCode).toBe(0);
      expect(JSON.parse(stdout)).toEqual({
        hookSpecificOutput: { hookEventName: 'PermissionRequest', decision },
      });
      expect(await phone.waitForEvent('resolved', { requestId })).toMatchObject(
        { outcome }
      );
    }
  );

  it.each([
    ['yes', callId => session.callHook('PostToolUse', { tool_use_id: callId })],
    ['no', callId => session.writeToolResult(callId, true)],
  ])('is withdrawn after a %s at the terminal', async (_answer, finishCall) => {
    const callId = session.writeToolCall('Bash', { command: 'make' });
    await session.callHook('PreToolUse', {
      ...buildCall('make'),
      tool_use_id: callId,
    }).result;
    const { hook, requestId } = await askPermission('make');
    finishCall(callId);

    expect(await hook.result).toEqual(NO_DECISION);
    expect(await phone.waitForEvent('resolved', { requestId })).toMatchObject({
      outcome: 'answered_on_computer',
    });
  });
});

describe('decisions', () => {
  it('reach only the request that they name', async () => {
    const first = await askPermission('first');
    const second = await askPermission('second');
    phone.sendDecision('unknown-id', 'allow');
    phone.sendDecision(second.requestId, 'allow');
    phone.sendDecision(second.requestId, 'allow');
    phone.sendDecision(first.requestId, 'deny');

    expect(await readBehavior(first.hook)).toBe('deny');
    expect(await readBehavior(second.hook)).toBe('allow');
  });

  it('are won by the first of two phones', async () => {
    const otherPhone = await connectPhone(bridge.address, {
      code: await bridge.renewPairingCode(),
    });
    onTestFinished(otherPhone.close);
    const { hook, requestId } = await askPermission();
    otherPhone.sendDecision(requestId, 'deny');
    await otherPhone.waitForEvent('resolved', { requestId });
    phone.sendDecision(requestId, 'allow');

    expect(await readBehavior(hook)).toBe('deny');
    expect(await phone.waitForEvent('resolved', { requestId })).toMatchObject({
      outcome: 'denied',
    });
  });
});

describe('the hook', () => {
  it('causes a timeout event when the agent kills it', async () => {
    const { hook, requestId } = await askPermission();
    hook.child.kill('SIGKILL');
    expect(await phone.waitForEvent('timeout')).toMatchObject({ requestId });
  });

  it('gives no decision on a 5 MB command, which is not actionable', async () => {
    const hook = session.callHook(
      'PermissionRequest',
      buildCall('"'.repeat(5e6))
    );
    expect(await hook.result).toEqual(NO_DECISION);
    expect(
      await phone.waitForEvent('request', { sessionId: session.id })
    ).toMatchObject({ actionable: false });
  });

  it.each([
    ['nothing', ''],
    ['binary data', Buffer.from([0xff, 0xfe, 0x00])],
    ['null', 'null'],
    ['wrong types', '{"hook_event_name":"PermissionRequest","session_id":7}'],
    ['deep nesting', `{"tool_input":${'['.repeat(1e5)}${']'.repeat(1e5)}}`],
  ])('gives no decision when its input is %s', async (_name, input) => {
    expect(await spawnHook(home, 'claude', input).result).toEqual(NO_DECISION);
  });

  it('gives no decision when the last phone disconnects', async () => {
    const { hook } = await askPermission();
    await phone.close();
    expect(await hook.result).toEqual(NO_DECISION);
  });

  it.skipIf(process.platform === 'win32')(
    'gives up on a suspended bridge',
    async () => {
      bridge.child.kill('SIGSTOP');
      onTestFinished(() => bridge.child.kill('SIGCONT'));
      const hooks = ['PreToolUse', 'PermissionRequest'].map(name =>
        session.callHook(name, buildCall('ls'))
      );
      expect(await Promise.all(hooks.map(hook => hook.result))).toEqual([
        NO_DECISION,
        NO_DECISION,
      ]);
    }
  );

  it.each(['SIGTERM', 'SIGKILL'])(
    'gives no decision once %s has ended the bridge',
    async signal => {
      const { hook: waitingHook } = await askPermission();
      await bridge.stop(signal);
      onTestFinished(async () => (bridge = await spawnBridge(home)));
      const laterHook = session.callHook('PermissionRequest', buildCall('ls'));

      expect(await waitingHook.result).toEqual(NO_DECISION);
      expect(await laterHook.result).toEqual(NO_DECISION);
    }
  );
});
