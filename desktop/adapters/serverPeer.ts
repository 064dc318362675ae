import { createNanoEvents, type Unsubscribe } from 'nanoevents';

import type { PluginList } from '@lib/api';
import { ControlClient } from '@lib/network/control/controlClient';
import { CatalogCache } from '@lib/network/directory/catalogCache';
import type { Device, Pairing, Peer, PeerEvents } from '@lib/network/peer';
import type { PeerConnection } from '@lib/network/peerConnection';
import { PeerError } from '@lib/network/peerError';
import { isSameJson } from '@lib/util/equality';
import { ignoreError } from '@lib/util/errors';

import type * as Api from '../api/desktop';
import type { ServerClient } from '../server/client';
import { openServerSocket } from '../server/webSocket';

/** Keeps a relay that fails at once from causing a busy loop. */
const RETRY_DELAY_MS = 250;

interface Relay {
  client: ControlClient;
  /** The server's connection, which closes the relay when it closes itself. */
  connectionId: string | undefined;
}

/** A device that the local server pings, pairs with and connects to. The window follows that connection with a relay. */
export class ServerPeer implements Peer {
  private readonly events = createNanoEvents<PeerEvents>();
  private readonly path: { deviceId: string };
  private readonly catalog = new CatalogCache(
    () =>
      this.server.sendRequest<Api.ListPeerPluginsData, Api.ListPeerPluginsResponse>('GET', {
        url: '/desktop/v1/peers/{deviceId}/plugins',
        path: this.path,
      }),
    () => this.events.emit('change'),
  );
  private device: Device;
  private serverConnectionId: string | undefined;
  private relay: Relay | undefined;
  private pendingRelay: Promise<PeerConnection> | undefined;
  /** A device gets a relay only after its first `connect`. */
  private usage: 'unused' | 'used' | 'closed' = 'unused';
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly server: ServerClient,
    state: Api.PeerState,
  ) {
    this.path = { deviceId: state.id };
    this.device = convertToDevice(state);
  }

  getDevice(): Device {
    return this.device;
  }

  getPluginList(): PluginList | undefined {
    return this.catalog.pluginList;
  }

  getConnection(): PeerConnection | undefined {
    return this.relay?.client;
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.events.on('change', listener);
  }

  subscribeToConnection(listener: PeerEvents['connection']): Unsubscribe {
    return this.events.on('connection', listener);
  }

  async connect(): Promise<PeerConnection> {
    if (this.usage === 'unused') {
      this.usage = 'used';
    }
    return this.getConnection() ?? this.replaceRelay();
  }

  async startPairing(): Promise<Pairing> {
    const route = { url: '/desktop/v1/peers/{deviceId}/pairing', path: this.path } as const;
    const { expiresAt } = await this.server.sendRequest<Api.StartPeerPairingData, Api.PendingPairing>('POST', route);
    return {
      expiresAt: Date.parse(expiresAt),
      submitCode: async (code) =>
        this.applyState(
          await this.server.sendRequest<Api.SubmitPairingCodeData, Api.PeerState>('PUT', { ...route, body: { code } }),
        ),
    };
  }

  reportStall(): void {
    this.server
      .sendRequest<Api.ReportPeerStallData>('POST', { url: '/desktop/v1/peers/{deviceId}/stall', path: this.path })
      .catch(ignoreError);
  }

  applyState(state: Api.PeerState): void {
    const device = convertToDevice(state);
    if (!isSameJson(device, this.device)) {
      this.device = device;
      this.events.emit('change');
    }
    this.catalog.reportedRevision = state.catalogRevision;
    void this.catalog.refreshIfStale();
    this.serverConnectionId = state.connectionId;
    this.followServerConnection();
  }

  close(): void {
    this.usage = 'closed';
    this.relay?.client.close();
    clearTimeout(this.retryTimer);
  }

  private followServerConnection(): void {
    const { usage, serverConnectionId, relay } = this;
    if (usage === 'used' && serverConnectionId !== undefined && serverConnectionId !== relay?.connectionId) {
      this.replaceRelay().catch(ignoreError);
    }
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => this.followServerConnection(), RETRY_DELAY_MS);
  }

  private replaceRelay(): Promise<PeerConnection> {
    this.pendingRelay ??= this.connectRelay().finally(() => {
      this.pendingRelay = undefined;
      // It may have failed, or the server may have moved to another link meanwhile.
      this.scheduleRetry();
    });
    return this.pendingRelay;
  }

  private async connectRelay(): Promise<PeerConnection> {
    const state = await this.server.sendRequest<Api.ConnectPeerData, Api.PeerState>('POST', {
      url: '/desktop/v1/peers/{deviceId}/connection',
      path: this.path,
    });
    if (this.relay !== undefined && this.relay.connectionId === state.connectionId) {
      return this.relay.client;
    }
    const client = await openRelayClient(this.server, state);
    if (this.usage === 'closed' || client.isClosed) {
      client.close();
      throw new PeerError('unreachable', 'The connection closed as soon as it opened');
    }
    client.subscribeToClose(() => {
      if (this.relay?.client === client) {
        this.setRelay(undefined);
        this.scheduleRetry();
      }
    });
    this.setRelay({ client, connectionId: state.connectionId });
    return client;
  }

  private setRelay(relay: Relay | undefined): void {
    this.relay = relay;
    this.events.emit('connection', relay?.client);
  }
}

function convertToDevice({ catalogRevision, connectionId, latencyMs, ...description }: Api.PeerState): Device {
  return { ...description, latencyMs };
}

async function openRelayClient(server: ServerClient, { id: deviceId, link }: Api.PeerState): Promise<ControlClient> {
  const path = { relayId: crypto.randomUUID() };
  return new ControlClient({
    link,
    socket: await openServerSocket<Api.OpenControlRelayData>(server, {
      url: '/desktop/v1/relays/{relayId}/control',
      path,
      query: { deviceId },
    }),
    connectAudioSocket: (sessionId) =>
      openServerSocket<Api.OpenAudioRelayData>(server, {
        url: '/desktop/v1/relays/{relayId}/audio',
        path,
        query: { sessionId },
      }),
  });
}
