/** Returns the coefficient of the low-pass `state += coefficient * (input - state)`. */
export function getLowPassCoefficient(cutoffHz: number, sampleRate: number): number {
  return 1 - Math.exp((-2 * Math.PI * cutoffHz) / sampleRate);
}
