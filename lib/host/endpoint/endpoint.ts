import type { Unsubscribe } from 'nanoevents';

import type { DeviceAddress, DeviceIdentity } from '@lib/api';
import type { PairedDevice } from '@lib/network/peerDirectory';

/** A code that this device shows, so that `player` can type it. */
export interface PairingCode {
  pairingId: string;
  player: DeviceIdentity;
  /** Six digits. */
  code: string;
  /** In `Date.now()` milliseconds. */
  expiresAt: number;
}

export interface EndpointState {
  /** Undefined while the endpoint is not listening. */
  port: number | undefined;
  /** What another device can type to add this one. */
  addresses: readonly DeviceAddress[];
  /** Why the endpoint is not listening or not announced. */
  error: string | undefined;
  /** Oldest first. A code leaves the list when it is used, exhausted, dismissed or expired. */
  pairingCodes: readonly PairingCode[];
  /** The devices that may play this one. */
  pairedPlayers: readonly PairedDevice[];
}

/** The server through which other devices play this one. */
export interface Endpoint {
  /** Returns the same object until something changes. */
  getState(): EndpointState;
  subscribe(listener: () => void): Unsubscribe;
  /** Invalidates a code. */
  dismissPairing(pairingId: string): void;
  /** Deletes the player's keys, and closes its sessions and sockets. */
  unpairPlayer(deviceId: string): Promise<void>;
  /** Listens and announces again, because the system reclaims a suspended app's listening socket. Open sockets stay. */
  restart(): Promise<void>;
  close(): Promise<void>;
}
