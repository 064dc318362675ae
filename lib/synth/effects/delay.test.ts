import { concatenateChunks, findOnsetIndex, generateSine, measureWindows } from '@/dev/testing/audioAnalysis';
import { PluginDriver } from '@/dev/testing/host/pluginDriver';
import { measureNoiseDb } from '@/dev/testing/host/spectralPurity';

import { DELAY_PLUGIN } from './delay';

const SAMPLE_RATE = 48_000;

function findSyncValue(label: string) {
  return DELAY_PLUGIN.parameters.sync.choices?.find((choice) => choice.label === label)?.value;
}

/** The low-pass spreads an echo but keeps its sum. */
function measureEchoGains(samples: Float32Array): number[] {
  return measureWindows(samples, 4800, (window) => Number(window.reduce((sum, sample) => sum + sample).toFixed(3)));
}

it('repeats after its time, each repeat scaled by the feedback', () => {
  const { left } = new PluginDriver(DELAY_PLUGIN, {
    mix: 100,
    time: 100,
    feedback: 50,
    pingPong: 0,
  }).renderImpulseResponse(0.4);
  expect(findOnsetIndex(left)).toBe(4800);
  expect(measureEchoGains(left)).toEqual([0, 1, 0.5, 0.25]);
});

it('alternates between the channels in ping-pong', () => {
  const { left, right } = new PluginDriver(DELAY_PLUGIN, { mix: 100, time: 100, feedback: 50 }).renderImpulseResponse(
    0.4,
  );
  expect(measureEchoGains(left)).toEqual([0, 1, 0, 0.25]);
  expect(measureEchoGains(right)).toEqual([0, 0, 0.5, 0]);
});

it.each([
  ['1/8 dotted', 150, 0.3],
  ['1/2', 20, 1.5],
])('syncs %s at %d beats per minute to %d s', (label, beatsPerMinute, expectedSeconds) => {
  const delay = new PluginDriver(DELAY_PLUGIN, { mix: 100, sync: findSyncValue(label) });
  delay.beatsPerMinute = beatsPerMinute;
  expect(findOnsetIndex(delay.renderImpulseResponse(expectedSeconds + 0.01).left)).toBe(expectedSeconds * SAMPLE_RATE);
});

it.each([{ time: 33 }, { mix: 100 }, { feedback: 90 }, { pingPong: 0 }, { tone: 500 }])(
  'changes to %j without a click',
  (values) => {
    const delay = new PluginDriver(DELAY_PLUGIN, { time: 21, feedback: 10 });
    const input = generateSine(220, SAMPLE_RATE, 19_200, 0.25);
    const earlierSamples = delay.processInput(input.subarray(0, 12_000)).left.subarray(-1000);
    Object.assign(delay.values, values);
    const laterSamples = delay.processInput(input.subarray(12_000)).left;
    expect(measureNoiseDb(concatenateChunks([earlierSamples, laterSamples]), SAMPLE_RATE, 1500)).toBeLessThan(-65);
  },
);
