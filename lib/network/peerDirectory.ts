import type { Unsubscribe } from 'nanoevents';

import type { DeviceIdentity } from '@lib/api';
import type { LocalNetworkAccess } from '@lib/platform/discovery';

import type { PreferredLink } from './link';
import type { Peer } from './peer';

export interface PairedDevice extends DeviceIdentity {
  /** The latest pairing, in ISO 8601. */
  pairedAt: string;
}

export interface DirectoryState {
  /** Every other device, by name. Paired devices and typed addresses are listed as `lost` while they are away. */
  peers: readonly Peer[];
  /** The hosts for which this device holds a key. */
  pairedDevices: readonly PairedDevice[];
  localNetworkAccess: LocalNetworkAccess;
  /** There is neither Wi-Fi nor a cable. */
  isOffline: boolean;
}

export const CHECK_STEP_NAMES = ['permission', 'network', 'discovery', 'response', 'pairing', 'connection'] as const;
export type CheckStepName = (typeof CHECK_STEP_NAMES)[number];

export interface CheckStep {
  name: CheckStepName;
  /** The steps after a failed one are `skipped`. */
  status: 'pending' | 'running' | 'passed' | 'failed' | 'skipped';
  /** Shown to the user. */
  title: string;
  /** Shown to the user: what was found, or what to do about the failure. */
  detail?: string;
}

/** The devices that this one can play. */
export interface PeerDirectory {
  /** Returns the same object until something changes. */
  getState(): DirectoryState;
  /** Reports a change of the state, which includes a change of any peer's device or plugin list. */
  subscribe(listener: () => void): Unsubscribe;
  getPeer(deviceId: string): Peer | undefined;
  /**
   * Takes what the user typed, such as "192.168.1.20" or "192.168.1.20:24816", and remembers the device.
   * Rejects with `invalid_address` or `unreachable`, whose messages are written for the user.
   */
  addPeerByAddress(text: string): Promise<Peer>;
  /** Deletes the device's keys and remembered addresses, and closes its connection. */
  forgetDevice(deviceId: string): Promise<void>;
  setPreferredLink(preferredLink: PreferredLink): void;
  /** Checks the permission, restarts discovery and pings every device now. */
  refresh(): Promise<void>;
  /** Checks one device, or without `deviceId` the most reachable one. `onProgress` gets every step on each change. */
  checkConnection(onProgress: (steps: CheckStep[]) => void, deviceId?: string): Promise<CheckStep[]>;
  close(): void;
}
