/** Short enough that sound returns within a second of its link. TCP's own retransmissions back off for longer. */
const RECOVERY_INTERVAL_MS = 250;
/** Covers the 30 s for which a session reconnects. After that the regular pings find the device. */
const RECOVERY_DURATION_MS = 35_000;

/** Repeats an attempt at a high rate, for a limited time and only while it is needed. */
export class RecoveryTimer {
  private timer: ReturnType<typeof setInterval> | undefined;
  private endTime = 0;

  constructor(
    private readonly isNeeded: () => boolean,
    private readonly runAttempt: () => void,
  ) {}

  /** While the timer runs, this only extends it, so a connection that keeps closing causes no busy loop. */
  start(): void {
    this.endTime = performance.now() + RECOVERY_DURATION_MS;
    if (this.timer === undefined) {
      this.timer = setInterval(() => this.handleInterval(), RECOVERY_INTERVAL_MS);
      this.handleInterval();
    }
  }

  stop(): void {
    clearInterval(this.timer);
    this.timer = undefined;
  }

  private handleInterval(): void {
    if (this.isNeeded() && performance.now() < this.endTime) {
      this.runAttempt();
    } else {
      this.stop();
    }
  }
}
