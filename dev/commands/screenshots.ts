import { chromium } from '@playwright/test';
import { Command, Option } from 'commander';

import { getErrorMessage } from '@lib/util/errors';

import { CHROMIUM } from '../../e2e/app/support/chromium';
import { createIntegerParser, runWithCleanup, type AddCleanup } from '../harness/commandLine';
import { findAccessibilityProblems } from '../screenshots/accessibilityAudit';
import { Builds } from '../screenshots/builds';
import { SIZES, THEMES, type Display, type SizeName, type ThemeName } from '../screenshots/displays';
import { composeReadmeImages, getScreenshotPath, listReadmeDisplays } from '../screenshots/readmeImages';
import type { RunOptions } from '../screenshots/runScript';
import { SCRIPTS } from '../screenshots/scripts';

interface ScreenshotOptions {
  outputDirectory: string;
  name: string[];
  size: SizeName[];
  theme: ThemeName[];
  pixelRatio: number;
  readmeDirectory?: string;
}

function checkNamePrefixes(prefixes: string[]): void {
  const stateNames = SCRIPTS.flatMap((script) => script.stateNames);
  const unknownPrefix = prefixes.find((prefix) => !stateNames.some((name) => name.startsWith(prefix)));
  if (unknownPrefix !== undefined) {
    throw new Error(`no state name starts with "${unknownPrefix}"; the states are ${stateNames.join(', ')}`);
  }
}

function listDisplays(stateName: string, options: ScreenshotOptions): Display[] {
  if (options.readmeDirectory !== undefined) {
    return listReadmeDisplays(stateName);
  }
  const isSelected = options.name.some((prefix) => stateName.startsWith(prefix));
  return isSelected ? options.size.flatMap((size) => options.theme.map((theme) => ({ size, theme }))) : [];
}

async function takeScreenshots(options: ScreenshotOptions, addCleanup: AddCleanup): Promise<void> {
  const { outputDirectory, pixelRatio } = options;
  checkNamePrefixes(options.name);
  const browser = await chromium.launch({ executablePath: CHROMIUM.path, handleSIGINT: false });
  addCleanup(() => browser.close());
  const reportedProblems = new Set<string>();
  const runOptions: RunOptions = {
    browser,
    builds: new Builds(addCleanup),
    pixelRatio,
    addCleanup,
    listDisplays: (stateName) => listDisplays(stateName, options),
    async onState(page, stateName, display) {
      const path = getScreenshotPath(outputDirectory, stateName, display);
      const problems = await findAccessibilityProblems(page, await page.screenshot({ path }), pixelRatio);
      console.log(path);
      for (const problem of problems.filter((text) => !reportedProblems.has(text))) {
        reportedProblems.add(problem);
        console.warn(`  warning: ${problem}`);
      }
    },
  };
  const failures: string[] = [];
  for (const script of SCRIPTS) {
    await script.run(runOptions).catch((error) => failures.push(getErrorMessage(error)));
  }
  if (failures.length > 0) {
    throw new Error(failures.join('\n'));
  }
  if (options.readmeDirectory !== undefined) {
    await composeReadmeImages(browser, outputDirectory, options.readmeDirectory);
  }
}

new Command('screenshots')
  .description('Renders every screen, sheet and state as STATE.SIZE.THEME.png, and warns of accessibility problems.')
  .requiredOption('--output-directory <directory>', 'receives the screenshots')
  .addOption(new Option('--name <prefixes...>', 'only the states whose names start like this').default([''], 'all'))
  .addOption(
    new Option('--size <sizes...>', 'only these sizes').choices(Object.keys(SIZES)).default(Object.keys(SIZES), 'all'),
  )
  .addOption(new Option('--theme <themes...>', 'only these themes').choices(THEMES).default(THEMES, 'both'))
  .option('--pixel-ratio <number>', 'pixels per point', createIntegerParser(1, 3), 1)
  .addOption(
    new Option(
      '--readme-directory <directory>',
      "renders the real server's states and composes the README's images",
    ).conflicts(['name', 'size', 'theme']),
  )
  .action((options: ScreenshotOptions) => runWithCleanup((addCleanup) => takeScreenshots(options, addCleanup)))
  .parse();
