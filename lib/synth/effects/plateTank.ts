import { createRingBuffer } from '../dsp/ringBuffer';
import type { Smoother } from '../dsp/smoother';
import { MAX_BLOCK_FRAME_COUNT } from '../plugin';

/** The sample rate for which the paper gives its lengths in frames. */
const REFERENCE_SAMPLE_RATE = 29_761;

export function scaleLength(referenceLength: number, sampleRate: number): number {
  return Math.round((referenceLength * sampleRate) / REFERENCE_SAMPLE_RATE);
}

/** `processBlock` names the elements of each list. */
interface TankLayout {
  lengths: number[];
  taps: number[];
  sweepRateHz: number;
}

export const LEFT_TANK_LAYOUT: TankLayout = {
  lengths: [908, 4217, 2656, 3163],
  taps: [266, 2111, 2974, 1913, 1996],
  sweepRateHz: 0.71,
};
export const RIGHT_TANK_LAYOUT: TankLayout = {
  lengths: [672, 4453, 1800, 3720],
  taps: [353, 1990, 3627, 1228, 2673],
  sweepRateHz: 0.93,
};

const ALL_LENGTHS = [...LEFT_TANK_LAYOUT.lengths, ...RIGHT_TANK_LAYOUT.lengths];
/** The mean time between two of the four applications of the decay gain in the loop. */
export const DECAY_INTERVAL_SECONDS = ALL_LENGTHS.reduce((sum, length) => sum + length) / 4 / REFERENCE_SAMPLE_RATE;

const FIRST_DIFFUSION = -0.7;
const SECOND_DIFFUSION = 0.5;
/** Sweeping the first all-pass by this many reference frames keeps the tail from ringing. */
const SWEEP_DEPTH = 8;

/** Half of the plate's loop: a swept all-pass, a delay, a low-pass, a second all-pass and a second delay. */
export class PlateTank {
  private readonly layout: TankLayout;
  private readonly allPass1: Float32Array;
  private readonly delay1: Float32Array;
  private readonly allPass2: Float32Array;
  private readonly delay2: Float32Array;
  private position = 0;
  private sweepPhase = 0;
  private dampedSample = 0;

  constructor(
    layout: TankLayout,
    private readonly sampleRate: number,
  ) {
    const scaleLengths = (lengths: number[]): number[] => lengths.map((length) => scaleLength(length, sampleRate));
    this.layout = { ...layout, lengths: scaleLengths(layout.lengths), taps: scaleLengths(layout.taps) };
    // The buffers of both halves have one length, so that they share a position and a mask.
    const frameCount = Math.max(...scaleLengths(ALL_LENGTHS)) + MAX_BLOCK_FRAME_COUNT;
    this.allPass1 = createRingBuffer(frameCount);
    this.delay1 = createRingBuffer(frameCount);
    this.allPass2 = createRingBuffer(frameCount);
    this.delay2 = createRingBuffer(frameCount);
  }

  /** Takes `input` and the end of `otherHalf`, and writes the sum of its taps to `output`. */
  processBlock(
    input: Float32Array,
    otherHalf: PlateTank,
    output: Float32Array,
    frameCount: number,
    controls: { decayGain: Smoother; damping: Smoother },
  ): void {
    const { allPass1, delay1, allPass2, delay2, layout } = this;
    const [allPass1Length, delay1Length, allPass2Length] = layout.lengths;
    const [earlyDelay1Tap, middleDelay1Tap, lateDelay1Tap, allPass2Tap, delay2Tap] = layout.taps;
    const [, , , feedbackLength] = otherHalf.layout.lengths;
    const feedback = otherHalf.delay2;
    const { start: decayStart, step: decayStep } = controls.decayGain;
    const { start: dampingStart, step: dampingStep } = controls.damping;
    const mask = delay1.length - 1;

    let sweptLength = allPass1Length + this.getSweepFrames();
    this.sweepPhase = (this.sweepPhase + (layout.sweepRateHz * frameCount) / this.sampleRate) % 1;
    const sweepStep = (allPass1Length + this.getSweepFrames() - sweptLength) / frameCount;
    let { position, dampedSample } = this;

    for (let frame = 0; frame < frameCount; frame++) {
      const decayGain = decayStart + decayStep * frame;
      sweptLength += sweepStep;
      const wholeLength = sweptLength | 0;
      const newer = allPass1[(position - wholeLength) & mask];
      const delayed1 = newer + (sweptLength - wholeLength) * (allPass1[(position - wholeLength - 1) & mask] - newer);
      const node1 =
        input[frame] + decayGain * feedback[(position - feedbackLength) & mask] - FIRST_DIFFUSION * delayed1;
      allPass1[position] = node1;
      delay1[position] = delayed1 + FIRST_DIFFUSION * node1;

      dampedSample += (dampingStart + dampingStep * frame) * (delay1[(position - delay1Length) & mask] - dampedSample);
      const delayed2 = allPass2[(position - allPass2Length) & mask];
      const node2 = decayGain * dampedSample - SECOND_DIFFUSION * delayed2;
      allPass2[position] = node2;
      delay2[position] = delayed2 + SECOND_DIFFUSION * node2;

      output[frame] =
        delay1[(position - earlyDelay1Tap) & mask] -
        delay1[(position - middleDelay1Tap) & mask] +
        delay1[(position - lateDelay1Tap) & mask] -
        allPass2[(position - allPass2Tap) & mask] +
        delay2[(position - delay2Tap) & mask];
      position = (position + 1) & mask;
    }
    this.position = position;
    this.dampedSample = dampedSample;
  }

  private getSweepFrames(): number {
    return scaleLength(SWEEP_DEPTH, this.sampleRate) * Math.sin(2 * Math.PI * this.sweepPhase);
  }
}
