import { PairedPlayer } from '../harness/pairedPlayer';
import { TestServer, type TestServerOptions } from '../harness/testServer';
import type { Requirement } from './requirements';

/** Gives the enclosing `describe` a real server that has `bundles`, and a player that is paired with it. */
export function setUpPairedServer(
  bundles: Requirement[],
  serverOptions: TestServerOptions = {},
): { getServer(): TestServer; getPlayer(): PairedPlayer } {
  let server: TestServer;
  let player: PairedPlayer;

  beforeAll(async () => {
    server = await TestServer.start({ ...serverOptions, bundlePaths: bundles.map(({ path }) => path) });
    player = await PairedPlayer.pair(server, { interfaces: 'lo' });
  });

  afterAll(async () => {
    player?.close();
    await server?.dispose();
  });

  return { getServer: () => server, getPlayer: () => player };
}
