import type { Parameter } from '@lib/api';
import type { StereoSamples } from '@lib/audio/stereoSamples';
import type { MidiMessage } from '@lib/midi/messages';

/** The most frames that one `processBlock` call takes, so that processors allocate their buffers once. */
export const MAX_BLOCK_FRAME_COUNT = 128;

export type ParameterDefinition = Omit<Parameter, 'index' | 'id' | 'value' | 'display'>;

/** The current value of each parameter. The host writes them, and a processor reads and smooths them. */
export type ParameterValues<Id extends string = string> = Record<Id, number>;

export interface Preset<Id extends string = string> {
  name: string;
  /** A parameter that is absent takes its default value. */
  values: Partial<ParameterValues<Id>>;
}

export interface Processor {
  /** Replaces the first `frameCount` frames of `block`, which hold the input of an effect. */
  processBlock(block: StereoSamples, frameCount: number, beatsPerMinute: number): void;
  handleMidi?(message: MidiMessage): void;
}

/** A plugin that runs in the app. Its parameter values are its whole state. */
export interface Plugin<Id extends string = string> {
  /** By stable id, in display order. */
  parameters: Record<Id, ParameterDefinition>;
  presets: Preset<Id>[];
  createProcessor(values: Readonly<ParameterValues<Id>>, sampleRate: number): Processor;
}
