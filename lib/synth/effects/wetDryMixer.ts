import type { StereoSamples } from '@lib/audio/stereoSamples';

import { Smoother } from '../dsp/smoother';

/** An equal-power crossfade, which keeps the loudness constant because an echo is uncorrelated with its source. */
export class WetDryMixer {
  private readonly dryGain: Smoother;
  private readonly wetGain: Smoother;

  constructor(sampleRate: number) {
    this.dryGain = new Smoother(sampleRate);
    this.wetGain = new Smoother(sampleRate);
  }

  /** Mixes `wet` into `block`. `mix` is in 0..1. */
  mixBlock(block: StereoSamples, wet: StereoSamples, frameCount: number, mix: number): void {
    this.dryGain.advanceTo(Math.sqrt(1 - mix * mix), frameCount);
    this.wetGain.advanceTo(mix, frameCount);
    const { left, right } = block;
    const { left: wetLeft, right: wetRight } = wet;
    const dryStep = this.dryGain.step;
    const wetStep = this.wetGain.step;
    let dryGain = this.dryGain.start;
    let wetGain = this.wetGain.start;
    for (let frame = 0; frame < frameCount; frame++) {
      dryGain += dryStep;
      wetGain += wetStep;
      left[frame] = dryGain * left[frame] + wetGain * wetLeft[frame];
      right[frame] = dryGain * right[frame] + wetGain * wetRight[frame];
    }
  }
}
