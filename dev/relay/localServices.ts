import type { Unsubscribe } from 'nanoevents';

import type { BrowseListener, DiscoveredService } from '@lib/platform/discovery';

/** The hosts on this machine, which a page discovers without multicast. */
export class LocalServices {
  private readonly services = new Set<DiscoveredService>();
  private readonly listeners = new Set<BrowseListener>();

  /** Returns the function that removes the service. */
  addService(name: string, port: number): () => void {
    const service = { name, port, addresses: ['127.0.0.1'] };
    this.services.add(service);
    this.listeners.forEach((listener) => listener.onResolved(service));
    return () => {
      this.services.delete(service);
      this.listeners.forEach((listener) => listener.onRemoved(name));
    };
  }

  browse(listener: BrowseListener): Unsubscribe {
    this.listeners.add(listener);
    this.services.forEach((service) => listener.onResolved(service));
    return () => this.listeners.delete(listener);
  }
}
