import {
  convertToDecibels,
  findOnsetIndex,
  generateSine,
  measurePeak,
  measureRms,
  measureSpectralCentroid,
  measureWindows,
} from '@/dev/testing/audioAnalysis';
import { PluginDriver } from '@/dev/testing/host/pluginDriver';

import { REVERB_PLUGIN } from './reverb';

const SAMPLE_RATE = 48_000;

function renderTail(values: object, seconds: number) {
  return new PluginDriver(REVERB_PLUGIN, { mix: 100, ...values }).renderImpulseResponse(seconds);
}

it('leaves the input unchanged at a mix of 0', () => {
  const input = generateSine(440, SAMPLE_RATE, 4800);
  expect(new PluginDriver(REVERB_PLUGIN, { mix: 0 }).processInput(input).left).toEqual(input);
});

it.each([1.5, 4])('falls by 60 dB in about its decay time of %d s', (decay) => {
  const levels = measureWindows(renderTail({ decay, tone: 20_000 }, 2).left, SAMPLE_RATE / 2, measureRms);
  const decibelsPerSecond = convertToDecibels(levels[1] / levels[3]);
  expect(Math.abs(60 / decibelsPerSecond / decay - 1)).toBeLessThan(0.3);
});

it('starts later by its pre-delay', () => {
  const [earlyOnset, lateOnset] = [10, 110].map((preDelay) => findOnsetIndex(renderTail({ preDelay }, 0.2).left));
  expect(lateOnset - earlyOnset).toBe(4800);
});

it('has a dense tail instead of single echoes', () => {
  const tail = renderTail({}, 0.6).left.subarray(-9600);
  expect(measurePeak(tail) / measureRms(tail)).toBeLessThan(6);
});

it('has an uncorrelated tail on each channel', () => {
  const { left, right } = renderTail({}, 0.5);
  const covariance = left.reduce((sum, sample, frame) => sum + sample * right[frame], 0) / left.length;
  expect(Math.abs(covariance) / (measureRms(left) * measureRms(right))).toBeLessThan(0.2);
});

it('is darker at a lower tone', () => {
  const [darkHz, brightHz] = [1000, 10_000].map((tone) =>
    measureSpectralCentroid(renderTail({ tone }, 0.5).left.subarray(-4096), SAMPLE_RATE),
  );
  expect(darkHz).toBeLessThan(brightHz / 2);
});

it('removes bass from the tail with its low cut', () => {
  const input = generateSine(60, SAMPLE_RATE, 9600);
  const [fullRms, cutRms] = [20, 1000].map((lowCut) =>
    measureRms(new PluginDriver(REVERB_PLUGIN, { mix: 100, lowCut }).processInput(input).left),
  );
  expect(cutRms).toBeLessThan(fullRms / 5);
});
