import { program } from 'commander';
import { setTimeout as sleep } from 'node:timers/promises';

import { printJsonLine } from '../bench/report/format';
import { getMedian } from '../bench/statistics';
import { buildServer, buildTestPlugins } from '../harness/build';
import { createIntegerParser, runWithCleanup, trackDisposable } from '../harness/commandLine';
import { killWorker } from '../harness/namespaceDevices';
import { NamespaceNetwork } from '../harness/namespaces';
import { measureDiscoveryMs, NamespaceSession } from '../harness/namespaceSession';

/** A session stops restarting a plugin that crashes more than three times in a minute. */
const MIN_RUN_DURATION_MS = 21_000;
/** One outage ends before the device counts as lost, and one after. */
const SHORT_OUTAGE_MS = 2000;
const LONG_OUTAGE_MS = 10_000;
/** Spreads the runs' outages over the period of the retry timers and of ARP. */
const OUTAGE_SPREAD_MS = 1000;

interface Measurement {
  name: string;
  title: string;
  /** `runFraction` is the run's index divided by the run count. */
  measureMs(runFraction: number): Promise<number>;
}

function defineMeasurements(network: NamespaceNetwork, probeSession: NamespaceSession): Measurement[] {
  const { server } = probeSession;
  const measureLinkReturnMs = async (outageMs: number): Promise<number> => {
    await network.setWifiForwarding(false);
    await sleep(outageMs);
    await network.setWifiForwarding(true);
    return probeSession.measureSilenceMs(async () => undefined);
  };
  return [
    { name: 'hostAppearsMs', title: 'Host appears in Devices', measureMs: measureDiscoveryMs },
    {
      name: 'cablePluggedInMs',
      title: 'Silence: cable plugged in',
      measureMs: () =>
        probeSession.measureSilenceMs(() => network.plugInCable().then(() => probeSession.waitForLink('cable'))),
    },
    {
      name: 'cableUnpluggedMs',
      title: 'Silence: cable unplugged',
      measureMs: () => probeSession.measureSilenceMs(() => network.unplugCable()),
    },
    {
      name: 'workerKilledMs',
      title: 'Silence: worker killed',
      measureMs: () => probeSession.measureSilenceMs(() => killWorker(server)),
    },
    {
      name: 'serverRestartedMs',
      title: 'Silence: server killed and restarted',
      measureMs: () => probeSession.measureSilenceMs(() => server.stop('SIGKILL').then(() => server.restart())),
    },
    {
      name: 'shortOutageMs',
      title: 'Silence after a 2 s outage ends',
      measureMs: (runFraction) => measureLinkReturnMs(SHORT_OUTAGE_MS + runFraction * OUTAGE_SPREAD_MS),
    },
    {
      name: 'longOutageMs',
      title: 'Silence after a 10 s outage ends',
      measureMs: (runFraction) => measureLinkReturnMs(LONG_OUTAGE_MS + runFraction * OUTAGE_SPREAD_MS),
    },
  ];
}

const { runCount } = program
  .description('Measures the silence that each fault causes, with the real server between network namespaces.')
  .option('--run-count <count>', 'how often each fault occurs', createIntegerParser(1, 100), 5)
  .parse()
  .opts<{ runCount: number }>();

void runWithCleanup(async (addCleanup) => {
  buildServer();
  buildTestPlugins('lv2');
  const network = await trackDisposable(addCleanup, NamespaceNetwork.create());
  const probeSession = await NamespaceSession.start(network, addCleanup);
  await probeSession.measureNoteLevel();

  const results = defineMeasurements(network, probeSession).map((measurement) => ({
    ...measurement,
    timesMs: [] as number[],
  }));
  for (let runIndex = 0; runIndex < runCount; runIndex++) {
    const minimumDuration = sleep(MIN_RUN_DURATION_MS);
    for (const { measureMs, timesMs } of results) {
      timesMs.push(Math.round(await measureMs(runIndex / runCount)));
    }
    console.error(`Run ${runIndex + 1} of ${runCount}: ${results.map(({ timesMs }) => timesMs.at(-1)).join(', ')} ms`);
    await minimumDuration;
  }

  for (const { title, timesMs } of results) {
    const [median, maximum] = [getMedian(timesMs), Math.max(...timesMs)].map((timeMs) => `${timeMs} ms`.padStart(7));
    console.log(`${title.padEnd(38)}median ${median}   maximum ${maximum}`);
  }
  printJsonLine(Object.fromEntries(results.map(({ name, timesMs }) => [name, getMedian(timesMs)])));
});
