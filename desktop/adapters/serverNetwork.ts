import { showErrorToast } from '@lib/feedback/toast';
import type { Endpoint, EndpointState } from '@lib/host/endpoint/endpoint';
import type { HostedSession, HostedSessions } from '@lib/host/host';
import { isIpv4Address } from '@lib/network/addresses';
import { isSameJson } from '@lib/util/equality';

import type { NetworkAdapter } from '../../app/startup/adapters';
import type { DesktopState } from '../api/desktop';
import type { DismissPairingCodeData, StopHostedSessionData, UnpairDeviceData } from '../api/local';
import { type LocalServer, updateServerSettings } from '../server/localServer';
import { ServerDirectory } from './serverDirectory';

/** The local server plays and hosts for the window, under the desktop's one identity. */
export function createServerNetworkAdapter(server: LocalServer): NetworkAdapter {
  return {
    loadDeviceId: async () => server.store.getState().server.deviceId,
    async startNetworking({ preferredLink }) {
      const directory = new ServerDirectory(server);
      directory.setPreferredLink(preferredLink);
      return {
        directory,
        endpoint: createEndpoint(server),
        hostedSessions: createHostedSessions(server),
        setDeviceName(name) {
          updateServerSettings(server, { name }).catch((error) =>
            showErrorToast('Couldn’t rename this computer', error),
          );
        },
        // Unlike a phone's app, the server is never suspended.
        resume: async () => undefined,
        close: async () => directory.close(),
      };
    },
  };
}

function createEndpoint({ client, store }: LocalServer): Endpoint {
  let state = describeEndpoint(store.getState());
  return {
    getState() {
      const currentState = describeEndpoint(store.getState());
      state = isSameJson(currentState, state) ? state : currentState;
      return state;
    },
    subscribe: store.subscribe,
    dismissPairing(pairingId) {
      client
        .sendRequest<DismissPairingCodeData>('DELETE', {
          url: '/local/v1/pairing-codes/{pairingId}',
          path: { pairingId },
        })
        .catch((error) => showErrorToast('Couldn’t cancel the pairing', error));
    },
    async unpairPlayer(deviceId) {
      if (store.getState().pairedPlayers.some(({ id }) => id === deviceId)) {
        await client.sendRequest<UnpairDeviceData>('DELETE', {
          url: '/local/v1/paired-devices/{deviceId}',
          path: { deviceId },
        });
      }
    },
    // The server listens whether or not a window is open.
    restart: async () => undefined,
    close: async () => undefined,
  };
}

function describeEndpoint({ server: { port, addresses, pairingCodes }, pairedPlayers }: DesktopState): EndpointState {
  return {
    port,
    error: undefined,
    // A player can type only an IPv4 address.
    addresses: addresses.filter(isIpv4Address).map((address) => ({ address, port, interfaceKind: 'other' })),
    pairingCodes: pairingCodes.map(({ pairingId, code, playerId, playerName, playerKind, expiresAt }) => ({
      pairingId,
      code,
      player: { id: playerId, name: playerName, kind: playerKind },
      expiresAt: Date.parse(expiresAt),
    })),
    pairedPlayers,
  };
}

function createHostedSessions({ client, store }: LocalServer): HostedSessions {
  return {
    listSessions: () => describeSessions(store.getState()),
    subscribe: store.subscribe,
    stopSession(sessionId) {
      client
        .sendRequest<StopHostedSessionData>('DELETE', { url: '/local/v1/sessions/{sessionId}', path: { sessionId } })
        .catch((error) => showErrorToast('Couldn’t stop it', error));
    },
  };
}

function describeSessions({ sessions, pairedPlayers }: DesktopState): HostedSession[] {
  return sessions
    .filter(({ isOwn }) => !isOwn)
    .map(({ id, playerId, playerName, pluginId, pluginName, isAttached }) => ({
      sessionId: id,
      // The server keeps its key ids to itself.
      keyId: '',
      player: {
        id: playerId,
        name: playerName,
        kind: pairedPlayers.find((player) => player.id === playerId)?.kind ?? 'phone',
      },
      pluginId,
      pluginName,
      isConnected: isAttached,
    }));
}
