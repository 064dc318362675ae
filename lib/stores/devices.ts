import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { PluginEntry, PluginList } from '@lib/api';
import type { Device, Peer } from '@lib/network/peer';
import type { CheckStep, DirectoryState } from '@lib/network/peerDirectory';

import { getServices } from './services';

interface DevicesState extends Omit<DirectoryState, 'peers'> {
  /** Every other device, the lost ones last. It changes with each ping. */
  devices: readonly Device[];
  /** By device id, for each device that answers and then this one. A ping does not change it. */
  pluginLists: ReadonlyMap<string, PluginList | undefined>;
  /** On a desktop, the server that hosts its installed plugins. It has this device's id. */
  ownServer?: Device;
}

export const useDevicesStore = create<DevicesState>(() => ({
  devices: [],
  pluginLists: new Map(),
  pairedDevices: [],
  localNetworkAccess: 'unknown',
  isOffline: false,
}));

export function startDevicesStore(): () => void {
  copyDirectoryState();
  return getServices().peerDirectory.subscribe(copyDirectoryState);
}

function copyDirectoryState(): void {
  const { peerDirectory, localPeer } = getServices();
  const { peers, ...directoryState } = peerDirectory.getState();
  const lostPeers = peers.filter((peer) => peer.getDevice().status === 'lost');
  const reachablePeers = peers.filter((peer) => !lostPeers.includes(peer));
  const pluginLists = new Map(reachablePeers.map((peer) => [peer.getDevice().id, peer.getPluginList()]));
  const ownDeviceId = localPeer.getDevice().id;
  const ownServerPeer = peerDirectory.getPeer(ownDeviceId);
  pluginLists.set(ownDeviceId, mergePluginLists(localPeer.getPluginList(), ownServerPeer?.getPluginList()));
  useDevicesStore.setState((previous) => ({
    ...directoryState,
    ownServer: ownServerPeer?.getDevice(),
    devices: [...reachablePeers, ...lostPeers].map((peer) => peer.getDevice()),
    pluginLists: shallow(previous.pluginLists, pluginLists) ? previous.pluginLists : pluginLists,
  }));
}

const mergedPluginLists = new WeakMap<PluginList, PluginList>();

/** Returns the same object for as long as `installedList` is the same. */
function mergePluginLists(builtInList: PluginList, installedList: PluginList | undefined): PluginList {
  if (installedList === undefined) {
    return builtInList;
  }
  const mergedList = mergedPluginLists.get(installedList) ?? {
    ...installedList,
    plugins: [...builtInList.plugins, ...installedList.plugins],
  };
  mergedPluginLists.set(installedList, mergedList);
  return mergedList;
}

/** Returns undefined for this device's own id. */
export function useDevice(deviceId: string | undefined): Device | undefined {
  return useDevicesStore((state) => state.devices.find(({ id }) => id === deviceId));
}

export function findPluginPeer({ deviceId, format }: PluginEntry): Peer | undefined {
  const { peerDirectory, localPeer } = getServices();
  return deviceId === localPeer.getDevice().id && format === 'builtin' ? localPeer : peerDirectory.getPeer(deviceId);
}

export async function addDeviceByAddress(address: string): Promise<void> {
  await getServices().peerDirectory.addPeerByAddress(address);
}

/** Ends the pairing in both directions. */
export async function forgetDevice(deviceId: string): Promise<void> {
  const { peerDirectory, endpoint } = getServices();
  await Promise.all([peerDirectory.forgetDevice(deviceId), endpoint?.unpairPlayer(deviceId)]);
}

export function refreshDevices(): Promise<void> {
  return getServices().peerDirectory.refresh();
}

export function checkConnection(onProgress: (steps: CheckStep[]) => void, deviceId?: string): Promise<CheckStep[]> {
  return getServices().peerDirectory.checkConnection(onProgress, deviceId);
}
