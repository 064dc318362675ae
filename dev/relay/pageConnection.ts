import type { WebSocket } from 'ws';

import { findInterfaceKind } from '@lib/network/localLink';
import type { BrowseListener, ServiceAnnouncement } from '@lib/platform/discovery';
import type { NetworkPlatform } from '@lib/platform/networkPlatform';
import type { SocketAddress, TcpSocket } from '@lib/platform/tcp';
import { getErrorMessage } from '@lib/util/errors';

import type { LocalServices } from './localServices';
import {
  commandMessageSchema,
  decodeDataMessage,
  encodeDataMessage,
  type EventMessage,
  type RelayCommand,
  type RelayEvent,
} from './relayProtocol';

type OpenCommand = Exclude<RelayCommand, { type: 'end' | 'close' }>;
type CloseChannel = () => void;

/** Runs one page's commands, and closes everything that the page opened when it goes away. */
export class PageConnection {
  private readonly channels = new Map<number, Promise<CloseChannel>>();
  private readonly sockets = new Map<number, TcpSocket>();
  private nextAcceptedChannelId = -1;

  constructor(
    private readonly webSocket: WebSocket,
    private readonly platform: NetworkPlatform,
    private readonly localServices: LocalServices,
  ) {}

  start(): void {
    this.webSocket.on('message', (message: Buffer, isBinary) => {
      try {
        this.handleMessage(message, isBinary);
      } catch {
        this.webSocket.close(1007, 'the message is not a relay command');
      }
    });
    this.webSocket.on('error', () => this.webSocket.terminate());
    this.webSocket.on('close', () => [...this.channels.keys()].forEach((channelId) => this.closeChannel(channelId)));
  }

  private handleMessage(message: Buffer, isBinary: boolean): void {
    if (isBinary) {
      const { channelId, data } = decodeDataMessage(message);
      this.sockets.get(channelId)?.write(data);
      return;
    }
    const { channelId, command } = commandMessageSchema.parse(JSON.parse(message.toString()));
    if (command.type === 'end') {
      this.sockets.get(channelId)?.end();
    } else if (command.type === 'close') {
      this.closeChannel(channelId);
    } else {
      const channel = this.openChannel(channelId, command).catch((error: unknown) => {
        this.reportClosure(channelId, getErrorMessage(error));
        return () => undefined;
      });
      this.channels.set(channelId, channel);
    }
  }

  private async openChannel(channelId: number, command: OpenCommand): Promise<CloseChannel> {
    switch (command.type) {
      case 'connect':
        return this.connectSocket(channelId, command, command.timeoutMs);
      case 'listen':
        return this.startListening(channelId, command.port);
      case 'browse':
        return this.startBrowsing(channelId);
      case 'announce':
        return this.announceService({ name: command.name, port: command.port, txt: command.txt });
      case 'watchInterfaces':
        return this.watchInterfaces(channelId);
    }
  }

  private async connectSocket(channelId: number, target: SocketAddress, timeoutMs: number): Promise<CloseChannel> {
    if (findInterfaceKind(await this.platform.networkStatus.getState(), target.address) === undefined) {
      throw new Error(`address ${target.address} is not on a local link`);
    }
    const socket = await this.platform.tcp.connect(target, timeoutMs);
    this.sendEvent(channelId, { type: 'connected' });
    return this.relaySocket(channelId, socket);
  }

  private async startListening(channelId: number, port: number): Promise<CloseChannel> {
    const server = await this.platform.tcp.listen(port, (socket) => {
      const socketChannelId = this.nextAcceptedChannelId--;
      this.sendEvent(channelId, { type: 'accepted', socketChannelId, remoteAddress: socket.remoteAddress });
      this.channels.set(socketChannelId, Promise.resolve(this.relaySocket(socketChannelId, socket)));
    });
    this.sendEvent(channelId, { type: 'listening', port: server.port });
    return () => server.close();
  }

  private relaySocket(channelId: number, socket: TcpSocket): CloseChannel {
    this.sockets.set(channelId, socket);
    socket.setListener({
      onData: (data) => this.webSocket.send(encodeDataMessage(channelId, data)),
      onClose: (error) => this.reportClosure(channelId, error?.message),
    });
    return () => socket.destroy();
  }

  private startBrowsing(channelId: number): CloseChannel {
    const listener: BrowseListener = {
      onResolved: (service) => this.sendEvent(channelId, { type: 'resolved', service }),
      onRemoved: (name) => this.sendEvent(channelId, { type: 'removed', name }),
    };
    const subscriptions = [this.localServices.browse(listener), this.platform.discovery.browse(listener)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private async announceService(announcement: ServiceAnnouncement): Promise<CloseChannel> {
    const withdrawAnnouncement = await this.platform.discovery.announce(announcement);
    const removeService = this.localServices.addService(announcement.name, announcement.port);
    return () => {
      removeService();
      void withdrawAnnouncement();
    };
  }

  private async watchInterfaces(channelId: number): Promise<CloseChannel> {
    const { networkStatus } = this.platform;
    this.sendEvent(channelId, { type: 'interfaces', interfaces: (await networkStatus.getState()).interfaces });
    return networkStatus.subscribe(({ interfaces }) => this.sendEvent(channelId, { type: 'interfaces', interfaces }));
  }

  private closeChannel(channelId: number): void {
    void this.channels.get(channelId)?.then((closeChannel) => closeChannel());
    this.channels.delete(channelId);
  }

  private reportClosure(channelId: number, error: string | undefined): void {
    this.channels.delete(channelId);
    this.sockets.delete(channelId);
    this.sendEvent(channelId, { type: 'closed', error });
  }

  private sendEvent(channelId: number, event: RelayEvent): void {
    this.webSocket.send(JSON.stringify({ channelId, event } satisfies EventMessage));
  }
}
