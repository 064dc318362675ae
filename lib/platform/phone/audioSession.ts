import { Platform } from 'react-native';
import { AudioManager, PlaybackNotificationManager } from 'react-native-audio-api';

import { ignoreError } from '@lib/util/errors';

import { disableBackgroundTimers, enableBackgroundTimers } from './backgroundTimers';

/** iOS port types, Android's classic profiles, and Android's numbers for hearing aids and Bluetooth LE outputs. */
const BLUETOOTH_CATEGORY_PATTERN = /^Bluetooth|^Other \((23|26|27|30)\)$/;

/** Takes the sound output from other apps. Rejects on iOS during a call. */
export async function activateAudioSession(): Promise<void> {
  // `playback` sounds with the silent switch on, and in the background.
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default', iosAllowHaptics: true });
  // On Android this requests the audio focus.
  AudioManager.observeAudioInterruptions(true);
  await AudioManager.setAudioSessionActivity(true);
  if (Platform.OS === 'android') {
    // Its foreground service keeps the app running in the background. The sound works without it.
    await PlaybackNotificationManager.show({ title: 'Plughop is playing', state: 'playing' }).catch(ignoreError);
    await enableBackgroundTimers('audio');
  }
}

/** Lets other apps resume their sound. */
export async function deactivateAudioSession(): Promise<void> {
  AudioManager.observeAudioInterruptions(false);
  if (Platform.OS === 'android') {
    disableBackgroundTimers('audio');
    await PlaybackNotificationManager.hide();
  }
  await AudioManager.setAudioSessionActivity(false);
}

export async function detectBluetoothRoute(): Promise<boolean> {
  const { currentOutputs, availableOutputs } = await AudioManager.getDevicesInfo();
  // Android lists only the connected outputs, and sends media to a Bluetooth one if there is one.
  const outputs = Platform.OS === 'android' ? availableOutputs : currentOutputs;
  return outputs.some(({ category }) => BLUETOOTH_CATEGORY_PATTERN.test(category));
}

/** Avoids resampling at the two usual rates. A headset's 16 kHz or an interface's 192 kHz would outlive its route. */
export function chooseSampleRate(): number {
  return AudioManager.getDevicePreferredSampleRate() === 44_100 ? 44_100 : 48_000;
}
