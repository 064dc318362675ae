import { hex } from '@scure/base';
import fc from 'fast-check';

import { FakeTcpSocket } from '@/dev/testing/network/fakeTcpSocket';
import { SocketRecorder } from '@/dev/testing/network/socketRecorder';
import { EMPTY_BYTES, joinChunks } from '@lib/util/bytes';

import { encodeFrame, MAX_PAYLOAD_BYTES, Opcode } from './frames';
import { WebSocketConnection } from './webSocketConnection';

const MASK = hex.decode('37fa213d');

function createConnection(role: 'client' | 'server') {
  const socket = new FakeTcpSocket();
  const connection = new WebSocketConnection(socket, EMPTY_BYTES, role === 'client' ? () => MASK : undefined);
  return { socket, connection, recorder: new SocketRecorder(connection) };
}

it('masks a message as in the example of RFC 6455, with one write', () => {
  const { socket, connection } = createConnection('client');

  connection.send(Buffer.from('Hello'));

  expect(socket.writes.map((write) => hex.encode(write))).toEqual(['828537fa213d7f9f4d5158']);
});

it('does not copy a message that arrives in one chunk', () => {
  const { socket, recorder } = createConnection('client');
  const frame = encodeFrame(Opcode.binary, new Uint8Array(1000));

  socket.receiveData(frame);

  expect(recorder.messages[0].buffer).toBe(frame.buffer);
});

it('delivers the same messages however the stream is split', () => {
  const messagesArbitrary = fc.array(fc.uint8Array({ maxLength: 300, size: 'max' }), { maxLength: 5 });
  fc.assert(
    fc.property(messagesArbitrary, fc.integer({ min: 1, max: 400 }), (messages, chunkLength) => {
      const { socket, recorder } = createConnection('server');
      const stream = joinChunks(messages.map((message) => encodeFrame(Opcode.binary, message, MASK)));
      for (let offset = 0; offset < stream.length; offset += chunkLength) {
        socket.receiveData(stream.slice(offset, offset + chunkLength));
      }
      expect(recorder.messages.map((bytes) => hex.encode(bytes))).toEqual(messages.map((bytes) => hex.encode(bytes)));
    }),
    { seed: 1 },
  );
});

it('never throws on arbitrary input', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array()), fc.constantFrom('client', 'server'), (chunks, role) => {
      const { socket } = createConnection(role);
      expect(() => chunks.forEach((chunk) => socket.receiveData(chunk))).not.toThrow();
    }),
    { seed: 1, numRuns: 500 },
  );
});

it.each([
  ['a masked frame from a server', '828000000000', 1002],
  ['reserved bits', 'c200', 1002],
  ['a reserved opcode', '8300', 1002],
  ['a fragmented ping', '0900', 1002],
  ['a long ping', '897e', 1002],
  ['a continuation without a start', '8000', 1002],
  ['a new message inside a fragmented one', '02008200', 1002],
  ['a truncated close status', '880103', 1002],
  ['a text message', '8100', 1003],
  ['a flood of pings', '890100'.repeat(10_000), 1008],
  ['a flood of empty fragments', `0200${'0000'.repeat(10_000)}`, 1008],
  ['the header of an oversized frame', '827f0000000000010000', 1009],
  ['oversized fragments', `027effff${'00'.repeat(MAX_PAYLOAD_BYTES)}800100`, 1009],
])('closes on %s', (_, input, status) => {
  const { socket, recorder } = createConnection('client');

  socket.receiveData(hex.decode(input));

  expect(recorder.closure).toMatchObject({ status });
  expect(socket.isClosed).toBe(true);
});

it('closes when the peer stops reading', () => {
  const { connection, recorder } = createConnection('server');

  for (let count = 0; count < 200; count++) {
    connection.send(new Uint8Array(MAX_PAYLOAD_BYTES));
  }

  expect(recorder.closure).toMatchObject({ status: 1008 });
});
