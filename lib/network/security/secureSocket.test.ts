import fc from 'fast-check';

import { nodeCrypto } from '@/dev/standins/node/crypto';
import { FakeTcpSocket } from '@/dev/testing/network/fakeTcpSocket';
import { createPatternBytes } from '@/dev/testing/network/patternBytes';
import { SocketRecorder } from '@/dev/testing/network/socketRecorder';
import { EMPTY_BYTES } from '@lib/util/bytes';

import { encodeFrame, Opcode } from '../websocket/frames';
import { WebSocketConnection } from '../websocket/webSocketConnection';
import { CipherState } from './noise';
import { FRAGMENT_BYTES, SecureSocket } from './secureSocket';

const MAX_MESSAGE_BYTES = 4 * FRAGMENT_BYTES;

function createSecureSocket(createMask?: () => Uint8Array) {
  const tcpSocket = new FakeTcpSocket();
  const createCipher = () => new CipherState(nodeCrypto, new Uint8Array(32));
  const transport = { sendCipher: createCipher(), receiveCipher: createCipher(), handshakeHash: EMPTY_BYTES };
  const webSocket = new WebSocketConnection(tcpSocket, EMPTY_BYTES, createMask);
  return { tcpSocket, socket: new SecureSocket(webSocket, transport, MAX_MESSAGE_BYTES) };
}

/** Returns the TCP writes that `sendMessages` causes. */
async function captureWrites(sendMessages: (socket: SecureSocket) => void): Promise<Uint8Array[]> {
  const { socket, tcpSocket } = createSecureSocket();
  sendMessages(socket);
  await new Promise(setImmediate);
  return tcpSocket.writes;
}

function receiveWrites(writes: Uint8Array[]): SocketRecorder {
  const { socket, tcpSocket } = createSecureSocket(() => new Uint8Array(4));
  writes.forEach((write) => tcpSocket.receiveData(write));
  return new SocketRecorder(socket);
}

it.each([
  [0, 1],
  [FRAGMENT_BYTES, 1],
  [FRAGMENT_BYTES + 1, 2],
  [MAX_MESSAGE_BYTES, 4],
])('carries %i bytes in %i writes, aligned for float32', async (byteCount, writeCount) => {
  const message = createPatternBytes(byteCount);

  const writes = await captureWrites((socket) => socket.send(message));

  const [received] = receiveWrites(writes).messages;
  expect(writes).toHaveLength(writeCount);
  expect(Buffer.compare(received, message)).toBe(0);
  expect(received.byteOffset % 4).toBe(0);
});

it('lets only an urgent message overtake a fragmented one', async () => {
  const writes = await captureWrites((socket) => {
    socket.send(new Uint8Array(MAX_MESSAGE_BYTES));
    socket.send(new Uint8Array(1));
    socket.send(new Uint8Array(2), true);
  });

  expect(receiveWrites(writes).messages.map(({ length }) => length)).toEqual([2, MAX_MESSAGE_BYTES, 1]);
});

it('lets the caller reuse a message that is still queued', async () => {
  const writes = await captureWrites((socket) => {
    const message = new Uint8Array(MAX_MESSAGE_BYTES).fill(7);
    socket.send(message);
    message.fill(0);
  });

  expect(receiveWrites(writes).messages[0].at(-1)).toBe(7);
});

it('closes with 1009 on an oversized message', async () => {
  const writes = await captureWrites((socket) => socket.send(new Uint8Array(MAX_MESSAGE_BYTES + 1)));

  expect(receiveWrites(writes)).toMatchObject({ messages: [], closure: { status: 1009 } });
});

it('closes with 1008 on a changed ciphertext', async () => {
  const [write] = await captureWrites((socket) => socket.send(new Uint8Array(8)));
  write[4] ^= 1;

  expect(receiveWrites([write])).toMatchObject({ messages: [], closure: { status: 1008 } });
});

it('closes with 1008 on a repeated message', async () => {
  const [write] = await captureWrites((socket) => socket.send(new Uint8Array(8)));

  expect(receiveWrites([write, write])).toMatchObject({ messages: { length: 1 }, closure: { status: 1008 } });
});

it('reassembles any sequence of fragments, up to the first invalid marker', () => {
  const property = fc.property(fc.array(fc.nat(3)), (markers) => {
    const cipher = new CipherState(nodeCrypto, new Uint8Array(32));
    // Each fragment's payload is its marker.
    const writes = markers.map((marker) => encodeFrame(Opcode.binary, cipher.encrypt(Uint8Array.of(marker, marker))));

    const { messages, closure } = receiveWrites(writes);

    const [validMarkers] = markers.join('').split('3');
    const texts = messages.map((message) => message.join(''));
    expect(texts.filter((text) => text === '0')).toEqual(validMarkers.match(/0/g) ?? []);
    expect(texts.filter((text) => text !== '0')).toEqual(validMarkers.replaceAll('0', '').match(/1*2/g) ?? []);
    expect(closure?.status).toBe(markers.includes(3) ? 1007 : undefined);
  });
  fc.assert(property, { seed: 1 });
});
