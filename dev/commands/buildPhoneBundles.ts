import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { program } from 'commander';

import { runWithCleanup } from '../harness/commandLine';
import { exportBundles } from '../harness/expoExport';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../harness/paths';

const OUTPUT_DIRECTORY = join(BUILD_DIRECTORY, 'phone-bundles');
const PLATFORMS = ['ios', 'android'];
const ENTRY_PATH = '/index.ts';
const FORBIDDEN_PATH_PATTERN = /^\/(dev|desktop|e2e)\/|\/node_modules\/(react-native-web|react-dom)\//;

/** Returns the paths of the bundle's modules. Each starts with a slash, which stands for the repository's root. */
function listModulePaths(platform: string): string[] {
  const { fileMetadata } = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, `${fileMetadata[platform].bundle}.map`), 'utf8')).sources;
}

function checkBundle(platform: string): void {
  const modulePaths = listModulePaths(platform);
  if (!modulePaths.includes(ENTRY_PATH)) {
    throw new Error(`the ${platform} source map lacks ${ENTRY_PATH}, so its paths have an unexpected format`);
  }
  const forbiddenPaths = modulePaths.filter((path) => FORBIDDEN_PATH_PATTERN.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(`the ${platform} bundle contains modules that are not for phones:\n${forbiddenPaths.join('\n')}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/, desktop/, e2e/ or the web renderer`);
}

program
  .description('Compiles the iOS and Android bundles to Hermes bytecode, and checks that they hold only phone code.')
  .parse();

void runWithCleanup(async () => {
  const platformOptions = PLATFORMS.map((platform) => `--platform=${platform}`);
  exportBundles(ROOT_DIRECTORY, OUTPUT_DIRECTORY, [...platformOptions, '--source-maps']);
  PLATFORMS.forEach(checkBundle);
});
