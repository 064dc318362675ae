import type { Unsubscribe } from 'nanoevents';
import { createStore } from 'zustand/vanilla';

import { runConnectionCheck } from '@lib/network/connectionCheck';
import type { PreferredLink } from '@lib/network/link';
import { comparePeerNames } from '@lib/network/peer';
import type { CheckStep, DirectoryState, PeerDirectory } from '@lib/network/peerDirectory';
import { PeerError } from '@lib/network/peerError';

import type { TestPeer } from './testPeer';

const PAIRING_DATE = '2026-03-14T18:30:00Z';

/** A directory of test peers, for tests and screenshots that need other devices but no network. */
export class TestPeerDirectory implements PeerDirectory {
  preferredLink: PreferredLink = 'auto';
  private readonly peers: TestPeer[] = [];
  private readonly store = createStore<DirectoryState>(() => ({
    peers: [],
    pairedDevices: [],
    localNetworkAccess: 'granted',
    isOffline: false,
  }));

  constructor(peers: TestPeer[] = []) {
    peers.forEach((peer) => this.addPeer(peer));
  }

  addPeer(peer: TestPeer): void {
    this.peers.push(peer);
    peer.subscribe(() => this.publishPeers());
    this.publishPeers();
  }

  setNetworkState(changes: Partial<Pick<DirectoryState, 'localNetworkAccess' | 'isOffline'>>): void {
    this.store.setState(changes);
  }

  getState(): DirectoryState {
    return this.store.getState();
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.store.subscribe(listener);
  }

  getPeer(deviceId: string): TestPeer | undefined {
    return this.peers.find((peer) => peer.getDevice().id === deviceId);
  }

  async addPeerByAddress(text: string): Promise<TestPeer> {
    const peer = this.peers.find((candidate) => candidate.getDevice().address === text);
    if (!peer) {
      throw new PeerError('unreachable', `No Plughop device answered at ${text}.`);
    }
    return peer;
  }

  async forgetDevice(deviceId: string): Promise<void> {
    this.getPeer(deviceId)?.updateDevice({ isPaired: false, status: 'found' });
  }

  setPreferredLink(preferredLink: PreferredLink): void {
    this.preferredLink = preferredLink;
  }

  async refresh(): Promise<void> {
    this.publishPeers();
  }

  checkConnection(onProgress: (steps: CheckStep[]) => void, deviceId?: string): Promise<CheckStep[]> {
    return runConnectionCheck(this, onProgress, deviceId);
  }

  close(): void {
    this.peers.forEach((peer) => peer.close());
  }

  private publishPeers(): void {
    const peers = [...this.peers].sort(comparePeerNames);
    const pairedDevices = peers
      .map((peer) => peer.getDevice())
      .filter((device) => device.isPaired)
      .map(({ id, name, kind }) => ({ id, name, kind, pairedAt: PAIRING_DATE }));
    this.store.setState({ peers, pairedDevices });
  }
}
