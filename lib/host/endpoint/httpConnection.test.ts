import fc from 'fast-check';

import { FakeTcpSocket } from '@/dev/testing/network/fakeTcpSocket';
import { Throttle } from '@lib/network/throttle/throttle';
import { decodeUtf8, encodeUtf8 } from '@lib/util/utf8';

import { HttpConnection } from './httpConnection';

const REQUEST = 'POST /echo HTTP/1.1\r\nContent-Length: 2\r\n\r\nhi';

async function serveChunks(chunks: string[]): Promise<{ socket: FakeTcpSocket; responses: string[] }> {
  const socket = new FakeTcpSocket();
  const throttle = new Throttle({ costPerSecond: 10, burstCost: 10 });
  new HttpConnection(socket, throttle, async ({ body }) => ({ json: decodeUtf8(body) }), jest.fn());
  chunks.forEach((chunk) => socket.receiveData(encodeUtf8(chunk)));
  await jest.advanceTimersByTimeAsync(0);
  return { socket, responses: socket.writes.map(decodeUtf8) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('answers a request that arrives byte by byte', async () => {
  const { responses } = await serveChunks([...REQUEST]);

  expect(responses).toEqual([expect.stringMatching(/^HTTP\/1.1 200 OK\r\n.*\r\n\r\n"hi"$/s)]);
});

it('answers pipelined requests on one connection', async () => {
  const { socket, responses } = await serveChunks([REQUEST + REQUEST]);

  expect(responses).toHaveLength(2);
  expect(socket.isClosed).toBe(false);
});

it.each([
  ['a malformed request line', 'HELLO\r\n\r\n', 400],
  ['a malformed header', 'GET / HTTP/1.1\r\nHost : a\r\n\r\n', 400],
  ['two lengths', 'POST / HTTP/1.1\r\nContent-Length: 1\r\nContent-Length: 2\r\n\r\n', 400],
  ['a chunked body', 'POST / HTTP/1.1\r\nTransfer-Encoding: chunked\r\n\r\n', 400],
  ['an oversized body before it arrives', 'POST / HTTP/1.1\r\nContent-Length: 4097\r\n\r\n', 413],
  ['oversized headers', `GET / HTTP/1.1\r\nCookie: ${'a'.repeat(9000)}`, 413],
])('refuses %s and closes', async (_, request, status) => {
  const { socket, responses } = await serveChunks([request]);

  expect(responses).toEqual([expect.stringContaining(`HTTP/1.1 ${status} `)]);
  expect(socket.isClosed).toBe(true);
});

it('refuses too many pipelined requests by the name of the limit', async () => {
  const { socket, responses } = await serveChunks([REQUEST.repeat(2000)]);

  expect(responses).toEqual([expect.stringMatching(/^HTTP\/1.1 413 .*65536 bytes/s)]);
  expect(socket.isClosed).toBe(true);
});

it('closes a connection that never finishes its request', async () => {
  const { socket } = await serveChunks(['GET / HT']);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(socket.isClosed).toBe(true);
});

it('never answers a corrupted request with an internal error', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(REQUEST.length), fc.string({ unit: 'binary-ascii' }), async (index, insertion) => {
      const { responses } = await serveChunks([REQUEST.slice(0, index), insertion, REQUEST.slice(index)]);
      expect(responses.join()).not.toContain('HTTP/1.1 500');
    }),
    { seed: 1 },
  );
});
