import { DELAY_PLUGIN_ID, SYNTH_PLUGIN_ID } from '@lib/synth/pluginIds';

import { startPhoneHost } from '@/dev/harness/phoneHost';

import { defineConformanceTests } from './suite';

describe('the TypeScript host', () => {
  defineConformanceTests(async () => {
    const { host, endpoint, ...phone } = await startPhoneHost();
    return {
      ...phone,
      plugins: {
        synthId: SYNTH_PLUGIN_ID,
        exactInstrumentId: SYNTH_PLUGIN_ID,
        effectId: DELAY_PLUGIN_ID,
        neutralEffectValues: { mix: 0 },
        silentEffectValues: { mix: 100, time: 2000 },
      },
      stopSession: async (sessionId) => host.stopSession(sessionId),
      unpairPlayer: (playerId) => endpoint.unpairPlayer(playerId),
      shutDown: async () => host.close(),
    };
  });
});
