import { joinChunks } from '@lib/util/bytes';

import { CloseStatus, type MessageSocket, type MessageSocketListener } from '../messageSocket';
import { SocketEvents } from '../socketEvents';
import type { WebSocketConnection } from '../websocket/webSocketConnection';
import type { TransportState } from './noise';

export const FRAGMENT_BYTES = 16 * 1024;
/** Bounds the memory that a peer which stopped reading can take. It is twice the largest plugin state in base64. */
const MAX_QUEUED_BYTES = 192 * 1024 * 1024;
const Marker = { whole: 0, fragment: 1, lastFragment: 2 } as const;

function createPlaintext(payload: Uint8Array, marker: number): Uint8Array {
  const plaintext = new Uint8Array(payload.length + 1);
  plaintext.set(payload);
  plaintext[payload.length] = marker;
  return plaintext;
}

/** Encrypts and fragments messages, after the Noise handshake. */
export class SecureSocket implements MessageSocket {
  readonly handshakeHash: Uint8Array;
  private readonly events = new SocketEvents();
  /** Plaintexts, because the nonce follows the order of sending. */
  private readonly sendQueue: Uint8Array[] = [];
  private queuedByteCount = 0;
  private fragments: Uint8Array[] = [];
  private fragmentByteCount = 0;
  private firstMessageTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly webSocket: WebSocketConnection,
    private readonly transport: TransportState,
    private readonly maxMessageBytes: number,
  ) {
    this.handshakeHash = transport.handshakeHash;
    webSocket.setListener({
      onMessage: (ciphertext) => this.handleCiphertext(ciphertext),
      onClose: (closure) => {
        clearTimeout(this.firstMessageTimer);
        this.sendQueue.length = 0;
        this.events.emitClose(closure);
      },
    });
  }

  /** Closes the socket unless a message is decrypted in time, which a replayed handshake cannot achieve. */
  requireFirstMessage(timeoutMs: number): void {
    this.firstMessageTimer = setTimeout(
      () => this.close(CloseStatus.policyViolation, `no transport message within ${timeoutMs} ms`),
      timeoutMs,
    );
  }

  send(message: Uint8Array, isUrgent = false): void {
    const isQueueEmpty = this.sendQueue.length === 0;
    if (this.events.isClosed) {
      return;
    }
    if (message.length <= FRAGMENT_BYTES && (isQueueEmpty || isUrgent)) {
      this.webSocket.send(this.transport.sendCipher.encrypt(createPlaintext(message, Marker.whole)));
    } else if (this.queuedByteCount + message.length > MAX_QUEUED_BYTES) {
      this.close(CloseStatus.policyViolation, `more than ${MAX_QUEUED_BYTES} bytes are queued`);
    } else {
      this.enqueueMessage(message);
      if (isQueueEmpty) {
        this.sendQueueHead();
      }
    }
  }

  setListener(listener: MessageSocketListener): void {
    this.events.setListener(listener);
  }

  close(status?: number, reason?: string): void {
    this.webSocket.close(status, reason);
  }

  private enqueueMessage(message: Uint8Array): void {
    let offset = 0;
    for (; message.length - offset > FRAGMENT_BYTES; offset += FRAGMENT_BYTES) {
      this.sendQueue.push(createPlaintext(message.subarray(offset, offset + FRAGMENT_BYTES), Marker.fragment));
    }
    this.sendQueue.push(createPlaintext(message.subarray(offset), offset === 0 ? Marker.whole : Marker.lastFragment));
    this.queuedByteCount += message.length;
  }

  /** Writes one plaintext at a time, so that an urgent message waits for one fragment at most. */
  private readonly sendQueueHead = (): void => {
    const plaintext = this.sendQueue.shift();
    if (plaintext) {
      this.queuedByteCount -= plaintext.length - 1;
      const onWritten = this.sendQueue.length > 0 ? this.sendQueueHead : undefined;
      this.webSocket.send(this.transport.sendCipher.encrypt(plaintext), onWritten);
    }
  };

  private handleCiphertext(ciphertext: Uint8Array): void {
    let plaintext: Uint8Array;
    try {
      plaintext = this.transport.receiveCipher.decrypt(ciphertext);
    } catch {
      this.close(CloseStatus.policyViolation, 'decryption failed');
      return;
    }
    if (this.firstMessageTimer !== undefined) {
      clearTimeout(this.firstMessageTimer);
      this.firstMessageTimer = undefined;
    }
    this.handlePayload(plaintext.subarray(0, -1), plaintext[plaintext.length - 1]);
  }

  private handlePayload(payload: Uint8Array, marker: number | undefined): void {
    const messageByteCount = payload.length + (marker === Marker.whole ? 0 : this.fragmentByteCount);
    if (messageByteCount > this.maxMessageBytes) {
      this.close(CloseStatus.messageTooBig, `a message exceeds ${this.maxMessageBytes} bytes`);
    } else if (marker === Marker.whole) {
      this.emitAlignedMessage(payload);
    } else if (marker === Marker.fragment && payload.length > 0) {
      this.fragments.push(payload);
      this.fragmentByteCount = messageByteCount;
    } else if (marker === Marker.lastFragment) {
      const message = joinChunks([...this.fragments, payload]);
      this.fragments = [];
      this.fragmentByteCount = 0;
      this.emitAlignedMessage(message);
    } else {
      this.close(CloseStatus.invalidPayload, `fragment marker ${marker} is invalid for ${payload.length} bytes`);
    }
  }

  private emitAlignedMessage(message: Uint8Array): void {
    this.events.emitMessage(message.byteOffset % Float32Array.BYTES_PER_ELEMENT === 0 ? message : message.slice());
  }
}
