import { createNanoEvents, type Unsubscribe } from 'nanoevents';

import type { DeviceIdentity, DeviceInfo, PluginList } from '@lib/api';
import { PROTOCOL_VERSION } from '@lib/constants/protocol';
import { ignoreError } from '@lib/util/errors';

import { ControlClient } from '../control/controlClient';
import { ControlServer } from '../control/controlServer';
import type { MessageSocket } from '../messageSocket';
import type { Device, Pairing, Peer, PeerEvents } from '../peer';
import type { PeerConnection } from '../peerConnection';
import { PeerError } from '../peerError';
import type { SessionHost } from '../playerConnection';
import { DelayQueue } from './delayQueue';
import { createSocketPair, type SocketPair } from './socketPair';

/** The owner of the sessions that this device opens on itself. No pairing key has this id. */
export const LOOPBACK_KEY_ID = 'loopback';

interface LoopbackPeerOptions {
  host: SessionHost;
  identity: DeviceIdentity;
  roundTripDelayMs: number;
}

/** A host in this process, reached through the control and audio messages but without a network. */
export class LoopbackPeer implements Peer {
  private readonly events = createNanoEvents<PeerEvents>();
  private readonly queueToHost = new DelayQueue();
  private readonly queueToPlayer = new DelayQueue();
  private readonly host: SessionHost;
  private device: Device;
  private pluginList: PluginList | undefined;
  private connection: ControlClient | undefined;

  constructor({ host, identity, roundTripDelayMs }: LoopbackPeerOptions) {
    this.host = host;
    this.device = {
      ...identity,
      link: 'loopback',
      address: '127.0.0.1',
      port: 0,
      latencyMs: roundTripDelayMs,
      status: 'connected',
      helperPresent: false,
      isPaired: true,
      protocolVersion: PROTOCOL_VERSION,
    };
  }

  getDevice(): Device {
    return this.device;
  }

  getPluginList(): PluginList {
    const pluginList = this.host.getPluginList();
    if (this.pluginList?.revision !== pluginList.revision) {
      this.pluginList = pluginList;
    }
    return this.pluginList;
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.events.on('change', listener);
  }

  getConnection(): PeerConnection | undefined {
    return this.connection;
  }

  subscribeToConnection(listener: PeerEvents['connection']): Unsubscribe {
    return this.events.on('connection', listener);
  }

  async connect(): Promise<PeerConnection> {
    return this.connection ?? this.openConnection();
  }

  async startPairing(): Promise<Pairing> {
    throw new PeerError('forbidden', 'a loopback peer needs no pairing');
  }

  reportStall(): void {
    // There is no other link to move to.
  }

  /** Applies to the messages that follow, also on open sockets. */
  setRoundTripDelayMs(roundTripDelayMs: number): void {
    this.updateDevice({ latencyMs: roundTripDelayMs });
  }

  setName(name: string): void {
    this.updateDevice({ name });
  }

  /** Closes the connection. A later `connect` opens another. */
  close(): void {
    const connection = this.connection;
    if (connection) {
      this.setConnection(undefined);
      connection.close();
    }
  }

  private updateDevice(changes: Partial<Device>): void {
    this.device = { ...this.device, ...changes };
    this.events.emit('change');
  }

  private setConnection(connection: ControlClient | undefined): void {
    this.connection = connection;
    this.events.emit('connection', connection);
  }

  /** Replaces the connection and leaves the previous one open, as a move to another link does. */
  openConnection(): ControlClient {
    const { playerSocket, hostSocket } = this.createSockets();
    const server = new ControlServer({
      socket: hostSocket,
      host: this.host,
      keyId: LOOPBACK_KEY_ID,
      player: this.device,
      getHostInfo: () => this.getDeviceInfo(),
    });
    server.start();
    const client = new ControlClient({
      socket: playerSocket,
      link: 'loopback',
      connectAudioSocket: async (sessionId) => this.connectAudioSocket(server, sessionId),
    });
    client.subscribeToClose(() => {
      if (this.connection === client) {
        this.setConnection(undefined);
      }
    });
    // The reply holds nothing new, and a failure closes the socket.
    client.request({ type: 'hello', body: this.getDeviceInfo() }).catch(ignoreError);
    this.setConnection(client);
    return client;
  }

  private connectAudioSocket(server: ControlServer, sessionId: string): MessageSocket {
    if (!server.ownsSession(sessionId)) {
      throw new PeerError('session_not_found', `session ${sessionId} is not open on this connection`);
    }
    const { playerSocket, hostSocket } = this.createSockets();
    server.attachAudioSocket(sessionId, hostSocket);
    return playerSocket;
  }

  /** The whole delay is on the way back, because a second timer would double the timer's error. */
  private createSockets(): SocketPair {
    return createSocketPair(
      (deliver) => this.queueToHost.addTask(deliver, 0),
      (deliver) => this.queueToPlayer.addTask(deliver, this.device.latencyMs ?? 0),
    );
  }

  private getDeviceInfo(): DeviceInfo {
    const { id, name, kind, protocolVersion, helperPresent } = this.device;
    const catalogRevision = this.getPluginList().revision;
    return {
      id,
      name,
      kind,
      protocolVersion,
      helperPresent,
      catalogRevision,
      interfaceKind: 'loopback',
      addresses: [],
    };
  }
}
