import { fromByteArray } from 'react-native-quick-base64';
import TcpSockets from 'react-native-tcp-socket';

import { viewBytes } from '@lib/util/bytes';

import type { Tcp, TcpSocket, TcpSocketListener } from '../tcp';

type NativeSocket = InstanceType<typeof TcpSockets.Socket>;

class PhoneTcpSocket implements TcpSocket {
  readonly remoteAddress: string;
  private listener: TcpSocketListener | undefined;
  private state: 'open' | 'ending' | 'closed' = 'open';
  private pendingWriteCount = 0;

  constructor(private readonly socket: NativeSocket) {
    this.remoteAddress = socket.remoteAddress ?? '';
    socket.setNoDelay(true);
    // Data is a string only after setEncoding.
    socket.on('data', (data) => this.listener?.onData(viewBytes(data as Uint8Array)));
    socket.on('error', (error) => this.markClosed(error));
    // After `end` the library discards the native socket, and on Android a write to it then crashes the app.
    socket.on('end', () => this.markClosed());
    socket.on('close', () => this.markClosed());
  }

  setListener(listener: TcpSocketListener): void {
    this.listener = listener;
  }

  write(data: Uint8Array, onWritten?: () => void): void {
    if (this.state !== 'open') {
      return;
    }
    this.pendingWriteCount++;
    // The library passes base64 on unchanged, whereas it encodes bytes in JavaScript.
    this.socket.write(fromByteArray(data), 'base64', () => {
      this.pendingWriteCount--;
      onWritten?.();
      this.finishEnding();
    });
  }

  end(): void {
    if (this.state === 'open') {
      this.state = 'ending';
      this.finishEnding();
    }
  }

  destroy(): void {
    if (this.state !== 'closed') {
      this.socket.destroy();
      this.markClosed();
    }
  }

  /** On Android the library's own `end` discards pending writes. */
  private finishEnding(): void {
    if (this.state === 'ending' && this.pendingWriteCount === 0) {
      this.socket.end();
      this.markClosed();
    }
  }

  /** Does not wait for the native `close` event, which on Android queues behind pending connects. */
  private markClosed(error?: Error): void {
    if (this.state !== 'closed') {
      this.state = 'closed';
      queueMicrotask(() => {
        this.listener?.onClose(error);
        this.listener = undefined;
      });
    }
  }
}

export const phoneTcp: Tcp = {
  connect: ({ address, port }, timeoutMs) =>
    new Promise((resolve, reject) => {
      // iOS truncates the timeout to whole seconds.
      const connectTimeout = Math.ceil(timeoutMs / 1000) * 1000;
      const socket = TcpSockets.createConnection({ host: address, port, connectTimeout }, () =>
        resolve(new PhoneTcpSocket(socket)),
      );
      socket.once('error', reject);
      socket.once('close', () => reject(new Error(`the connection to ${address}:${port} closed before it opened`)));
    }),
  listen: (port, onConnection) =>
    new Promise((resolve, reject) => {
      const server = TcpSockets.createServer((socket) => onConnection(new PhoneTcpSocket(socket)));
      const closeServer = (): void => {
        // The library closes a server that failed, and on Android a second close crashes the app.
        if (server.listening) {
          server.close();
        }
      };
      server.once('error', reject);
      server.listen({ port, host: '0.0.0.0', reuseAddress: true }, () =>
        resolve({ port: server.address()?.port ?? port, close: closeServer }),
      );
    }),
};
