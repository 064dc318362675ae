import { Buffer } from 'buffer';
import type { AudioContext } from 'react-native-audio-api';

import { decodeRenderRequest, encodeAudioBlock } from '@lib/audio/audioMessages';
import { OutputClock } from '@lib/audio/outputClock';
import { QUANTUM_FRAME_COUNT } from '@lib/audio/stereoSamples';
import type { MessageSocket } from '@lib/network/messageSocket';
import { CipherState } from '@lib/network/security/noise';
import { FRAGMENT_BYTES, SecureSocket } from '@lib/network/security/secureSocket';
import { encodeFrame, Opcode } from '@lib/network/websocket/frames';
import { WebSocketConnection } from '@lib/network/websocket/webSocketConnection';
import { AudioQueueStream } from '@lib/platform/phone/audioQueueStream';
import type { TcpSocket, TcpSocketListener } from '@lib/platform/tcp';
import { AudioStream } from '@lib/player/session/audioStream';
import { LevelMeter } from '@lib/player/session/levelMeter';
import { EMPTY_BYTES, joinChunks } from '@lib/util/bytes';

import { generateSine } from '../../testing/audioAnalysis';
import { SAMPLE_RATE, type WorkloadFactory } from '../workload';

const PEAK = 0.5;
const CABLE_PING_MS = 1;
/** A request follows a 2-byte WebSocket header and the mask. */
const REQUEST_OFFSET = 6;
const REQUEST_BYTES = 16;
const START_FRAME_OFFSET = 8;
/** A block follows a 4-byte WebSocket header. */
const BLOCK_OFFSET = 4;
const WHOLE_MESSAGE_MARKER = Uint8Array.of(0);
const AUTHENTICATION_TAG = new Uint8Array(16);

/** Requests and receives audio as on a cable, from the socket library's base64 text to the audio library's queue. */
export const createReceiveWorkload: WorkloadFactory = async () => {
  const context = createNullAudioContext();
  const output = new AudioQueueStream(context as unknown as AudioContext, new OutputClock(context), ignoreCall);
  const meter = new LevelMeter();
  const failWorkload = (problem = 'the audio stream stalled or closed'): never => {
    throw new Error(problem);
  };
  const stream = new AudioStream(output, false, {
    onBlock: (block) => meter.addBlock(block, performance.now()),
    onStall: failWorkload,
    onOverload: failWorkload,
    onSocketClose: failWorkload,
    onMalformedBlock: failWorkload,
  });
  const socket = new AnsweringSocket();
  stream.setPing(CABLE_PING_MS);
  stream.attachSocket(createSecureSocket(socket));

  return () => {
    socket.answerRequests();
    context.currentTime += QUANTUM_FRAME_COUNT / SAMPLE_RATE;
    stream.handleClockAdvance();
  };
};

/** The part of receiving that react-native-tcp-socket does before our code sees the bytes. */
export const createBase64Workload: WorkloadFactory = async () => {
  const answer = encodeAnswer(QUANTUM_FRAME_COUNT);
  return () => Buffer.from(answer, 'base64');
};

/** Stands in for a host, and decodes base64 with the package that react-native-tcp-socket uses. */
class AnsweringSocket implements TcpSocket {
  readonly remoteAddress = '127.0.0.1';
  readonly end = ignoreCall;
  readonly destroy = ignoreCall;
  private listener: TcpSocketListener | undefined;
  private readonly requests: Uint8Array[] = [];
  private readonly answersByFrameCount: Record<number, string> = {};

  setListener(listener: TcpSocketListener): void {
    this.listener = listener;
  }

  write(data: Uint8Array, onWritten?: () => void): void {
    this.requests.push(data.subarray(REQUEST_OFFSET, REQUEST_OFFSET + REQUEST_BYTES));
    onWritten?.();
  }

  answerRequests(): void {
    for (const request of this.requests.splice(0)) {
      const { frameCount } = decodeRenderRequest(request);
      this.answersByFrameCount[frameCount] ??= encodeAnswer(frameCount);
      const { buffer, byteOffset, length } = Buffer.from(this.answersByFrameCount[frameCount], 'base64');
      const answer = new Uint8Array(buffer, byteOffset, length);
      answer.set(request.subarray(START_FRAME_OFFSET), BLOCK_OFFSET + START_FRAME_OFFSET);
      this.listener?.onData(answer);
    }
  }
}

function encodeAnswer(frameCount: number): string {
  const sine = generateSine(440, SAMPLE_RATE, frameCount, PEAK);
  const header = { isPushed: false, startFrame: 0, peakLeft: PEAK, peakRight: PEAK, modulatedValues: [] };
  const plaintext = joinChunks([encodeAudioBlock({ ...header, left: sine, right: sine }), WHOLE_MESSAGE_MARKER]);
  return Buffer.from(encodeFrame(Opcode.binary, joinChunks([plaintext, AUTHENTICATION_TAG]))).toString('base64');
}

/** The cipher is native code on a phone, so here it passes its input through. */
function createSecureSocket(socket: TcpSocket): MessageSocket {
  const cipher = new CipherState(
    {
      encrypt: (_key, _nonce, bytes) => bytes,
      decrypt: (_key, _nonce, bytes) => bytes.subarray(0, -AUTHENTICATION_TAG.length),
    },
    EMPTY_BYTES,
  );
  const webSocket = new WebSocketConnection(socket, EMPTY_BYTES, () => new Uint8Array(4));
  const transport = { sendCipher: cipher, receiveCipher: cipher, handshakeHash: EMPTY_BYTES };
  return new SecureSocket(webSocket, transport, FRAGMENT_BYTES);
}

function createNullAudioContext(): { currentTime: number; sampleRate: number } {
  const node = { connect: ignoreCall, start: ignoreCall, enqueueBuffer: ignoreCall, dequeueBuffer: ignoreCall };
  const factories = {
    createBufferQueueSource: () => node,
    createGain: () => node,
    createBuffer: (_channelCount: number, frameCount: number) => ({
      getChannelData: () => new Float32Array(frameCount),
    }),
  };
  return { currentTime: 0, sampleRate: SAMPLE_RATE, ...factories };
}

function ignoreCall(): void {}
