import {
  computeSpectrum,
  findOnsetIndex,
  generateSine,
  measureLargestStep,
  measurePeak,
  measurePitch,
  measureRms,
  measureSpectralCentroid,
} from './audioAnalysis';

const SAMPLE_RATE = 48_000;

it('measures the RMS of a sine as its peak over the square root of 2', () => {
  expect(measureRms(generateSine(1000, SAMPLE_RATE, 4800, 1))).toBeCloseTo(Math.SQRT1_2, 5);
});

it('reports a NaN sample as a NaN peak', () => {
  expect(measurePeak([0.5, NaN, 0.1])).toBeNaN();
});

it('measures the largest step in either direction', () => {
  expect(measureLargestStep([0, 0.25, -0.5, -0.25])).toBe(0.75);
});

it('finds the first sample above the threshold', () => {
  expect(findOnsetIndex([0, 0.05, -0.2, 1], 0.1)).toBe(2);
});

it.each([55, 440, 1760])('measures the pitch of a %d Hz sine within a cent', (frequencyHz) => {
  const pitchHz = measurePitch(generateSine(frequencyHz, SAMPLE_RATE, 8192), SAMPLE_RATE);
  expect(Math.abs(1200 * Math.log2(pitchHz / frequencyHz))).toBeLessThan(1);
});

it('measures the fundamental when the second harmonic is louder', () => {
  const harmonic = generateSine(440, SAMPLE_RATE, 8192, 0.5);
  const samples = generateSine(220, SAMPLE_RATE, 8192, 0.2).map((sample, index) => sample + harmonic[index]);
  expect(measurePitch(samples, SAMPLE_RATE)).toBeCloseTo(220, 0);
});

it('measures no pitch in silence', () => {
  expect(measurePitch(new Float32Array(8192), SAMPLE_RATE)).toBeNaN();
});

it('reads the amplitude of a sine in its bin', () => {
  const { binWidthHz, magnitudes } = computeSpectrum(generateSine(750, SAMPLE_RATE, 4096, 0.5), SAMPLE_RATE);
  expect(magnitudes[750 / binWidthHz]).toBeCloseTo(0.5, 4);
});

it('measures the centroid of a sine as its frequency', () => {
  expect(measureSpectralCentroid(generateSine(3000, SAMPLE_RATE, 4096), SAMPLE_RATE)).toBeCloseTo(3000, -1);
});
