import { spawnSync } from 'node:child_process';

/** Returns whether the command succeeded. */
export function runNpx(...commandLine: string[]): boolean {
  return spawnSync('npx', commandLine, { stdio: 'inherit' }).status === 0;
}

/** Runs every suite, also after one has failed, then prints a summary and sets the exit code. */
export function runSuites(suites: Record<string, () => boolean>): void {
  const summaryLines = Object.entries(suites).map(([name, runSuite]) => {
    const startTimeMs = Date.now();
    const hasPassed = runSuite();
    if (!hasPassed) {
      process.exitCode = 1;
    }
    return `${name} tests ${hasPassed ? 'passed' : 'FAILED'} in ${Math.round((Date.now() - startTimeMs) / 1000)} s`;
  });
  console.log(`\n${summaryLines.join('\n')}`);
}
