import { hex } from '@scure/base';

import { PROTOCOL_VERSION } from '@lib/constants/protocol';
import type { Crypto } from '@lib/platform/crypto';

import { CloseStatus } from '../messageSocket';
import { createUnreachableError, PeerError } from '../peerError';
import type { WebSocketConnection } from '../websocket/webSocketConnection';
import { HANDSHAKE_TIMEOUT_MS } from '../websocket/webSocketHandshake';
import { NoiseHandshake, type Role } from './noise';
import { SecureSocket } from './secureSocket';

const MAX_CONTROL_MESSAGE_BYTES = 16 * 1024 * 1024;
const MAX_AUDIO_MESSAGE_BYTES = 256 * 1024;

/** What a player and a host share after pairing. */
export interface Credentials {
  playerId: string;
  hostId: string;
  pairingKey: Uint8Array;
}

export interface SocketSettings {
  pairingKey: Uint8Array;
  prologue: string;
  maxMessageBytes: number;
}

export function getControlSocketSettings({ playerId, hostId, pairingKey }: Credentials): SocketSettings {
  const prologue = `plughop/${PROTOCOL_VERSION}/control/${playerId}/${hostId}`;
  return { pairingKey, prologue, maxMessageBytes: MAX_CONTROL_MESSAGE_BYTES };
}

export function getAudioSocketSettings(
  { playerId, hostId, pairingKey }: Credentials,
  sessionId: string,
  controlHash: Uint8Array,
): SocketSettings {
  const prologue = `plughop/${PROTOCOL_VERSION}/audio/${playerId}/${hostId}/${sessionId}/${hex.encode(controlHash)}`;
  return { pairingKey, prologue, maxMessageBytes: MAX_AUDIO_MESSAGE_BYTES };
}

/**
 * Runs the Noise handshake. The player is the initiator. A failure closes the socket, and rejects with `not_paired`
 * if the two ends disagree on the key or the prologue, or otherwise with `unreachable`.
 */
export function secureWebSocket(
  webSocket: WebSocketConnection,
  crypto: Crypto,
  role: Role,
  { pairingKey, prologue, maxMessageBytes }: SocketSettings,
): Promise<SecureSocket> {
  return new Promise((resolve, reject) => {
    const handshake = new NoiseHandshake(crypto, role, pairingKey, prologue);
    const timer = setTimeout(() => {
      const reason = `no handshake message within ${HANDSHAKE_TIMEOUT_MS} ms`;
      reject(createUnreachableError(reason));
      webSocket.close(CloseStatus.policyViolation, reason);
    }, HANDSHAKE_TIMEOUT_MS);

    if (role === 'initiator') {
      webSocket.send(handshake.writeMessage());
    }
    webSocket.setListener({
      onMessage(message) {
        clearTimeout(timer);
        try {
          handshake.readMessage(message);
          if (role === 'responder') {
            webSocket.send(handshake.writeMessage());
          }
        } catch {
          webSocket.close(CloseStatus.policyViolation, 'the handshake failed');
          return;
        }
        const socket = new SecureSocket(webSocket, handshake.split(), maxMessageBytes);
        if (role === 'responder') {
          socket.requireFirstMessage(HANDSHAKE_TIMEOUT_MS);
        }
        resolve(socket);
      },
      onClose({ status, reason }) {
        clearTimeout(timer);
        const detail = `the socket closed with status ${status} during the handshake: ${reason}`;
        const isRefused = status === CloseStatus.policyViolation;
        reject(isRefused ? new PeerError('not_paired', detail) : createUnreachableError(detail));
      },
    });
  });
}
