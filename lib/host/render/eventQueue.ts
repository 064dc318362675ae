import { MAX_EVENT_COUNT } from '@lib/constants/protocol';

export interface QueuedEvent {
  frame: number;
  apply(): void;
}

/** Events that wait for their frame. None overtakes an earlier one, whatever their frames. */
export class EventQueue {
  private readonly events: QueuedEvent[] = [];

  /** The frame of the oldest event, or Infinity. */
  get nextFrame(): number {
    return this.events.length > 0 ? this.events[0].frame : Infinity;
  }

  /** A full queue applies its oldest event early, because dropping a note-off would leave the note sounding. */
  addEvent(event: QueuedEvent): void {
    this.events.push(event);
    if (this.events.length > MAX_EVENT_COUNT) {
      this.events.shift()?.apply();
    }
  }

  /** Makes every queued event due. */
  expediteEvents(): void {
    for (const event of this.events) {
      event.frame = 0;
    }
  }

  applyDueEvents(frame: number): void {
    while (this.events.length > 0 && this.events[0].frame <= frame) {
      this.events.shift()?.apply();
    }
  }
}
