import { once } from 'node:events';
import { type AddressInfo, createConnection, createServer, type Socket } from 'node:net';

import type { Tcp, TcpSocket, TcpSocketListener } from '@lib/platform/tcp';
import { viewBytes } from '@lib/util/bytes';

function wrapSocket(socket: Socket): TcpSocket {
  let listener: TcpSocketListener | undefined;
  let socketError: Error | undefined;
  socket.on('data', (data) => listener?.onData(viewBytes(data)));
  socket.on('error', (error) => (socketError = error));
  socket.on('close', () => listener?.onClose(socketError));
  return {
    remoteAddress: socket.remoteAddress ?? '',
    setListener: (newListener) => (listener = newListener),
    write(data, onWritten) {
      if (socket.writable) {
        socket.write(data, onWritten);
      }
    },
    end: () => socket.end(),
    destroy: () => socket.destroy(),
  };
}

export function createNodeTcp(listenAddress = '127.0.0.1'): Tcp {
  return {
    async connect({ address, port }, timeoutMs) {
      const socket = createConnection({ host: address, port, noDelay: true });
      const timer = setTimeout(() => socket.destroy(new Error(`no connection within ${timeoutMs} ms`)), timeoutMs);
      await once(socket, 'connect').finally(() => clearTimeout(timer));
      return wrapSocket(socket);
    },
    async listen(port, onConnection) {
      const server = createServer({ noDelay: true }, (socket) => onConnection(wrapSocket(socket)));
      await once(server.listen(port, listenAddress), 'listening');
      return { port: (server.address() as AddressInfo).port, close: () => server.close() };
    },
  };
}
