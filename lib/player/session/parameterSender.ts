import type { ParameterAddress, ParameterChange } from '@lib/api/types.gen';

import { getParameterKey } from './instanceTable';

/** About one frame of a 120 Hz display, so a drag loses no step. */
export const COALESCE_INTERVAL_MS = 8;

/** Sends a change at once, and coalesces those that follow within COALESCE_INTERVAL_MS to their newest values. */
export class ParameterSender {
  private readonly pendingChanges = new Map<number, ParameterChange>();
  private lastSendMs = -Infinity;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly sendChanges: (changes: ParameterChange[]) => void) {}

  addChanges(changes: readonly ParameterChange[]): void {
    changes.forEach((change) => this.pendingChanges.set(getParameterKey(change), change));
    this.flushIfDue();
    if (this.pendingChanges.size > 0) {
      this.timer ??= setTimeout(() => this.flush(), COALESCE_INTERVAL_MS);
    }
  }

  isPending(address: ParameterAddress): boolean {
    return this.pendingChanges.has(getParameterKey(address));
  }

  /** A phone's timers fire only once per display frame, so the audio clock calls this too. */
  flushIfDue(): void {
    if (this.pendingChanges.size > 0 && performance.now() - this.lastSendMs >= COALESCE_INTERVAL_MS) {
      this.flush();
    }
  }

  flush(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (this.pendingChanges.size > 0) {
      const changes = [...this.pendingChanges.values()];
      this.pendingChanges.clear();
      this.lastSendMs = performance.now();
      this.sendChanges(changes);
    }
  }
}
