import { copyFileSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { buildDawPlugins, buildDesktopPrograms, findWorkerBuildProblem } from '../harness/build';
import { DISTRIBUTION_DIRECTORY, ROOT_DIRECTORY } from '../harness/paths';

function copyLauncher(): void {
  copyFileSync(join(ROOT_DIRECTORY, 'desktop/plughop.desktop'), join(DISTRIBUTION_DIRECTORY, 'plughop.desktop'));
  copyFileSync(join(ROOT_DIRECTORY, 'assets/icon.svg'), join(DISTRIBUTION_DIRECTORY, 'plughop.svg'));
}

const BUILD_STEPS: Record<string, () => void> = {
  'the programs and the desktop window': () => buildDesktopPrograms(DISTRIBUTION_DIRECTORY),
  ...(findWorkerBuildProblem() === undefined && {
    'the DAW plugins': () => buildDawPlugins('plugin', DISTRIBUTION_DIRECTORY),
  }),
  'the launcher': copyLauncher,
};

rmSync(DISTRIBUTION_DIRECTORY, { recursive: true, force: true });
mkdirSync(DISTRIBUTION_DIRECTORY);
for (const [name, runStep] of Object.entries(BUILD_STEPS)) {
  console.log(`Building ${name}`);
  runStep();
}
console.log(`dist/ holds ${readdirSync(DISTRIBUTION_DIRECTORY).join(', ')}`);
