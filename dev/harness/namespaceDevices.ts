/** The real server and the app's player code, on a NamespaceNetwork. */

import type { Device, Peer } from '@lib/network/peer';
import type { PeerDirectory } from '@lib/network/peerDirectory';

import type { NodePeerDirectoryOptions } from '../standins/node/peerDirectory';
import { waitForValue } from '../testing/network/waitForValue';
import { PROBE_BUNDLE } from '../testing/requirements';
import { CABLE_INTERFACE, type NamespaceNetwork, WIFI_INTERFACE } from './namespaces';
import { TestServer, type TestServerOptions } from './testServer';

const INTERFACES = `${WIFI_INTERFACE},${CABLE_INTERFACE}`;

export const PHONE_OPTIONS: NodePeerDirectoryOptions = { interfaces: INTERFACES };

export function startNamespaceServer(network: NamespaceNetwork, options: TestServerOptions = {}): Promise<TestServer> {
  return TestServer.start({
    namespace: network.hostNamespace,
    interfaces: INTERFACES,
    serveArguments: [`--cable-interfaces=${CABLE_INTERFACE}`],
    bundlePaths: [PROBE_BUNDLE.path],
    ...options,
  });
}

/** Returns the process id of each session's worker. */
export async function listWorkerProcessIds(server: TestServer): Promise<number[]> {
  const sessions = await server.sendAdminRequest<{ workerProcessId: number }[]>('GET', '/local/v1/sessions');
  return sessions.map(({ workerProcessId }) => workerProcessId);
}

export async function killWorker(server: TestServer): Promise<void> {
  const [processId] = await listWorkerProcessIds(server);
  // The id is 0 until the worker runs, and that would signal this whole process group.
  if (!processId) {
    throw new Error('the server has no running worker');
  }
  process.kill(processId, 'SIGKILL');
}

/** Resolves with the first peer whose row has the `expected` properties. */
export function waitForDevice(directory: PeerDirectory, expected: Partial<Device>): Promise<Peer> {
  const names = Object.keys(expected) as (keyof Device)[];
  return waitForValue(directory, () =>
    directory.getState().peers.find((peer) => names.every((name) => peer.getDevice()[name] === expected[name])),
  );
}
