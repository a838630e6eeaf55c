// What the phone and the bridge both use. Values are exported by name, because
// Node cannot see through `export *` when an ES module imports this package.

export {
  openClientChannel,
  type ClientChannel,
  type ClientChannelOptions,
  type Credential,
} from './channel/clientChannel';
export { derivePhoneId, generatePairToken } from './channel/credentials';
export type { ChannelFailure, Welcome } from './channel/handshakeMessages';
export { createPairingCode, type PairingCode } from './channel/pairingCode';
export {
  openServerChannel,
  type AuthenticatedPhone,
  type PairingAuthority,
  type ServerChannel,
} from './channel/serverChannel';
export {
  BRIDGE_SERVICE_TYPE,
  DEFAULT_BRIDGE_PORT,
  HANDSHAKE_TIMEOUT_MS,
  HEARTBEAT_INTERVAL_MS,
  MAX_CURSOR_LENGTH,
  MAX_FRAME_BYTES,
  MAX_NAME_LENGTH,
  MAX_PAIRING_ATTEMPTS,
  MAX_TEXT_BYTES,
  PAIRING_CODE_DIGITS,
  PAIRING_CODE_LIFETIME_MS,
  IDLE_TIMEOUT_MS,
} from './constants';
export {
  AGENT_STATES,
  bridgeEventSchema,
  isTurnRunning,
  ITEM_KINDS,
  TOOL_STATUSES,
} from './messages';
export type * from './messages';
