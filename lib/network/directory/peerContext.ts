import type { NetworkPlatform } from '@lib/platform/networkPlatform';

import type { PreferredLink } from '../link';
import type { LocalDevice } from '../localDevice';
import type { KeyStore } from '../security/keyStore';

export const PING_INTERVAL_MS = 2000;

/** What a directory shares with its peers. */
export interface PeerContext {
  readonly platform: NetworkPlatform;
  readonly localDevice: LocalDevice;
  readonly keyStore: KeyStore;
  preferredLink: PreferredLink;
}
