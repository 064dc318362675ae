import type { AdaptiveBuffer } from './adaptiveBuffer';
import type { RenderRequest } from './audioMessages';
import { type EventKind, Prefetch } from './prefetch';
import { RecentMaximum } from './recentMaximum';
import { QUANTUM_FRAME_COUNT } from './stereoSamples';

/** A request adds its length to the note delay, so it is at most this share of the lead. */
const REQUEST_SHARE_OF_LEAD = 1 / 5;
const MAX_REGULAR_REQUEST_FRAME_COUNT = 512;
/** Bounds the time for which one request occupies a phone host's JavaScript thread. */
const MAX_CATCH_UP_REQUEST_FRAME_COUNT = 2048;
/** Overdue audio is still requested up to this age, so that a recording keeps its timing through a stall. */
const MAX_BACKLOG_SECONDS = 1;
/** Holds enough wake-ups that one of them was prompt. */
const CLOCK_WINDOW_MS = 250;
/** No output consumes more at once. A clock that stands still for longer has stopped. */
const MAX_CLOCK_STEP_FRAME_COUNT = 2048;

interface PendingRequest {
  startFrame: number;
  leadFrameCount: number;
  isPrefetch: boolean;
}

interface SettledRequest {
  /** The lead with which the answer would have been just in time. */
  neededFrameCount: number;
  /** The answer may have waited behind the prefetch or its long task, so its delay says nothing about the link. */
  isPrefetch: boolean;
}

/** Decides when to send render requests and at which frame events apply. The timeline is the output's clock. */
export class RenderScheduler {
  private readonly pendingRequests: PendingRequest[] = [];
  /** The output's frame minus the system clock's time in frames. A late wake-up only makes it smaller. */
  private readonly clockOffset = new RecentMaximum(CLOCK_WINDOW_MS);
  private readonly prefetch: Prefetch;

  constructor(
    private readonly sampleRate: number,
    private readonly buffer: AdaptiveBuffer,
    private nextFrame: number,
  ) {
    this.prefetch = new Prefetch(sampleRate);
  }

  /** Returns false if a recent event prevents it. */
  startPrefetch(currentFrame: number): boolean {
    return this.prefetch.start(currentFrame);
  }

  /** Returns the next request that is due, if any. The caller sends it and calls again. */
  takeRequest(currentFrame: number, nowMs: number): RenderRequest | undefined {
    this.observeClock(currentFrame, nowMs);
    const leadFrameCount = this.buffer.getLeadFrameCount();
    const extraFrameCount = roundDownToQuantum(this.prefetch.updateExtraFrameCount(currentFrame, leadFrameCount));
    const dueFrame = currentFrame + leadFrameCount + extraFrameCount;
    const oldestFrame = currentFrame - roundDownToQuantum(MAX_BACKLOG_SECONDS * this.sampleRate);
    const isBacklogFull = this.pendingRequests.length > 0 && this.pendingRequests[0].startFrame < oldestFrame;
    if (this.nextFrame > dueFrame || isBacklogFull) {
      return undefined;
    }

    const startFrame = Math.max(this.nextFrame, oldestFrame);
    const isPrefetch = extraFrameCount > 0;
    // The answer to one large request would take longer than the queued audio lasts.
    const maxFrameCount =
      isPrefetch && startFrame >= currentFrame
        ? getRequestFrameCount(startFrame - currentFrame)
        : MAX_CATCH_UP_REQUEST_FRAME_COUNT;
    const frameCount = Math.min(dueFrame + getRequestFrameCount(leadFrameCount) - startFrame, maxFrameCount);
    this.nextFrame = startFrame + frameCount;
    this.pendingRequests.push({ startFrame, leadFrameCount, isPrefetch });
    return { startFrame, frameCount };
  }

  /** Returns undefined if nothing requested the answer. */
  settleRequest(startFrame: number, currentFrame: number): SettledRequest | undefined {
    const index = this.pendingRequests.findIndex((request) => request.startFrame === startFrame);
    if (index === -1) {
      return undefined;
    }
    const { leadFrameCount, isPrefetch } = this.pendingRequests[index];
    this.pendingRequests.splice(0, index + 1);
    return { neededFrameCount: currentFrame - startFrame + leadFrameCount, isPrefetch };
  }

  /** Returns a frame that has not been requested. Outside a prefetch, it is due a constant time after `nowMs`. */
  scheduleEvent(currentFrame: number, nowMs: number, kind: EventKind): number {
    this.prefetch.addEvent(currentFrame, kind);
    this.observeClock(currentFrame, nowMs);
    const interpolatedFrame = Math.min(
      Math.floor(this.convertToFrames(nowMs) + this.clockOffset.getMaximum(nowMs)),
      currentFrame + MAX_CLOCK_STEP_FRAME_COUNT,
    );
    const leadFrameCount = this.buffer.getLeadFrameCount();
    const extraFrameCount = Math.floor(this.prefetch.updateExtraFrameCount(currentFrame, leadFrameCount));
    const delayFrameCount = leadFrameCount + extraFrameCount + getRequestFrameCount(leadFrameCount);
    return Math.max(this.nextFrame, interpolatedFrame + delayFrameCount);
  }

  private observeClock(currentFrame: number, nowMs: number): void {
    this.clockOffset.addValue(nowMs, currentFrame - this.convertToFrames(nowMs));
  }

  private convertToFrames(milliseconds: number): number {
    return (milliseconds * this.sampleRate) / 1000;
  }
}

function getRequestFrameCount(leadFrameCount: number): number {
  const frameCount = roundDownToQuantum(leadFrameCount * REQUEST_SHARE_OF_LEAD);
  return Math.min(Math.max(QUANTUM_FRAME_COUNT, frameCount), MAX_REGULAR_REQUEST_FRAME_COUNT);
}

function roundDownToQuantum(frameCount: number): number {
  return Math.floor(frameCount / QUANTUM_FRAME_COUNT) * QUANTUM_FRAME_COUNT;
}
