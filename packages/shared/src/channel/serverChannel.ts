// The bridge's end of the encrypted link. It has no socket and no timers.

import { bytesToHex, hexToBytes } from '@noble/hashes/utils';

import { PROTOCOL_VERSION } from '../constants';
import {
  phoneMessageSchema,
  type BridgeEvent,
  type DecisionMessage,
  type PhoneMessage,
} from '../messages';
import {
  calculateShare,
  calculateSharedPoint,
  deriveSessionKey,
  generateScalar,
} from './cpace';
import { derivePhoneId, generatePairToken } from './credentials';
import { createFrameReceiver } from './frameReceiver';
import {
  createFrameCipher,
  decodePlaintextFrame,
  encodeMessage,
  encodePlaintextFrame,
  type FrameCipher,
} from './frames';
import {
  createCpaceInput,
  helloSchema,
  helloVersionSchema,
  proofSchema,
  type ChannelFailure,
  type Hello,
  type HelloReply,
  type RefusalReason,
  type Welcome,
} from './handshakeMessages';
import { createMessageReader } from './messageReader';
import type { PairingCode } from './pairingCode';
import { createSendQueue, type SendQueue } from './sendQueue';

export interface PairingAuthority {
  bridgeId: string;
  hostName: string;
  getPairingCode: () => PairingCode;
  findPairToken: (phoneId: string) => string | undefined;
  savePairing: (pairToken: string, phoneName: string) => void;
}

export interface AuthenticatedPhone {
  phoneId: string;
  cursor: string | null;
}

export interface ServerChannelOptions {
  authority: PairingAuthority;
  sendFrame: (frame: Uint8Array) => void;
  onReady: (phone: AuthenticatedPhone) => void;
  onDecision: (message: DecisionMessage) => void;
  /** The phone acknowledged a frame, and no frame is queued. */
  onDrain?: () => void;
  /** The caller must close the socket, after flushing it. */
  onFailure: (reason: ChannelFailure) => void;
}

export interface ServerChannel {
  receiveFrame: (frame: Uint8Array) => void;
  /** Does nothing before onReady. */
  sendEvents: (events: BridgeEvent[]) => void;
  sendHeartbeat: () => void;
  getQueuedFrameCount: () => number;
}

interface KeyExchange {
  hello: Hello;
  scalar: bigint;
  sharedPoint: Uint8Array;
}

/** Returns null for a hello of another protocol version. */
function decodeHello(frame: Uint8Array): KeyExchange | null {
  const payload = decodePlaintextFrame(frame);
  const { version } = helloVersionSchema.parse(payload);
  if (version !== PROTOCOL_VERSION) return null;
  const hello = helloSchema.parse(payload);
  const scalar = generateScalar();
  const sharedPoint = calculateSharedPoint(hexToBytes(hello.share), scalar);
  return { hello, scalar, sharedPoint };
}

function finishKeyExchange(exchange: KeyExchange, password: string) {
  const input = createCpaceInput(password, exchange.hello);
  const share = calculateShare(input, exchange.scalar);
  const sessionKey = deriveSessionKey(input.sessionId, exchange.sharedPoint, [
    { share: hexToBytes(exchange.hello.share) },
    { share },
  ]);
  const challenge: HelloReply = { type: 'challenge', share: bytesToHex(share) };
  return { challenge, cipher: createFrameCipher(sessionKey, 'bridge') };
}

export function openServerChannel(
  options: ServerChannelOptions
): ServerChannel {
  const { authority } = options;
  const receiver = createFrameReceiver();
  let sendQueue: SendQueue | null = null;

  function failChannel(reason: ChannelFailure = 'invalid_frame') {
    receiver.stop();
    sendQueue = null;
    options.onFailure(reason);
  }

  function sendRefusal(reason: RefusalReason) {
    const refusal: HelloReply = { type: 'refusal', reason };
    options.sendFrame(encodePlaintextFrame(refusal));
    failChannel(reason);
  }

  function handleMessage(message: PhoneMessage) {
    if (message.type === 'decision') return options.onDecision(message);
    sendQueue?.acknowledgeFrame();
    if (sendQueue?.getQueuedFrameCount() === 0) options.onDrain?.();
  }

  function establishChannel(
    cipher: FrameCipher,
    phone: AuthenticatedPhone,
    pairToken: string | null
  ) {
    const sendPayload = (payload: Uint8Array) =>
      options.sendFrame(cipher.encryptFrame(payload));
    sendQueue = createSendQueue(sendPayload);
    receiver.expectFrames(
      createMessageReader(cipher, phoneMessageSchema),
      messages => messages.forEach(handleMessage),
      failChannel
    );
    const { bridgeId, hostName } = authority;
    const welcome: Welcome = { type: 'welcome', bridgeId, hostName, pairToken };
    sendPayload(encodeMessage(welcome));
    options.onReady(phone);
  }

  // The challenge reveals nothing, and the code's validity is checked when each
  // proof arrives, so parallel handshakes share the same attempt limit.
  function challengeWithCode(exchange: KeyExchange) {
    const code = authority.getPairingCode();
    const { challenge, cipher } = finishKeyExchange(exchange, code.digits);
    receiver.expectFrames(
      frame => proofSchema.parse(JSON.parse(cipher.decryptFrame(frame))),
      ({ phoneName, cursor }) => {
        const isCurrent = code === authority.getPairingCode();
        if (!isCurrent || !code.redeem()) return sendRefusal('wrong_code');
        const pairToken = generatePairToken();
        authority.savePairing(pairToken, phoneName);
        const phoneId = derivePhoneId(pairToken);
        establishChannel(cipher, { phoneId, cursor }, pairToken);
      },
      () => {
        code.recordWrongAttempt();
        sendRefusal('wrong_code');
      }
    );
    options.sendFrame(encodePlaintextFrame(challenge));
  }

  function challengeWithToken(exchange: KeyExchange, phoneId: string) {
    const pairToken = authority.findPairToken(phoneId);
    if (pairToken === undefined) return sendRefusal('not_paired');
    const { challenge, cipher } = finishKeyExchange(exchange, pairToken);
    receiver.expectFrames(
      frame => proofSchema.parse(JSON.parse(cipher.decryptFrame(frame))),
      ({ cursor }) => {
        const isRevoked = authority.findPairToken(phoneId) === undefined;
        if (isRevoked) return sendRefusal('not_paired');
        establishChannel(cipher, { phoneId, cursor }, null);
      },
      () => sendRefusal('not_paired')
    );
    options.sendFrame(encodePlaintextFrame(challenge));
  }

  function handleHello(exchange: KeyExchange | null) {
    if (exchange === null) return sendRefusal('unsupported_version');
    const { pairing } = exchange.hello;
    if (pairing === null) return challengeWithCode(exchange);
    if (pairing.bridgeId !== authority.bridgeId) {
      return sendRefusal('wrong_bridge');
    }
    challengeWithToken(exchange, pairing.phoneId);
  }

  receiver.expectFrames(decodeHello, handleHello, failChannel);

  return {
    receiveFrame: receiver.receiveFrame,
    sendEvents: events => sendQueue?.enqueueMessages(events),
    sendHeartbeat: () => sendQueue?.enqueueMessages([{ type: 'heartbeat' }]),
    getQueuedFrameCount: () => sendQueue?.getQueuedFrameCount() ?? 0,
  };
}
