// The commands of the built file, in a temporary home.

import {
  existsSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import {
  createScriptedSession,
  createTemporaryHome,
  runBridgeCommand,
  spawnBridge,
} from '../../../testing';
import { connectPhone } from '../../../testing/testPhone';

const home = createTemporaryHome();
const runCommand = (...options) => runBridgeCommand(home, ...options);
let bridge;

beforeAll(async () => {
  bridge = await spawnBridge(home);
});

afterAll(async () => {
  await bridge.stop();
  home.remove();
});

async function pairPhone(options) {
  const code = await bridge.renewPairingCode();
  return connectPhone(bridge.address, { code }, options);
}

describe('starting', () => {
  const loopbackOptions = ['--host=127.0.0.1', '--no-discovery'];

  it('prints the agents that it found in the configured directories', () => {
    const { CLAUDE_CONFIG_DIR, CODEX_HOME } = home.variables;
    expect(bridge.output.stdout).toContain(
      `Claude Code: watching ${CLAUDE_CONFIG_DIR}`
    );
    expect(bridge.output.stdout).toContain(`Codex: watching ${CODEX_HOME}`);
  });

  it.skipIf(process.platform === 'win32')(
    'ends cleanly on Ctrl+C',
    async () => {
      const { result } = bridge;
      await bridge.stop('SIGINT');
      bridge = await spawnBridge(home);
      expect(await result).toMatchObject({ exitCode: 0, stderr: '' });
    }
  );

  it.each([
    ['--port=0', 'already running'],
    ['--port=99999', 'Use a number from 0 to 65535'],
  ])('with %s, a second bridge fails with "%s"', async (option, expected) => {
    expect(await runCommand([...loopbackOptions, option])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(expected),
    });
  });
});

describe('phones', () => {
  it('stay paired across a restart', async () => {
    const { credential } = await pairPhone();
    await bridge.stop();
    bridge = await spawnBridge(home);
    const { welcome } = await connectPhone(bridge.address, credential);
    expect(welcome.bridgeId).toBe(credential.bridgeId);
  });

  it('are listed without the escape sequences in their names', async () => {
    await pairPhone({ phoneName: '\u001b[2JTablet' });
    expect((await runCommand(['phones'])).stdout).toContain(
      '  [2JTablet, paired'
    );
  });

  it('are disconnected and refused once revoked', async () => {
    const phone = await pairPhone({ phoneName: 'Lost phone' });
    const { stdout } = await runCommand(['phones', 'list']);
    await runCommand(['phones', 'revoke', /(\w+) +Lost phone/.exec(stdout)[1]]);
    await phone.closed;
    await expect(
      connectPhone(bridge.address, phone.credential)
    ).rejects.toThrow('not_paired');
  });

  it.skipIf(process.platform === 'win32').each([
    ['.nodkin', 0o700],
    ['.nodkin/pairings.json', 0o600],
    ['.nodkin/endpoint.json', 0o600],
  ])('are protected by the mode of %s', (path, expectedMode) => {
    expect(statSync(join(home.homeDirectory, path)).mode & 0o777).toBe(
      expectedMode
    );
  });
});

describe('hooks add', () => {
  const claudePath = join(home.variables.CLAUDE_CONFIG_DIR, 'settings.json');
  const codexPath = join(home.variables.CODEX_HOME, 'hooks.json');
  const listExistence = () => [claudePath, codexPath].map(existsSync);

  afterEach(() => {
    [claudePath, codexPath].forEach(path => rmSync(path, { force: true }));
  });

  it.each([
    ['', [false, false]],
    [' Yes \r\nn\r\n', [true, false]],
    ['\ny\n', [false, true]],
  ])('with the answers %j, changes the files %j', async (answers, expected) => {
    await runCommand(['hooks', 'add'], answers);
    expect(listExistence()).toEqual(expected);
  });

  it("warns of Codex's hidden prompt, and says to approve the hooks", async () => {
    const { stdout } = await runCommand(['hooks', 'add', '--yes']);
    expect(stdout).toMatch(
      /Codex hides its own prompt.*25 seconds[^]*type \/hooks/
    );
  });

  it('reports a file that it cannot parse, and still handles the other', async () => {
    writeFileSync(claudePath, '{\n"model": }');
    const { exitCode, stderr } = await runCommand(['hooks', 'add', '--yes']);
    expect(exitCode).toBe(1);
    expect(stderr).toContain(`left ${claudePath} unchanged: line 2`);
    expect(readFileSync(claudePath, 'utf8')).toBe('{\n"model": }');
    expect(existsSync(codexPath)).toBe(true);
  });

  it('is suggested at start only while approvals are off', async () => {
    expect(bridge.output.stdout).toContain('hooks add');
    await runCommand(['hooks', 'add', '--yes']);
    await bridge.stop();
    bridge = await spawnBridge(home);
    expect(bridge.output.stdout).not.toContain('hooks add');
  });

  it('is undone by hooks remove', async () => {
    await runCommand(['hooks', 'add', '--yes']);
    await runCommand(['hooks', 'remove']);
    expect(listExistence()).toEqual([false, false]);
  });
});

describe('inspect', () => {
  it.each(['claude', 'codex'])(
    'prints the events of a %s transcript',
    async agentKind => {
      const session = createScriptedSession(home, { agentKind });
      session.writePrompt('Hello');
      const { stdout } = await runCommand(['inspect', session.path]);
      const events = stdout
        .trim()
        .split('\n')
        .map(line => JSON.parse(line));
      expect(events.slice(0, 2)).toMatchObject([
        { type: 'session', id: session.id, agentKind, state: 'thinking' },
        { type: 'item', sessionId: session.id, kind: 'prompt', text: 'Hello' },
      ]);
    }
  );

  it.each([
    ['missing.jsonl', 'no such file'],
    ['nodkin-bridge.cjs', 'no Claude Code or Codex conversation'],
  ])('rejects %s with "%s"', async (path, expected) => {
    expect(await runCommand(['inspect', path])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(expected),
    });
  });
});
