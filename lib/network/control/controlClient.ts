import { createNanoEvents, type Unsubscribe } from 'nanoevents';

import type { HostMessage, PlayerMessage } from '@lib/api';

import type { Link } from '../link';
import { CloseStatus, type MessageSocket, type SocketClosure } from '../messageSocket';
import type {
  PeerConnection,
  PlayerNotification,
  PlayerRequest,
  ReplyBody,
  RequestOptions,
  RequestType,
} from '../peerConnection';
import { NO_RESPONSE_MESSAGE, PeerError } from '../peerError';
import { decodeHostMessage, type MalformedMessage, sendControlMessage } from './controlMessages';
import { SocketGroup } from './socketGroup';

const DEFAULT_REQUEST_TIMEOUT_MS = 15_000;

interface PendingRequest {
  type: RequestType;
  onLoading: (() => void) | undefined;
  timer: ReturnType<typeof setTimeout>;
  resolve(body: HostMessage['body']): void;
  reject(error: PeerError): void;
}

interface ControlClientOptions {
  socket: MessageSocket;
  link: Link;
  connectAudioSocket(sessionId: string): Promise<MessageSocket>;
}

/** Matches replies to requests on the player's end of a control socket. */
export class ControlClient implements PeerConnection {
  readonly link: Link;
  private readonly events = createNanoEvents<{ message(message: HostMessage): void; close(): void }>();
  private readonly pendingRequests = new Map<number, PendingRequest>();
  private readonly audioSockets = new SocketGroup();
  private readonly deferredEvents: (() => void)[] = [];
  private isSettlingRequest = false;
  private nextMessageId = 1;
  private closeError: PeerError | undefined;

  constructor(private readonly options: ControlClientOptions) {
    this.link = options.link;
    options.socket.setListener({
      onMessage: (bytes) => this.handleMessage(decodeHostMessage(bytes)),
      onClose: (closure) => this.handleClose(closure),
    });
  }

  get isClosed(): boolean {
    return this.closeError !== undefined;
  }

  request<Request extends PlayerRequest>(
    message: Request,
    { timeoutMs = DEFAULT_REQUEST_TIMEOUT_MS, onLoading }: RequestOptions = {},
  ): Promise<ReplyBody<Request['type']>> {
    if (this.closeError) {
      return Promise.reject(this.closeError);
    }
    const id = this.nextMessageId++;
    const reply = new Promise<HostMessage['body']>((resolve, reject) => {
      const timer = setTimeout(() => {
        this.pendingRequests.delete(id);
        reject(new PeerError('timeout', NO_RESPONSE_MESSAGE));
      }, timeoutMs);
      this.pendingRequests.set(id, { type: message.type, onLoading, timer, resolve, reject });
    });
    this.sendMessage({ ...message, id });
    // handleMessage resolves only with the body of a message that has the request's type.
    return reply as Promise<ReplyBody<Request['type']>>;
  }

  send(message: PlayerNotification): void {
    this.sendMessage({ ...message, id: this.nextMessageId++ });
  }

  subscribe(listener: (message: HostMessage) => void): Unsubscribe {
    return this.events.on('message', listener);
  }

  subscribeToClose(listener: () => void): Unsubscribe {
    return this.events.on('close', listener);
  }

  async openAudioSocket(sessionId: string): Promise<MessageSocket> {
    const socket = await this.options.connectAudioSocket(sessionId);
    if (this.closeError) {
      socket.close(CloseStatus.goingAway);
      throw this.closeError;
    }
    return this.audioSockets.addSocket(socket);
  }

  close(): void {
    this.options.socket.close();
  }

  private sendMessage(message: PlayerMessage): void {
    sendControlMessage(this.options.socket, message);
  }

  private handleMessage(message: HostMessage | MalformedMessage): void {
    const request = this.pendingRequests.get(message.id);
    if (!request) {
      // A malformed unsolicited message is ignored, so that a host can add message types.
      if (message.type !== 'malformed' && (message.id === 0 || message.type === 'error')) {
        this.emitInOrder(() => this.events.emit('message', message));
      }
    } else if (message.type === 'open' && message.body.state === 'loading') {
      request.onLoading?.();
    } else {
      this.settleRequest(request, message);
    }
  }

  private settleRequest(request: PendingRequest, reply: HostMessage | MalformedMessage): void {
    clearTimeout(request.timer);
    this.pendingRequests.delete(reply.id);
    if (reply.type === 'error') {
      request.reject(PeerError.fromBody(reply.body));
    } else if (reply.type === request.type) {
      request.resolve(reply.body);
    } else {
      const problem = reply.type === 'malformed' ? reply.problem : `its type is "${reply.type}"`;
      request.reject(new PeerError('invalid_message', `the reply to "${request.type}" is invalid: ${problem}`));
    }
    this.isSettlingRequest = true;
    void Promise.resolve().then(() => (this.isSettlingRequest = false));
  }

  /** A reply reaches its caller through a promise. An event that follows it in the same task must not overtake it. */
  private emitInOrder(emitEvent: () => void): void {
    if (!this.isSettlingRequest && this.deferredEvents.length === 0) {
      emitEvent();
    } else if (this.deferredEvents.push(emitEvent) === 1) {
      setTimeout(() => this.deferredEvents.splice(0).forEach((emitDeferredEvent) => emitDeferredEvent()), 0);
    }
  }

  private handleClose({ reason }: SocketClosure): void {
    this.closeError = new PeerError('connection_closed', `The connection closed${reason ? `: ${reason}` : ''}`);
    for (const request of this.pendingRequests.values()) {
      clearTimeout(request.timer);
      request.reject(this.closeError);
    }
    this.pendingRequests.clear();
    this.emitInOrder(() => {
      this.events.emit('close');
      this.audioSockets.closeSockets();
    });
  }
}
