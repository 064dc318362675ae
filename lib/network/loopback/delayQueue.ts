interface DelayedTask {
  dueTime: number;
  run(): void;
}

/** Runs tasks in order, each after its delay and never synchronously. */
export class DelayQueue {
  private readonly tasks: DelayedTask[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  addTask(run: () => void, delayMs: number): void {
    this.tasks.push({ dueTime: performance.now() + delayMs, run });
    this.scheduleRun();
  }

  private scheduleRun(): void {
    if (this.tasks.length === 0) {
      clearTimeout(this.timer);
      this.timer = undefined;
      return;
    }
    // React Native fires timers once per display frame, so each addTask also runs whatever has become due.
    const remainingMs = this.tasks[0].dueTime - performance.now();
    if (remainingMs <= 0) {
      queueMicrotask(this.runDueTasks);
    } else {
      this.timer ??= setTimeout(() => {
        this.timer = undefined;
        this.runDueTasks();
      }, Math.ceil(remainingMs));
    }
  }

  private readonly runDueTasks = (): void => {
    const now = performance.now();
    while (this.tasks.length > 0 && this.tasks[0].dueTime <= now) {
      this.tasks.shift()!.run();
    }
    this.scheduleRun();
  };
}
