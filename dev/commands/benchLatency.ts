import { availableParallelism } from 'node:os';

import { Command, Option } from 'commander';

import { MAX_SESSION_COUNT } from '@lib/constants/protocol';

import { enterPlayerNamespace, readNamespaceLink, startBenchLink } from '../bench/benchLink';
import { getHostCorePrefix } from '../bench/cores';
import { runLatencyTrial } from '../bench/latencyTrial';
import { LINK_PROFILES, type LinkProfileName } from '../bench/linkModel';
import { addPacketLoss } from '../bench/packetLoss';
import { PLAYER_MODELS, type PlayerModelName } from '../bench/playerModel';
import { printJsonLine } from '../bench/report/format';
import { buildServer, buildTestPlugins } from '../harness/build';
import { type AddCleanup, createIntegerParser, runWithCleanup } from '../harness/commandLine';
import { PROBE_BUNDLE } from '../testing/requirements';

const MAX_SECONDS = 86_400;

interface BenchOptions {
  linkProfile: LinkProfileName;
  seed: number;
  durationSeconds: number;
  warmUpSeconds: number;
  playerModel: PlayerModelName;
  sessionCount: number;
  hostCoreCount?: number;
  lossPerMille?: number;
}

async function runBenchmark(options: BenchOptions, addCleanup: AddCleanup): Promise<void> {
  // Before entering a namespace, where Go could not download its modules.
  buildServer();
  buildTestPlugins('lv2');
  enterPlayerNamespace();

  const bundlePaths = [PROBE_BUNDLE.path];
  const commandPrefix = options.hostCoreCount ? getHostCorePrefix(options.hostCoreCount) : [];
  const profile = LINK_PROFILES[options.linkProfile];
  const link = await startBenchLink(profile, options.seed, { bundlePaths, commandPrefix }, addCleanup);
  if (options.lossPerMille) {
    addPacketLoss(link.server.port, options.lossPerMille, addCleanup);
  }
  console.error(`Warming up for ${options.warmUpSeconds} s, then measuring for ${options.durationSeconds} s.`);
  const result = await runLatencyTrial(link, { ...options, playerModel: PLAYER_MODELS[options.playerModel] });

  printJsonLine({ ...options, link: readNamespaceLink() ? 'namespaces' : 'simulated', ...result });
}

new Command('bench:latency')
  .description(
    "Measures the app's player against the real server across a simulated link, and prints one JSON line. " +
      'With HOST_NAMESPACE, PLAYER_NAMESPACE, HOST_ADDRESS and PLAYER_ADDRESS set, it uses the link between them.',
  )
  .addOption(new Option('--link-profile <name>', 'the link').choices(Object.keys(LINK_PROFILES)).default('cable'))
  .option('--seed <number>', "seeds the link's delays and the notes' times", createIntegerParser(0, 2 ** 31 - 1), 1)
  .option('--duration-seconds <seconds>', 'the measured time', createIntegerParser(1, MAX_SECONDS), 20)
  .option('--warm-up-seconds <seconds>', 'the time before it', createIntegerParser(0, MAX_SECONDS), 10)
  .addOption(
    new Option('--player-model <name>', 'phone takes 256 frames at once, and stalls for 4 ms ten times a second')
      .choices(Object.keys(PLAYER_MODELS))
      .default('node'),
  )
  .option('--session-count <count>', 'concurrent sessions', createIntegerParser(1, MAX_SESSION_COUNT), 1)
  .option(
    '--host-core-count <count>',
    'the cores that the host may use',
    createIntegerParser(1, availableParallelism()),
  )
  .option('--loss-per-mille <count>', 'drops that many of 1,000 packets, with nftables', createIntegerParser(1, 1000))
  .action((options: BenchOptions) => runWithCleanup((addCleanup) => runBenchmark(options, addCleanup)))
  .parse();
