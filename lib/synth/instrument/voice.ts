import { Smoother } from '../dsp/smoother';
import { approachTarget, Envelope } from './envelope';
import { LadderFilter } from './ladderFilter';
import { OscillatorPair } from './oscillatorPair';
import type { SynthValues } from './parameters';

/** Envelopes and pitch are computed once per this many frames, and gains are interpolated in between. */
export const CONTROL_FRAME_COUNT = 64;

/** The release of a stolen voice: too slow to click, and too fast to be heard as a ninth note. */
const FADE_OUT_MS = 15;
/** -80 dB. */
const SILENT_LEVEL = 1e-4;
/** Middle C has the cutoff that the parameter shows. */
const KEY_TRACKING_CENTER_NOTE = 60;
const VELOCITY_CUTOFF_OCTAVES = 2;

/** `sustained` is held only by the pedal, and `fading` has been stolen. */
export type VoiceState = 'idle' | 'held' | 'sustained' | 'released' | 'fading';

export class Voice {
  state: VoiceState = 'idle';
  /** The MIDI note that the pitch glides to. */
  note = 0;
  private pitch = 0;
  /** The velocity in 0..1, after the velocity sensitivity. */
  private intensity = 1;
  private readonly amplitudeEnvelope = new Envelope();
  private readonly filterEnvelope = new Envelope();
  private readonly samples = new Float32Array(CONTROL_FRAME_COUNT);
  private readonly oscillators: OscillatorPair;
  private readonly filter: LadderFilter;
  private readonly cutoffOctaves: Smoother;
  private readonly envelopeOctaves: Smoother;

  constructor(
    private readonly values: SynthValues,
    private readonly sampleRate: number,
  ) {
    this.oscillators = new OscillatorPair(values, sampleRate);
    this.filter = new LadderFilter(sampleRate);
    this.cutoffOctaves = new Smoother(sampleRate);
    this.envelopeOctaves = new Smoother(sampleRate);
  }

  get gain(): number {
    return this.amplitudeEnvelope.level * this.intensity * this.intensity;
  }

  get isGateOpen(): boolean {
    return this.state === 'held' || this.state === 'sustained';
  }

  /** `velocity` is in 0..1. */
  startNote(note: number, velocity: number, glideStartNote: number): void {
    this.state = 'held';
    this.note = note;
    this.pitch = glideStartNote;
    this.intensity = 1 - (this.values.velocity / 100) * (1 - velocity);
    this.amplitudeEnvelope.startAttack();
    this.filterEnvelope.startAttack();
    this.oscillators.resetState();
    this.filter.resetState();
    this.cutoffOctaves.clearValue();
    this.envelopeOctaves.clearValue();
  }

  /** Adds at most CONTROL_FRAME_COUNT frames to `mix`. `pitchOffset` is in semitones. */
  addBlock(mix: Float32Array, frameCount: number, pitchOffset: number): void {
    const { samples, values } = this;
    const elapsedMs = (1000 * frameCount) / this.sampleRate;
    let gain = this.gain;
    this.advanceEnvelopes(elapsedMs);
    const gainStep = (this.gain - gain) / frameCount;
    this.pitch = approachTarget(this.pitch, this.note, elapsedMs, values.glide);

    this.oscillators.renderBlock(samples, frameCount, this.pitch + pitchOffset);
    this.filter.processBlock(samples, frameCount, this.advanceCutoff(frameCount), values.resonance / 100);
    for (let frame = 0; frame < frameCount; frame++) {
      gain += gainStep;
      mix[frame] += gain * samples[frame];
    }
  }

  private advanceEnvelopes(elapsedMs: number): void {
    const { amplitudeEnvelope, filterEnvelope, values } = this;
    if (this.isGateOpen) {
      amplitudeEnvelope.advanceHeld(elapsedMs, values.attack, values.decay, values.sustain / 100);
      filterEnvelope.advanceHeld(elapsedMs, values.filterAttack, values.filterDecay, values.filterSustain / 100);
      return;
    }
    amplitudeEnvelope.advanceReleased(elapsedMs, this.state === 'fading' ? FADE_OUT_MS : values.release);
    filterEnvelope.advanceReleased(elapsedMs, values.filterRelease);
    if (amplitudeEnvelope.level < SILENT_LEVEL) {
      this.state = 'idle';
    }
  }

  /** Returns the cutoff in Hz at the end of the block. */
  private advanceCutoff(frameCount: number): number {
    const { values } = this;
    const trackingOctaves = (values.keyTracking / 100) * ((this.pitch - KEY_TRACKING_CENTER_NOTE) / 12);
    const velocityOctaves = VELOCITY_CUTOFF_OCTAVES * (this.intensity - 1);
    const octaves = this.cutoffOctaves.advanceTo(Math.log2(values.cutoff) + trackingOctaves, frameCount);
    const envelopeOctaves = this.envelopeOctaves.advanceTo(values.filterEnvelope, frameCount);
    return 2 ** (octaves + velocityOctaves + envelopeOctaves * this.filterEnvelope.level);
  }
}
