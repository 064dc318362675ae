import { machine } from 'node:os';
import { join } from 'node:path';

import { buildDawPlugins } from '../harness/build';
import { BUILD_DIRECTORY } from '../harness/paths';

const SANITIZERS = { release: '', address: 'address,undefined', thread: 'thread' };

/** A build of the plugins, the test host and the state fuzzer. */
export type BuildName = keyof typeof SANITIZERS;

export function getBuildPath(buildName: BuildName, fileName = ''): string {
  return join(BUILD_DIRECTORY, 'daw', buildName, fileName);
}

export function getModulePath(buildName: BuildName): string {
  return getBuildPath(buildName, `Plughop.vst3/Contents/${machine()}-linux/Plughop.so`);
}

export function buildTestHost(buildName: BuildName): void {
  buildDawPlugins('tests', getBuildPath(buildName), SANITIZERS[buildName]);
}
