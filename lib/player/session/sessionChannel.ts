import type { PlayerMessage } from '@lib/api/types.gen';
import type {
  NotificationType,
  PeerConnection,
  PlayerNotification,
  PlayerRequest,
  ReplyBody,
  RequestType,
} from '@lib/network/peerConnection';
import { PeerError } from '@lib/network/peerError';

export type MessageBody<Type extends PlayerMessage['type']> = Extract<PlayerMessage, { type: Type }>['body'];

/** Sends one session's control messages on whichever connection has the session open. */
export class SessionChannel {
  private connection: PeerConnection | undefined;
  private deferredRequests: (() => void)[] | undefined;

  constructor(readonly sessionId: string) {}

  get isConnected(): boolean {
    return this.connection !== undefined;
  }

  setConnection(connection: PeerConnection | undefined): void {
    this.connection = connection;
    this.deferredRequests?.forEach((resumeRequest) => resumeRequest());
    this.deferredRequests = undefined;
  }

  /** Makes requests wait for the next `setConnection`, so that none fails during a move to another link. */
  deferRequests(): void {
    this.connection = undefined;
    this.deferredRequests ??= [];
  }

  /** Does nothing without a connection. */
  send<Type extends NotificationType>(type: Type, body: MessageBody<Type>): void {
    this.connection?.send({ type, sessionId: this.sessionId, body } as PlayerNotification);
  }

  /** `beforeSend` runs immediately before the request leaves, which is later than this call if it is deferred. */
  async request<Type extends RequestType>(
    type: Type,
    body: MessageBody<Type>,
    beforeSend?: () => void,
  ): Promise<ReplyBody<Type>> {
    const { deferredRequests, sessionId } = this;
    if (deferredRequests) {
      await new Promise<void>((resolve) => deferredRequests.push(resolve));
    }
    if (!this.connection) {
      throw new PeerError('connection_closed', 'Not connected to the other device');
    }
    beforeSend?.();
    return this.connection.request({ type, sessionId, body } as PlayerRequest) as Promise<ReplyBody<Type>>;
  }
}
