import { TestServer } from '@/dev/harness/testServer';
import {
  CALF_BUNDLE,
  defineTestPlugin,
  describeWithRequirements,
  PROBE_BUNDLE,
  WORKER,
} from '@/dev/testing/requirements';

import { defineConformanceTests } from './suite';

const BUNDLES = [CALF_BUNDLE, PROBE_BUNDLE, defineTestPlugin('lv2/gain.lv2')];
/** Hides this computer's sound server and sound cards, because the suite expects a host without a sound output. */
const NO_SOUND_ENVIRONMENT = { PULSE_SERVER: 'unix:/dev/null', ALSA_CONFIG_PATH: '/dev/null' };

describeWithRequirements('the Go host', [WORKER, ...BUNDLES], () => {
  defineConformanceTests(async () => {
    const bundlePaths = BUNDLES.map(({ path }) => path);
    const server = await TestServer.start({ bundlePaths, environment: NO_SOUND_ENVIRONMENT });
    return {
      deviceId: server.deviceId,
      port: server.port,
      plugins: {
        synthId: 'lv2:http://calf.sourceforge.net/plugins/Monosynth',
        exactInstrumentId: 'lv2:urn:plughop:test:probe',
        effectId: 'lv2:urn:plughop:test:gain',
        neutralEffectValues: { gain: 1 },
        silentEffectValues: { gain: 0 },
      },
      takePairingCode: () => server.takePairingCode(),
      stopSession: (sessionId) => server.sendAdminRequest('DELETE', `/local/v1/sessions/${sessionId}`),
      async unpairPlayer(playerId) {
        await server.runCommand('unpair-device', playerId);
      },
      shutDown: () => server.stop(),
      dispose: () => server.dispose(),
    };
  });
});
