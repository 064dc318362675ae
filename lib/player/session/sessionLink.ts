import type { ChainUpdate, CloseReason, HostMessage, OpenRequest } from '@lib/api/types.gen';
import type { MessageSocket } from '@lib/network/messageSocket';
import type { Peer } from '@lib/network/peer';
import type { PeerConnection } from '@lib/network/peerConnection';
import { NO_RESPONSE_MESSAGE, PeerError } from '@lib/network/peerError';
import { getErrorMessage, ignoreError } from '@lib/util/errors';

import type { SessionError } from '../playerSession';
import type { SessionChannel } from './sessionChannel';
import type { SessionStore } from './sessionStore';

const OPEN_TIMEOUT_MS = 15_000;
const RECONNECT_TIMEOUT_MS = 30_000;
/** Also the time in which the host's reason for closing an audio socket can arrive on the control socket. */
const RETRY_DELAY_MS = 250;
/** A plugin that needs more restarts than this within CRASH_WINDOW_MS fails the session. */
export const MAX_RESTART_COUNT = 3;
const CRASH_WINDOW_MS = 60_000;

interface SessionLinkOptions {
  peer: Peer;
  pluginName: string;
  store: SessionStore;
  channel: SessionChannel;
  createOpenRequest(): OpenRequest;
  /** Called after every `open`, before the audio socket opens. */
  onOpen(request: OpenRequest, chain: ChainUpdate, isResumed: boolean): void;
  onAudioSocket(socket: MessageSocket): void;
  onMessage(message: HostMessage): void;
}

/** Keeps a session open on its host: it opens it, and reopens it after a lost link, a crash or a host restart. */
export class SessionLink {
  /** The connection of the newest `open`. */
  private connection: PeerConnection | undefined;
  /** Identifies the attempt in progress. Any other attempt has been superseded. */
  private attempt: symbol | undefined;
  private hasOpened = false;
  private isRestartingPlugin = false;
  private crashTimesMs: number[] = [];
  private lastRefusal: SessionError | undefined;
  private deadlineTimer: ReturnType<typeof setTimeout>;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribeFromPeer: (() => void) | undefined;
  private unsubscribeFromMessages: (() => void) | undefined;

  constructor(private readonly options: SessionLinkOptions) {
    const error: SessionError = { code: 'timeout', message: NO_RESPONSE_MESSAGE };
    this.deadlineTimer = setTimeout(() => this.endSession('failed', error), OPEN_TIMEOUT_MS);
  }

  async openSession(): Promise<void> {
    const { peer, store } = this.options;
    try {
      await peer.connect();
    } catch (error) {
      this.endSession('failed', convertToSessionError(error));
    }
    if (!store.hasEnded) {
      this.unsubscribeFromPeer = peer.subscribeToConnection(() => this.followConnection());
      this.followConnection();
    }
  }

  handleAudioSocketClose(): void {
    // During a move to another link, the host closes the previous socket.
    if (this.attempt === undefined) {
      this.scheduleRetry();
    }
  }

  endSession(state: 'failed' | 'closed', error?: SessionError): void {
    const { store, channel } = this.options;
    if (store.hasEnded) {
      return;
    }
    clearTimeout(this.deadlineTimer);
    this.cancelAttempt();
    this.unsubscribeFromPeer?.();
    this.unsubscribeFromMessages?.();
    // If this fails, the host has no such session, or drops it after its own timeout.
    this.connection?.request({ type: 'close', sessionId: channel.sessionId, body: {} }).catch(ignoreError);
    store.updateStatus({ state, error });
  }

  private followConnection(): void {
    const connection = this.options.peer.getConnection();
    if (this.options.store.hasEnded) {
      return;
    }
    if (connection === undefined) {
      this.suspendSession();
      return;
    }
    const attempt = Symbol('open attempt');
    clearTimeout(this.retryTimer);
    this.attempt = attempt;
    this.connection = connection;
    this.options.channel.deferRequests();
    this.unsubscribeFromMessages?.();
    this.unsubscribeFromMessages = connection.subscribe((message) => this.handleMessage(message));
    this.sendOpenRequest(connection, () => this.attempt === attempt).catch((error: unknown) => {
      if (this.attempt === attempt) {
        this.handleOpenFailure(convertToSessionError(error));
      }
    });
  }

