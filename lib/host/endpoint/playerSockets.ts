import type { DeviceIdentity, DeviceInfo } from '@lib/api';
import { MAX_CONTROL_SOCKET_COUNT } from '@lib/constants/protocol';
import { ControlServer } from '@lib/network/control/controlServer';
import { CloseStatus } from '@lib/network/messageSocket';
import { PeerError } from '@lib/network/peerError';
import type { SessionHost } from '@lib/network/playerConnection';
import type { KeyStore } from '@lib/network/security/keyStore';
import {
  type Credentials,
  getAudioSocketSettings,
  getControlSocketSettings,
  secureWebSocket,
  type SocketSettings,
} from '@lib/network/security/secureHandshake';
import type { SecureSocket } from '@lib/network/security/secureSocket';
import { PeerThrottles, type Rate } from '@lib/network/throttle/throttle';
import type { WebSocketConnection } from '@lib/network/websocket/webSocketConnection';
import type { Crypto } from '@lib/platform/crypto';

import type { HttpResult } from './httpConnection';

/** Four of the player's pings. */
const CONTROL_IDLE_TIMEOUT_MS = 8000;
/** Lets a full host's sessions reconnect at once. Key ids cross the link in the clear, so anyone can get this far. */
const MAX_UNAUTHENTICATED_SOCKET_COUNT = 128;
/** In small messages: the rate of a saturated MIDI cable, and a burst that passes the backlog of a Wi-Fi outage. */
const CONTROL_RATE: Rate = { costPerSecond: 1000, burstCost: 500 };
/** A message is parsed in one task. This host's plugins have no state besides their values, so a few KiB suffice. */
const MAX_CONTROL_MESSAGE_BYTES = 128 * 1024;
const SOCKET_LIMIT_MESSAGE = `a player has at most ${MAX_CONTROL_SOCKET_COUNT} control sockets`;

interface PlayerSocketsOptions {
  crypto: Crypto;
  keyStore: KeyStore;
  host: SessionHost;
  hostId: string;
  getHostInfo(remoteAddress: string): DeviceInfo;
  onHello(player: DeviceInfo, remoteAddress: string): void;
}

/** Authenticates players' control and audio sockets, and hands them to the host. */
export class PlayerSockets {
  /** Each socket's key id, from the upgrade until its first transport message. */
  private readonly unauthenticatedSockets = new Map<WebSocketConnection, string>();
  private readonly controlSockets = new Map<ControlServer, SecureSocket>();
  private readonly controlThrottles = new PeerThrottles(CONTROL_RATE);

  constructor(private readonly options: PlayerSocketsOptions) {}

  async prepareControlSocket(keyId: string, remoteAddress: string): Promise<HttpResult> {
    const { host, keyStore, getHostInfo, onHello } = this.options;
    const { player, credentials } = await this.readKey(keyId);
    if (this.countControlSockets(keyId) >= MAX_CONTROL_SOCKET_COUNT) {
      throw new PeerError('limit_exceeded', SOCKET_LIMIT_MESSAGE);
    }
    const settings = { ...getControlSocketSettings(credentials), maxMessageBytes: MAX_CONTROL_MESSAGE_BYTES };
    return this.prepareUpgrade(keyId, settings, (socket, releaseSlot) => {
      const server = new ControlServer({
        socket,
        host,
        keyId,
        player,
        idleTimeoutMs: CONTROL_IDLE_TIMEOUT_MS,
        throttle: this.controlThrottles.getThrottle(keyId),
        getHostInfo: () => getHostInfo(remoteAddress),
        onHello: (playerInfo) => {
          releaseSlot();
          this.controlSockets.set(server, socket);
          keyStore.updateIdentity(keyId, playerInfo);
          onHello(playerInfo, remoteAddress);
          // Concurrent handshakes all pass the check above.
          if (this.countControlSockets(keyId) > MAX_CONTROL_SOCKET_COUNT) {
            socket.close(CloseStatus.goingAway, SOCKET_LIMIT_MESSAGE);
          }
        },
        onClose: () => {
          releaseSlot();
          this.controlSockets.delete(server);
        },
      });
      server.start();
    });
  }

  async prepareAudioSocket(keyId: string, sessionId: string): Promise<HttpResult> {
    const { credentials } = await this.readKey(keyId);
    const control = [...this.controlSockets].find(
      ([server]) => server.keyId === keyId && server.ownsSession(sessionId),
    );
    if (!control) {
      throw new PeerError('session_not_found', `session ${sessionId} is not open for this key`);
    }
    const [server, { handshakeHash }] = control;
    const settings = getAudioSocketSettings(credentials, sessionId, handshakeHash);
    return this.prepareUpgrade(keyId, settings, (socket, releaseSlot) =>
      socket.setListener({
        onMessage() {
          releaseSlot();
          server.attachAudioSocket(sessionId, socket);
        },
        onClose: releaseSlot,
      }),
    );
  }

  /** Tells every player that this device's name or addresses changed. */
  broadcastHello(): void {
    [...this.controlSockets.keys()].forEach((server) => server.sendHello());
  }

  /** Closes the sockets of each key id that `isAffected` accepts. Audio sockets close with their control socket. */
  closeSockets(reason: string, isAffected: (keyId: string) => boolean = () => true): void {
    for (const [webSocket, keyId] of this.unauthenticatedSockets) {
      if (isAffected(keyId)) {
        webSocket.close(CloseStatus.goingAway, reason);
      }
    }
    for (const [{ keyId }, socket] of this.controlSockets) {
      if (isAffected(keyId)) {
        socket.close(CloseStatus.goingAway, reason);
      }
    }
  }

  private countControlSockets(keyId: string): number {
    return [...this.controlSockets.keys()].filter((server) => server.keyId === keyId).length;
  }

  private async readKey(keyId: string): Promise<{ player: DeviceIdentity; credentials: Credentials }> {
    const { keyStore, hostId } = this.options;
    const pairingKey = keyStore.findKey(keyId) && (await keyStore.readSecret(keyId));
    // The player may have been unpaired while the secret was read.
    const player = keyStore.findKey(keyId)?.device;
    if (!pairingKey || !player) {
      throw new PeerError('not_paired', 'This device is not paired with the host');
    }
    return { player, credentials: { playerId: player.id, hostId, pairingKey } };
  }

  /** `onHandshake` calls `releaseSlot` when the socket has been authenticated or has closed. */
  private prepareUpgrade(
    keyId: string,
    settings: SocketSettings,
    onHandshake: (socket: SecureSocket, releaseSlot: () => void) => void,
  ): HttpResult {
    if (this.unauthenticatedSockets.size >= MAX_UNAUTHENTICATED_SOCKET_COUNT) {
      throw new PeerError('limit_exceeded', `a host runs at most ${MAX_UNAUTHENTICATED_SOCKET_COUNT} handshakes`);
    }
    return {
      onUpgrade: (webSocket) => {
        const releaseSlot = (): void => void this.unauthenticatedSockets.delete(webSocket);
        this.unauthenticatedSockets.set(webSocket, keyId);
        const handshake = secureWebSocket(webSocket, this.options.crypto, 'responder', settings);
        void handshake.then((socket) => onHandshake(socket, releaseSlot), releaseSlot);
      },
    };
  }
}
