import { createNanoEvents, type Unsubscribe } from 'nanoevents';

import type { DeviceInfo } from '@lib/api';
import { DEFAULT_PORT } from '@lib/constants/protocol';
import { isLoopbackAddress } from '@lib/network/addresses';
import type { LocalDevice } from '@lib/network/localDevice';
import type { SessionHost } from '@lib/network/playerConnection';
import { KeyStore, PLAYER_KEY_RECORD } from '@lib/network/security/keyStore';
import { PeerThrottles, type Rate } from '@lib/network/throttle/throttle';
import type { NetworkPlatform } from '@lib/platform/networkPlatform';
import type { SocketAddress, TcpSocket } from '@lib/platform/tcp';
import type { RecordStore } from '@lib/storage/recordStore';

import { AnnouncedListener } from './announcedListener';
import type { Endpoint, EndpointState } from './endpoint';
import { HostPairings } from './hostPairings';
import { HttpConnection } from './httpConnection';
import { PlayerSockets } from './playerSockets';
import { routeRequest, type RouteServices } from './routes';

/** Past this the oldest connection is dropped, so that idle connections cannot lock other players out. */
const MAX_HTTP_CONNECTION_COUNT = 128;
/** In requests of one address. A player sends one for each socket that it opens, and a ping every 2 s. */
const HTTP_RATE: Rate = { costPerSecond: 100, burstCost: 20 };

interface AppEndpointOptions {
  platform: NetworkPlatform;
  recordStore: RecordStore;
  localDevice: LocalDevice;
  host: SessionHost;
  /** Defaults to DEFAULT_PORT. A free port is used if this one is 0 or taken. */
  port?: number;
  /** Reports where an authenticated player's own endpoint should be. */
  onPlayerAddress?(target: SocketAddress): void;
}

/** The endpoint of a phone or tablet. It listens after the first `restart`. */
export class AppEndpoint implements Endpoint {
  private readonly events = createNanoEvents<{ change(): void }>();
  private readonly httpConnections = new Set<HttpConnection>();
  private readonly httpThrottles = new PeerThrottles(HTTP_RATE);
  private readonly services: RouteServices;
  private readonly listener: AnnouncedListener;
  private readonly subscriptions: Unsubscribe[];
  private state: EndpointState | undefined;
  private isClosed = false;

  private constructor(
    private readonly options: AppEndpointOptions,
    private readonly keyStore: KeyStore,
  ) {
    const { platform, localDevice, host, port = DEFAULT_PORT } = options;
    const onChange = (): void => this.reportChange();
    const getHostInfo = (address: string): DeviceInfo => localDevice.getInfo(address, host.getPluginList().revision);
    const security = { crypto: platform.crypto, keyStore, hostId: localDevice.identity.id };
    const pairings = new HostPairings({ ...security, onChange });
    const sockets = new PlayerSockets({
      ...security,
      host,
      getHostInfo,
      onHello: (player, remoteAddress) => this.handleHello(player, remoteAddress),
    });
    this.services = { localDevice, host, pairings, sockets, getHostInfo };
    this.listener = new AnnouncedListener({
      platform,
      localDevice,
      preferredPort: port,
      onConnection: (socket) => this.serveSocket(socket),
      onChange,
    });
    this.subscriptions = [
      localDevice.subscribeToName(() => sockets.broadcastHello()),
      localDevice.subscribeToNetwork(() => {
        sockets.broadcastHello();
        void this.restart();
      }),
    ];
  }

  static async load(options: AppEndpointOptions): Promise<AppEndpoint> {
    const keyStore = await KeyStore.load(PLAYER_KEY_RECORD, options.recordStore, options.platform.secretStorage);
    return new AppEndpoint(options, keyStore);
  }

  getState(): EndpointState {
    this.state ??= {
      port: this.options.localDevice.port,
      addresses: this.options.localDevice.listAddresses(),
      error: this.listener.error,
      pairingCodes: this.services.pairings.listCodes(),
      pairedPlayers: this.keyStore.listDevices(),
    };
    return this.state;
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.events.on('change', listener);
  }

  dismissPairing(pairingId: string): void {
    this.services.pairings.removePairing(pairingId);
  }

  async unpairPlayer(deviceId: string): Promise<void> {
    const keyIds = this.keyStore.listKeys(deviceId).map(({ keyId }) => keyId);
    const deletion = this.keyStore.deleteKeys(deviceId);
    keyIds.forEach((keyId) => this.options.host.closeSessionsOfKey(keyId));
    this.services.sockets.closeSockets('the device was unpaired', (keyId) => keyIds.includes(keyId));
    this.reportChange();
    await deletion;
  }

  async restart(): Promise<void> {
    if (!this.isClosed) {
      await this.listener.restart();
    }
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.httpConnections.forEach((connection) => connection.destroy());
    this.services.sockets.closeSockets('the host is shutting down');
    this.services.pairings.close();
    await this.listener.stop();
  }

  private serveSocket(socket: TcpSocket): void {
    const connection = new HttpConnection(
      socket,
      this.httpThrottles.getThrottle(socket.remoteAddress),
      (request) => routeRequest(this.services, request),
      () => this.httpConnections.delete(connection),
    );
    this.httpConnections.add(connection);
    if (this.isClosed || this.httpConnections.size > MAX_HTTP_CONNECTION_COUNT) {
      const [oldestConnection] = this.httpConnections;
      oldestConnection.destroy();
    }
  }

  private handleHello(player: DeviceInfo, remoteAddress: string): void {
    // This finds the player where multicast does not.
    if (!isLoopbackAddress(remoteAddress)) {
      this.options.onPlayerAddress?.({ address: remoteAddress, port: player.addresses[0]?.port ?? DEFAULT_PORT });
    }
    this.reportChange();
  }

  private reportChange(): void {
    this.state = undefined;
    this.events.emit('change');
  }
}
