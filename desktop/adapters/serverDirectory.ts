import { createNanoEvents, type Unsubscribe } from 'nanoevents';

import { showErrorToast } from '@lib/feedback/toast';
import { parseTypedAddress } from '@lib/network/addresses';
import { runConnectionCheck } from '@lib/network/connectionCheck';
import type { PreferredLink } from '@lib/network/link';
import { comparePeerNames, type Peer } from '@lib/network/peer';
import type { CheckStep, DirectoryState, PeerDirectory } from '@lib/network/peerDirectory';

import type { AddPeerData, ForgetPeerData, PeerState, RefreshPeersData } from '../api/desktop';
import { type LocalServer, updateServerSettings } from '../server/localServer';
import { ServerPeer } from './serverPeer';

/** The local server's devices. `getPeer` also finds the server itself, which `getState` leaves out. */
export class ServerDirectory implements PeerDirectory {
  private readonly events = createNanoEvents<{ change(): void }>();
  private readonly peers = new Map<string, ServerPeer>();
  private readonly unsubscribeFromServer: Unsubscribe;
  private state: DirectoryState | undefined;

  constructor(private readonly server: LocalServer) {
    this.copyPeers();
    this.unsubscribeFromServer = server.store.subscribe(() => this.copyPeers());
  }

  getState(): DirectoryState {
    const { server, pairedHosts } = this.server.store.getState();
    this.state ??= {
      peers: [...this.peers.values()].filter((peer) => peer.getDevice().id !== server.deviceId).sort(comparePeerNames),
      pairedDevices: pairedHosts,
      localNetworkAccess: 'granted',
      isOffline: server.addresses.length === 0 && !this.hasReachablePeer(),
    };
    return this.state;
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.events.on('change', listener);
  }

  getPeer(deviceId: string): Peer | undefined {
    return this.peers.get(deviceId);
  }

  async addPeerByAddress(text: string): Promise<Peer> {
    const request: AddPeerData = { url: '/desktop/v1/peers', body: parseTypedAddress(text) };
    const peer = this.applyPeerState(await this.server.client.sendRequest<AddPeerData, PeerState>('POST', request));
    this.reportChange();
    return peer;
  }

  forgetDevice(deviceId: string): Promise<void> {
    return this.server.client.sendRequest<ForgetPeerData>('DELETE', {
      url: '/desktop/v1/peers/{deviceId}',
      path: { deviceId },
    });
  }

  setPreferredLink(preferredLink: PreferredLink): void {
    updateServerSettings(this.server, { prefersWifi: preferredLink === 'wifi' }).catch((error) =>
      showErrorToast('Couldn’t change the preferred link', error),
    );
  }

  refresh(): Promise<void> {
    return this.server.client.sendRequest<RefreshPeersData>('POST', { url: '/desktop/v1/refresh' });
  }

  checkConnection(onProgress: (steps: CheckStep[]) => void, deviceId?: string): Promise<CheckStep[]> {
    return runConnectionCheck(this, onProgress, deviceId);
  }

  close(): void {
    this.unsubscribeFromServer();
    this.peers.forEach((peer) => peer.close());
  }

  private hasReachablePeer(): boolean {
    const { server, peers } = this.server.store.getState();
    return peers.some(({ id, status }) => id !== server.deviceId && status !== 'lost');
  }

  private copyPeers(): void {
    const listedPeers = this.server.store.getState().peers.map((state) => this.applyPeerState(state));
    for (const [deviceId, peer] of this.peers) {
      if (!listedPeers.includes(peer)) {
        this.peers.delete(deviceId);
        peer.close();
      }
    }
    this.reportChange();
  }

  private applyPeerState(state: PeerState): ServerPeer {
    let peer = this.peers.get(state.id);
    if (peer === undefined) {
      peer = new ServerPeer(this.server.client, state);
      peer.subscribe(() => this.reportChange());
      this.peers.set(state.id, peer);
    }
    peer.applyState(state);
    return peer;
  }

  private reportChange(): void {
    this.state = undefined;
    this.events.emit('change');
  }
}
