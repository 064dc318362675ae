/** Returns the largest magnitude among the first `frameCount` samples, or Infinity if one is NaN. */
export function findPeak(samples: Float32Array, frameCount: number): number {
  let peak = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    const sample = samples[frame];
    const magnitude = sample < 0 ? -sample : sample;
    if (!(magnitude <= peak)) {
      peak = magnitude > peak ? magnitude : Infinity;
    }
  }
  return peak;
}
