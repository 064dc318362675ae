import type { Preset } from '../plugin';
import type { SynthParameterId, SynthValues } from './parameters';
import { type Waveform, WAVEFORMS } from './wavetables';

type Section = Partial<SynthValues>;

function definePreset(name: string, ...sections: Section[]): Preset<SynthParameterId> {
  return { name, values: Object.assign({}, ...sections) };
}

function defineOscillators(first: Waveform, second: Waveform, tuning: Section): Section {
  return { osc1Waveform: WAVEFORMS.indexOf(first), osc2Waveform: WAVEFORMS.indexOf(second), ...tuning };
}

/** The first preset is the default sound. Each `level` matches the preset's loudness to it. */
export const SYNTH_PRESETS = [
  definePreset('Classic Poly'),
  definePreset(
    'Velvet Pad',
    defineOscillators('Saw', 'Saw', { detune: 14, oscMix: 45 }),
    { cutoff: 900, resonance: 15, filterEnvelope: 1.4 },
    { filterAttack: 1200, filterDecay: 5000, filterSustain: 55, filterRelease: 4000 },
    { attack: 450, decay: 3000, sustain: 90, release: 2200 },
    { chorus: 80, velocity: 25, level: 1 },
  ),
  definePreset(
    'Neon Pluck',
    defineOscillators('Saw', 'Square', { osc2Pitch: 12, detune: 9, oscMix: 35 }),
    { cutoff: 420, resonance: 30, filterEnvelope: 4.8, keyTracking: 70 },
    { filterAttack: 1, filterDecay: 950, filterSustain: 8, filterRelease: 950 },
    { attack: 1, decay: 1800, sustain: 0, release: 800 },
    { chorus: 45, velocity: 60, level: 5 },
  ),
  definePreset(
    'Round Bass',
    defineOscillators('Saw', 'Square', { osc2Pitch: -12, detune: 0, oscMix: 50 }),
    { cutoff: 380, resonance: 22, filterEnvelope: 3, keyTracking: 30 },
    { filterAttack: 1, filterDecay: 480, filterSustain: 18, filterRelease: 200 },
    { attack: 2, decay: 900, sustain: 80, release: 90 },
    { mono: 1, velocity: 35, level: 4 },
  ),
  definePreset(
    'Tine Keys',
    defineOscillators('Sine', 'Pulse', { osc2Pitch: 12, detune: 3, oscMix: 28 }),
    { cutoff: 800, resonance: 5, filterEnvelope: 2.8, keyTracking: 80 },
    { filterAttack: 1, filterDecay: 3000, filterSustain: 0, filterRelease: 500 },
    { attack: 2, decay: 6000, sustain: 0, release: 320 },
    { chorus: 40, velocity: 75, level: 3 },
  ),
  definePreset(
    'Sunset Brass',
    defineOscillators('Saw', 'Saw', { detune: 11, oscMix: 42 }),
    { cutoff: 600, resonance: 12, filterEnvelope: 3.4, keyTracking: 60 },
    { filterAttack: 70, filterDecay: 1500, filterSustain: 55, filterRelease: 500 },
    { attack: 22, decay: 1200, sustain: 85, release: 280 },
    { chorus: 30, vibratoDepth: 3, level: 2 },
  ),
  definePreset(
    'String Machine',
    defineOscillators('Saw', 'Saw', { osc2Pitch: 12, detune: 10, oscMix: 38 }),
    { cutoff: 5200, resonance: 0, filterEnvelope: 0, keyTracking: 35 },
    { attack: 240, sustain: 100, release: 1300 },
    { chorus: 100, vibratoDepth: 7, vibratoRate: 5.8, velocity: 20 },
  ),
  definePreset(
    'Silk Lead',
    defineOscillators('Saw', 'Square', { detune: 6, oscMix: 30 }),
    { cutoff: 1900, resonance: 35, filterEnvelope: 1.3, keyTracking: 70 },
    { filterAttack: 25, filterDecay: 1200, filterSustain: 45 },
    { attack: 8, sustain: 95, release: 220 },
    { mono: 1, glide: 130, vibratoDepth: 10, velocity: 30, level: 1 },
  ),
  definePreset(
    'Acid Line',
    defineOscillators('Saw', 'Square', { detune: 0, oscMix: 15 }),
    { cutoff: 420, resonance: 88, filterEnvelope: 3.4, keyTracking: 25 },
    { filterAttack: 1, filterDecay: 950, filterSustain: 5, filterRelease: 200 },
    { attack: 2, decay: 1500, sustain: 70, release: 50 },
    { mono: 1, glide: 90, velocity: 45, level: 1 },
  ),
  definePreset(
    'Glass Bells',
    defineOscillators('Sine', 'Triangle', { osc2Pitch: 31, detune: 7, oscMix: 35 }),
    { cutoff: 1500, resonance: 0, filterEnvelope: 3, keyTracking: 100 },
    { filterAttack: 1, filterDecay: 2600, filterSustain: 0, filterRelease: 2600 },
    { attack: 1, decay: 4200, sustain: 0, release: 3000 },
    { chorus: 35, velocity: 65, level: 2 },
  ),
  definePreset(
    'Pocket Arcade',
    defineOscillators('Pulse', 'Triangle', { osc2Pitch: -12, detune: 0, oscMix: 25 }),
    { cutoff: 14_000, resonance: 0, filterEnvelope: 0, keyTracking: 0 },
    { attack: 1, decay: 450, sustain: 60, release: 60 },
    { vibratoDepth: 14, vibratoRate: 6.5, velocity: 0, level: -2 },
  ),
  definePreset(
    'Aurora Sweep',
    defineOscillators('Saw', 'Pulse', { osc2Pitch: 7, detune: 2, oscMix: 38 }),
    { cutoff: 380, resonance: 68, filterEnvelope: 3.8, keyTracking: 60 },
    { filterAttack: 2600, filterDecay: 9000, filterSustain: 25, filterRelease: 6000 },
    { attack: 300, sustain: 100, release: 3200 },
    { chorus: 90, velocity: 20 },
  ),
];
