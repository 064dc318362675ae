import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import type { InterfaceKind } from '@lib/api';
import type { NetworkInterface, NetworkState, NetworkStatus } from '@lib/platform/networkStatus';
import { isSameJson } from '@lib/util/equality';

/** Node has no event for interface changes. */
const POLL_INTERVAL_MS = 200;
/** Node reports this hardware address for loopback and for VPN tunnels. */
const NO_HARDWARE_ADDRESS = '00:00:00:00:00:00';

export interface InterfaceSelection {
  /** Interface names with commas between them, as in PLUGHOP_INTERFACES. An empty string selects all. */
  interfaces: string;
}

export function isLoopbackOnly({ interfaces }: InterfaceSelection): boolean {
  return /^lo0?$/.test(interfaces);
}

function classifyInterface(name: string): InterfaceKind {
  return existsSync(`/sys/class/net/${name}/wireless`) ? 'wifi' : 'other';
}

/** Returns the selected IPv4 interfaces that are up, without loopback. */
export function listInterfaces(selection: InterfaceSelection): NetworkInterface[] {
  if (isLoopbackOnly(selection)) {
    return [];
  }
  return Object.entries(networkInterfaces())
    .filter(([name]) => selection.interfaces === '' || selection.interfaces.split(',').includes(name))
    .flatMap(([name, addresses = []]) =>
      addresses
        .filter(({ family, mac }) => family === 'IPv4' && mac !== NO_HARDWARE_ADDRESS)
        .map(({ address, netmask }) => ({ address, netmask, kind: classifyInterface(name) })),
    );
}

export function createNodeNetworkStatus(selection: InterfaceSelection): NetworkStatus {
  const readState = (): NetworkState => {
    const interfaces = listInterfaces(selection);
    return { isConnected: interfaces.length > 0, interfaces };
  };
  return {
    getState: async () => readState(),
    subscribe(listener) {
      let state = readState();
      const timer = setInterval(() => {
        const previousState = state;
        state = readState();
        if (!isSameJson(state, previousState)) {
          listener(state);
        }
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
