import { MAX_PEAK_COUNT, WaveformPeaks } from './waveformPeaks';

function createPeaks(blockCount: number, loudBlockIndex: number) {
  const waveform = new WaveformPeaks();
  for (let index = 0; index < blockCount; index++) {
    waveform.addBlock(8192, index === loudBlockIndex ? 0.9 : 0.1);
  }
  return waveform.getPeaks();
}

it('holds an hour in a bounded number of peaks', () => {
  const { length } = createPeaks(21_094, 0);
  expect(length).toBeGreaterThan(MAX_PEAK_COUNT / 2);
  expect(length).toBeLessThanOrEqual(MAX_PEAK_COUNT);
});

it('keeps a short peak at its position', () => {
  const peaks = createPeaks(20_000, 5000);
  expect(peaks.indexOf(0.9) / peaks.length).toBeCloseTo(0.25, 2);
});

it('leaves no hole under a block that spans several peaks', () => {
  expect(createPeaks(1, 0)).toEqual(new Array(64).fill(0.9));
});
