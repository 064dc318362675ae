/** Returns a buffer whose length is a power of two, so that `position & (length - 1)` wraps any position. */
export function createRingBuffer(minFrameCount: number): Float32Array {
  return new Float32Array(2 ** Math.ceil(Math.log2(minFrameCount)));
}

// These two copy with `set`, which is native code, because Hermes takes several times as long for a loop.

/** `position` is within the ring. */
export function writeRingBuffer(ring: Float32Array, position: number, input: Float32Array, frameCount: number): void {
  const firstPartLength = Math.min(frameCount, ring.length - position);
  ring.set(input.subarray(0, firstPartLength), position);
  if (firstPartLength < frameCount) {
    ring.set(input.subarray(firstPartLength, frameCount));
  }
}

/** `position` is within the ring. */
export function readRingBuffer(ring: Float32Array, position: number, output: Float32Array, frameCount: number): void {
  const firstPart = ring.subarray(position, position + frameCount);
  output.set(firstPart);
  if (firstPart.length < frameCount) {
    output.set(ring.subarray(0, frameCount - firstPart.length), firstPart.length);
  }
}
