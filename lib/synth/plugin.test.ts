import fc from 'fast-check';

import { generateSine, measurePeak } from '@/dev/testing/audioAnalysis';
import { PluginDriver } from '@/dev/testing/host/pluginDriver';

import { DELAY_PLUGIN } from './effects/delay';
import { REVERB_PLUGIN } from './effects/reverb';
import { SYNTH_PLUGIN } from './instrument/synth';
import type { Plugin } from './plugin';

describe.each<[string, Plugin]>([
  ['the synth', SYNTH_PLUGIN],
  ['the delay', DELAY_PLUGIN],
  ['the reverb', REVERB_PLUGIN],
])('%s', (_, plugin) => {
  it('has only preset values that are within their ranges', () => {
    const outOfRangeIds = plugin.presets.flatMap(({ values }) =>
      Object.entries(values).filter(
        ([id, value = NaN]) => !(value >= plugin.parameters[id].min && value <= plugin.parameters[id].max),
      ),
    );
    expect(outOfRangeIds).toEqual([]);
  });

  it('stays below full scale while every parameter jumps between its extremes, at any sample rate', () => {
    const extremeValues = fc.record(
      Object.fromEntries(
        Object.entries(plugin.parameters).map(([id, { min, max }]) => [id, fc.constantFrom(min, max)]),
      ),
    );
    const step = fc.tuple(extremeValues, fc.array(fc.nat(127), { maxLength: 20 }), fc.integer({ min: 1, max: 2000 }));
    const property = fc.property(fc.constantFrom(8000, 44_100, 384_000), fc.array(step), (sampleRate, steps) => {
      const driver = new PluginDriver(plugin, {}, sampleRate);
      for (const [values, notes, frameCount] of steps) {
        Object.assign(driver.values, values);
        driver.pressKeys(notes, 127);
        expect(measurePeak(driver.processInput(generateSine(330, sampleRate, frameCount, 0.1)).left)).toBeLessThan(1);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
