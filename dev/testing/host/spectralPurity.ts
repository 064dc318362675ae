import { computeSpectrum, convertToDecibels } from '../audioAnalysis';

/** The half-width of the analysis window's main lobe. */
const MAIN_LOBE_BIN_COUNT = 5;
/** 10 ms at 48 kHz: short enough that one click is not averaged away. */
const SHORT_WINDOW_FRAME_COUNT = 512;

/** Returns the level of the strongest partial that is not a harmonic, in dB relative to the strongest of all. */
export function measureAliasingDb(samples: Float32Array, sampleRate: number, fundamentalHz: number): number {
  const { binWidthHz, magnitudes } = computeSpectrum(samples, sampleRate);
  const binsPerHarmonic = fundamentalHz / binWidthHz;
  const inharmonicMagnitudes = magnitudes.filter(
    (_, bin) => Math.abs(bin - binsPerHarmonic * Math.round(bin / binsPerHarmonic)) > MAIN_LOBE_BIN_COUNT,
  );
  return convertToDecibels(Math.max(...inharmonicMagnitudes) / Math.max(...magnitudes));
}

/** Returns the highest short-term level above `minFrequencyHz` in dBFS. In low sine tones it is clicks and zipper noise. */
export function measureNoiseDb(samples: Float32Array, sampleRate: number, minFrequencyHz: number): number {
  let magnitude = 0;
  for (let start = 0; start + SHORT_WINDOW_FRAME_COUNT <= samples.length; start += SHORT_WINDOW_FRAME_COUNT / 2) {
    const { binWidthHz, magnitudes } = computeSpectrum(
      samples.subarray(start, start + SHORT_WINDOW_FRAME_COUNT),
      sampleRate,
    );
    magnitude = Math.max(magnitude, ...magnitudes.subarray(Math.ceil(minFrequencyHz / binWidthHz)));
  }
  return convertToDecibels(magnitude);
}
