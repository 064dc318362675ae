import { createParameter } from '@/dev/testing/parameters';

import { convertPositionToValue, convertValueToPosition, getTaper, quantizeValue } from './range';

it('puts the geometric mean of a frequency range at half travel', () => {
  const taper = getTaper(createParameter({ unit: 'Hz', min: 20, max: 2000 }));
  expect(convertPositionToValue(0.5, taper)).toBeCloseTo(200);
});

it('converts a position to a value and back on a time range that starts at 0', () => {
  const taper = getTaper(createParameter({ unit: 'ms', min: 0, max: 5000 }));
  expect(convertValueToPosition(convertPositionToValue(0.3, taper), taper)).toBeCloseTo(0.3);
});

it('uses a linear taper for a time range with negative values', () => {
  expect(getTaper(createParameter({ unit: 'ms', min: -100, max: 100 })).isLogarithmic).toBe(false);
});

it('uses a linear taper for a normalized frequency', () => {
  expect(getTaper(createParameter({ unit: 'Hz', display: '600' })).isLogarithmic).toBe(false);
});

it('quantizes a choice to the nearest of its unevenly spaced values', () => {
  const choices = [1, 2, 8].map((value) => ({ value, label: `${value}x` }));
  expect(quantizeValue(createParameter({ kind: 'choice', min: 1, max: 8, choices }), 4)).toBe(2);
});
