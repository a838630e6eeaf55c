// The phone's end of the encrypted link. It has no socket and no timers.

import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils';

import { MAX_NAME_LENGTH, PROTOCOL_VERSION } from '../constants';
import {
  bridgeEventSchema,
  type BridgeEvent,
  type Decision,
  type PhoneMessage,
} from '../messages';
import {
  calculateShare,
  calculateSharedPoint,
  deriveSessionKey,
  generateScalar,
} from './cpace';
import { derivePhoneId } from './credentials';
import { createFrameReceiver } from './frameReceiver';
import {
  createFrameCipher,
  decodePlaintextFrame,
  encodeMessage,
  encodePlaintextFrame,
  isPlaintextFrame,
  type FrameCipher,
} from './frames';
import {
  createCpaceInput,
  HELLO_NONCE_BYTES,
  helloReplySchema,
  refusalSchema,
  welcomeSchema,
  type ChannelFailure,
  type Hello,
  type Proof,
  type Welcome,
} from './handshakeMessages';
import { createMessageReader } from './messageReader';

export type Credential =
  { code: string } | { bridgeId: string; pairToken: string };

export interface ClientChannelOptions {
  credential: Credential;
  /** Shown in the bridge's list of paired phones. */
  phoneName: string;
  /** The last cursor whose items are stored. Null requests the last 24 hours. */
  cursor: string | null;
  sendFrame: (frame: Uint8Array) => void;
  /** The bridge has proved that it holds the same credential. */
  onReady: (welcome: Welcome) => void;
  /** Called once for each frame after onReady. A heartbeat gives no events. */
  onEvents: (events: BridgeEvent[]) => void;
  /** The caller must close the socket. A refusal is not authenticated. */
  onFailure: (reason: ChannelFailure) => void;
}

export interface ClientChannel {
  receiveFrame: (frame: Uint8Array) => void;
  /** Returns false, and queues nothing, unless the channel is established. */
  sendDecision: (requestId: string, decision: Decision) => boolean;
}

function describeCredential(credential: Credential) {
  if ('code' in credential) return { password: credential.code, pairing: null };
  const { bridgeId, pairToken } = credential;
  const phoneId = derivePhoneId(pairToken);
  return { password: pairToken, pairing: { bridgeId, phoneId } };
}

function startKeyExchange(credential: Credential) {
  const { password, pairing } = describeCredential(credential);
  const nonce = bytesToHex(randomBytes(HELLO_NONCE_BYTES));
  const input = createCpaceInput(password, { nonce, pairing });
  const scalar = generateScalar();
  const share = calculateShare(input, scalar);
  const hello: Hello = {
    type: 'hello',
    version: PROTOCOL_VERSION,
    nonce,
    share: bytesToHex(share),
    pairing,
  };

  function decodeHelloReply(frame: Uint8Array) {
    const reply = helloReplySchema.parse(decodePlaintextFrame(frame));
    if (reply.type === 'refusal') return reply;
    const bridgeShare = hexToBytes(reply.share);
    const sessionKey = deriveSessionKey(
      input.sessionId,
      calculateSharedPoint(bridgeShare, scalar),
      [{ share }, { share: bridgeShare }]
    );
    return { type: reply.type, cipher: createFrameCipher(sessionKey, 'phone') };
  }

  return { hello, decodeHelloReply };
}

/** Sends hello at once, so call it when the socket is open. */
export function openClientChannel(
  options: ClientChannelOptions
): ClientChannel {
  const receiver = createFrameReceiver();
  let establishedCipher: FrameCipher | null = null;

  function failChannel(reason: ChannelFailure = 'invalid_frame') {
    receiver.stop();
    establishedCipher = null;
    options.onFailure(reason);
  }

  function sendMessage(message: PhoneMessage): boolean {
    if (establishedCipher === null) return false;
    options.sendFrame(establishedCipher.encryptFrame(encodeMessage(message)));
    return true;
  }

  function establishChannel(cipher: FrameCipher, welcome: Welcome) {
    establishedCipher = cipher;
    receiver.expectFrames(
      createMessageReader(cipher, bridgeEventSchema),
      events => {
        // The bridge counts these as acknowledgements, for flow control.
        sendMessage({ type: 'heartbeat' });
        options.onEvents(events);
      },
      failChannel
    );
    options.onReady(welcome);
  }

  function sendProof(cipher: FrameCipher) {
    receiver.expectFrames(
      frame =>
        isPlaintextFrame(frame)
          ? refusalSchema.parse(decodePlaintextFrame(frame))
          : welcomeSchema.parse(JSON.parse(cipher.decryptFrame(frame))),
      reply =>
        reply.type === 'refusal'
          ? failChannel(reply.reason)
          : establishChannel(cipher, reply),
      failChannel
    );
    const proof: Proof = {
      type: 'proof',
      phoneName: options.phoneName.slice(0, MAX_NAME_LENGTH),
      cursor: options.cursor,
    };
    options.sendFrame(cipher.encryptFrame(encodeMessage(proof)));
  }

  const { hello, decodeHelloReply } = startKeyExchange(options.credential);
  receiver.expectFrames(
    decodeHelloReply,
    reply =>
      reply.type === 'refusal'
        ? failChannel(reply.reason)
        : sendProof(reply.cipher),
    failChannel
  );
  options.sendFrame(encodePlaintextFrame(hello));

  return {
    receiveFrame: receiver.receiveFrame,
    sendDecision: (requestId, decision) =>
      sendMessage({ type: 'decision', requestId, decision }),
  };
}
