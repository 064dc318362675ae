/** One MIDI 1.0 channel message with its status byte. */
export type MidiMessage = number[];

export const NOTE_OFF = 0x80;
export const NOTE_ON = 0x90;
export const CONTROL_CHANGE = 0xb0;
export const PROGRAM_CHANGE = 0xc0;
export const CHANNEL_PRESSURE = 0xd0;
export const PITCH_BEND = 0xe0;

export const MOD_WHEEL_CONTROLLER = 1;
export const SUSTAIN_CONTROLLER = 64;
export const SOSTENUTO_CONTROLLER = 66;
/** This controller and those above it are channel mode messages. */
export const ALL_SOUND_OFF_CONTROLLER = 120;
export const RESET_ALL_CONTROLLER = 121;
export const ALL_NOTES_OFF_CONTROLLER = 123;

export const MAX_DATA_VALUE = 127;
export const PITCH_BEND_CENTER = 0x2000;

export function getCommand(status: number): number {
  return status & 0xf0;
}

/** Returns the channel in 0..15. */
export function getChannel(status: number): number {
  return status & 0x0f;
}

/** Returns the number of data bytes that follow the status byte of a channel message. */
export function getDataByteCount(status: number): number {
  const command = getCommand(status);
  return command === PROGRAM_CHANGE || command === CHANNEL_PRESSURE ? 1 : 2;
}

/** A note-on with a velocity of 0 is a note-off. */
export function isNoteOn(message: Readonly<MidiMessage>): boolean {
  return getCommand(message[0]) === NOTE_ON && message[2] > 0;
}

/** `amount` is in -1..1. */
export function createPitchBend(amount: number, channel: number): MidiMessage {
  const value = Math.min(Math.round((amount + 1) * PITCH_BEND_CENTER), 2 * PITCH_BEND_CENTER - 1);
  return [PITCH_BEND | channel, value & MAX_DATA_VALUE, value >> 7];
}
