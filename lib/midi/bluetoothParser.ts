import { getDataByteCount, MAX_DATA_VALUE, type MidiMessage } from './messages';

const SYSTEM_EXCLUSIVE = 0xf0;
const FIRST_REAL_TIME_STATUS = 0xf8;

/**
 * Extracts channel messages from the packets of one Bluetooth LE MIDI connection, and skips system messages.
 *
 * A packet is a header byte followed by messages. A timestamp byte precedes every status byte, and may precede a
 * message in running status. Both have the top bit set, so only their order tells them apart.
 */
export class BluetoothMidiParser {
  private runningStatus: number | undefined;
  /** The system message that the following data bytes belong to. Only System Exclusive continues in the next packet. */
  private systemStatus: number | undefined;
  private dataBytes: number[] = [];

  parsePacket(packet: Uint8Array): MidiMessage[] {
    const messages: MidiMessage[] = [];
    let followsTimestamp = false;
    this.dataBytes = [];
    for (const byte of packet.subarray(1)) {
      if (byte <= MAX_DATA_VALUE) {
        this.readDataByte(byte, messages);
        followsTimestamp = false;
      } else if (followsTimestamp) {
        this.readStatusByte(byte);
        followsTimestamp = false;
      } else {
        this.systemStatus = this.systemStatus === SYSTEM_EXCLUSIVE ? SYSTEM_EXCLUSIVE : undefined;
        followsTimestamp = true;
      }
    }
    return messages;
  }

  private readStatusByte(status: number): void {
    if (status >= FIRST_REAL_TIME_STATUS) {
      return;
    }
    this.dataBytes = [];
    if (status >= SYSTEM_EXCLUSIVE) {
      this.systemStatus = status;
    } else {
      this.systemStatus = undefined;
      this.runningStatus = status;
    }
  }

  private readDataByte(byte: number, messages: MidiMessage[]): void {
    if (this.systemStatus !== undefined || this.runningStatus === undefined) {
      return;
    }
    this.dataBytes.push(byte);
    if (this.dataBytes.length === getDataByteCount(this.runningStatus)) {
      messages.push([this.runningStatus, ...this.dataBytes]);
      this.dataBytes = [];
    }
  }
}
