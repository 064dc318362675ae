import { Smoother } from '../dsp/smoother';
import type { SynthValues } from './parameters';
import { loadWavetables, selectTable, TABLE_SIZE } from './wavetables';

const REFERENCE_NOTE = 69;
const REFERENCE_FREQUENCY_HZ = 440;
/** An oscillator whose fundamental reaches this fraction of the sample rate is muted, because it would alias. */
const MAX_CYCLES_PER_FRAME = 0.49;

/** The two wavetable oscillators of one voice. They share one loop, which an interpreter runs faster than two. */
export class OscillatorPair {
  private readonly wavetables = loadWavetables();
  private phase1 = 0;
  private phase2 = 0;
  private table1: Float32Array | undefined;
  private table2: Float32Array | undefined;
  private readonly gain1: Smoother;
  private readonly gain2: Smoother;

  constructor(
    private readonly values: SynthValues,
    private readonly sampleRate: number,
  ) {
    this.gain1 = new Smoother(sampleRate);
    this.gain2 = new Smoother(sampleRate);
  }

  /** Starts both oscillators in phase, so that every note has the same attack. */
  resetState(): void {
    this.phase1 = this.phase2 = 0;
    this.table1 = this.table2 = undefined;
    this.gain1.clearValue();
    this.gain2.clearValue();
  }

  /** `pitch` is a fractional MIDI note number. */
  renderBlock(output: Float32Array, frameCount: number, pitch: number): void {
    const { values } = this;
    const mix = values.oscMix / 100;
    const detune = values.detune / 100;
    // The louder oscillator moves less, which keeps the perceived pitch in tune at any detune.
    const pitch1 = pitch - (detune * mix * mix) / (mix * mix + (1 - mix) * (1 - mix));
    const cyclesPerFrame1 = this.getCyclesPerFrame(pitch1);
    const cyclesPerFrame2 = this.getCyclesPerFrame(pitch1 + detune + values.osc2Pitch);
    this.gain1.advanceTo(cyclesPerFrame1 < MAX_CYCLES_PER_FRAME ? 1 - mix : 0, frameCount);
    this.gain2.advanceTo(cyclesPerFrame2 < MAX_CYCLES_PER_FRAME ? mix : 0, frameCount);

    const nextTable1 = selectTable(this.wavetables, values.osc1Waveform, cyclesPerFrame1);
    const nextTable2 = selectTable(this.wavetables, values.osc2Waveform, cyclesPerFrame2);
    const increment1 = cyclesPerFrame1 * TABLE_SIZE;
    const increment2 = cyclesPerFrame2 * TABLE_SIZE;
    const gainStep1 = this.gain1.step;
    const gainStep2 = this.gain2.step;
    let gain1 = this.gain1.start;
    let gain2 = this.gain2.start;
    let { phase1, phase2, table1 = nextTable1, table2 = nextTable2 } = this;

    for (let frame = 0; frame < frameCount; frame++) {
      const index1 = phase1 | 0;
      const index2 = phase2 | 0;
      const sample1 = table1[index1];
      const sample2 = table2[index2];
      gain1 += gainStep1;
      gain2 += gainStep2;
      output[frame] =
        gain1 * (sample1 + (phase1 - index1) * (table1[index1 + 1] - sample1)) +
        gain2 * (sample2 + (phase2 - index2) * (table2[index2 + 1] - sample2));

      // Tables change at the start of a cycle, where all of them are near zero.
      phase1 += increment1;
      if (phase1 >= TABLE_SIZE) {
        phase1 -= TABLE_SIZE;
        table1 = nextTable1;
      }
      phase2 += increment2;
      if (phase2 >= TABLE_SIZE) {
        phase2 -= TABLE_SIZE;
        table2 = nextTable2;
      }
    }

    this.phase1 = phase1;
    this.phase2 = phase2;
    this.table1 = table1;
    this.table2 = table2;
  }

  private getCyclesPerFrame(pitch: number): number {
    const cyclesPerFrame = (REFERENCE_FREQUENCY_HZ * 2 ** ((pitch - REFERENCE_NOTE) / 12)) / this.sampleRate;
    return cyclesPerFrame < MAX_CYCLES_PER_FRAME ? cyclesPerFrame : MAX_CYCLES_PER_FRAME;
  }
}
