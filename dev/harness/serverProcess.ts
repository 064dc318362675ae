import { type ChildProcessByStdio, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

/** One line of `plughop serve --log-format json`. */
type LogRecord = { msg: string } & Record<string, unknown>;

/** A running `plughop serve --log-format json`, with its log. */
export class ServerProcess {
  private readonly child: ChildProcessByStdio<null, null, Readable>;
  private readonly logLines: string[] = [];
  private readonly unreadRecords: LogRecord[] = [];
  private readonly events = new EventEmitter();
  private hasExited = false;

  constructor([command, ...commandArguments]: string[], environment: NodeJS.ProcessEnv) {
    this.child = spawn(command, commandArguments, { env: environment, stdio: ['ignore', 'ignore', 'pipe'] });
    createInterface({ input: this.child.stderr }).on('line', (line) => this.appendLine(line));
    this.child.on('error', (error) => this.appendLine(error.message));
    this.child.on('close', () => {
      this.hasExited = true;
      this.events.emit('change');
    });
  }

  get processId(): number | undefined {
    return this.child.pid;
  }

  getLog(): string {
    return this.logLines.join('\n');
  }

  /** Returns the oldest record with `message` that no earlier call returned. It rejects if the server exits first. */
  async takeLogRecord(message: string): Promise<LogRecord> {
    for (;;) {
      const index = this.unreadRecords.findIndex((record) => record.msg === message);
      if (index >= 0) {
        return this.unreadRecords.splice(index, 1)[0];
      }
      if (this.hasExited) {
        throw new Error(`the server exited before it logged "${message}":\n${this.getLog()}`);
      }
      await once(this.events, 'change');
    }
  }

  /** Sends `signal` and waits for the exit. */
  async stop(signal: NodeJS.Signals): Promise<void> {
    this.child.kill(signal);
    while (!this.hasExited) {
      await once(this.events, 'change');
    }
  }

  private appendLine(line: string): void {
    this.logLines.push(line);
    // A Go panic or a fatal start-up error is plain text.
    if (line.startsWith('{"')) {
      this.unreadRecords.push(JSON.parse(line) as LogRecord);
      this.events.emit('change');
    }
  }
}
