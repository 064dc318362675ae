import type { KeyValueStorage } from '@lib/platform/keyValueStorage';

import { expo } from '../app.json';
import type { AppAdapters } from '../app/startup/adapters';
import { createServerNetworkAdapter } from './adapters/serverNetwork';
import { createServerRecordingFiles } from './adapters/serverRecordingFiles';
import { createWebAudioOutput } from './adapters/webAudioOutput';
import { WebMidiTransport } from './adapters/webMidiTransport';
import { PluginScanSection } from './components/PluginScanSection';
import { QuitButton } from './components/QuitButton';
import { SoundOutputSection } from './components/SoundOutputSection';
import { ThisComputerSection } from './components/ThisComputerSection';
import { DawInstanceScreen } from './daw/DawInstanceScreen';
import { DawInstancesSection } from './daw/DawInstancesSection';
import { DawPickerScreen } from './daw/DawPickerScreen';
import { createComputerInput } from './input/computerInput';
import type { LocalServer } from './server/localServer';

// These outlive a connection to the server, because a page should have one AudioContext and one wheel listener.
const audioOutput = createWebAudioOutput();
const computerInput = createComputerInput(window);

export function createAdapters(server: LocalServer, storage: KeyValueStorage): AppAdapters {
  const { name } = server.store.getState().server;
  return {
    platform: {
      device: {
        kind: 'desktop',
        defaultName: name,
        currentName: name,
        appVersion: expo.version,
        // A locked screen suspends neither the server nor the browser, and no system permission is needed.
        setKeepAwake: () => undefined,
        openSystemSettings: () => undefined,
      },
      storage,
      haptics: { playHaptic: () => undefined },
      audioOutput,
      computerInput,
      recordingFiles: createServerRecordingFiles(server),
      midiTransport: new WebMidiTransport(),
      createUuid: () => crypto.randomUUID(),
    },
    network: createServerNetworkAdapter(server),
    extensions: {
      devicesSections: [DawInstancesSection, ThisComputerSection],
      playerSettingsSections: [SoundOutputSection],
      hostSettingsSections: [PluginScanSection],
      settingsActions: [QuitButton],
      extraScreens: { DawInstance: DawInstanceScreen, DawPicker: DawPickerScreen },
    },
  };
}
