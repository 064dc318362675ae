import type { StereoSamples } from '@lib/audio/stereoSamples';

import { createRingBuffer } from '../dsp/ringBuffer';
import { Smoother } from '../dsp/smoother';

const CENTER_DELAY_SECONDS = 0.007;
/** With RATE_HZ, this detunes each copy by up to 13 cents. */
const SWEEP_SECONDS = 0.002;
const RATE_HZ = 0.6;

/** Makes a mono signal stereo, with two copies whose delays sweep in opposite directions. It never raises the peak. */
export class Chorus {
  private readonly history: Float32Array;
  private readonly wetGain: Smoother;
  private position = 0;
  private phase = 0;

  constructor(private readonly sampleRate: number) {
    this.history = createRingBuffer((CENTER_DELAY_SECONDS + SWEEP_SECONDS) * sampleRate + 2);
    this.wetGain = new Smoother(sampleRate);
  }

  /** Writes to `output` from `outputOffset`. `amount` is in 0..1. */
  renderBlock(
    input: Float32Array,
    output: StereoSamples,
    outputOffset: number,
    frameCount: number,
    amount: number,
  ): void {
    let sweep = this.getSweepFrames();
    this.phase = (this.phase + (RATE_HZ * frameCount) / this.sampleRate) % 1;
    const sweepStep = (this.getSweepFrames() - sweep) / frameCount;
    this.wetGain.advanceTo(amount / 2, frameCount);

    const { history } = this;
    const { left, right } = output;
    const mask = history.length - 1;
    // Adding the length keeps read positions positive, so that truncation rounds them down.
    const readOffset = history.length - CENTER_DELAY_SECONDS * this.sampleRate;
    const wetGainStep = this.wetGain.step;
    let wetGain = this.wetGain.start;
    let { position } = this;
    for (let frame = 0; frame < frameCount; frame++) {
      const dry = input[frame];
      history[position] = dry;
      sweep += sweepStep;
      wetGain += wetGainStep;
      left[outputOffset + frame] =
        dry + wetGain * (interpolateSample(history, position + readOffset + sweep, mask) - dry);
      right[outputOffset + frame] =
        dry + wetGain * (interpolateSample(history, position + readOffset - sweep, mask) - dry);
      position = (position + 1) & mask;
    }
    this.position = position;
  }

  private getSweepFrames(): number {
    return SWEEP_SECONDS * this.sampleRate * Math.sin(2 * Math.PI * this.phase);
  }
}

function interpolateSample(history: Float32Array, position: number, mask: number): number {
  const index = position | 0;
  const sample = history[index & mask];
  return sample + (position - index) * (history[(index + 1) & mask] - sample);
}
