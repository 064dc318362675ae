import { TaskQueue } from '@lib/util/taskQueue';

/** The task runs when requests pause for this long, so that it does not compete with a drag for the JavaScript thread. */
export const DEBOUNCE_DELAY_MS = 500;
/** The task also runs this often while requests never pause. */
const MAX_DELAY_MS = 5_000;

/** Runs a task shortly after it is requested, never twice at once. The task must not reject. */
export class DebouncedTask {
  private debounceTimer: ReturnType<typeof setTimeout> | undefined;
  /** Set while a request is pending. */
  private deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly queue = new TaskQueue();

  constructor(private readonly runTask: () => Promise<void>) {}

  requestRun(): void {
    clearTimeout(this.debounceTimer);
    this.debounceTimer = setTimeout(() => void this.flush(), DEBOUNCE_DELAY_MS);
    this.deadlineTimer ??= setTimeout(() => void this.flush(), MAX_DELAY_MS);
  }

  /** Runs a pending request now, and resolves when every run has finished. */
  flush(): Promise<void> {
    if (this.deadlineTimer !== undefined) {
      clearTimeout(this.debounceTimer);
      clearTimeout(this.deadlineTimer);
      this.deadlineTimer = undefined;
      void this.queue.runTask(this.runTask);
    }
    return this.queue.waitUntilIdle();
  }
}
