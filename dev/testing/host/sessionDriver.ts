import { randomUUID } from 'node:crypto';

import type { ChainUpdate, HostMessage, OpenRequest, Parameter, Sound } from '@lib/api';
import { type AudioBlock, decodeAudioBlock, encodeRenderRequest, type RenderRequest } from '@lib/audio/audioMessages';
import { concatenateSamples } from '@lib/audio/stereoSamples';
import { MAIN_INSTANCE_ID, MAX_FRAME_COUNT } from '@lib/constants/protocol';
import type { MidiMessage } from '@lib/midi/messages';
import type { MessageSocket, SocketClosure } from '@lib/network/messageSocket';
import type {
  NotificationType,
  PeerConnection,
  PlayerNotification,
  PlayerRequest,
  ReplyBody,
  RequestType,
} from '@lib/network/peerConnection';
import type { SessionMessage } from '@lib/network/playerConnection';

import { AsyncQueue } from './asyncQueue';

export const SAMPLE_RATE = 48_000;

type SessionRequestType = RequestType & SessionMessage['type'];
type Body<Type> = Extract<SessionMessage, { type: Type }>['body'];
export type OpenOptions = Omit<OpenRequest, 'sampleRate'> & { sampleRate?: number; sessionId?: string };

/** A player that sends exactly what a test says, and renders only on request. It works with any host. */
export class SessionDriver {
  /** The first frame that has not been requested. */
  nextFrame = 0;
  /** Unsolicited messages for this session, and the errors that answer its notifications. */
  readonly hostMessages = new AsyncQueue<HostMessage>();
  readonly blocks = new AsyncQueue<AudioBlock>();
  readonly audioClosure: Promise<SocketClosure>;

  /** Opens or resumes a session, with its audio socket. */
  static async open(connection: PeerConnection, options: OpenOptions): Promise<SessionDriver> {
    const { sessionId = randomUUID(), sampleRate = SAMPLE_RATE, ...request } = options;
    const { chain, isResumed } = await connection.request({
      type: 'open',
      sessionId,
      body: { ...request, sampleRate },
    });
    if (!chain) {
      throw new Error('the open reply has no chain');
    }
    const audioSocket = await connection.openAudioSocket(sessionId);
    return new SessionDriver(connection, sessionId, sampleRate, chain, isResumed ?? false, audioSocket);
  }

  private constructor(
    readonly connection: PeerConnection,
    readonly sessionId: string,
    readonly sampleRate: number,
    /** As of the `open` reply. */
    readonly chain: ChainUpdate,
    readonly isResumed: boolean,
    readonly audioSocket: MessageSocket,
  ) {
    connection.subscribe((message) => {
      if ('sessionId' in message && message.sessionId === sessionId) {
        this.hostMessages.addItem(message);
      }
    });
    this.audioClosure = new Promise((onClose) =>
      audioSocket.setListener({ onMessage: (bytes) => this.blocks.addItem(decodeAudioBlock(bytes)), onClose }),
    );
  }

  /** Looks in the main instance. */
  getParameter(parameterId: string): Parameter {
    const parameter = this.chain.instances[0].parameters.find(({ id }) => id === parameterId);
    if (!parameter) {
      throw new Error(`${this.chain.instances[0].name} has no parameter ${parameterId}`);
    }
    return parameter;
  }

  sendRequest<Type extends SessionRequestType>(type: Type, body: Body<Type>): Promise<ReplyBody<Type>> {
    const request = { type, sessionId: this.sessionId, body } as PlayerRequest;
    return this.connection.request(request) as Promise<ReplyBody<Type>>;
  }

  sendNotification<Type extends NotificationType>(type: Type, body: Body<Type>): void {
    this.connection.send({ type, sessionId: this.sessionId, body } as PlayerNotification);
  }

  sendMidi(data: MidiMessage, frame?: number): void {
    this.sendNotification('midi', { data, frame });
  }

  setParameter(parameterId: string, value: number, frame?: number): void {
    const { index } = this.getParameter(parameterId);
    this.sendNotification('param', { frame, changes: [{ instanceId: MAIN_INSTANCE_ID, index, value }] });
  }

  async exportSounds(): Promise<Sound[]> {
    return (await this.sendRequest('snapshot', { action: 'export' })).sounds;
  }

  /** Skips the messages of other types. */
  async waitForMessage<Type extends HostMessage['type']>(type: Type): Promise<Extract<HostMessage, { type: Type }>> {
    const message = await this.hostMessages.takeItem();
    return message.type === type ? (message as Extract<HostMessage, { type: Type }>) : this.waitForMessage(type);
  }

  /** Waits until the host has handled every earlier control message, by sending a request that changes nothing. */
  async flushMessages(): Promise<void> {
    await this.sendRequest('param-curve', { spans: [] });
  }

  async renderBlock(request: Partial<RenderRequest> & { frameCount: number }): Promise<AudioBlock> {
    await this.flushMessages();
    return this.requestBlock(request);
  }

  /** Returns the left channel. */
  async renderSeconds(seconds: number): Promise<Float32Array> {
    await this.flushMessages();
    const blocks: AudioBlock[] = [];
    for (let remaining = Math.round(seconds * this.sampleRate); remaining > 0; remaining -= MAX_FRAME_COUNT) {
      blocks.push(await this.requestBlock({ frameCount: Math.min(remaining, MAX_FRAME_COUNT) }));
    }
    return concatenateSamples(blocks).left;
  }

  /** Unlike `renderBlock`, it does not wait for earlier control messages. */
  requestBlock(partialRequest: Partial<RenderRequest> & { frameCount: number }): Promise<AudioBlock> {
    const request = { startFrame: this.nextFrame, ...partialRequest };
    this.nextFrame = request.startFrame + request.frameCount;
    this.audioSocket.send(encodeRenderRequest(request));
    const closure = this.audioClosure.then(({ status, reason }) => {
      throw new Error(`the audio socket closed with status ${status}: ${reason}`);
    });
    return Promise.race([this.blocks.takeItem(), closure]);
  }
}
