import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { z } from 'zod';

import type { InterfaceKind } from '@lib/api';

import type { NetworkInterface, NetworkState, NetworkStatus } from '../networkStatus';

/** Without an address, iOS reports 0.0.0.0 and Android omits the property. */
const assignedAddressSchema = z.ipv4().refine((address) => address !== '0.0.0.0');
const detailsSchema = z.object({ ipAddress: assignedAddressSchema, subnet: assignedAddressSchema });

function readInterfaces({ details }: NetInfoState, kind: InterfaceKind): NetworkInterface[] {
  const { data } = detailsSchema.safeParse(details);
  return data ? [{ address: data.ipAddress, netmask: data.subnet, kind }] : [];
}

async function buildState(defaultNetwork: NetInfoState): Promise<NetworkState> {
  // Wi-Fi is not the default network if it has no internet access, or under a VPN.
  const wifiInterfaces = readInterfaces(await NetInfo.fetch('wifi'), 'wifi');
  const wiredInterfaces = defaultNetwork.type === 'ethernet' ? readInterfaces(defaultNetwork, 'other') : [];
  const interfaces = [...wifiInterfaces, ...wiredInterfaces];
  const isWifiUnlisted = defaultNetwork.type === 'wifi' && wifiInterfaces.length === 0;
  return {
    isConnected: interfaces.length > 0 || ['wifi', 'ethernet'].includes(defaultNetwork.type),
    interfaces,
    // The unlisted interface is the phone's tether. If that is a Wi-Fi hotspot, the other end says so, which prevails.
    unlistedInterfaceKind: isWifiUnlisted ? 'wifi' : 'cable',
  };
}

export function createPhoneNetworkStatus(): NetworkStatus {
  // By default the library polls a Google server, and no traffic may leave the local link.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // A move to another Wi-Fi in the system settings emits no event, because the connection's type stays the same.
  AppState.addEventListener('change', (state) => state === 'active' && void NetInfo.refresh());
  return {
    getState: async () => buildState(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => void buildState(state).then(listener)),
  };
}
