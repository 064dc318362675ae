import type { Modulation } from '@lib/api';

import vectors from '@/server/api/vectors/modulation.json';

import { applyModulation, Modulator } from './modulator';

interface ModulatorVector {
  name: string;
  sampleRate: number;
  modulation: Modulation;
  randomValues?: number[];
  steps: { isNoteOn?: boolean; level?: number; frameCount: number; expected: number }[];
}

it.each(vectors.values)('matches the value vector "$name"', ({ base, min, max, depth, mod, expected }) => {
  expect(Math.abs(applyModulation(base, { min, max }, depth, mod) - expected)).toBeLessThan(vectors.tolerance);
});

it.each(vectors.modulators as ModulatorVector[])('matches the modulator vector "$name"', (vector) => {
  const randomValues = [...(vector.randomValues ?? [])];
  const modulator = new Modulator(vector.modulation, vector.sampleRate, () => randomValues.shift() ?? NaN);
  for (const { isNoteOn, level = 0, frameCount, expected } of vector.steps) {
    if (isNoteOn) {
      modulator.handleNoteOn();
    }
    modulator.advanceFrames(frameCount, level);
    expect(Math.abs(modulator.getOutput() - expected)).toBeLessThan(vectors.tolerance);
  }
});
