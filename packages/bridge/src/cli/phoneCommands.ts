// The commands that manage pairings.

import { queryBridge } from '../local/localClient';
import { getStateDirectory } from '../paths';
import { openPairingStore } from '../services/phones/pairingStore';
import { commandPrefix, environment, formatPairingCode } from './context';

const stateDirectory = getStateDirectory(environment);

export async function runCodeCommand(): Promise<void> {
  const reply = await queryBridge(stateDirectory, { type: 'renewPairingCode' });
  if (!reply?.pairingCode) {
    throw new Error('The bridge is not running. Start it to get a code.');
  }
  console.log(formatPairingCode(reply.pairingCode));
}

export function runListCommand(): void {
  const phones = openPairingStore(environment).listPhones();
  if (phones.length === 0) console.log('No phone is paired.');
  for (const { id, name, pairedAt } of phones) {
    console.log(
      `${id}  ${name}, paired ${new Date(pairedAt).toLocaleString()}`
    );
  }
}

export async function runRevokeCommand(phoneId: string): Promise<void> {
  const store = openPairingStore(environment);
  const phone = store.findPhone(phoneId.trim().toLowerCase());
  if (phone === undefined) {
    throw new Error(
      `No phone has the id "${phoneId}". To list them, run: ${commandPrefix} phones`
    );
  }
  store.removePhone(phone.id);
  await queryBridge(stateDirectory, { type: 'closeRevokedConnections' });
  console.log(`${phone.name} can no longer connect.`);
}
