import { createStore } from 'zustand/vanilla';

import type { DeviceIdentity, PlayerOpenMessage, PluginList } from '@lib/api';
import { MAX_SESSION_COUNT } from '@lib/constants/protocol';
import type { MessageSocket } from '@lib/network/messageSocket';
import { PeerError } from '@lib/network/peerError';
import type { PlayerConnection, SessionHost, SessionMessage } from '@lib/network/playerConnection';
import { Throttle } from '@lib/network/throttle/throttle';
import type { AudioOutput } from '@lib/platform/audioOutput';

import { BUILTIN_PROVIDER } from './builtinProvider';
import { createErrorReply } from './errorReply';
import type { PluginProvider } from './pluginProvider';
import { THROTTLED_RENDER_RATE } from './renderLimits';
import { Session } from './session';

export interface HostOptions {
  deviceId: string;
  /** Defaults to the built-in plugins. */
  provider?: PluginProvider;
  /** Without it, the route `there` is refused. */
  audioOutput?: AudioOutput;
  /** Unlike `listSessions`, the count includes the sessions that are still loading. */
  onSessionCountChange?(sessionCount: number): void;
}

/** What the device's owner sees of a session. */
export interface HostedSession {
  sessionId: string;
  /** LOOPBACK_KEY_ID for a session that this device opened on itself. */
  keyId: string;
  player: DeviceIdentity;
  pluginId: string;
  pluginName: string;
  /** False while the host waits for the player to reconnect. */
  isConnected: boolean;
}

/** The owner's view of a host. */
export type HostedSessions = Pick<Host, 'listSessions' | 'subscribe' | 'stopSession'>;

/** Runs this device's plugins for players, whether they come through the endpoint or the loopback peer. */
export class Host implements SessionHost {
  private readonly provider: PluginProvider;
  private readonly sessions = new Map<string, Session>();
  private readonly renderThrottle = new Throttle(THROTTLED_RENDER_RATE);
  private readonly hostedSessions = createStore<readonly HostedSession[]>(() => []);

  constructor(private readonly options: HostOptions) {
    this.provider = options.provider ?? BUILTIN_PROVIDER;
  }

  getPluginList(): PluginList {
    const catalog = this.provider.getCatalog();
    return { ...catalog, plugins: catalog.plugins.map((entry) => ({ ...entry, deviceId: this.options.deviceId })) };
  }

  /** Returns the loaded sessions, oldest first, as the same array until one changes. */
  listSessions(): readonly HostedSession[] {
    return this.hostedSessions.getState();
  }

  /** Reports each change of `listSessions`. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void {
    return this.hostedSessions.subscribe(listener);
  }

  acceptConnection(connection: PlayerConnection): void {
    connection.setListener({
      onMessage: (message) => {
        try {
          this.routeMessage(connection, message);
        } catch (error) {
          connection.send(createErrorReply(message, error));
        }
      },
      onClose: () => {
        for (const session of this.sessions.values()) {
          if (session.connection === connection) {
            session.detachConnection();
          }
        }
      },
    });
  }

  getSessionConnection(sessionId: string): PlayerConnection | undefined {
    const session = this.sessions.get(sessionId);
    return session?.loaded && session.connection;
  }

  acceptAudioSocket(sessionId: string, socket: MessageSocket): void {
    this.sessions.get(sessionId)?.loaded?.audio.attachSocket(socket);
  }

  stopSession(sessionId: string): void {
    this.sessions.get(sessionId)?.closeWithReason('stopped_by_owner');
  }

  closeSessionsOfKey(keyId: string): void {
    for (const session of this.sessions.values()) {
      if (session.keyId === keyId) {
        session.closeWithReason('unpaired');
      }
    }
  }

  /** Closes every session with the reason `shutdown`. */
  close(): void {
    this.sessions.forEach((session) => session.closeWithReason('shutdown'));
  }

  protected routeMessage(connection: PlayerConnection, message: SessionMessage): void {
    if (message.type === 'open') {
      this.getOrCreateSession(connection, message).handleOpen(connection, message);
      return;
    }
    const session = this.sessions.get(message.sessionId);
    if (message.type === 'close' && session?.keyId === connection.keyId) {
      connection.send({ ...message, body: { reason: 'requested' } });
      session.close();
    } else if (message.type !== 'close' && session?.connection === connection) {
      // Only the attached connection: a note-on that is late on the previous link could follow its note-off.
      session.handleMessage(connection, message);
    } else {
      throw new PeerError('session_not_found', `session ${message.sessionId} is not open on this connection`);
    }
  }

  private getOrCreateSession(connection: PlayerConnection, message: PlayerOpenMessage): Session {
    const { sessionId } = message;
    const existingSession = this.sessions.get(sessionId);
    if (existingSession?.keyId === connection.keyId) {
      return existingSession;
    }
    if (existingSession) {
      throw new PeerError('forbidden', `session ${sessionId} belongs to another pairing`);
    }
    if (this.sessions.size >= MAX_SESSION_COUNT) {
      throw new PeerError('limit_exceeded', `The host has reached its limit of ${MAX_SESSION_COUNT} sessions`);
    }
    const session = new Session(connection, message, {
      provider: this.provider,
      audioOutput: this.options.audioOutput,
      renderThrottle: this.renderThrottle,
      onChange: () => this.publishSessions(),
      onClose: () => {
        this.sessions.delete(sessionId);
        this.options.onSessionCountChange?.(this.sessions.size);
        this.publishSessions();
      },
    });
    this.sessions.set(sessionId, session);
    this.options.onSessionCountChange?.(this.sessions.size);
    return session;
  }

  private publishSessions(): void {
    const hostedSessions = [...this.sessions.values()].flatMap(({ id, keyId, player, connection, loaded }) => {
      if (!loaded) {
        return [];
      }
      const { id: pluginId, name: pluginName } = loaded.chain.mainInstance.entry;
      return { sessionId: id, keyId, player, pluginId, pluginName, isConnected: connection !== undefined };
    });
    this.hostedSessions.setState(hostedSessions, true);
  }
}
