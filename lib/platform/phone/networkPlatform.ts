import type { NetworkPlatform } from '../networkPlatform';
import { phoneCrypto } from './crypto';
import { createPhoneDiscovery } from './discovery';
import { createPhoneNetworkStatus } from './networkStatus';
import { phoneSecretStorage } from './secretStorage';
import { phoneTcp } from './tcp';

export function createPhoneNetworkPlatform(): NetworkPlatform {
  return {
    tcp: phoneTcp,
    // React Native's XMLHttpRequest sends no Origin header.
    httpTransport: { adapter: 'xhr' },
    discovery: createPhoneDiscovery(),
    crypto: phoneCrypto,
    secretStorage: phoneSecretStorage,
    networkStatus: createPhoneNetworkStatus(),
  };
}
