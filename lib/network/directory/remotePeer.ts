import { createNanoEvents, type Unsubscribe } from 'nanoevents';

import type { DeviceInfo, PluginList } from '@lib/api';
import { PROTOCOL_VERSION } from '@lib/constants/protocol';
import type { SocketAddress } from '@lib/platform/tcp';
import { isSameJson } from '@lib/util/equality';
import { ignoreError } from '@lib/util/errors';

import { getIdentity } from '../localDevice';
import type { Device, Pairing, Peer, PeerEvents } from '../peer';
import type { PeerConnection } from '../peerConnection';
import { createUnreachableError } from '../peerError';
import { checkProtocolVersion } from '../protocolVersion';
import { CatalogCache } from './catalogCache';
import { ConnectionManager } from './connectionManager';
import { type PeerContext, PING_INTERVAL_MS } from './peerContext';
import { requestPairing } from './playerPairing';
import { raceRoutes } from './raceRoutes';
import { RecoveryTimer } from './recoveryTimer';
import type { DeviceRecord } from './rememberedDevices';
import type { ProbeResult, Route } from './route';
import { RouteTable } from './routeTable';

const MAX_MISSED_PING_COUNT = 3;
/** Keeps the overlapping probes of a recovery within the phones' limit of concurrent requests per host. */
const RECOVERY_PROBE_TIMEOUT_MS = 1000;

type DeviceDescription = Pick<Device, 'id' | 'name' | 'kind' | 'helperPresent' | 'protocolVersion'>;

/** A device on the network. Its directory calls `runPingCycle` every PING_INTERVAL_MS. */
export class RemotePeer implements Peer {
  readonly routes: RouteTable;
  /** The pings since the last answer, of which the latest may still be on its way. */
  unansweredPingCount = MAX_MISSED_PING_COUNT + 1;
  private readonly events = createNanoEvents<PeerEvents & { hello(): void }>();
  private readonly connections: ConnectionManager;
  private readonly recoveryTimer = new RecoveryTimer(
    () => !this.isClosed && !this.isConnectionHealthy() && this.isPaired(),
    () => this.probeCandidateRoutes(RECOVERY_PROBE_TIMEOUT_MS),
  );
  private readonly catalog = new CatalogCache(
    () => this.getConnection()?.request({ type: 'list', body: {} }) ?? this.currentRoute.api.listPlugins(),
    () => this.events.emit('change'),
  );
  private description: DeviceDescription;
  private currentRoute: Route;
  private device: Device;
  private isClosed = false;

  constructor(
    private readonly context: PeerContext,
    { identity, addresses }: DeviceRecord,
  ) {
    this.routes = new RouteTable(context);
    for (const address of addresses) {
      this.routes.addRoute(address).isTyped = address.isTyped;
    }
    this.connections = new ConnectionManager(context, identity.id, {
      onConnectionChange: () => this.handleConnectionChange(),
      onHello: (info) => this.handleHello(info),
      onAnswer: () => this.handleAnswer(this.currentRoute),
      onStall: () => this.recoveryTimer.start(),
    });
    this.description = { ...identity, helperPresent: false, protocolVersion: PROTOCOL_VERSION };
    this.currentRoute = this.routes.listRoutes()[0];
    this.device = this.buildDevice();
  }

  getDevice(): Device {
    return this.device;
  }

  getPluginList(): PluginList | undefined {
    return this.catalog.pluginList;
  }

  getConnection(): PeerConnection | undefined {
    return this.connections.active?.client;
  }

  getRecord(): DeviceRecord {
    const addresses = this.routes
      .listRoutes()
      .map(({ target, remoteKind, isTyped }) => ({ ...target, interfaceKind: remoteKind, isTyped }));
    return { identity: getIdentity(this.device), addresses };
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.events.on('change', listener);
  }

  subscribeToConnection(listener: PeerEvents['connection']): Unsubscribe {
    return this.events.on('connection', listener);
  }

  /** Reports that the device confirmed its name and addresses on an authenticated connection. */
  subscribeToHello(listener: () => void): Unsubscribe {
    return this.events.on('hello', listener);
  }

  async connect(): Promise<PeerConnection> {
    const connection = this.getConnection();
    if (connection) {
      return connection;
    }
    // Without a key every route fails alike, so there is no reason to wait for the dead ones.
    if (!this.context.keyStore.hasKey(this.device.id)) {
      return this.connectThrough(await this.findReachableRoute());
    }
    return raceRoutes(this.routes.listLocalRoutes(), async (route) =>
      this.connectThrough(await this.probeRoute(route)),
    );
  }

  async startPairing(): Promise<Pairing> {
    const route = await this.findReachableRoute();
    checkProtocolVersion(this.device);
    return requestPairing(this.context, route.api, this.device, () => {
      this.routes.listRoutes().forEach((knownRoute) => (knownRoute.refusalTime = undefined));
      this.updateDevice();
      this.connectThrough(route).catch(ignoreError);
    });
  }

