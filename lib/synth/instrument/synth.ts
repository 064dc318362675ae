import type { StereoSamples } from '@lib/audio/stereoSamples';
import {
  ALL_NOTES_OFF_CONTROLLER,
  ALL_SOUND_OFF_CONTROLLER,
  CONTROL_CHANGE,
  getCommand,
  MAX_DATA_VALUE,
  type MidiMessage,
  MOD_WHEEL_CONTROLLER,
  NOTE_OFF,
  NOTE_ON,
  PITCH_BEND,
  SUSTAIN_CONTROLLER,
} from '@lib/midi/messages';

import { Smoother } from '../dsp/smoother';
import type { Plugin, Processor } from '../plugin';
import { Chorus } from './chorus';
import { Limiter } from './limiter';
import { SYNTH_PARAMETERS, type SynthParameterId, type SynthValues } from './parameters';
import { SYNTH_PRESETS } from './presets';
import { CONTROL_FRAME_COUNT } from './voice';
import { VoiceAllocator } from './voiceAllocator';

/** At this gain a triad stays below the limiter's threshold. */
const VOICE_GAIN = 0.25;
const PITCH_BEND_SEMITONES = 2;
const PITCH_BEND_CENTER = 8192;
const MODULATION_WHEEL_CENTS = 50;
const RESET_ALL_CONTROLLER = 121;

class Synth implements Processor {
  private readonly mix = new Float32Array(CONTROL_FRAME_COUNT);
  private readonly allocator: VoiceAllocator;
  private readonly limiter: Limiter;
  private readonly chorus: Chorus;
  private readonly gain: Smoother;
  private readonly pitchOffset: Smoother;
  private bendSemitones = 0;
  private wheelCents = 0;
  private vibratoPhase = 0;

  constructor(
    private readonly values: SynthValues,
    private readonly sampleRate: number,
  ) {
    this.allocator = new VoiceAllocator(values, sampleRate);
    this.limiter = new Limiter(sampleRate);
    this.chorus = new Chorus(sampleRate);
    this.gain = new Smoother(sampleRate);
    this.pitchOffset = new Smoother(sampleRate);
  }

  /** Responds on every channel. */
  handleMidi([status, number, value = 0]: MidiMessage): void {
    const command = getCommand(status);
    if (command === NOTE_ON && value > 0) {
      this.allocator.pressKey(number, value / MAX_DATA_VALUE);
    } else if (command === NOTE_ON || command === NOTE_OFF) {
      this.allocator.releaseKey(number);
    } else if (command === PITCH_BEND) {
      this.bendSemitones = PITCH_BEND_SEMITONES * (((value << 7) | number) / PITCH_BEND_CENTER - 1);
    } else if (command === CONTROL_CHANGE) {
      this.handleController(number, value);
    }
  }

  processBlock(block: StereoSamples, frameCount: number): void {
    for (let offset = 0; offset < frameCount; offset += CONTROL_FRAME_COUNT) {
      const controlFrameCount = Math.min(frameCount - offset, CONTROL_FRAME_COUNT);
      this.mixVoices(controlFrameCount);
      this.limiter.processBlock(this.mix, controlFrameCount);
      this.chorus.renderBlock(this.mix, block, offset, controlFrameCount, this.values.chorus / 100);
    }
  }

  private handleController(controller: number, value: number): void {
    switch (controller) {
      case MOD_WHEEL_CONTROLLER:
        this.wheelCents = (MODULATION_WHEEL_CENTS * value) / MAX_DATA_VALUE;
        break;
      case SUSTAIN_CONTROLLER:
        this.allocator.setPedal(value > MAX_DATA_VALUE / 2);
        break;
      case ALL_SOUND_OFF_CONTROLLER:
        this.allocator.silenceAllNotes();
        break;
      case RESET_ALL_CONTROLLER:
        this.bendSemitones = this.wheelCents = 0;
        this.allocator.setPedal(false);
        break;
      case ALL_NOTES_OFF_CONTROLLER:
        this.allocator.releaseAllNotes();
        break;
    }
  }

  private mixVoices(frameCount: number): void {
    const { mix, values } = this;
    this.vibratoPhase = (this.vibratoPhase + (values.vibratoRate * frameCount) / this.sampleRate) % 1;
    const vibratoSemitones =
      ((values.vibratoDepth + this.wheelCents) / 100) * Math.sin(2 * Math.PI * this.vibratoPhase);
    const pitchOffset = this.pitchOffset.advanceTo(this.bendSemitones + vibratoSemitones, frameCount);
    mix.fill(0);
    for (const voice of this.allocator.voices) {
      if (voice.state !== 'idle') {
        voice.addBlock(mix, frameCount, pitchOffset);
      }
    }

    this.gain.advanceTo(VOICE_GAIN * 10 ** (values.level / 20), frameCount);
    const { start, step } = this.gain;
    for (let frame = 0; frame < frameCount; frame++) {
      mix[frame] *= start + step * frame;
    }
  }
}

export const SYNTH_PLUGIN: Plugin<SynthParameterId> = {
  parameters: SYNTH_PARAMETERS,
  presets: SYNTH_PRESETS,
  createProcessor: (values, sampleRate) => new Synth(values, sampleRate),
};
