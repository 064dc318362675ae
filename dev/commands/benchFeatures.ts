import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Command, Option } from 'commander';

import { timeAppFeatures } from '../bench/features/appFeatures';
import { timeCommandLineFeatures } from '../bench/features/commandLineFeatures';
import { timeDawFeatures } from '../bench/features/dawFeatures';
import { countFeatureDropouts } from '../bench/features/dropoutFeatures';
import { type FeatureContext, FeatureTimer, type FeatureTiming } from '../bench/features/featureTimer';
import { createBundles, INPUT_SIZES, type InputSizeName } from '../bench/features/inputs';
import { timeRecordingFeatures } from '../bench/features/recordingFeatures';
import { timeWindowFeatures } from '../bench/features/windowFeatures';
import { formatNumber, printJsonLine } from '../bench/report/format';
import { buildServer, buildTestPlugins } from '../harness/build';
import { type AddCleanup, runWithCleanup } from '../harness/commandLine';

const INTERFACES = {
  app: timeAppFeatures,
  recorder: timeRecordingFeatures,
  window: timeWindowFeatures,
  dropouts: countFeatureDropouts,
  cli: timeCommandLineFeatures,
  daw: timeDawFeatures,
} satisfies Record<string, (context: FeatureContext) => Promise<void>>;

type InterfaceName = keyof typeof INTERFACES;
/** A number counts late blocks. */
type ResultsByTitle = Record<string, FeatureTiming | number>;

const TITLE_WIDTH = 46;
const CELL_WIDTH = 24;

interface BenchOptions {
  interfaceNames: InterfaceName[];
  sizeNames: InputSizeName[];
}

/** Cleans up before it returns, so that one interface's processes do not slow down the next. */
async function timeInterface(
  name: InterfaceName,
  sizeName: InputSizeName,
  addCleanup: AddCleanup,
): Promise<FeatureTimer> {
  const directory = mkdtempSync(join(tmpdir(), 'plughop-features-'));
  const cleanups: (() => unknown)[] = [() => rmSync(directory, { recursive: true })];
  const runCleanups = async (): Promise<void> => {
    while (cleanups.length > 0) {
      await cleanups.pop()?.();
    }
  };
  addCleanup(runCleanups);
  const size = INPUT_SIZES[sizeName];
  const timer = new FeatureTimer();
  await INTERFACES[name]({
    size,
    bundlePaths: createBundles(join(directory, 'bundles'), size),
    scratchDirectory: mkdtempSync(join(directory, 'scratch-')),
    timer,
    addCleanup: (cleanup) => cleanups.push(cleanup),
  });
  await runCleanups();
  return timer;
}

function formatTiming({ durationMs, longestTaskMs }: FeatureTiming): string {
  return `${formatNumber(durationMs)}${longestTaskMs === undefined ? '' : ` (${formatNumber(longestTaskMs)})`}`;
}

function printRow(title: string, cells: string[]): void {
  console.log(title.padEnd(TITLE_WIDTH) + cells.map((cell) => cell.padStart(CELL_WIDTH)).join(''));
}

function printColumns<Value>(columns: Map<string, Value>[], formatValue: (value: Value) => string): void {
  const textColumns = columns.map((column) => [...column.values()].map(formatValue));
  [...columns[0].keys()].forEach((title, index) =>
    printRow(
      `  ${title}`,
      textColumns.map((texts) => texts[index]),
    ),
  );
}

async function runBenchmark({ interfaceNames, sizeNames }: BenchOptions, addCleanup: AddCleanup): Promise<void> {
  buildServer();
  buildTestPlugins('lv2');
  sizeNames.forEach((sizeName) => console.log(`${sizeName}: ${JSON.stringify(INPUT_SIZES[sizeName])}`));
  const report: Record<string, Record<string, ResultsByTitle>> = {};
  for (const name of interfaceNames) {
    const timers: FeatureTimer[] = [];
    report[name] = {};
    for (const sizeName of sizeNames) {
      const timer = await timeInterface(name, sizeName, addCleanup);
      timers.push(timer);
      report[name][sizeName] = Object.fromEntries([...timer.timings, ...timer.lateBlockCounts]);
    }
    console.log();
    printRow(`${name}: ${name === 'dropouts' ? 'late blocks' : 'ms (longest JavaScript task)'}`, sizeNames);
    printColumns(
      timers.map(({ timings }) => timings),
      formatTiming,
    );
    printColumns(
      timers.map(({ memoryMb }) => memoryMb),
      (memoryMb) => `${formatNumber(memoryMb)} MB`,
    );
    printColumns(
      timers.map(({ lateBlockCounts }) => lateBlockCounts),
      String,
    );
  }
  printJsonLine(report);
}

function createListOption(flags: string, description: string, choices: string[]): Option {
  return new Option(flags, description).choices(choices).default(choices);
}

new Command('bench:features')
  .description('Times each feature through each interface, on small and large inputs. Run `npm run build` first.')
  .addOption(
    createListOption('--interface-names <names...>', 'what the features are used through', Object.keys(INTERFACES)),
  )
  .addOption(createListOption('--size-names <names...>', 'the sizes of the inputs', Object.keys(INPUT_SIZES)))
  .action((options: BenchOptions) => runWithCleanup((addCleanup) => runBenchmark(options, addCleanup)))
  .parse();
