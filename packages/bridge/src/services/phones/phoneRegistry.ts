// Who may connect, and who is connected.

import { hostname } from 'node:os';

import { createPairingCode, type PairingAuthority } from '@nodkin/shared';

import { MAX_PHONE_CONNECTIONS } from '../../config';
import { truncateName } from '../../helpers/text';
import type { PairingStore } from './pairingStore';

export interface PhoneConnection {
  phoneId: string;
  close: () => void;
}

interface PhoneRegistryOptions {
  store: PairingStore;
  onNotice: (message: string) => void;
  onLastDisconnect: () => void;
}

export function createPhoneRegistry(options: PhoneRegistryOptions) {
  const { store } = options;
  const connections = new Set<PhoneConnection>();
  let pairingCode = createPairingCode(Date.now);

  const isPaired = (phoneId: string) => store.findPhone(phoneId) !== undefined;

  const authority: PairingAuthority = {
    bridgeId: store.bridgeId,
    hostName: truncateName(hostname().replace(/\.local$/, '')),
    getPairingCode: () => pairingCode,
    findPairToken: phoneId => store.findPhone(phoneId)?.pairToken,
    savePairing(pairToken, phoneName) {
      const { id, name } = store.addPhone(pairToken, phoneName);
      options.onNotice(`Paired with ${name} (${id}).`);
    },
  };

  return {
    authority,
    isPaired,
    hasConnection: () => connections.size > 0,

    renewPairingCode(): string {
      pairingCode = createPairingCode(Date.now);
      return pairingCode.digits;
    },

    /** At the limit, the oldest connection is the likeliest to be dead. */
    addConnection(connection: PhoneConnection) {
      connections.add(connection);
      const [oldestConnection] = connections;
      if (connections.size > MAX_PHONE_CONNECTIONS) oldestConnection?.close();
    },

    removeConnection(connection: PhoneConnection) {
      connections.delete(connection);
      if (connections.size === 0) options.onLastDisconnect();
    },

    closeRevokedConnections() {
      for (const { phoneId, close } of connections) {
        if (!isPaired(phoneId)) close();
      }
    },
  };
}
