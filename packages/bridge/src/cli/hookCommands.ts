// The commands that add and remove the hooks in the agents' settings.

import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';

import { AGENT_ADAPTERS } from '../agents';
import type { AgentAdapter } from '../agents/types';
import { getErrorMessage } from '../helpers/errors';
import { assertHooksSupported } from '../services/hookSetup/agentVersion';
import { createHookInstaller } from '../services/hookSetup/hookInstaller';
import { environment, writeHookScript } from './context';

type Confirm = (question: string) => Promise<boolean>;

/** An error in one agent's file does not stop the others. */
async function runForEachAgent(
  action: (adapter: AgentAdapter) => void | Promise<void>
) {
  for (const adapter of AGENT_ADAPTERS) {
    try {
      await action(adapter);
    } catch (error) {
      const { settingsPath } = createHookInstaller(adapter, environment);
      console.error(
        `${adapter.displayName}: left ${settingsPath} unchanged: ${getErrorMessage(error)}.`
      );
      process.exitCode = 1;
    }
  }
}

async function addAgentHooks(adapter: AgentAdapter, confirm: Confirm) {
  const { displayName, hooks } = adapter;
  const configDirectory = adapter.getConfigDirectory(environment);
  if (!existsSync(configDirectory)) {
    return console.log(`${displayName}: not found in ${configDirectory}.`);
  }
  const installer = createHookInstaller(adapter, environment);
  if (installer.getStatus() === 'installed') {
    return console.log(`${displayName}: the hooks are already added.`);
  }
  await assertHooksSupported(adapter, environment);

  console.log(
    [
      `${displayName}: this will change ${installer.settingsPath}`,
      `  Command: ${installer.command}`,
      `  Events:  ${Object.keys(hooks.eventTimeouts).join(', ')}`,
      '  Your other settings and hooks stay as they are.',
      `  ${hooks.warning}`,
    ].join('\n')
  );
  if (!(await confirm(`Add the hooks for ${displayName}?`))) {
    return console.log(`${displayName}: nothing was changed.\n`);
  }
  installer.addHooks();
  console.log(`${displayName}: hooks added. ${hooks.activationHint}\n`);
}

export async function runAddHooksCommand({ yes = false }): Promise<void> {
  writeHookScript();
  const terminal = yes ? null : createInterface({ input: process.stdin });
  // Unlike question(), the iterator keeps answers that were piped in early.
  const answers = terminal?.[Symbol.asyncIterator]();

  const confirm: Confirm = async question => {
    if (answers === undefined) return true;
    process.stdout.write(`${question} [y/N] `);
    const answer = await answers.next();
    return !answer.done && /^y(es)?$/i.test(answer.value.trim());
  };
  await runForEachAgent(adapter => addAgentHooks(adapter, confirm));
  terminal?.close();
}

export async function runRemoveHooksCommand(): Promise<void> {
  await runForEachAgent(adapter => {
    const installer = createHookInstaller(adapter, environment);
    if (installer.getStatus() === 'missing') {
      return console.log(`${adapter.displayName}: no hooks to remove.`);
    }
    installer.removeHooks();
    console.log(
      `${adapter.displayName}: hooks removed from ${installer.settingsPath}`
    );
  });
}
