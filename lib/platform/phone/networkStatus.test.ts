import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { findInterfaceKind } from '@lib/network/localLink';

import type { InterfaceAddress } from './networkInterfaces';
import { createPhoneNetworkStatus, POLL_INTERVAL_MS } from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo', () => {
  const nativeModule = { listAddresses: jest.fn(), setWifiBinding: jest.fn(async (isEnabled: boolean) => isEnabled) };
  return { requireNativeModule: () => nativeModule };
});

const WIFI = { interfaceName: 'wlan0', address: '192.168.1.5', prefixLength: 24 };
const TETHER = { interfaceName: 'ncm0', address: '10.87.3.21', prefixLength: 24 };
const HOTSPOT = { ...TETHER, interfaceName: 'wlan1' };

const { listAddresses, setWifiBinding } = requireNativeModule<Record<string, jest.Mock>>('NetworkInterfaces');

function simulateNetwork(defaultType: string, addresses: InterfaceAddress[]): void {
  const details = addresses.includes(WIFI) ? { ipAddress: WIFI.address } : {};
  jest.mocked(NetInfo.fetch).mockImplementation(async (type = defaultType) => ({ type, details }) as NetInfoState);
  listAddresses.mockResolvedValue(addresses);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
});
afterEach(() => jest.clearAllTimers());

it("turns off the library's internet probe", () => {
  createPhoneNetworkStatus();

  expect(jest.mocked(NetInfo.configure).mock.calls[0][0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  ['ios', 'en0', 'wifi'],
  ['ios', 'bridge100', 'cable'],
  ['android', 'swlan0', 'wifi'],
  ['android', 'rndis0', 'cable'],
  ['android', 'sipa_usb0', 'cable'],
  ['android', 'eth0', 'other'],
] as const)('classifies the %s interface %s as %s', async (system, interfaceName, kind) => {
  jest.replaceProperty(Platform, 'OS', system);
  simulateNetwork('cellular', [{ interfaceName, address: '172.20.10.1', prefixLength: 28 }]);

  const { interfaces } = await createPhoneNetworkStatus().getState();

  expect(interfaces).toEqual([{ address: '172.20.10.1', netmask: '255.255.255.240', kind }]);
});

it.each(['rmnet_data2', 'ccmni0', 'sipa_eth0', 'v4-wlan0'])('is offline with only %s', async (interfaceName) => {
  simulateNetwork('cellular', [{ interfaceName, address: '10.142.7.9', prefixLength: 8 }]);

  expect(await createPhoneNetworkStatus().getState()).toEqual({ isConnected: false, interfaces: [] });
});

it("has no link to an unplugged tether's address", async () => {
  simulateNetwork('wifi', [WIFI]);

  expect(findInterfaceKind(await createPhoneNetworkStatus().getState(), '10.87.3.40')).toBeUndefined();
});

it('reports a tether that appears without an event', async () => {
  const listener = jest.fn();
  createPhoneNetworkStatus().subscribe(listener);

  simulateNetwork('wifi', [WIFI, TETHER]);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(listener.mock.lastCall).toMatchObject([{ interfaces: [{ kind: 'wifi' }, { kind: 'cable' }] }]);
});

it('keeps its interfaces when listing them fails', async () => {
  simulateNetwork('wifi', [WIFI]);
  const status = createPhoneNetworkStatus();
  await status.getState();

  listAddresses.mockRejectedValue(new Error('No such device'));

  expect((await status.getState()).interfaces).toMatchObject([{ address: WIFI.address }]);
});

describe('Wi-Fi without internet access on Android', () => {
  it('is reached by binding to it', async () => {
    simulateNetwork('cellular', [WIFI]);

    expect((await createPhoneNetworkStatus().getState()).interfaces).toMatchObject([{ address: WIFI.address }]);
    expect(setWifiBinding).toHaveBeenLastCalledWith(true);
  });

  it.each([TETHER, HOTSPOT])('is dropped in favor of $interfaceName', async (tether) => {
    simulateNetwork('cellular', [WIFI, tether]);

    expect((await createPhoneNetworkStatus().getState()).interfaces).toMatchObject([{ address: tether.address }]);
    expect(setWifiBinding).toHaveBeenLastCalledWith(false);
  });

  it('is dropped if a VPN forbids the binding', async () => {
    simulateNetwork('cellular', [WIFI]);
    setWifiBinding.mockResolvedValueOnce(false);

    expect((await createPhoneNetworkStatus().getState()).interfaces).toEqual([]);
  });
});
