import { randomUUID } from 'node:crypto';

import { Host } from '@lib/host/host';

import { startNodeEndpoint } from '../standins/node/endpoint';
import type { PairableHost } from './pairedPlayer';

export interface PhoneHost extends PairableHost {
  deviceId: string;
  dispose(): Promise<void>;
}

/** Starts the app's own host and endpoint on a loopback port. */
export async function startPhoneHost(): Promise<PhoneHost> {
  const deviceId = randomUUID();
  const host = new Host({ deviceId });
  const identity = { id: deviceId, name: 'Host phone', kind: 'phone' } as const;
  const endpoint = await startNodeEndpoint({ host, identity, interfaces: 'lo' });
  return {
    deviceId,
    port: endpoint.port,
    takePairingCode: endpoint.waitForPairingCode,
    async dispose() {
      host.close();
      await endpoint.close();
    },
  };
}
