import { buildKeyLayout, countWhiteKeys } from './keyLayout';

describe('key layout', () => {
  it.each([
    [344, 8],
    [400, 8],
    [650, 15],
    [1024, 22],
  ])('fills %d points with %d white keys', (width, expectedCount) => {
    expect(countWhiteKeys(width)).toBe(expectedCount);
  });

  it('has no key above MIDI note 127', () => {
    expect(Math.max(...buildKeyLayout(108, 22).map((key) => key.note))).toBe(127);
  });
});
