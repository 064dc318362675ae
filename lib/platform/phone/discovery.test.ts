/** Runs the library's own JavaScript on a fake of its native module. */

import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createPhoneDiscovery } from './discovery';

jest.mock('react-native-zeroconf', () => {
  const methodNames = ['scan', 'stop', 'registerService', 'unregisterService', 'checkLocalNetworkAccess'];
  const methods = Object.fromEntries(methodNames.map((name) => [name, jest.fn()]));
  jest.requireActual('react-native').NativeModules.RNZeroconf = methods;
  return jest.requireActual('react-native-zeroconf');
});

const native: Record<string, jest.Mock> = NativeModules.RNZeroconf;
const listener = { onResolved: jest.fn(), onRemoved: jest.fn() };
const RESOLVE_TIMEOUT = { message: 'Resolve timed out', code: 'TIMEOUT', domain: 'RNZeroconf', serviceName: 'a' };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners();
});

afterEach(() => jest.restoreAllMocks());

it("reports a service's IPv4 addresses, and its removal", () => {
  createPhoneDiscovery().browse(listener);

  DeviceEventEmitter.emit('RNZeroconfResolved', { name: 'a', port: 1, addresses: ['::1', '127.0.0.1'] });
  DeviceEventEmitter.emit('RNZeroconfRemove', { name: 'a' });

  expect(native.scan.mock.lastCall.slice(1, 4)).toEqual(['plughop', 'tcp', 'local.']);
  expect(listener.onResolved).toHaveBeenCalledWith({ name: 'a', port: 1, addresses: ['127.0.0.1'] });
  expect(listener.onRemoved).toHaveBeenCalledWith('a');
});

it('does not report a service that fails to resolve, and scans again', () => {
  createPhoneDiscovery().browse(listener);

  DeviceEventEmitter.emit('RNZeroconfFound', { name: 'a' });
  DeviceEventEmitter.emit('RNZeroconfError', RESOLVE_TIMEOUT);
  jest.advanceTimersByTime(2000);

  expect(listener.onResolved).not.toHaveBeenCalled();
  expect(native.scan).toHaveBeenCalledTimes(2);
});

it.each([
  [33, ['NSD', 'DNSSD']],
  [34, ['NSD']],
])('after a result with only an IPv6 address, Android API level %d has scanned with %j', (apiLevel, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  createPhoneDiscovery().browse(listener);

  DeviceEventEmitter.emit('RNZeroconfResolved', { name: 'a', port: 1, addresses: ['::1'] });
  DeviceEventEmitter.emit('RNZeroconfResolved', { name: 'b', port: 1, addresses: ['::1'] });

  expect(native.scan.mock.calls.map((scanArguments) => scanArguments[4])).toEqual(expected);
});

it('cancels a pending rescan when browsing stops', () => {
  const stopBrowsing = createPhoneDiscovery().browse(listener);
  DeviceEventEmitter.emit('RNZeroconfError', RESOLVE_TIMEOUT);

  stopBrowsing();
  jest.advanceTimersByTime(2000);

  expect(native.stop).toHaveBeenCalledTimes(1);
  expect(native.scan).toHaveBeenCalledTimes(1);
});

it('withdraws an announcement under the name that the system gave it', async () => {
  native.registerService.mockResolvedValue({ name: 'a (2)' });

  const withdrawAnnouncement = await createPhoneDiscovery().announce({ name: 'a', port: 1, txt: { version: '1' } });
  await withdrawAnnouncement();

  expect(native.registerService).toHaveBeenCalledWith('plughop', 'tcp', 'local.', 'a', 1, [['version', '1']], {});
  expect(native.unregisterService).toHaveBeenCalledWith('a (2)');
});

it('withdraws an announcement that the system confirms late, without blocking its caller', async () => {
  let confirmPublication = (_service: object): void => undefined;
  native.registerService.mockReturnValue(new Promise((resolve) => (confirmPublication = resolve)));
  const onWithdrawn = jest.fn();
  const announcement = createPhoneDiscovery().announce({ name: 'a', port: 1, txt: {} });

  void announcement.then((withdrawAnnouncement) => withdrawAnnouncement()).then(onWithdrawn);
  await jest.advanceTimersByTimeAsync(4000);
  expect(onWithdrawn).toHaveBeenCalled();

  confirmPublication({ name: 'a' });
  await jest.advanceTimersByTimeAsync(0);
  expect(native.unregisterService).toHaveBeenCalledWith('a');
});

it('checks the permission with its own service type', async () => {
  native.checkLocalNetworkAccess.mockResolvedValue('denied');

  expect(await createPhoneDiscovery().checkAccess()).toBe('denied');
  expect(native.checkLocalNetworkAccess.mock.lastCall[0]).toBe('_plughop._tcp');
});
