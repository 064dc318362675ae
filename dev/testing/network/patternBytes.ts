/** Returns bytes whose period is prime, so that a misplaced fragment changes them. */
export function createPatternBytes(byteCount: number): Uint8Array {
  return new Uint8Array(byteCount).map((_, index) => index % 251);
}
