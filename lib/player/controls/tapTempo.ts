import { clampValue } from '@lib/parameters/range';

import { TEMPO_RANGE } from '../playerSession';

const MS_PER_MINUTE = 60_000;
/** A pause longer than one beat of the slowest tempo starts a new series of taps. */
const MAX_INTERVAL_MS = MS_PER_MINUTE / TEMPO_RANGE.min;
/** One bar of intervals evens out a hand's timing and still follows a change of tempo. */
const MAX_TAP_COUNT = 5;

/** Measures a tempo from taps. */
export class TapTempo {
  private tapTimesMs: number[] = [];

  /** Returns the whole beats per minute of the recent taps, or undefined after the first tap of a series. */
  addTap(timeMs: number): number | undefined {
    const lastTimeMs = this.tapTimesMs.at(-1) ?? -Infinity;
    const earlierTimesMs = timeMs - lastTimeMs > MAX_INTERVAL_MS ? [] : this.tapTimesMs;
    this.tapTimesMs = [...earlierTimesMs, timeMs].slice(-MAX_TAP_COUNT);
    if (this.tapTimesMs.length < 2) {
      return undefined;
    }
    const meanIntervalMs = (timeMs - this.tapTimesMs[0]) / (this.tapTimesMs.length - 1);
    return Math.round(clampValue(MS_PER_MINUTE / meanIntervalMs, TEMPO_RANGE));
  }
}
