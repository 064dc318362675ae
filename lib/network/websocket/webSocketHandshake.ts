import { sha1 } from '@noble/hashes/legacy.js';
import { base64 } from '@scure/base';

import type { Crypto } from '@lib/platform/crypto';
import type { NetworkPlatform } from '@lib/platform/networkPlatform';
import type { SocketAddress, TcpSocket } from '@lib/platform/tcp';
import { EMPTY_BYTES } from '@lib/util/bytes';
import { decodeUtf8, encodeUtf8 } from '@lib/util/utf8';

import { formatSocketAddress } from '../addresses';
import { createResponseError, createNoResponseError } from '../http/hostApi';
import { encodeHttpMessage, type HttpMessage, HttpMessageReader } from '../http/httpMessage';
import { PeerError } from '../peerError';
import { MASK_BYTES } from './frames';
import { WebSocketConnection } from './webSocketConnection';

/** The time for each step of opening a socket. */
export const HANDSHAKE_TIMEOUT_MS = 5000;

const WEBSOCKET_VERSION = '13';
const ACCEPT_GUID = '258EAFA5-E914-47DA-95CA-C5AB0DC85B11';
const KEY_BYTES = 16;
const KEY_PATTERN = /^[A-Za-z0-9+/]{22}==$/;
const UPGRADE_HEADERS = { Upgrade: 'websocket', Connection: 'Upgrade' };
/** One native call supplies the masks of 256 frames. */
const MASK_POOL_BYTES = 1024;

function computeAcceptValue(key: string): string {
  return base64.encode(sha1(encodeUtf8(key + ACCEPT_GUID)));
}

function hasUpgradeHeaders(headers: HttpMessage['headers']): boolean {
  return headers.get('upgrade')?.toLowerCase() === 'websocket' && /\bupgrade\b/i.test(headers.get('connection') ?? '');
}

function createMaskSource(crypto: Crypto): () => Uint8Array {
  let pool: Uint8Array = EMPTY_BYTES;
  let offset = 0;
  return () => {
    if (offset === pool.length) {
      pool = crypto.getRandomBytes(MASK_POOL_BYTES);
      offset = 0;
    }
    offset += MASK_BYTES;
    return pool.subarray(offset - MASK_BYTES, offset);
  };
}

function checkUpgradeResponse({ startLine, headers, body }: HttpMessage, key: string, target: SocketAddress): void {
  if (!startLine.startsWith('HTTP/1.1 101')) {
    throw createResponseError(target, JSON.parse(decodeUtf8(body)));
  }
  if (!hasUpgradeHeaders(headers) || headers.get('sec-websocket-accept') !== computeAcceptValue(key)) {
    throw new PeerError('invalid_message', 'the upgrade response does not match Sec-WebSocket-Key');
  }
}

/** Opens a WebSocket as the client. Rejects with the host's refusal, `invalid_message` or `unreachable`. */
export async function connectWebSocket(
  { tcp, crypto }: Pick<NetworkPlatform, 'tcp' | 'crypto'>,
  target: SocketAddress,
  path: string,
): Promise<WebSocketConnection> {
  const socket = await tcp.connect(target, HANDSHAKE_TIMEOUT_MS).catch((error: unknown) => {
    throw createNoResponseError(target, error);
  });
  const key = base64.encode(crypto.getRandomBytes(KEY_BYTES));
  const reader = new HttpMessageReader();

  return new Promise((resolve, reject) => {
    const abortHandshake = (error: PeerError): void => {
      clearTimeout(timer);
      socket.destroy();
      reject(error);
    };
    const timer = setTimeout(() => abortHandshake(createNoResponseError(target, 'timeout')), HANDSHAKE_TIMEOUT_MS);
    socket.setListener({
      onData(data) {
        try {
          reader.appendData(data);
          const response = reader.readMessage();
          if (response) {
            checkUpgradeResponse(response, key, target);
            clearTimeout(timer);
            resolve(new WebSocketConnection(socket, reader.getRemainingData(), createMaskSource(crypto)));
          }
        } catch (error) {
          abortHandshake(error instanceof PeerError ? error : createResponseError(target, undefined));
        }
      },
      onClose: (error) => abortHandshake(createNoResponseError(target, error ?? 'the socket closed')),
    });
    socket.write(
      encodeHttpMessage(`GET ${path} HTTP/1.1`, {
        Host: formatSocketAddress(target),
        ...UPGRADE_HEADERS,
        'Sec-WebSocket-Key': key,
        'Sec-WebSocket-Version': WEBSOCKET_VERSION,
      }),
    );
  });
}

/** Answers an upgrade request as the server. Throws `invalid_message`, having written nothing, if it is not one. */
export function acceptWebSocket(
  socket: TcpSocket,
  headers: HttpMessage['headers'],
  initialData: Uint8Array,
): WebSocketConnection {
  const key = headers.get('sec-websocket-key') ?? '';
  const version = headers.get('sec-websocket-version');
  if (!hasUpgradeHeaders(headers) || !KEY_PATTERN.test(key) || version !== WEBSOCKET_VERSION) {
    throw new PeerError('invalid_message', `the request is not a version ${WEBSOCKET_VERSION} WebSocket upgrade`);
  }
  socket.write(
    encodeHttpMessage('HTTP/1.1 101 Switching Protocols', {
      ...UPGRADE_HEADERS,
      'Sec-WebSocket-Accept': computeAcceptValue(key),
    }),
  );
  return new WebSocketConnection(socket, initialData);
}
