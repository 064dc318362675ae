import { base64 } from '@scure/base';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, ConnectionPriority, type Device, State, type Subscription } from 'react-native-ble-plx';

import { BluetoothMidiParser } from '@lib/midi/bluetoothParser';

import type { MidiAccess, MidiConnectionListener, MidiDevice, MidiTransport } from '../midiTransport';

// Defined by the MIDI Association's specification of MIDI over Bluetooth LE.
const MIDI_SERVICE_UUID = '03b80e5a-ede8-4b33-a751-6ce34ec4c700';
const MIDI_CHARACTERISTIC_UUID = '7772e5db-3868-4112-a1a9-f2669d106bf3';

const CONNECT_TIMEOUT_MS = 10_000;
/** Before Android 12, a Bluetooth scan needs the location permission. */
const ANDROID_12_API_LEVEL = 31;

/** The other states are transitional. */
const ACCESS_BY_STATE: Partial<Record<State, MidiAccess>> = {
  [State.PoweredOn]: 'granted',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

export function createPhoneMidiTransport(): MidiTransport {
  return { kind: 'bluetooth', requestAccess, startScan, stopScan, connect };
}

/** BleManager is a singleton. Its first construction shows iOS's permission prompt, so none happens at start-up. */
function getManager(): BleManager {
  return new BleManager();
}

async function requestAccess(): Promise<MidiAccess> {
  if (Platform.OS === 'android' && !(await requestAndroidPermissions(Platform.Version))) {
    return 'denied';
  }
  return new Promise((resolve) => {
    const subscription = getManager().onStateChange((state) => {
      const access = ACCESS_BY_STATE[state];
      if (access !== undefined) {
        subscription.remove();
        resolve(access);
      }
    }, true);
  });
}

async function requestAndroidPermissions(apiLevel: number): Promise<boolean> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const permissions = apiLevel >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((permission) => results[permission] === PermissionsAndroid.RESULTS.GRANTED);
}

function startScan(onDevice: (device: MidiDevice) => void, onError: (error: Error) => void): void {
  const manager = getManager();
  const reportDevice = ({ id, localName, name }: Device): void =>
    onDevice({ id, name: localName ?? name ?? 'MIDI controller' });
  // A controller that another app has connected no longer advertises.
  manager.connectedDevices([MIDI_SERVICE_UUID]).then((devices) => devices.forEach(reportDevice), onError);
  manager
    .startDeviceScan([MIDI_SERVICE_UUID], null, (error, device) => {
      if (error !== null) {
        onError(error);
      } else if (device !== null) {
        reportDevice(device);
      }
    })
    .catch(onError);
}

function stopScan(): void {
  getManager().stopDeviceScan().catch(ignoreCleanUpError);
}

async function connect(deviceId: string, listener: MidiConnectionListener): Promise<() => void> {
  const device = await getManager().connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
  try {
    await device.discoverAllServicesAndCharacteristics();
    // Shortens Android's connection interval, which bounds the latency, from 30-50 ms to 11-15 ms.
    await device.requestConnectionPriority(ConnectionPriority.High);
    // The specification starts a connection with one read, which also triggers bonding where it is required.
    await device.readCharacteristicForService(MIDI_SERVICE_UUID, MIDI_CHARACTERISTIC_UUID);
  } catch (error) {
    device.cancelConnection().catch(ignoreCleanUpError);
    throw error;
  }
  return monitorDevice(device, listener);
}

function monitorDevice(device: Device, listener: MidiConnectionListener): () => void {
  const parser = new BluetoothMidiParser();
  const subscriptions: Subscription[] = [];
  let isConnected = true;

  function disconnect(): void {
    isConnected = false;
    subscriptions.forEach((subscription) => subscription.remove());
    device.cancelConnection().catch(ignoreCleanUpError);
  }

  // A lost connection is reported twice: as an event, and as an error of the monitor.
  function handleConnectionLoss(): void {
    if (isConnected) {
      disconnect();
      listener.onDisconnect();
    }
  }

  subscriptions.push(
    device.onDisconnected(handleConnectionLoss),
    device.monitorCharacteristicForService(MIDI_SERVICE_UUID, MIDI_CHARACTERISTIC_UUID, (error, characteristic) => {
      if (error !== null) {
        handleConnectionLoss();
      } else if (characteristic?.value) {
        parser.parsePacket(base64.decode(characteristic.value)).forEach((message) => listener.onMessage(message));
      }
    }),
  );
  return disconnect;
}

/** Stopping fails only if the scan or connection has already ended, as when Bluetooth is switched off. */
function ignoreCleanUpError(): void {}
