import type { Unsubscribe } from 'nanoevents';

/** The DNS-SD service type `_plughop._tcp`, without its underscore and protocol. */
export const SERVICE_TYPE = 'plughop';

export type LocalNetworkAccess = 'granted' | 'denied' | 'unknown';

export interface ServiceAnnouncement {
  name: string;
  port: number;
  txt: Record<string, string>;
}

export interface DiscoveredService {
  name: string;
  addresses: string[];
  port: number;
}

export interface BrowseListener {
  /** Called for each resolved service, and again when its addresses or port change. */
  onResolved(service: DiscoveredService): void;
  onRemoved(name: string): void;
}

/** DNS-SD for SERVICE_TYPE. */
export interface Discovery {
  browse(listener: BrowseListener): Unsubscribe;
  /** Resolves with the function that withdraws the announcement. */
  announce(announcement: ServiceAnnouncement): Promise<() => Promise<void>>;
  /** The first call makes the system ask the user, if it has not yet. */
  checkAccess(): Promise<LocalNetworkAccess>;
}
