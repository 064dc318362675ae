import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';

import { createNodeNetworkPlatform } from '../standins/node/networkPlatform';
import type { InterfaceSelection } from '../standins/node/networkStatus';
import { LocalServices } from './localServices';
import { PageConnection } from './pageConnection';

/** Without `interfaces` or PLUGHOP_INTERFACES, the relay reaches only loopback and sends no multicast. */
interface RelayOptions extends Partial<InterfaceSelection> {
  /** 0 picks a free port. */
  port: number;
  /** The preview's origins, such as `http://localhost:8082`. Every other page is refused. */
  allowedOrigins: string[];
  /** The loopback ports of hosts that pages see as discovered. */
  localHostPorts?: number[];
}

export interface Relay {
  port: number;
  setLocalHostPorts(ports: number[]): void;
  close(): Promise<void>;
}

/** Gives the browser preview the TCP sockets and mDNS that a phone has. It listens on loopback only. */
export async function startRelay(options: RelayOptions): Promise<Relay> {
  const platform = createNodeNetworkPlatform(options);
  const localServices = new LocalServices();
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: options.port,
    verifyClient: ({ origin }: { origin: string }) => options.allowedOrigins.includes(origin),
  });
  server.on('connection', (webSocket) => new PageConnection(webSocket, platform, localServices).start());
  await once(server, 'listening');

  let hostRemovers: (() => void)[] = [];
  const setLocalHostPorts = (ports: number[]): void => {
    hostRemovers.forEach((removeHost) => removeHost());
    hostRemovers = ports.map((port) => localServices.addService(`local-host-${port}`, port));
  };
  setLocalHostPorts(options.localHostPorts ?? []);

  return {
    port: (server.address() as AddressInfo).port,
    setLocalHostPorts,
    async close() {
      server.clients.forEach((webSocket) => webSocket.terminate());
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
