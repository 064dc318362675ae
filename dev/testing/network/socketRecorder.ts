import { createNanoEvents, type Unsubscribe } from 'nanoevents';

import type { MessageSocket, SocketClosure } from '@lib/network/messageSocket';

import { waitForValue } from './waitForValue';

/** Collects what a socket receives. */
export class SocketRecorder {
  readonly messages: Uint8Array[] = [];
  closure: SocketClosure | undefined;
  private readonly events = createNanoEvents<{ change(): void }>();

  constructor(socket: Pick<MessageSocket, 'setListener'>) {
    socket.setListener({
      onMessage: (message) => {
        this.messages.push(message);
        this.events.emit('change');
      },
      onClose: (closure) => {
        this.closure = closure;
        this.events.emit('change');
      },
    });
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.events.on('change', listener);
  }

  waitForMessages(messageCount: number): Promise<Uint8Array[]> {
    return waitForValue(this, () => this.messages.length >= messageCount && this.messages);
  }

  waitForClosure(): Promise<SocketClosure> {
    return waitForValue(this, () => this.closure);
  }
}
