import { randomUUID } from 'node:crypto';

import { Host } from '@lib/host/host';
import { DELAY_PLUGIN_ID, SYNTH_PLUGIN_ID } from '@lib/synth/pluginIds';

import { startNodeEndpoint } from '@/dev/standins/node/endpoint';

import { defineConformanceTests } from './suite';

describe('the TypeScript host', () => {
  defineConformanceTests(async () => {
    const deviceId = randomUUID();
    const host = new Host({ deviceId });
    const identity = { id: deviceId, name: 'Host tablet', kind: 'tablet' } as const;
    const { endpoint, port, waitForPairingCode, close } = await startNodeEndpoint({ host, identity, interfaces: 'lo' });
    return {
      deviceId,
      port,
      plugins: {
        synthId: SYNTH_PLUGIN_ID,
        exactInstrumentId: SYNTH_PLUGIN_ID,
        effectId: DELAY_PLUGIN_ID,
        neutralEffectValues: { mix: 0 },
        silentEffectValues: { mix: 100, time: 2000 },
      },
      takePairingCode: waitForPairingCode,
      stopSession: async (sessionId) => host.stopSession(sessionId),
      unpairPlayer: (playerId) => endpoint.unpairPlayer(playerId),
      shutDown: async () => host.close(),
      async dispose() {
        host.close();
        await close();
      },
    };
  });
});
