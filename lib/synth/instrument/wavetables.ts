import { sleep } from '@lib/util/sleep';

export const WAVEFORMS = ['Saw', 'Square', 'Pulse', 'Triangle', 'Sine'] as const;
export type Waveform = (typeof WAVEFORMS)[number];

const CYCLE_LENGTH = 2048;
/** A phase is a fixed-point table index, because Hermes truncates a fractional number slowly. */
export const PHASE_FRACTION_BITS = 19;
export const PHASE_RANGE = CYCLE_LENGTH << PHASE_FRACTION_BITS;

/** With four samples per period of the top harmonic, the images of linear interpolation stay below -75 dB. */
const MAX_HARMONIC_COUNT = CYCLE_LENGTH / 4;
/** At 44.1 kHz, a note then keeps its harmonics up to 17 kHz. */
const BANDS_PER_OCTAVE = 3;
const MAX_BAND = BANDS_PER_OCTAVE * Math.log2(MAX_HARMONIC_COUNT);
/** Makes the square and the pulse about as loud as the saw. */
const RECTANGLE_GAIN = 0.7;
const QUARTER_CYCLE = CYCLE_LENGTH / 4;
const INDEX_MASK = CYCLE_LENGTH - 1;
const RADIANS_PER_SAMPLE = (2 * Math.PI) / CYCLE_LENGTH;

/** One band-limited cycle. */
interface Wavetable {
  samples: Float32Array;
  /** The change per unit of phase from each sample to the next. */
  slopes: Float32Array;
}

export const SILENT_WAVETABLE: Wavetable = {
  samples: new Float32Array(CYCLE_LENGTH),
  slopes: new Float32Array(CYCLE_LENGTH),
};

const sharedWavetables: Wavetable[][] = [];
let sharedSine: Wavetable | undefined;

/** Returns the tables by band and then by waveform index. They serve every sample rate. */
export function loadWavetables(): Wavetable[][] {
  while (sharedWavetables.length <= MAX_BAND) {
    addNextBand();
  }
  return sharedWavetables;
}

/** Does the work of the first `loadWavetables` in one task per band, so that other sessions keep playing. */
export async function precomputeWavetables(): Promise<void> {
  while (sharedWavetables.length <= MAX_BAND) {
    addNextBand();
    await sleep(0);
  }
}

function addNextBand(): void {
  sharedSine ??= createWavetable(
    new Float32Array(CYCLE_LENGTH).map((_, index) => Math.sin(index * RADIANS_PER_SAMPLE)),
  );
  sharedWavetables.push(createBand(Math.floor(2 ** (sharedWavetables.length / BANDS_PER_OCTAVE)), sharedSine));
}

/** Returns the highest band whose harmonics are all below the Nyquist frequency. It is negative if there is none. */
export function getBrightestBand(cyclesPerFrame: number): number {
  const band = Math.floor(BANDS_PER_OCTAVE * Math.log2(0.5 / cyclesPerFrame));
  return band < MAX_BAND ? band : MAX_BAND;
}

/** Sums, shifts and integrals of a band-limited saw add no harmonics. Every fundamental has the phase of the sine. */
function createBand(harmonicCount: number, sine: Wavetable): Wavetable[] {
  const saw = createSaw(harmonicCount);
  const square = subtractShiftedCopies(saw, 0, 2 * QUARTER_CYCLE);
  const triangleSlope = 1 / (RECTANGLE_GAIN * QUARTER_CYCLE);
  const wavetables: Record<Waveform, Wavetable> = {
    Saw: createWavetable(saw),
    Square: createWavetable(square),
    Pulse: createWavetable(subtractShiftedCopies(saw, -0.5 * QUARTER_CYCLE, -1.5 * QUARTER_CYCLE)),
    Triangle: createWavetable(integrateSlope((index) => triangleSlope * square[(index + QUARTER_CYCLE) & INDEX_MASK])),
    Sine: sine,
  };
  return WAVEFORMS.map((waveform) => wavetables[waveform]);
}

/** The slope of a band-limited saw is a sum of cosines, which has the Dirichlet kernel as its closed form. */
function createSaw(harmonicCount: number): Float32Array {
  const { sin } = Math;
  return integrateSlope((index) => {
    const angle = (index + 0.5) * RADIANS_PER_SAMPLE;
    return (2 / CYCLE_LENGTH) * (sin((harmonicCount + 0.5) * angle) / sin(angle / 2) - 1);
  });
}

function subtractShiftedCopies(saw: Float32Array, firstShift: number, secondShift: number): Float32Array {
  return saw.map(
    (_, index) => RECTANGLE_GAIN * (saw[(index + firstShift) & INDEX_MASK] - saw[(index + secondShift) & INDEX_MASK]),
  );
}

function integrateSlope(getSlope: (index: number) => number): Float32Array {
  const samples = new Float32Array(CYCLE_LENGTH);
  let sum = 0;
  for (let index = 0; index < CYCLE_LENGTH; index++) {
    samples[index] = sum;
    sum += getSlope(index);
  }
  return samples;
}

function createWavetable(samples: Float32Array): Wavetable {
  const slopes = new Float32Array(CYCLE_LENGTH);
  for (let index = 0; index < CYCLE_LENGTH; index++) {
    slopes[index] = (samples[(index + 1) & INDEX_MASK] - samples[index]) / (1 << PHASE_FRACTION_BITS);
  }
  return { samples, slopes };
}
