export const BAR_WIDTH = 3;
const BAR_PITCH = 5.5;
/** A take is scaled to its own peak, but not from below this one, so that near silence stays flat. */
const MIN_REFERENCE_PEAK = 0.05;

/** Returns `barCount` levels in 0..1. Each is the highest of the peaks that it covers. */
export function computeBarLevels(peaks: readonly number[], barCount: number): number[] {
  const referencePeak = Math.max(MIN_REFERENCE_PEAK, ...peaks);
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor((barIndex * peaks.length) / barCount);
    const endIndex = Math.max(startIndex + 1, Math.floor(((barIndex + 1) * peaks.length) / barCount));
    return Math.max(0, ...peaks.slice(startIndex, endIndex)) / referencePeak;
  });
}

/** Returns an SVG path of vertical lines, to be stroked `BAR_WIDTH` wide with round caps. */
export function createWaveformPath(peaks: readonly number[], width: number, height: number): string {
  return computeBarLevels(peaks, Math.floor(width / BAR_PITCH))
    .map((level, barIndex) => {
      const length = Math.max(1, Math.round(level * (height - BAR_WIDTH)));
      return `M${(barIndex + 0.5) * BAR_PITCH} ${(height - length) / 2}v${length}`;
    })
    .join('');
}
