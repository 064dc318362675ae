import { InvalidArgumentError } from 'commander';

import { getErrorMessage } from '@lib/util/errors';

export type AddCleanup = (cleanup: () => unknown) => void;

/** Runs a command, then its clean-ups in reverse order, also after a failure or a signal, and exits the process. */
export async function runWithCleanup(runCommand: (addCleanup: AddCleanup) => Promise<void>): Promise<never> {
  const cleanups: (() => unknown)[] = [];
  const interruption = new Promise<never>((_, reject) => {
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, () => reject(new Error(`interrupted by ${signal}`)));
    }
  });
  await Promise.race([runCommand((cleanup) => cleanups.push(cleanup)), interruption]).catch(reportFailure);
  while (cleanups.length > 0) {
    await Promise.resolve().then(cleanups.pop()).catch(reportFailure);
  }
  return process.exit();
}

/** Registers the disposal before `starting` settles, so that an interrupted start leaves nothing behind. */
export function trackDisposable<Resource extends { dispose(): unknown }>(
  addCleanup: AddCleanup,
  starting: Promise<Resource>,
): Promise<Resource> {
  addCleanup(async () => (await starting.catch(() => undefined))?.dispose());
  return starting;
}

/** Returns a parser for a commander option. */
export function createIntegerParser(min: number, max: number): (text: string) => number {
  return (text) => {
    const value = Number(text);
    if (!/^\d+$/.test(text) || value < min || value > max) {
      throw new InvalidArgumentError(`Expected an integer in ${min}..${max}.`);
    }
    return value;
  };
}

function reportFailure(error: unknown): void {
  console.error(`error: ${getErrorMessage(error)}`);
  process.exitCode = 1;
}
