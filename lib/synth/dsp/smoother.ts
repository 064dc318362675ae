/** Long enough to hide the steps of a dragged knob, and short enough to follow a 10 Hz LFO. */
const TIME_CONSTANT_SECONDS = 0.008;
/** At this distance the value takes its target, so that a settled gain of 0 or 1 is exact. */
const SETTLING_DISTANCE = 1e-6;

/** A value that changes linearly during a block. */
export interface Ramp {
  start: number;
  /** The change per frame. */
  step: number;
}

/** Moves a control value exponentially to its target, one block at a time. A new smoother starts at its first target. */
export class Smoother implements Ramp {
  start = 0;
  step = 0;
  end = 0;
  private hasValue = false;
  private readonly timeConstantFrames: number;

  constructor(sampleRate: number) {
    this.timeConstantFrames = TIME_CONSTANT_SECONDS * sampleRate;
  }

  advanceTo(target: number, frameCount: number): void {
    const start = this.hasValue ? this.end : target;
    const distance = start - target;
    const isSettled = distance < SETTLING_DISTANCE && distance > -SETTLING_DISTANCE;
    const end = isSettled ? target : target + distance * Math.exp(-frameCount / this.timeConstantFrames);
    this.hasValue = true;
    this.start = start;
    this.step = (end - start) / frameCount;
    this.end = end;
  }
}
