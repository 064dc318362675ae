/** Long enough to hide the steps of a dragged knob, and short enough to follow a 10 Hz LFO. */
const TIME_CONSTANT_SECONDS = 0.008;
/** At this distance the value takes its target, so that a settled gain of 0 or 1 is exact. */
const SETTLING_DISTANCE = 1e-6;

/** Moves a control value exponentially to its target, one block at a time. A new smoother starts at its first target. */
export class Smoother {
  /** The value at the start of the latest block. */
  start = 0;
  /** The change per frame that leads from `start` to `end`. */
  step = 0;
  end = 0;
  private hasValue = false;
  private readonly timeConstantFrames: number;

  constructor(sampleRate: number) {
    this.timeConstantFrames = TIME_CONSTANT_SECONDS * sampleRate;
  }

  /** Makes the next block start at its target. */
  clearValue(): void {
    this.hasValue = false;
  }

  /** Returns the value at the end of the block. */
  advanceTo(target: number, frameCount: number): number {
    const start = this.hasValue ? this.end : target;
    const distance = start - target;
    const isSettled = distance < SETTLING_DISTANCE && distance > -SETTLING_DISTANCE;
    const end = isSettled ? target : target + distance * Math.exp(-frameCount / this.timeConstantFrames);
    this.hasValue = true;
    this.start = start;
    this.step = (end - start) / frameCount;
    this.end = end;
    return end;
  }
}
