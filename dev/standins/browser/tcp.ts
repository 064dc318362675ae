import { DEFAULT_PORT } from '@lib/constants/protocol';
import type { Tcp, TcpSocket, TcpSocketListener } from '@lib/platform/tcp';

import type { ChannelEvent, RelayClient } from './relayClient';

function createSocket(relay: RelayClient, channelId: number, remoteAddress: string): TcpSocket {
  let listener: TcpSocketListener | undefined;
  relay.setListener(channelId, (event: ChannelEvent) => {
    if (event.type === 'data') {
      listener?.onData(event.data);
    } else if (event.type === 'closed') {
      listener?.onClose(event.error === undefined ? undefined : new Error(event.error));
    }
  });
  return {
    remoteAddress,
    setListener: (newListener) => (listener = newListener),
    write(data, onWritten) {
      relay.sendData(channelId, data);
      if (onWritten) {
        queueMicrotask(onWritten);
      }
    },
    end: () => relay.sendCommand(channelId, { type: 'end' }),
    destroy: () => relay.sendCommand(channelId, { type: 'close' }),
  };
}

export function createRelayTcp(relay: RelayClient): Tcp {
  return {
    connect: ({ address, port }, timeoutMs) =>
      new Promise((resolve, reject) => {
        const channelId = relay.openChannel({ type: 'connect', address, port, timeoutMs }, (event) => {
          if (event.type === 'connected') {
            resolve(createSocket(relay, channelId, address));
          } else if (event.type === 'closed') {
            reject(new Error(event.error));
          }
        });
      }),
    listen: (requestedPort, onConnection) =>
      new Promise((resolve, reject) => {
        // The preview shares its machine with the desktop server, which needs the default port.
        const port = requestedPort === DEFAULT_PORT ? 0 : requestedPort;
        const channelId = relay.openChannel({ type: 'listen', port }, (event) => {
          if (event.type === 'listening') {
            resolve({ port: event.port, close: () => relay.closeChannel(channelId) });
          } else if (event.type === 'accepted') {
            onConnection(createSocket(relay, event.socketChannelId, event.remoteAddress));
          } else if (event.type === 'closed') {
            reject(new Error(event.error));
          }
        });
      }),
  };
}
