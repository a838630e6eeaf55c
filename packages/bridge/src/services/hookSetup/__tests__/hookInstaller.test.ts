import { execSync } from 'node:child_process';
import {
  lstatSync,
  readFileSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import { createScriptedSession } from '../../../../testing';
import { createTestHome } from '../../../../testing/testHome';
import { claudeAdapter } from '../../../agents/claude';
import { codexAdapter } from '../../../agents/codex';
import { assertHooksSupported } from '../agentVersion';
import { formatHookCommand } from '../hookCommand';
import { createHookInstaller } from '../hookInstaller';
import { addOwnHooks, removeOwnHooks } from '../settingsText';

const IS_WINDOWS = process.platform === 'win32';
const userGroup = {
  matcher: 'Bash',
  hooks: [{ type: 'command', command: 'lint' }],
};
const settings = { model: 'große', hooks: { PreToolUse: [userGroup] } };

let home;
let installer;

beforeEach(() => {
  home = createTestHome();
  installer = createHookInstaller(claudeAdapter, home);
});

const readText = () => readFileSync(installer.settingsPath, 'utf8');
const readSettings = () => JSON.parse(readText().trim());
const writeText = text => writeFileSync(installer.settingsPath, text);

describe('adding hooks', () => {
  it("appends after the user's hooks, and keeps other settings", () => {
    writeText(JSON.stringify(settings));
    installer.addHooks();
    const ownGroup = {
      hooks: [{ type: 'command', command: installer.command, timeout: 5 }],
    };
    expect(readSettings()).toMatchObject({
      model: 'große',
      hooks: { PreToolUse: [userGroup, ownGroup] },
    });
  });

  it('updates an outdated entry in its position', () => {
    const oldGroup = {
      hooks: [{ command: '"/old/node" "/old/nodkin-hook.cjs"' }],
    };
    writeText(JSON.stringify({ hooks: { Stop: [oldGroup, userGroup] } }));
    expect(installer.getStatus()).toBe('outdated');
    installer.addHooks();
    expect(readSettings().hooks.Stop).toMatchObject([
      { hooks: [{ command: installer.command }] },
      userGroup,
    ]);
  });

  it.each([
    ['a comment', '{\n// note\n}', 'line 2'],
    ['a trailing comma', '{"model": "a",}', 'line 1'],
    ['a list at the top', '[]', 'the top level'],
    ['hooks of the wrong type', '{"hooks": {"Stop": "lint"}}', 'hooks.Stop'],
    ['a repeated key', '{"hooks": {}, "hooks": {}}', 'appears twice'],
    ['UTF-16', Buffer.from('\uFEFF{}', 'utf16le'), 'utf-8'],
  ])('leaves a file with %s unchanged', (_name, content, expected) => {
    writeText(content);
    expect(installer.addHooks).toThrow(expected);
    expect(readFileSync(installer.settingsPath)).toEqual(Buffer.from(content));
  });

  it.skipIf(IS_WINDOWS)("keeps a symbolic link and its target's mode", () => {
    const targetPath = join(home.homeDirectory, 'dotfiles.json');
    writeFileSync(targetPath, '{}', { mode: 0o640 });
    symlinkSync(targetPath, installer.settingsPath);
    installer.addHooks();
    expect(lstatSync(installer.settingsPath).isSymbolicLink()).toBe(true);
    expect(statSync(targetPath).mode & 0o777).toBe(0o640);
  });

  it('is refused for a Claude Code that would ignore its settings', async () => {
    const session = createScriptedSession(home);
    session.writeLines([
      session.lines.buildUserLine('Hello', { version: '2.1.99' }),
    ]);
    await expect(assertHooksSupported(claudeAdapter, home)).rejects.toThrow(
      'need 2.1.101'
    );
  });
});

describe('removing hooks', () => {
  it.each([
    ['compact JSON', JSON.stringify(settings)],
    [
      'tabs, CRLF and a byte order mark',
      `\uFEFF${JSON.stringify(settings, null, '\t')}`.replaceAll('\n', '\r\n'),
    ],
    ['empty lists', '{ "hooks": { "Stop": [] }, "limit": 1.50 }'],
    ['no content', ''],
  ])('restores every byte of a file with %s', (_name, text) => {
    writeText(text);
    installer.addHooks();
    installer.addHooks();
    expect(readSettings().hooks.PermissionRequest).toHaveLength(1);
    installer.removeHooks();
    expect(readText()).toBe(text);
  });

  it('keeps what the user changed in between', () => {
    installer.addHooks();
    const editedSettings = { ...readSettings(), theme: 'dark' };
    editedSettings.hooks.Stop[0].hooks.push({ command: 'chime' });
    writeText(JSON.stringify(editedSettings));
    installer.removeHooks();
    expect(readSettings()).toEqual({
      theme: 'dark',
      hooks: { Stop: [{ hooks: [{ command: 'chime' }] }] },
    });
  });

  it('restores any settings without the undo record', () => {
    const hookTables = fc.dictionary(
      fc.constantFrom('Stop', 'PreToolUse', 'Notification'),
      fc.array(fc.constant(userGroup), { minLength: 1, maxLength: 2 }),
      { minKeys: 1 }
    );
    const settingsValues = fc.record(
      { before: fc.jsonValue(), hooks: hookTables, after: fc.jsonValue() },
      { requiredKeys: [] }
    );
    fc.assert(
      fc.property(settingsValues, fc.nat(4), (value, indentation) => {
        const text = JSON.stringify(value);
        const added = addOwnHooks(text, installer.command, {
          Stop: 5,
          PreToolUse: 5,
        });
        const reformatted = JSON.stringify(
          JSON.parse(added),
          null,
          indentation
        );
        expect(JSON.parse(removeOwnHooks(reformatted))).toEqual(
          JSON.parse(text)
        );
      }),
      { seed: 7 }
    );
  });
});

describe('the hook command', () => {
  it.skipIf(IS_WINDOWS)(
    'runs with no PATH and with shell characters in its path',
    () => {
      const scriptPath = join(home.homeDirectory, 'a $b `c` "d".cjs');
      writeFileSync(scriptPath, 'console.log(process.argv[2])');
      const command = formatHookCommand(codexAdapter, scriptPath);
      expect(execSync(command, { env: { PATH: '' } }).toString()).toBe(
        'codex\n'
      );
    }
  );

  it("uses PowerShell's call operator for Codex on Windows", () => {
    const runtime = {
      execPath: 'C:\\Program Files\\node.exe',
      platform: 'win32',
    };
    expect(formatHookCommand(codexAdapter, 'C:\\hook.cjs', runtime)).toBe(
      '& "C:/Program Files/node.exe" "C:/hook.cjs" codex'
    );
  });
});
