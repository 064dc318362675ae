import { Command, Option } from 'commander';

import { enterPlayerNamespace, startBenchLink } from '../bench/benchLink';
import { LINK_PROFILES, type LinkProfileName } from '../bench/linkModel';
import { printJsonLine } from '../bench/report/format';
import { runWindowTrial, type WindowTrialOptions } from '../bench/windowTrial';
import { buildServer } from '../harness/build';
import { type AddCleanup, createIntegerParser, runWithCleanup } from '../harness/commandLine';
import { CALF_BUNDLE } from '../testing/requirements';

const MAX_SECONDS = 3600;

interface BenchOptions extends WindowTrialOptions {
  linkProfile: LinkProfileName;
  seed: number;
}

async function runBenchmark(options: BenchOptions, addCleanup: AddCleanup): Promise<void> {
  buildServer();
  enterPlayerNamespace();
  const serverOptions = { bundlePaths: [CALF_BUNDLE.path] };
  const { player } = await startBenchLink(LINK_PROFILES[options.linkProfile], options.seed, serverOptions, addCleanup);
  console.error(`Measuring for ${options.durationSeconds} s without the window, then as long while dragging a knob.`);
  printJsonLine({ ...options, ...(await runWindowTrial(player, options)) });
}

new Command('bench:window')
  .description("Drags a knob in Calf Monosynth's window across a simulated link, and prints one JSON line.")
  .addOption(new Option('--link-profile <name>', 'the link').choices(Object.keys(LINK_PROFILES)).default('cable'))
  .option('--seed <number>', "seeds the link's delays", createIntegerParser(0, 2 ** 31 - 1), 1)
  .option('--duration-seconds <seconds>', 'the length of each measurement', createIntegerParser(1, MAX_SECONDS), 20)
  .option('--warm-up-seconds <seconds>', 'the time before the first', createIntegerParser(0, MAX_SECONDS), 10)
  .action((options: BenchOptions) => runWithCleanup((addCleanup) => runBenchmark(options, addCleanup)))
  .parse();
