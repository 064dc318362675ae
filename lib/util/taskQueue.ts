import { ignoreError } from './errors';

/** Runs asynchronous tasks one at a time, in order. A task that fails does not stop the later ones. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(ignoreError);
    return result;
  }

  /** Resolves when every task that has been added so far has settled. */
  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }
}
