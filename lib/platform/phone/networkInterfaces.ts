import NetInfo from '@react-native-community/netinfo';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { InterfaceKind } from '@lib/api';

import type { NetworkInterface } from '../networkStatus';

/** Android's modems and their tunnels. Unlike those of iOS, they are not marked as point-to-point. */
const MOBILE_DATA_NAME_PATTERN = /rmnet|^(ccmni|seth|sipa_eth|wwan|v4-|clat|ipsec)/;
const WIFI_NAME_PATTERN = /^en0$|wlan|ap\d/;
/** iOS has one bridge for USB and its Wi-Fi hotspot. On the latter the other end reports Wi-Fi, which prevails. */
const CABLE_NAME_PATTERN = /^(rndis|ncm|usb|sipa_usb|bridge)\d/;

export interface InterfaceAddress {
  interfaceName: string;
  address: string;
  prefixLength: number;
}

/** Implemented in modules/network-interfaces, because NetInfo does not list a tether. */
interface NetworkInterfacesModule {
  /** Lists the IPv4 addresses of the interfaces that are up, except loopback and point-to-point ones. */
  listAddresses(): Promise<InterfaceAddress[]>;
  /** Android only. Restricts the app's new sockets to Wi-Fi, or lifts that. Resolves to whether they are restricted. */
  setWifiBinding(isEnabled: boolean): Promise<boolean>;
}

const nativeModule = requireNativeModule<NetworkInterfacesModule>('NetworkInterfaces');

/** Returns the local links that new sockets can reach, after making Wi-Fi one of them if necessary. */
export async function prepareInterfaces(): Promise<NetworkInterface[]> {
  const interfaces = (await nativeModule.listAddresses())
    .filter(({ interfaceName }) => !MOBILE_DATA_NAME_PATTERN.test(interfaceName))
    .map(({ interfaceName, address, prefixLength }) => ({
      address,
      netmask: formatNetmask(prefixLength),
      kind: classifyInterface(interfaceName),
    }));
  return Platform.OS === 'android' ? updateWifiBinding(interfaces) : interfaces;
}

/**
 * Android routes only to its tethers and its default network, which Wi-Fi without internet access is not. Binding to
 * Wi-Fi reaches it but nothing else, so a tether or Ethernet takes precedence. Returns the reachable interfaces.
 */
async function updateWifiBinding(interfaces: NetworkInterface[]): Promise<NetworkInterface[]> {
  const defaultType = (await NetInfo.fetch()).type;
  const unroutedAddress = ['wifi', 'vpn'].includes(defaultType) ? undefined : await fetchWifiAddress();
  const routedInterfaces = interfaces.filter(({ address }) => address !== unroutedAddress);
  const hasOtherLink = defaultType === 'ethernet' || routedInterfaces.some(({ kind }) => kind !== 'other');
  const isBound = await nativeModule.setWifiBinding(unroutedAddress !== undefined && !hasOtherLink);
  return isBound ? interfaces : routedInterfaces;
}

async function fetchWifiAddress(): Promise<string | undefined> {
  const state = await NetInfo.fetch('wifi');
  return state.type === 'wifi' ? (state.details.ipAddress ?? undefined) : undefined;
}

function classifyInterface(name: string): InterfaceKind {
  if (WIFI_NAME_PATTERN.test(name)) {
    return 'wifi';
  }
  return CABLE_NAME_PATTERN.test(name) ? 'cable' : 'other';
}

function formatNetmask(prefixLength: number): string {
  const mask = 2 ** 32 - 2 ** (32 - prefixLength);
  return [24, 16, 8, 0].map((shift) => (mask >>> shift) & 0xff).join('.');
}
