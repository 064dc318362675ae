import type { TestServer, TestServerOptions } from '../harness/testServer';
import { setUpPairedServer } from './pairedServer';
import type { Requirement } from './requirements';
import { TestSession, type TestSessionOptions } from './testSession';

interface ServerSessions {
  getServer(): TestServer;
  openSession(pluginName: string, options?: Omit<TestSessionOptions, 'peer' | 'plugin'>): Promise<TestSession>;
}

/** Like `setUpPairedServer`, for tests of a PlayerSession. Each session closes after its test. */
export function setUpServerSessions(bundles: Requirement[], serverOptions: TestServerOptions = {}): ServerSessions {
  const testSessions: TestSession[] = [];
  const { getServer, getPlayer } = setUpPairedServer(bundles, serverOptions);

  afterEach(() => testSessions.splice(0).forEach(({ session }) => session.close()));

  return {
    getServer,
    async openSession(pluginName, options) {
      const testSession = new TestSession({
        ...options,
        peer: getPlayer().peer,
        plugin: getPlayer().findPlugin(pluginName),
      });
      testSessions.push(testSession);
      await testSession.session.waitUntilOpen();
      return testSession;
    },
  };
}
