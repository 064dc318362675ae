import { spawnSync } from 'node:child_process';

import { SERVER_DIRECTORY } from './paths';

/** One line of `go test -json`. */
interface TestEvent {
  Action: string;
  Package?: string;
  Test?: string;
  Output?: string;
}

/** Runs `go test` and returns whether it passed. Unlike plain `go test`, it prints the reason for each skip. */
export function runGoTests(testArguments: string[]): boolean {
  const { status, stdout } = spawnSync('go', ['test', '-json', ...testArguments], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const outputByTest = new Map<string, string>();
  for (const line of stdout.split('\n').filter(Boolean)) {
    const { Action, Package, Test, Output = '' } = JSON.parse(line) as TestEvent;
    const key = `${Package} ${Test}`;
    const output = (outputByTest.get(key) ?? '') + Output;
    outputByTest.set(key, output);
    const printedActions = Test === undefined ? ['pass', 'fail', 'build-fail'] : ['skip', 'fail'];
    if (printedActions.includes(Action)) {
      process.stdout.write(output);
    }
    if (['pass', 'skip', 'fail', 'build-fail'].includes(Action)) {
      outputByTest.delete(key);
    }
  }
  // A test that timed out or crashed has no final event.
  outputByTest.forEach((output) => process.stdout.write(output));
  return status === 0;
}
