import type { Unsubscribe } from 'nanoevents';

import type { DiscoveredService } from '@lib/platform/discovery';
import type { SocketAddress } from '@lib/platform/tcp';

import { getServiceName } from '../localDevice';
import { findInterfaceKind } from '../localLink';
import type { PeerContext } from './peerContext';

/** Bounds the probes that a flood of announcements can cause. */
export const MAX_DEVICE_COUNT = 128;
const MAX_ADDRESS_COUNT = 8;

/** Tracks the announced addresses of other devices. An address becomes a row only after it has answered. */
export class ServiceBrowser {
  private readonly services = new Map<string, DiscoveredService>();
  private stopBrowsing: Unsubscribe | undefined;

  constructor(
    private readonly context: PeerContext,
    private readonly onAddress: (target: SocketAddress) => void,
  ) {}

  restart(): void {
    this.stop();
    this.stopBrowsing = this.context.platform.discovery.browse({
      onResolved: (service) => this.addService(service),
      onRemoved: (name) => this.services.delete(name),
    });
  }

  stop(): void {
    this.stopBrowsing?.();
    this.stopBrowsing = undefined;
    this.services.clear();
  }

  listAddresses(): SocketAddress[] {
    return [...this.services.values()].flatMap((service) => this.listLocalAddresses(service));
  }

  private addService(service: DiscoveredService): void {
    const isOwnService = service.name === getServiceName(this.context.localDevice.identity.id);
    const hasCapacity = this.services.has(service.name) || this.services.size < MAX_DEVICE_COUNT;
    if (!isOwnService && hasCapacity) {
      this.services.set(service.name, service);
      this.listLocalAddresses(service).forEach((target) => this.onAddress(target));
    }
  }

  private listLocalAddresses({ addresses, port }: DiscoveredService): SocketAddress[] {
    return addresses
      .filter((address) => findInterfaceKind(this.context.localDevice.network, address) !== undefined)
      .slice(0, MAX_ADDRESS_COUNT)
      .map((address) => ({ address, port }));
  }
}
