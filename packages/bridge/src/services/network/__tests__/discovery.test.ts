// The mDNS library is replaced, so that no test sends a packet.

import { networkInterfaces } from 'node:os';

import { getResponder } from '@homebridge/ciao';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { NETWORK_CHECK_INTERVAL_MS } from '../../../config';
import { announceBridge } from '../discovery';

vi.mock('node:os', () => ({ networkInterfaces: vi.fn() }));
vi.mock('@homebridge/ciao', () => ({ getResponder: vi.fn() }));

const announcements = new Set();
let stopAnnouncing;

function setWifiAddresses(addresses) {
  networkInterfaces.mockReturnValue({
    lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
    wlan0: addresses.map(address => ({ address, family: 'IPv4' })),
  });
  vi.advanceTimersByTime(NETWORK_CHECK_INTERVAL_MS);
}

beforeEach(async () => {
  vi.useFakeTimers();
  getResponder.mockImplementation(options => ({
    createService: service => ({
      advertise: async () => announcements.add(Object.assign(options, service)),
      destroy: async () => announcements.delete(options),
    }),
    shutdown: async () => {},
  }));
  setWifiAddresses(['192.168.1.5']);
  stopAnnouncing = await announceBridge(
    { bridgeId: 'bridge-1', hostName: 'studio.lan' },
    { address: '::', family: 'IPv6', port: 47810 },
    () => {}
  );
});

afterEach(async () => {
  await stopAnnouncing();
  vi.useRealTimers();
});

it("announces the bridge's identity in its TXT record", () => {
  expect([...announcements]).toMatchObject([
    { name: 'studio', type: 'nodkin', port: 47810, txt: { id: 'bridge-1' } },
  ]);
});

it('announces the same identity after joining another network', () => {
  setWifiAddresses([]);
  setWifiAddresses(['10.0.0.7']);
  expect([...announcements]).toMatchObject([
    { interface: ['10.0.0.7'], txt: { id: 'bridge-1' } },
  ]);
});
