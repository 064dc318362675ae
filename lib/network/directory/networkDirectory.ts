import { createNanoEvents, type Unsubscribe } from 'nanoevents';

import type { LocalNetworkAccess } from '@lib/platform/discovery';
import type { NetworkPlatform } from '@lib/platform/networkPlatform';
import type { SocketAddress } from '@lib/platform/tcp';
import type { RecordStore } from '@lib/storage/recordStore';
import { ignoreError } from '@lib/util/errors';

import { formatSocketAddress, parseTypedAddress } from '../addresses';
import { runConnectionCheck } from '../connectionCheck';
import { HostApi } from '../http/hostApi';
import type { PreferredLink } from '../link';
import { getIdentity, type LocalDevice } from '../localDevice';
import { findInterfaceKind } from '../localLink';
import { comparePeerNames, type Peer } from '../peer';
import type { CheckStep, DirectoryState, PeerDirectory } from '../peerDirectory';
import { PeerError } from '../peerError';
import { HOST_KEY_RECORD, KeyStore } from '../security/keyStore';
import { type PeerContext, PING_INTERVAL_MS } from './peerContext';
import { type DeviceRecord, RememberedDevices } from './rememberedDevices';
import { RemotePeer } from './remotePeer';
import { probeHost, type ProbeResult } from './route';
import { MAX_DEVICE_COUNT, ServiceBrowser } from './serviceBrowser';

/** A device that is neither paired nor typed leaves the list after 30 s without an answer. */
const REMOVAL_PING_COUNT = 15;
const TYPED_ADDRESS_TIMEOUT_MS = 4000;

interface NetworkDirectoryOptions {
  platform: NetworkPlatform;
  recordStore: RecordStore;
  localDevice: LocalDevice;
  preferredLink?: PreferredLink;
}

/** The devices on this device's links: announced, typed or remembered. */
export class NetworkDirectory implements PeerDirectory {
  private readonly events = createNanoEvents<{ change(): void }>();
  private readonly peers = new Map<string, RemotePeer>();
  private readonly browser: ServiceBrowser;
  private readonly pingTimer = setInterval(() => this.runPingCycle(), PING_INTERVAL_MS);
  private readonly subscriptions: Unsubscribe[];
  private localNetworkAccess: LocalNetworkAccess = 'unknown';
  private state: DirectoryState | undefined;
  private isClosed = false;

  private constructor(
    private readonly context: PeerContext,
    private readonly rememberedDevices: RememberedDevices,
  ) {
    this.browser = new ServiceBrowser(context, (target) => this.probeAddress(target));
    this.subscriptions = [
      context.localDevice.subscribeToNetwork(() => this.searchDevices()),
      context.localDevice.subscribeToName(() => this.sendHello()),
    ];
    rememberedDevices.listRecords().forEach((record) => this.addPeer(record));
    void this.refresh();
  }

  /** Waits for storage, but not for the network. */
  static async start(options: NetworkDirectoryOptions): Promise<NetworkDirectory> {
    const { platform, recordStore, localDevice, preferredLink = 'auto' } = options;
    const keyStore = await KeyStore.load(HOST_KEY_RECORD, recordStore, platform.secretStorage);
    const rememberedDevices = await RememberedDevices.load(recordStore);
    return new NetworkDirectory({ platform, localDevice, keyStore, preferredLink }, rememberedDevices);
  }

  getState(): DirectoryState {
    this.state ??= this.buildState();
    return this.state;
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.events.on('change', listener);
  }

  getPeer(deviceId: string): Peer | undefined {
    return this.peers.get(deviceId);
  }

  async addPeerByAddress(text: string): Promise<Peer> {
    const { network, identity } = this.context.localDevice;
    const target = parseTypedAddress(text);
    if (findInterfaceKind(network, target.address) === undefined) {
      throw new PeerError('invalid_address', 'That address is not on this device’s Wi-Fi or cable.');
    }
    const result = await this.probeTarget(target, TYPED_ADDRESS_TIMEOUT_MS).catch(() => {
      const address = formatSocketAddress(target);
      throw new PeerError('unreachable', `Plughop did not answer at ${address}. Check that it is open there.`);
    });
    if (result.info.id === identity.id) {
      throw new PeerError('invalid_address', 'That is this device’s own address.');
    }
    const peer = this.findOrAddPeer(target, result);
    peer.handleProbeResult(target, result).isTyped = true;
    await this.rememberedDevices.saveRecord(peer.getRecord());
    return peer;
  }

