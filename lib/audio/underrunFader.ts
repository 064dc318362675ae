import { applyGainRamp, type ScheduledSamples, sliceSamples, type StereoSamples } from './stereoSamples';

/** Long enough to prevent a click, and no longer than the shortest underrun. */
export const FADE_FRAME_COUNT = 128;
/** Tails are cached at this many levels per polarity. The step from a sample to its level is below -54 dBFS. */
const TAIL_LEVEL_COUNT = 256;

interface FadedWrite extends ScheduledSamples {
  /** The samples continue the previous write, and so replace its tail. */
  isContinuation: boolean;
  /** Plays after `samples`, and leads from their last value to 0. It is shared, so do not change it. */
  tail: StereoSamples;
}

const tailsByLevel = new Map<number, Float32Array>();

/**
 * Implements the timing and fade rules of `AudioOutputStream.writeSamples` for every output.
 *
 * An underrun is often caused by a busy JavaScript thread, which then cannot react to it. So each write carries its
 * own fade-out, which is heard only if the next write comes too late to replace it.
 */
export class UnderrunFader {
  private endFrame = -Infinity;
  private fadeInStartFrame = 0;

  /** Returns undefined if none of `samples` can still be played. */
  prepareWrite(currentFrame: number, startFrame: number, samples: StereoSamples): FadedWrite | undefined {
    const isContinuation = Math.max(currentFrame, startFrame) <= this.endFrame;
    const firstFrame = Math.max(currentFrame, startFrame, this.endFrame + (isContinuation ? 0 : FADE_FRAME_COUNT));
    const endFrame = startFrame + samples.left.length;
    if (firstFrame >= endFrame) {
      return undefined;
    }
    this.endFrame = endFrame;
    if (!isContinuation) {
      this.fadeInStartFrame = firstFrame;
    }

    const remainder = firstFrame === startFrame ? samples : sliceSamples(samples, firstFrame - startFrame);
    const startGain = (firstFrame - this.fadeInStartFrame) / FADE_FRAME_COUNT;
    const faded = startGain < 1 ? applyGainRamp(remainder, startGain, 1 / FADE_FRAME_COUNT) : remainder;
    const lastIndex = faded.left.length - 1;
    const tail = { left: getTail(faded.left[lastIndex]), right: getTail(faded.right[lastIndex]) };
    return { startFrame: firstFrame, samples: faded, isContinuation, tail };
  }
}

function getTail(lastSample: number): Float32Array {
  const level = Math.round(lastSample * TAIL_LEVEL_COUNT);
  let tail = tailsByLevel.get(level);
  if (tail === undefined) {
    const startValue = level / TAIL_LEVEL_COUNT;
    tail = new Float32Array(FADE_FRAME_COUNT).map((_, index) => startValue * (1 - (index + 1) / FADE_FRAME_COUNT));
    tailsByLevel.set(level, tail);
  }
  return tail;
}
