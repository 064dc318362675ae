import {
  concatenateChunks,
  convertToDecibels,
  measurePeak,
  measureRms,
  measureWindows,
} from '@/dev/testing/audioAnalysis';
import { PluginDriver } from '@/dev/testing/host/pluginDriver';
import { measureAliasingDb, measureNoiseDb } from '@/dev/testing/host/spectralPurity';

import { DELAY_PLUGIN } from '../effects/delay';
import { REVERB_PLUGIN } from '../effects/reverb';
import type { SynthParameterId } from './parameters';
import { SYNTH_PLUGIN } from './synth';
import { WAVEFORMS } from './wavetables';

const SAMPLE_RATE = 48_000;
const SINE = WAVEFORMS.indexOf('Sine');
const OPEN_FILTER_VALUES = { cutoff: 20_000, resonance: 0, filterEnvelope: 0, oscMix: 0, sustain: 100 };
const SINE_VALUES = { ...OPEN_FILTER_VALUES, osc1Waveform: SINE, osc2Waveform: SINE };
/** Above every sine that these tests play. */
const NOISE_FREQUENCY_HZ = 1500;
/** Without fades and smoothing, a stolen voice or a jump of a gain or the cutoff measures -51 to -41 dBFS. */
const MAX_NOISE_DB = -60;
const FULL_CHORD = [36, 48, 55, 60, 64, 67, 72, 76];

it.each(WAVEFORMS)('keeps the aliasing of %s below -70 dB on every octave', (waveform) => {
  const aliasingLevels = [33, 47, 61, 75, 89, 103, 117, 127].map((note) => {
    const synth = new PluginDriver(
      SYNTH_PLUGIN,
      { ...OPEN_FILTER_VALUES, osc1Waveform: WAVEFORMS.indexOf(waveform) },
      44_100,
    );
    synth.pressKeys([note]);
    return measureAliasingDb(synth.renderSeconds(0.4).left.subarray(-16_384), 44_100, 440 * 2 ** ((note - 69) / 12));
  });
  expect(Math.max(...aliasingLevels)).toBeLessThan(-70);
});

it('mutes an oscillator that is tuned above the Nyquist frequency', () => {
  const synth = new PluginDriver(SYNTH_PLUGIN, { ...OPEN_FILTER_VALUES, oscMix: 100, osc2Pitch: 36 });
  synth.pressKeys([127]);
  expect(measurePeak(synth.renderSeconds(0.05).left)).toBe(0);
});

it.each<[SynthParameterId, number, number]>([
  ['cutoff', 200, 2000],
  ['resonance', 0, 80],
  ['filterEnvelope', -2, 1],
  ['oscMix', 0, 100],
  ['detune', 0, 50],
  ['sustain', 0, 100],
  ['chorus', 0, 100],
  ['level', -24, 0],
])('has no zipper noise when %s jumps between %d and %d at 60 Hz', (id, startValue, endValue) => {
  const synth = new PluginDriver(SYNTH_PLUGIN, {
    ...SINE_VALUES,
    cutoff: 1500,
    oscMix: 30,
    osc2Pitch: 7,
    [id]: startValue,
  });
  synth.pressKeys([60]);
  synth.renderSeconds(0.05);
  const chunks = Array.from({ length: 10 }, (_, step) => {
    synth.values[id] = step % 2 === 0 ? endValue : startValue;
    return synth.renderSeconds(1 / 60).left;
  });
  expect(measureNoiseDb(concatenateChunks(chunks), SAMPLE_RATE, NOISE_FREQUENCY_HZ)).toBeLessThan(MAX_NOISE_DB);
});

it('steals voices without a click', () => {
  const synth = new PluginDriver(SYNTH_PLUGIN, { ...SINE_VALUES, attack: 10, level: -6 });
  const chunks = Array.from({ length: 24 }, (_, index) => {
    synth.pressKeys([45 + index]);
    return synth.renderSeconds(0.015).left;
  });
  expect(measureNoiseDb(concatenateChunks(chunks), SAMPLE_RATE, NOISE_FREQUENCY_HZ)).toBeLessThan(MAX_NOISE_DB);
});

describe.each(SYNTH_PLUGIN.presets)('the preset $name', ({ values }) => {
  it('plays middle C between -26 and -15 dBFS', () => {
    const synth = new PluginDriver(SYNTH_PLUGIN, values);
    synth.pressKeys([60]);
    const loudnessDb = convertToDecibels(Math.max(...measureWindows(synth.renderSeconds(1).left, 9600, measureRms)));
    expect(loudnessDb).toBeGreaterThan(-26);
    expect(loudnessDb).toBeLessThan(-15);
  });

  it('does not clip eight notes at full velocity through both effects', () => {
    const synth = new PluginDriver(SYNTH_PLUGIN, values);
    synth.pressKeys(FULL_CHORD, 127);
    const delayed = new PluginDriver(DELAY_PLUGIN).processInput(synth.renderSeconds(0.8).left);
    expect(measurePeak(new PluginDriver(REVERB_PLUGIN).processInput(delayed.left).left)).toBeLessThan(1);
  });
});