  reportStall(): void {
    this.connections.active?.monitor.handleStallReport();
  }

  runPingCycle(): void {
    this.unansweredPingCount++;
    if (this.isLost() && this.connections.active) {
      this.connections.disconnect();
    }
    this.updateDevice();
    void this.connections.active?.monitor.sendPing();
    this.probeCandidateRoutes();
  }

  /** Checks the connection and the other routes now, as after a change of this device's interfaces. */
  checkRoutes(): void {
    this.reportStall();
    this.probeCandidateRoutes();
  }

  /** Records that this device answered at `target`, and connects there if that is an improvement. */
  handleProbeResult(target: SocketAddress, { info, roundTripMs }: ProbeResult): Route {
    const route = this.routes.addRoute({ ...target, interfaceKind: info.interfaceKind });
    route.isReachable = true;
    route.lastAnswerTime = performance.now();
    route.probeLatency.addSample(roundTripMs);
    // Anyone can answer over HTTP, so an authenticated connection has the last word.
    if (!this.connections.active) {
      this.handleAnswer(route, info);
    }
    if (this.context.keyStore.hasKey(info.id) && !route.hasRecentRefusal) {
      this.connectThrough(route).catch(ignoreError);
    }
    return route;
  }

  disconnect(): void {
    this.connections.disconnect();
    this.updateDevice();
  }

  close(): void {
    this.isClosed = true;
    this.disconnect();
    this.recoveryTimer.stop();
  }

  private isLost(): boolean {
    return this.unansweredPingCount > MAX_MISSED_PING_COUNT;
  }

  private isConnectionHealthy(): boolean {
    return this.connections.active?.monitor.isStalled === false;
  }

  private isPaired(): boolean {
    const routes = this.routes.listReachableRoutes();
    const isRefused =
      !this.connections.active && routes.length > 0 && routes.every((route) => route.refusalTime !== undefined);
    return this.context.keyStore.hasKey(this.description.id) && !isRefused;
  }

  private findReachableRoute(): Promise<Route> {
    return raceRoutes(this.routes.listLocalRoutes(), (route) => this.probeRoute(route));
  }

  private async connectThrough(route: Route): Promise<PeerConnection> {
    if (this.isClosed) {
      throw createUnreachableError(`device ${this.device.id} is no longer in the directory`);
    }
    checkProtocolVersion(this.device);
    return this.connections.connectThrough(route).finally(() => this.updateDevice());
  }

  /** Probes every route, or beside a healthy connection only the better ones. */
  private probeCandidateRoutes(timeoutMs?: number): void {
    const rankLimit = this.isConnectionHealthy() ? this.currentRoute.rank : Infinity;
    for (const route of this.routes.listLocalRoutes().filter(({ rank }) => rank < rankLimit)) {
      this.probeRoute(route, timeoutMs).catch(ignoreError);
    }
  }

  private async probeRoute(route: Route, timeoutMs = PING_INTERVAL_MS): Promise<Route> {
    return this.handleProbeResult(route.target, await route.probeDevice(this.device.id, timeoutMs));
  }

  private handleConnectionChange(): void {
    const { active } = this.connections;
    if (active) {
      this.handleAnswer(active.route);
      void active.monitor.sendPing();
    } else {
      this.updateDevice();
      this.recoveryTimer.start();
    }
    this.events.emit('connection', active?.client);
  }

  private handleHello(info: DeviceInfo): void {
    this.handleAnswer(this.currentRoute, info);
    this.events.emit('hello');
    this.probeCandidateRoutes();
  }

  private handleAnswer(route: Route, info?: DeviceInfo): void {
    route.lastAnswerTime = performance.now();
    this.unansweredPingCount = 0;
    if (info) {
      const { helperPresent, protocolVersion } = info;
      this.description = { ...getIdentity(info), helperPresent, protocolVersion };
      this.routes.applyAddressList(info.addresses);
      this.catalog.reportedRevision = info.catalogRevision;
    }
    this.updateDevice();
    if (this.device.protocolVersion === PROTOCOL_VERSION) {
      void this.catalog.refreshIfStale();
    }
  }

  private updateDevice(): void {
    this.currentRoute = this.connections.active?.route ?? this.routes.listReachableRoutes()[0] ?? this.currentRoute;
    const device = this.buildDevice();
    if (!isSameJson(device, this.device)) {
      this.device = device;
      this.events.emit('change');
    }
  }

  private buildDevice(): Device {
    const { active } = this.connections;
    const latencyMs = active?.monitor.latency.getMedian() ?? this.currentRoute.probeLatency.getMedian();
    return {
      ...this.description,
      ...this.currentRoute.target,
      link: active?.client.link ?? this.currentRoute.link,
      // Whole milliseconds, so that a steady link causes no render.
      latencyMs: latencyMs === undefined ? undefined : Math.max(1, Math.round(latencyMs)),
      status: this.isLost() ? 'lost' : active ? 'connected' : 'found',
      isPaired: this.isPaired(),
    };
  }
}
