/** A task handles its own errors. */
type Task = () => Promise<void> | void;

/**
 * Runs tasks in order. A task starts synchronously unless an earlier one is still running, so that a parameter change
 * stays ahead of a note or render request that arrives in the same event loop task.
 */
export class EagerTaskQueue {
  private readonly tasks: Task[] = [];
  private isRunning = false;

  get waitingTaskCount(): number {
    return this.tasks.length;
  }

  addTask(task: Task): void {
    this.tasks.push(task);
    if (!this.isRunning) {
      void this.runTasks();
    }
  }

  private async runTasks(): Promise<void> {
    this.isRunning = true;
    for (let task = this.tasks.shift(); task; task = this.tasks.shift()) {
      const completion = task();
      if (completion) {
        await completion;
      }
    }
    this.isRunning = false;
  }
}
