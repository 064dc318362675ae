/** Tokens accrue at a constant rate up to `capacity`. The balance is negative after more were taken than it held. */
export class TokenBucket {
  private updateTime = performance.now();

  constructor(
    readonly tokensPerSecond: number,
    private readonly capacity: number,
    private balance = capacity,
  ) {}

  getBalance(): number {
    const now = performance.now();
    this.balance = Math.min(this.balance + ((now - this.updateTime) * this.tokensPerSecond) / 1000, this.capacity);
    this.updateTime = now;
    return this.balance;
  }

  takeTokens(tokenCount: number): void {
    this.balance = this.getBalance() - tokenCount;
  }

  /** Takes nothing and returns false if the balance is below `tokenCount`. */
  tryTakeTokens(tokenCount: number): boolean {
    const isAvailable = this.getBalance() >= tokenCount;
    if (isAvailable) {
      this.balance -= tokenCount;
    }
    return isAvailable;
  }
}
