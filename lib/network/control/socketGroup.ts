import { CloseStatus, type MessageSocket } from '../messageSocket';

/** The audio sockets that must not outlive one control socket. */
export class SocketGroup {
  private readonly sockets = new Set<MessageSocket>();

  /** Returns the socket to use in place of `socket`, which leaves the group when it closes. */
  addSocket(socket: MessageSocket): MessageSocket {
    this.sockets.add(socket);
    return {
      send: (message, isUrgent) => socket.send(message, isUrgent),
      close: (status, reason) => socket.close(status, reason),
      setListener: (listener) =>
        socket.setListener({
          onMessage: (message) => listener.onMessage(message),
          onClose: (closure) => {
            this.sockets.delete(socket);
            listener.onClose(closure);
          },
        }),
    };
  }

  closeSockets(): void {
    this.sockets.forEach((socket) => socket.close(CloseStatus.goingAway, 'the control socket closed'));
    this.sockets.clear();
  }
}
