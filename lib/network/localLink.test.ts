import type { NetworkState } from '@lib/platform/networkStatus';

import { findInterfaceKind } from './localLink';

it.each([
  ['192.168.1.20', 'wifi'],
  ['172.20.10.2', undefined],
  ['127.0.0.1', 'loopback'],
  ['192.0.2.1', undefined],
])('classifies the interface towards %s as %s', (remoteAddress, expected) => {
  const network: NetworkState = {
    isConnected: true,
    interfaces: [{ address: '192.168.1.5', netmask: '255.255.255.0', kind: 'wifi' }],
  };

  expect(findInterfaceKind(network, remoteAddress)).toBe(expected);
});
