import { DEFAULT_BRIDGE_PORT } from '@nodkin/shared';
import fc from 'fast-check';

import {
  formatEndpoint,
  parseEndpoint,
  parsePairingCode,
} from '../pairingInput';

describe('parseEndpoint', () => {
  it.each([
    '192.168.1.20:4000',
    '  192.168.1.20 : 4000\r\n',
    '192. 168. 1. 20:4000',
    '192.168.1.20 4000',
    '192,168,1,20:4000',
    '192.168.001.020:4000',
    'ws://192.168.1.20:4000/',
    'HTTP://192.168.1.20:4000/pair?x=1',
    '"192.168.1.20:4000".',
    '\uFEFF\u202A192.168.1.20:4000\u202C',
    '１９２。１６８。１。２０：４０００',
  ])('reads %j', input => {
    expect(parseEndpoint(input)).toEqual({
      endpoint: { address: '192.168.1.20', port: 4000 },
    });
  });

  it.each([
    ['192.168.1.20', '192.168.1.20', DEFAULT_BRIDGE_PORT],
    ['192.168.1.20:', '192.168.1.20', DEFAULT_BRIDGE_PORT],
    ['Studio-Mac.local', 'studio-mac.local', DEFAULT_BRIDGE_PORT],
    ['studio.local.:4000', 'studio.local', 4000],
    ['fd00::1:4000', 'fd00::1:4000', DEFAULT_BRIDGE_PORT],
    ['[FD00::1]', 'fd00::1', DEFAULT_BRIDGE_PORT],
    ['ws://[fd00::1]:4000/', 'fd00::1', 4000],
  ])('reads %j as %s, port %d', (input, address, port) => {
    expect(parseEndpoint(input)).toEqual({ endpoint: { address, port } });
  });

  it.each([
    ['  ', 'empty'],
    ['ws://', 'invalid_host'],
    ['192.168.1', 'invalid_host'],
    ['192.168.1.256', 'invalid_host'],
    ['192.168.1.20.4000', 'invalid_host'],
    ['123456', 'invalid_host'],
    ['my computer', 'invalid_host'],
    ['user@studio.local', 'invalid_host'],
    ['[fd00::1', 'invalid_host'],
    ['fe80::1%en0', 'invalid_host'],
    ['studio.local:0', 'invalid_port'],
    ['studio.local:65536', 'invalid_port'],
    ['studio.local:4e3', 'invalid_port'],
  ])('refuses %j as %s', (input, error) => {
    expect(parseEndpoint(input)).toEqual({ error });
  });

  it('refuses a megabyte of pasted text', () => {
    expect(parseEndpoint('a '.repeat(500_000))).toEqual({
      error: 'invalid_host',
    });
  });

  it('accepts only what makes a valid URL and reads back unchanged', () => {
    const fragment = fc.oneof(
      fc.constantFrom(
        ...'.:[]/ -%@0',
        '::',
        'ws://',
        'local',
        '0x',
        'xn--',
        '1.2.3'
      ),
      fc.nat(70_000).map(String),
      fc.string({ unit: 'binary', maxLength: 2 })
    );
    const property = fc.property(fc.array(fragment), fragments => {
      const result = parseEndpoint(fragments.join(''));
      if ('error' in result) return;
      const authority = formatEndpoint(result.endpoint);
      expect(URL.canParse(`ws://${authority}`)).toBe(true);
      expect(parseEndpoint(authority)).toEqual(result);
    });
    fc.assert(property, { seed: 1, numRuns: 5000 });
  });
});

describe('parsePairingCode', () => {
  it.each(['012345', '012 345', ' 012-345\n', '012\u00A0345', '０１２３４５'])(
    'reads %j',
    input => expect(parsePairingCode(input)).toBe('012345')
  );

  it.each(['', '12345', '1234567', '12345a'])('refuses %j', input =>
    expect(parsePairingCode(input)).toBeNull()
  );
});
