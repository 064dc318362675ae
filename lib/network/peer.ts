import type { Unsubscribe } from 'nanoevents';

import type { DeviceIdentity, PluginList } from '@lib/api';

import type { Link } from './link';
import type { PeerConnection } from './peerConnection';

/** `found` answers over HTTP, `connected` has a control socket, and `lost` missed three pings or has not answered yet. */
export type DeviceStatus = 'found' | 'connected' | 'lost';

/** One row of the Devices screen. */
export interface Device extends DeviceIdentity {
  link: Link;
  address: string;
  port: number;
  /** The rolling median of the ping's round trip. Undefined until the first answer. */
  latencyMs: number | undefined;
  status: DeviceStatus;
  helperPresent: boolean;
  /** This device holds a key that the host has not refused. */
  isPaired: boolean;
  /** The device can be played only if this equals PROTOCOL_VERSION. The lower version needs the update. */
  protocolVersion: number;
}

/** A code that the host is showing. */
export interface Pairing {
  /** In `Date.now()` milliseconds. */
  readonly expiresAt: number;
  /** Stores the key. Rejects with `wrong_code`, which may be retried, `pairing_expired` or `rate_limited`. */
  submitCode(code: string): Promise<void>;
}

/** One host, whatever its addresses. Each getter returns the same object until the value changes. */
export interface Peer {
  getDevice(): Device;
  /** Undefined until the first list has arrived. It refreshes by itself. */
  getPluginList(): PluginList | undefined;
  /** Reports a change of the device or the plugin list. */
  subscribe(listener: () => void): Unsubscribe;

  getConnection(): PeerConnection | undefined;
  /**
   * Reports undefined when the connection is lost, and each new connection: a paired Peer reconnects by itself.
   * A move to another link reports only the new connection, and the previous one stays open for a short time,
   * during which its sessions resume on the new one.
   */
  subscribeToConnection(listener: (connection: PeerConnection | undefined) => void): Unsubscribe;
  /** Returns the current connection or opens one. Rejects with `not_paired`, `incompatible_version` or `unreachable`. */
  connect(): Promise<PeerConnection>;
  /** Makes the host show a code. */
  startPairing(): Promise<Pairing>;
  /** Reports unanswered render requests. A false report costs one ping; a dead connection is replaced once any link answers. */
  reportStall(): void;
}

/** The events behind a Peer's two subscriptions. */
export interface PeerEvents {
  change(): void;
  connection(connection: PeerConnection | undefined): void;
}

export function comparePeerNames(first: Peer, second: Peer): number {
  return first.getDevice().name.localeCompare(second.getDevice().name);
}
