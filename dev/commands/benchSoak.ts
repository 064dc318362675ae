import { Command } from 'commander';

import { printJsonLine } from '../bench/report/format';
import type { ResourceUsage } from '../bench/resourceUsage';
import { runOpeningPhase, runPlayingPhase, type SoakPhase, type UsageByProgram } from '../bench/soakTrial';
import { buildServer } from '../harness/build';
import { type AddCleanup, createIntegerParser, runWithCleanup, trackDisposable } from '../harness/commandLine';
import { PairedPlayer } from '../harness/pairedPlayer';
import { TestServer } from '../harness/testServer';
import { CALF_BUNDLE } from '../testing/requirements';

/** A recording of this length still fits in a WAV file. */
const MAX_DURATION_MINUTES = 240;
const MAX_SESSION_COUNT = 100_000;
/** What garbage collection and the database's connection pool move a reading by. */
const TOLERANCES: Required<ResourceUsage> = {
  memoryMb: 12,
  descriptorCount: 3,
  childProcessCount: 0,
  goroutineCount: 3,
};

interface BenchOptions {
  durationMinutes: number;
  sessionCount: number;
}

function describeGrowth(phaseName: string, { start, end }: SoakPhase): string[] {
  return (Object.keys(start) as (keyof UsageByProgram)[]).flatMap((program) =>
    (Object.keys(start[program]) as (keyof ResourceUsage)[])
      .filter((name) => !(Number(end[program][name]) <= Number(start[program][name]) + TOLERANCES[name]))
      .map((name) => `${phaseName}.${program}.${name} grew from ${start[program][name]} to ${end[program][name]}`),
  );
}

async function runBenchmark(options: BenchOptions, addCleanup: AddCleanup): Promise<void> {
  buildServer();
  const server = await trackDisposable(addCleanup, TestServer.start({ bundlePaths: [CALF_BUNDLE.path] }));
  const player = await PairedPlayer.pair(server, { interfaces: 'lo' });
  addCleanup(() => player.close());

  console.error(`Playing for ${options.durationMinutes} min.`);
  const playing = await runPlayingPhase(server, player, 60_000 * options.durationMinutes);
  console.error(`Opening and closing ${options.sessionCount} sessions.`);
  const opening = await runOpeningPhase(server, player, options.sessionCount);

  const growth = [...describeGrowth('playing', playing), ...describeGrowth('opening', opening)];
  printJsonLine({ ...options, playing, opening, grownResourceCount: growth.length });
  if (growth.length > 0) {
    throw new Error(growth.join('; '));
  }
}

new Command('bench:soak')
  .description('Plays one long session, then many short ones, prints one JSON line, and fails if resource use grew.')
  .option('--duration-minutes <minutes>', 'the long session', createIntegerParser(1, MAX_DURATION_MINUTES), 30)
  .option('--session-count <count>', 'the short sessions', createIntegerParser(1, MAX_SESSION_COUNT), 500)
  .action((options: BenchOptions) => runWithCleanup((addCleanup) => runBenchmark(options, addCleanup)))
  .parse();
