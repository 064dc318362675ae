import { createSilence } from '@lib/audio/stereoSamples';

import { LevelMeter } from './levelMeter';

function createMeter(...peaks: number[]) {
  const meter = new LevelMeter();
  peaks.forEach((peakLeft, timeMs) => {
    const block = { ...createSilence(1), isPushed: false, startFrame: 0, peakLeft, peakRight: 0, modulatedValues: [] };
    meter.addBlock(block, timeMs);
  });
  return meter;
}

it('holds a short peak until the next poll', () => {
  expect(createMeter(0.1, 0.8, 0.1).getReading(50).peakLeft).toBe(0.8);
});

it('falls to zero when no block arrives', () => {
  expect(createMeter(0.8).getReading(150).peakLeft).toBe(0);
});

it('shows clipping for a second', () => {
  const meter = createMeter(1.2, 0.5);
  expect([meter.getReading(900).isClipping, meter.getReading(1100).isClipping]).toEqual([true, false]);
});
