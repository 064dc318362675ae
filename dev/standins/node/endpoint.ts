import type { DeviceIdentity } from '@lib/api';
import { AppEndpoint } from '@lib/host/endpoint/appEndpoint';
import type { Endpoint } from '@lib/host/endpoint/endpoint';
import { LocalDevice } from '@lib/network/localDevice';
import type { SessionHost } from '@lib/network/playerConnection';

import { createMemoryRecordStore } from '../../testing/memoryStorage';
import { waitForValue } from '../../testing/network/waitForValue';
import { createNodeNetworkPlatform, type NodeNetworkOptions } from './networkPlatform';

interface NodeEndpointOptions extends NodeNetworkOptions {
  host: SessionHost;
  identity: DeviceIdentity;
  /** Default: a free port. */
  port?: number;
}

interface NodeEndpoint {
  endpoint: Endpoint;
  port: number;
  /** Returns the newest code that the endpoint shows. */
  waitForPairingCode(): Promise<string>;
  /** Closes the endpoint, but not the host. */
  close(): Promise<void>;
}

export function waitForPairingCode(endpoint: Endpoint): Promise<string> {
  return waitForValue(endpoint, () => endpoint.getState().pairingCodes.at(-1)?.code);
}

/** The app's own endpoint, on Node's sockets. */
export async function startNodeEndpoint(options: NodeEndpointOptions): Promise<NodeEndpoint> {
  const platform = createNodeNetworkPlatform(options);
  const endpoint = await AppEndpoint.load({
    platform,
    recordStore: createMemoryRecordStore(options.storage),
    localDevice: await LocalDevice.create(options.identity, platform.networkStatus),
    host: options.host,
    port: options.port ?? 0,
  });
  await endpoint.restart();
  const { port, error } = endpoint.getState();
  if (port === undefined) {
    await endpoint.close();
    throw new Error(`the endpoint is not listening: ${error}`);
  }
  return { endpoint, port, waitForPairingCode: () => waitForPairingCode(endpoint), close: () => endpoint.close() };
}
