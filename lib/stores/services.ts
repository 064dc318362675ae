import type { Endpoint } from '@lib/host/endpoint/endpoint';
import type { HostedSessions } from '@lib/host/host';
import type { MidiInputs } from '@lib/midi/midiInputs';
import type { LoopbackPeer } from '@lib/network/loopback/loopbackPeer';
import type { PeerDirectory } from '@lib/network/peerDirectory';
import type { Platform } from '@lib/platform/platform';
import type { RecordingLibrary } from '@lib/player/recording/recordingLibrary';
import type { RecordingPlayback } from '@lib/player/recording/recordingPlayback';
import type { RecordStore } from '@lib/storage/recordStore';

/** The long-lived objects behind the stores. */
export interface Services {
  platform: Platform;
  recordStore: RecordStore;
  hostedSessions: HostedSessions;
  peerDirectory: PeerDirectory;
  /** Undefined if other devices cannot play this app. */
  endpoint: Endpoint | undefined;
  /** The app's host without delay: this device's own instruments. */
  localPeer: LoopbackPeer;
  /** The app's host behind a simulated link. */
  tryOutPeer: LoopbackPeer;
  midiInputs: MidiInputs;
  recordingLibrary: RecordingLibrary;
  recordingPlayback: RecordingPlayback;
}

let currentServices: Services | undefined;

/** Called at start-up, before any store starts or any screen renders. */
export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) {
    throw new Error('getServices() was called before setServices()');
  }
  return currentServices;
}
