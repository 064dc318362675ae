import type { StereoSamples } from '@lib/audio/stereoSamples';

import { createRingBuffer, writeRingBuffer } from '../dsp/ringBuffer';
import { Smoother } from '../dsp/smoother';
import { MAX_BLOCK_FRAME_COUNT } from '../plugin';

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
    this.history = createRingBuffer((CENTER_DELAY_SECONDS + SWEEP_SECONDS) * sampleRate + MAX_BLOCK_FRAME_COUNT + 1);
    this.wetGain = new Smoother(sampleRate);
  }

  /** Both channels of `block` hold the input. `amount` is in 0..1. */
  processBlock({ left, right }: StereoSamples, frameCount: number, amount: number): void {
    const { history, position, wetGain } = this;
    writeRingBuffer(history, position, left, frameCount);
    wetGain.advanceTo(amount / 2, frameCount);
    if (wetGain.start > 0 || wetGain.end > 0) {
      const startSweep = this.getSweepFrames();
      this.phase = (this.phase + (RATE_HZ * frameCount) / this.sampleRate) % 1;
      const endSweep = this.getSweepFrames();
      this.mixDelayedCopy(left, frameCount, startSweep, endSweep);
      this.mixDelayedCopy(right, frameCount, -startSweep, -endSweep);
    }
    this.position = (position + frameCount) % history.length;
  }

  private mixDelayedCopy(samples: Float32Array, frameCount: number, startSweep: number, endSweep: number): void {
    const { history } = this;
    const { start: gainStart, step: gainStep } = this.wetGain;
    const mask = history.length - 1;
    // Adding the length keeps the position positive, so that truncation rounds it down.
    const startPosition = this.position + history.length - CENTER_DELAY_SECONDS * this.sampleRate + startSweep;
    const positionStep = 1 + (endSweep - startSweep) / frameCount;
    for (let frame = 0; frame < frameCount; frame++) {
      const position = startPosition + positionStep * frame;
      const index = position | 0;
      const older = history[index & mask];
      const wet = older + (position - index) * (history[(index + 1) & mask] - older);
      const dry = samples[frame];
      samples[frame] = dry + (gainStart + gainStep * frame) * (wet - dry);
    }
  }

  private getSweepFrames(): number {
    return SWEEP_SECONDS * this.sampleRate * Math.sin(2 * Math.PI * this.phase);
  }
}
