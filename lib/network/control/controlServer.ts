import type { DeviceIdentity, DeviceInfo, HostMessage, PlayerHelloMessage, PlayerMessage } from '@lib/api';

import { classifyLink, type Link } from '../link';
import { CloseStatus, type MessageSocket } from '../messageSocket';
import type { PlayerConnection, PlayerConnectionListener, SessionHost } from '../playerConnection';
import { decodePlayerMessage, type MalformedMessage, sendControlMessage } from './controlMessages';
import { SocketGroup } from './socketGroup';

interface ControlServerOptions {
  socket: MessageSocket;
  host: SessionHost;
  keyId: string;
  /** The identity for which the key was made. */
  player: DeviceIdentity;
  getHostInfo(): DeviceInfo;
  /** Closes the socket after this long without a message. */
  idleTimeoutMs?: number;
  onHello?(player: DeviceInfo): void;
  onClose?(): void;
}

/** The host's end of a control socket. It hands itself to the host once the player has sent `hello`. */
export class ControlServer implements PlayerConnection {
  readonly keyId: string;
  player: DeviceIdentity;
  link: Link = 'wifi';
  private readonly audioSockets = new SocketGroup();
  private listener: PlayerConnectionListener | undefined;
  private hasHello = false;
  private lastMessageTime = performance.now();
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: ControlServerOptions) {
    this.keyId = options.keyId;
    this.player = options.player;
  }

  start(): void {
    this.checkIdleTime();
    this.options.socket.setListener({
      onMessage: (bytes) => this.handleMessage(decodePlayerMessage(bytes)),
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
    clearTimeout(this.idleTimer);
    this.listener?.onClose();
    this.audioSockets.closeSockets();
    this.options.onClose?.();
  }
}