  /** Lists the device that answers at `target`, if one does. */
  probeAddress(target: SocketAddress): void {
    this.probeTarget(target, PING_INTERVAL_MS).then((result) => {
      const deviceId = result.info.id;
      const hasCapacity = this.peers.has(deviceId) || this.peers.size < MAX_DEVICE_COUNT;
      if (!this.isClosed && hasCapacity && deviceId !== this.context.localDevice.identity.id) {
        this.findOrAddPeer(target, result).handleProbeResult(target, result);
      }
    }, ignoreError);
  }

  async forgetDevice(deviceId: string): Promise<void> {
    const deletions = [this.context.keyStore.deleteKeys(deviceId), this.rememberedDevices.deleteRecord(deviceId)];
    const peer = this.peers.get(deviceId);
    if (peer && this.browser.listAddresses().some((target) => peer.routes.findRoute(target)?.isReachable)) {
      peer.disconnect();
    } else {
      this.removePeer(deviceId);
    }
    this.reportChange();
    await Promise.all(deletions);
  }

  setPreferredLink(preferredLink: PreferredLink): void {
    this.context.preferredLink = preferredLink;
    this.peers.forEach((peer) => peer.checkRoutes());
  }

  async refresh(): Promise<void> {
    this.searchDevices();
    const access = await this.context.platform.discovery.checkAccess().catch(() => 'unknown' as const);
    if (access !== this.localNetworkAccess) {
      this.localNetworkAccess = access;
      // A search that started before the user allowed it may have failed.
      this.searchDevices();
    }
  }

  checkConnection(onProgress: (steps: CheckStep[]) => void, deviceId?: string): Promise<CheckStep[]> {
    return runConnectionCheck(this, onProgress, deviceId);
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.pingTimer);
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.browser.stop();
    this.peers.forEach((peer) => peer.close());
  }

  private searchDevices(): void {
    if (!this.isClosed) {
      this.browser.restart();
      this.peers.forEach((peer) => peer.checkRoutes());
      this.reportChange();
    }
  }

  private runPingCycle(): void {
    for (const [deviceId, peer] of this.peers) {
      if (peer.unansweredPingCount >= REMOVAL_PING_COUNT && !this.rememberedDevices.hasDevice(deviceId)) {
        this.removePeer(deviceId);
      } else {
        peer.runPingCycle();
      }
    }
    const peers = [...this.peers.values()];
    this.browser
      .listAddresses()
      .filter((target) => !peers.some((peer) => peer.routes.findRoute(target)?.isReachable))
      .forEach((target) => this.probeAddress(target));
  }

  private sendHello(): void {
    for (const peer of this.peers.values()) {
      const body = this.context.localDevice.getInfo(peer.getDevice().address);
      peer.getConnection()?.request({ type: 'hello', body }).catch(ignoreError);
    }
  }

  private probeTarget(target: SocketAddress, timeoutMs: number): Promise<ProbeResult> {
    return probeHost(new HostApi(this.context.platform.httpTransport, target), timeoutMs);
  }

  private findOrAddPeer(target: SocketAddress, { info }: ProbeResult): RemotePeer {
    const addresses = [{ ...target, interfaceKind: info.interfaceKind, isTyped: false }];
    return this.peers.get(info.id) ?? this.addPeer({ identity: getIdentity(info), addresses });
  }

  private addPeer(record: DeviceRecord): RemotePeer {
    const peer = new RemotePeer(this.context, record);
    peer.subscribe(() => this.reportChange());
    peer.subscribeToHello(() => void this.rememberedDevices.saveRecord(peer.getRecord()));
    this.peers.set(record.identity.id, peer);
    return peer;
  }

  private removePeer(deviceId: string): void {
    const peer = this.peers.get(deviceId);
    this.peers.delete(deviceId);
    peer?.close();
    this.reportChange();
  }

  private reportChange(): void {
    this.state = undefined;
    this.events.emit('change');
  }

  private buildState(): DirectoryState {
    const peers = [...this.peers.values()];
    // A device can answer without a network, on loopback.
    const hasReachablePeer = peers.some((peer) => peer.getDevice().status !== 'lost');
    return {
      peers: peers.sort(comparePeerNames),
      pairedDevices: this.context.keyStore.listDevices(),
      localNetworkAccess: this.localNetworkAccess,
      isOffline: !this.context.localDevice.network.isConnected && !hasReachablePeer,
    };
  }
}
