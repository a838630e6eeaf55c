import { beforeEach, describe, expect, it } from 'vitest';

import { createPairingCode, generatePairToken } from '../..';
import { encodePlaintextFrame } from '../frames';
import {
  connectChannelPair,
  createAuthority,
  openChannelPair,
} from './channelPair';

let authority;

beforeEach(() => {
  authority = createAuthority();
});

function getWrongCredential() {
  return { code: authority.code.digits === '000000' ? '000001' : '000000' };
}

function pairPhone() {
  const { bridgeId, pairToken } = connectChannelPair(authority).phone.welcome;
  return { bridgeId, pairToken };
}

describe('pairing with a code', () => {
  it('issues random six-digit codes', () => {
    const codes = Array.from(
      { length: 200 },
      () => createPairingCode(() => 0).digits
    );
    expect(codes.every(code => /^\d{6}$/.test(code))).toBe(true);
    expect(new Set(codes).size).toBeGreaterThan(190);
  });

  it("returns a token and the bridge's identity", () => {
    expect(connectChannelPair(authority).phone.welcome).toMatchObject({
      bridgeId: 'bridge-1',
      hostName: 'Studio',
      pairToken: [...authority.pairTokens.values()][0],
    });
  });

  it('refuses a wrong code', () => {
    const { phone } = connectChannelPair(authority, getWrongCredential());
    expect(phone).toMatchObject({ failure: 'wrong_code', welcome: null });
    expect(authority.pairTokens.size).toBe(0);
  });

  it('accepts a code once, even from two handshakes in progress', () => {
    const pairs = [openChannelPair(authority), openChannelPair(authority)];
    pairs.forEach(pair => pair.deliverRoundTrip());
    pairs.forEach(pair => pair.deliverAllFrames());
    expect(pairs.map(pair => pair.phone.failure)).toEqual([null, 'wrong_code']);
  });

  it.each([
    [299_999, null],
    [300_000, 'wrong_code'],
  ])('after %i ms, the right code gives failure %s', (nowMs, expected) => {
    authority.clock.nowMs = nowMs;
    expect(connectChannelPair(authority).phone.failure).toBe(expected);
  });

  it.each([
    [4, null],
    [5, 'wrong_code'],
  ])(
    'after %i wrong guesses, the right code gives failure %s',
    (guessCount, expected) => {
      for (let index = 0; index < guessCount; index++) {
        connectChannelPair(authority, getWrongCredential());
      }
      expect(connectChannelPair(authority).phone.failure).toBe(expected);
    }
  );

  it('refuses the right code as the sixth of six parallel guesses', () => {
    const pairs = Array.from({ length: 5 }, () =>
      openChannelPair(authority, getWrongCredential())
    );
    pairs.push(openChannelPair(authority));
    pairs.forEach(pair => pair.deliverRoundTrip());
    pairs.forEach(pair => pair.deliverAllFrames());
    expect(pairs[5].phone.failure).toBe('wrong_code');
  });

  it('refuses a code that is replaced during the handshake', () => {
    const pair = openChannelPair(authority);
    pair.deliverRoundTrip();
    authority.code = createPairingCode(() => 0);
    pair.deliverAllFrames();
    expect(pair.phone.failure).toBe('wrong_code');
  });

  it('refuses another protocol version', () => {
    const pair = openChannelPair(authority);
    pair.bridge.inbox[0] = encodePlaintextFrame({ type: 'hello', version: 2 });
    pair.deliverAllFrames();
    expect(pair.phone.failure).toBe('unsupported_version');
  });
});

describe('connecting with a token', () => {
  it('passes the cursor to the bridge, and issues no new token', () => {
    const pair = connectChannelPair(authority, pairPhone(), 'cursor-7');
    expect(pair.bridge.phone.cursor).toBe('cursor-7');
    expect(pair.phone.welcome.pairToken).toBeNull();
  });

  it('refuses an unknown token', () => {
    const credential = { bridgeId: 'bridge-1', pairToken: generatePairToken() };
    expect(connectChannelPair(authority, credential).phone.failure).toBe(
      'not_paired'
    );
  });

  it("refuses a client that knows a phone's id but not its token", () => {
    const credential = pairPhone();
    authority.findPairToken = generatePairToken;
    expect(connectChannelPair(authority, credential).bridge).toMatchObject({
      phone: null,
      failure: 'not_paired',
    });
  });

  it('refuses a token that is revoked during the handshake', () => {
    const pair = openChannelPair(authority, pairPhone());
    pair.deliverRoundTrip();
    authority.pairTokens.clear();
    pair.deliverAllFrames();
    expect(pair.phone.failure).toBe('not_paired');
  });

  it('reports that another bridge has the address', () => {
    const otherAuthority = { ...createAuthority(), bridgeId: 'bridge-2' };
    expect(connectChannelPair(otherAuthority, pairPhone()).phone.failure).toBe(
      'wrong_bridge'
    );
  });

  it("refuses a recording of the phone's side of a handshake", () => {
    const recorded = openChannelPair(authority, pairPhone());
    const [hello] = recorded.bridge.inbox;
    recorded.deliverRoundTrip();
    const [proof] = recorded.bridge.inbox;

    const { server, bridge } = openChannelPair(authority);
    [hello, proof].forEach(server.receiveFrame);
    expect(bridge).toMatchObject({ phone: null, failure: 'not_paired' });
  });

  it("refuses a recording of the bridge's side of a handshake", () => {
    const credential = pairPhone();
    const recorded = openChannelPair(authority, credential);
    recorded.server.receiveFrame(recorded.bridge.inbox[0]);
    recorded.client.receiveFrame(recorded.phone.inbox[0]);
    recorded.server.receiveFrame(recorded.bridge.inbox[1]);

    const { client, phone } = openChannelPair(authority, credential);
    recorded.phone.inbox.forEach(client.receiveFrame);
    expect(phone).toMatchObject({ welcome: null, failure: 'invalid_frame' });
  });
});
