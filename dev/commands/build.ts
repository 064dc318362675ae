import { copyFileSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { buildDawPlugins, buildServer, findWorkerBuildProblem } from '../harness/build';
import { exportBundles } from '../harness/expoExport';
import { DISTRIBUTION_DIRECTORY, ROOT_DIRECTORY, SERVER_DIRECTORY } from '../harness/paths';

/** The Go build tag `desktopwindow` embeds this directory. */
const WINDOW_EXPORT_DIRECTORY = join(SERVER_DIRECTORY, 'internal/desktop/export');

function copyLauncher(): void {
  copyFileSync(join(ROOT_DIRECTORY, 'desktop/plughop.desktop'), join(DISTRIBUTION_DIRECTORY, 'plughop.desktop'));
  copyFileSync(join(ROOT_DIRECTORY, 'assets/icon.svg'), join(DISTRIBUTION_DIRECTORY, 'plughop.svg'));
}

const BUILD_STEPS: Record<string, () => void> = {
  'the desktop window': () =>
    exportBundles(join(ROOT_DIRECTORY, 'desktop'), WINDOW_EXPORT_DIRECTORY, ['--platform=web']),
  'the programs': () => buildServer(DISTRIBUTION_DIRECTORY, ['-tags=desktopwindow', '-ldflags=-s -w']),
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
