import type { RenderRequest } from '@lib/audio/audioMessages';
import type { Rate } from '@lib/network/throttle/throttle';
import { TokenBucket } from '@lib/network/throttle/tokenBucket';

/**
 * The milliseconds of thread time for all requests outside a RealTimeAllowance together. It makes tasks of about
 * 6 ms, which reach that share although a phone's timers fire only once per display frame.
 */
export const THROTTLED_RENDER_RATE: Rate = { costPerSecond: 333, burstCost: 4 };
/** The socket library's decoding speed on Hermes. It runs before the host sees a request, so it cannot be timed. */
export const RECEIVED_BYTES_PER_MS = 2400;

/** Covers clock drift and a growing buffer. */
const MAX_SPEED = 1.1;
/** A new player's buffer and prefetch. */
const INITIAL_SECONDS = 0.25;
/** After an outage, up to 1.5 s of requests arrive late, and the player then requests up to 1.5 s more. */
const MAX_CATCH_UP_SECONDS = 3;
/** A player's largest request. */
const MAX_REQUEST_FRAME_COUNT = 2048;
/** What a smaller request counts as. */
const MIN_REQUEST_FRAME_COUNT = 32;
/** Each event can split a block, so a request counts as at least this many frames for each. */
const FRAMES_PER_EVENT = 16;

/** Recognizes the requests that a real-time player could have sent, which a host answers at once. */
export class RealTimeAllowance {
  private readonly frames: TokenBucket;

  constructor(sampleRate: number) {
    this.frames = new TokenBucket(
      MAX_SPEED * sampleRate,
      MAX_CATCH_UP_SECONDS * sampleRate,
      INITIAL_SECONDS * sampleRate,
    );
  }

  admitRequest({ isOffline, frameCount, events = [] }: RenderRequest): boolean {
    const cost = Math.max(frameCount, MIN_REQUEST_FRAME_COUNT, events.length * FRAMES_PER_EVENT);
    return !isOffline && cost <= MAX_REQUEST_FRAME_COUNT && this.frames.tryTakeTokens(cost);
  }
}
