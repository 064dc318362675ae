import {
  ALL_NOTES_OFF_CONTROLLER,
  ALL_SOUND_OFF_CONTROLLER,
  CONTROL_CHANGE,
  createPitchBend,
  MOD_WHEEL_CONTROLLER,
  SUSTAIN_CONTROLLER,
} from '@lib/midi/messages';

import {
  computeSpectrum,
  measurePeak,
  measurePitch,
  measureRms,
  measureSpectralCentroid,
  measureWindows,
} from '@/dev/testing/audioAnalysis';
import { PluginDriver } from '@/dev/testing/host/pluginDriver';

import type { SynthValues } from './parameters';
import { SYNTH_PLUGIN } from './synth';
import { WAVEFORMS } from './wavetables';

const SAMPLE_RATE = 48_000;
const SINE_VALUES = { osc1Waveform: WAVEFORMS.indexOf('Sine'), oscMix: 0, filterEnvelope: 0, sustain: 100 };

function playNotes(notes: number[], values: Partial<SynthValues> = {}, velocity?: number) {
  const synth = new PluginDriver(SYNTH_PLUGIN, values);
  synth.pressKeys(notes, velocity);
  return synth;
}

/** Needs SINE_VALUES. */
function listSoundingNotes(synth: ReturnType<typeof playNotes>, candidates: number[]): number[] {
  synth.renderSeconds(0.1);
  const { binWidthHz, magnitudes } = computeSpectrum(synth.renderSeconds(0.2).left, SAMPLE_RATE);
  return candidates.filter((note) => magnitudes[Math.round((440 * 2 ** ((note - 69) / 12)) / binWidthHz)] > 0.005);
}

describe('pitch', () => {
  it.each([22_050, 44_100, 48_000, 96_000])('plays note 69 as 440 Hz at %d Hz', (sampleRate) => {
    const synth = new PluginDriver(SYNTH_PLUGIN, {}, sampleRate);
    synth.pressKeys([69]);
    expect(measurePitch(synth.renderSeconds(0.3).left, sampleRate)).toBeCloseTo(440, 0);
  });

  it('bends down by two semitones', () => {
    const synth = playNotes([71], SINE_VALUES);
    synth.sendMidi(createPitchBend(-1, 0));
    expect(measurePitch(synth.renderSeconds(0.2).left, SAMPLE_RATE)).toBeCloseTo(440, 1);
  });

  it('adds vibrato with the modulation wheel', () => {
    const synth = playNotes([69], SINE_VALUES);
    synth.sendMidi([CONTROL_CHANGE, MOD_WHEEL_CONTROLLER, 127]);
    const pitches = measureWindows(synth.renderSeconds(0.2).left, 600, (window) => measurePitch(window, SAMPLE_RATE));
    expect(Math.max(...pitches) - Math.min(...pitches)).toBeGreaterThan(20);
  });
});

describe('filter', () => {
  function measureGain(values: Partial<SynthValues>): number {
    const synth = playNotes([69], { ...SINE_VALUES, keyTracking: 0, resonance: 0, level: -24, ...values }, 127);
    return measurePeak(synth.renderSeconds(0.2).left.subarray(-1000));
  }

  it('is 12 dB down at its cutoff', () => {
    expect(measureGain({ cutoff: 440 }) / measureGain({ cutoff: 20_000 })).toBeCloseTo(0.25, 2);
  });

  it('resonates at its cutoff', () => {
    expect(measureGain({ cutoff: 440, resonance: 100 })).toBeGreaterThan(5 * measureGain({ cutoff: 20_000 }));
  });

  it('closes with its envelope', () => {
    const { left } = playNotes([48], { filterEnvelope: 4, filterDecay: 200, cutoff: 400 }).renderSeconds(0.4);
    expect(measureSpectralCentroid(left.subarray(0, 2048), SAMPLE_RATE)).toBeGreaterThan(
      2 * measureSpectralCentroid(left.subarray(-2048), SAMPLE_RATE),
    );
  });
});

