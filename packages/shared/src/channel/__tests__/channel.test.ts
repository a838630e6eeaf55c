import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { MAX_FRAME_PAYLOAD_BYTES, MAX_MESSAGE_LENGTH } from '../../constants';
import { decodePlaintextFrame, encodePlaintextFrame } from '../frames';
import {
  buildItem,
  connectChannelPair,
  createAuthority,
  openChannelPair,
} from './channelPair';

const FUZZ_OPTIONS = { seed: 7, numRuns: 25 };

afterEach(() => vi.unstubAllGlobals());

describe('an established channel', () => {
  it('carries a decision to the bridge', () => {
    const pair = connectChannelPair();
    pair.client.sendDecision('request-1', 'deny');
    pair.deliverAllFrames();
    expect(pair.bridge.decisions).toEqual([
      { type: 'decision', requestId: 'request-1', decision: 'deny' },
    ]);
  });

  it('does not queue a decision made before the handshake ends', () => {
    const pair = openChannelPair(createAuthority());
    expect(pair.client.sendDecision('request-1', 'allow')).toBe(false);
    pair.deliverAllFrames();
    expect(pair.bridge.decisions).toEqual([]);
  });

  it('carries any text across frame boundaries, without TextDecoder', () => {
    vi.stubGlobal('TextDecoder', undefined);
    const pair = connectChannelPair();
    const texts = fc
      .tuple(fc.string({ unit: 'binary' }), fc.nat(2_000))
      .map(([text, repeatCount]) => text.repeat(repeatCount));
    fc.assert(
      fc.property(fc.array(texts.map(buildItem)), items => {
        pair.server.sendEvents(items);
        pair.deliverAllFrames();
        expect(pair.phone.events.splice(0)).toEqual(items);
      }),
      FUZZ_OPTIONS
    );
  });

  it('sends two small frames, then waits for an acknowledgement', () => {
    const pair = connectChannelPair();
    pair.server.sendEvents([buildItem('x'.repeat(60_000))]);
    const frameBytes = 1 + MAX_FRAME_PAYLOAD_BYTES + 16;
    expect(pair.phone.inbox.map(frame => frame.length)).toEqual([
      frameBytes,
      frameBytes,
    ]);
  });

  it('ignores unknown events and fields', () => {
    const pair = connectChannelPair();
    pair.server.sendEvents([
      { type: 'weather' },
      { type: 'timeout', requestId: 'request-1', reason: 'new field' },
    ]);
    pair.deliverAllFrames();
    expect(pair.phone.events).toEqual([
      { type: 'timeout', requestId: 'request-1' },
    ]);
  });

  it('refuses a message above the length limit', () => {
    const pair = connectChannelPair();
    pair.server.sendEvents([buildItem('x'.repeat(2 * MAX_MESSAGE_LENGTH))]);
    pair.deliverAllFrames();
    expect(pair.phone).toMatchObject({ failure: 'invalid_frame', events: [] });
  });
});

describe('tampering', () => {
  function captureDecision(pair = connectChannelPair()) {
    pair.client.sendDecision('request-1', 'allow');
    return { ...pair, frame: pair.bridge.inbox.pop() };
  }

  it('refuses a replayed frame', () => {
    const { server, bridge, frame } = captureDecision();
    [frame, frame].forEach(server.receiveFrame);
    expect(bridge.decisions).toHaveLength(1);
    expect(bridge.failure).toBe('invalid_frame');
  });

  it('refuses a frame with any bit flipped, and every frame after it', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(7), (byteIndex, bitIndex) => {
        const { server, bridge, frame } = captureDecision();
        const alteredFrame = frame.slice();
        alteredFrame[byteIndex % frame.length] ^= 1 << bitIndex;
        [alteredFrame, frame].forEach(server.receiveFrame);
        expect(bridge).toMatchObject({
          failure: 'invalid_frame',
          decisions: [],
        });
      }),
      FUZZ_OPTIONS
    );
  });

  it('refuses the frame that follows a dropped one', () => {
    const { server, bridge, frame } = captureDecision(captureDecision());
    server.receiveFrame(frame);
    expect(bridge).toMatchObject({ failure: 'invalid_frame', decisions: [] });
  });

  it('refuses a frame that is reflected to its sender', () => {
    const { client, phone, frame } = captureDecision();
    client.receiveFrame(frame);
    expect(phone.failure).toBe('invalid_frame');
  });

  it('refuses a frame from another connection of the same phone', () => {
    const authority = createAuthority();
    const { welcome } = connectChannelPair(authority).phone;
    const { frame } = captureDecision(connectChannelPair(authority, welcome));
    const { server, bridge } = connectChannelPair(authority, welcome);
    server.receiveFrame(frame);
    expect(bridge).toMatchObject({ failure: 'invalid_frame', decisions: [] });
  });
});

describe('fuzzed frames', () => {
  it('fail both ends at every step, without throwing', () => {
    const frames = fc.oneof(
      fc.uint8Array(),
      fc.jsonValue().map(encodePlaintextFrame)
    );
    fc.assert(
      fc.property(frames, fc.nat(2), (frame, roundTripCount) => {
        const pair = openChannelPair(createAuthority());
        for (let index = 0; index < roundTripCount; index++)
          pair.deliverRoundTrip();
        pair.server.receiveFrame(frame);
        pair.client.receiveFrame(frame);
        expect(pair.bridge.failure).not.toBeNull();
        expect(pair.phone.failure).toBe('invalid_frame');
      }),
      FUZZ_OPTIONS
    );
  });

  it('never authenticate a hello with one field replaced', () => {
    const names = fc.constantFrom(
      'type',
      'version',
      'nonce',
      'share',
      'pairing'
    );
    const values = fc.oneof(
      fc.jsonValue(),
      fc.stringMatching(/^[0-9a-f]{64}$/)
    );
    fc.assert(
      fc.property(names, values, (name, value) => {
        const pair = openChannelPair(createAuthority());
        const hello = decodePlaintextFrame(pair.bridge.inbox[0]);
        fc.pre(hello[name] !== value);
        pair.bridge.inbox[0] = encodePlaintextFrame({
          ...hello,
          [name]: value,
        });
        pair.deliverAllFrames();
        expect(pair.bridge.phone).toBeNull();
      }),
      FUZZ_OPTIONS
    );
  });

  it('are dropped when they are authentic but hold no known event', () => {
    const pair = connectChannelPair();
    pair.server.sendEvents(
      fc.sample(fc.jsonValue(), { seed: 7, numRuns: 500 })
    );
    pair.deliverAllFrames();
    expect(pair.phone).toMatchObject({ failure: null, events: [] });
  });
});
