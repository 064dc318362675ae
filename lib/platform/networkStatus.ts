import type { Unsubscribe } from 'nanoevents';

import type { InterfaceKind } from '@lib/api';

export interface NetworkInterface {
  /** An IPv4 address in dotted decimal. */
  address: string;
  netmask: string;
  kind: InterfaceKind;
}

export interface NetworkState {
  /** The system reports Wi-Fi or a wired network. */
  isConnected: boolean;
  interfaces: NetworkInterface[];
}

export interface NetworkStatus {
  getState(): Promise<NetworkState>;
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}
