import { trackDisposable } from '@/dev/harness/commandLine';
import { DatabaseProxy } from '@/dev/harness/databaseProxy';
import { killWorker, listWorkerProcessIds, PHONE_OPTIONS } from '@/dev/harness/namespaceDevices';
import { HOST_WIFI_ADDRESS, type NamespaceNetwork } from '@/dev/harness/namespaces';
import { NamespaceSession } from '@/dev/harness/namespaceSession';
import { PairedPlayer } from '@/dev/harness/pairedPlayer';
import { collectNotices, waitForSessionState } from '@/dev/testing/sessionListener';
import type { SessionNotice } from '@lib/player/playerSession';

import { setUpNetworkTests } from './support';

const EDITED_LEVEL = 0.25;

const { addCleanup, createNetwork } = setUpNetworkTests();
let network: NamespaceNetwork;
let databaseProxy: DatabaseProxy;
let probeSession: NamespaceSession;
let notices: SessionNotice[];

beforeEach(async () => {
  network = await createNetwork();
  databaseProxy = await trackDisposable(addCleanup, DatabaseProxy.start());
  probeSession = await NamespaceSession.start(network, addCleanup, {
    server: { mapDatabaseUrl: (url) => databaseProxy.mapDatabaseUrl(url) },
  });
  probeSession.session.setParameter({ instanceId: 0, index: 0 }, EDITED_LEVEL);
  notices = collectNotices(probeSession.session);
});

it('restarts a killed worker with the last sound, and tells the user', async () => {
  await killWorker(probeSession.server);

  expect(await probeSession.measureNoteLevel()).toBe(EDITED_LEVEL);
  expect(notices).toMatchObject([{ kind: 'plugin_restarted' }]);
});

it.each(['SIGKILL', 'SIGTERM'] as const)(
  'reopens the last sound on a server that restarts after %s',
  async (signal) => {
    await probeSession.server.stop(signal);
    await waitForSessionState(probeSession.session, 'reconnecting');
    await probeSession.server.restart();

    expect(await probeSession.measureNoteLevel()).toBe(EDITED_LEVEL);
    expect(notices).toMatchObject([{ kind: 'host_restarted' }]);
    expect(await listWorkerProcessIds(probeSession.server)).toHaveLength(1);
  },
);

it('keeps a session playing, and moves it to a cable, during a database outage', async () => {
  databaseProxy.setAvailable(false);

  await network.plugInCable();
  await probeSession.waitForLink('cable');

  expect(await probeSession.measureNoteLevel()).toBe(EDITED_LEVEL);
  expect(notices).toEqual([]);
});

it('refuses a pairing during a database outage, and accepts one afterwards', async () => {
  const pairPhone = () => PairedPlayer.pair(probeSession.server, { ...PHONE_OPTIONS, hostAddress: HOST_WIFI_ADDRESS });
  databaseProxy.setAvailable(false);
  await expect(pairPhone()).rejects.toMatchObject({ code: 'storage_unavailable' });

  databaseProxy.setAvailable(true);
  const player = await pairPhone();
  addCleanup(() => player.close());

  expect(player.peer.getDevice().status).toBe('connected');
});
