import type { Crypto } from './crypto';
import type { Discovery } from './discovery';
import type { HttpTransport } from './httpTransport';
import type { NetworkStatus } from './networkStatus';
import type { SecretStorage } from './secretStorage';
import type { Tcp } from './tcp';

/** The capabilities that the network layer needs. */
export interface NetworkPlatform {
  tcp: Tcp;
  httpTransport: HttpTransport;
  discovery: Discovery;
  crypto: Crypto;
  secretStorage: SecretStorage;
  networkStatus: NetworkStatus;
}
