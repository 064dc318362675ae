import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createPhoneNetworkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn(), refresh: jest.fn() }));

const WIFI_DETAILS = { ipAddress: '192.168.1.5', subnet: '255.255.255.0' };
const WIFI_INTERFACE = { address: '192.168.1.5', netmask: '255.255.255.0', kind: 'wifi' };

it("turns off the library's internet probe", () => {
  createPhoneNetworkStatus();

  expect(jest.mocked(NetInfo.configure).mock.calls[0][0].reachabilityShouldRun?.()).toBe(false);
});

it('reads the addresses again when the app returns to the foreground', () => {
  createPhoneNetworkStatus();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it.each([
  ['Wi-Fi', 'wifi', WIFI_DETAILS, { isConnected: true, interfaces: [WIFI_INTERFACE], unlistedInterfaceKind: 'cable' }],
  ['Wi-Fi without internet access', 'cellular', WIFI_DETAILS, { isConnected: true, interfaces: [WIFI_INTERFACE] }],
  ['Wi-Fi whose address is unknown', 'wifi', {}, { isConnected: true, unlistedInterfaceKind: 'wifi' }],
  ['mobile data on iOS', 'cellular', { ipAddress: '0.0.0.0', subnet: '0.0.0.0' }, { isConnected: false }],
  ['no network on Android', 'none', {}, { isConnected: false, interfaces: [], unlistedInterfaceKind: 'cable' }],
])('describes %s', async (_, defaultType, wifiDetails, expected) => {
  jest
    .mocked(NetInfo.fetch)
    .mockImplementation(async (type = defaultType) => ({ type, details: wifiDetails }) as NetInfoState);

  expect(await createPhoneNetworkStatus().getState()).toMatchObject(expected);
});
