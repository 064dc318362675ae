import { MAX_REQUEST_BODY_BYTES } from '@lib/constants/protocol';
import { EMPTY_BYTES, joinChunks } from '@lib/util/bytes';
import { decodeUtf8, encodeUtf8 } from '@lib/util/utf8';

import { PeerError } from '../peerError';

const MAX_HEAD_BYTES = 8192;
const CARRIAGE_RETURN = 13;
const LINE_FEED = 10;
const HEADER_PATTERN = /^([\w!#$%&'*+.^`|~-]+):([^\r\n]*)$/;

export interface HttpMessage {
  startLine: string;
  /** By lower-case name. The values of a repeated header are joined with commas. */
  headers: Map<string, string>;
  body: Uint8Array;
}

/** Splits a byte stream into HTTP/1.1 requests or responses. A body needs a Content-Length. */
export class HttpMessageReader {
  private buffer: Uint8Array = EMPTY_BYTES;

  appendData(data: Uint8Array): void {
    this.buffer = this.buffer.length === 0 ? data : joinChunks([this.buffer, data]);
  }

  /** Returns undefined until a message is complete. Throws `invalid_message` or `limit_exceeded`. */
  readMessage(): HttpMessage | undefined {
    const bodyOffset = findBodyOffset(this.buffer.subarray(0, MAX_HEAD_BYTES));
    if (bodyOffset === undefined) {
      if (this.buffer.length >= MAX_HEAD_BYTES) {
        throw new PeerError('limit_exceeded', `the HTTP headers exceed ${MAX_HEAD_BYTES} bytes`);
      }
      return undefined;
    }
    const [startLine, ...headerLines] = decodeUtf8(this.buffer.subarray(0, bodyOffset - 4)).split('\r\n');
    const headers = parseHeaders(headerLines);
    const endOffset = bodyOffset + getBodyLength(headers);
    if (this.buffer.length < endOffset) {
      return undefined;
    }
    const body = this.buffer.subarray(bodyOffset, endOffset);
    this.buffer = this.buffer.subarray(endOffset);
    return { startLine, headers, body };
  }

  /** Returns the bytes after the last message, which belong to the protocol that an upgrade switched to. */
  getRemainingData(): Uint8Array {
    return this.buffer;
  }
}

function findBodyOffset(bytes: Uint8Array): number | undefined {
  for (let index = bytes.indexOf(LINE_FEED); index >= 0; index = bytes.indexOf(LINE_FEED, index + 1)) {
    if (
      bytes[index - 1] === CARRIAGE_RETURN &&
      bytes[index + 1] === CARRIAGE_RETURN &&
      bytes[index + 2] === LINE_FEED
    ) {
      return index + 3;
    }
  }
  return undefined;
}

function parseHeaders(lines: string[]): Map<string, string> {
  const headers = new Map<string, string>();
  for (const line of lines) {
    const match = HEADER_PATTERN.exec(line);
    if (!match) {
      throw new PeerError('invalid_message', 'an HTTP header line is malformed');
    }
    const name = match[1].toLowerCase();
    const value = match[2].trim();
    headers.set(name, headers.has(name) ? `${headers.get(name)}, ${value}` : value);
  }
  return headers;
}

function getBodyLength(headers: Map<string, string>): number {
  const contentLength = headers.get('content-length') ?? '0';
  if (headers.has('transfer-encoding') || !/^\d+$/.test(contentLength)) {
    throw new PeerError('invalid_message', 'an HTTP body needs one Content-Length and no Transfer-Encoding');
  }
  if (Number(contentLength) > MAX_REQUEST_BODY_BYTES) {
    throw new PeerError('limit_exceeded', `the HTTP body exceeds ${MAX_REQUEST_BODY_BYTES} bytes`);
  }
  return Number(contentLength);
}

export function encodeHttpMessage(
  startLine: string,
  headers: Record<string, string>,
  body: Uint8Array = EMPTY_BYTES,
): Uint8Array {
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  return joinChunks([encodeUtf8(`${startLine}\r\n${headerLines.join('')}\r\n`), body]);
}
