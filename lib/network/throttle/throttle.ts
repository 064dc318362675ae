import { TokenBucket } from './tokenBucket';

/** Bounds the memory of PeerThrottles. It is the size of a typical subnet. */
const MAX_PEER_COUNT = 256;

export interface Rate {
  costPerSecond: number;
  /** The cost that passes without a delay after an idle period. */
  burstCost: number;
}

/** Does one short part of a job. It is called again until it returns `isDone`. */
export type Step = () => { cost: number; isDone: boolean };

/** Runs steps round-robin: synchronously while their cost is within the rate, and otherwise from a timer. */
export class Throttle {
  private readonly bucket: TokenBucket;
  private readonly steps = new Set<Step>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor({ costPerSecond, burstCost }: Rate) {
    this.bucket = new TokenBucket(costPerSecond, burstCost);
  }

  /** A step that is already waiting keeps its position. */
  scheduleStep(step: Step): void {
    this.steps.add(step);
    this.runSteps();
  }

  cancelStep(step: Step): void {
    this.steps.delete(step);
  }

  private runSteps(): void {
    while (this.steps.size > 0 && this.bucket.getBalance() > 0) {
      const [step] = this.steps;
      this.steps.delete(step);
      const { cost, isDone } = step();
      this.bucket.takeTokens(cost);
      if (!isDone) {
        this.steps.add(step);
      }
    }
    if (this.steps.size > 0 && this.timer === undefined) {
      const delayMs = Math.ceil((-1000 * this.bucket.getBalance()) / this.bucket.tokensPerSecond);
      this.timer = setTimeout(() => this.handleTimer(), Math.max(delayMs, 1));
    }
  }

  private handleTimer(): void {
    this.timer = undefined;
    this.runSteps();
  }
}

/** One Throttle for each peer, so that a peer gains nothing from more sockets. */
export class PeerThrottles {
  private readonly throttles = new Map<string, Throttle>();

  constructor(private readonly rate: Rate) {}

  getThrottle(peerId: string): Throttle {
    const throttle = this.throttles.get(peerId) ?? new Throttle(this.rate);
    this.throttles.set(peerId, throttle);
    if (this.throttles.size > MAX_PEER_COUNT) {
      const [oldestPeerId] = this.throttles.keys();
      this.throttles.delete(oldestPeerId);
    }
    return throttle;
  }
}
