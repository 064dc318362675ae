import type { MidiMessage } from '@lib/midi/messages';
import type { MidiAccess, MidiConnectionListener, MidiDevice, MidiTransport } from '@lib/platform/midiTransport';

/** MIDI controllers that a test or screenshot plays by hand. */
export class FakeMidiTransport implements MidiTransport {
  readonly kind = 'bluetooth';
  access: MidiAccess = 'granted';
  private readonly listeners = new Map<string, MidiConnectionListener>();

  constructor(public devicesInRange: MidiDevice[] = []) {}

  async requestAccess(): Promise<MidiAccess> {
    return this.access;
  }

  startScan(onDevice: (device: MidiDevice) => void): void {
    this.devicesInRange.forEach((device) => onDevice(device));
  }

  stopScan(): void {}

  async connect(deviceId: string, listener: MidiConnectionListener): Promise<() => void> {
    if (!this.devicesInRange.some(({ id }) => id === deviceId)) {
      throw new Error(`MIDI device ${deviceId} is out of range`);
    }
    this.listeners.set(deviceId, listener);
    return () => this.listeners.delete(deviceId);
  }

  /** Sends `message` from every connected controller. */
  sendMessage(message: MidiMessage): void {
    this.listeners.forEach((listener) => listener.onMessage(message));
  }

  dropConnections(): void {
    this.listeners.forEach((listener) => listener.onDisconnect());
    this.listeners.clear();
  }
}
