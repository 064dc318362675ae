import { Bonjour, type Service } from 'bonjour-service';

import { type BrowseListener, type Discovery, SERVICE_TYPE } from '@lib/platform/discovery';
import { ignoreError } from '@lib/util/errors';

import { type InterfaceSelection, listInterfaces } from './networkStatus';

/** bonjour-service queries once and never reports new addresses, so browsing starts afresh at this interval. */
const BROWSE_ROUND_MS = 2000;

/** Returns one mDNS socket per selected interface, and so none for loopback. */
function openSockets(selection: InterfaceSelection): Bonjour[] {
  return listInterfaces(selection).map(({ address }) => {
    // These options go to multicast-dns. A socket that is bound to a unicast address receives no multicast.
    const socketOptions = { type: 'udp4', interface: address, bind: '0.0.0.0' };
    // Sending fails when the interface goes down, after which the caller starts again.
    return new Bonjour(socketOptions, ignoreError);
  });
}

function browseServices(sockets: Bonjour[], listener: BrowseListener): () => void {
  const services = new Map<string, { port: number; addresses: string[] }>();
  const reportService = ({ name, port, addresses: newAddresses = [] }: Service): void => {
    const knownService = services.get(name);
    const addresses = [...new Set([...newAddresses, ...(knownService?.addresses ?? [])])];
    if (port !== knownService?.port || addresses.length > knownService.addresses.length) {
      services.set(name, { port, addresses });
      listener.onResolved({ name, port, addresses });
    }
  };
  const reportRemoval = ({ name }: Service): void => {
    services.delete(name);
    listener.onRemoved(name);
  };
  const startRound = (): { stop(): void }[] =>
    sockets.map((socket) =>
      socket.find({ type: SERVICE_TYPE }, reportService).on('srv-update', reportService).on('down', reportRemoval),
    );

  let browsers = startRound();
  const timer = setInterval(() => {
    browsers.forEach((browser) => browser.stop());
    browsers = startRound();
  }, BROWSE_ROUND_MS);
  return () => {
    clearInterval(timer);
    sockets.forEach((socket) => socket.destroy());
  };
}

export function createNodeDiscovery(selection: InterfaceSelection): Discovery {
  return {
    browse: (listener) => browseServices(openSockets(selection), listener),
    async announce(announcement) {
      const sockets = openSockets(selection);
      // The name holds a UUID, so it needs no probe. The default host name would conflict with the computer's own.
      const service = { ...announcement, type: SERVICE_TYPE, host: `${announcement.name}.local`, probe: false };
      sockets.forEach((socket) => socket.publish({ ...service, disableIPv6: true }));
      return async () => {
        await Promise.all(sockets.map((socket) => new Promise((resolve) => socket.unpublishAll(resolve))));
        sockets.forEach((socket) => socket.destroy());
      };
    },
    checkAccess: async () => 'granted',
  };
}
