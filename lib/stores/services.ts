import type { Platform } from '@lib/platform/platform';
import type { RecordStore } from '@lib/storage/recordStore';

/** The long-lived objects behind the stores. */
export interface Services {
  platform: Platform;
  recordStore: RecordStore;
}

let currentServices: Services | undefined;

/** Called once at start-up, before any store starts or any screen renders. */
export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) {
    throw new Error('getServices() was called before setServices()');
  }
  return currentServices;
}
