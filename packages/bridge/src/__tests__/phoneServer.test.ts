import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { hostname } from 'node:os';
import { join } from 'node:path';

import {
  HANDSHAKE_TIMEOUT_MS,
  HEARTBEAT_INTERVAL_MS,
  IDLE_TIMEOUT_MS,
  MAX_FRAME_BYTES,
} from '@nodkin/shared';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { WebSocket } from 'ws';

import { createScriptedSession } from '../../testing';
import { connectPhone } from '../../testing/testPhone';
import { MAX_HANDSHAKES_PER_ADDRESS, MAX_PHONE_CONNECTIONS } from '../config';
import { queryBridge } from '../local/localClient';
import { getStateDirectory } from '../paths';
import { isLocalNetworkAddress } from '../services/network/addresses';
import { startBridge } from './inProcessBridge';

afterEach(() => vi.useRealTimers());

async function openUnpairedSocket(address) {
  const socket = new WebSocket(`ws://${address}`);
  await once(socket, 'open');
  return socket;
}

describe('confidentiality', () => {
  it('keeps the code, the token and the conversation out of the frames', async () => {
    const { home, address, renewPairingCode } = await startBridge();
    createScriptedSession(home).writePrompt('Secret recipe');
    const code = renewPairingCode();
    const pairing = await connectPhone(address, { code });
    const reconnection = await connectPhone(address, pairing.credential);
    await reconnection.waitForEvent('item');

    const recording = Buffer.concat(
      [pairing, reconnection].flatMap(phone => [
        ...phone.sentFrames,
        ...phone.receivedFrames,
      ])
    );
    const { pairToken } = pairing.credential;
    const secrets = [
      pairToken,
      Buffer.from(pairToken, 'hex'),
      'Secret recipe',
      'garden',
      'Test phone',
      `"${hostname()}`,
    ];
    expect(secrets.filter(secret => recording.includes(secret))).toEqual([]);
    // Six digits can occur by chance inside a hexadecimal key share.
    expect(recording.toString()).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  it('sends nothing to an unpaired client', async () => {
    const { home, address, pairPhone } = await startBridge();
    const onMessage = vi.fn();
    (await openUnpairedSocket(address)).on('message', onMessage);
    const phone = await pairPhone();
    createScriptedSession(home).writePrompt('Hello');
    await phone.waitForEvent('item');
    expect(onMessage).not.toHaveBeenCalled();
  });

  it('refuses the right code after five parallel wrong guesses', async () => {
    const { address, renewPairingCode } = await startBridge();
    const code = renewPairingCode();
    await Promise.allSettled(
      Array.from({ length: 5 }, (_, index) =>
        connectPhone(address, { code: `wrong${index}` })
      )
    );
    await expect(connectPhone(address, { code })).rejects.toThrow('wrong_code');
  });

  it.each([
    ['192.168.1.20', true],
    ['::ffff:10.0.0.5', true],
    ['fe80::1%en0', true],
    ['2001:db8:1::20', true],
    ['2001:db8:2::20', false],
    ['::ffff:203.0.113.9', false],
  ])('treats the peer address %s as local: %s', (address, expected) => {
    expect(isLocalNetworkAddress(address, ['2001:db8:1::1/64'])).toBe(expected);
  });
});

describe('limits', () => {
  it('closes a socket that sends an oversized frame', async () => {
    const socket = await openUnpairedSocket((await startBridge()).address);
    socket.send(Buffer.alloc(MAX_FRAME_BYTES + 1));
    const [closeCode] = await once(socket, 'close');
    expect(closeCode).toBe(1009);
  });

  it('refuses one handshake too many from an address', async () => {
    const { address } = await startBridge();
    await Promise.all(
      Array.from({ length: MAX_HANDSHAKES_PER_ADDRESS }, () =>
        openUnpairedSocket(address)
      )
    );
    await expect(openUnpairedSocket(address)).rejects.toThrow();
  });

  it('closes the oldest connection when there is one too many', async () => {
    const { address, pairPhone } = await startBridge();
    const oldestPhone = await pairPhone();
    for (let index = 0; index < MAX_PHONE_CONNECTIONS; index++) {
      await connectPhone(address, oldestPhone.credential);
    }
    await expect(oldestPhone.closed).resolves.toBeDefined();
  });

  it('closes a connection that never completes its handshake', async () => {
    const { port, address } = await startBridge();
    vi.useFakeTimers();
    const rawSocket = connect(port, '127.0.0.1');
    const sockets = [rawSocket, await openUnpairedSocket(address)];
    vi.advanceTimersByTime(HANDSHAKE_TIMEOUT_MS);
    await expect(
      Promise.all(sockets.map(socket => once(socket, 'close')))
    ).resolves.toHaveLength(2);
  });

  it('sends a heartbeat', async () => {
    const { pairPhone } = await startBridge();
    vi.useFakeTimers();
    const phone = await pairPhone();
    await phone.waitForEvent('cursor');
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    await once(phone.socket, 'message');
    expect(phone.events).toHaveLength(1);
  });

  it('closes a connection that has gone silent', async () => {
    const { pairPhone } = await startBridge();
    vi.useFakeTimers();
    const phone = await pairPhone();
    vi.advanceTimersByTime(IDLE_TIMEOUT_MS);
    await expect(phone.closed).resolves.toBeDefined();
  });
});

describe('the state directory', () => {
  it.each(['clientToken', 'serverToken'])(
    'gives no reply on the local channel with a wrong %s',
    async name => {
      const stateDirectory = getStateDirectory((await startBridge()).home);
      expect(
        await queryBridge(stateDirectory, { type: 'ping' })
      ).not.toBeNull();
      const path = join(stateDirectory, 'endpoint.json');
      const endpoint = JSON.parse(readFileSync(path, 'utf8'));
      writeFileSync(
        path,
        JSON.stringify({ ...endpoint, [name]: '0'.repeat(32) })
      );
      expect(await queryBridge(stateDirectory, { type: 'ping' })).toBeNull();
    }
  );

  it('keeps a pairing file from a newer bridge, and refuses to start', async () => {
    const { home, stop } = await startBridge();
    await stop();
    const path = join(getStateDirectory(home), 'pairings.json');
    writeFileSync(path, '{"version":2}');
    await expect(startBridge(home)).rejects.toThrow(
      'written by a newer bridge'
    );
    expect(readFileSync(path, 'utf8')).toBe('{"version":2}');
  });
});
