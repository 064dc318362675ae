import { PeerError } from '@lib/network/peerError';

/** Lets a user exhaust two codes without waiting. */
const FREE_FAILURE_COUNT = 10;
/** Caps the delay at 256 s. */
const MAX_DELAY_EXPONENT = 8;
/** Exceeds the longest delay, so that pausing between guesses gains nothing. */
const FAILURE_DECAY_MS = 5 * 60_000;

/** Delays the pairing attempts of all callers together, because a caller chooses its own id and address. */
export class PairingBackoff {
  private failureCount = 0;
  private lastFailureTime = 0;
  private blockEndTime = 0;

  /** Throws `rate_limited` during a delay. */
  checkDelay(): void {
    const retryAfterSeconds = Math.ceil((this.blockEndTime - performance.now()) / 1000);
    if (retryAfterSeconds > 0) {
      const message = `Too many wrong codes. Try again in ${retryAfterSeconds} s.`;
      throw new PeerError('rate_limited', message, { retryAfterSeconds });
    }
  }

  /** Every attempt counts as a failure until it is confirmed. */
  addFailure(): void {
    const now = performance.now();
    const remainingCount = Math.max(0, this.failureCount - Math.floor((now - this.lastFailureTime) / FAILURE_DECAY_MS));
    this.failureCount = Math.min(remainingCount + 1, FREE_FAILURE_COUNT + MAX_DELAY_EXPONENT);
    this.lastFailureTime = now;
    if (this.failureCount >= FREE_FAILURE_COUNT) {
      this.blockEndTime = now + 1000 * 2 ** (this.failureCount - FREE_FAILURE_COUNT);
    }
  }

  removeFailure(): void {
    this.failureCount--;
    this.blockEndTime = 0;
  }
}
