import { Smoother } from '../dsp/smoother';

/** The filter oscillates at a feedback of 4. */
const MAX_FEEDBACK = 3.7;
/** Feedback lowers the pass band to 1 / (1 + feedback). Restoring only part of it leaves headroom for the peak. */
const PASS_BAND_COMPENSATION = 0.6;
const MAX_CUTOFF_CYCLES_PER_FRAME = 0.47;

/**
 * A resonant 24 dB per octave low-pass of four trapezoidal one-pole stages with zero-delay feedback. It is linear, so
 * it adds no aliasing, and it stays stable while the cutoff moves.
 */
export class LadderFilter {
  private state1 = 0;
  private state2 = 0;
  private state3 = 0;
  private state4 = 0;
  private stageGain: number | undefined;
  private readonly feedback: Smoother;

  constructor(private readonly sampleRate: number) {
    this.feedback = new Smoother(sampleRate);
  }

  resetState(): void {
    this.state1 = this.state2 = this.state3 = this.state4 = 0;
    this.stageGain = undefined;
    this.feedback.clearValue();
  }

  /** Filters in place, and reaches `cutoffHz` at the end of the block. `resonance` is in 0..1. */
  processBlock(samples: Float32Array, frameCount: number, cutoffHz: number, resonance: number): void {
    const warpedCutoff = Math.tan(Math.PI * Math.min(cutoffHz / this.sampleRate, MAX_CUTOFF_CYCLES_PER_FRAME));
    const endGain = warpedCutoff / (1 + warpedCutoff);
    let gain = this.stageGain ?? endGain;
    const gainStep = (endGain - gain) / frameCount;
    this.feedback.advanceTo(resonance * MAX_FEEDBACK, frameCount);
    const feedbackStep = this.feedback.step;
    let feedback = this.feedback.start;
    let { state1, state2, state3, state4 } = this;

    for (let frame = 0; frame < frameCount; frame++) {
      gain += gainStep;
      feedback += feedbackStep;
      const input = samples[frame];
      const squaredGain = gain * gain;
      const stateResponse = (1 - gain) * (((state1 * gain + state2) * gain + state3) * gain + state4);
      let signal =
        (input + feedback * (input * PASS_BAND_COMPENSATION - stateResponse)) /
        (1 + feedback * squaredGain * squaredGain);

      let change = (signal - state1) * gain;
      signal = state1 + change;
      state1 = signal + change;
      change = (signal - state2) * gain;
      signal = state2 + change;
      state2 = signal + change;
      change = (signal - state3) * gain;
      signal = state3 + change;
      state3 = signal + change;
      change = (signal - state4) * gain;
      signal = state4 + change;
      state4 = signal + change;
      samples[frame] = signal;
    }

    this.stageGain = endGain;
    this.state1 = state1;
    this.state2 = state2;
    this.state3 = state3;
    this.state4 = state4;
  }
}
