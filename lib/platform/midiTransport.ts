import type { MidiMessage } from '@lib/midi/messages';

/** `off` means that Bluetooth is switched off. */
export type MidiAccess = 'granted' | 'denied' | 'off' | 'unsupported';

export interface MidiDevice {
  id: string;
  name: string;
}

export interface MidiConnectionListener {
  onMessage(message: MidiMessage): void;
  /** Called at most once, and not after `disconnect`. */
  onDisconnect(): void;
}

/** Reaches MIDI controllers: over Bluetooth LE on a phone, and through the system's MIDI ports on a desktop. */
export interface MidiTransport {
  readonly kind: 'bluetooth' | 'system';
  /** Shows the system's permission prompt if the user has not answered it yet. */
  requestAccess(): Promise<MidiAccess>;
  /** Reports each controller, possibly many times, until `stopScan`. */
  startScan(onDevice: (device: MidiDevice) => void, onError: (error: Error) => void): void;
  stopScan(): void;
  /** Rejects if the controller does not answer. Resolves to the function that disconnects. */
  connect(deviceId: string, listener: MidiConnectionListener): Promise<() => void>;
}
