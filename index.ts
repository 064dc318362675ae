import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPhoneAudioOutput } from '@lib/platform/phone/audioOutput';
import { createPhoneDevice } from '@lib/platform/phone/device';
import { phoneHaptics } from '@lib/platform/phone/haptics';
import { createPhoneMidiTransport } from '@lib/platform/phone/midiTransport';
import { createPhoneNetworkPlatform } from '@lib/platform/phone/networkPlatform';
import { createPhoneRecordingFiles } from '@lib/platform/phone/recordingFiles';

import { App } from './app/App';
import { createDirectNetworkAdapter, type AppAdapters } from './app/startup/adapters';

const networkPlatform = createPhoneNetworkPlatform();

const adapters: AppAdapters = {
  platform: {
    device: createPhoneDevice(),
    storage: AsyncStorage,
    haptics: phoneHaptics,
    audioOutput: createPhoneAudioOutput(),
    recordingFiles: createPhoneRecordingFiles(),
    midiTransport: createPhoneMidiTransport(),
    createUuid: () => networkPlatform.crypto.createUuid(),
  },
  network: createDirectNetworkAdapter(networkPlatform),
};

registerRootComponent(() => createElement(App, adapters));
