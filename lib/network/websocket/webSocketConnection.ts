import type { TcpSocket } from '@lib/platform/tcp';
import { joinChunks } from '@lib/util/bytes';
import { decodeUtf8, encodeUtf8 } from '@lib/util/utf8';

import { CloseStatus, type MessageSocketListener, type SocketClosure } from '../messageSocket';
import { SocketEvents } from '../socketEvents';
import { shutDownSocket } from '../tcpShutdown';
import { TokenBucket } from '../throttle/tokenBucket';
import {
  encodeFrame,
  type Frame,
  FrameError,
  FrameReader,
  MAX_CONTROL_PAYLOAD_BYTES,
  MAX_PAYLOAD_BYTES,
  Opcode,
} from './frames';

/** Bounds the memory that a peer which stopped reading can take. It is 20 s of audio. */
const MAX_UNWRITTEN_BYTES = 8 * 1024 * 1024;
/** Pings, pongs and empty frames, which need no authentication and which no other limit counts. */
const MAX_DATALESS_FRAMES_PER_SECOND = 100;
const STATUS_BYTES = 2;

/** One end of a WebSocket that carries binary messages, after the opening handshake. */
export class WebSocketConnection {
  private readonly events = new SocketEvents();
  private readonly reader: FrameReader;
  private readonly datalessFrames = new TokenBucket(MAX_DATALESS_FRAMES_PER_SECOND, MAX_DATALESS_FRAMES_PER_SECOND);
  private fragments: Uint8Array[] | undefined;
  private fragmentByteCount = 0;
  private unwrittenByteCount = 0;

  /** `initialData` arrived with the handshake. A client passes `createMask`, and a server does not. */
  constructor(
    private readonly socket: TcpSocket,
    initialData: Uint8Array,
    private readonly createMask?: () => Uint8Array,
  ) {
    this.reader = new FrameReader(createMask === undefined);
    socket.setListener({
      onData: (data) => this.handleData(data),
      onClose: (error) => this.events.emitClose({ status: CloseStatus.abnormal, reason: error?.message ?? '' }),
    });
    this.handleData(initialData);
  }

  /** As MessageSocket's, except that a message has no alignment. */
  setListener(listener: MessageSocketListener): void {
    this.events.setListener(listener);
  }

  /** Sends `message` with one TCP write. */
  send(message: Uint8Array, onWritten?: () => void): void {
    this.writeFrame(Opcode.binary, message, onWritten);
  }

  close(status: number = CloseStatus.normal, reason = ''): void {
    this.finishClose(encodeClosure({ status, reason }), { status, reason });
  }

  private finishClose(closePayload: Uint8Array, closure: SocketClosure): void {
    if (!this.events.isClosed) {
      this.socket.write(encodeFrame(Opcode.close, closePayload, this.createMask?.()));
      shutDownSocket(this.socket);
      this.events.emitClose(closure);
    }
  }

  private writeFrame(opcode: number, payload: Uint8Array, onWritten?: () => void): void {
    if (this.unwrittenByteCount > MAX_UNWRITTEN_BYTES) {
      this.close(CloseStatus.policyViolation, `more than ${MAX_UNWRITTEN_BYTES} bytes are unread`);
    }
    if (this.events.isClosed) {
      return;
    }
    const frame = encodeFrame(opcode, payload, this.createMask?.());
    const byteCount = frame.length;
    this.unwrittenByteCount += byteCount;
    this.socket.write(frame, () => {
      this.unwrittenByteCount -= byteCount;
      onWritten?.();
    });
  }

  private handleData(data: Uint8Array): void {
    this.reader.appendData(data);
    try {
      for (let frame = this.reader.readFrame(); frame && !this.events.isClosed; frame = this.reader.readFrame()) {
        this.handleFrame(frame);
      }
    } catch (error) {
      if (!(error instanceof FrameError)) {
        throw error;
      }
      this.close(error.status, error.message);
    }
  }

  private handleFrame(frame: Frame): void {
    const isDataless = frame.opcode === Opcode.ping || frame.opcode === Opcode.pong || frame.payload.length === 0;
    if (isDataless && !this.datalessFrames.tryTakeTokens(1)) {
      const reason = `pings, pongs and empty frames exceed ${MAX_DATALESS_FRAMES_PER_SECOND} a second`;
      throw new FrameError(CloseStatus.policyViolation, reason);
    }
    switch (frame.opcode) {
      case Opcode.binary:
      case Opcode.continuation:
        return this.handleDataFrame(frame);
      case Opcode.ping:
        return this.writeFrame(Opcode.pong, frame.payload);
      case Opcode.pong:
        return;
      case Opcode.close:
        return this.finishClose(frame.payload.subarray(0, STATUS_BYTES), decodeClosure(frame.payload));
      case Opcode.text:
        throw new FrameError(CloseStatus.unsupportedData, 'text messages are not supported');
      default:
        throw new FrameError(CloseStatus.protocolError, `opcode ${frame.opcode} is reserved`);
    }
  }

  private handleDataFrame({ opcode, isFinal, payload }: Frame): void {
    if ((opcode === Opcode.continuation) !== (this.fragments !== undefined)) {
      throw new FrameError(CloseStatus.protocolError, 'the frames of a fragmented message are out of order');
    }
    if (isFinal && !this.fragments) {
      this.events.emitMessage(payload);
      return;
    }
    this.fragmentByteCount += payload.length;
    if (this.fragmentByteCount > MAX_PAYLOAD_BYTES) {
      throw new FrameError(CloseStatus.messageTooBig, `a message exceeds ${MAX_PAYLOAD_BYTES} bytes`);
    }
    this.fragments ??= [];
    if (payload.length > 0) {
      this.fragments.push(payload);
    }
    if (isFinal) {
      const message = joinChunks(this.fragments);
      this.fragments = undefined;
      this.fragmentByteCount = 0;
      this.events.emitMessage(message);
    }
  }
}

function encodeClosure({ status, reason }: SocketClosure): Uint8Array {
  // ASCII can be truncated anywhere and stay valid UTF-8.
  const asciiReason = reason.replace(/[^ -~]/g, '?').slice(0, MAX_CONTROL_PAYLOAD_BYTES - STATUS_BYTES);
  return joinChunks([Uint8Array.of(status >> 8, status & 0xff), encodeUtf8(asciiReason)]);
}

function decodeClosure(payload: Uint8Array): SocketClosure {
  if (payload.length === 0) {
    return { status: CloseStatus.normal, reason: '' };
  }
  if (payload.length < STATUS_BYTES) {
    throw new FrameError(CloseStatus.protocolError, 'a close frame has a truncated status');
  }
  return { status: (payload[0] << 8) | payload[1], reason: decodeUtf8(payload.subarray(STATUS_BYTES)) };
}
