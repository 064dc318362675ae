import { TestPeer, type TestPeerOptions } from '../testPeer/testPeer';
import { TestSession, type TestSessionOptions } from './testSession';

interface TestPeerSessionOptions extends Omit<TestSessionOptions, 'peer' | 'plugin'> {
  peerOptions?: TestPeerOptions;
  /** Default: the test peer's first instrument, which sounds like the built-in synth. */
  pluginId?: string;
}

type TestPeerSession = TestSession & { peer: TestPeer };

const startedSessions: TestPeerSession[] = [];

/** Starts to open a session on a new TestPeer that has no delay. Call `closeTestPeerSessions` after each test. */
export function startTestPeerSession({
  peerOptions,
  pluginId,
  ...options
}: TestPeerSessionOptions = {}): TestPeerSession {
  const peer = new TestPeer({ latencyMs: 0, ...peerOptions });
  const [plugin] = peer.getPluginList().plugins.filter(({ id }) => pluginId === undefined || id === pluginId);
  const testSession = Object.assign(new TestSession({ ...options, peer, plugin }), { peer });
  startedSessions.push(testSession);
  return testSession;
}

export async function openTestPeerSession(options?: TestPeerSessionOptions): Promise<TestPeerSession> {
  const testSession = startTestPeerSession(options);
  await testSession.session.waitUntilOpen();
  return testSession;
}

export function closeTestPeerSessions(): void {
  for (const { session, peer } of startedSessions.splice(0)) {
    session.close();
    peer.close();
  }
}
