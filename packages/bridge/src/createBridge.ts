// Assembles the bridge. It prints nothing and reads no process state.

import type { AddressInfo } from 'node:net';

import { handleLocalCommand } from './handlers/localCommandHandler';
import { handlePhoneSocket } from './handlers/phoneHandler';
import { queryBridge } from './local/localClient';
import { startLocalServer } from './local/localServer';
import { getStateDirectory, type Environment } from './paths';
import { startPhoneServer, type ListenOptions } from './phoneServer';
import { createServices } from './services';
import { isLoopbackAddress } from './services/network/addresses';
import { announceBridge } from './services/network/discovery';

export interface BridgeOptions extends ListenOptions {
  environment: Environment;
  /** A bridge on a loopback address is never announced. */
  isDiscoverable: boolean;
  /** Receives pairings and warnings, as sentences for the user. */
  onNotice: (message: string) => void;
}

export interface Bridge {
  start(): Promise<AddressInfo>;
  stop(): Promise<void>;
  /** Returns a new code, and invalidates the previous one. */
  renewPairingCode(): string;
}

export function createBridge(options: BridgeOptions): Bridge {
  const { environment, onNotice } = options;
  const stateDirectory = getStateDirectory(environment);
  const services = createServices(environment, onNotice);
  const cleanups: (() => void | Promise<void>)[] = [];

  async function startServers(): Promise<AddressInfo> {
    if (await queryBridge(stateDirectory, { type: 'ping' })) {
      throw new Error('A bridge is already running on this computer.');
    }
    await services.transcripts.start();
    const { address, stop: stopPhoneServer } = await startPhoneServer(
      options,
      (socket, onAuthenticated) =>
        handlePhoneSocket(services, socket, onAuthenticated)
    );
    cleanups.push(stopPhoneServer);
    cleanups.push(
      await startLocalServer(stateDirectory, (command, caller) => {
        void handleLocalCommand(services, command, caller);
      })
    );
    if (options.isDiscoverable && !isLoopbackAddress(address.address)) {
      const { authority } = services.phones;
      cleanups.push(await announceBridge(authority, address, onNotice));
    }
    return address;
  }

  async function stop() {
    services.transcripts.stop();
    services.requests.expireAllRequests();
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  }

  return {
    stop,
    renewPairingCode: () => services.phones.renewPairingCode(),
    async start() {
      try {
        return await startServers();
      } catch (error) {
        await stop();
        throw error;
      }
    },
  };
}
