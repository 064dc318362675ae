import { randomUUID } from 'node:crypto';

import type { Endpoint } from '@lib/host/endpoint/endpoint';
import { Host } from '@lib/host/host';

import { startNodeEndpoint } from '../standins/node/endpoint';
import type { PairableHost } from './pairedPlayer';

export interface PhoneHost extends PairableHost {
  deviceId: string;
  host: Host;
  endpoint: Endpoint;
  dispose(): Promise<void>;
}

/** Starts the app's own host and endpoint on a loopback port. */
export async function startPhoneHost(): Promise<PhoneHost> {
  const deviceId = randomUUID();
  const host = new Host({ deviceId });
  const identity = { id: deviceId, name: 'Host phone', kind: 'phone' } as const;
  const { endpoint, port, waitForPairingCode } = await startNodeEndpoint({ host, identity, interfaces: 'lo' });
  return {
    deviceId,
    host,
    endpoint,
    port,
    takePairingCode: waitForPairingCode,
    async dispose() {
      host.close();
      await endpoint.close();
    },
  };
}
