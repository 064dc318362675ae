import { PairedPlayer } from '../harness/pairedPlayer';
import { TestServer, type TestServerOptions } from '../harness/testServer';
import type { Requirement } from './requirements';
import { TestSession, type TestSessionOptions } from './testSession';

export interface ServerSessions {
  getServer(): TestServer;
  openSession(pluginName: string, options?: Omit<TestSessionOptions, 'peer' | 'plugin'>): Promise<TestSession>;
}

/** Gives the enclosing `describe` a real server that has `bundles`, and a player that is paired with it. */
export function setUpServerSessions(bundles: Requirement[], serverOptions: TestServerOptions = {}): ServerSessions {
  const testSessions: TestSession[] = [];
  let server: TestServer;
  let player: PairedPlayer;

  beforeAll(async () => {
    server = await TestServer.start({ ...serverOptions, bundlePaths: bundles.map(({ path }) => path) });
    player = await PairedPlayer.pair(server, { interfaces: 'lo' });
  });
  afterEach(() => testSessions.splice(0).forEach(({ session }) => session.close()));
  afterAll(async () => {
    player?.close();
    await server?.dispose();
  });

  return {
    getServer: () => server,
    async openSession(pluginName, options) {
      const testSession = new TestSession({ ...options, peer: player.peer, plugin: player.findPlugin(pluginName) });
      testSessions.push(testSession);
      await testSession.session.waitUntilOpen();
      return testSession;
    },
  };
}
