/** The median of the most recent samples. */
export class RollingMedian {
  private samples: number[] = [];

  constructor(private readonly windowSize: number) {}

  addSample(sample: number): void {
    this.samples = [...this.samples, sample].slice(-this.windowSize);
  }

  /** Returns the lower median of an even count, and undefined without samples. */
  getMedian(): number | undefined {
    return [...this.samples].sort((first, second) => first - second)[(this.samples.length - 1) >> 1];
  }
}
