import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { trackDisposable } from '@/dev/harness/commandLine';
import { PHONE_OPTIONS, startNamespaceServer, waitForDevice } from '@/dev/harness/namespaceDevices';
import { HOST_WIFI_ADDRESS, type NamespaceNetwork } from '@/dev/harness/namespaces';
import type { TestServer } from '@/dev/harness/testServer';
import { createNodeDiscovery } from '@/dev/standins/node/discovery';
import { createNodePeerDirectory } from '@/dev/standins/node/peerDirectory';
import { waitForValue } from '@/dev/testing/network/waitForValue';
import { defineTool, describeWithRequirements } from '@/dev/testing/requirements';
import type { PeerDirectory } from '@lib/network/peerDirectory';
import type { NetworkPlatform } from '@lib/platform/networkPlatform';

import { setUpNetworkTests } from './support';

const { addCleanup, createNetwork } = setUpNetworkTests();
let network: NamespaceNetwork;

function startServer(): Promise<TestServer> {
  return trackDisposable(addCleanup, startNamespaceServer(network));
}

async function startDirectory(platform?: Partial<NetworkPlatform>): Promise<PeerDirectory> {
  const directory = await createNodePeerDirectory({ ...PHONE_OPTIONS, platform });
  addCleanup(() => directory.close());
  return directory;
}

beforeEach(async () => {
  network = await createNetwork();
});

describe("the app's directory, over mDNS", () => {
  it('lists a host that started first, with its plugins', async () => {
    const { deviceId, port } = await startServer();

    const peer = await waitForDevice(await startDirectory(), { id: deviceId, status: 'found' });

    expect(peer.getDevice()).toMatchObject({ name: 'Studio PC', link: 'wifi', address: HOST_WIFI_ADDRESS, port });
    expect(await waitForValue(peer, () => peer.getPluginList()?.plugins)).toMatchObject([{ name: 'Test Probe' }]);
  });

  it('lists a host that starts second', async () => {
    const directory = await startDirectory();

    await waitForDevice(directory, { id: (await startServer()).deviceId, status: 'found' });

    expect(directory.getState().peers).toHaveLength(1);
  });

  it('keeps one row for a host that was killed and restarts on another port', async () => {
    const server = await startServer();
    const directory = await startDirectory();
    await waitForDevice(directory, { status: 'found' });

    await server.stop('SIGKILL');
    await server.restart(server.port + 1);
    await waitForDevice(directory, { port: server.port, status: 'found' });

    expect(directory.getState().peers).toHaveLength(1);
  });

  it('finds and prefers a cable that is plugged in after both started', async () => {
    await startServer();
    const directory = await startDirectory();
    await waitForDevice(directory, { link: 'wifi', status: 'found' });

    await network.plugInCable();
    await waitForDevice(directory, { link: 'cable' });

    expect(directory.getState().peers).toHaveLength(1);
  });

  it('finds a host that has only a cable', async () => {
    await network.setHostWifi(false);
    await startServer();
    const directory = await startDirectory();

    await network.plugInCable();

    expect((await waitForDevice(directory, { status: 'found' })).getDevice().link).toBe('cable');
  });
});

it('connects to a typed address without mDNS', async () => {
  const { deviceId, port } = await startServer();
  const directory = await startDirectory({ discovery: createNodeDiscovery({ interfaces: 'lo' }) });
  await waitForValue(directory, () => !directory.getState().isOffline);

  const peer = await directory.addPeerByAddress(`${HOST_WIFI_ADDRESS}:${port}`);

  expect(peer.getDevice()).toMatchObject({ id: deviceId, status: 'found' });
});

const AVAHI_TOOLS = [
  defineTool('avahi-daemon', 'avahi-daemon'),
  defineTool('avahi-browse', 'avahi-utils'),
  defineTool('dbus-daemon', 'dbus'),
];

describeWithRequirements('Avahi', AVAHI_TOOLS, () => {
  /** Returns the first resolved service. The daemons have a private /run, and end with their PID namespace. */
  async function resolveWithAvahi(): Promise<string> {
    const script = `
      mount -t tmpfs tmpfs /run && mkdir /run/dbus && dbus-daemon --system &&
      avahi-daemon --daemonize --no-chroot --no-drop-root --no-rlimits --file=/dev/null &&
      until avahi-browse --resolve --parsable --terminate _plughop._tcp | grep '^=.*IPv4'; do sleep 0.1; done`;
    const isolation = ['unshare', '--mount', '--pid', '--kill-child'];
    const command = ['netns', 'exec', network.routerNamespace, ...isolation, 'sh', '-c', script];
    return (await promisify(execFile)('ip', command, { timeout: 30_000, killSignal: 'SIGKILL' })).stdout;
  }

  it("resolves the server's announcement", async () => {
    const { deviceId, port } = await startServer();

    const [, , , name, , , , address, resolvedPort, txt] = (await resolveWithAvahi()).trim().split(';');

    expect([name, address, Number(resolvedPort)]).toEqual([`plughop-${deviceId}`, HOST_WIFI_ADDRESS, port]);
    expect(txt.split(' ').sort()).toEqual([`"id=${deviceId}"`, '"version=1"']);
  });
});
