import type { AudioBlock } from '@lib/audio/audioMessages';
import { RecentMaximum } from '@lib/audio/recentMaximum';

import type { MeterReading } from '../playerSession';

/** Longer than the time between two polls of a view, so that none misses a peak. */
const PEAK_WINDOW_MS = 50;
const CLIP_HOLD_MS = 1000;

export class LevelMeter {
  private readonly peakLeft = new RecentMaximum(PEAK_WINDOW_MS);
  private readonly peakRight = new RecentMaximum(PEAK_WINDOW_MS);
  private lastClipMs = -Infinity;
  private modulatedValues: AudioBlock['modulatedValues'] = [];

  addBlock(block: AudioBlock, nowMs: number): void {
    this.peakLeft.addValue(nowMs, block.peakLeft);
    this.peakRight.addValue(nowMs, block.peakRight);
    this.modulatedValues = block.modulatedValues;
    if (block.peakLeft > 1 || block.peakRight > 1) {
      this.lastClipMs = nowMs;
    }
  }

  getReading(nowMs: number): MeterReading {
    return {
      peakLeft: Math.max(0, this.peakLeft.getMaximum(nowMs)),
      peakRight: Math.max(0, this.peakRight.getMaximum(nowMs)),
      isClipping: nowMs - this.lastClipMs < CLIP_HOLD_MS,
      modulatedValues: this.modulatedValues,
    };
  }
}
