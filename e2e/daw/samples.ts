/** Returns samples that are all different and not 0, so that any delay or gap shows. */
export function createRamp(frameCount: number): Float32Array {
  return Float32Array.from({ length: frameCount }, (_, index) => (index + 1) / 2 ** 17);
}

/** Returns the index of the first sample that differs, or -1. Jest's own comparison would print every sample. */
export function findDifference(samples: Float32Array, expected: Float32Array): number {
  return expected.findIndex((sample, index) => sample !== samples[index]);
}
