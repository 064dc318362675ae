import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocket, WebSocketServer } from 'ws';

import { nodeCrypto } from '@/dev/standins/node/crypto';
import { createNodeTcp } from '@/dev/standins/node/tcp';
import { createPatternBytes } from '@/dev/testing/network/patternBytes';
import { SocketRecorder } from '@/dev/testing/network/socketRecorder';
import { HttpConnection } from '@lib/host/endpoint/httpConnection';
import { Throttle } from '@lib/network/throttle/throttle';

import type { WebSocketConnection } from './webSocketConnection';
import { connectWebSocket } from './webSocketHandshake';

type Ends = [WebSocketConnection, WebSocket];

const tcp = createNodeTcp();

async function connectToReferenceServer(): Promise<Ends> {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const [connection, [reference]] = await Promise.all([
    connectWebSocket({ tcp, crypto: nodeCrypto }, server.address() as AddressInfo, '/'),
    once(server, 'connection'),
  ]);
  server.close();
  return [connection, reference];
}

async function acceptReferenceClient(): Promise<Ends> {
  const onUpgrade = jest.fn();
  const throttle = new Throttle({ costPerSecond: 10, burstCost: 10 });
  const server = await tcp.listen(
    0,
    (socket) => new HttpConnection(socket, throttle, async () => ({ onUpgrade }), jest.fn()),
  );
  const reference = new WebSocket(`ws://127.0.0.1:${server.port}`);
  await once(reference, 'open');
  server.close();
  return [onUpgrade.mock.calls[0][0], reference];
}

describe.each([
  ["our client and ws's server", connectToReferenceServer],
  ["our server and ws's client", acceptReferenceClient],
])('%s', (_, connectEnds) => {
  let connection: WebSocketConnection;
  let reference: WebSocket;
  let recorder: SocketRecorder;

  beforeEach(async () => {
    [connection, reference] = await connectEnds();
    recorder = new SocketRecorder(connection);
  });
  afterEach(() => reference.terminate());

  it('exchange messages at each boundary of the length encoding', async () => {
    const messages = [0, 125, 126, 65_535].map(createPatternBytes);
    reference.on('message', (message) => reference.send(message));

    messages.forEach((message) => connection.send(message));

    const echoes = await recorder.waitForMessages(messages.length);
    expect(echoes.map((echo, index) => Buffer.compare(echo, messages[index]))).toEqual([0, 0, 0, 0]);
  });

  it('join a fragmented message around a ping', async () => {
    reference.send(Buffer.of(1, 2), { fin: false });
    reference.ping('probe');
    reference.send(Buffer.of(3), { fin: true });

    expect(String(await once(reference, 'pong'))).toBe('probe');
    expect(await recorder.waitForMessages(1)).toEqual([Uint8Array.of(1, 2, 3)]);
  });

  it('pass on our close status, and a reason that fits the frame', async () => {
    connection.close(1008, 'é'.repeat(200));

    const [status, reason] = await once(reference, 'close');
    expect([status, reason.length]).toEqual([1008, 123]);
  });

  it("pass on ws's close status and reason", async () => {
    reference.close(1007, 'bad audio');

    expect(await recorder.waitForClosure()).toEqual({ status: 1007, reason: 'bad audio' });
  });
});
