import type { AdaptiveBuffer } from './adaptiveBuffer';
import { RecentMaximum } from './recentMaximum';
import { Resampler } from './resampler';
import { QUANTUM_FRAME_COUNT, type ScheduledSamples, sliceSamples, type StereoSamples } from './stereoSamples';

/** 1.7 cents: too little to hear, and ten times the drift between two crystal clocks. */
const MAX_SPEED_DEVIATION = 0.001;
/** The time constant of the correction. */
const CORRECTION_SECONDS = 10;
/** Holds enough blocks that one of them met no queue on its way. */
const EARLIEST_ARRIVAL_WINDOW_SECONDS = 2;
/** Covers the error that the correction needs in order to act, and the granularity of the output's clock. */
const MARGIN_FRAME_COUNT = 2 * QUANTUM_FRAME_COUNT;
/** With this much excess delay, as after a DAW rendered faster than real time, audio is dropped. */
const MAX_EXCESS_SECONDS = 0.5;

/** Places pushed blocks, which follow the sender's clock, on the output's clock. */
export class DriftCorrector {
  private readonly resampler: Resampler;
  /** A block's frame on the sender's clock minus its arrival on the output's clock. */
  private readonly earliness: RecentMaximum;
  private nextFrame = -Infinity;

  constructor(
    private readonly sampleRate: number,
    private readonly buffer: AdaptiveBuffer,
  ) {
    this.resampler = new Resampler(sampleRate, sampleRate);
    this.earliness = new RecentMaximum(EARLIEST_ARRIVAL_WINDOW_SECONDS * sampleRate);
  }

  scheduleBlock(
    currentFrame: number,
    senderFrame: number,
    samples: StereoSamples,
    isSilent: boolean,
  ): ScheduledSamples {
    this.earliness.addValue(currentFrame, senderFrame - currentFrame);
    const earliestArrivalFrame = senderFrame - this.earliness.getMaximum(currentFrame);
    this.buffer.addMeasurement(currentFrame, currentFrame - earliestArrivalFrame, samples.left.length, isSilent);

    const idealFrame = earliestArrivalFrame + this.buffer.getLeadFrameCount() + MARGIN_FRAME_COUNT;
    // Silence and underruns hide a jump, so the slow correction is needed only while sound goes on.
    if (isSilent || this.nextFrame < currentFrame) {
      this.nextFrame = Math.max(this.nextFrame, idealFrame);
    }
    if (this.nextFrame < currentFrame) {
      // The sender may have paused, in which case every later block is just as late.
      this.nextFrame = currentFrame + this.buffer.getLeadFrameCount();
    }

    const startFrame = this.nextFrame;
    const excessFrameCount = startFrame - Math.max(idealFrame, currentFrame);
    if (excessFrameCount > (isSilent ? samples.left.length : MAX_EXCESS_SECONDS * this.sampleRate)) {
      return { startFrame, samples: sliceSamples(samples, 0, 0) };
    }
    const deviation = excessFrameCount / (CORRECTION_SECONDS * this.sampleRate);
    const speed = 1 + Math.max(-MAX_SPEED_DEVIATION, Math.min(MAX_SPEED_DEVIATION, deviation));
    const resampled = this.resampler.process(samples, speed);
    this.nextFrame += resampled.left.length;
    return { startFrame, samples: resampled };
  }
}
