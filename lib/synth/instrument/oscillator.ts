import { getBrightestBand, loadWavetables, PHASE_RANGE, SILENT_WAVETABLE } from './wavetables';

const REFERENCE_NOTE = 69;
const REFERENCE_FREQUENCY_HZ = 440;

/** The state of one wavetable oscillator. */
export class Oscillator {
  wavetable = SILENT_WAVETABLE;
  phase = 0;
  increment = 0;
  private readonly wavetables = loadWavetables();
  private band = -1;
  private pitch: number | undefined;

  constructor(private readonly sampleRate: number) {}

  resetState(): void {
    this.phase = 0;
    this.pitch = undefined;
  }

  /** `pitch` is a fractional MIDI note number. Above the Nyquist frequency the oscillator is silent. */
  setTone(waveformIndex: number, pitch: number): void {
    if (pitch !== this.pitch) {
      const cyclesPerFrame = (REFERENCE_FREQUENCY_HZ * 2 ** ((pitch - REFERENCE_NOTE) / 12)) / this.sampleRate;
      const brightestBand = getBrightestBand(cyclesPerFrame);
      // One band of hysteresis keeps vibrato from switching the top harmonics on and off.
      if (this.pitch === undefined || brightestBand !== this.band + 1) {
        this.band = brightestBand;
      }
      this.increment = Math.round(cyclesPerFrame * PHASE_RANGE);
      this.pitch = pitch;
    }
    this.wavetable = this.band < 0 ? SILENT_WAVETABLE : this.wavetables[this.band][waveformIndex];
  }
}
