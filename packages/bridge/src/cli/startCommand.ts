// Runs the bridge, and tells the user how to pair and what it watches.

import { existsSync } from 'node:fs';
import { isIPv6, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';

import { AGENT_ADAPTERS } from '../agents';
import type { AgentAdapter } from '../agents/types';
import { createBridge } from '../createBridge';
import { hasErrorCode } from '../helpers/errors';
import {
  getHookStatus,
  type HookStatus,
} from '../services/hookSetup/hookInstaller';
import { listListeningAddresses } from '../services/network/addresses';
import {
  commandPrefix,
  environment,
  formatPairingCode,
  writeHookScript,
} from './context';

export interface StartOptions {
  host?: string;
  port: number;
  discovery: boolean;
}

const HOOK_STATUS_TEXTS: Record<HookStatus, string> = {
  installed: 'approvals are on',
  outdated: 'approvals were set up with another Node: add the hooks again',
  missing: 'approvals are off',
};

function inspectAgent(adapter: AgentAdapter) {
  const directory = adapter.getConfigDirectory(environment);
  if (!existsSync(directory)) {
    return {
      description: `${adapter.displayName}: not found in ${directory}`,
      needsHooks: false,
    };
  }
  const status = getHookStatus(adapter, environment);
  return {
    description: `${adapter.displayName}: watching ${directory}; ${HOOK_STATUS_TEXTS[status]}`,
    needsHooks: status !== 'installed',
  };
}

function formatBanner(
  { address, port }: AddressInfo,
  pairingCode: string
): string {
  const addresses = listListeningAddresses(address).map(host =>
    isIPv6(host) ? `[${host}]:${port}` : `${host}:${port}`
  );
  const agents = AGENT_ADAPTERS.map(inspectAgent);
  return [
    'Nodkin bridge is running.',
    '',
    `Address: ${addresses.join(' or ') || 'none yet. Join a Wi-Fi network.'}`,
    formatPairingCode(pairingCode),
    '',
    ...agents.map(agent => agent.description),
    '',
    'On your phone, open Nodkin, then Agents, then Add computer.',
    ...(agents.some(agent => agent.needsHooks)
      ? [
          `To answer requests from your phone, run in another terminal: ${commandPrefix} hooks add`,
        ]
      : []),
    process.stdin.isTTY
      ? 'Press Enter for a new code, or Ctrl+C to stop.'
      : `For a new code, run: ${commandPrefix} code`,
  ].join('\n');
}

function explainListenError(error: unknown, { host, port }: StartOptions) {
  if (['EADDRINUSE', 'EACCES'].some(code => hasErrorCode(error, code))) {
    return new Error(`Port ${port} is not available. Choose one with --port.`);
  }
  if (['EADDRNOTAVAIL', 'ENOTFOUND'].some(code => hasErrorCode(error, code))) {
    return new Error(`${host} is not an address of this computer.`);
  }
  return error;
}

export async function runStartCommand(options: StartOptions): Promise<void> {
  const bridge = createBridge({
    environment,
    host: options.host,
    port: options.port,
    isDiscoverable: options.discovery,
    onNotice: console.log,
  });
  writeHookScript();
  const address = await bridge.start().catch((error: unknown) => {
    throw explainListenError(error, options);
  });

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => void bridge.stop().then(() => process.exit()));
  }
  if (process.stdin.isTTY) {
    createInterface({ input: process.stdin }).on('line', () =>
      console.log(formatPairingCode(bridge.renewPairingCode()))
    );
  }
  console.log(formatBanner(address, bridge.renewPairingCode()));
}
