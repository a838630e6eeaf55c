// What the phone and the bridge both use.

export * from './channel/clientChannel';
export { derivePhoneId, generatePairToken } from './channel/credentials';
export type { ChannelFailure, Welcome } from './channel/handshakeMessages';
export * from './channel/pairingCode';
export * from './channel/serverChannel';
export * from './constants';
export * from './messages';
