import type { DeviceInfo, HostMessage } from '@lib/api';
import { requestPairing } from '@lib/network/directory/playerPairing';
import { HostApi } from '@lib/network/http/hostApi';
import { LocalDevice } from '@lib/network/localDevice';
import { HOST_KEY_RECORD, KeyStore } from '@lib/network/security/keyStore';
import { getControlSocketSettings, secureWebSocket, type SocketSettings } from '@lib/network/security/secureHandshake';
import type { SecureSocket } from '@lib/network/security/secureSocket';
import type { WebSocketConnection } from '@lib/network/websocket/webSocketConnection';
import { connectWebSocket } from '@lib/network/websocket/webSocketHandshake';
import type { SocketAddress, TcpSocket } from '@lib/platform/tcp';
import { decodeUtf8, encodeUtf8 } from '@lib/util/utf8';

import { createNodeNetworkPlatform } from '../../standins/node/networkPlatform';
import { createMemoryRecordStore } from '../memoryStorage';
import { SocketRecorder } from './socketRecorder';

const platform = createNodeNetworkPlatform({ interfaces: 'lo' });

interface RawWebSocket {
  tcpSocket: TcpSocket;
  webSocket: WebSocketConnection;
}

export interface RawControlSocket extends RawWebSocket {
  socket: SecureSocket;
  recorder: SocketRecorder;
  /** Sends any text, and returns the host's next message. */
  exchangeText(text: string): Promise<HostMessage>;
}

/** A paired player that exposes each layer of its control socket, so that a test can send bad input. */
export class RawPlayer {
  private constructor(
    private readonly target: SocketAddress,
    private readonly keyId: string,
    private readonly info: DeviceInfo,
    readonly settings: SocketSettings,
  ) {}

  static async pair(port: number, getCode: () => Promise<string>): Promise<RawPlayer> {
    const target = { address: '127.0.0.1', port };
    const api = new HostApi(platform.httpTransport, target);
    const host = await api.getDeviceInfo(10_000);
    const identity = { id: platform.crypto.createUuid(), name: 'Raw player', kind: 'phone' } as const;
    const localDevice = await LocalDevice.create(identity, platform.networkStatus);
    const keyStore = await KeyStore.load(HOST_KEY_RECORD, createMemoryRecordStore(), platform.secretStorage);
    const context = { platform, localDevice, keyStore, preferredLink: 'auto' } as const;
    const pairing = await requestPairing(context, api, host, () => undefined);
    await pairing.submitCode(await getCode());

    const [{ keyId }] = keyStore.listKeys(host.id);
    const pairingKey = (await keyStore.readSecret(keyId))!;
    const settings = getControlSocketSettings({ playerId: identity.id, hostId: host.id, pairingKey });
    return new RawPlayer(target, keyId, localDevice.getInfo(target.address), settings);
  }

  async openWebSocket(keyId: string = this.keyId): Promise<RawWebSocket> {
    const tcpSocket = await platform.tcp.connect(this.target, 10_000);
    const tcp = { ...platform.tcp, connect: async () => tcpSocket };
    const webSocket = await connectWebSocket({ ...platform, tcp }, this.target, `/v1/control?keyId=${keyId}`);
    return { tcpSocket, webSocket };
  }

  async openControlSocket(): Promise<RawControlSocket> {
    const { tcpSocket, webSocket } = await this.openWebSocket();
    const socket = await secureWebSocket(webSocket, platform.crypto, 'initiator', this.settings);
    const recorder = new SocketRecorder(socket);
    const exchangeText = async (text: string): Promise<HostMessage> => {
      const replyIndex = recorder.messages.length;
      socket.send(encodeUtf8(text));
      return JSON.parse(decodeUtf8((await recorder.waitForMessages(replyIndex + 1))[replyIndex]));
    };
    await exchangeText(JSON.stringify({ type: 'hello', id: 1, body: this.info }));
    return { tcpSocket, webSocket, socket, recorder, exchangeText };
  }
}
