export interface SocketAddress {
  /** An IPv4 address in dotted decimal. */
  address: string;
  port: number;
}

export interface TcpSocketListener {
  /** The listener owns `data`, and may change it. */
  onData(data: Uint8Array): void;
  /** Called once, and never synchronously from `end` or `destroy`. */
  onClose(error?: Error): void;
}

/** A connected socket with TCP_NODELAY. */
export interface TcpSocket {
  readonly remoteAddress: string;
  /** Call it before the current task ends, or data may be lost. A later call replaces the listener. */
  setListener(listener: TcpSocketListener): void;
  /** Takes ownership of `data`. `onWritten` is called asynchronously, once the system has accepted it. */
  write(data: Uint8Array, onWritten?: () => void): void;
  /** Closes the socket after the pending writes. */
  end(): void;
  /** Closes the socket now. */
  destroy(): void;
}

export interface TcpServer {
  readonly port: number;
  /** Stops listening. Accepted sockets stay open. */
  close(): void;
}

export interface Tcp {
  connect(target: SocketAddress, timeoutMs: number): Promise<TcpSocket>;
  /** Port 0 picks a free port. */
  listen(port: number, onConnection: (socket: TcpSocket) => void): Promise<TcpServer>;
}
