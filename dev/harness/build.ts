import { execFileSync, spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { exportBundles } from './expoExport';
import { BINARY_DIRECTORY, findExecutable, ROOT_DIRECTORY, SERVER_DIRECTORY, TEST_PLUGIN_DIRECTORY } from './paths';

const TOOL_PACKAGES = { cc: 'build-essential', 'pkg-config': 'pkg-config' };
const LIBRARY_PACKAGES = { 'lilv-0': 'liblilv-dev', 'suil-0': 'libsuil-dev', x11: 'libx11-dev' };
/** The Go build tag `desktopwindow` embeds this directory. */
const WINDOW_EXPORT_DIRECTORY = join(SERVER_DIRECTORY, 'internal/desktop/export');

/** Returns why plughop-worker cannot be built on this machine, or undefined if it can. */
export function findWorkerBuildProblem(): string | undefined {
  if (process.platform !== 'linux') {
    return 'desktop plugins are hosted on Linux only';
  }
  const missingPackages = [
    ...Object.entries(TOOL_PACKAGES).filter(([tool]) => findExecutable(tool) === undefined),
    ...Object.entries(LIBRARY_PACKAGES).filter(([library]) => spawnSync('pkg-config', [library]).status !== 0),
  ].map(([, debianPackage]) => debianPackage);
  return missingPackages.length > 0 ? `install the Debian packages ${missingPackages.join(', ')}` : undefined;
}

/** Builds the server's programs. Where the worker cannot be built, it says why and builds the rest. */
export function buildServer(outputDirectory: string = BINARY_DIRECTORY, buildFlags: string[] = []): void {
  const workerProblem = findWorkerBuildProblem();
  if (workerProblem !== undefined) {
    console.warn(`plughop-worker is not built, so this computer hosts no plugins: ${workerProblem}.`);
  }
  const packagePattern = workerProblem === undefined ? './cmd/...' : './cmd/plughop';
  runInServerDirectory('go', ['build', ...buildFlags, '-o', `${outputDirectory}/`, packagePattern]);
}

/** Like `buildServer`, with the desktop window exported and embedded. */
export function buildDesktopPrograms(outputDirectory: string): void {
  exportBundles(join(ROOT_DIRECTORY, 'desktop'), WINDOW_EXPORT_DIRECTORY, ['--platform=web']);
  buildServer(outputDirectory, ['-tags=desktopwindow', '-ldflags=-s -w']);
}

/** Builds a make target of server/testdata/plugins into build/test-plugins. */
export function buildTestPlugins(target: 'lv2' | 'dpf' | 'juce'): void {
  runInServerDirectory('make', ['-s', '-C', 'testdata/plugins', `OUTPUT_DIRECTORY=${TEST_PLUGIN_DIRECTORY}`, target]);
}

/** Builds a target of daw/Makefile. `sanitizers` is a value for -fsanitize. */
export function buildDawPlugins(target: 'plugin' | 'tests', outputDirectory: string, sanitizers = ''): void {
  const variables = [`OUTPUT_DIRECTORY=${outputDirectory}`, `SANITIZERS=${sanitizers}`];
  runInServerDirectory('make', ['-s', '-j', '-C', '../daw', ...variables, target]);
}

/** Sends the command's output to stderr, so that a caller's stdout holds only its own result. */
function runInServerDirectory(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { cwd: SERVER_DIRECTORY, stdio: ['ignore', 2, 2] });
}
