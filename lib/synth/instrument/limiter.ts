const THRESHOLD = 0.55;
/** Peaks that pass during the attack are bent from here towards the ceiling. */
const KNEE = 0.65;
/** -2 dBFS, which leaves headroom for the effects. */
const CEILING = 0.8;
const ATTACK_SECONDS = 0.001;
/** Much longer than a period of the lowest note, so that the gain does not distort the waveform. */
const RELEASE_SECONDS = 0.4;

/** Keeps chords and resonant peaks below full scale without adding latency. Quieter audio is unchanged. */
export class Limiter {
  private gain = 1;

  constructor(private readonly sampleRate: number) {}

  processBlock(samples: Float32Array, frameCount: number): void {
    let squaredPeak = THRESHOLD * THRESHOLD;
    for (let frame = 0; frame < frameCount; frame++) {
      const sample = samples[frame];
      if (sample * sample > squaredPeak) {
        squaredPeak = sample * sample;
      }
    }
    let { gain } = this;
    const targetGain = THRESHOLD / Math.sqrt(squaredPeak);
    const timeConstantFrames = (targetGain < gain ? ATTACK_SECONDS : RELEASE_SECONDS) * this.sampleRate;
    this.gain = targetGain + (gain - targetGain) * Math.exp(-frameCount / timeConstantFrames);

    const gainStep = (this.gain - gain) / frameCount;
    for (let frame = 0; frame < frameCount; frame++) {
      gain += gainStep;
      const sample = gain * samples[frame];
      samples[frame] = sample > KNEE || sample < -KNEE ? saturateSample(sample) : sample;
    }
  }
}

function saturateSample(sample: number): number {
  const headroom = CEILING - KNEE;
  return Math.sign(sample) * (KNEE + headroom * Math.tanh((Math.abs(sample) - KNEE) / headroom));
}
