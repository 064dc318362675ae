import type { Ramp } from '../dsp/smoother';
import { Oscillator } from './oscillator';
import { PHASE_FRACTION_BITS, PHASE_RANGE } from './wavetables';

/** The filter oscillates at a feedback of 4. */
const MAX_FEEDBACK = 3.7;
/** Feedback lowers the pass band to 1 / (1 + feedback). Restoring only part of it leaves headroom for the peak. */
const PASS_BAND_COMPENSATION = 0.6;
const MAX_CUTOFF_CYCLES_PER_FRAME = 0.47;

/**
 * The audio-rate part of a voice: two oscillators, a filter and an amplifier. They share one loop, because Hermes
 * interprets it, and passing a sample through a buffer costs as much as about ten multiplications.
 *
 * The filter is a resonant 24 dB per octave ladder of four trapezoidal one-pole stages with zero-delay feedback. It is
 * linear, so it adds no aliasing, and its output stays continuous when the cutoff moves.
 */
export class SignalPath {
  readonly oscillator1: Oscillator;
  readonly oscillator2: Oscillator;
  private state1 = 0;
  private state2 = 0;
  private state3 = 0;
  private state4 = 0;
  private stageGain = 0;
  private inputGain = 0;
  private stateGain = 0;

  constructor(private readonly sampleRate: number) {
    this.oscillator1 = new Oscillator(sampleRate);
    this.oscillator2 = new Oscillator(sampleRate);
  }

  /** Starts both oscillators in phase, so that every note has the same attack. */
  resetState(): void {
    this.oscillator1.resetState();
    this.oscillator2.resetState();
    this.state1 = this.state2 = this.state3 = this.state4 = 0;
  }

  /** `resonance` is in 0..1. */
  setFilter(cutoffHz: number, resonance: number): void {
    const warpedCutoff = Math.tan(Math.PI * Math.min(cutoffHz / this.sampleRate, MAX_CUTOFF_CYCLES_PER_FRAME));
    const stageGain = warpedCutoff / (1 + warpedCutoff);
    const feedback = resonance * MAX_FEEDBACK;
    const loopGain = 1 + feedback * stageGain * stageGain * stageGain * stageGain;
    this.stageGain = stageGain;
    this.inputGain = (1 + feedback * PASS_BAND_COMPENSATION) / loopGain;
    this.stateGain = (feedback * (1 - stageGain)) / loopGain;
  }

  /** Adds to `output`. `balance` is 0 for only the first oscillator and 1 for only the second. */
  addBlock(output: Float32Array, frameCount: number, balanceRamp: Ramp, gainRamp: Ramp): void {
    const { oscillator1, oscillator2, stageGain, inputGain, stateGain } = this;
    const { samples: samples1, slopes: slopes1 } = oscillator1.wavetable;
    const { samples: samples2, slopes: slopes2 } = oscillator2.wavetable;
    const increment1 = oscillator1.increment;
    const increment2 = oscillator2.increment;
    const balanceStep = balanceRamp.step;
    const gainStep = gainRamp.step;
    const phaseMask = PHASE_RANGE - 1;
    const fractionMask = (1 << PHASE_FRACTION_BITS) - 1;
    let balance = balanceRamp.start;
    let gain = gainRamp.start;
    let phase1 = oscillator1.phase;
    let phase2 = oscillator2.phase;
    let { state1, state2, state3, state4 } = this;

    for (let frame = 0; frame < frameCount; frame++) {
      const index1 = phase1 >> PHASE_FRACTION_BITS;
      const index2 = phase2 >> PHASE_FRACTION_BITS;
      const sample1 = samples1[index1] + (phase1 & fractionMask) * slopes1[index1];
      const sample2 = samples2[index2] + (phase2 & fractionMask) * slopes2[index2];

      let signal =
        inputGain * (sample1 + balance * (sample2 - sample1)) -
        stateGain * (((state1 * stageGain + state2) * stageGain + state3) * stageGain + state4);
      let change = (signal - state1) * stageGain;
      signal = state1 + change;
      state1 = signal + change;
      change = (signal - state2) * stageGain;
      signal = state2 + change;
      state2 = signal + change;
      change = (signal - state3) * stageGain;
      signal = state3 + change;
      state3 = signal + change;
      change = (signal - state4) * stageGain;
      signal = state4 + change;
      state4 = signal + change;

      output[frame] += gain * signal;
      phase1 = (phase1 + increment1) & phaseMask;
      phase2 = (phase2 + increment2) & phaseMask;
      balance += balanceStep;
      gain += gainStep;
    }

    oscillator1.phase = phase1;
    oscillator2.phase = phase2;
    this.state1 = state1;
    this.state2 = state2;
    this.state3 = state3;
    this.state4 = state4;
  }
}
