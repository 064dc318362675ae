export const MAX_PEAK_COUNT = 256;
const INITIAL_FRAMES_PER_PEAK = 128;

/** Three decimals are more than a waveform shows, and keep the stored record small. */
export function roundPeak(peak: number): number {
  return Math.round(peak * 1000) / 1000;
}

/** Builds the waveform of audio of unknown length in constant memory, by halving its resolution when it is full. */
export class WaveformPeaks {
  private peaks: number[] = [];
  private framesPerPeak = INITIAL_FRAMES_PER_PEAK;
  private frameCount = 0;

  addBlock(frameCount: number, peak: number): void {
    const startFrame = this.frameCount;
    this.frameCount += frameCount;
    while (this.frameCount > MAX_PEAK_COUNT * this.framesPerPeak) {
      this.halveResolution();
    }
    const endIndex = Math.ceil(this.frameCount / this.framesPerPeak);
    for (let index = Math.floor(startFrame / this.framesPerPeak); index < endIndex; index++) {
      this.peaks[index] = Math.max(this.peaks[index] ?? 0, peak);
    }
  }

  getPeaks(): number[] {
    return this.peaks.map(roundPeak);
  }

  private halveResolution(): void {
    const { peaks } = this;
    this.peaks = Array.from({ length: Math.ceil(peaks.length / 2) }, (_, index) =>
      Math.max(peaks[2 * index], peaks[2 * index + 1] ?? 0),
    );
    this.framesPerPeak *= 2;
  }
}
