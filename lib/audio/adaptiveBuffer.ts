import { QUANTUM_FRAME_COUNT } from './stereoSamples';
import { ThreadStallDetector } from './threadStallDetector';

/** Measurements are grouped into intervals this long, so that one stall falls into one interval. */
const INTERVAL_SECONDS = 0.25;
/** A stall of the link is forgotten after this time. */
const HISTORY_SECONDS = 25;
/** A stall of this device's own thread, as from a change of screen, predicts little, and is forgotten sooner. */
const THREAD_STALL_HISTORY_SECONDS = 6;
/** The share of the measured quanta that the buffer may be too small for. */
const LATE_FRACTION = 0.001;
/** The history holds only a few of a link's worst delays, so the next one may be somewhat longer. */
const HEADROOM_FACTOR = 1.26;
/** A ping is a median, and does not include rendering. */
const PING_FACTOR = 1.2;
/** Added to the ping until the link has been measured. */
const STARTUP_MARGIN_SECONDS = 0.025;
/** Plugins and code that run for the first time are slow, which says nothing about the link. */
const STARTUP_SECONDS = 1;
/** The buffer does not shrink before it has this much history. */
const HOLD_SECONDS = 4;
const MAX_LEAD_SECONDS = 0.5;
/** A settled lead stays until the link needs less than this share of it, so that the note delay is steady. */
const SHRINK_THRESHOLD = 0.9;
/** The share of the excess that each interval removes. Shrinking shifts note timing, which silence hides. */
const SHRINK_FRACTION = { silent: 0.5, sounding: 0.1 };

interface Interval {
  startFrame: number;
  /** The number of quanta by the lead, in quanta, that each needed. The last element is never 0. */
  histogram: number[];
  isSilent: boolean;
  hasThreadStall: boolean;
}

/** Chooses the lead: the number of frames by which audio is requested ahead of the output's clock. */
export class AdaptiveBuffer {
  private intervals: Interval[] = [];
  private interval = createInterval(0);
  private startFrame = 0;
  private leadQuantumCount = 1;
  private minQuantumCount = 1;
  private isSettled = false;
  private fixedQuantumCount: number | undefined;
  private threadStalls: ThreadStallDetector;
  private readonly maxQuantumCount: number;

  constructor(private readonly sampleRate: number) {
    this.maxQuantumCount = this.countQuanta(MAX_LEAD_SECONDS);
    this.threadStalls = new ThreadStallDetector(sampleRate, 0);
  }

  /** Always a multiple of QUANTUM_FRAME_COUNT. */
  getLeadFrameCount(): number {
    return Math.max(this.minQuantumCount, this.fixedQuantumCount ?? this.leadQuantumCount) * QUANTUM_FRAME_COUNT;
  }

  /** Sets the lower bound of the lead, below which every block would be late. */
  setPing(pingMs: number): void {
    const quantumCount = this.countQuanta((PING_FACTOR * pingMs) / 1000);
    this.minQuantumCount = Math.min(Math.max(1, quantumCount), this.maxQuantumCount);
  }

  /** Undefined makes the lead follow the measurements. */
  setFixedFrameCount(frameCount: number | undefined): void {
    this.fixedQuantumCount = frameCount === undefined ? undefined : Math.ceil(frameCount / QUANTUM_FRAME_COUNT);
  }

  /** Forgets the measurements, as is needed on another link. */
  reset(currentFrame: number): void {
    this.intervals = [];
    this.interval = createInterval(currentFrame);
    this.startFrame = currentFrame;
    this.threadStalls = new ThreadStallDetector(this.sampleRate, currentFrame);
    this.isSettled = false;
    this.leadQuantumCount = this.minQuantumCount + this.countQuanta(STARTUP_MARGIN_SECONDS);
  }

  /** Call it on each of the output's wake-ups. */
  addWakeUp(currentFrame: number): void {
    this.threadStalls.addWakeUp(currentFrame);
  }

