import type { KeyValueStorage } from '@lib/platform/keyValueStorage';
import type { NetworkPlatform } from '@lib/platform/networkPlatform';

import { createMemoryStorage } from '../../testing/memoryStorage';
import { createPlainSecretStorage } from '../secretStorage';
import { nodeCrypto } from './crypto';
import { createNodeDiscovery } from './discovery';
import { createNodeNetworkStatus, type InterfaceSelection, isLoopbackOnly } from './networkStatus';
import { createNodeTcp } from './tcp';

export interface NodeNetworkOptions extends Partial<InterfaceSelection> {
  /** Holds the pairing keys. Default: memory. */
  storage?: KeyValueStorage;
}

/** Without `interfaces` or PLUGHOP_INTERFACES, it uses only loopback and sends no multicast. */
export function createNodeNetworkPlatform({
  interfaces = process.env.PLUGHOP_INTERFACES ?? 'lo',
  storage = createMemoryStorage(),
}: NodeNetworkOptions = {}): NetworkPlatform {
  const selection = { interfaces };
  return {
    tcp: createNodeTcp(isLoopbackOnly(selection) ? '127.0.0.1' : '0.0.0.0'),
    httpTransport: { adapter: 'http', proxy: false, maxRedirects: 0 },
    discovery: createNodeDiscovery(selection),
    crypto: nodeCrypto,
    secretStorage: createPlainSecretStorage(storage),
    networkStatus: createNodeNetworkStatus(selection),
  };
}
