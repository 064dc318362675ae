import type { Unsubscribe } from 'nanoevents';

import type { HostMessage, PlayerMessage } from '@lib/api';

import type { Link } from './link';
import type { MessageSocket } from './messageSocket';

type WithoutId<Message> = Message extends unknown ? Omit<Message, 'id'> : never;

/** The player's message types whose only reply is an `error`. */
export type NotificationType =
  'midi' | 'param' | 'tempo' | 'volume' | 'window-frame' | 'window-pointer' | 'window-keyboard';
export type RequestType = Exclude<PlayerMessage['type'], NotificationType>;

export type PlayerNotification = WithoutId<Extract<PlayerMessage, { type: NotificationType }>>;
export type PlayerRequest = WithoutId<Extract<PlayerMessage, { type: RequestType }>>;
export type ReplyBody<Type extends RequestType> = Extract<HostMessage, { type: Type }>['body'];

export interface RequestOptions {
  /** Defaults to 15 s. */
  timeoutMs?: number;
  /** For `open`: called on the `loading` reply. The promise resolves with the `open` reply. */
  onLoading?: () => void;
}

/** The player's end of one control socket. */
export interface PeerConnection {
  readonly link: Link;
  /** Rejects with a PeerError: the host's code, `timeout` or `connection_closed`. */
  request<Request extends PlayerRequest>(
    message: Request,
    options?: RequestOptions,
  ): Promise<ReplyBody<Request['type']>>;
  /** Does nothing after the connection closed. */
  send(message: PlayerNotification): void;
  /** Reports the host's unsolicited messages, for every session, and each `error` that answers no pending request. */
  subscribe(listener: (message: HostMessage) => void): Unsubscribe;
  /** Call it after the session's `open` reply on this connection. The socket closes with the connection. */
  openAudioSocket(sessionId: string): Promise<MessageSocket>;
  /** Sessions share a connection and its Peer owns it, so a session that ends does not close it. */
  close(): void;
}
