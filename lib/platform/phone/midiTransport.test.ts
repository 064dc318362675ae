import { type Permission, PermissionsAndroid, type PermissionStatus, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createPhoneMidiTransport } from './midiTransport';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx/src/TypeDefinition'),
  BleManager: jest.fn(),
}));

type ResultListener = (error: Error | null, result: object | null) => void;

function createFakeLibrary(states = ['PoweredOn']) {
  const subscription = { remove: jest.fn() };
  const device = {
    id: 'keys',
    name: 'Keys',
    localName: null,
    discoverAllServicesAndCharacteristics: jest.fn().mockResolvedValue(undefined),
    requestConnectionPriority: jest.fn().mockResolvedValue(undefined),
    readCharacteristicForService: jest.fn().mockResolvedValue(undefined),
    cancelConnection: jest.fn().mockResolvedValue(undefined),
    onDisconnected: jest.fn().mockReturnValue(subscription),
    monitorCharacteristicForService: jest.fn().mockReturnValue(subscription),
  };
  (BleManager as jest.Mock).mockReset().mockImplementation(() => ({
    onStateChange(listener: (state: string) => void) {
      states.forEach((state) => queueMicrotask(() => listener(state)));
      return subscription;
    },
    connectedDevices: async () => [device],
    startDeviceScan: async (_uuids: string[], _options: object, listener: ResultListener) =>
      listener(null, { id: 'pads', localName: 'Pads' }),
    connectToDevice: async () => device,
  }));
  const sendNotification: ResultListener = (...values) =>
    device.monitorCharacteristicForService.mock.calls[0][2](...values);
  return { device, sendNotification, listener: { onMessage: jest.fn(), onDisconnect: jest.fn() } };
}

afterEach(() => jest.restoreAllMocks());

it('does not construct the manager, which prompts on iOS, before access is requested', () => {
  createFakeLibrary();
  createPhoneMidiTransport();
  expect(BleManager).not.toHaveBeenCalled();
});

it.each([
  ['PoweredOn', 'granted'],
  ['PoweredOff', 'off'],
  ['Unauthorized', 'denied'],
  ['Unsupported', 'unsupported'],
])('reports the state %s that follows Unknown as %s', async (state, expectedAccess) => {
  createFakeLibrary(['Unknown', state]);
  expect(await createPhoneMidiTransport().requestAccess()).toBe(expectedAccess);
});

it('reports a refused Android permission as denied', async () => {
  createFakeLibrary();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.BLUETOOTH_SCAN': 'granted',
    'android.permission.BLUETOOTH_CONNECT': 'never_ask_again',
  } as Record<Permission, PermissionStatus>);
  expect(await createPhoneMidiTransport().requestAccess()).toBe('denied');
});

it('finds advertising and already connected controllers', async () => {
  createFakeLibrary();
  const names: string[] = [];
  createPhoneMidiTransport().startScan((device) => names.push(device.name), jest.fn());
  await Promise.resolve();
  expect(names).toEqual(['Pads', 'Keys']);
});

it('delivers the messages of a notification', async () => {
  const { sendNotification, listener } = createFakeLibrary();
  await createPhoneMidiTransport().connect('keys', listener);
  sendNotification(null, { value: Buffer.from([0x80, 0x80, 0x92, 60, 100]).toString('base64') });
  expect(listener.onMessage.mock.calls).toEqual([[[0x92, 60, 100]]]);
});

it('reports a lost connection once', async () => {
  const { device, sendNotification, listener } = createFakeLibrary();
  await createPhoneMidiTransport().connect('keys', listener);
  sendNotification(new Error('Device keys was disconnected'), null);
  device.onDisconnected.mock.calls[0][0](null, device);
  expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
});

it('cancels the connection when service discovery fails', async () => {
  const { device, listener } = createFakeLibrary();
  device.discoverAllServicesAndCharacteristics.mockRejectedValue(new Error('discovery failed'));
  await expect(createPhoneMidiTransport().connect('keys', listener)).rejects.toThrow('discovery failed');
  expect(device.cancelConnection).toHaveBeenCalled();
});
