import { createRingBuffer, readRingBuffer, writeRingBuffer } from '../dsp/ringBuffer';
import { MAX_BLOCK_FRAME_COUNT } from '../plugin';

const CROSSFADE_SECONDS = 0.05;

/**
 * A mono delay that crossfades to each new delay time, so that a change neither clicks nor bends the pitch. Each block
 * is read before it is written, so the delay is at least MAX_BLOCK_FRAME_COUNT.
 */
export class DelayLine {
  private readonly history: Float32Array;
  private position = 0;
  private delayFrames: number | undefined;
  private previousDelayFrames = 0;
  /** The share of the previous delay in the output. */
  private previousWeight = 0;

  constructor(
    maxDelayMs: number,
    private readonly sampleRate: number,
  ) {
    this.history = createRingBuffer(this.convertToFrames(maxDelayMs));
  }

  readBlock(output: Float32Array, frameCount: number, delayMs: number): void {
    const targetFrames = this.convertToFrames(delayMs);
    this.delayFrames ??= targetFrames;
    if (targetFrames !== this.delayFrames && this.previousWeight <= 0) {
      this.previousDelayFrames = this.delayFrames;
      this.previousWeight = 1;
      this.delayFrames = targetFrames;
    }

    const { history } = this;
    const mask = history.length - 1;
    readRingBuffer(history, (this.position - this.delayFrames) & mask, output, frameCount);

    const previousStart = this.position - this.previousDelayFrames;
    const weightStep = 1 / (CROSSFADE_SECONDS * this.sampleRate);
    let weight = this.previousWeight;
    for (let frame = 0; frame < frameCount && weight > 0; frame++) {
      output[frame] += weight * (history[(previousStart + frame) & mask] - output[frame]);
      weight -= weightStep;
    }
    this.previousWeight = weight;
  }

  writeBlock(input: Float32Array, frameCount: number): void {
    writeRingBuffer(this.history, this.position, input, frameCount);
    this.position = (this.position + frameCount) % this.history.length;
  }

  private convertToFrames(delayMs: number): number {
    return Math.max(Math.round((delayMs * this.sampleRate) / 1000), MAX_BLOCK_FRAME_COUNT);
  }
}
