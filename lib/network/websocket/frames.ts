/** RFC 6455 frames, without extensions. */

import { joinChunks } from '@lib/util/bytes';

import { CloseStatus } from '../messageSocket';

export const Opcode = { continuation: 0, text: 1, binary: 2, close: 8, ping: 9, pong: 10 } as const;

/** Each WebSocket message is one Noise message. */
export const MAX_PAYLOAD_BYTES = 65_535;
export const MAX_CONTROL_PAYLOAD_BYTES = 125;
export const MASK_BYTES = 4;

const FINAL_BIT = 0x80;
const RESERVED_BITS = 0x70;
const OPCODE_BITS = 0x0f;
const MASK_BIT = 0x80;
const LENGTH_BITS = 0x7f;
const LENGTH_CODE_16_BIT = 126;
const LENGTH_CODE_64_BIT = 127;
const BASE_HEADER_BYTES = 2;

export interface Frame {
  opcode: number;
  isFinal: boolean;
  payload: Uint8Array;
}

/** A violation that ends the connection with `status`. */
export class FrameError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** Only a client masks, and a player's messages are short, so audio never passes through this loop. */
function applyMask(bytes: Uint8Array, payloadOffset: number, payloadLength: number): void {
  const maskOffset = payloadOffset - MASK_BYTES;
  for (let index = 0; index < payloadLength; index++) {
    bytes[payloadOffset + index] ^= bytes[maskOffset + (index & 3)];
  }
}

/** Returns one final frame. A client passes a mask, and a server passes none. */
export function encodeFrame(opcode: number, payload: Uint8Array, mask?: Uint8Array): Uint8Array {
  const length = payload.length;
  if (length > MAX_PAYLOAD_BYTES) {
    throw new RangeError(`payload length ${length} exceeds ${MAX_PAYLOAD_BYTES} bytes`);
  }
  const hasExtendedLength = length >= LENGTH_CODE_16_BIT;
  const payloadOffset = BASE_HEADER_BYTES + (hasExtendedLength ? 2 : 0) + (mask ? MASK_BYTES : 0);
  const frame = new Uint8Array(payloadOffset + length);
  frame[0] = FINAL_BIT | opcode;
  frame[1] = (mask ? MASK_BIT : 0) | (hasExtendedLength ? LENGTH_CODE_16_BIT : length);
  if (hasExtendedLength) {
    frame[2] = length >> 8;
    frame[3] = length & 0xff;
  }
  frame.set(payload, payloadOffset);
  if (mask) {
    frame.set(mask, payloadOffset - MASK_BYTES);
    applyMask(frame, payloadOffset, length);
  }
  return frame;
}

/** Splits a byte stream into frames. A frame that lies within one chunk is not copied. */
export class FrameReader {
  private chunks: Uint8Array[] = [];
  private byteCount = 0;
  /** The size of the incomplete frame, so that its chunks are joined once. */
  private requiredByteCount = BASE_HEADER_BYTES;

  constructor(private readonly expectsMask: boolean) {}

  /** Takes ownership of `data`. */
  appendData(data: Uint8Array): void {
    if (data.length > 0) {
      this.chunks.push(data);
      this.byteCount += data.length;
    }
  }

  /** Returns undefined until a frame is complete. Throws a FrameError as soon as a header is invalid. */
  readFrame(): Frame | undefined {
    if (this.byteCount < this.requiredByteCount) {
      return undefined;
    }
    const bytes = joinChunks(this.chunks);
    this.validateBaseHeader(bytes[0], bytes[1]);

    const lengthCode = bytes[1] & LENGTH_BITS;
    const lengthByteCount = lengthCode === LENGTH_CODE_64_BIT ? 8 : lengthCode === LENGTH_CODE_16_BIT ? 2 : 0;
    const lengthEndOffset = BASE_HEADER_BYTES + lengthByteCount;
    if (bytes.length < lengthEndOffset) {
      return this.keepIncompleteFrame(bytes, lengthEndOffset);
    }
    let length = lengthByteCount === 0 ? lengthCode : 0;
    for (let offset = BASE_HEADER_BYTES; offset < lengthEndOffset; offset++) {
      length = length * 256 + bytes[offset];
    }
    if (length > MAX_PAYLOAD_BYTES) {
      throw new FrameError(CloseStatus.messageTooBig, `frame length ${length} exceeds ${MAX_PAYLOAD_BYTES} bytes`);
    }

    const payloadOffset = lengthEndOffset + (this.expectsMask ? MASK_BYTES : 0);
    const endOffset = payloadOffset + length;
    if (bytes.length < endOffset) {
      return this.keepIncompleteFrame(bytes, endOffset);
    }
    if (this.expectsMask) {
      applyMask(bytes, payloadOffset, length);
    }
    this.byteCount -= endOffset;
    this.chunks = this.byteCount > 0 ? [bytes.subarray(endOffset)] : [];
    this.requiredByteCount = BASE_HEADER_BYTES;
    return {
      opcode: bytes[0] & OPCODE_BITS,
      isFinal: (bytes[0] & FINAL_BIT) !== 0,
      payload: bytes.subarray(payloadOffset, endOffset),
    };
  }

  private keepIncompleteFrame(bytes: Uint8Array, requiredByteCount: number): undefined {
    this.chunks = [bytes];
    this.requiredByteCount = requiredByteCount;
    return undefined;
  }

  private validateBaseHeader(firstByte: number, secondByte: number): void {
    if ((firstByte & RESERVED_BITS) !== 0) {
      throw new FrameError(CloseStatus.protocolError, 'a frame has reserved bits set');
    }
    if (((secondByte & MASK_BIT) !== 0) !== this.expectsMask) {
      throw new FrameError(CloseStatus.protocolError, 'a client must mask its frames, and a server must not');
    }
    const isControl = (firstByte & OPCODE_BITS) >= Opcode.close;
    if (isControl && ((firstByte & FINAL_BIT) === 0 || (secondByte & LENGTH_BITS) > MAX_CONTROL_PAYLOAD_BYTES)) {
      throw new FrameError(CloseStatus.protocolError, 'a control frame is fragmented or too long');
    }
  }
}
