import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import type { Platform } from '@lib/platform/platform';

import { App } from '../app/App';
import { createDirectNetworkAdapter, type AppAdapters } from '../app/startup/adapters';
import { createWebAudioOutput } from '../desktop/adapters/webAudioOutput';
import { WebMidiTransport } from '../desktop/adapters/webMidiTransport';
import { createScenario } from './simulation/scenarios';
import { browserDevice } from './standins/browser/device';
import { createBrowserNetworkPlatform } from './standins/browser/networkPlatform';
import { createBrowserRecordingFiles } from './standins/browser/recordingFiles';

/** The preview reaches real devices through the relay, unless `?scenario=NAME` selects simulated ones. */
async function createAdapters(): Promise<AppAdapters> {
  const platform: Platform = {
    device: browserDevice,
    storage: AsyncStorage,
    haptics: { playHaptic: () => undefined },
    audioOutput: createWebAudioOutput(),
    recordingFiles: createBrowserRecordingFiles(),
    midiTransport: new WebMidiTransport(),
    createUuid: () => crypto.randomUUID(),
  };
  const scenarioName = new URLSearchParams(location.search).get('scenario');
  if (scenarioName === null) {
    return { platform, network: createDirectNetworkAdapter(createBrowserNetworkPlatform()) };
  }
  const scenario = await createScenario(scenarioName, platform);
  // For the console and for scripts, such as `scenario.network.directory.getState().peers[0].dropLink()`.
  Object.assign(globalThis, { scenario });
  return scenario;
}

void createAdapters().then((adapters) => registerRootComponent(() => createElement(App, adapters)));
