// Parses the address and the code of the Pairing screen, as people type or
// paste them. A malformed URL would throw in the phone's native socket code.

import { DEFAULT_BRIDGE_PORT, PAIRING_CODE_DIGITS } from '@nodkin/shared';
import { regexes } from 'zod';

import type { BridgeEndpoint } from './types';

export type AddressError = 'empty' | 'invalid_host' | 'invalid_port';

const MAX_INPUT_LENGTH = 1000;
const MAX_PORT = 65535;
const CODE_PATTERN = new RegExp(`^\\d{${PAIRING_CODE_DIGITS}}$`);

/** Folds full-width forms, and drops the format characters that pastes carry. */
function normalizeInput(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .toLowerCase()
    .trim();
}

function extractAuthority(input: string): string {
  return normalizeInput(input)
    .replace(/^["'`<(]+|["'`>).,;]+$/g, '')
    .replace(/[,。]/g, '.')
    .replace(/\s*([.:/])\s*/g, '$1')
    .replace(/^[a-z]+:\/\//, '')
    .replace(/[/?#].*$/, '');
}

function splitAuthority(authority: string): [host: string, port?: string] {
  if (regexes.ipv6.test(authority)) return [authority];
  const match =
    /^\[(.*)\](?:[:\s]\s*(.*))?$/.exec(authority) ??
    /^([^:\s]*)(?::([^:]*)|\s+(\d+))$/.exec(authority);
  return match ? [match[1] ?? '', match[2] ?? match[3]] : [authority];
}

function parseHost(host: string): string | null {
  if (regexes.ipv6.test(host)) return host;
  const name = host.replace(/\.$/, '');
  // A URL whose last label is a number is parsed as an IPv4 address.
  if (/(^|\.)(\d*|0x[\da-f]*)$/.test(name)) {
    // People mean decimal by a leading zero, where a URL parser reads octal.
    const decimal = name.replace(/\b0+(?=\d)/g, '');
    return regexes.ipv4.test(decimal) ? decimal : null;
  }
  // Local names never use Punycode, and an invalid one makes the URL malformed.
  return regexes.hostname.test(name) && !/\bxn--/.test(name) ? name : null;
}

export function parseEndpoint(
  input: string
): { endpoint: BridgeEndpoint } | { error: AddressError } {
  if (input.length > MAX_INPUT_LENGTH) return { error: 'invalid_host' };
  if (normalizeInput(input) === '') return { error: 'empty' };
  const [host, portText] = splitAuthority(extractAuthority(input));
  const address = parseHost(host);
  if (address === null) return { error: 'invalid_host' };
  if (!portText) return { endpoint: { address, port: DEFAULT_BRIDGE_PORT } };
  const port = /^\d+$/.test(portText) ? Number(portText) : 0;
  if (port < 1 || port > MAX_PORT) return { error: 'invalid_port' };
  return { endpoint: { address, port } };
}

export function formatEndpoint({ address, port }: BridgeEndpoint): string {
  return address.includes(':') ? `[${address}]:${port}` : `${address}:${port}`;
}

export function parsePairingCode(input: string): string | null {
  const digits = normalizeInput(input).replace(/[\s.,\p{Pd}]/gu, '');
  return CODE_PATTERN.test(digits) ? digits : null;
}
