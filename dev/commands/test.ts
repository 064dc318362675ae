import { spawnSync } from 'node:child_process';

import { buildServer, buildTestPlugins, findWorkerBuildProblem } from '../harness/build';
import { runGoTests } from '../harness/goTests';

function runNpx(...commandLine: string[]): boolean {
  return spawnSync('npx', commandLine, { stdio: 'inherit' }).status === 0;
}

const SUITES: Record<string, () => boolean> = {
  Go: () => runGoTests(['./...']),
  Jest: () => runNpx('jest', '--maxWorkers=100%', '--selectProjects', 'unit', 'app', 'integration'),
  Chromium: () => runNpx('playwright', 'test'),
};

buildServer();
if (findWorkerBuildProblem() === undefined) {
  buildTestPlugins('lv2');
}

const summaryLines = Object.entries(SUITES).map(([name, runSuite]) => {
  const startTimeMs = Date.now();
  const hasPassed = runSuite();
  if (!hasPassed) {
    process.exitCode = 1;
  }
  return `${name} tests ${hasPassed ? 'passed' : 'FAILED'} in ${Math.round((Date.now() - startTimeMs) / 1000)} s`;
});
console.log(`\n${summaryLines.join('\n')}`);
