import fc from 'fast-check';

import { createParameter } from '@/dev/testing/parameters';

import { formatValue } from './format';
import { parseTypedValue } from './typedValue';

const cutoff = createParameter({ unit: 'Hz', min: 10, max: 16000, defaultValue: 440 });
const gain = createParameter({ unit: 'dB', min: -60, max: 12 });
const attack = createParameter({ unit: 'ms', min: 1, max: 20000 });
const voiceCount = createParameter({ kind: 'integer', min: 1, max: 8, defaultValue: 4 });
const legato = createParameter({ kind: 'toggle' });
const waveform = createParameter({
  kind: 'choice',
  choices: [
    { value: 0, label: 'Saw' },
    { value: 1, label: 'Square' },
  ],
});

it.each([
  ['600', 600, cutoff],
  ['1.2k', 1200, cutoff],
  ['1,2 kHz', 1200, cutoff],
  [' 600HZ ', 600, cutoff],
  ['12 000', 12000, cutoff],
  ['1,200.5', 1200.5, cutoff],
  ['0,125 kHz', 125, cutoff],
  ['-6 dB', -6, gain],
  ['−6', -6, gain],
  ['+.5', 0.5, gain],
  ['1.4 s', 1400, attack],
  ['ON', 1, legato],
  ['square', 1, waveform],
])('reads "%s" as %d', (text, expectedValue, parameter) => {
  expect(parseTypedValue(parameter, text)).toEqual({ value: expectedValue });
});

it.each([
  ['loud', 'Type a number, such as 440 Hz.', cutoff],
  ['', 'Type a number, such as 440 Hz.', cutoff],
  ['1.2.3', 'Type a number, such as 440 Hz.', cutoff],
  ['-6 dB', 'This setting is in Hz.', cutoff],
  ['20k', 'Type a value from 10 Hz to 16 kHz.', cutoff],
  ['1,200', 'That could be 1.2 or 1200. Type the one you mean.', attack],
  ['2.5', 'Type a whole number, such as 4.', voiceCount],
  ['2 Hz', 'This setting has no unit. Type just the number.', voiceCount],
  ['sine', 'Type one of: Saw, Square.', waveform],
])('refuses "%s" with "%s"', (text, expectedReason, parameter) => {
  expect(parseTypedValue(parameter, text)).toEqual({ reason: expectedReason });
});

it('accepts a float32 limit as it is displayed', () => {
  const min = Math.fround(0.1);
  expect(parseTypedValue(createParameter({ min }), '0.1')).toEqual({ value: min });
});

it('reads back every displayed value to within its rounding', () => {
  fc.assert(
    fc.property(fc.double({ min: cutoff.min, max: cutoff.max, noNaN: true }), (value) => {
      const { value: parsedValue = NaN } = parseTypedValue(cutoff, formatValue(cutoff, value));
      expect(Math.abs(parsedValue / value - 1)).toBeLessThanOrEqual(0.005);
    }),
    { seed: 1 },
  );
});

it('answers any text with a value in range or a reason', () => {
  const characters = fc.constantFrom(...'0123456789.,+-− ekHzs%');
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: characters }), fc.string({ unit: 'binary' })), (text) => {
      const { value, reason } = parseTypedValue(cutoff, text);
      expect(reason !== undefined || (value >= cutoff.min && value <= cutoff.max)).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
