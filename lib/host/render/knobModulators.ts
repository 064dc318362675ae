import type { Knob } from '@lib/api';

import type { PluginInstance } from '../pluginInstance';
import { applyModulation, Modulator } from './modulator';

interface KnobTarget {
  knob: Knob;
  instance: PluginInstance;
}

interface ModulatedKnob extends KnobTarget {
  modulator: Modulator;
}

/** Drives parameters from the modulators of a session's knobs. */
export class KnobModulators {
  private knobs: ModulatedKnob[] = [];

  constructor(private readonly sampleRate: number) {}

  /** A modulator keeps its phase while its slot and type stay the same. */
  setKnobs(targets: KnobTarget[]): void {
    for (const { knob, instance } of this.knobs) {
      instance.setProcessorValue(knob.index, instance.currentBaseValues[knob.index]);
    }
    this.knobs = targets
      .filter(({ knob }) => knob.modulation.type !== 'none')
      .map((target) => ({ ...target, modulator: this.prepareModulator(target.knob) }));
  }

  /** Drops the knobs of every other instance. */
  retainInstances(instances: PluginInstance[]): void {
    this.knobs = this.knobs.filter(({ instance }) => instances.includes(instance));
  }

  handleNoteOn(): void {
    this.knobs.forEach(({ modulator }) => modulator.handleNoteOn());
  }

  /** Passes each modulated value to its processor, and returns them by knob slot. */
  applyValues(): (number | undefined)[] {
    const values: (number | undefined)[] = [];
    for (const { knob, instance, modulator } of this.knobs) {
      const baseValue = instance.currentBaseValues[knob.index];
      const value = applyModulation(baseValue, knob, knob.modulation.depth, modulator.getOutput());
      values[knob.slot] = instance.setProcessorValue(knob.index, value);
    }
    return values;
  }

  advanceFrames(frameCount: number, peak: number): void {
    this.knobs.forEach(({ modulator }) => modulator.advanceFrames(frameCount, peak));
  }

  private prepareModulator({ slot, modulation }: Knob): Modulator {
    const previous = this.knobs.find(({ knob }) => knob.slot === slot && knob.modulation.type === modulation.type);
    if (!previous) {
      return new Modulator(modulation, this.sampleRate);
    }
    previous.modulator.settings = modulation;
    return previous.modulator;
  }
}
