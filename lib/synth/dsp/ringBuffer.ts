/** Returns a buffer whose length is a power of two, so that `position & (length - 1)` wraps any position. */
export function createRingBuffer(minFrameCount: number): Float32Array {
  return new Float32Array(2 ** Math.ceil(Math.log2(minFrameCount)));
}
