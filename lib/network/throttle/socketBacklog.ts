import { CloseStatus, type MessageSocket } from '../messageSocket';
import type { Step, Throttle } from './throttle';

const MAX_MESSAGE_COUNT = 2048;
const MAX_BYTE_COUNT = 4 * 1024 * 1024;

/** The received messages of one socket that wait for a Throttle, in order. Exceeding a limit closes the socket. */
export class SocketBacklog {
  private messages: { byteCount: number; step: Step }[] = [];
  private byteCount = 0;

  constructor(
    private readonly socket: MessageSocket,
    private readonly throttle: Throttle,
  ) {}

  get isEmpty(): boolean {
    return this.messages.length === 0;
  }

  /** `step` handles the message. */
  addMessage(byteCount: number, step: Step): void {
    if (this.messages.length >= MAX_MESSAGE_COUNT || this.byteCount + byteCount > MAX_BYTE_COUNT) {
      const reason = `the backlog exceeds the limit of ${MAX_MESSAGE_COUNT} messages or ${MAX_BYTE_COUNT} bytes`;
      this.socket.close(CloseStatus.policyViolation, reason);
      return;
    }
    this.messages.push({ byteCount, step });
    this.byteCount += byteCount;
    this.throttle.scheduleStep(this.runNextStep);
  }

  /** Call it when the socket closes. */
  discardMessages(): void {
    this.messages = [];
    this.byteCount = 0;
    this.throttle.cancelStep(this.runNextStep);
  }

  private readonly runNextStep: Step = () => {
    const { cost, isDone } = this.messages[0].step();
    if (isDone) {
      // No message remains if the step closed the socket.
      const message = this.messages.shift();
      this.byteCount -= message?.byteCount ?? 0;
    }
    return { cost, isDone: this.isEmpty };
  };
}
