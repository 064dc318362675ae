import { Smoother } from '../dsp/smoother';
import type { SynthValues } from './parameters';

/** At this gain a triad stays below the limiter's threshold. */
const VOICE_GAIN = 0.25;

/** The smoothed controls that all voices share. */
export class VoiceControls {
  bendSemitones = 0;
  /** The vibrato that the modulation wheel adds. */
  wheelCents = 0;
  /** Pitch bend and vibrato, in semitones. */
  readonly pitchOffset: Smoother;
  readonly balance: Smoother;
  /** The base 2 logarithm of the cutoff in Hz. */
  readonly cutoffOctaves: Smoother;
  readonly envelopeOctaves: Smoother;
  readonly keyTracking: Smoother;
  readonly resonance: Smoother;
  readonly gain: Smoother;
  private vibratoPhase = 0;

  constructor(
    private readonly values: SynthValues,
    private readonly sampleRate: number,
  ) {
    this.pitchOffset = new Smoother(sampleRate);
    this.balance = new Smoother(sampleRate);
    this.cutoffOctaves = new Smoother(sampleRate);
    this.envelopeOctaves = new Smoother(sampleRate);
    this.keyTracking = new Smoother(sampleRate);
    this.resonance = new Smoother(sampleRate);
    this.gain = new Smoother(sampleRate);
  }

  advanceFrames(frameCount: number): void {
    const { values } = this;
    this.vibratoPhase = (this.vibratoPhase + (values.vibratoRate * frameCount) / this.sampleRate) % 1;
    const vibratoCents = (values.vibratoDepth + this.wheelCents) * Math.sin(2 * Math.PI * this.vibratoPhase);
    this.pitchOffset.advanceTo(this.bendSemitones + vibratoCents / 100, frameCount);
    this.balance.advanceTo(values.oscMix / 100, frameCount);
    this.cutoffOctaves.advanceTo(Math.log2(values.cutoff), frameCount);
    this.envelopeOctaves.advanceTo(values.filterEnvelope, frameCount);
    this.keyTracking.advanceTo(values.keyTracking / 100, frameCount);
    this.resonance.advanceTo(values.resonance / 100, frameCount);
    this.gain.advanceTo(VOICE_GAIN * 10 ** (values.level / 20), frameCount);
  }
}
