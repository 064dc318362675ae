import type { CloseReason, DeviceIdentity, PlayerOpenMessage, RestoreProblem } from '@lib/api';
import { PeerError } from '@lib/network/peerError';
import type { PlayerConnection } from '@lib/network/playerConnection';
import type { Throttle } from '@lib/network/throttle/throttle';
import type { AudioOutput } from '@lib/platform/audioOutput';
import { getErrorMessage } from '@lib/util/errors';

import { applyChainMessage, type ChainMessage, type LoadedSession } from './chainMessages';
import { EagerTaskQueue } from './eagerTaskQueue';
import { createErrorReply } from './errorReply';
import { PluginChain } from './pluginChain';
import type { PluginProvider } from './pluginProvider';
import { SessionAudio } from './sessionAudio';

/** The player's 30 s of reconnecting, plus the time that it needs to detect the loss. */
const DETACHED_TIMEOUT_MS = 40_000;
const MAX_WAITING_MESSAGE_COUNT = 1024;

interface SessionOptions {
  provider: PluginProvider;
  audioOutput: AudioOutput | undefined;
  renderThrottle: Throttle;
  /** The session has loaded, or has gained or lost its connection. */
  onChange(): void;
  onClose(): void;
}

/** The life cycle of one session: loading, attached, detached and closed. */
export class Session {
  readonly id: string;
  readonly keyId: string;
  player: DeviceIdentity;
  /** Undefined while the session is detached. */
  connection: PlayerConnection | undefined;
  /** Undefined while the session loads, and after it closed. */
  loaded: LoadedSession | undefined;
  private readonly pluginId: string;
  private readonly sampleRate: number;
  private readonly tasks = new EagerTaskQueue();
  private detachedTimer: ReturnType<typeof setTimeout> | undefined;
  /** The answer to each message that was still queued when the session closed. */
  private closeError: unknown;

  constructor(
    connection: PlayerConnection,
    { sessionId, body }: PlayerOpenMessage,
    private readonly options: SessionOptions,
  ) {
    this.id = sessionId;
    this.keyId = connection.keyId;
    this.player = connection.player;
    this.connection = connection;
    this.pluginId = body.pluginId;
    this.sampleRate = body.sampleRate;
  }

  /** Loads the plugins on the first call, and resumes the session on each later one. */
  handleOpen(connection: PlayerConnection, message: PlayerOpenMessage): void {
    if (message.body.pluginId !== this.pluginId || message.body.sampleRate !== this.sampleRate) {
      throw new PeerError(
        'invalid_message',
        `session ${this.id} has pluginId ${this.pluginId} and sampleRate ${this.sampleRate}`,
      );
    }
    this.setConnection(connection);
    if (!message.body.keepsNotes) {
      this.loaded?.audio.releaseNotes();
    }
    connection.send({ ...message, body: { state: 'loading' } });
    this.tasks.addTask(async () => {
      try {
        this.checkNotClosed();
        const isResumed = this.loaded !== undefined;
        const problems = isResumed ? [] : await this.loadPlugins(message);
        const chain = this.getLoadedSession().chain.describeChain(problems);
        connection.send({ ...message, body: { state: 'open', isResumed, chain } });
      } catch (error) {
        connection.send(createErrorReply(message, error));
        this.close(error);
      }
    });
  }

  handleMessage(connection: PlayerConnection, message: ChainMessage): void {
    if (message.type === 'midi' && this.loaded) {
      // A note does not wait for an effect to load.
      void this.answerMessage(connection, message);
    } else if (this.tasks.waitingTaskCount < MAX_WAITING_MESSAGE_COUNT) {
      this.tasks.addTask(() => this.answerMessage(connection, message));
    } else {
      throw new PeerError('limit_exceeded', `at most ${MAX_WAITING_MESSAGE_COUNT} messages wait for a plugin to load`);
    }
  }

  detachConnection(): void {
    this.setConnection(undefined);
    this.loaded?.audio.releaseNotes();
    this.detachedTimer = setTimeout(() => this.close(), DETACHED_TIMEOUT_MS);
  }

  /** Closes the session and tells the player why. */
  closeWithReason(reason: CloseReason): void {
    this.connection?.send({ type: 'close', id: 0, sessionId: this.id, body: { reason } });
    this.close();
  }

  close(error: unknown = new PeerError('session_not_found', `session ${this.id} is closed`)): void {
    if (this.closeError) {
      return;
    }
    this.closeError = error;
    clearTimeout(this.detachedTimer);
    this.loaded?.audio.close();
    this.loaded = undefined;
    this.options.onClose();
  }

  private setConnection(connection: PlayerConnection | undefined): void {
    clearTimeout(this.detachedTimer);
    this.connection = connection;
    this.player = connection?.player ?? this.player;
    this.loaded?.audio.detachSocket();
    this.options.onChange();
  }

  private async loadPlugins({ body }: PlayerOpenMessage): Promise<RestoreProblem[]> {
    const { chain, problems } = await PluginChain.load(this.options.provider, body);
    this.checkNotClosed();
    const audio = new SessionAudio(chain, this.options.audioOutput, this.options.renderThrottle, {
      onOutputFailure: () =>
        this.connection?.send({ type: 'output', id: 0, sessionId: this.id, body: { route: 'here' } }),
      onPluginFailure: (error) => this.handleCrash(chain.mainInstance.entry.name, error),
    });
    this.loaded = { chain, audio };
    this.options.onChange();
    return problems;
  }

  private answerMessage(connection: PlayerConnection, message: ChainMessage): Promise<void> | void {
    const sendError = (error: unknown): void => connection.send(createErrorReply(message, error));
    try {
      const reply = applyChainMessage(this.getLoadedSession(), message);
      if (reply && 'then' in reply) {
        return reply.then((resolvedReply) => connection.send(resolvedReply), sendError);
      }
      if (reply) {
        connection.send(reply);
      }
    } catch (error) {
      sendError(error);
    }
  }

  private handleCrash(pluginName: string, cause: unknown): void {
    const error = new PeerError('plugin_crashed', `${pluginName} crashed`, { detail: getErrorMessage(cause) });
    this.connection?.send(createErrorReply({ id: 0, sessionId: this.id }, error));
    this.close(error);
  }

  private checkNotClosed(): void {
    if (this.closeError) {
      throw this.closeError;
    }
  }

  /** Every task but the first runs after the load, so only a closed session has none. */
  private getLoadedSession(): LoadedSession {
    if (!this.loaded) {
      throw this.closeError;
    }
    return this.loaded;
  }
}
