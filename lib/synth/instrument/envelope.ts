/** A decay, release or glide time is the time in which 99% of the distance (40 dB) is covered. */
const TIME_CONSTANTS_PER_SEGMENT = Math.log(100);

/** Returns `value` after it has moved exponentially towards `target` for `elapsedMs` of a segment. */
export function approachTarget(value: number, target: number, elapsedMs: number, segmentMs: number): number {
  return target + (value - target) * Math.exp((-TIME_CONSTANTS_PER_SEGMENT * elapsedMs) / segmentMs);
}

/** An ADSR envelope with a linear attack and exponential decay and release. */
export class Envelope {
  /** In 0..1. */
  level = 0;
  private isAttacking = false;

  startAttack(): void {
    this.level = 0;
    this.isAttacking = true;
  }

  /** Advances while the note is held. `sustainLevel` is in 0..1. */
  advanceHeld(elapsedMs: number, attackMs: number, decayMs: number, sustainLevel: number): void {
    if (this.isAttacking) {
      this.level = Math.min(this.level + elapsedMs / attackMs, 1);
      this.isAttacking = this.level < 1;
    } else {
      this.level = approachTarget(this.level, sustainLevel, elapsedMs, decayMs);
    }
  }

  advanceReleased(elapsedMs: number, releaseMs: number): void {
    this.level = approachTarget(this.level, 0, elapsedMs, releaseMs);
  }
}
