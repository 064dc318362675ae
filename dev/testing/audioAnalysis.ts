/** Measurements of one channel of audio, for assertions in tests and commands. */

type Samples = ArrayLike<number>;

interface Spectrum {
  binWidthHz: number;
  /** One amplitude per bin from 0 Hz to the Nyquist frequency. A full-scale sine at a bin's center reads 1. */
  magnitudes: Float64Array;
}

/** The 4-term Blackman-Harris window. Its side lobes are at -92 dB, so leakage does not hide quiet partials. */
const WINDOW_COEFFICIENTS = [0.35875, -0.48829, 0.14128, -0.01168];
const MIN_PITCH_HZ = 25;
/** The absolute threshold that the YIN paper recommends for the normalized difference. */
const PERIODICITY_THRESHOLD = 0.1;
const PITCH_WINDOW_FRAME_COUNT = 4096;

export function concatenateChunks(chunks: readonly Samples[]): Float32Array {
  const samples = new Float32Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}

export function generateSine(frequencyHz: number, sampleRate: number, frameCount: number, peak = 0.5): Float32Array {
  const radiansPerFrame = (2 * Math.PI * frequencyHz) / sampleRate;
  return Float32Array.from({ length: frameCount }, (_, index) => peak * Math.sin(radiansPerFrame * index));
}

export function convertToDecibels(amplitudeRatio: number): number {
  return 20 * Math.log10(amplitudeRatio);
}

export function measureRms(samples: Samples): number {
  let sum = 0;
  for (let index = 0; index < samples.length; index++) {
    sum += samples[index] * samples[index];
  }
  return Math.sqrt(sum / samples.length);
}

/** Returns the largest magnitude, or NaN if any sample is NaN. */
export function measurePeak(samples: Samples): number {
  const { abs, max } = Math;
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = max(peak, abs(samples[index]));
  }
  return peak;
}

/** Returns the largest difference between adjacent samples. A click exceeds the steps of the steady signal. */
export function measureLargestStep(samples: Samples): number {
  const { abs, max } = Math;
  let largestStep = 0;
  for (let index = 1; index < samples.length; index++) {
    largestStep = max(largestStep, abs(samples[index] - samples[index - 1]));
  }
  return largestStep;
}

/** Returns the index of the first sample whose magnitude exceeds `threshold`, or -1. */
export function findOnsetIndex(samples: Samples, threshold = 0): number {
  return Array.prototype.findIndex.call(samples, (sample: number) => sample > threshold || sample < -threshold);
}

/** Applies `measure` to each whole window, as in `measureWindows(samples, 1024, measureRms)`. */
export function measureWindows(
  samples: Float32Array,
  windowFrameCount: number,
  measure: (window: Float32Array) => number,
): number[] {
  return Array.from({ length: Math.floor(samples.length / windowFrameCount) }, (_, index) =>
    measure(samples.subarray(index * windowFrameCount, (index + 1) * windowFrameCount)),
  );
}

/** Analyzes the longest prefix of `samples` whose length is a power of two. */
export function computeSpectrum(samples: Samples, sampleRate: number): Spectrum {
  const { cos, hypot, PI } = Math;
  const size = 2 ** Math.floor(Math.log2(samples.length));
  const real = new Float64Array(size);
  const imaginary = new Float64Array(size);
  WINDOW_COEFFICIENTS.forEach((coefficient, term) => {
    for (let index = 0; index < size; index++) {
      real[index] += samples[index] * coefficient * cos((2 * PI * term * index) / size);
    }
  });
  applyFourierTransform(real, imaginary);

  const scale = 2 / (size * WINDOW_COEFFICIENTS[0]);
  const magnitudes = real.slice(0, size / 2 + 1).map((value, bin) => scale * hypot(value, imaginary[bin]));
  return { binWidthHz: sampleRate / size, magnitudes };
}

/** Returns the amplitude-weighted mean frequency in Hz, a measure of brightness. */
export function measureSpectralCentroid(samples: Samples, sampleRate: number): number {
  const { binWidthHz, magnitudes } = computeSpectrum(samples, sampleRate);
  const weightedSum = magnitudes.reduce((sum, magnitude, bin) => sum + magnitude * bin, 0);
  return (binWidthHz * weightedSum) / magnitudes.reduce((sum, magnitude) => sum + magnitude, 0);
}

/**
 * Returns the fundamental frequency in Hz at the middle of `samples`, or NaN for silence. It uses the YIN method
 * (de Cheveigné and Kawahara, 2002), so a harmonic that is louder than the fundamental does not change the result.
 */
export function measurePitch(samples: Samples, sampleRate: number): number {
  const maxLag = Math.floor(Math.min(sampleRate / MIN_PITCH_HZ, samples.length / 2));
  const differences = computeLagDifferences(samples, maxLag);
  let cumulativeDifference = 0;
  const normalized = differences.map((difference, lag) => {
    cumulativeDifference += difference;
    return (difference * lag) / cumulativeDifference;
  });

  const threshold = Math.min(...normalized.subarray(2, maxLag)) + PERIODICITY_THRESHOLD;
  const lag = normalized.findIndex((value, index) => index >= 2 && value < threshold && value <= normalized[index + 1]);
  if (lag === -1) {
    return NaN;
  }
  const [previous, current, next] = differences.subarray(lag - 1, lag + 2);
  const parabolaVertexOffset = (previous - next) / (2 * (previous - 2 * current + next));
  return sampleRate / (lag + parabolaVertexOffset);
}

function computeLagDifferences(samples: Samples, maxLag: number): Float64Array {
  const windowFrameCount = Math.min(PITCH_WINDOW_FRAME_COUNT, samples.length - maxLag);
  const startIndex = Math.floor((samples.length - maxLag - windowFrameCount) / 2);
  return new Float64Array(maxLag + 1).map((_, lag) => {
    let sum = 0;
    for (let index = startIndex; index < startIndex + windowFrameCount; index++) {
      const difference = samples[index] - samples[index + lag];
      sum += difference * difference;
    }
    return sum;
  });
}

/** An in-place radix-2 FFT. The length must be a power of two. */
function applyFourierTransform(real: Float64Array, imaginary: Float64Array): void {
  const { cos, sin, PI } = Math;
  const size = real.length;
  for (let index = 1, reversedIndex = 0; index < size; index++) {
    let bit = size >> 1;
    for (; reversedIndex & bit; bit >>= 1) {
      reversedIndex ^= bit;
    }
    reversedIndex ^= bit;
    if (index < reversedIndex) {
      [real[index], real[reversedIndex]] = [real[reversedIndex], real[index]];
      [imaginary[index], imaginary[reversedIndex]] = [imaginary[reversedIndex], imaginary[index]];
    }
  }
  for (let halfSize = 1; halfSize < size; halfSize *= 2) {
    for (let offset = 0; offset < halfSize; offset++) {
      const twiddleReal = cos((-PI * offset) / halfSize);
      const twiddleImaginary = sin((-PI * offset) / halfSize);
      for (let even = offset; even < size; even += 2 * halfSize) {
        const odd = even + halfSize;
        const productReal = real[odd] * twiddleReal - imaginary[odd] * twiddleImaginary;
        const productImaginary = real[odd] * twiddleImaginary + imaginary[odd] * twiddleReal;
        real[odd] = real[even] - productReal;
        imaginary[odd] = imaginary[even] - productImaginary;
        real[even] += productReal;
        imaginary[even] += productImaginary;
      }
    }
  }
}
