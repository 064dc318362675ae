/** Planar stereo audio. Both channels have the same length. */
export interface StereoSamples {
  left: Float32Array;
  right: Float32Array;
}

export interface ScheduledSamples {
  /** The frame of the output's clock at which the samples start. */
  startFrame: number;
  samples: StereoSamples;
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

/** Returns a copy whose gain changes by `gainStep` with each frame from `startGain`, and stays within 0..1. */
export function applyGainRamp(samples: StereoSamples, startGain: number, gainStep: number): StereoSamples {
  return mapSamples(samples, (sample, index) => sample * Math.max(0, Math.min(1, startGain + (index + 1) * gainStep)));
}
