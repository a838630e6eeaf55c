// Routes the commands of the hook and the CLI.

import { AGENT_ADAPTERS } from '../agents';
import { getErrorMessage } from '../helpers/errors';
import type { LocalCommand } from '../local/localProtocol';
import type { LocalCaller } from '../local/localServer';
import type { Services } from '../services';
import { handleActivity } from './activityHandler';
import { hookInputSchema } from './hookEvent';
import { handlePermissionRequest } from './permissionHandler';

async function handleHook(
  services: Services,
  command: Extract<LocalCommand, { type: 'hook' }>,
  caller: LocalCaller
) {
  const adapter = AGENT_ADAPTERS.find(({ kind }) => kind === command.agentKind);
  const input = hookInputSchema.safeParse(command.input).data;
  if (adapter === undefined || input === undefined) return caller.sendReply();

  services.hookWatchdog.recordHookCall(adapter);
  const event = { ...input, adapter, atMs: command.atMs };
  if (event.eventName === 'PermissionRequest') {
    return handlePermissionRequest(services, event, caller);
  }
  handleActivity(services, event);
  caller.sendReply();
}

export async function handleLocalCommand(
  services: Services,
  command: LocalCommand,
  caller: LocalCaller
): Promise<void> {
  const { phones, onNotice } = services;
  try {
    switch (command.type) {
      case 'hook':
        return await handleHook(services, command, caller);
      case 'renewPairingCode':
        return caller.sendReply({ pairingCode: phones.renewPairingCode() });
      case 'closeRevokedConnections':
        phones.closeRevokedConnections();
        return caller.sendReply();
      case 'ping':
        return caller.sendReply();
    }
  } catch (error) {
    onNotice(`Ignored a ${command.type} call: ${getErrorMessage(error)}`);
    caller.sendReply();
  }
}
