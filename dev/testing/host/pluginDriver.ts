import { copySamples, createSilence, sliceSamples, type StereoSamples } from '@lib/audio/stereoSamples';
import { type MidiMessage, NOTE_OFF, NOTE_ON } from '@lib/midi/messages';
import { MAX_BLOCK_FRAME_COUNT, type ParameterValues, type Plugin, type Processor } from '@lib/synth/plugin';

/** Runs one built-in plugin without a host. */
export class PluginDriver<Id extends string> {
  readonly values: ParameterValues<Id>;
  beatsPerMinute = 120;
  private readonly processor: Processor;

  constructor(
    plugin: Plugin<Id>,
    values: Partial<ParameterValues<NoInfer<Id>>> = {},
    readonly sampleRate = 48_000,
  ) {
    const ids = Object.keys(plugin.parameters) as Id[];
    const entries = ids.map((id) => [id, values[id] ?? plugin.parameters[id].defaultValue]);
    this.values = Object.fromEntries(entries);
    this.processor = plugin.createProcessor(this.values, sampleRate);
  }

  sendMidi(message: MidiMessage): void {
    this.processor.handleMidi?.(message);
  }

  pressKeys(notes: number[], velocity = 100): void {
    notes.forEach((note) => this.sendMidi([NOTE_ON, note, velocity]));
  }

  releaseKeys(notes: number[]): void {
    notes.forEach((note) => this.sendMidi([NOTE_OFF, note, 0]));
  }

  /** Renders with a silent input. */
  renderSeconds(seconds: number): StereoSamples {
    return this.processInput(new Float32Array(Math.round(seconds * this.sampleRate)));
  }

  renderImpulseResponse(seconds: number): StereoSamples {
    return this.processInput(new Float32Array(Math.round(seconds * this.sampleRate)).fill(1, 0, 1));
  }

  /** Renders with `input` on both channels. */
  processInput(input: Float32Array): StereoSamples {
    const output = createSilence(input.length);
    copySamples({ left: input, right: input }, output);
    for (let offset = 0; offset < input.length; offset += MAX_BLOCK_FRAME_COUNT) {
      const block = sliceSamples(output, offset, offset + MAX_BLOCK_FRAME_COUNT);
      this.processor.processBlock(block, block.left.length, this.beatsPerMinute);
    }
    return output;
  }
}
