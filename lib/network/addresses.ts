import { z } from 'zod';

import { DEFAULT_PORT } from '@lib/constants/protocol';
import type { SocketAddress } from '@lib/platform/tcp';

import { PeerError } from './peerError';

interface Subnet {
  address: string;
  netmask: string;
}

const MAX_PORT = 65535;
const LOOPBACK_SUBNET: Subnet = { address: '127.0.0.0', netmask: '255.0.0.0' };

export function isIpv4Address(text: string): boolean {
  return z.regexes.ipv4.test(text);
}

function convertToInteger(address: string): number {
  return address.split('.').reduce((value, octet) => (value << 8) | Number(octet), 0);
}

export function isInSubnet(address: string, subnet: Subnet): boolean {
  const differingBits = convertToInteger(address) ^ convertToInteger(subnet.address);
  return isIpv4Address(address) && (differingBits & convertToInteger(subnet.netmask)) === 0;
}

export function isLoopbackAddress(address: string): boolean {
  return isInSubnet(address, LOOPBACK_SUBNET);
}

export function formatSocketAddress({ address, port }: SocketAddress): string {
  return `${address}:${port}`;
}

/** Parses what a user typed or pasted. Throws `invalid_address` with a message for the user. */
export function parseTypedAddress(text: string): SocketAddress {
  // The decimal keypad of many locales has a comma and no full stop.
  const normalizedText = text.trim().replace(/,/g, '.');
  const match = /^(?:http:\/\/)?([\d.]+)(?::(\d+))?\/?$/i.exec(normalizedText);
  if (!match || !isIpv4Address(match[1])) {
    throw new PeerError('invalid_address', 'Enter four numbers with dots between them, such as 192.168.1.20.');
  }
  const port = match[2] === undefined ? DEFAULT_PORT : Number(match[2]);
  if (port < 1 || port > MAX_PORT) {
    throw new PeerError('invalid_address', `The port after the colon must be from 1 to ${MAX_PORT}.`);
  }
  return { address: match[1], port };
}
