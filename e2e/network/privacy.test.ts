import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import { type NamespaceNetwork, ROUTER_INTERFACE, WIFI_SUBNET } from '@/dev/harness/namespaces';
import { NamespaceSession, NOTE_ON_C4 } from '@/dev/harness/namespaceSession';
import { createMemoryStorage } from '@/dev/testing/memoryStorage';
import { defineTool, describeWithRequirements } from '@/dev/testing/requirements';
import { waitForSessionState } from '@/dev/testing/sessionListener';

import { setUpNetworkTests } from './support';

const LOCAL_DESTINATIONS = [WIFI_SUBNET, '224.0.0.0/24', 'fe80::/10', 'ff02::/16'];

const { addCleanup, createNetwork } = setUpNetworkTests();

/** Captures all Wi-Fi traffic, which includes whatever is sent to the gateway. Returns the function that ends it. */
async function startCapture(network: NamespaceNetwork): Promise<() => Promise<Buffer>> {
  const command = ['tcpdump', '--immediate-mode', '--buffer-size=65536', '-i', ROUTER_INTERFACE, '-w', '-'];
  const tcpdump = spawn('ip', ['netns', 'exec', network.routerNamespace, ...command]);
  const capture = buffer(tcpdump.stdout);
  const stopCapture = (): Promise<Buffer> => {
    tcpdump.kill();
    return capture;
  };
  addCleanup(stopCapture);
  // Its first output says that it is listening.
  await once(tcpdump.stderr, 'data');
  return stopCapture;
}

function listPackets(capture: Buffer, filter: string): string[] {
  const output = execFileSync('tcpdump', ['-n', '-r', '-', filter], {
    input: capture,
    stdio: 'pipe',
    encoding: 'utf8',
  });
  return output.split('\n').filter((line) => line !== '');
}

/** Also finds content that is only WebSocket-masked: a mask repeats every four bytes, so their difference cancels it. */
function isVisible(capture: Buffer, content: string | Buffer): boolean {
  const cancelMask = (bytes: Buffer) => Buffer.from(bytes.subarray(4).map((byte, index) => byte ^ bytes[index]));
  const pattern = cancelMask(Buffer.from(content));
  // A short or constant pattern would match by chance.
  const isDistinctive = new Set(pattern).size >= 6;
  return capture.includes(content) || (isDistinctive && cancelMask(capture).includes(pattern));
}

describeWithRequirements('a packet capture', [defineTool('tcpdump', 'tcpdump')], () => {
  it('holds no code, key, note or audio in the clear', async () => {
    const network = await createNetwork();
    const stopCapture = await startCapture(network);
    const storage = createMemoryStorage();
    const probeSession = await NamespaceSession.start(network, addCleanup, { phone: { storage } });
    const level = await probeSession.measureNoteLevel();

    const capture = await stopCapture();

    const [, code] = /"code":"(\d{6})"/.exec(probeSession.server.process.getLog())!;
    const key = (await storage.getItem((await storage.getAllKeys()).find((name) => name.startsWith('secret/'))!))!;
    const contents = {
      pairingRequest: '/confirmation HTTP/1.1',
      audioSocketRequest: 'GET /v1/audio',
      code,
      hexadecimalKey: key,
      binaryKey: Buffer.from(key, 'hex'),
      controlMessage: '"type":',
      note: `"data":${JSON.stringify(NOTE_ON_C4)}`,
      audio: Buffer.from(new Float32Array(8).fill(level).buffer),
    };
    const visibleNames = Object.entries(contents).flatMap(([name, content]) =>
      isVisible(capture, content) ? name : [],
    );
    expect(visibleNames).toEqual(['pairingRequest', 'audioSocketRequest']);
  });

  it("holds no packet that leaves the link, also while the phone remembers an unplugged cable's address", async () => {
    const network = await createNetwork();
    const stopCapture = await startCapture(network);
    const probeSession = await NamespaceSession.start(network, addCleanup);
    await network.plugInCable();
    await probeSession.waitForLink('cable');
    await network.setHostWifi(false);
    await network.unplugCable();
    await waitForSessionState(probeSession.session, 'reconnecting');
    await network.setHostWifi(true);
    await probeSession.measureNoteLevel();

    const capture = await stopCapture();

    const isLocal = LOCAL_DESTINATIONS.map((subnet) => `dst net ${subnet}`).join(' or ');
    expect(listPackets(capture, 'udp port 5353')).not.toEqual([]);
    expect(listPackets(capture, `(ip or ip6) and not (${isLocal})`)).toEqual([]);
  });
});
