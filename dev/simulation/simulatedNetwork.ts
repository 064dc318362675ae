import type { DeviceIdentity } from '@lib/api';
import type { Host } from '@lib/host/host';
import { LoopbackPeer } from '@lib/network/loopback/loopbackPeer';
import { PeerError } from '@lib/network/peerError';
import type { AudioOutput } from '@lib/platform/audioOutput';
import { openPlayerSession } from '@lib/player/openPlayerSession';
import type { PlayerSession } from '@lib/player/playerSession';

import type { AppNetworking, NetworkAdapter, NetworkOptions } from '../../app/startup/adapters';
import { TestPeerDirectory } from '../testPeer/testPeerDirectory';
import { FakeEndpoint } from './fakeEndpoint';

const LOCAL_DEVICE_ID = '00000000-0000-4000-9000-000000000001';

export const REMOTE_PLAYER: DeviceIdentity = {
  id: '00000000-0000-4000-9000-000000000002',
  name: 'Stage phone',
  kind: 'phone',
};

/** Gives the app test peers in place of a network, for component tests and the preview's scenarios. */
export class SimulatedNetwork implements NetworkAdapter {
  readonly directory = new TestPeerDirectory();
  readonly endpoint = new FakeEndpoint();
  /** The name under which the app is announced. */
  deviceName = '';
  private host: Host | undefined;
  private remotePeer: LoopbackPeer | undefined;

  async loadDeviceId(): Promise<string> {
    return LOCAL_DEVICE_ID;
  }

  async startNetworking({ host, identity, preferredLink }: NetworkOptions): Promise<AppNetworking> {
    this.host = host;
    this.deviceName = identity.name;
    this.directory.setPreferredLink(preferredLink);
    return {
      directory: this.directory,
      endpoint: this.endpoint,
      setDeviceName: (name) => void (this.deviceName = name),
      resume: () => this.directory.refresh(),
      close: async () => this.directory.close(),
    };
  }

  /** Lets REMOTE_PLAYER open the first plugin of the running app. */
  async openRemoteSession(audioOutput: AudioOutput): Promise<PlayerSession> {
    if (!this.host) {
      throw new Error('openRemoteSession() was called before the app started');
    }
    this.endpoint.addPairedPlayer(REMOTE_PLAYER);
    const peer = new LoopbackPeer({ host: this.host, identity: REMOTE_PLAYER, roundTripDelayMs: 0 });
    this.remotePeer = peer;
    const session = openPlayerSession({
      id: REMOTE_PLAYER.id,
      peer,
      plugin: peer.getPluginList().plugins[0],
      audioOutput,
    });
    await session.waitUntilOpen();
    return session;
  }

  /** Disconnects REMOTE_PLAYER permanently. The app keeps its session for the grace period. */
  dropRemoteLink(): void {
    if (!this.remotePeer) {
      throw new Error('dropRemoteLink() was called before openRemoteSession()');
    }
    this.remotePeer.connect = () => Promise.reject(new PeerError('unreachable', 'the simulated link is down'));
    this.remotePeer.close();
  }
}
