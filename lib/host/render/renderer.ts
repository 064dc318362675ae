import type { AudioBlock } from '@lib/audio/audioMessages';
import { copySamples, createSilence, sliceSamples, type StereoSamples } from '@lib/audio/stereoSamples';
import { DEFAULT_BEATS_PER_MINUTE } from '@lib/constants/protocol';
import { HeldNotes } from '@lib/midi/heldNotes';
import { isNoteOn, type MidiMessage } from '@lib/midi/messages';
import { findPeak } from '@lib/synth/dsp/peak';
import { MAX_BLOCK_FRAME_COUNT } from '@lib/synth/plugin';

import type { PluginInstance } from '../pluginInstance';
import { type Effect, EffectsChain } from './effectsChain';
import { EventQueue, type QueuedEvent } from './eventQueue';
import { KnobModulators } from './knobModulators';
import { VolumeControl } from './volumeControl';

/** +18 dBFS. No music reaches it, and an unstable filter passes it within milliseconds. */
const RUNAWAY_LEVEL = 8;
/** Turns a continuing fault into silence instead of a buzz. */
const FAULT_MUTE_SECONDS = 0.25;

interface RenderJob {
  startFrame: number;
  frameCount: number;
  /** Events that came with the request. They do not wait behind queued events of later frames. */
  events?: QueuedEvent[];
  input?: StereoSamples;
}

/** Renders the next slice of a job, and returns the job's audio after the last one. Throws whatever a plugin throws. */
export type SliceRenderer = () => AudioBlock | undefined;

export function renderAllSlices(renderSlice: SliceRenderer): AudioBlock {
  let output: AudioBlock | undefined;
  while (!output) {
    output = renderSlice();
  }
  return output;
}

/** The signal path of one session: the main plugin, the effects, the fault guard and the volume. */
export class Renderer {
  beatsPerMinute = DEFAULT_BEATS_PER_MINUTE;
  /** The frame after the latest job. */
  nextFrame: number | undefined;
  readonly events = new EventQueue();
  readonly modulators: KnobModulators;
  readonly volume: VolumeControl;
  private readonly jobEvents = new EventQueue();
  private readonly effects: EffectsChain;
  private readonly heldNotes = new HeldNotes();
  private readonly block = createSilence(MAX_BLOCK_FRAME_COUNT);
  private remainingMuteFrames = 0;

  constructor(
    private readonly mainInstance: PluginInstance,
    readonly sampleRate: number,
  ) {
    this.modulators = new KnobModulators(sampleRate);
    this.volume = new VolumeControl(sampleRate);
    this.effects = new EffectsChain(sampleRate);
  }

  setEffects(effects: Effect[]): void {
    if (this.nextFrame === undefined) {
      this.effects.setEffects(effects);
    } else {
      this.effects.fadeToEffects(effects);
    }
    this.modulators.retainInstances([this.mainInstance, ...effects.map(({ instance }) => instance)]);
  }

  applyMidi(message: MidiMessage): void {
    this.heldNotes.trackMessage(message);
    if (isNoteOn(message)) {
      this.modulators.handleNoteOn();
    }
    this.mainInstance.processor.handleMidi?.(message);
  }

  /** Releases every key and pedal, including those whose events are still queued. */
  releaseNotes(): void {
    this.events.expediteEvents();
    this.events.addEvent({
      frame: 0,
      apply: () => this.heldNotes.listReleaseMessages().forEach((message) => this.applyMidi(message)),
    });
  }

  /** If the previous job was abandoned, its remaining events apply at once, because they may be note-offs. */
  startJob({ startFrame, frameCount, events = [], input }: RenderJob): SliceRenderer {
    this.jobEvents.expediteEvents();
    if (this.nextFrame !== undefined && this.nextFrame !== startFrame) {
      this.events.expediteEvents();
    }
    this.nextFrame = startFrame + frameCount;
    events.forEach((event) => this.jobEvents.addEvent(event));

    const { left, right } = createSilence(frameCount);
    const output: AudioBlock = {
      left,
      right,
      isPushed: false,
      startFrame,
      peakLeft: 0,
      peakRight: 0,
      modulatedValues: [],
    };
    let offset = 0;
    return () => {
      this.events.applyDueEvents(startFrame + offset);
      this.jobEvents.applyDueEvents(startFrame + offset);
      const nextEventOffset = Math.min(this.events.nextFrame, this.jobEvents.nextFrame) - startFrame;
      const endOffset = Math.min(offset + MAX_BLOCK_FRAME_COUNT, nextEventOffset, frameCount);
      this.renderBlock(output, offset, endOffset - offset, input && sliceSamples(input, offset, endOffset));
      offset = endOffset;
      if (offset < frameCount) {
        return undefined;
      }
      output.modulatedValues = this.modulators.applyValues();
      return output;
    };
  }

  private renderBlock(output: AudioBlock, offset: number, frameCount: number, input?: StereoSamples): void {
    const { block } = this;
    const isMuted = this.remainingMuteFrames > 0;
    this.clearBlock();
    if (isMuted) {
      this.remainingMuteFrames -= frameCount;
    } else {
      this.processPlugins(frameCount, input);
    }

    let peakLeft = findPeak(block.left, frameCount);
    let peakRight = findPeak(block.right, frameCount);
    if (peakLeft > RUNAWAY_LEVEL || peakRight > RUNAWAY_LEVEL) {
      this.handleFault();
      peakLeft = peakRight = 0;
    }
    this.modulators.advanceFrames(frameCount, Math.max(peakLeft, peakRight));
    if (this.volume.processBlock(block, frameCount, isMuted)) {
      peakLeft = findPeak(block.left, frameCount);
      peakRight = findPeak(block.right, frameCount);
    }

    copySamples(sliceSamples(block, 0, frameCount), output, offset);
    output.peakLeft = Math.max(output.peakLeft, peakLeft);
    output.peakRight = Math.max(output.peakRight, peakRight);
  }

  private processPlugins(frameCount: number, input?: StereoSamples): void {
    if (input) {
      copySamples(input, this.block);
    }
    this.modulators.applyValues();
    this.mainInstance.processor.processBlock(this.block, frameCount, this.beatsPerMinute);
    this.effects.processBlock(this.block, frameCount, this.beatsPerMinute);
  }

  /** Resets every processor, because a NaN that has entered a feedback path stays there. */
  private handleFault(): void {
    this.clearBlock();
    this.remainingMuteFrames = FAULT_MUTE_SECONDS * this.sampleRate;
    [this.mainInstance, ...this.effects.listInstances()].forEach((instance) => instance.resetProcessor());
  }

  private clearBlock(): void {
    this.block.left.fill(0);
    this.block.right.fill(0);
  }
}
