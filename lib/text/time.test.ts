import { formatDay, formatDuration } from './time';

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [754, '12:34'],
  [3723, '1:02:03'],
])('formats %d seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [new Date(2027, 0, 9, 0, 1), 'Today'],
  [new Date(2027, 0, 8, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 5), 'Tuesday, January 5'],
  [new Date(2026, 11, 31), 'December 31, 2026'],
])('names the day of %s "%s"', (date, expected) => {
  expect(formatDay(date, new Date(2027, 0, 9, 0, 5))).toBe(expected);
});
