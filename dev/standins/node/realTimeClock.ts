import { Worker } from 'node:worker_threads';

/** Node's timers are up to a millisecond late. Like a sound card's thread, this one wakes within microseconds. */
const TICKER_SOURCE = `
  const { parentPort, workerData: { startNs, periodMs } } = require('node:worker_threads');
  const neverSignaled = new Int32Array(new SharedArrayBuffer(4));
  const getElapsedMs = () => Number(process.hrtime.bigint() - startNs) / 1e6;
  for (;;) {
    const dueMs = Math.ceil(getElapsedMs() / periodMs) * periodMs;
    Atomics.wait(neverSignaled, 0, 0, dueMs - getElapsedMs());
    parentPort.postMessage(getElapsedMs() - dueMs);
  }
`;

/** The clock of a sound card that takes `periodFrameCount` frames at the moment when the first of them is due. */
export class RealTimeClock {
  private readonly startMs = performance.now();
  private readonly ticker: Worker;

  constructor(
    readonly sampleRate: number = 48_000,
    private readonly periodFrameCount: number = 128,
  ) {
    const workerData = { startNs: process.hrtime.bigint(), periodMs: (1000 * periodFrameCount) / sampleRate };
    this.ticker = new Worker(TICKER_SOURCE, { eval: true, execArgv: [], workerData }).setMaxListeners(Infinity);
  }

  getCurrentFrame(): number {
    const elapsedFrameCount = ((performance.now() - this.startMs) * this.sampleRate) / 1000;
    return (Math.floor(elapsedFrameCount / this.periodFrameCount) + 1) * this.periodFrameCount;
  }

  /** Returns the `performance.now()` time at which `frame` is due at the output. */
  getDueTimeMs(frame: number): number {
    return this.startMs + (1000 * frame) / this.sampleRate;
  }

  /** `latenessMs` is how late the ticker's own thread woke, which only the machine can cause. */
  addPeriodListener(listener: (latenessMs: number) => void): void {
    this.ticker.on('message', listener);
  }

  async close(): Promise<void> {
    await this.ticker.terminate();
  }
}
