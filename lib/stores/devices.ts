import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { PluginList } from '@lib/api';
import type { Device, Peer } from '@lib/network/peer';
import type { CheckStep, DirectoryState } from '@lib/network/peerDirectory';

import { getServices } from './services';

interface DevicesState extends Omit<DirectoryState, 'peers'> {
  /** Every other device, the lost ones last. It changes with each ping. */
  devices: readonly Device[];
  /** By device id, for each device that answers and then this one. A ping does not change it. */
  pluginLists: ReadonlyMap<string, PluginList | undefined>;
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
  const pluginLists = new Map(
    [...reachablePeers, localPeer].map((peer) => [peer.getDevice().id, peer.getPluginList()]),
  );
  useDevicesStore.setState((previous) => ({
    ...directoryState,
    devices: [...reachablePeers, ...lostPeers].map((peer) => peer.getDevice()),
    pluginLists: shallow(previous.pluginLists, pluginLists) ? previous.pluginLists : pluginLists,
  }));
}

/** Returns undefined for this device's own id. */
export function useDevice(deviceId: string | undefined): Device | undefined {
  return useDevicesStore((state) => state.devices.find(({ id }) => id === deviceId));
}

export function findPeer(deviceId: string): Peer | undefined {
  const { peerDirectory, localPeer } = getServices();
  return deviceId === localPeer.getDevice().id ? localPeer : peerDirectory.getPeer(deviceId);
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
