import { createStore } from 'zustand/vanilla';

import {
  ALL_SOUND_OFF_CONTROLLER,
  CONTROL_CHANGE,
  getChannel,
  getCommand,
  MAX_DATA_VALUE,
  type MidiMessage,
} from '@lib/midi/messages';

import type { Knobs } from './knobs';
import type { MidiBinding } from './records';

const LEARN_TIMEOUT_MS = 10_000;

/** A controller takes over when it is this close to the knob: two of its 127 steps. */
const TAKEOVER_DISTANCE = 2 / MAX_DATA_VALUE;

export type MidiLearn =
  | { phase: 'idle' }
  /** `deadline` is in `Date.now()` milliseconds. */
  | { phase: 'listening'; slot: number; deadline: number }
  /** The received controller is bound to `boundSlot`. `moveBinding` or `cancelLearn` answers the prompt. */
  | { phase: 'conflict'; slot: number; boundSlot: number; binding: MidiBinding }
  | { phase: 'timed_out'; slot: number };

/** Where a controller and its knob were after the controller's previous message. */
interface TakeoverState {
  controllerPosition: number;
  /** Undefined if that message did not move the knob. */
  knobPosition: number | undefined;
}

/** Binds hardware controllers to knobs through MIDI learn, and moves the knobs with soft takeover. */
export class MidiMapping {
  readonly store = createStore<{ learn: MidiLearn }>(() => ({ learn: { phase: 'idle' } }));
  private readonly takeoverStates = new Map<number, TakeoverState>();
  private learnTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly knobs: Knobs) {}

  startLearn(slot: number): void {
    this.setLearn({ phase: 'listening', slot, deadline: Date.now() + LEARN_TIMEOUT_MS });
    this.learnTimer = setTimeout(() => this.setLearn({ phase: 'timed_out', slot }), LEARN_TIMEOUT_MS);
  }

  cancelLearn(): void {
    this.setLearn({ phase: 'idle' });
  }

  moveBinding(): void {
    const { learn } = this.store.getState();
    if (learn.phase === 'conflict') {
      this.knobs.setMidiBinding(learn.boundSlot, undefined);
      this.bindController(learn.slot, learn.binding);
    }
  }

  /** Returns whether `message` was consumed, in which case the plugin must not get it. */
  handleMessage([status, controller, value]: MidiMessage): boolean {
    if (getCommand(status) !== CONTROL_CHANGE || controller >= ALL_SOUND_OFF_CONTROLLER) {
      return false;
    }
    const binding = { channel: getChannel(status), controller };
    const boundSlot = this.findBoundSlot(binding);
    const { learn } = this.store.getState();
    if (learn.phase === 'listening') {
      if (boundSlot === undefined || boundSlot === learn.slot) {
        this.bindController(learn.slot, binding);
      } else {
        this.setLearn({ phase: 'conflict', slot: learn.slot, boundSlot, binding });
      }
      return true;
    }
    const isAwaitingAnswer = learn.phase === 'conflict' && learn.boundSlot === boundSlot;
    if (boundSlot !== undefined && !isAwaitingAnswer) {
      this.moveKnob(boundSlot, value / MAX_DATA_VALUE);
    }
    return boundSlot !== undefined;
  }

  /** Soft takeover: the knob follows once the controller has reached it, and until something else moves it. */
  private moveKnob(slot: number, controllerPosition: number): void {
    const knobPosition = this.knobs.getPosition(slot);
    const previous = this.takeoverStates.get(slot);
    const distance = controllerPosition - knobPosition;
    const hasCrossedKnob = previous !== undefined && (previous.controllerPosition - knobPosition) * distance < 0;
    const isFollowing =
      previous?.knobPosition === knobPosition || hasCrossedKnob || Math.abs(distance) <= TAKEOVER_DISTANCE;
    if (isFollowing) {
      this.knobs.setPosition(slot, controllerPosition);
    }
    this.takeoverStates.set(slot, {
      controllerPosition,
      knobPosition: isFollowing ? this.knobs.getPosition(slot) : undefined,
    });
  }

  private findBoundSlot({ channel, controller }: MidiBinding): number | undefined {
    const knobs = this.knobs.listKnobs();
    return knobs.find(({ midiBinding }) => midiBinding?.channel === channel && midiBinding.controller === controller)
      ?.slot;
  }

  private bindController(slot: number, binding: MidiBinding): void {
    this.takeoverStates.delete(slot);
    this.knobs.setMidiBinding(slot, binding);
    this.cancelLearn();
  }

  private setLearn(learn: MidiLearn): void {
    clearTimeout(this.learnTimer);
    this.store.setState({ learn });
  }
}
