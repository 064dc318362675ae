import { Platform } from 'react-native';

import { ignoreError } from '@lib/util/errors';

import type { NetworkPlatform } from '../networkPlatform';
import { disableBackgroundTimers, enableBackgroundTimers } from './backgroundTimers';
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
    setBackgroundTimers: Platform.OS === 'android' ? setBackgroundTimers : undefined,
  };
}

function setBackgroundTimers(isEnabled: boolean): void {
  if (isEnabled) {
    // It fails only while the app is shutting down.
    enableBackgroundTimers('host').catch(ignoreError);
  } else {
    disableBackgroundTimers('host');
  }
}
