import type { DeviceIdentity } from '@lib/api';
import { NetworkDirectory } from '@lib/network/directory/networkDirectory';
import type { PreferredLink } from '@lib/network/link';
import { LocalDevice } from '@lib/network/localDevice';
import type { PeerDirectory } from '@lib/network/peerDirectory';
import type { SessionHost } from '@lib/network/playerConnection';
import type { NetworkPlatform } from '@lib/platform/networkPlatform';
import type { RecordStore } from '@lib/storage/recordStore';

import { AppEndpoint } from './appEndpoint';
import type { Endpoint } from './endpoint';

export interface NetworkingOptions {
  platform: NetworkPlatform;
  recordStore: RecordStore;
  identity: DeviceIdentity;
  host: SessionHost;
  preferredLink?: PreferredLink;
  /** The endpoint's port. See AppEndpointOptions. */
  port?: number;
}

/** This device on the network, as a player and as a host. */
export interface Networking {
  directory: PeerDirectory;
  endpoint: Endpoint;
  setDeviceName(name: string): void;
  /** Call it when the app returns to the foreground. */
  resume(): Promise<void>;
  close(): Promise<void>;
}

/** Waits for storage, but not for the network. */
export async function startNetworking(options: NetworkingOptions): Promise<Networking> {
  const localDevice = await LocalDevice.create(options.identity, options.platform.networkStatus);
  const directory = await NetworkDirectory.start({ ...options, localDevice });
  const endpoint = await AppEndpoint.load({
    ...options,
    localDevice,
    onPlayerAddress: (target) => directory.probeAddress(target),
  });
  void endpoint.restart();

  return {
    directory,
    endpoint,
    setDeviceName: (name) => localDevice.setName(name),
    async resume() {
      await Promise.all([directory.refresh(), endpoint.restart()]);
    },
    async close() {
      directory.close();
      await endpoint.close();
    },
  };
}
