import type { DeviceInfo } from '@lib/api';

import { EMPTY_BYTES } from '@lib/util/bytes';

import { ControlClient } from '../control/controlClient';
import { isPeerError, PeerError } from '../peerError';
import {
  type Credentials,
  getAudioSocketSettings,
  getControlSocketSettings,
  secureWebSocket,
  type SocketSettings,
} from '../security/secureHandshake';
import type { SecureSocket } from '../security/secureSocket';
import { connectWebSocket, HANDSHAKE_TIMEOUT_MS } from '../websocket/webSocketHandshake';
import type { PeerContext } from './peerContext';
import type { Route } from './route';

/** An authenticated control socket whose `hello` has been answered. */
export interface DialResult {
  client: ControlClient;
  route: Route;
  keyId: string;
  hostInfo: DeviceInfo;
}

async function dialWithKey(
  { platform, localDevice }: PeerContext,
  route: Route,
  keyId: string,
  credentials: Credentials,
): Promise<DialResult> {
  const openSocket = async (path: string, settings: SocketSettings): Promise<SecureSocket> =>
    secureWebSocket(await connectWebSocket(platform, route.target, path), platform.crypto, 'initiator', settings);

  const socket = await openSocket(`/v1/control?keyId=${keyId}`, getControlSocketSettings(credentials));
  const client = new ControlClient({
    socket,
    link: route.link,
    async connectAudioSocket(sessionId) {
      const settings = getAudioSocketSettings(credentials, sessionId, socket.handshakeHash);
      const audioSocket = await openSocket(`/v1/audio?keyId=${keyId}&sessionId=${sessionId}`, settings);
      audioSocket.send(EMPTY_BYTES);
      return audioSocket;
    },
  });
  try {
    const body = localDevice.getInfo(route.target.address);
    const hostInfo = await client.request({ type: 'hello', body }, { timeoutMs: HANDSHAKE_TIMEOUT_MS });
    return { client, route, keyId, hostInfo };
  } catch (error) {
    client.close();
    throw error;
  }
}

/** Tries each key for the host, the newest first. Rejects with `not_paired` if all are refused, and deletes none. */
export async function dialHost(context: PeerContext, route: Route, hostId: string): Promise<DialResult> {
  const playerId = context.localDevice.identity.id;
  for (const { keyId } of context.keyStore.listKeys(hostId)) {
    const pairingKey = await context.keyStore.readSecret(keyId);
    try {
      if (pairingKey) {
        return await dialWithKey(context, route, keyId, { playerId, hostId, pairingKey });
      }
    } catch (error) {
      if (!isPeerError(error, 'not_paired')) {
        throw error;
      }
    }
  }
  throw new PeerError('not_paired', 'This device is not paired with the host');
}
