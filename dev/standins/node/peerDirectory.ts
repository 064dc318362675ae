import type { DeviceIdentity } from '@lib/api';
import { loadDeviceId } from '@lib/network/deviceId';
import { NetworkDirectory } from '@lib/network/directory/networkDirectory';
import type { PreferredLink } from '@lib/network/link';
import { LocalDevice } from '@lib/network/localDevice';
import type { Peer } from '@lib/network/peer';
import type { PeerDirectory } from '@lib/network/peerDirectory';
import type { NetworkPlatform } from '@lib/platform/networkPlatform';

import { createMemoryRecordStore, createMemoryStorage } from '../../testing/memoryStorage';
import { createNodeNetworkPlatform, type NodeNetworkOptions } from './networkPlatform';

export interface NodePeerDirectoryOptions extends NodeNetworkOptions {
  /** Default: a phone whose id is kept in `storage`. */
  identity?: Partial<DeviceIdentity>;
  preferredLink?: PreferredLink;
  /** Replaces single capabilities, for example TCP with a simulated link. */
  platform?: Partial<NetworkPlatform>;
}

/** The app's own directory, on Node's sockets. */
export async function createNodePeerDirectory(options: NodePeerDirectoryOptions = {}): Promise<PeerDirectory> {
  const { storage = createMemoryStorage(), preferredLink } = options;
  const platform = { ...createNodeNetworkPlatform({ ...options, storage }), ...options.platform };
  const recordStore = createMemoryRecordStore(storage);
  const id = await loadDeviceId(recordStore, platform.crypto);
  const identity: DeviceIdentity = { id, name: 'Test phone', kind: 'phone', ...options.identity };
  const localDevice = await LocalDevice.create(identity, platform.networkStatus);
  return NetworkDirectory.start({ platform, recordStore, localDevice, preferredLink });
}

/** Pairs with the code that `getCode` reads from the host, and connects. */
export async function pairWithPeer(peer: Peer, getCode: () => Promise<string>): Promise<Peer> {
  const pairing = await peer.startPairing();
  await pairing.submitCode(await getCode());
  await peer.connect();
  return peer;
}
