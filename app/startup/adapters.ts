import type { DeviceIdentity } from '@lib/api';
import type { Endpoint } from '@lib/host/endpoint/endpoint';
import { startNetworking, type Networking } from '@lib/host/endpoint/networking';
import type { Host, HostedSessions } from '@lib/host/host';
import { loadDeviceId } from '@lib/network/deviceId';
import type { PreferredLink } from '@lib/network/link';
import type { NetworkPlatform } from '@lib/platform/networkPlatform';
import type { Platform } from '@lib/platform/platform';
import type { RecordStore } from '@lib/storage/recordStore';

import type { AppExtensions } from '../extensions';

/** What an entry point hands to `App`. */
export interface AppAdapters {
  platform: Platform;
  network: NetworkAdapter;
  extensions?: AppExtensions;
}

/** How the app reaches other devices, and whether they can reach it. */
export interface NetworkAdapter {
  loadDeviceId(recordStore: RecordStore): Promise<string>;
  startNetworking(options: NetworkOptions): Promise<AppNetworking>;
}

export interface NetworkOptions {
  recordStore: RecordStore;
  identity: DeviceIdentity;
  host: Host;
  preferredLink: PreferredLink;
}

export interface AppNetworking extends Omit<Networking, 'endpoint'> {
  endpoint?: Endpoint;
  /** What other devices play on this one, if the app's own host does not run it. */
  hostedSessions?: HostedSessions;
}

/** The app discovers and pairs by itself, and runs its own endpoint. */
export function createDirectNetworkAdapter(platform: NetworkPlatform): NetworkAdapter {
  return {
    loadDeviceId: (recordStore) => loadDeviceId(recordStore, platform.crypto),
    startNetworking: (options) => startNetworking({ ...options, platform }),
  };
}
