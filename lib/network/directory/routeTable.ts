import type { DeviceAddress } from '@lib/api';
import type { SocketAddress } from '@lib/platform/tcp';

import { formatSocketAddress, isIpv4Address, isLoopbackAddress } from '../addresses';
import type { PeerContext } from './peerContext';
import { Route } from './route';

/** The known addresses of one device. */
export class RouteTable {
  private readonly routes = new Map<string, Route>();

  constructor(private readonly context: PeerContext) {}

  /** Returns the existing route if there is one. */
  addRoute(address: DeviceAddress): Route {
    const route = this.findRoute(address) ?? new Route(this.context, address);
    route.remoteKind = address.interfaceKind;
    this.routes.set(formatSocketAddress(address), route);
    return route;
  }

  findRoute(target: SocketAddress): Route | undefined {
    return this.routes.get(formatSocketAddress(target));
  }

  /** Adds the addresses that the device lists, and drops each other one that was not typed and no longer answers. */
  applyAddressList(addresses: DeviceAddress[]): void {
    const listedRoutes = addresses
      // The other device's loopback address would lead to this device.
      .filter(({ address }) => isIpv4Address(address) && !isLoopbackAddress(address))
      .map((address) => this.addRoute(address));
    for (const [key, route] of this.routes) {
      if (!listedRoutes.includes(route) && !route.isTyped && !route.hasRecentAnswer) {
        this.routes.delete(key);
      }
    }
  }

  listRoutes(): Route[] {
    return [...this.routes.values()];
  }

  /** Returns the routes that may be contacted now, best first. */
  listLocalRoutes(): Route[] {
    return this.listRoutes()
      .filter((route) => route.isOnLocalLink)
      .sort((first, second) => first.rank - second.rank);
  }

  /** Best first. */
  listReachableRoutes(): Route[] {
    return this.listLocalRoutes().filter((route) => route.isReachable);
  }
}
