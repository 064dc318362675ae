import type { InterfaceKind } from '@lib/api';
import type { TcpSocket, TcpSocketListener } from '@lib/platform/tcp';

/** `silent` loses every packet, although both devices still see their interfaces. */
type LinkState = 'up' | 'silent' | 'down';

/** One simulated subnet. */
export class MemoryLink {
  state: LinkState = 'up';
  roundTripMs = 2;
  hasMulticast = true;

  constructor(
    readonly kind: InterfaceKind,
    /** The first three numbers of each address, such as `10.0.1`. */
    readonly addressPrefix: string,
    private readonly onChange: () => void,
  ) {}

  setState(state: LinkState): void {
    this.state = state;
    this.onChange();
  }
}

/** One end of a simulated connection. After a lost packet it delivers nothing more, like TCP in a long back-off. */
export class MemorySocket implements TcpSocket {
  private remote: MemorySocket = this;
  private listener: TcpSocketListener | undefined;
  private hasLostPacket = false;
  private isClosed = false;

  private constructor(
    private readonly link: MemoryLink,
    readonly remoteAddress: string,
  ) {}

  static createPair(link: MemoryLink, clientAddress: string, serverAddress: string): [TcpSocket, TcpSocket] {
    const client = new MemorySocket(link, serverAddress);
    const server = new MemorySocket(link, clientAddress);
    client.remote = server;
    server.remote = client;
    return [client, server];
  }

  setListener(listener: TcpSocketListener): void {
    this.listener = listener;
  }

  write(data: Uint8Array, onWritten?: () => void): void {
    if (!this.isClosed) {
      this.sendPacket(() => this.remote.listener?.onData(data));
      setTimeout(() => onWritten?.(), 0);
    }
  }

  end(): void {
    this.destroy();
  }

  destroy(): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.sendPacket(() => this.remote.destroy());
      setTimeout(() => this.listener?.onClose(), 0);
    }
  }

  private sendPacket(deliver: () => void): void {
    setTimeout(() => {
      this.hasLostPacket ||= this.link.state !== 'up';
      if (!this.hasLostPacket && !this.remote.isClosed) {
        deliver();
      }
    }, this.link.roundTripMs / 2);
  }
}
