import { createParameter } from '@/dev/testing/parameters';

import { formatParameter, formatQuantity } from './format';

it.each([
  [600, 'Hz', '600 Hz'],
  [1200, 'Hz', '1.2 kHz'],
  [999.9, 'Hz', '1 kHz'],
  [1400, 'ms', '1.4 s'],
  [Math.fround(0.38), '', '0.38'],
  [-0.00001, 'dB', '0 dB'],
  [12345, '', '12345'],
])('formats %d "%s" as "%s"', (value, unit, expectedText) => {
  expect(formatQuantity(value, unit)).toBe(expectedText);
});

it('names the state of a toggle', () => {
  expect(formatParameter(createParameter({ kind: 'toggle', value: 1 }))).toBe('On');
});

it("adds the unit to a plugin's text that is a bare number", () => {
  expect(formatParameter(createParameter({ unit: 'Hz', display: '600.0' }))).toBe('600.0 Hz');
});

it("keeps a plugin's text that has its own unit", () => {
  expect(formatParameter(createParameter({ unit: 'Hz', display: '1.2 kHz' }))).toBe('1.2 kHz');
});
