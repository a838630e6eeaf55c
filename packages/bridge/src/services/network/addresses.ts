// Which addresses the bridge shows to the user, and which peers it accepts.

import { BlockList, isIPv6 } from 'node:net';
import { networkInterfaces, type NetworkInterfaceInfo } from 'node:os';

const WILDCARD_ADDRESSES = ['::', '0.0.0.0'];
const LOOPBACK_SUBNETS = ['127.0.0.0/8', '::1/128'];
const PRIVATE_SUBNETS = [
  ...LOOPBACK_SUBNETS,
  '10.0.0.0/8',
  '100.64.0.0/10',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.168.0.0/16',
  'fc00::/7',
  'fe80::/10',
];

function listInterfaceAddresses(): NetworkInterfaceInfo[] {
  return Object.values(networkInterfaces()).flatMap(entries => entries ?? []);
}

function isInSubnets(address: string, subnets: string[]): boolean {
  const getFamily = (value: string) => (isIPv6(value) ? 'ipv6' : 'ipv4');
  const list = new BlockList();
  for (const subnet of subnets) {
    const [network = '', prefixLength] = subnet.split('/');
    list.addSubnet(network, Number(prefixLength), getFamily(network));
  }
  const [addressWithoutZone = ''] = address.split('%');
  return list.check(addressWithoutZone, getFamily(address));
}

export function isLoopbackAddress(address: string): boolean {
  return isInSubnets(address, LOOPBACK_SUBNETS);
}

/** True for a private address, or one in a subnet that this computer is on. */
export function isLocalNetworkAddress(
  address: string,
  ownSubnets = listInterfaceAddresses().flatMap(({ cidr }) => cidr ?? [])
): boolean {
  return isInSubnets(address, [...PRIVATE_SUBNETS, ...ownSubnets]);
}

/** The addresses at which a phone can reach a socket bound to boundAddress. */
export function listListeningAddresses(boundAddress: string): string[] {
  if (!WILDCARD_ADDRESSES.includes(boundAddress)) return [boundAddress];
  return listInterfaceAddresses()
    .filter(entry => entry.family === 'IPv4' && !entry.internal)
    .map(entry => entry.address);
}
