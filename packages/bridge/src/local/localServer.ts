// Listens for the hook and the CLI, and publishes its address in a private file.

import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, rmSync } from 'node:fs';
import { createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import * as z from 'zod';

import { MAX_LOCAL_CONNECTIONS } from '../config';
import { createPrivateDirectory, writePrivateFile } from '../helpers/files';
import { parseJson } from '../helpers/json';
import {
  ENDPOINT_FILE_NAME,
  KEEPALIVE_INTERVAL_MS,
  MAX_LOCAL_MESSAGE_LENGTH,
  type LocalCommand,
  type LocalEndpoint,
  type LocalReply,
} from './localProtocol';

/** The size of `sun_path` on macOS, less the terminator. */
const MAX_SOCKET_PATH_BYTES = 103;
const COMMAND_TIMEOUT_MS = 10_000;
const IS_WINDOWS = process.platform === 'win32';

const envelopeSchema = z.object({
  token: z.string().regex(/^[0-9a-f]{32}$/),
  command: z.discriminatedUnion('type', [
    z.object({
      type: z.literal('hook'),
      agentKind: z.string(),
      atMs: z.int().nonnegative(),
      input: z.unknown(),
    }),
    z.object({ type: z.literal('ping') }),
    z.object({ type: z.literal('renewPairingCode') }),
    z.object({ type: z.literal('closeRevokedConnections') }),
  ]),
});

export interface LocalCaller {
  /** Sends the reply and ends the connection. */
  sendReply(reply?: LocalReply): void;
  /** Keeps the caller waiting. onAbort runs if it exits before the reply. */
  keepWaiting(onAbort: () => void): void;
}

type CommandHandler = (command: LocalCommand, caller: LocalCaller) => void;

function generateToken(): string {
  return randomBytes(16).toString('hex');
}

function chooseSocketPath(stateDirectory: string): string {
  if (IS_WINDOWS) return `\\\\.\\pipe\\nodkin-${generateToken()}`;
  const path = join(stateDirectory, 'bridge.sock');
  return Buffer.byteLength(path) <= MAX_SOCKET_PATH_BYTES
    ? path
    : join(tmpdir(), `nodkin-${generateToken()}.sock`);
}

function createCaller(socket: Socket, token: string): LocalCaller {
  let hasReplied = false;
  let keepaliveTimer: NodeJS.Timeout | undefined;
  return {
    sendReply(reply) {
      hasReplied = true;
      clearInterval(keepaliveTimer);
      socket.end(`${JSON.stringify({ ...reply, token })}\n`);
    },
    keepWaiting(onAbort) {
      if (!socket.writable) return onAbort();
      const sendKeepalive = () => socket.write(' ');
      sendKeepalive();
      keepaliveTimer = setInterval(sendKeepalive, KEEPALIVE_INTERVAL_MS);
      socket.on('close', () => {
        clearInterval(keepaliveTimer);
        if (!hasReplied) onAbort();
      });
    },
  };
}

function acceptConnection(
  socket: Socket,
  { clientToken, serverToken }: LocalEndpoint,
  handleCommand: CommandHandler
) {
  let text = '';
  socket.setEncoding('utf8');
  socket.setTimeout(COMMAND_TIMEOUT_MS, () => socket.destroy());
  socket.on('error', () => socket.destroy());
  socket.on('data', function readChunk(chunk: string) {
    text += chunk;
    if (text.length > MAX_LOCAL_MESSAGE_LENGTH) return socket.destroy();
    if (!chunk.includes('\n')) return;
    socket.off('data', readChunk);
    const envelope = envelopeSchema.safeParse(parseJson(text)).data;
    const isAuthentic =
      envelope !== undefined &&
      timingSafeEqual(Buffer.from(envelope.token), Buffer.from(clientToken));
    if (!isAuthentic) return socket.destroy();
    handleCommand(envelope.command, createCaller(socket, serverToken));
  });
}

/** Returns a function that stops the server. */
export async function startLocalServer(
  stateDirectory: string,
  handleCommand: CommandHandler
): Promise<() => void> {
  const endpointPath = join(stateDirectory, ENDPOINT_FILE_NAME);
  const endpoint: LocalEndpoint = {
    socketPath: chooseSocketPath(stateDirectory),
    clientToken: generateToken(),
    serverToken: generateToken(),
  };
  const server = createServer(socket =>
    acceptConnection(socket, endpoint, handleCommand)
  );
  server.maxConnections = MAX_LOCAL_CONNECTIONS;

  createPrivateDirectory(stateDirectory);
  // A bridge that was killed leaves its socket file behind.
  if (!IS_WINDOWS) rmSync(endpoint.socketPath, { force: true });
  await once(server.listen(endpoint.socketPath), 'listening');
  if (!IS_WINDOWS) chmodSync(endpoint.socketPath, 0o600);
  writePrivateFile(endpointPath, JSON.stringify(endpoint));

  return () => {
    rmSync(endpointPath, { force: true });
    server.close();
  };
}
