import { CloseStatus, type MessageSocket } from '../messageSocket';
import { SocketEvents } from '../socketEvents';

/** Runs `deliver` later, in the order of the calls. */
type DeliveryScheduler = (deliver: () => void) => void;

export interface SocketPair {
  playerSocket: MessageSocket;
  hostSocket: MessageSocket;
}

function createSocket(local: SocketEvents, remote: SocketEvents, scheduleDelivery: DeliveryScheduler): MessageSocket {
  return {
    send(message) {
      if (!local.isClosed) {
        const copy = new Uint8Array(message);
        scheduleDelivery(() => remote.emitMessage(copy));
      }
    },
    setListener: (listener) => local.setListener(listener),
    close(status = CloseStatus.normal, reason = '') {
      if (!local.isClosed) {
        scheduleDelivery(() => remote.emitClose({ status, reason }));
        local.emitClose({ status, reason });
      }
    },
  };
}

/** Returns the two ends of an in-memory socket. */
export function createSocketPair(scheduleToHost: DeliveryScheduler, scheduleToPlayer: DeliveryScheduler): SocketPair {
  const playerEvents = new SocketEvents();
  const hostEvents = new SocketEvents();
  return {
    playerSocket: createSocket(playerEvents, hostEvents, scheduleToHost),
    hostSocket: createSocket(hostEvents, playerEvents, scheduleToPlayer),
  };
}
