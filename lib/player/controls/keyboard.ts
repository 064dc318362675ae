import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';

import { HeldNotes } from '@lib/midi/heldNotes';
import {
  ALL_NOTES_OFF_CONTROLLER,
  ALL_SOUND_OFF_CONTROLLER,
  CHANNEL_PRESSURE,
  CONTROL_CHANGE,
  createPitchBend,
  getChannel,
  getCommand,
  MAX_DATA_VALUE,
  type MidiMessage,
  MOD_WHEEL_CONTROLLER,
  NOTE_OFF,
  NOTE_ON,
  PITCH_BEND,
} from '@lib/midi/messages';
import { clampValue } from '@lib/parameters/range';

import type { PlayerSession } from '../playerSession';

const SCREEN_CHANNEL = 0;
const VELOCITY_RANGE = { min: 1, max: MAX_DATA_VALUE };

interface KeyboardState {
  /** While Hold is on, a note sounds until its key is pressed again. */
  isHoldOn: boolean;
}

/** Sends what the on-screen keyboard and MIDI controllers play, and knows which notes sound. */
export class Keyboard {
  readonly store = createStore<KeyboardState>(() => ({ isHoldOn: false }));
  /** Separate from `store`, so that a note renders nothing. */
  readonly events = createNanoEvents<{ note: (note: number, isSounding: boolean) => void }>();
  private readonly soundingNotes = new HeldNotes();
  /** The number of fingers on each key. */
  private readonly pressCounts = new Map<number, number>();
  /** The notes that only Hold keeps sounding. */
  private readonly latchedNotes = new Set<number>();
  private readonly usedChannels = new Set([SCREEN_CHANNEL]);
  /** The newest pitch bend, channel pressure and modulation wheel message, by status byte. */
  private readonly expressionMessages = new Map<number, MidiMessage>();
  private modWheelPosition = 0;

  constructor(private readonly session: PlayerSession) {
    session.on('status', ({ state }) => {
      // The host releases every note when it loses the player.
      if (state !== 'open') {
        this.releaseAllNotes();
      }
    });
    session.on('attach', (hasKeptNotes) => {
      if (hasKeptNotes) {
        this.soundingNotes.listPastReleaseMessages().forEach((message) => session.sendMidi(message));
      } else {
        this.releaseAllNotes();
      }
      this.expressionMessages.forEach((message) => session.sendMidi(message));
    });
  }

  /** `velocity` is in 1..127. */
  pressKey(note: number, velocity: number): void {
    const pressCount = this.pressCounts.get(note) ?? 0;
    this.pressCounts.set(note, pressCount + 1);
    if (this.latchedNotes.delete(note)) {
      this.sendNoteOff(note);
    } else if (pressCount === 0) {
      this.sendMessage([NOTE_ON | SCREEN_CHANNEL, note, clampValue(Math.round(velocity), VELOCITY_RANGE)]);
    }
  }

  releaseKey(note: number): void {
    const pressCount = this.pressCounts.get(note) ?? 0;
    this.pressCounts.set(note, Math.max(pressCount - 1, 0));
    if (pressCount !== 1 || !this.isNoteSounding(note)) {
      return;
    }
    if (this.store.getState().isHoldOn) {
      this.latchedNotes.add(note);
    } else {
      this.sendNoteOff(note);
    }
  }

  setHold(isHoldOn: boolean): void {
    this.store.setState({ isHoldOn });
    if (!isHoldOn) {
      this.latchedNotes.forEach((note) => this.sendNoteOff(note));
      this.latchedNotes.clear();
    }
  }

  /** `amount` is in -1..1. */
  setPitchBend(amount: number): void {
    this.sendMessage(createPitchBend(amount, SCREEN_CHANNEL));
  }

  /** `position` is in 0..1. */
  setModWheelPosition(position: number): void {
    this.modWheelPosition = position;
    this.sendMessage([CONTROL_CHANGE | SCREEN_CHANNEL, MOD_WHEEL_CONTROLLER, Math.round(position * MAX_DATA_VALUE)]);
  }

  getModWheelPosition(): number {
    return this.modWheelPosition;
  }

  /** Releases each note itself, because many plugins ignore All Notes Off. */
  sendPanic(): void {
    this.releaseAllNotes();
    for (const channel of this.usedChannels) {
      this.sendMessage([CONTROL_CHANGE | channel, ALL_NOTES_OFF_CONTROLLER, 0]);
      this.sendMessage([CONTROL_CHANGE | channel, ALL_SOUND_OFF_CONTROLLER, 0]);
    }
  }

  /** Sends `message` to the plugin unchanged. */
  sendMessage(message: MidiMessage): void {
    this.session.sendMidi(message);
    const [status, note] = message;
    this.usedChannels.add(getChannel(status));
    this.soundingNotes.trackMessage(message);
    if (getCommand(status) === NOTE_ON || getCommand(status) === NOTE_OFF) {
      this.events.emit('note', note, this.isNoteSounding(note));
    } else if (isExpressionMessage(message)) {
      this.expressionMessages.set(status, message);
    }
  }

  /** Does nothing unless the control change names a pedal that is down. */
  releasePedal([status, controller]: MidiMessage): void {
    const release = this.soundingNotes
      .listReleaseMessages()
      .find((held) => held[0] === status && held[1] === controller);
    if (release) {
      this.sendMessage(release);
    }
  }

  isNoteSounding(note: number): boolean {
    return this.soundingNotes.hasNote(note);
  }

  private sendNoteOff(note: number): void {
    this.sendMessage([NOTE_OFF | SCREEN_CHANNEL, note, 0]);
  }

  private releaseAllNotes(): void {
    this.latchedNotes.clear();
    this.soundingNotes.listReleaseMessages().forEach((message) => this.sendMessage(message));
  }
}

function isExpressionMessage([status, controller]: MidiMessage): boolean {
  const command = getCommand(status);
  const isModWheel = command === CONTROL_CHANGE && controller === MOD_WHEEL_CONTROLLER;
  return isModWheel || command === PITCH_BEND || command === CHANNEL_PRESSURE;
}
