import { randomUUID } from 'node:crypto';

import type { DeviceIdentity, DeviceInfo } from '@lib/api';
import type { ControlClient } from '@lib/network/control/controlClient';
import { dialHost } from '@lib/network/directory/dialHost';
import type { PeerContext } from '@lib/network/directory/peerContext';
import { requestPairing } from '@lib/network/directory/playerPairing';
import { Route } from '@lib/network/directory/route';
import { LocalDevice } from '@lib/network/localDevice';
import type { Pairing } from '@lib/network/peer';
import { HOST_KEY_RECORD, KeyStore } from '@lib/network/security/keyStore';
import { getControlSocketSettings, secureWebSocket, type SocketSettings } from '@lib/network/security/secureHandshake';
import type { SecureSocket } from '@lib/network/security/secureSocket';
import type { WebSocketConnection } from '@lib/network/websocket/webSocketConnection';
import { connectWebSocket } from '@lib/network/websocket/webSocketHandshake';

import { createNodeNetworkPlatform } from '@/dev/standins/node/networkPlatform';
import { createMemoryRecordStore } from '@/dev/testing/memoryStorage';
import type { TcpSocket } from '@lib/platform/tcp';

import type { HostUnderTest } from './hostUnderTest';

const HOST_ADDRESS = '127.0.0.1';
const CONNECT_TIMEOUT_MS = 10_000;

/** A device that pairs and connects with the app's own code, but never by itself. */
export class TestPlayer {
  readonly route: Route;
  private readonly sockets: { close(): void }[] = [];

  static async create(host: HostUnderTest, id: string = randomUUID()): Promise<TestPlayer> {
    const platform = createNodeNetworkPlatform({ interfaces: 'lo' });
    const localDevice = await LocalDevice.create({ id, name: 'Téléphone', kind: 'phone' }, platform.networkStatus);
    const keyStore = await KeyStore.load(HOST_KEY_RECORD, createMemoryRecordStore(), platform.secretStorage);
    return new TestPlayer(host, { platform, localDevice, keyStore, preferredLink: 'auto' });
  }

  private constructor(
    private readonly host: HostUnderTest,
    private readonly context: PeerContext,
  ) {
    this.route = new Route(context, { address: HOST_ADDRESS, port: host.port, interfaceKind: 'loopback' });
  }

  get identity(): DeviceIdentity {
    return this.context.localDevice.identity;
  }

  get keyId(): string {
    return this.context.keyStore.listKeys(this.host.deviceId)[0].keyId;
  }

  getDeviceInfo(): DeviceInfo {
    return this.context.localDevice.getInfo(HOST_ADDRESS);
  }

  /** Also returns the code that the host shows. */
  async startPairing(): Promise<{ pairing: Pairing; code: string }> {
    const hostIdentity = { id: this.host.deviceId, name: 'Host', kind: 'desktop' } as const;
    const pairing = await requestPairing(this.context, this.route.api, hostIdentity, () => undefined);
    return { pairing, code: await this.host.takePairingCode() };
  }

  async pairWithHost(): Promise<void> {
    const { pairing, code } = await this.startPairing();
    await pairing.submitCode(code);
  }

  async openConnection(): Promise<ControlClient> {
    const { client } = await dialHost(this.context, this.route, this.host.deviceId);
    this.sockets.push(client);
    return client;
  }

  /** Opens the control socket's WebSocket, without the Noise handshake. */
  async openWebSocket(keyId: string = this.keyId): Promise<{ tcpSocket: TcpSocket; webSocket: WebSocketConnection }> {
    const { platform } = this.context;
    const tcpSocket = await platform.tcp.connect(this.route.target, CONNECT_TIMEOUT_MS);
    const tcp = { ...platform.tcp, connect: async () => tcpSocket };
    const webSocket = await connectWebSocket({ ...platform, tcp }, this.route.target, `/v1/control?keyId=${keyId}`);
    this.sockets.push(webSocket);
    return { tcpSocket, webSocket };
  }

  async readSocketSettings(): Promise<SocketSettings> {
    const pairingKey = await this.context.keyStore.readSecret(this.keyId);
    if (!pairingKey) {
      throw new Error(`key ${this.keyId} has no secret`);
    }
    return getControlSocketSettings({ playerId: this.identity.id, hostId: this.host.deviceId, pairingKey });
  }

  /** Returns a control socket on which nothing has been sent, and the TCP socket under it. */
  async openControlSocket(
    overrides: Partial<SocketSettings> = {},
  ): Promise<{ tcpSocket: TcpSocket; socket: SecureSocket }> {
    const settings = { ...(await this.readSocketSettings()), ...overrides };
    const { tcpSocket, webSocket } = await this.openWebSocket();
    return { tcpSocket, socket: await secureWebSocket(webSocket, this.context.platform.crypto, 'initiator', settings) };
  }

  closeSockets(): void {
    this.sockets.splice(0).forEach((socket) => socket.close());
  }
}
