import { once } from 'node:events';
import { WebSocket as NodeWebSocket } from 'ws';

import type { NetworkPlatform } from '@lib/platform/networkPlatform';

import { startPhoneHost } from '../harness/phoneHost';
import { browserCrypto } from '../standins/browser/crypto';
import { createRelayDiscovery } from '../standins/browser/discovery';
import { RelayClient } from '../standins/browser/relayClient';
import { createRelayTcp } from '../standins/browser/tcp';
import { createNodePeerDirectory, pairWithPeer } from '../standins/node/peerDirectory';
import * as nodeTcp from '../standins/node/tcp';
import { createTcpHttpTransport } from '../standins/tcpHttpTransport';
import { waitForValue } from '../testing/network/waitForValue';
import { type Relay, startRelay } from './relay';

const PREVIEW_ORIGIN = 'http://localhost:8082';

let relay: Relay;
let connectSocket: jest.SpyInstance;

function openWebSocket(origin: string): NodeWebSocket {
  return new NodeWebSocket(`ws://127.0.0.1:${relay.port}`, { origin });
}

function createPagePlatform(): Pick<NetworkPlatform, 'tcp' | 'httpTransport' | 'discovery' | 'crypto'> {
  const client = new RelayClient(() => openWebSocket(PREVIEW_ORIGIN) as unknown as WebSocket);
  const tcp = createRelayTcp(client);
  const discovery = createRelayDiscovery(client);
  return { tcp, httpTransport: createTcpHttpTransport(tcp), discovery, crypto: browserCrypto };
}

beforeEach(async () => {
  const tcp = nodeTcp.createNodeTcp();
  connectSocket = jest.spyOn(tcp, 'connect');
  jest.spyOn(nodeTcp, 'createNodeTcp').mockReturnValueOnce(tcp);
  relay = await startRelay({ port: 0, allowedOrigins: [PREVIEW_ORIGIN], interfaces: 'lo' });
});
afterEach(() => relay.close());

it('lets a page discover a local host, pair with it and connect', async () => {
  const phone = await startPhoneHost();
  relay.setLocalHostPorts([phone.port]);
  const directory = await createNodePeerDirectory({ platform: createPagePlatform(), interfaces: 'lo' });
  try {
    const peer = await waitForValue(directory, () => directory.getPeer(phone.deviceId));
    await pairWithPeer(peer, phone.takePairingCode);

    expect(peer.getDevice()).toMatchObject({ name: 'Host phone', status: 'connected', link: 'loopback' });
  } finally {
    directory.close();
    await phone.dispose();
  }
});

it('lets one page connect to another', async () => {
  const server = await createPagePlatform().tcp.listen(0, (socket) =>
    socket.setListener({ onData: (data) => socket.write(data), onClose: jest.fn() }),
  );

  const socket = await createPagePlatform().tcp.connect({ address: '127.0.0.1', port: server.port }, 5000);
  socket.write(Uint8Array.of(42));

  const data = await new Promise<Uint8Array>((onData) => socket.setListener({ onData, onClose: jest.fn() }));
  expect([...data]).toEqual([42]);
});

it('refuses a page from another origin', async () => {
  await expect(once(openWebSocket('http://localhost:1'), 'open')).rejects.toThrow('401');
});

it('opens no socket to an address outside its links', async () => {
  connectSocket.mockRejectedValue(new Error('the relay tried to connect'));

  const connection = createPagePlatform().tcp.connect({ address: '192.0.2.1', port: 80 }, 1000);

  await expect(connection).rejects.toThrow('not on a local link');
});
