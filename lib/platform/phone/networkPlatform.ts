import type { NetworkPlatform } from '../networkPlatform';
import { phoneCrypto } from './crypto';
import { createPhoneDiscovery } from './discovery';
import { phoneHttpTransport } from './httpTransport';
import { createPhoneNetworkStatus } from './networkStatus';
import { phoneSecretStorage } from './secretStorage';
import { phoneTcp } from './tcp';

export function createPhoneNetworkPlatform(): NetworkPlatform {
  return {
    tcp: phoneTcp,
    httpTransport: phoneHttpTransport,
    discovery: createPhoneDiscovery(),
    crypto: phoneCrypto,
    secretStorage: phoneSecretStorage,
    networkStatus: createPhoneNetworkStatus(),
  };
}
