// The command line of the bridge.

import { DEFAULT_BRIDGE_PORT } from '@nodkin/shared';
import { InvalidArgumentError, program } from 'commander';

import { version } from '../package.json';
import { commandPrefix } from './cli/context';
import { runAddHooksCommand, runRemoveHooksCommand } from './cli/hookCommands';
import { runInspectCommand } from './cli/inspectCommand';
import {
  runCodeCommand,
  runListCommand,
  runRevokeCommand,
} from './cli/phoneCommands';
import { runStartCommand } from './cli/startCommand';
import { getErrorMessage } from './helpers/errors';

const MAX_PORT = 65_535;

function parsePort(text: string): number {
  if (/^\d+$/.test(text.trim()) && Number(text) <= MAX_PORT)
    return Number(text);
  throw new InvalidArgumentError(`Use a number from 0 to ${MAX_PORT}.`);
}

function parseHost(text: string): string {
  const host = text.trim().replace(/^\[(.*)\]$/, '$1');
  // Node would treat an empty host as every interface.
  if (host === '') throw new InvalidArgumentError('The address is empty.');
  return host;
}

program
  .name(commandPrefix)
  .description('Shows your coding agents in the Nodkin app, over local Wi-Fi.')
  .version(version)
  .showHelpAfterError()
  .option('--host <address>', 'listen on one address only', parseHost)
  .option('--port <number>', 'port for phones', parsePort, DEFAULT_BRIDGE_PORT)
  .option('--no-discovery', 'do not announce this computer by mDNS')
  .action(runStartCommand);

program
  .command('code')
  .description('get a new pairing code from the running bridge')
  .action(runCodeCommand);

const phones = program.command('phones').description('list or revoke phones');
phones
  .command('list', { isDefault: true })
  .description('list the paired phones')
  .action(runListCommand);
phones
  .command('revoke <id>')
  .description('disconnect a phone and forget its pairing')
  .action(runRevokeCommand);

const hooks = program
  .command('hooks')
  .description('add or remove the hooks that carry approvals');
hooks
  .command('add')
  .description("add the hooks to each agent's settings, after asking")
  .option('-y, --yes', 'do not ask')
  .action(runAddHooksCommand);
hooks
  .command('remove')
  .description('remove what "hooks add" added')
  .action(runRemoveHooksCommand);

program
  .command('inspect <file>')
  .description("print a transcript's events as JSON Lines")
  .action(runInspectCommand);

program.parseAsync().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
