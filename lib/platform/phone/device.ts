import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { ignoreError } from '@lib/util/errors';

import type { PlatformDevice } from '../device';
import { disableBackgroundTimers, enableBackgroundTimers } from './backgroundTimers';

const KEEP_AWAKE_TAG = 'plughop-session';

export function createPhoneDevice(): PlatformDevice {
  const kind = Device.deviceType === Device.DeviceType.TABLET ? 'tablet' : 'phone';
  return {
    kind,
    // The model, not the device's own name: that often holds the owner's name, and strangers on the Wi-Fi can read it.
    defaultName: Device.modelName ?? `My ${kind}`,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    setKeepAwake: (isEnabled) =>
      void (isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG)),
    setBackgroundTimers: Platform.OS === 'android' ? setBackgroundTimers : undefined,
    openSystemSettings: () => void openSettings(),
  };
}

function setBackgroundTimers(isEnabled: boolean): void {
  if (isEnabled) {
    // It fails only while the app is shutting down.
    enableBackgroundTimers('host').catch(ignoreError);
  } else {
    disableBackgroundTimers('host');
  }
}
