// What the Pairing screen says about each error, and beside which field.

import { DEFAULT_BRIDGE_PORT, PAIRING_CODE_DIGITS } from '@nodkin/shared';

import type { PairingFailure } from '../../../services/agents/pairing';
import type { AddressError } from '../../../services/agents/pairingInput';
import { JOIN_WIFI_TEXT } from '../sessionLabels';

export type PairingField = 'address' | 'code' | 'form';

export const EXAMPLE_ADDRESS = `192.168.1.20:${DEFAULT_BRIDGE_PORT}`;

export const INVALID_CODE_TEXT = `Enter the ${PAIRING_CODE_DIGITS} digits that the bridge shows.`;

export const ADDRESS_ERROR_TEXTS = {
  empty: 'Enter the address that the bridge shows.',
  invalid_host: `That is not an address. It looks like ${EXAMPLE_ADDRESS}.`,
  invalid_port: 'The port, after the colon, is a number from 1 to 65535.',
} as const satisfies Record<AddressError, string>;

export const PAIRING_FAILURES = {
  unreachable: {
    field: 'address',
    text: 'Not reachable. Check the address, that the bridge is running, and that the computer’s firewall allows it.',
  },
  different_network: {
    field: 'address',
    text: `That address is on a different network. ${JOIN_WIFI_TEXT}.`,
  },
  no_wifi: {
    field: 'address',
    text: `Not reachable without Wi-Fi. ${JOIN_WIFI_TEXT}.`,
  },
  invalid_frame: {
    field: 'address',
    text: 'Something answered at that address, but it is not a Nodkin bridge.',
  },
  wrong_code: {
    field: 'code',
    text: 'Wrong code, or it has expired. Press Enter in the bridge’s terminal for a new one.',
  },
  unsupported_version: {
    field: 'form',
    text: 'The bridge and this app are different versions. Update both.',
  },
  permission_denied: {
    field: 'form',
    text: 'Nodkin may not use the local network. Allow Local Network in your phone’s settings, then try again.',
  },
  storage_failed: {
    field: 'form',
    text: 'The pairing could not be saved on this phone. Free some space, get a new code and try again.',
  },
  cancelled: { field: 'form', text: 'Pairing was interrupted. Try again.' },
} as const satisfies Record<
  PairingFailure,
  { field: PairingField; text: string }
>;
