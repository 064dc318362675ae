import { createRingBuffer } from '../dsp/ringBuffer';

/** Two Schroeder all-passes in series, which spread a transient into many echoes without changing its spectrum. */
export class Diffuser {
  private readonly history1: Float32Array;
  private readonly history2: Float32Array;
  private position = 0;

  constructor(
    private readonly delayFrames1: number,
    private readonly delayFrames2: number,
    private readonly gain: number,
  ) {
    this.history1 = createRingBuffer(Math.max(delayFrames1, delayFrames2));
    this.history2 = createRingBuffer(this.history1.length);
  }

  processBlock(samples: Float32Array, frameCount: number): void {
    const { history1, history2, delayFrames1, delayFrames2, gain } = this;
    const mask = history1.length - 1;
    let { position } = this;
    for (let frame = 0; frame < frameCount; frame++) {
      const delayed1 = history1[(position - delayFrames1) & mask];
      const delayed2 = history2[(position - delayFrames2) & mask];
      const node1 = samples[frame] - gain * delayed1;
      const node2 = delayed1 + gain * (node1 - delayed2);
      history1[position] = node1;
      history2[position] = node2;
      samples[frame] = delayed2 + gain * node2;
      position = (position + 1) & mask;
    }
    this.position = position;
  }
}
