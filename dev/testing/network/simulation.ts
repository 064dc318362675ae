/** Runs the app's whole network layer and host on a MemoryNetwork, under Jest's fake timers. */

import type { DeviceIdentity } from '@lib/api';
import { type Networking, type NetworkingOptions, startNetworking } from '@lib/host/endpoint/networking';
import { Host } from '@lib/host/host';
import { loadDeviceId } from '@lib/network/deviceId';
import type { Peer } from '@lib/network/peer';
import type { PeerConnection } from '@lib/network/peerConnection';
import { SYNTH_PLUGIN_ID } from '@lib/synth/pluginIds';

import { waitForPairingCode } from '../../standins/node/endpoint';
import { pairWithPeer } from '../../standins/node/peerDirectory';
import { createMemoryRecordStore } from '../memoryStorage';
import type { MemoryDevice } from './memoryDevice';
import { waitForValue } from './waitForValue';

const MAX_SETTLE_MS = 60_000;
export const SESSION_ID = '71c3d8a5-6b2e-4f90-8d47-e5a1b09c3f68';

export interface SimulatedApp extends Networking {
  device: MemoryDevice;
  identity: DeviceIdentity;
  host: Host;
}

/** Advances fake time, one timer at a time, until `promise` settles. */
export async function runUntilSettled<Value>(promise: Promise<Value>): Promise<Value> {
  const deadline = Date.now() + MAX_SETTLE_MS;
  let isSettled = false;
  const markSettled = (): boolean => (isSettled = true);
  promise.then(markSettled, markSettled);
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) {
    if (Date.now() > deadline || jest.getTimerCount() === 0) {
      throw new Error(`the promise did not settle within ${MAX_SETTLE_MS} ms of fake time`);
    }
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}

/** Starts the app on `device`. A second start on the same device has the first one's id, keys and records. */
export async function startApp(
  device: MemoryDevice,
  name: string,
  options: Partial<NetworkingOptions> = {},
): Promise<SimulatedApp> {
  const { platform, storage } = device;
  const recordStore = createMemoryRecordStore(storage);
  const identity = options.identity ?? { id: await loadDeviceId(recordStore, platform.crypto), name, kind: 'phone' };
  const host = new Host({ deviceId: identity.id });
  const networking = await startNetworking({ platform, recordStore, identity, host, ...options });
  await jest.advanceTimersByTimeAsync(0);
  return { ...networking, device, identity, host };
}

export function waitForPeer({ directory }: SimulatedApp, { identity }: SimulatedApp): Promise<Peer> {
  return runUntilSettled(waitForValue(directory, () => directory.getPeer(identity.id)));
}

/** Returns the connected peer through which `player` plays `host`. */
export async function pairApps(player: SimulatedApp, host: SimulatedApp): Promise<Peer> {
  const peer = await waitForPeer(player, host);
  return runUntilSettled(pairWithPeer(peer, () => waitForPairingCode(host.endpoint)));
}

/** Opens or resumes the session SESSION_ID, and returns whether it was resumed. */
export async function openSynthSession(connection: PeerConnection): Promise<boolean> {
  const body = { pluginId: SYNTH_PLUGIN_ID, sampleRate: 48_000 };
  const reply = await runUntilSettled(connection.request({ type: 'open', sessionId: SESSION_ID, body }));
  return reply.isResumed === true;
}
