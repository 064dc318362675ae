import type { MessageSocketListener, SocketClosure } from './messageSocket';

/** Implements the listener contract of MessageSocket: events wait for a listener, and none follows the closure. */
export class SocketEvents {
  private listener: MessageSocketListener | undefined;
  private readonly pendingMessages: Uint8Array[] = [];
  private closure: SocketClosure | undefined;

  get isClosed(): boolean {
    return this.closure !== undefined;
  }

  setListener(listener: MessageSocketListener): void {
    const closure = this.closure;
    this.listener = listener;
    // A listener may install its successor while it handles a message, which then takes the remaining events.
    while (this.listener === listener && this.pendingMessages.length > 0) {
      listener.onMessage(this.pendingMessages.shift()!);
    }
    if (closure && this.listener === listener) {
      listener.onClose(closure);
    }
  }

  emitMessage(message: Uint8Array): void {
    if (this.closure) {
      return;
    }
    if (this.listener) {
      this.listener.onMessage(message);
    } else {
      this.pendingMessages.push(message);
    }
  }

  emitClose(closure: SocketClosure): void {
    if (!this.closure) {
      this.closure = closure;
      this.listener?.onClose(closure);
    }
  }
}
