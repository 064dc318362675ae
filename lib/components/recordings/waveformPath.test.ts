import { computeBarLevels } from './waveformPath';

describe('computeBarLevels', () => {
  it('keeps the highest peak under each bar, scaled to the loudest', () => {
    expect(computeBarLevels([0.1, 0.25, 0.5, 0], 2)).toEqual([0.5, 1]);
  });

  it('stretches a short take across every bar', () => {
    expect(computeBarLevels([1, 0.5], 4)).toEqual([1, 1, 0.5, 0.5]);
  });

  it('draws a take without peaks flat', () => {
    expect(computeBarLevels([], 2)).toEqual([0, 0]);
  });
});
