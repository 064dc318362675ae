import type { Ramp } from '../dsp/smoother';
import { approachTarget, Envelope } from './envelope';
import type { SynthValues } from './parameters';
import { SignalPath } from './signalPath';
import type { VoiceControls } from './voiceControls';

/** Envelopes, pitch and cutoff are computed once per this many frames, and gains are interpolated in between. */
export const CONTROL_FRAME_COUNT = 64;

/** The release of a stolen voice: too slow to click, and too fast to be heard as a ninth note. */
const FADE_OUT_MS = 25;
/** -80 dB. */
const SILENT_LEVEL = 1e-4;
/** Middle C has the cutoff that the parameter shows. */
const KEY_TRACKING_CENTER_NOTE = 60;
const VELOCITY_CUTOFF_OCTAVES = 2;

/** `sustained` is held only by the pedal, and `fading` has been stolen. */
type VoiceState = 'idle' | 'held' | 'sustained' | 'released' | 'fading';

export class Voice {
  state: VoiceState = 'idle';
  /** The MIDI note that the pitch glides to. */
  note = 0;
  /** The amplitude envelope's level, scaled by the velocity. */
  gain = 0;
  private pitch = 0;
  /** The velocity in 0..1, after the velocity sensitivity. */
  private intensity = 1;
  private readonly amplitudeEnvelope = new Envelope();
  private readonly filterEnvelope = new Envelope();
  private readonly gainRamp: Ramp = { start: 0, step: 0 };
  private readonly signalPath: SignalPath;

  constructor(
    private readonly values: SynthValues,
    private readonly sampleRate: number,
  ) {
    this.signalPath = new SignalPath(sampleRate);
  }

  get isGateOpen(): boolean {
    return this.state === 'held' || this.state === 'sustained';
  }

  /** `velocity` is in 0..1. */
  startNote(note: number, velocity: number, glideStartNote: number): void {
    this.state = 'held';
    this.note = note;
    this.gain = 0;
    this.pitch = glideStartNote;
    this.intensity = 1 - (this.values.velocity / 100) * (1 - velocity);
    this.amplitudeEnvelope.startAttack();
    this.filterEnvelope.startAttack();
    this.signalPath.resetState();
  }

  /** Adds at most CONTROL_FRAME_COUNT frames to `mix`. */
  addBlock(mix: Float32Array, frameCount: number, controls: VoiceControls): void {
    const { gainRamp, signalPath } = this;
    const elapsedMs = (1000 * frameCount) / this.sampleRate;
    gainRamp.start = this.gain * controls.gain.start;
    this.advanceEnvelopes(elapsedMs);
    this.gain = this.amplitudeEnvelope.level * this.intensity * this.intensity;
    gainRamp.step = (this.gain * controls.gain.end - gainRamp.start) / frameCount;
    if (this.pitch !== this.note) {
      this.pitch = approachTarget(this.pitch, this.note, elapsedMs, this.values.glide);
    }

    this.tuneOscillators(controls);
    signalPath.setFilter(this.getCutoffHz(controls), controls.resonance.end);
    signalPath.addBlock(mix, frameCount, controls.balance, gainRamp);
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

  /** The louder oscillator is detuned less, which keeps the perceived pitch in tune. */
  private tuneOscillators(controls: VoiceControls): void {
    const { signalPath, values } = this;
    const balance = controls.balance.end;
    const secondPowerShare = (balance * balance) / (balance * balance + (1 - balance) * (1 - balance));
    const detune = values.detune / 100;
    const pitch = this.pitch + controls.pitchOffset.end - detune * secondPowerShare;
    signalPath.oscillator1.setTone(values.osc1Waveform, pitch);
    signalPath.oscillator2.setTone(values.osc2Waveform, pitch + detune + values.osc2Pitch);
  }

  private getCutoffHz(controls: VoiceControls): number {
    const trackingOctaves = (controls.keyTracking.end * (this.pitch - KEY_TRACKING_CENTER_NOTE)) / 12;
    const velocityOctaves = VELOCITY_CUTOFF_OCTAVES * (this.intensity - 1);
    const envelopeOctaves = controls.envelopeOctaves.end * this.filterEnvelope.level;
    return 2 ** (controls.cutoffOctaves.end + trackingOctaves + velocityOctaves + envelopeOctaves);
  }
}
