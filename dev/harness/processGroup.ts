import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ProcessGroup {
  /** Resolves to the exit code, or null if a signal ended the process. */
  exitCode: Promise<number | null>;
  /** Sends SIGTERM to the process and its descendants, and waits for the exit. */
  stop(): Promise<void>;
}

/** Starts `commandLine` in its own process group, and prints each line of its output behind `label`. */
export function startProcessGroup(label: string, commandLine: string[], options: SpawnOptions = {}): ProcessGroup {
  const [command, ...commandArguments] = commandLine;
  const child = spawn(command, commandArguments, { ...options, detached: true, stdio: ['ignore', 'pipe', 'pipe'] });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => console.log(`[${label}] ${line}`));
  }
  const exitCode = once(child, 'close').then(() => child.exitCode);
  return {
    exitCode,
    async stop() {
      if (child.pid !== undefined && child.exitCode === null && child.signalCode === null) {
        process.kill(-child.pid, 'SIGTERM');
      }
      await exitCode;
    },
  };
}
