/** Planar stereo audio. Both channels have the same length. */
export interface StereoSamples {
  left: Float32Array;
  right: Float32Array;
}

/** Web Audio and react-native-audio-api render this many frames at a time. */
export const QUANTUM_FRAME_COUNT = 128;

export function createSilence(frameCount: number): StereoSamples {
  return { left: new Float32Array(frameCount), right: new Float32Array(frameCount) };
}

/** Returns a view that shares memory with `samples`. */
export function sliceSamples(samples: StereoSamples, startIndex: number, endIndex?: number): StereoSamples {
  return { left: samples.left.subarray(startIndex, endIndex), right: samples.right.subarray(startIndex, endIndex) };
}

export function copySamples(source: StereoSamples, target: StereoSamples, targetIndex: number = 0): void {
  target.left.set(source.left, targetIndex);
  target.right.set(source.right, targetIndex);
}

export function concatenateSamples(parts: readonly StereoSamples[]): StereoSamples {
  const result = createSilence(parts.reduce((frameCount, part) => frameCount + part.left.length, 0));
  let index = 0;
  for (const part of parts) {
    copySamples(part, result, index);
    index += part.left.length;
  }
  return result;
}

function mapSamples(samples: StereoSamples, transform: (sample: number, index: number) => number): StereoSamples {
  return { left: samples.left.map(transform), right: samples.right.map(transform) };
}

/** Returns a copy within -1..1, in which NaN is 0. */
export function clampSamples(samples: StereoSamples): StereoSamples {
  return mapSamples(samples, (sample) => Math.max(-1, Math.min(1, sample || 0)));
}

/** Returns a copy whose gain rises from 0 to 1 over its first `fadeFrameCount` frames. */
export function applyFadeIn(samples: StereoSamples, fadeFrameCount: number = samples.left.length): StereoSamples {
  return mapSamples(samples, (sample, index) => sample * Math.min(1, (index + 1) / fadeFrameCount));
}

/** Returns a copy whose gain falls from 1 to 0 over its length. */
export function applyFadeOut(samples: StereoSamples): StereoSamples {
  return mapSamples(samples, (sample, index) => sample * (1 - (index + 1) / samples.left.length));
}
