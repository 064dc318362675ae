import type { DeviceIdentity, DeviceInfo, HostMessage, PlayerHelloMessage, PlayerMessage } from '@lib/api';

import { classifyLink, type Link } from '../link';
import { CloseStatus, type MessageSocket } from '../messageSocket';
import type { PlayerConnection, PlayerConnectionListener, SessionHost } from '../playerConnection';
import { SocketBacklog } from '../throttle/socketBacklog';
import type { Throttle } from '../throttle/throttle';
import { decodePlayerMessage, type MalformedMessage, sendControlMessage } from './controlMessages';
import { SocketGroup } from './socketGroup';

/** A message costs 1 for each started multiple of this. */
const BYTES_PER_COST_UNIT = 1024;
/** The additional cost of a message that can load plugins. */
const PLUGIN_LOAD_COST = 25;

interface ControlServerOptions {
  socket: MessageSocket;
  host: SessionHost;
  keyId: string;
  /** The identity for which the key was made. */
  player: DeviceIdentity;
  getHostInfo(): DeviceInfo;
  /** Closes the socket after this long without a message. */
  idleTimeoutMs?: number;
  /** Delays the messages that exceed its rate. */
  throttle?: Throttle;
  onHello?(player: DeviceInfo): void;
  onClose?(): void;
}

/** The host's end of a control socket. It hands itself to the host once the player has sent `hello`. */
export class ControlServer implements PlayerConnection {
  readonly keyId: string;
  player: DeviceIdentity;
  link: Link = 'wifi';
  private readonly audioSockets = new SocketGroup();
  private readonly backlog: SocketBacklog | undefined;
  private listener: PlayerConnectionListener | undefined;
  private hasHello = false;
  private isClosed = false;
  private lastMessageTime = performance.now();
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: ControlServerOptions) {
    this.keyId = options.keyId;
    this.player = options.player;
    this.backlog = options.throttle && new SocketBacklog(options.socket, options.throttle);
  }

  start(): void {
    this.checkIdleTime();
    this.options.socket.setListener({
      onMessage: (bytes) => this.receiveMessage(bytes),
      onClose: () => this.handleClose(),
    });
  }

  send(message: HostMessage): void {
    sendControlMessage(this.options.socket, message);
  }

  /** Tells the player that the host's name or addresses changed. */
  sendHello(): void {
    this.send({ type: 'hello', id: 0, body: this.options.getHostInfo() });
  }

  setListener(listener: PlayerConnectionListener): void {
    this.listener = listener;
  }

  ownsSession(sessionId: string): boolean {
    return this.options.host.getSessionConnection(sessionId) === this;
  }

  /** Hands an authenticated audio socket to the host, unless the session has left this connection. */
  attachAudioSocket(sessionId: string, socket: MessageSocket): void {
    if (this.ownsSession(sessionId)) {
      this.options.host.acceptAudioSocket(sessionId, this.audioSockets.addSocket(socket));
    } else {
      socket.close(CloseStatus.policyViolation, `session ${sessionId} is not attached to the control socket`);
    }
  }

  close(): void {
    this.options.socket.close();
  }

  private receiveMessage(bytes: Uint8Array): void {
    if (!this.backlog) {
      this.handleMessage(decodePlayerMessage(bytes));
      return;
    }
    this.backlog.addMessage(bytes.length, () => {
      const message = decodePlayerMessage(bytes);
      this.handleMessage(message);
      const loadCost = message.type === 'open' || message.type === 'effects' ? PLUGIN_LOAD_COST : 0;
      return { cost: Math.max(1, Math.ceil(bytes.length / BYTES_PER_COST_UNIT)) + loadCost, isDone: true };
    });
  }

  private handleMessage(message: PlayerMessage | MalformedMessage): void {
    this.lastMessageTime = performance.now();
    if (message.type === 'hello') {
      this.handleHello(message);
    } else if (!this.hasHello) {
      this.options.socket.close(CloseStatus.policyViolation, 'the first message must be a valid hello');
    } else if (message.type === 'malformed') {
      const { id, sessionId, problem } = message;
      this.send({ type: 'error', id, sessionId, body: { code: 'invalid_message', message: problem } });
    } else if (message.type === 'ping') {
      this.send({ type: 'ping', id: message.id, body: {} });
    } else if (message.type === 'list') {
      this.send({ type: 'list', id: message.id, body: this.options.host.getPluginList() });
    } else {
      this.listener?.onMessage(message);
    }
  }

  private handleHello({ id, body }: PlayerHelloMessage): void {
    if (body.id !== this.player.id) {
      this.options.socket.close(CloseStatus.policyViolation, `the key does not belong to device ${body.id}`);
      return;
    }
    const hostInfo = this.options.getHostInfo();
    this.player = { id: body.id, name: body.name, kind: body.kind };
    this.link = classifyLink(hostInfo.interfaceKind, body.interfaceKind);
    this.send({ type: 'hello', id, body: hostInfo });
    // Sending closes the socket of a player that does not read.
    if (this.isClosed) {
      return;
    }
    if (!this.hasHello) {
      this.hasHello = true;
      this.options.host.acceptConnection(this);
    }
    this.options.onHello?.(body);
  }

  private checkIdleTime(): void {
    const { idleTimeoutMs, socket } = this.options;
    if (idleTimeoutMs === undefined) {
      return;
    }
    const remainingMs = this.lastMessageTime + idleTimeoutMs - performance.now();
    if (remainingMs > 0) {
      this.idleTimer = setTimeout(() => this.checkIdleTime(), Math.ceil(remainingMs));
    } else {
      socket.close(CloseStatus.goingAway, `no message for ${idleTimeoutMs} ms`);
    }
  }

  private handleClose(): void {
    this.isClosed = true;
    clearTimeout(this.idleTimer);
    this.backlog?.discardMessages();
    this.listener?.onClose();
    this.audioSockets.closeSockets();
    this.options.onClose?.();
  }
}
