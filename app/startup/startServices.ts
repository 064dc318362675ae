import { AppState } from 'react-native';

import { Host } from '@lib/host/host';
import { MidiInputs } from '@lib/midi/midiInputs';
import { LoopbackPeer } from '@lib/network/loopback/loopbackPeer';
import { RecordingLibrary } from '@lib/player/recording/recordingLibrary';
import { RecordingPlayback } from '@lib/player/recording/recordingPlayback';
import { RecordStore } from '@lib/storage/recordStore';
import { setServices, type Services } from '@lib/stores/services';
import { loadSettings, useSettingsStore } from '@lib/stores/settings';

import type { AppAdapters, AppNetworking } from './adapters';
import { showStorageProblem } from './notifications';

/** Creates the services and publishes them to the stores. Resolves to the function that closes them. */
export async function startServices({ platform, network }: AppAdapters): Promise<() => Promise<void>> {
  const recordStore = new RecordStore(platform.storage, showStorageProblem);
  const { deviceName, preferredLink, tryOutLatencyMs } = await loadSettings(recordStore, platform.device);
  const identity = { id: await network.loadDeviceId(recordStore), name: deviceName, kind: platform.device.kind };
  const host = new Host({
    deviceId: identity.id,
    audioOutput: platform.audioOutput,
    onSessionCountChange: (sessionCount) => platform.device.setBackgroundTimers?.(sessionCount > 0),
  });
  const networking = await network.startNetworking({ recordStore, identity, host, preferredLink });
  const recordingLibrary = new RecordingLibrary(platform.recordingFiles, recordStore);
  const services: Services = {
    platform,
    recordStore,
    hostedSessions: networking.hostedSessions ?? host,
    peerDirectory: networking.directory,
    endpoint: networking.endpoint,
    localPeer: new LoopbackPeer({ host, identity, roundTripDelayMs: 0 }),
    tryOutPeer: new LoopbackPeer({ host, identity, roundTripDelayMs: tryOutLatencyMs }),
    midiInputs: new MidiInputs(platform.midiTransport, recordStore),
    recordingLibrary,
    recordingPlayback: new RecordingPlayback(recordingLibrary, platform.audioOutput),
  };
  setServices(services);

  const unsubscribers = [applySettingChanges(services, networking), resumeOnForeground(networking)];
  return async () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    services.recordingPlayback.stop();
    services.localPeer.close();
    services.tryOutPeer.close();
    host.close();
    await networking.close();
  };
}

function applySettingChanges({ localPeer, tryOutPeer }: Services, networking: AppNetworking): () => void {
  return useSettingsStore.subscribe(({ deviceName, preferredLink, tryOutLatencyMs }, previous) => {
    if (deviceName !== previous.deviceName) {
      networking.setDeviceName(deviceName);
      localPeer.setName(deviceName);
    }
    if (preferredLink !== previous.preferredLink) {
      networking.directory.setPreferredLink(preferredLink);
    }
    if (tryOutLatencyMs !== previous.tryOutLatencyMs) {
      tryOutPeer.setRoundTripDelayMs(tryOutLatencyMs);
    }
  });
}

/** The system reclaims a suspended app's sockets, and the user may have changed a permission meanwhile. */
function resumeOnForeground(networking: AppNetworking): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      void networking.resume();
    }
  });
  return () => subscription.remove();
}
