import { concatenateSamples, createSilence, sliceSamples, type StereoSamples } from './stereoSamples';

const TAP_COUNT = 24;
/** Rounding a position to one of this many phases leaves an error below -80 dB at 1 kHz. */
const PHASE_COUNT = 1024;
/** As a share of the lower Nyquist frequency. The rest is the filter's transition band. */
const CUTOFF_FRACTION = 0.94;

/** A streaming windowed-sinc sample rate converter. Its output lags its input by TAP_COUNT / 2 input frames. */
export class Resampler {
  private readonly kernels: Float32Array;
  private readonly nominalStep: number;
  private history = createSilence(TAP_COUNT - 1);
  /** The next output frame's position, in frames from the start of `history`. */
  private position = 0;

  constructor(inputSampleRate: number, outputSampleRate: number) {
    this.nominalStep = inputSampleRate / outputSampleRate;
    this.kernels = createKernels(CUTOFF_FRACTION * Math.min(1, 1 / this.nominalStep));
  }

  /** Returns new samples within -1..1. A `speed` above 1 yields fewer frames. */
  process(samples: StereoSamples, speed: number = 1): StereoSamples {
    const input = concatenateSamples([this.history, samples]);
    const step = this.nominalStep * speed;
    const inputFrameCount = samples.left.length;
    const output = createSilence(Math.max(0, Math.ceil((inputFrameCount - this.position) / step)));
    this.filterChannel(input.left, output.left, step);
    this.filterChannel(input.right, output.right, step);
    this.position = Math.max(0, this.position + output.left.length * step - inputFrameCount);
    this.history = sliceSamples(input, inputFrameCount);
    return output;
  }

  private filterChannel(input: Float32Array, output: Float32Array, step: number): void {
    const { kernels, position } = this;
    const maxPhasePosition = (input.length - TAP_COUNT + 1) * PHASE_COUNT - 1;
    for (let index = 0; index < output.length; index++) {
      const phasePosition = Math.min(Math.floor((position + index * step) * PHASE_COUNT), maxPhasePosition);
      const inputIndex = Math.floor(phasePosition / PHASE_COUNT);
      const kernelIndex = (phasePosition % PHASE_COUNT) * TAP_COUNT;
      let sum = 0;
      for (let tap = 0; tap < TAP_COUNT; tap++) {
        sum += input[inputIndex + tap] * kernels[kernelIndex + tap];
      }
      output[index] = sum > 1 ? 1 : sum < -1 ? -1 : sum;
    }
  }
}

/** Returns one Blackman-windowed sinc per phase. `cutoff` is a share of the input's Nyquist frequency. */
function createKernels(cutoff: number): Float32Array {
  return new Float32Array(PHASE_COUNT * TAP_COUNT).map((_, index) => {
    const distance = (index % TAP_COUNT) - (TAP_COUNT / 2 - 1) - Math.floor(index / TAP_COUNT) / PHASE_COUNT;
    const angle = (2 * Math.PI * distance) / TAP_COUNT;
    const window = 0.42 + 0.5 * Math.cos(angle) + 0.08 * Math.cos(2 * angle);
    return window * (distance === 0 ? cutoff : Math.sin(Math.PI * cutoff * distance) / (Math.PI * distance));
  });
}
