import type { DeviceInfo } from '@lib/api';

import type { ControlClient } from '../control/controlClient';
import { isPeerError, PeerError } from '../peerError';
import { ConnectionMonitor, type ConnectionMonitorListener } from './connectionMonitor';
import { dialHost, type DialResult } from './dialHost';
import type { PeerContext } from './peerContext';
import type { Route } from './route';

/** How long a replaced connection stays open, so that its sessions play until they have resumed on the new one. */
const HANDOVER_OVERLAP_MS = 2000;

interface ActiveConnection {
  client: ControlClient;
  route: Route;
  monitor: ConnectionMonitor;
}

interface ConnectionManagerListener extends ConnectionMonitorListener {
  /** `active` changed. */
  onConnectionChange(): void;
  /** The host described itself on the active connection. */
  onHello(info: DeviceInfo): void;
}

/** Keeps one control connection to a host, on the best route that works. */
export class ConnectionManager {
  active: ActiveConnection | undefined;
  private readonly pendingDials = new Map<Route, Promise<void>>();
  private readonly replacedClients = new Set<ControlClient>();
  /** Increases on each disconnect, which voids the dials that were pending. */
  private generation = 0;

  constructor(
    private readonly context: PeerContext,
    private readonly hostId: string,
    private readonly listener: ConnectionManagerListener,
  ) {}

  /** Dials `route` if it would improve on the active connection. Returns the connection that is active afterwards. */
  async connectThrough(route: Route): Promise<ControlClient> {
    if (this.isImprovement(route) && !this.pendingDials.has(route)) {
      const dial = this.dialRoute(route).finally(() => this.pendingDials.delete(route));
      this.pendingDials.set(route, dial);
    }
    await this.pendingDials.get(route);
    if (!this.active) {
      throw new PeerError('unreachable', 'The connection closed as soon as it opened');
    }
    return this.active.client;
  }

  disconnect(): void {
    this.generation++;
    this.replacedClients.forEach((client) => client.close());
    const client = this.active?.client;
    if (client) {
      this.handleClose(client);
      client.close();
    }
  }

  private isImprovement(route: Route): boolean {
    return !this.active || this.active.monitor.isStalled || route.rank < this.active.route.rank;
  }

  private async dialRoute(route: Route): Promise<void> {
    const generation = this.generation;
    const result = await dialHost(this.context, route, this.hostId).catch((error: unknown) => {
      route.refusalTime = isPeerError(error, 'not_paired') ? performance.now() : undefined;
      throw error;
    });
    route.refusalTime = undefined;
    // The active connection may have recovered, or another dial may have won, in the meantime.
    if (generation === this.generation && !result.client.isClosed && this.isImprovement(route)) {
      this.activateConnection(result);
    } else {
      result.client.close();
    }
  }

  private activateConnection({ client, route, keyId, hostInfo }: DialResult): void {
    if (this.active) {
      this.scheduleClose(this.active.client);
    }
    const handleHello = (info: DeviceInfo): void => {
      if (info.id === this.hostId && this.active?.client === client) {
        this.context.keyStore.updateIdentity(keyId, info);
        this.listener.onHello(info);
      }
    };
    client.subscribe((message) => message.type === 'hello' && handleHello(message.body));
    client.subscribeToClose(() => this.handleClose(client));
    this.active = { client, route, monitor: new ConnectionMonitor(client, this.listener) };
    this.listener.onConnectionChange();
    handleHello(hostInfo);
  }

  private scheduleClose(client: ControlClient): void {
    const timer = setTimeout(() => client.close(), HANDOVER_OVERLAP_MS);
    this.replacedClients.add(client);
    client.subscribeToClose(() => {
      clearTimeout(timer);
      this.replacedClients.delete(client);
    });
  }

  private handleClose(client: ControlClient): void {
    if (this.active?.client === client) {
      this.active = undefined;
      this.listener.onConnectionChange();
    }
  }
}
