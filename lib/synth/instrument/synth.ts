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
  PITCH_BEND_CENTER,
  RESET_ALL_CONTROLLER,
  SUSTAIN_CONTROLLER,
} from '@lib/midi/messages';

import type { Plugin, Processor } from '../plugin';
import { Chorus } from './chorus';
import { Limiter } from './limiter';
import { SYNTH_PARAMETERS, type SynthParameterId, type SynthValues } from './parameters';
import { SYNTH_PRESETS } from './presets';
import { CONTROL_FRAME_COUNT } from './voice';
import { VoiceAllocator } from './voiceAllocator';
import { VoiceControls } from './voiceControls';

const PITCH_BEND_SEMITONES = 2;
const MODULATION_WHEEL_CENTS = 50;

class Synth implements Processor {
  private readonly mix = new Float32Array(CONTROL_FRAME_COUNT);
  private readonly allocator: VoiceAllocator;
  private readonly limiter: Limiter;
  private readonly chorus: Chorus;
  private readonly controls: VoiceControls;

  constructor(
    private readonly values: SynthValues,
    sampleRate: number,
  ) {
    this.allocator = new VoiceAllocator(values, sampleRate);
    this.limiter = new Limiter(sampleRate);
    this.chorus = new Chorus(sampleRate);
    this.controls = new VoiceControls(values, sampleRate);
  }

  /** Responds on every channel. */
  handleMidi([status, number, value = 0]: MidiMessage): void {
    const command = getCommand(status);
    if (command === NOTE_ON && value > 0) {
      this.allocator.pressKey(number, value / MAX_DATA_VALUE);
    } else if (command === NOTE_ON || command === NOTE_OFF) {
      this.allocator.releaseKey(number);
    } else if (command === PITCH_BEND) {
      this.controls.bendSemitones = PITCH_BEND_SEMITONES * (((value << 7) | number) / PITCH_BEND_CENTER - 1);
    } else if (command === CONTROL_CHANGE) {
      this.handleController(number, value);
    }
  }

  processBlock(block: StereoSamples, frameCount: number): void {
    for (let offset = 0; offset < frameCount; offset += CONTROL_FRAME_COUNT) {
      const controlFrameCount = Math.min(frameCount - offset, CONTROL_FRAME_COUNT);
      this.mixVoices(controlFrameCount);
      this.limiter.processBlock(this.mix, controlFrameCount);
      block.left.set(this.mix.subarray(0, controlFrameCount), offset);
    }
    block.right.set(block.left);
    this.chorus.processBlock(block, frameCount, this.values.chorus / 100);
  }

  private handleController(controller: number, value: number): void {
    switch (controller) {
      case MOD_WHEEL_CONTROLLER:
        this.controls.wheelCents = (MODULATION_WHEEL_CENTS * value) / MAX_DATA_VALUE;
        break;
      case SUSTAIN_CONTROLLER:
        this.allocator.setPedal(value > MAX_DATA_VALUE / 2);
        break;
      case ALL_SOUND_OFF_CONTROLLER:
        this.allocator.silenceAllNotes();
        break;
      case RESET_ALL_CONTROLLER:
        this.controls.bendSemitones = this.controls.wheelCents = 0;
        this.allocator.setPedal(false);
        break;
      case ALL_NOTES_OFF_CONTROLLER:
        this.allocator.releaseAllNotes();
        break;
    }
  }

  private mixVoices(frameCount: number): void {
    const { mix, controls } = this;
    controls.advanceFrames(frameCount);
    mix.fill(0);
    for (const voice of this.allocator.voices) {
      if (voice.state !== 'idle') {
        voice.addBlock(mix, frameCount, controls);
      }
    }
  }
}

export const SYNTH_PLUGIN: Plugin<SynthParameterId> = {
  parameters: SYNTH_PARAMETERS,
  presets: SYNTH_PRESETS,
  createProcessor: (values, sampleRate) => new Synth(values, sampleRate),
};
