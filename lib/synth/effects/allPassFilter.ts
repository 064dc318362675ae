/** A Schroeder all-pass, which spreads a transient into a series of echoes without changing its spectrum. */
export class AllPassFilter {
  private readonly history: Float32Array;
  private position = 0;

  constructor(
    delayFrames: number,
    private readonly gain: number,
  ) {
    this.history = new Float32Array(delayFrames);
  }

  processBlock(samples: Float32Array, frameCount: number): void {
    const { history, gain } = this;
    const { length } = history;
    let { position } = this;
    for (let frame = 0; frame < frameCount; frame++) {
      const delayed = history[position];
      const node = samples[frame] - gain * delayed;
      history[position] = node;
      samples[frame] = delayed + gain * node;
      position++;
      if (position >= length) {
        position = 0;
      }
    }
    this.position = position;
  }
}
