import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');
export const SERVER_DIRECTORY = join(ROOT_DIRECTORY, 'server');
export const BUILD_DIRECTORY = join(ROOT_DIRECTORY, 'build');
export const DISTRIBUTION_DIRECTORY = join(ROOT_DIRECTORY, 'dist');
export const BINARY_DIRECTORY = join(BUILD_DIRECTORY, 'bin');
export const SERVER_EXECUTABLE = join(BINARY_DIRECTORY, 'plughop');
export const TEST_PLUGIN_DIRECTORY = join(BUILD_DIRECTORY, 'test-plugins');

/** Returns the path of the executable `name` on PATH, or undefined. */
export function findExecutable(name: string): string | undefined {
  const directories: string[] = (process.env.PATH ?? '').split(delimiter);
  return directories.map((directory) => join(directory, name)).find((path) => existsSync(path));
}
