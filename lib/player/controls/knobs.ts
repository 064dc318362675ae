import { createStore } from 'zustand/vanilla';

import type { Modulation, ParameterAddress } from '@lib/api/types.gen';
import { MAX_KNOB_COUNT } from '@lib/constants/protocol';
import {
  clampValue,
  convertPositionToValue,
  convertValueToPosition,
  getTaper,
  quantizeValue,
  type Taper,
  type ValueRange,
} from '@lib/parameters/range';
import { isSameJson } from '@lib/util/equality';
import { UserFacingError } from '@lib/util/errors';

import type { PlayerSession } from '../playerSession';
import { createReference, findParameter, requireParameter, subscribeToInstances } from './parameterReference';
import type { MidiBinding, StoredKnob } from './records';

export interface KnobSlot {
  slot: number;
  address: ParameterAddress;
  /** The knob's range, with its curve. */
  taper: Taper;
  modulation: Modulation;
  midiBinding: MidiBinding | undefined;
}

interface KnobsState {
  /** By slot; undefined for a free slot. */
  slots: (KnobSlot | undefined)[];
}

export const KNOB_LIMIT_MESSAGE = `${MAX_KNOB_COUNT} knobs in use`;

const DEFAULT_MODULATION: Modulation = {
  type: 'none',
  depth: 0.25,
  rateHz: 1,
  shape: 'sine',
  smoothing: 0.5,
  attackMs: 10,
  releaseMs: 200,
  timeMs: 1000,
};

/** The eight knob slots. The host runs their modulators. */
export class Knobs {
  readonly store = createStore<KnobsState>(() => ({ slots: [] }));

  /** A stored knob whose parameter is absent counts as a free slot, and returns with its effect unless it was replaced. */
  constructor(
    private readonly session: PlayerSession,
    private storedKnobs: StoredKnob[],
  ) {
    this.publishSlots();
    subscribeToInstances(session, () => this.publishSlots());
  }

  /** Returns the slot of the knob that controls `address`. */
  findSlot({ instanceId, index }: ParameterAddress): number | undefined {
    return this.listKnobs().find(({ address }) => address.instanceId === instanceId && address.index === index)?.slot;
  }

  /**
   * Assigns the parameter to `slot`, by default the first free one, and returns the slot. The slot keeps its
   * modulation and MIDI binding. A parameter has one knob, so it leaves the slot that it had.
   */
  assignParameter(address: ParameterAddress, slot: number = this.store.getState().slots.indexOf(undefined)): number {
    if (slot < 0) {
      throw new UserFacingError(KNOB_LIMIT_MESSAGE);
    }
    const { min, max } = requireParameter(this.session, address);
    const { modulation = DEFAULT_MODULATION, midiBinding } = this.store.getState().slots[slot] ?? {};
    const previousSlot = this.findSlot(address);
    this.storedKnobs = [
      ...this.storedKnobs.filter((knob) => knob.slot !== slot && knob.slot !== previousSlot),
      { slot, parameter: createReference(this.session, address), range: { min, max }, modulation, midiBinding },
    ];
    this.publishSlots();
    return slot;
  }

  /** Returns the function that undoes it. */
  clearSlot(slot: number): () => void {
    const { address, taper, modulation, midiBinding } = this.requireKnob(slot);
    this.storedKnobs = this.storedKnobs.filter((knob) => knob.slot !== slot);
    this.publishSlots();
    return () => {
      if (this.session.getParameter(address) !== undefined) {
        this.assignParameter(address, slot);
        this.updateKnob(slot, { range: { min: taper.min, max: taper.max }, modulation, midiBinding });
      }
    };
  }

  /** Also moves the parameter's value into the range. */
  setRange(slot: number, { min, max }: ValueRange): void {
    this.updateKnob(slot, { range: { min: Math.min(min, max), max: Math.max(min, max) } });
    const { address, taper } = this.requireKnob(slot);
    const parameter = requireParameter(this.session, address);
    this.session.setParameter(address, quantizeValue(parameter, clampValue(parameter.value, taper)));
  }