  private async sendOpenRequest(connection: PeerConnection, isCurrentAttempt: () => boolean): Promise<void> {
    const { store, channel } = this.options;
    const { sessionId } = channel;
    const onLoading = (): void => {
      if (store.status.state === 'requesting') {
        store.updateStatus({ state: 'loading' });
      }
    };
    const body = this.options.createOpenRequest();
    const { chain, isResumed = false } = await connection.request(
      { type: 'open', sessionId, body },
      { onLoading, timeoutMs: RECONNECT_TIMEOUT_MS },
    );
    if (!isCurrentAttempt()) {
      return;
    }
    if (chain === undefined) {
      throw new PeerError('invalid_message', 'the reply to "open" has no chain');
    }
    channel.setConnection(connection);
    this.options.onOpen(body, chain, isResumed);
    if (this.hasOpened && !isResumed) {
      this.reportRestart();
    }

    const socket = await connection.openAudioSocket(sessionId);
    if (!isCurrentAttempt()) {
      socket.close();
      return;
    }
    this.attempt = undefined;
    this.options.onAudioSocket(socket);
    // A socket that had already closed has suspended the session again.
    if (channel.isConnected) {
      clearTimeout(this.deadlineTimer);
      this.hasOpened = true;
      this.lastRefusal = undefined;
      store.updateStatus({ state: 'open' });
    }
  }

  private handleOpenFailure(error: SessionError): void {
    if (['connection_closed', 'unreachable', 'timeout'].includes(error.code)) {
      this.scheduleRetry();
    } else if (!this.hasOpened) {
      this.endSession('failed', error);
    } else if (error.code === 'plugin_crashed') {
      this.handleCrash(error);
    } else {
      // A host that has just restarted may lack its catalog, database or helper for a moment.
      this.lastRefusal = error;
      this.scheduleRetry();
    }
  }

  private handleMessage(message: HostMessage): void {
    if (!('sessionId' in message) || message.sessionId !== this.options.channel.sessionId) {
      return;
    }
    if (message.type === 'close') {
      this.handleHostClose(message.body.reason);
    } else if (message.type === 'error' && message.body.code === 'plugin_crashed' && message.id === 0) {
      this.handleCrash(message.body);
    } else {
      this.options.onMessage(message);
    }
  }

  private handleHostClose(reason: CloseReason): void {
    const hostName = this.getHostName();
    if (reason === 'shutdown') {
      this.scheduleRetry();
    } else {
      const message = reason === 'unpaired' ? `${hostName} has forgotten this device` : `Stopped on ${hostName}`;
      this.endSession('closed', { code: reason, message });
    }
  }

  private handleCrash({ code, message }: SessionError): void {
    const nowMs = performance.now();
    this.crashTimesMs = [...this.crashTimesMs.filter((timeMs) => nowMs - timeMs < CRASH_WINDOW_MS), nowMs];
    if (!this.hasOpened) {
      this.endSession('failed', { code, message });
    } else if (this.crashTimesMs.length > MAX_RESTART_COUNT) {
      this.endSession('failed', { code, message: `${this.options.pluginName} keeps crashing. Your sound is kept.` });
    } else {
      this.isRestartingPlugin = true;
      this.suspendSession();
      this.followConnection();
    }
  }

  private reportRestart(): void {
    const { store, pluginName } = this.options;
    if (this.isRestartingPlugin) {
      store.emitNotice('plugin_restarted', `${pluginName} crashed and was restarted with your last sound`);
    } else {
      store.emitNotice('host_restarted', `${this.getHostName()} reopened ${pluginName} with your last sound`);
    }
    this.isRestartingPlugin = false;
  }

  private scheduleRetry(): void {
    this.suspendSession();
    this.retryTimer = setTimeout(() => this.followConnection(), RETRY_DELAY_MS);
  }

  private suspendSession(): void {
    const { store } = this.options;
    this.cancelAttempt();
    if (store.status.state === 'open') {
      const error: SessionError = { code: 'connection_lost', message: `Lost the connection to ${this.getHostName()}` };
      this.deadlineTimer = setTimeout(() => this.endSession('closed', this.lastRefusal ?? error), RECONNECT_TIMEOUT_MS);
      store.updateStatus({ state: 'reconnecting' });
    }
  }

  private cancelAttempt(): void {
    clearTimeout(this.retryTimer);
    this.attempt = undefined;
    this.options.channel.setConnection(undefined);
  }

  private getHostName(): string {
    return this.options.peer.getDevice().name;
  }
}

function convertToSessionError(error: unknown): SessionError {
  const message = getErrorMessage(error);
  return error instanceof PeerError
    ? { code: error.code, message, detail: error.detail }
    : { code: 'internal', message };
}
