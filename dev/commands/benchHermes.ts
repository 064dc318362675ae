import { program } from 'commander';

import { QUANTUM_FRAME_COUNT } from '@lib/audio/stereoSamples';

import { printJsonLine } from '../bench/report/format';
import { measureWorkload, selectEngine } from '../hermes/measureWorkload';
import { SAMPLE_RATE } from '../hermes/workload';

const BLOCK_SECONDS = QUANTUM_FRAME_COUNT / SAMPLE_RATE;
/** Many short runs, so that one of them has the core and its caches to itself. */
const AUDIO_SECONDS = 1;
const RUN_COUNT = 12;

const engine = selectEngine();

/** Prints the workload's cost, and returns it as a percentage of real time. */
function reportWorkload(title: string, moduleName: string, exportName: string): number {
  const cost = measureWorkload(engine, { moduleName, exportName }, AUDIO_SECONDS / BLOCK_SECONDS, RUN_COUNT);
  const percent = (100 * cost.secondsPerBlock) / BLOCK_SECONDS;
  const microseconds = (cost.secondsPerBlock * 1e6).toFixed(0).padStart(4);
  const setUpMs = (cost.setUpSeconds * 1000).toFixed(0);
  console.log(
    `${title.padEnd(28)}${microseconds} µs a block ${percent.toFixed(1).padStart(5)}%   set-up ${setUpMs} ms`,
  );
  return percent;
}

program
  .description(
    "Measures the CPU time of the phone's audio code on Hermes, without the native libraries that it calls. " +
      'HERMES_V1_PATH names a build of the engine that React Native ships; without it, Hermes 0.12 runs.',
  )
  .parse();

console.log(engine.title);
reportWorkload('8 voices', 'synth', 'createSynthWorkload');
const synthPercent = reportWorkload('8 voices, delay and reverb', 'synth', 'createSynthWithEffectsWorkload');
const receivePercent = reportWorkload('Receive', 'receive', 'createReceiveWorkload');
const base64Percent = reportWorkload('  of which base64', 'receive', 'createBase64Workload');
const recordPercent = reportWorkload('Record', 'record', 'createRecordWorkload');

const synthRealTimeFactor = Number((100 / synthPercent).toFixed(1));
const receiveAndRecordPercent = Number((receivePercent + recordPercent).toFixed(1));
printJsonLine({ synthRealTimeFactor, receiveAndRecordPercent, base64Percent });
