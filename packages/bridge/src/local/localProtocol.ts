// The channel between the bridge and the user's own processes: the hook and the
// CLI. It is a Unix socket or a named pipe, with one JSON line each way.
// The hook bundles this file, so it must not import a library.

import type { Decision } from '@nodkin/shared';

export const ENDPOINT_FILE_NAME = 'endpoint.json';
export const MAX_LOCAL_MESSAGE_LENGTH = 1024 * 1024;
/** While a request is held, the bridge writes a space at this interval. */
export const KEEPALIVE_INTERVAL_MS = 1_000;
/** What the agent is told, and records as the tool's output, on a deny. */
export const DENIAL_MESSAGE = 'The user denied this from their phone.';

/** The content of the endpoint file, which only the user can read. */
export interface LocalEndpoint {
  socketPath: string;
  clientToken: string;
  /** Stops another process from answering at the address of a dead bridge. */
  serverToken: string;
}

export type LocalCommand =
  | { type: 'hook'; agentKind: string; atMs: number; input: unknown }
  | { type: 'ping' }
  | { type: 'renewPairingCode' }
  | { type: 'closeRevokedConnections' };

export interface LocalReply {
  decision?: Decision | null;
  pairingCode?: string;
}
