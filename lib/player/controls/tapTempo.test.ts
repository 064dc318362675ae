import { TapTempo } from './tapTempo';

function measureTempo(tapTimesMs: number[]) {
  const tapTempo = new TapTempo();
  return tapTimesMs.map((timeMs) => tapTempo.addTap(timeMs)).at(-1);
}

it('has no tempo after one tap', () => {
  expect(measureTempo([0])).toBeUndefined();
});

it('averages uneven taps', () => {
  expect(measureTempo([0, 480, 1020, 1500])).toBe(120);
});

it('starts a new series after a pause', () => {
  expect(measureTempo([0, 500, 9000, 10_000])).toBe(60);
});
