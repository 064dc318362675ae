export const WAVEFORMS = ['Saw', 'Square', 'Pulse', 'Triangle', 'Sine'] as const;
export type Waveform = (typeof WAVEFORMS)[number];

/** Samples per cycle. A table has one more, which repeats the first for interpolation. */
export const TABLE_SIZE = 2048;
/** With four samples per cycle of the top harmonic, the images of linear interpolation stay below -75 dB. */
const MAX_HARMONIC_COUNT = TABLE_SIZE / 4;
/** At 44.1 kHz, the top harmonic of each note is then above 17 kHz. */
const BANDS_PER_OCTAVE = 3;
const MAX_BAND = BANDS_PER_OCTAVE * Math.log2(MAX_HARMONIC_COUNT);
/** Makes the square and the pulse about as loud as the saw. */
const RECTANGLE_GAIN = 0.7;
const QUARTER_CYCLE = TABLE_SIZE / 4;
const RADIANS_PER_SAMPLE = (2 * Math.PI) / TABLE_SIZE;

/** Band-limited cycles, by band and then by waveform index. */
export type Wavetables = Float32Array[][];

let sharedWavetables: Wavetables | undefined;

/** Computes the tables on the first call. They do not depend on the sample rate. */
export function loadWavetables(): Wavetables {
  if (!sharedWavetables) {
    const sine = createTable((index) => Math.sin(index * RADIANS_PER_SAMPLE));
    sharedWavetables = Array.from({ length: MAX_BAND + 1 }, (_, band) =>
      createBand(Math.floor(2 ** (band / BANDS_PER_OCTAVE)), sine),
    );
  }
  return sharedWavetables;
}

/** Returns the brightest table whose harmonics are all below the Nyquist frequency. `cyclesPerFrame` is below 0.5. */
export function selectTable(wavetables: Wavetables, waveformIndex: number, cyclesPerFrame: number): Float32Array {
  const band = Math.floor(BANDS_PER_OCTAVE * Math.log2(0.5 / cyclesPerFrame));
  return wavetables[band < MAX_BAND ? band : MAX_BAND][waveformIndex];
}

/** Sums, shifts and integrals of a band-limited saw add no harmonics. Every fundamental has the phase of the sine. */
function createBand(harmonicCount: number, sine: Float32Array): Float32Array[] {
  const saw = createSaw(harmonicCount);
  const square = subtractShiftedCopies(saw, 0, 2 * QUARTER_CYCLE);
  const tables: Record<Waveform, Float32Array> = {
    Saw: saw,
    Square: square,
    Pulse: subtractShiftedCopies(saw, 3.5 * QUARTER_CYCLE, 2.5 * QUARTER_CYCLE),
    Triangle: integrateSlope(
      (index) => square[(index + QUARTER_CYCLE) % TABLE_SIZE] / (RECTANGLE_GAIN * QUARTER_CYCLE),
    ),
    Sine: sine,
  };
  return WAVEFORMS.map((waveform) => tables[waveform]);
}

/** The slope of a band-limited saw is a sum of cosines, which has the Dirichlet kernel as its closed form. */
function createSaw(harmonicCount: number): Float32Array {
  return integrateSlope((index) => {
    const angle = (index + 0.5) * RADIANS_PER_SAMPLE;
    return (2 / TABLE_SIZE) * (Math.sin((harmonicCount + 0.5) * angle) / Math.sin(angle / 2) - 1);
  });
}

function subtractShiftedCopies(saw: Float32Array, firstShift: number, secondShift: number): Float32Array {
  return createTable(
    (index) => RECTANGLE_GAIN * (saw[(index + firstShift) % TABLE_SIZE] - saw[(index + secondShift) % TABLE_SIZE]),
  );
}

function integrateSlope(getSlope: (index: number) => number): Float32Array {
  let sum = 0;
  return createTable((index) => {
    const sample = sum;
    sum += getSlope(index);
    return sample;
  });
}

function createTable(getSample: (index: number) => number): Float32Array {
  const table = new Float32Array(TABLE_SIZE + 1);
  for (let index = 0; index < TABLE_SIZE; index++) {
    table[index] = getSample(index);
  }
  table[TABLE_SIZE] = table[0];
  return table;
}