describe('dynamics', () => {
  it('is louder at a higher velocity', () => {
    const [softRms, hardRms] = [30, 127].map((velocity) =>
      measureRms(playNotes([60], {}, velocity).renderSeconds(0.1).left),
    );
    expect(hardRms).toBeGreaterThan(2 * softRms);
  });

  it('is at half its level halfway through the attack', () => {
    const { left } = playNotes([81], { ...SINE_VALUES, attack: 200 }).renderSeconds(0.3);
    expect(measurePeak(left.subarray(0, 4800)) / measurePeak(left)).toBeCloseTo(0.5, 1);
  });

  it.each([
    ['a note-off', [0x80, 60, 0]],
    ['a note-on with velocity 0', [0x90, 60, 0]],
    ['all notes off', [CONTROL_CHANGE, ALL_NOTES_OFF_CONTROLLER, 0]],
    ['all sound off', [CONTROL_CHANGE, ALL_SOUND_OFF_CONTROLLER, 0]],
  ])('falls silent after %s, also if the key was struck twice', (_, message) => {
    const synth = playNotes([60, 60], { release: 50 });
    synth.renderSeconds(0.05);
    synth.sendMidi(message);
    expect(measurePeak(synth.renderSeconds(0.15).left.subarray(-128))).toBe(0);
  });

  it('keeps only the pressed keys when the pedal comes up', () => {
    const synth = playNotes([60, 67], { ...SINE_VALUES, release: 10 });
    synth.sendMidi([CONTROL_CHANGE, SUSTAIN_CONTROLLER, 127]);
    synth.releaseKeys([60]);
    expect(listSoundingNotes(synth, [60, 67])).toEqual([60, 67]);
    synth.sendMidi([CONTROL_CHANGE, SUSTAIN_CONTROLLER, 0]);
    expect(listSoundingNotes(synth, [60, 67])).toEqual([67]);
  });
});

describe('voices', () => {
  const NINE_NOTES = [60, 62, 64, 66, 68, 70, 72, 74, 76];

  it('steals the oldest of eight voices for a ninth note', () => {
    expect(listSoundingNotes(playNotes(NINE_NOTES, SINE_VALUES, 40), NINE_NOTES)).toEqual(NINE_NOTES.slice(1));
  });

  it('steals a released voice before a held one', () => {
    const synth = playNotes(NINE_NOTES.slice(0, 8), { ...SINE_VALUES, release: 10_000 }, 40);
    synth.renderSeconds(0.01);
    synth.releaseKeys([68]);
    synth.pressKeys([76], 40);
    expect(listSoundingNotes(synth, NINE_NOTES)).toEqual(NINE_NOTES.filter((note) => note !== 68));
  });

  it('plays the newest pressed key in mono', () => {
    const synth = playNotes([60, 64, 67], { ...SINE_VALUES, mono: 1 });
    expect(listSoundingNotes(synth, [60, 64, 67])).toEqual([67]);
    synth.releaseKeys([67]);
    expect(listSoundingNotes(synth, [60, 64, 67])).toEqual([64]);
  });

  it('leaves no note sounding when mono is switched on during a chord', () => {
    const synth = playNotes([60, 64, 67], { ...SINE_VALUES, release: 10 });
    synth.values.mono = 1;
    synth.releaseKeys([67, 60, 64]);
    expect(listSoundingNotes(synth, [60, 64, 67])).toEqual([]);
  });

  it('glides through the pitches between two notes', () => {
    const synth = playNotes([57, 69], { ...SINE_VALUES, mono: 1, glide: 300 });
    const pitchHz = measurePitch(synth.renderSeconds(0.05).left.subarray(-800), SAMPLE_RATE);
    expect(pitchHz).toBeGreaterThan(260);
    expect(pitchHz).toBeLessThan(380);
  });
});

it('is stereo only with chorus', () => {
  const [dryWidth, chorusWidth] = [0, 100].map((chorus) => {
    const { left, right } = playNotes([60], { chorus }).renderSeconds(0.2);
    return measureRms(left.map((sample, frame) => sample - right[frame]));
  });
  expect(dryWidth).toBe(0);
  expect(chorusWidth).toBeGreaterThan(0.02);
});
