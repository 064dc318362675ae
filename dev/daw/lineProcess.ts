import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { ignoreError } from '@lib/util/errors';
import { TaskQueue } from '@lib/util/taskQueue';

/** A child process that answers each input line with a line of JSON. Its other output is kept for error messages. */
export class LineProcess {
  private readonly child: ChildProcessWithoutNullStreams;
  private readonly lines: AsyncIterator<string>;
  private readonly closing: Promise<unknown>;
  private readonly queue = new TaskQueue();
  private log = '';

  constructor([command, ...commandArguments]: string[], environment: NodeJS.ProcessEnv) {
    this.child = spawn(command, commandArguments, { env: environment });
    this.child.stdin.on('error', ignoreError);
    this.child.stderr.on('data', (data: Buffer) => (this.log += data.toString()));
    this.lines = createInterface({ input: this.child.stdout })[Symbol.asyncIterator]();
    this.closing = once(this.child, 'close');
  }

  sendLine<Answer>(line: string): Promise<Answer> {
    return this.queue.runTask(async () => {
      this.child.stdin.write(`${line}\n`);
      for (let next = await this.lines.next(); !next.done; next = await this.lines.next()) {
        if (next.value.startsWith('{')) {
          return JSON.parse(next.value) as Answer;
        }
        this.log += `${next.value}\n`;
      }
      await this.closing;
      throw new Error(`${this.child.spawnfile} exited during "${line}":\n${this.log}`);
    });
  }

  /** Ends the input. Rejects unless the process then exits with code 0, which a sanitizer's report prevents. */
  async close(): Promise<void> {
    this.child.stdin.end();
    await this.closing;
    if (this.child.exitCode !== 0) {
      throw new Error(
        `${this.child.spawnfile} exited with ${this.child.exitCode ?? this.child.signalCode}:\n${this.log}`,
      );
    }
  }
}
