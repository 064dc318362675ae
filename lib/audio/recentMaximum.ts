/** The largest value of the last one to two windows, in constant time and memory. Times may have any one unit. */
export class RecentMaximum {
  private windowIndex = -Infinity;
  private currentMaximum = -Infinity;
  private previousMaximum = -Infinity;

  constructor(private readonly windowDuration: number) {}

  addValue(time: number, value: number): void {
    this.advanceWindow(time);
    if (value > this.currentMaximum) {
      this.currentMaximum = value;
    }
  }

  /** Returns -Infinity if there is no recent value. */
  getMaximum(time: number): number {
    this.advanceWindow(time);
    return Math.max(this.currentMaximum, this.previousMaximum);
  }

  private advanceWindow(time: number): void {
    const windowIndex = Math.floor(time / this.windowDuration);
    if (windowIndex > this.windowIndex) {
      this.previousMaximum = windowIndex === this.windowIndex + 1 ? this.currentMaximum : -Infinity;
      this.currentMaximum = -Infinity;
      this.windowIndex = windowIndex;
    }
  }
}
