import type { Unsubscribe } from 'nanoevents';

import type {
  BrowseListener,
  DiscoveredService,
  LocalNetworkAccess,
  ServiceAnnouncement,
} from '@lib/platform/discovery';
import type { NetworkPlatform } from '@lib/platform/networkPlatform';
import type { NetworkState } from '@lib/platform/networkStatus';
import type { SocketAddress, TcpServer, TcpSocket } from '@lib/platform/tcp';
import { isSameJson } from '@lib/util/equality';

import { nodeCrypto } from '../../standins/node/crypto';
import { createPlainSecretStorage } from '../../standins/secretStorage';
import { createTcpHttpTransport } from '../../standins/tcpHttpTransport';
import { createMemoryStorage } from '../memoryStorage';
import { type MemoryLink, MemorySocket } from './memoryLink';

const FIRST_EPHEMERAL_PORT = 49152;

export interface DeviceRegistry {
  readonly devices: MemoryDevice[];
  subscribe(listener: () => void): Unsubscribe;
  reportChange(): void;
}

/** The network capabilities of one simulated device. */
export class MemoryDevice {
  /** Holds the device's secrets. A test can keep its records here too, to restart it. */
  readonly storage = createMemoryStorage();
  readonly platform: NetworkPlatform;
  /** Every address that the device tried to connect to. */
  readonly contactedAddresses = new Set<string>();
  localNetworkAccess: LocalNetworkAccess = 'granted';
  private readonly acceptors = new Map<number, (socket: TcpSocket) => void>();
  private readonly announcements = new Set<ServiceAnnouncement>();
  private nextPort = FIRST_EPHEMERAL_PORT;

  constructor(
    private readonly network: DeviceRegistry,
    private readonly links: MemoryLink[],
    private readonly hostNumber: number,
  ) {
    const tcp = { connect: this.connectSocket.bind(this), listen: this.startListening.bind(this) };
    this.platform = {
      tcp,
      httpTransport: createTcpHttpTransport(tcp),
      discovery: {
        browse: (listener) => this.browseServices(listener),
        announce: (announcement) => this.announceService(announcement),
        checkAccess: async () => this.localNetworkAccess,
      },
      crypto: nodeCrypto,
      secretStorage: createPlainSecretStorage(this.storage),
      networkStatus: {
        getState: async () => this.getNetworkState(),
        subscribe: (listener) => network.subscribe(() => listener(this.getNetworkState())),
      },
    };
  }

  getAddress(link: MemoryLink = this.links[0]): string {
    return `${link.addressPrefix}.${this.hostNumber}`;
  }

  private getNetworkState(): NetworkState {
    const interfaces = this.links
      .filter((link) => link.state !== 'down')
      .map((link) => ({ address: this.getAddress(link), netmask: '255.255.255.0', kind: link.kind }));
    return { isConnected: interfaces.length > 0, interfaces };
  }

  private async connectSocket({ address, port }: SocketAddress, timeoutMs: number): Promise<TcpSocket> {
    this.contactedAddresses.add(address);
    const link = this.links.find(
      ({ addressPrefix, state }) => address.startsWith(`${addressPrefix}.`) && state === 'up',
    );
    const device = link && this.listNeighbors(link).find((neighbor) => neighbor.getAddress(link) === address);
    await new Promise((resolve) => setTimeout(resolve, device ? link.roundTripMs : timeoutMs));
    const acceptSocket = device?.acceptors.get(port);
    if (!link || !acceptSocket) {
      throw new Error(device ? 'connection refused' : 'connection timed out');
    }
    const [client, server] = MemorySocket.createPair(link, this.getAddress(link), address);
    acceptSocket(server);
    return client;
  }

  private async startListening(requestedPort: number, onConnection: (socket: TcpSocket) => void): Promise<TcpServer> {
    const port = requestedPort || this.nextPort++;
    if (this.acceptors.has(port)) {
      throw new Error(`port ${port} is in use`);
    }
    this.acceptors.set(port, onConnection);
    return { port, close: () => this.acceptors.delete(port) };
  }

  private async announceService(announcement: ServiceAnnouncement): Promise<() => Promise<void>> {
    this.announcements.add(announcement);
    this.network.reportChange();
    return async () => {
      this.announcements.delete(announcement);
      this.network.reportChange();
    };
  }

  private browseServices(listener: BrowseListener): Unsubscribe {
    let services: DiscoveredService[] = [];
    const reportServices = (): void => {
      const previousServices = services;
      services = this.listVisibleServices();
      if (!isSameJson(services, previousServices)) {
        previousServices.forEach(({ name }) => listener.onRemoved(name));
        services.forEach((service) => listener.onResolved(service));
      }
    };
    reportServices();
    return this.network.subscribe(reportServices);
  }

  private listVisibleServices(): DiscoveredService[] {
    const links = this.links.filter((link) => link.state === 'up' && link.hasMulticast);
    return this.network.devices.flatMap((device) => {
      const addresses = links.filter((link) => device.links.includes(link)).map((link) => device.getAddress(link));
      const isVisible = addresses.length > 0 && this.localNetworkAccess !== 'denied';
      return isVisible ? [...device.announcements].map(({ name, port }) => ({ name, port, addresses })) : [];
    });
  }

  private listNeighbors(link: MemoryLink): MemoryDevice[] {
    return this.network.devices.filter((device) => device.links.includes(link));
  }
}
