import { generateSine, measurePeak } from '@/dev/testing/audioAnalysis';

import { Resampler } from './resampler';
import { concatenateSamples, sliceSamples } from './stereoSamples';

const DELAY_FRAME_COUNT = 12;

/** Converts in chunks of an odd length, so that every chunk boundary has another phase. */
function resampleChannel(channel: Float32Array, inputSampleRate: number, outputSampleRate: number) {
  const resampler = new Resampler(inputSampleRate, outputSampleRate);
  const chunks = Array.from({ length: Math.ceil(channel.length / 331) }, (_, index) =>
    resampler.process(sliceSamples({ left: channel, right: channel }, index * 331, (index + 1) * 331)),
  );
  return concatenateSamples(chunks).right;
}

it.each([
  [48_000, 44_100],
  [44_100, 48_000],
])('converts a tone from %d to %d Hz with an error below -70 dB', (inputSampleRate, outputSampleRate) => {
  const output = resampleChannel(
    generateSine(1000, inputSampleRate, inputSampleRate / 10),
    inputSampleRate,
    outputSampleRate,
  );
  const errors = output.map((sample, index) => {
    const seconds = index / outputSampleRate - DELAY_FRAME_COUNT / inputSampleRate;
    return sample - 0.5 * Math.sin(2 * Math.PI * 1000 * seconds);
  });
  expect(Math.abs(output.length - outputSampleRate / 10)).toBeLessThanOrEqual(1);
  expect(measurePeak(errors.subarray(64))).toBeLessThan(0.5 * 10 ** (-70 / 20));
});

it('removes a tone that the output rate cannot hold', () => {
  expect(measurePeak(resampleChannel(generateSine(36_000, 96_000, 4096), 96_000, 48_000).subarray(64))).toBeLessThan(
    0.001,
  );
});

it('keeps the overshoot of a full-scale step within full scale', () => {
  expect(measurePeak(resampleChannel(new Float32Array(512).fill(1), 44_100, 48_000))).toBe(1);
});
