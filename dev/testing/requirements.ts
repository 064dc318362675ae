import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { BINARY_DIRECTORY, findExecutable, TEST_PLUGIN_DIRECTORY } from '../harness/paths';

/** A file that a test needs, and the Debian package that provides it. */
export interface Requirement {
  path: string;
  debianPackage: string;
}

export function defineLv2Bundle(bundleName: string, debianPackage: string): Requirement {
  return { path: join('/usr/lib/lv2', bundleName), debianPackage };
}

/** `relativePath` is a bundle's path within build/test-plugins. */
export function defineTestPlugin(relativePath: string): Requirement {
  return { path: join(TEST_PLUGIN_DIRECTORY, relativePath), debianPackage: 'liblilv-dev' };
}

export function defineTool(name: string, debianPackage: string): Requirement {
  return { path: findExecutable(name) ?? join('/usr/bin', name), debianPackage };
}

export const WORKER: Requirement = {
  path: join(BINARY_DIRECTORY, 'plughop-worker'),
  debianPackage: 'liblilv-dev libsuil-dev libx11-dev',
};
export const CALF_BUNDLE = defineLv2Bundle('calf.lv2', 'calf-plugins');
export const MDA_BUNDLE = defineLv2Bundle('mda.lv2', 'mda-lv2');
/** Test Probe outputs the constant `level × velocity / 127` while a note sounds. */
export const PROBE_BUNDLE = defineTestPlugin('lv2/probe.lv2');
export const PULSEAUDIO = defineTool('pulseaudio', 'pulseaudio');
export const SOX = defineTool('sox', 'sox');

/** Returns why a test must be skipped, or undefined. It throws the reason when CI is set, because CI allows no skip. */
export function findSkipReason(requirements: Requirement[]): string | undefined {
  const missing = requirements.filter(({ path }) => !existsSync(path));
  if (missing.length === 0) {
    return undefined;
  }
  const reason = missing.map(({ path, debianPackage }) => `${path} is missing: install ${debianPackage}`).join('; ');
  if (process.env.CI) {
    throw new Error(reason);
  }
  return reason;
}

/** Jest's `describe`, skipped with a message that names the package when a requirement is missing. */
export function describeWithRequirements(title: string, requirements: Requirement[], defineTests: () => void): void {
  const skipReason = findSkipReason(requirements);
  if (skipReason === undefined) {
    describe(title, defineTests);
    return;
  }
  process.stderr.write(`SKIP ${title}: ${skipReason}\n`);
  describe.skip(title, defineTests);
}
