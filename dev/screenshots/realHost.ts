import { buildServer } from '../harness/build';
import { trackDisposable, type AddCleanup } from '../harness/commandLine';
import { TestServer } from '../harness/testServer';
import { startRelay } from '../relay/relay';
import { CALF_BUNDLE, defineLv2Bundle, defineTool, findSkipReason, MDA_BUNDLE, WORKER } from '../testing/requirements';

const BUNDLES = [
  CALF_BUNDLE,
  MDA_BUNDLE,
  defineLv2Bundle('Kars.lv2', 'dpf-plugins-lv2'),
  defineLv2Bundle('Nekobi.lv2', 'dpf-plugins-lv2'),
];

/** Starts the real server and a relay to it. `query` makes the preview use that relay. */
export async function startRealHost(
  previewUrl: string,
  addCleanup: AddCleanup,
): Promise<{ query: string; host: TestServer }> {
  buildServer();
  const problem = findSkipReason([WORKER, defineTool('Xvfb', 'xvfb'), ...BUNDLES]);
  if (problem !== undefined) {
    throw new Error(problem);
  }
  const host = await trackDisposable(addCleanup, TestServer.start({ bundlePaths: BUNDLES.map(({ path }) => path) }));
  const relay = await startRelay({ port: 0, allowedOrigins: [new URL(previewUrl).origin], interfaces: 'lo' });
  addCleanup(() => relay.close());
  relay.setLocalHostPorts([host.port]);
  return { query: `relayPort=${relay.port}`, host };
}
