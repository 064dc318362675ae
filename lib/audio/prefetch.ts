import { clampValue } from '@lib/parameters/range';

/** The longest task that a prefetch covers, and so the longest delay of a note that is played during one. */
const TARGET_LEAD_SECONDS = 0.15;
/** Covers a press, or a sheet's animation and the renders that follow it. */
const HOLD_SECONDS = 0.5;
/** Frames of lead per frame played. The host then renders, and this device decodes, at three times real time. */
const RISE_RATE = 2;
/** Events keep at least half of their spacing meanwhile, so that no note ends at the frame at which it starts. */
const FALL_RATE = 0.5;
/** Notes this close form a phrase, and other events this close form a drag. Their timing outweighs a dropout. */
const SUSPENSION_SECONDS = { noteOn: 0.6, other: 0.1 };

/** The time from the start of a prefetch until it has reached its lead. */
export const PREFETCH_RISE_MS = (1000 * TARGET_LEAD_SECONDS) / RISE_RATE;

export type EventKind = keyof typeof SUSPENSION_SECONDS;

/** Extends the lead for a moment, so that the output has audio queued while a long JavaScript task runs. */
export class Prefetch {
  private extraFrameCount = 0;
  private previousFrame = 0;
  private holdEndFrame = -Infinity;
  private suspensionEndFrame = -Infinity;

  constructor(private readonly sampleRate: number) {}

  /** Starts or prolongs a prefetch. Returns false if a recent event prevents that. */
  start(currentFrame: number): boolean {
    if (currentFrame < this.suspensionEndFrame) {
      return false;
    }
    this.holdEndFrame = currentFrame + HOLD_SECONDS * this.sampleRate;
    return true;
  }

  /** An event ends the prefetch, and prevents another one for a while. */
  addEvent(currentFrame: number, kind: EventKind): void {
    const endFrame = currentFrame + SUSPENSION_SECONDS[kind] * this.sampleRate;
    this.suspensionEndFrame = Math.max(this.suspensionEndFrame, endFrame);
    this.holdEndFrame = -Infinity;
  }

  /** Returns the number of frames to add to the buffer's own `leadFrameCount`. Call it on each wake-up. */
  updateExtraFrameCount(currentFrame: number, leadFrameCount: number): number {
    const rate = currentFrame <= this.holdEndFrame ? RISE_RATE : -FALL_RATE;
    const range = { min: 0, max: Math.max(0, TARGET_LEAD_SECONDS * this.sampleRate - leadFrameCount) };
    this.extraFrameCount = clampValue(this.extraFrameCount + rate * (currentFrame - this.previousFrame), range);
    this.previousFrame = currentFrame;
    return this.extraFrameCount;
  }
}