  /** Records a block that arrived at `currentFrame`, and whose first frame needed a lead of `neededFrameCount`. */
  addMeasurement(currentFrame: number, neededFrameCount: number, frameCount: number, isSilent: boolean): void {
    const isLate = neededFrameCount > this.getLeadFrameCount();
    // An interval runs longer while blocks are late, or the burst after one stall would count as two stalls.
    const intervalFrameCount = (isLate ? 2 : 1) * INTERVAL_SECONDS * this.sampleRate;
    if (currentFrame - this.interval.startFrame >= intervalFrameCount) {
      this.finishInterval(currentFrame);
    }

    this.addWakeUp(currentFrame);
    const isDelayedByThread = currentFrame - neededFrameCount <= this.threadStalls.stallEndFrame;
    if (isDelayedByThread && isSilent) {
      // Nobody heard this delay, and it says nothing about the link.
      return;
    }
    this.interval.hasThreadStall ||= isDelayedByThread;
    this.interval.isSilent &&= isSilent;

    const { histogram } = this.interval;
    for (let offset = 0; offset < frameCount; offset += QUANTUM_FRAME_COUNT) {
      const neededQuantumCount = Math.ceil((neededFrameCount - offset) / QUANTUM_FRAME_COUNT);
      const index = Math.min(Math.max(0, neededQuantumCount), this.maxQuantumCount);
      while (histogram.length <= index) {
        histogram.push(0);
      }
      histogram[index]++;
    }
  }

  private finishInterval(currentFrame: number): void {
    const elapsedSeconds = (currentFrame - this.startFrame) / this.sampleRate;
    const isHolding = elapsedSeconds < STARTUP_SECONDS + HOLD_SECONDS;
    const historySeconds = isHolding ? Infinity : Math.min(HISTORY_SECONDS, elapsedSeconds - STARTUP_SECONDS);
    this.intervals = [...this.intervals, this.interval].filter(({ startFrame, hasThreadStall }) => {
      const ageSeconds = (currentFrame - startFrame) / this.sampleRate;
      return ageSeconds <= historySeconds && !(hasThreadStall && ageSeconds > THREAD_STALL_HISTORY_SECONDS);
    });

    const tail = findDelayTail(this.intervals);
    const target = Math.min(Math.max(Math.ceil(tail), Math.floor(HEADROOM_FACTOR * tail)), this.maxQuantumCount);
    if (target >= this.leadQuantumCount) {
      this.leadQuantumCount = target;
      this.isSettled = !isHolding;
    } else if (!isHolding && (!this.isSettled || target < SHRINK_THRESHOLD * this.leadQuantumCount)) {
      this.isSettled = false;
      const fraction = this.interval.isSilent ? SHRINK_FRACTION.silent : SHRINK_FRACTION.sounding;
      this.leadQuantumCount -= Math.ceil(fraction * (this.leadQuantumCount - target));
    }
    this.interval = createInterval(currentFrame);
  }

  private countQuanta(seconds: number): number {
    return Math.floor((seconds * this.sampleRate) / QUANTUM_FRAME_COUNT);
  }
}

function createInterval(startFrame: number): Interval {
  return { startFrame, histogram: [], isSilent: true, hasThreadStall: false };
}

/** Returns the lead in quanta that all but LATE_FRACTION of the quanta needed, leaving out the worst interval. */
function findDelayTail(intervals: Interval[]): number {
  const histograms = intervals.map(({ histogram }) => histogram).sort((first, second) => second.length - first.length);
  const recurringHistograms = histograms.slice(1);
  const totals = new Array<number>(recurringHistograms[0]?.length ?? 0).fill(0);
  for (const histogram of recurringHistograms) {
    for (let index = 0; index < histogram.length; index++) {
      totals[index] += histogram[index];
    }
  }

  let allowedLateCount = LATE_FRACTION * totals.reduce((sum, count) => sum + count, 0);
  for (let index = totals.length - 1; index > 0; index--) {
    allowedLateCount -= totals[index];
    if (allowedLateCount < 0) {
      // Without interpolation, one more late quantum could move the lead by two quanta.
      return index - 1 - allowedLateCount / totals[index];
    }
  }
  return 0;
}