  setModulation(slot: number, changes: Partial<Modulation>): void {
    this.updateKnob(slot, { modulation: { ...this.requireKnob(slot).modulation, ...changes } });
  }

  setMidiBinding(slot: number, midiBinding: MidiBinding | undefined): void {
    this.updateKnob(slot, { midiBinding });
  }

  /** Returns the position in 0..1 of the base value. */
  getPosition(slot: number): number {
    const { address, taper } = this.requireKnob(slot);
    return convertValueToPosition(requireParameter(this.session, address).value, taper);
  }

  setPosition(slot: number, position: number): void {
    const { address, taper } = this.requireKnob(slot);
    const value = convertPositionToValue(position, taper);
    this.session.setParameter(address, quantizeValue(requireParameter(this.session, address), value));
  }

  /** Sets the parameter's default value, or the nearest value in the knob's range. */
  resetValue(slot: number): void {
    const { address, taper } = this.requireKnob(slot);
    const parameter = requireParameter(this.session, address);
    this.session.setParameter(address, quantizeValue(parameter, clampValue(parameter.defaultValue, taper)));
  }

  listKnobs(): KnobSlot[] {
    return this.store.getState().slots.filter((knob) => knob !== undefined);
  }

  listStoredKnobs(): StoredKnob[] {
    return this.storedKnobs;
  }

  private requireKnob(slot: number): KnobSlot {
    const knob = this.store.getState().slots[slot];
    if (knob === undefined) {
      throw new Error(`knob slot ${slot} has no parameter`);
    }
    return knob;
  }

  private updateKnob(slot: number, changes: Partial<StoredKnob>): void {
    this.storedKnobs = this.storedKnobs.map((knob) => (knob.slot === slot ? { ...knob, ...changes } : knob));
    this.publishSlots();
  }

  /** An unchanged slot keeps its object, so that only the edited knob renders again. */
  private publishSlots(): void {
    const previousSlots = this.store.getState().slots;
    const slots = Array.from({ length: MAX_KNOB_COUNT }, (_, slot) => {
      const knob = this.resolveSlot(slot);
      return isSameJson(knob, previousSlots[slot]) ? previousSlots[slot] : knob;
    });
    this.store.setState({ slots });
    this.session.setKnobs(
      this.listKnobs().map(({ slot, address, taper: { min, max }, modulation }) => ({
        slot,
        ...address,
        min,
        max,
        modulation,
      })),
    );
  }

  private resolveSlot(slot: number): KnobSlot | undefined {
    const knob = this.storedKnobs.find((storedKnob) => storedKnob.slot === slot);
    const parameter = knob && findParameter(this.session, knob.parameter);
    if (knob === undefined || parameter === undefined) {
      return undefined;
    }
    const range = { min: clampValue(knob.range.min, parameter), max: clampValue(knob.range.max, parameter) };
    return {
      slot,
      address: { instanceId: knob.parameter.instanceId, index: parameter.index },
      taper: getTaper(parameter, range),
      modulation: knob.modulation,
      midiBinding: knob.midiBinding,
    };
  }
}

/** Returns whether the modulator's output is in -1..1 instead of 0..1. */
export function isBipolar({ type }: Modulation): boolean {
  'worklet';
  return type === 'lfo' || type === 'random';
}

/** Returns the lowest and highest value that `modulation` can give a knob whose base value is `baseValue`. */
export function getModulationExtent(baseValue: number, range: ValueRange, modulation: Modulation): ValueRange {
  'worklet';
  const amplitude = modulation.type === 'none' ? 0 : modulation.depth * (range.max - range.min);
  return {
    min: clampValue(isBipolar(modulation) ? baseValue - amplitude : baseValue, range),
    max: clampValue(baseValue + amplitude, range),
  };
}
