import { type ChildProcess, fork } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';

import { Command, Option } from 'commander';

import { startBenchLink } from '../bench/benchLink';
import { confineProcess, getHostCorePrefix } from '../bench/cores';
import { createBundles, INPUT_SIZES } from '../bench/features/inputs';
import { ISOLATION_LOADS, type IsolationLoadName } from '../bench/isolationLoads';
import { runLatencyTrial } from '../bench/latencyTrial';
import { LINK_PROFILES, type LinkProfileName } from '../bench/linkModel';
import { PLAYER_MODELS } from '../bench/playerModel';
import { printJsonLine } from '../bench/report/format';
import { buildServer, buildTestPlugins } from '../harness/build';
import { type AddCleanup, createIntegerParser, runWithCleanup } from '../harness/commandLine';
import type { TestServer } from '../harness/testServer';

const MAX_SECONDS = 600;
/** The players and the link stand for other devices, so they share no core with the host. */
const HOST_CORE_COUNT = Math.floor(availableParallelism() / 2);
const LAST_CORE_INDEX = availableParallelism() - 1;

interface BenchOptions {
  linkProfile: LinkProfileName;
  loadName: IsolationLoadName;
  seed: number;
  durationSeconds: number;
  warmUpSeconds: number;
}

function waitUntilRunning(child: ChildProcess, server: TestServer): Promise<void> {
  return new Promise((resolve, reject) => {
    child.on('exit', (exitCode) => reject(new Error(`the load's process exited with code ${exitCode}`)));
    child.on('message', (message) => {
      if (message === 'running') {
        resolve();
      } else {
        server.takePairingCode().then((code) => child.send(code), reject);
      }
    });
  });
}

async function runBenchmark(options: BenchOptions, addCleanup: AddCleanup): Promise<void> {
  buildServer();
  buildTestPlugins('lv2');
  confineProcess(HOST_CORE_COUNT, LAST_CORE_INDEX);
  // A large catalog makes the plugin list costly.
  const bundleDirectory = mkdtempSync(join(tmpdir(), 'plughop-isolation-'));
  addCleanup(() => rmSync(bundleDirectory, { recursive: true }));
  const bundlePaths = createBundles(bundleDirectory, INPUT_SIZES.large);
  const serverOptions = { bundlePaths, commandPrefix: getHostCorePrefix(HOST_CORE_COUNT) };
  const link = await startBenchLink(LINK_PROFILES[options.linkProfile], options.seed, serverOptions, addCleanup);

  const modulePath = join(__dirname, '../bench/isolationLoadProcess.ts');
  const child = fork(modulePath, [options.loadName, String(link.server.port), String(LAST_CORE_INDEX)]);
  addCleanup(() => child.kill());
  await waitUntilRunning(child, link.server);
  const result = await runLatencyTrial(link, { ...options, playerModel: PLAYER_MODELS.node, sessionCount: 1 });
  if (!child.connected) {
    throw new Error(`load ${options.loadName} ended during its measurement`);
  }
  printJsonLine({ ...options, ...result });
}

new Command('bench:isolation')
  .description("Measures one player's audio while another is slow or floods the same server, and prints one JSON line.")
  .addOption(new Option('--link-profile <name>', 'the link').choices(Object.keys(LINK_PROFILES)).default('cable'))
  .addOption(
    new Option('--load-name <name>', 'what the other does').choices(Object.keys(ISOLATION_LOADS)).makeOptionMandatory(),
  )
  .option('--seed <number>', "seeds the link's delays and the notes' times", createIntegerParser(0, 2 ** 31 - 1), 1)
  .option('--duration-seconds <seconds>', 'the measured time', createIntegerParser(1, MAX_SECONDS), 20)
  .option('--warm-up-seconds <seconds>', 'the time before it', createIntegerParser(0, MAX_SECONDS), 10)
  .action((options: BenchOptions) => runWithCleanup((addCleanup) => runBenchmark(options, addCleanup)))
  .parse();
