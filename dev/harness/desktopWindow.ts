import { join } from 'node:path';

import type * as Api from '../../desktop/api/desktop';
import { ServerClient } from '../../desktop/server/client';
import type { PairableHost } from './pairedPlayer';
import { DISTRIBUTION_DIRECTORY } from './paths';
import type { TestServer } from './testServer';

/** The `executablePath` of a TestServer that has the desktop window. `npm run build` makes it. */
export const DESKTOP_EXECUTABLE = join(DISTRIBUTION_DIRECTORY, 'plughop');

export async function createWindowUrl(server: TestServer): Promise<string> {
  return (await server.runCommand('open-ui', '--print-url')).trim();
}

export async function createWindowClient(server: TestServer): Promise<ServerClient> {
  return ServerClient.redeemTicket(await createWindowUrl(server));
}

/** Lets the server behind `client` play `host`, through the routes that its window uses. */
export async function pairDesktop(client: ServerClient, host: PairableHost, address = '127.0.0.1'): Promise<void> {
  const { id: deviceId } = await client.sendRequest<Api.AddPeerData, Api.PeerState>('POST', {
    url: '/desktop/v1/peers',
    body: { address, port: host.port },
  });
  const route = { url: '/desktop/v1/peers/{deviceId}/pairing', path: { deviceId } } as const;
  await client.sendRequest<Api.StartPeerPairingData>('POST', route);
  await client.sendRequest<Api.SubmitPairingCodeData>('PUT', {
    ...route,
    body: { code: await host.takePairingCode() },
  });
}
