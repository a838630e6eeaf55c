// The values are the ristretto255 test vectors of draft-irtf-cfrg-cpace.

import { bytesToNumberLE } from '@noble/curves/utils';
import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils';
import { describe, expect, it } from 'vitest';

import {
  calculateShare,
  calculateSharedPoint,
  deriveSessionKey,
} from '../cpace';

const parseScalar = hex => bytesToNumberLE(hexToBytes(hex));

const input = {
  password: utf8ToBytes('Password'),
  channelId: hexToBytes('0b415f696e69746961746f720b425f726573706f6e646572'),
  sessionId: hexToBytes('7e4b4791d6a8ef019b936c79fb7f2c57'),
};
const initiator = {
  scalar: parseScalar(
    'da3d23700a9e5699258aef94dc060dfda5ebb61f02a5ea77fad53f4ff0976d08'
  ),
  share: hexToBytes(
    'd6bac480f2c386c394efc7c47adb9925dcd2630b64f240c50f8d0eec482b9157'
  ),
  associatedData: utf8ToBytes('ADa'),
};
const responder = {
  scalar: parseScalar(
    'd2316b454718c35362d83d69df6320f38578ed5984651435e2949762d900b80d'
  ),
  share: hexToBytes(
    '3ea7e0b19560d7c0b0f5734f63b955286dfa8232b5ebe63324e2d9e7433f7258'
  ),
  associatedData: utf8ToBytes('ADb'),
};
const sharedPoint = hexToBytes(
  '80b69a8a76457ab6a4d7f887a4bf6b55a2f80ac19c333f917a05fc9887c8b40f'
);
const sessionKey = hexToBytes(
  'b69effbf61b51d56401c0f65601abe428de8206feaaf0e32198896dcae7b35cd' +
    '2b38950a39dfd5d4a79164614c2984f7daa460b588c1e80c3fa2068af7900447'
);

describe('CPace test vectors', () => {
  it('calculates both shares', () => {
    expect(calculateShare(input, initiator.scalar)).toEqual(initiator.share);
    expect(calculateShare(input, responder.scalar)).toEqual(responder.share);
  });

  it('calculates the same point on both sides', () => {
    expect([
      calculateSharedPoint(responder.share, initiator.scalar),
      calculateSharedPoint(initiator.share, responder.scalar),
    ]).toEqual([sharedPoint, sharedPoint]);
  });

  it('derives the session key', () => {
    expect(
      deriveSessionKey(input.sessionId, sharedPoint, [initiator, responder])
    ).toEqual(sessionKey);
  });

  it.each([
    [
      'an undecodable share',
      '2b3c6b8c4f3800e7aef6864025b4ed79bd599117e427c41bd47d93d654b4a51c',
    ],
    ['the identity', '00'.repeat(32)],
  ])('rejects %s', (_name, hex) => {
    expect(() =>
      calculateSharedPoint(hexToBytes(hex), initiator.scalar)
    ).toThrow();
  });
});
