import { CloseStatus, type MessageSocket } from '@lib/network/messageSocket';
import { createUnreachableError } from '@lib/network/peerError';
import { SocketEvents } from '@lib/network/socketEvents';

import type { RequestData, ServerClient } from './client';

const SUBPROTOCOL = 'plughop';

/** Rejects with `unreachable` whatever the cause, because a browser hides why a WebSocket was refused. */
export function openServerSocket<Data extends RequestData>(client: ServerClient, data: Data): Promise<MessageSocket> {
  const webSocket = new WebSocket(client.buildUrl(data).replace(/^http/, 'ws'), [SUBPROTOCOL, client.secret]);
  const events = new SocketEvents();
  const socket: MessageSocket = {
    send(message) {
      if (webSocket.readyState === WebSocket.OPEN) {
        webSocket.send(message as Uint8Array<ArrayBuffer>);
      }
    },
    setListener: (listener) => events.setListener(listener),
    close(status = CloseStatus.normal, reason = '') {
      webSocket.close();
      events.emitClose({ status, reason });
    },
  };

  webSocket.binaryType = 'arraybuffer';
  webSocket.onmessage = (event: MessageEvent<ArrayBuffer>) => events.emitMessage(new Uint8Array(event.data));
  return new Promise((resolve, reject) => {
    webSocket.onopen = () => resolve(socket);
    webSocket.onclose = ({ code, reason }) => {
      reject(createUnreachableError());
      events.emitClose({ status: code, reason });
    };
  });
}
