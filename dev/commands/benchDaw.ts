import { execFileSync } from 'node:child_process';

import { Command, Option } from 'commander';

import { MAX_SESSION_COUNT } from '@lib/constants/protocol';

import { LINK_PROFILES, type LinkProfileName } from '../bench/linkModel';
import { MachineStallLog } from '../bench/machineStalls';
import { printJsonLine } from '../bench/report/format';
import { buildTestHost } from '../daw/builds';
import { Studio } from '../daw/studio';
import { type RenderResult, TestHost, type TestTrack } from '../daw/testHost';
import { buildTestPlugins } from '../harness/build';
import { type AddCleanup, createIntegerParser, runWithCleanup } from '../harness/commandLine';
import { RealTimeClock } from '../standins/node/realTimeClock';

const SAMPLE_RATE = 48_000;
const BLOCK_FRAME_COUNT = 128;
const WARM_UP_SECONDS = 2;
const WARM_UP_BLOCK_COUNT = (WARM_UP_SECONDS * SAMPLE_RATE) / BLOCK_FRAME_COUNT;
/** Test Probe's constant output for one held note. */
const NOTE_LEVEL = 0.5;

interface BenchOptions {
  linkProfile: LinkProfileName;
  linkLatencyMs: number;
  seed: number;
  durationSeconds: number;
  instanceCount: number;
  skipBuild?: boolean;
}

/** The plugin's fades last one block, so a block ends nearer to silence exactly if its audio was late. */
function findLateBlockIndexes({ left, callTimesMs }: RenderResult): number[] {
  const isLate = (blockIndex: number): boolean => left[(blockIndex + 1) * BLOCK_FRAME_COUNT - 1] < NOTE_LEVEL / 2;
  return [...callTimesMs.keys()].slice(WARM_UP_BLOCK_COUNT).filter(isLate);
}

/** A dropout is a run of late blocks. Returns the `performance.now()` time at which each starts. */
function findDropoutTimesMs(result: RenderResult): number[] {
  const clockOffsetMs = performance.now() - Number(process.hrtime.bigint()) / 1e6;
  return findLateBlockIndexes(result)
    .filter((blockIndex, index, blockIndexes) => blockIndexes[index - 1] !== blockIndex - 1)
    .map((blockIndex) => result.callTimesMs[blockIndex] + clockOffsetMs);
}

async function openTracks(options: BenchOptions, addCleanup: AddCleanup): Promise<TestTrack[]> {
  const studio = await Studio.start(
    { linkProfile: LINK_PROFILES[options.linkProfile], seed: options.seed },
    addCleanup,
  );
  const daw = new TestHost('release', studio.laptop);
  addCleanup(() => daw.close());
  const tracks: TestTrack[] = [];
  while (tracks.length < options.instanceCount) {
    const { track, id } = await studio.addInstance(daw, 'remote', {
      sampleRate: SAMPLE_RATE,
      blockFrameCount: BLOCK_FRAME_COUNT,
    });
    await studio.client.setLinkLatency(id, options.linkLatencyMs);
    await studio.chooseTestPlugin(id, 'probe');
    await track.waitForStatus('Test Probe on Studio PC');
    await track.addNote(0);
    tracks.push(track);
  }
  return tracks;
}

async function runBenchmark({ skipBuild, ...options }: BenchOptions, addCleanup: AddCleanup): Promise<void> {
  if (!skipBuild) {
    execFileSync('npm', ['run', 'build'], { stdio: ['ignore', 2, 2] });
  }
  buildTestPlugins('lv2');
  buildTestHost('release');
  const tracks = await openTracks(options, addCleanup);
  const latencyMs = (1000 * (await tracks[0].readLatency())) / SAMPLE_RATE;

  console.error(`Warming up for ${WARM_UP_SECONDS} s, then measuring for ${options.durationSeconds} s.`);
  const clock = new RealTimeClock(SAMPLE_RATE, BLOCK_FRAME_COUNT);
  addCleanup(() => clock.close());
  const stallLog = new MachineStallLog(clock, performance.now() + 1000 * WARM_UP_SECONDS);
  const totalSeconds = WARM_UP_SECONDS + options.durationSeconds;
  await Promise.all(tracks.map((track) => track.startRender('realTime', totalSeconds * SAMPLE_RATE)));
  const results = await Promise.all(tracks.map((track) => track.finishRender()));

  const dropoutTimesMs = results.flatMap(findDropoutTimesMs);
  const report = {
    ...options,
    blockFrameCount: BLOCK_FRAME_COUNT,
    latencyMs,
    blockCount: results.length * (results[0].callTimesMs.length - WARM_UP_BLOCK_COUNT),
    lateBlockCount: results.flatMap(findLateBlockIndexes).length,
    dropoutCount: dropoutTimesMs.length,
    stallFreeDropoutCount: stallLog.countStallFreeDropouts(dropoutTimesMs, latencyMs),
    machineStallCount: stallLog.stalls.length,
    longestProcessCallMs: Math.max(...results.map(({ longestCallMs }) => longestCallMs)),
  };
  printJsonLine(report);
}

new Command('bench:daw')
  .description(
    'Plays Plughop Remote in real time through two real servers and a simulated link, and prints one JSON line.',
  )
  .addOption(new Option('--link-profile <name>', 'the link').choices(Object.keys(LINK_PROFILES)).default('cable'))
  .option('--link-latency-ms <ms>', "the instances' latency setting", createIntegerParser(0, 500), 5)
  .option('--seed <number>', "seeds the link's delays", createIntegerParser(0, 2 ** 31 - 1), 1)
  .option('--duration-seconds <seconds>', 'the measured time', createIntegerParser(1, 600), 20)
  .option('--instance-count <count>', 'concurrent instances', createIntegerParser(1, MAX_SESSION_COUNT), 1)
  .option('--skip-build', 'use the programs that are already in dist/')
  .action((options: BenchOptions) => runWithCleanup((addCleanup) => runBenchmark(options, addCleanup)))
  .parse();
