import { findPeak } from '../dsp/peak';

const THRESHOLD = 0.55;
/** Peaks that pass during the attack are bent from here towards the ceiling. */
const KNEE = 0.65;
/** -2 dBFS, which leaves headroom for the effects. */
const CEILING = 0.8;
const ATTACK_SECONDS = 0.001;
/** Longer than the beats within a chord, so that the gain stays constant instead of modulating the sound. */
const HOLD_SECONDS = 0.25;
/** A peak within 1 dB of the threshold restarts the hold. */
const HOLD_LEVEL = 0.9 * THRESHOLD;
const RELEASE_SECONDS = 0.4;

/** Keeps chords and resonant peaks below full scale without adding latency. Quieter audio is unchanged. */
export class Limiter {
  private gain = 1;
  private remainingHoldFrames = 0;

  constructor(private readonly sampleRate: number) {}

  processBlock(samples: Float32Array, frameCount: number): void {
    let { gain } = this;
    this.advanceGain(findPeak(samples, frameCount), frameCount);
    const gainStep = (this.gain - gain) / frameCount;
    for (let frame = 0; frame < frameCount; frame++) {
      gain += gainStep;
      const sample = gain * samples[frame];
      samples[frame] = sample > KNEE || sample < -KNEE ? saturateSample(sample) : sample;
    }
  }

  private advanceGain(peak: number, frameCount: number): void {
    const isNearThreshold = peak * this.gain > HOLD_LEVEL;
    this.remainingHoldFrames = isNearThreshold ? HOLD_SECONDS * this.sampleRate : this.remainingHoldFrames - frameCount;
    const targetGain = THRESHOLD / Math.max(peak, THRESHOLD);
    const isAttacking = targetGain < this.gain;
    if (isAttacking || this.remainingHoldFrames <= 0) {
      const timeConstantFrames = (isAttacking ? ATTACK_SECONDS : RELEASE_SECONDS) * this.sampleRate;
      this.gain = targetGain + (this.gain - targetGain) * Math.exp(-frameCount / timeConstantFrames);
    }
  }
}

function saturateSample(sample: number): number {
  const headroom = CEILING - KNEE;
  return Math.sign(sample) * (KNEE + headroom * Math.tanh((Math.abs(sample) - KNEE) / headroom));
}
