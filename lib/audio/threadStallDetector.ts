import { RecentMaximum } from './recentMaximum';

/** Shorter delays, such as those of a key press or a garbage collection, are part of playing. */
const MIN_STALL_SECONDS = 0.015;
const STEP_WINDOW_SECONDS = 5;
/** Rendering a stall's backlog delays new requests for up to this share of the stall's length. */
const CATCH_UP_FRACTION = 0.5;

/** Finds the times at which this device's JavaScript thread was busy for long, from the gaps between its wake-ups. */
export class ThreadStallDetector {
  /** Requests that were due up to this frame were delayed by the latest stall. */
  stallEndFrame = -Infinity;
  /** The smallest recent step of the clock is the output's own buffer size. */
  private readonly negatedStep: RecentMaximum;

  constructor(
    private readonly sampleRate: number,
    private previousFrame: number,
  ) {
    this.negatedStep = new RecentMaximum(STEP_WINDOW_SECONDS * sampleRate);
  }

  addWakeUp(currentFrame: number): void {
    const stepFrameCount = currentFrame - this.previousFrame;
    if (stepFrameCount > 0) {
      this.previousFrame = currentFrame;
      this.negatedStep.addValue(currentFrame, -stepFrameCount);
      const minStepFrameCount = -this.negatedStep.getMaximum(currentFrame);
      if (stepFrameCount - minStepFrameCount > MIN_STALL_SECONDS * this.sampleRate) {
        this.stallEndFrame = currentFrame + CATCH_UP_FRACTION * stepFrameCount;
      }
    }
  }
}
