import type { AudioOutput } from './audioOutput';
import type { ComputerInput } from './computerInput';
import type { PlatformDevice } from './device';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { MidiTransport } from './midiTransport';
import type { RecordingFiles } from './recordingFiles';

/** The capabilities that every entry point provides, apart from its way to reach other devices. */
export interface Platform {
  device: PlatformDevice;
  storage: KeyValueStorage;
  haptics: Haptics;
  audioOutput: AudioOutput;
  recordingFiles: RecordingFiles;
  midiTransport: MidiTransport;
  /** Undefined on a touch screen. */
  computerInput?: ComputerInput;
  createUuid: () => string;
}
