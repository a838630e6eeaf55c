// The browser's side of the dev bridge's control routes.

import { pairHost } from '@nodkin/mobile/src/store/agents/hostThunks';
import type { Runtime } from '@nodkin/mobile/src/store/runtime';

import {
  CONTROL_PATH,
  type ControlName,
  type ControlResponses,
} from './controlProtocol';

const MAX_PAIRING_RETRY_COUNT = 5;

export async function callControl<Name extends ControlName>(
  name: Name
): Promise<ControlResponses[Name]> {
  const response = await fetch(`${CONTROL_PATH}/${name}`, { method: 'POST' });
  if (!response.ok) throw new Error(`${name} returned HTTP ${response.status}`);
  return (await response.json()) as ControlResponses[Name];
}

/** Pairs through the real handshake, with a new random code. */
export async function pairWithDevBridge(
  runtime: Runtime,
  retryCount = MAX_PAIRING_RETRY_COUNT
): Promise<void> {
  const { host, port, code } = await callControl('renewCode');
  const endpoint = { address: host, port };
  const failure = await runtime.store.dispatch(pairHost(endpoint, code));
  // Another tab that pairs at the same moment replaces the code.
  if (failure === 'wrong_code' && retryCount > 0) {
    return pairWithDevBridge(runtime, retryCount - 1);
  }
  if (failure !== null) throw new Error(`Pairing failed: ${failure}`);
}
