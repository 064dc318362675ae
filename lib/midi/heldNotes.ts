import {
  CONTROL_CHANGE,
  getChannel,
  getCommand,
  type MidiMessage,
  NOTE_OFF,
  NOTE_ON,
  SOSTENUTO_CONTROLLER,
  SUSTAIN_CONTROLLER,
} from './messages';

const PEDAL_DOWN_THRESHOLD = 64;

/** Follows a MIDI stream, to know which keys and pedals are down. */
export class HeldNotes {
  /** The message that releases each key or pedal, by its first two bytes. */
  private readonly releaseMessages = new Map<number, MidiMessage>();
  /** The same for each key or pedal that has been released. */
  private readonly pastReleaseMessages = new Map<number, MidiMessage>();

  trackMessage([status, number, value]: MidiMessage): void {
    const command = getCommand(status);
    if (command === NOTE_ON || command === NOTE_OFF) {
      this.setHeld([NOTE_OFF | getChannel(status), number, 0], command === NOTE_ON && value > 0);
    } else if (command === CONTROL_CHANGE && (number === SUSTAIN_CONTROLLER || number === SOSTENUTO_CONTROLLER)) {
      this.setHeld([status, number, 0], value >= PEDAL_DOWN_THRESHOLD);
    }
  }

  /** Returns whether `note` is down on any channel. */
  hasNote(note: number): boolean {
    return this.listReleaseMessages().some(([status, number]) => getCommand(status) === NOTE_OFF && number === note);
  }

  listReleaseMessages(): MidiMessage[] {
    return [...this.releaseMessages.values()];
  }

  /** Returns the releases of the keys and pedals that are up again, for a receiver that may have missed them. */
  listPastReleaseMessages(): MidiMessage[] {
    return [...this.pastReleaseMessages.values()];
  }

  private setHeld(releaseMessage: MidiMessage, isHeld: boolean): void {
    const key = (releaseMessage[0] << 8) | releaseMessage[1];
    if (isHeld) {
      this.releaseMessages.set(key, releaseMessage);
      this.pastReleaseMessages.delete(key);
    } else {
      this.releaseMessages.delete(key);
      this.pastReleaseMessages.set(key, releaseMessage);
    }
  }
}
