// Sends one command to the running bridge. The hook bundles this file, so it
// must not import a library.

import { readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';

import {
  ENDPOINT_FILE_NAME,
  type LocalCommand,
  type LocalEndpoint,
  type LocalReply,
} from './localProtocol';

/** A suspended bridge accepts connections, but never reads or answers. */
const WRITE_TIMEOUT_MS = 250;
const RESPONSE_TIMEOUT_MS = 2_000;
const KEEPALIVE_TIMEOUT_MS = 5_000;

function openConnection(stateDirectory: string, command: LocalCommand) {
  const endpoint = JSON.parse(
    readFileSync(join(stateDirectory, ENDPOINT_FILE_NAME), 'utf8')
  ) as LocalEndpoint;
  const line = `${JSON.stringify({ token: endpoint.clientToken, command })}\n`;
  const socket = connect(endpoint.socketPath);
  socket.on('error', () => socket.destroy());
  socket.setTimeout(RESPONSE_TIMEOUT_MS).on('timeout', () => socket.destroy());
  return { socket, line, serverToken: endpoint.serverToken };
}

/** Does not wait for the bridge. Throws if there is no endpoint file. */
export function notifyBridge(stateDirectory: string, command: LocalCommand) {
  const { socket, line } = openConnection(stateDirectory, command);
  socket.on('connect', () => {
    socket.setTimeout(WRITE_TIMEOUT_MS).write(line, () => socket.destroy());
  });
}

/** Resolves to null if the bridge is not running or stops responding. */
export async function queryBridge(
  stateDirectory: string,
  command: LocalCommand
): Promise<LocalReply | null> {
  try {
    const connection = openConnection(stateDirectory, command);
    const { socket } = connection;
    let text = '';
    socket.setEncoding('utf8');
    socket.on('data', (chunk: string) => {
      text += chunk;
      socket.setTimeout(KEEPALIVE_TIMEOUT_MS);
    });
    socket.write(connection.line);
    await new Promise(resolve => socket.on('close', resolve));
    const reply = JSON.parse(text) as LocalReply & { token: string };
    return reply.token === connection.serverToken ? reply : null;
  } catch {
    return null;
  }
}
