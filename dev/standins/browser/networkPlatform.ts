import AsyncStorage from '@react-native-async-storage/async-storage';

import type { NetworkPlatform } from '@lib/platform/networkPlatform';

import { DEFAULT_RELAY_PORT, RELAY_PORT_PARAMETER } from '../../relay/relayProtocol';
import { createPlainSecretStorage } from '../secretStorage';
import { createTcpHttpTransport } from '../tcpHttpTransport';
import { browserCrypto } from './crypto';
import { createRelayDiscovery } from './discovery';
import { createRelayNetworkStatus } from './networkStatus';
import { RelayClient } from './relayClient';
import { createRelayTcp } from './tcp';

/** The page's query can hold `relayPort=N`. */
export function createBrowserNetworkPlatform(): NetworkPlatform {
  const query = new URLSearchParams(window.location.search);
  const relayPort = Number(query.get(RELAY_PORT_PARAMETER) ?? DEFAULT_RELAY_PORT);
  const relay = new RelayClient(() => new WebSocket(`ws://127.0.0.1:${relayPort}`));
  const tcp = createRelayTcp(relay);
  return {
    tcp,
    httpTransport: createTcpHttpTransport(tcp),
    discovery: createRelayDiscovery(relay),
    crypto: browserCrypto,
    secretStorage: createPlainSecretStorage(AsyncStorage),
    networkStatus: createRelayNetworkStatus(relay),
  };
}
