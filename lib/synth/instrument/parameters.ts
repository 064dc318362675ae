import {
  defineChoice,
  defineInteger,
  defineLinear,
  defineLogarithmic,
  definePercentage,
  defineToggle,
} from '../parameterDefinitions';
import type { ParameterDefinition, ParameterValues } from '../plugin';
import { WAVEFORMS } from './wavetables';

function defineAttack(name: string, defaultValue: number): ParameterDefinition {
  return defineLogarithmic(name, { unit: 'ms', min: 1, max: 5000, defaultValue });
}

function defineDecay(name: string, defaultValue: number): ParameterDefinition {
  return defineLogarithmic(name, { unit: 'ms', min: 10, max: 10_000, defaultValue });
}

export const SYNTH_PARAMETERS = {
  cutoff: defineLogarithmic('Cutoff', { unit: 'Hz', min: 20, max: 20_000, defaultValue: 1800 }),
  resonance: definePercentage('Resonance', 20),
  filterEnvelope: defineLinear('Filter Env', { unit: 'oct', min: -6, max: 6, defaultValue: 2 }),
  keyTracking: definePercentage('Key Tracking', 50),
  attack: defineAttack('Attack', 3),
  decay: defineDecay('Decay', 1200),
  sustain: definePercentage('Sustain', 75),
  release: defineDecay('Release', 300),
  filterAttack: defineAttack('Filter Attack', 2),
  filterDecay: defineDecay('Filter Decay', 900),
  filterSustain: definePercentage('Filter Sustain', 20),
  filterRelease: defineDecay('Filter Release', 600),
  osc1Waveform: defineChoice('Osc 1 Wave', WAVEFORMS, 0),
  osc2Waveform: defineChoice('Osc 2 Wave', WAVEFORMS, 0),
  osc2Pitch: defineInteger('Osc 2 Pitch', { unit: 'st', min: -24, max: 36, defaultValue: 0 }),
  detune: defineLinear('Detune', { unit: 'ct', min: 0, max: 50, defaultValue: 8 }),
  oscMix: definePercentage('Osc Mix', 25),
  vibratoDepth: defineLinear('Vibrato', { unit: 'ct', min: 0, max: 100, defaultValue: 0 }),
  vibratoRate: defineLogarithmic('Vibrato Rate', { unit: 'Hz', min: 0.2, max: 12, defaultValue: 5.2 }),
  chorus: definePercentage('Chorus', 0),
  mono: defineToggle('Mono', false),
  glide: defineLogarithmic('Glide', { unit: 'ms', min: 0, max: 2000, defaultValue: 0 }),
  velocity: definePercentage('Velocity', 50),
  level: defineLinear('Level', { unit: 'dB', min: -24, max: 12, defaultValue: 0 }),
};

export type SynthParameterId = keyof typeof SYNTH_PARAMETERS;
export type SynthValues = Readonly<ParameterValues<SynthParameterId>>;
