import type { DeviceIdentity, HostMessage, PlayerMessage, PluginList } from '@lib/api';

import type { Link } from './link';
import type { MessageSocket } from './messageSocket';

/** A validated message for a session. The network layer answers `hello`, `ping`, `list` and malformed messages. */
export type SessionMessage = Extract<PlayerMessage, { sessionId: string }>;

export interface PlayerConnectionListener {
  onMessage(message: SessionMessage): void;
  /** Called once, whichever end closed the connection. */
  onClose(): void;
}

/** The host's end of one authenticated control socket. A player has two while it moves to another link. */
export interface PlayerConnection {
  /** Self-declared, so use it only for display. */
  readonly player: DeviceIdentity;
  /** The authenticated owner of the sessions that this connection opens. */
  readonly keyId: string;
  readonly link: Link;
  /** Does nothing after the connection closed. */
  send(message: HostMessage): void;
  /** Call it within `acceptConnection`. */
  setListener(listener: PlayerConnectionListener): void;
  close(): void;
}

/** What the in-app endpoint and the loopback peer need from this device's host. */
export interface SessionHost {
  getPluginList(): PluginList;
  acceptConnection(connection: PlayerConnection): void;
  /** Returns the connection to which the session is attached, whose handshake its audio socket is bound to. */
  getSessionConnection(sessionId: string): PlayerConnection | undefined;
  /** The socket is authenticated for the session, and its empty first message has been consumed. */
  acceptAudioSocket(sessionId: string, socket: MessageSocket): void;
  /** Closes the key's sessions, also detached ones, with the reason `unpaired`. */
  closeSessionsOfKey(keyId: string): void;
}
