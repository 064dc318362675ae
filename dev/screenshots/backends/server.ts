import { buildServer } from '../../harness/build';
import { trackDisposable, type AddCleanup } from '../../harness/commandLine';
import { TestServer, type TestServerOptions } from '../../harness/testServer';
import { startRelay } from '../../relay/relay';
import {
  CALF_BUNDLE,
  defineLv2Bundle,
  defineTool,
  findSkipReason,
  MDA_BUNDLE,
  WORKER,
} from '../../testing/requirements';
import type { Backend, StartBackend } from '../script';

const BUNDLES = [
  CALF_BUNDLE,
  MDA_BUNDLE,
  defineLv2Bundle('Kars.lv2', 'dpf-plugins-lv2'),
  defineLv2Bundle('Nekobi.lv2', 'dpf-plugins-lv2'),
];

export interface ServerBackend extends Backend {
  host: TestServer;
}

/** Starts the real server, as "Studio PC", with real plugins. */
export function startPluginHost(addCleanup: AddCleanup, options?: TestServerOptions): Promise<TestServer> {
  buildServer();
  const problem = findSkipReason([WORKER, defineTool('Xvfb', 'xvfb'), ...BUNDLES]);
  if (problem !== undefined) {
    throw new Error(problem);
  }
  return trackDisposable(addCleanup, TestServer.start({ bundlePaths: BUNDLES.map(({ path }) => path), ...options }));
}

/** The preview, with a relay to the real server. */
export function selectServer(options?: TestServerOptions): StartBackend<ServerBackend> {
  return async (builds, addCleanup) => {
    const previewUrl = await builds.getPreviewUrl();
    const host = await startPluginHost(addCleanup, options);
    const relay = await startRelay({ port: 0, allowedOrigins: [new URL(previewUrl).origin], interfaces: 'lo' });
    addCleanup(() => relay.close());
    relay.setLocalHostPorts([host.port]);
    return { url: `${previewUrl}/?relayPort=${relay.port}`, host };
  };
}
