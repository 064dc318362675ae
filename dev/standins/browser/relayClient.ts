import {
  decodeDataMessage,
  encodeDataMessage,
  type EventMessage,
  type RelayCommand,
  type RelayEvent,
} from '../../relay/relayProtocol';

export type ChannelEvent = RelayEvent | { type: 'data'; data: Uint8Array };
type ChannelListener = (event: ChannelEvent) => void;

/** The page's end of the relay's WebSocket. It connects on first use, and again after the relay was away. */
export class RelayClient {
  private readonly listeners = new Map<number, ChannelListener>();
  private webSocket: WebSocket | undefined;
  private nextChannelId = 1;

  constructor(private readonly createWebSocket: () => WebSocket) {}

  /** Returns the channel's id. Without a relay, the listener gets `closed`. */
  openChannel(command: RelayCommand, listener: ChannelListener): number {
    const channelId = this.nextChannelId++;
    this.webSocket ??= this.connectWebSocket();
    this.setListener(channelId, listener);
    this.sendCommand(channelId, command);
    return channelId;
  }

  setListener(channelId: number, listener: ChannelListener): void {
    this.listeners.set(channelId, listener);
  }

  /** The channel's listener gets no further event. */
  closeChannel(channelId: number): void {
    this.listeners.delete(channelId);
    this.sendCommand(channelId, { type: 'close' });
  }

  sendCommand(channelId: number, command: RelayCommand): void {
    this.sendMessage(JSON.stringify({ channelId, command }));
  }

  sendData(channelId: number, data: Uint8Array): void {
    this.sendMessage(encodeDataMessage(channelId, data));
  }

  private sendMessage(message: string | Uint8Array<ArrayBuffer>): void {
    const { webSocket } = this;
    if (webSocket && webSocket.readyState === webSocket.CONNECTING) {
      webSocket.addEventListener('open', () => webSocket.send(message));
    } else {
      webSocket?.send(message);
    }
  }

  private connectWebSocket(): WebSocket {
    const webSocket = this.createWebSocket();
    webSocket.binaryType = 'arraybuffer';
    webSocket.addEventListener('message', ({ data: message }: MessageEvent<string | ArrayBuffer>) => {
      if (typeof message === 'string') {
        const { channelId, event } = JSON.parse(message) as EventMessage;
        this.dispatchEvent(channelId, event);
      } else {
        const { channelId, data } = decodeDataMessage(new Uint8Array(message));
        this.dispatchEvent(channelId, { type: 'data', data });
      }
    });
    webSocket.addEventListener('close', () => {
      this.webSocket = undefined;
      for (const channelId of [...this.listeners.keys()]) {
        this.dispatchEvent(channelId, { type: 'closed', error: 'the development relay is not running' });
      }
    });
    return webSocket;
  }

  private dispatchEvent(channelId: number, event: ChannelEvent): void {
    const listener = this.listeners.get(channelId);
    if (event.type === 'closed') {
      this.listeners.delete(channelId);
    }
    listener?.(event);
  }
}
