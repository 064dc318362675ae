import { createNanoEvents, type Unsubscribe } from 'nanoevents';

import type { ErrorBody, PluginList } from '@lib/api';
import type { Catalog } from '@lib/host/pluginProvider';
import { LoopbackPeer } from '@lib/network/loopback/loopbackPeer';
import type { Device, Pairing, Peer, PeerEvents } from '@lib/network/peer';
import type { PeerConnection } from '@lib/network/peerConnection';
import { PeerError } from '@lib/network/peerError';
import type { AudioOutput } from '@lib/platform/audioOutput';

import { STUDIO_CATALOG } from './catalogs';
import { type HostFault, type HostScript, ScriptedHost } from './scriptedHost';

export const TEST_PAIRING_CODE = '482913';
const PAIRING_LIFETIME_MS = 120_000;
const PAIRING_ATTEMPT_COUNT = 5;

/** `latencyMs` is also the real delay of the connection. */
export interface TestPeerOptions extends Partial<Device> {
  catalog?: Partial<Catalog>;
  fault?: HostFault;
  /** Without it, the route `there` is refused. */
  audioOutput?: AudioOutput;
}

let peerCount = 0;

/** Another device, simulated in this process on the loopback connection. By default it is a paired desktop on a cable. */
export class TestPeer implements Peer {
  readonly host: ScriptedHost;
  /** Makes `startPairing` fail. */
  pairingRefusal: ErrorBody | undefined;
  private readonly events = createNanoEvents<PeerEvents>();
  private readonly script: HostScript;
  private readonly loopback: LoopbackPeer;
  private device: Device;

  constructor({ catalog, fault, audioOutput, ...device }: TestPeerOptions = {}) {
    const {
      id = createDeviceId(),
      name = 'Studio PC',
      kind = 'desktop',
      latencyMs = 3,
      helperPresent = false,
    } = device;
    this.script = {
      catalog: { revision: '1', isScanning: false, plugins: STUDIO_CATALOG, ...catalog },
      helperPresent,
      fault,
    };
    this.host = new ScriptedHost(id, this.script, audioOutput);
    this.loopback = new LoopbackPeer({ host: this.host, identity: { id, name, kind }, roundTripDelayMs: latencyMs });
    const status = device.isPaired === false ? 'found' : 'connected';
    this.device = { ...this.loopback.getDevice(), link: 'cable', status, ...device };
  }

  getDevice(): Device {
    return this.device;
  }

  getPluginList(): PluginList {
    return this.loopback.getPluginList();
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.events.on('change', listener);
  }

  getConnection(): PeerConnection | undefined {
    return this.loopback.getConnection();
  }

  subscribeToConnection(listener: PeerEvents['connection']): Unsubscribe {
    return this.loopback.subscribeToConnection(listener);
  }

  async connect(): Promise<PeerConnection> {
    if (this.device.status === 'lost') {
      throw new PeerError('unreachable', `${this.device.name} does not answer`);
    }
    if (!this.device.isPaired) {
      throw new PeerError('not_paired', `there is no key for ${this.device.name}`);
    }
    return this.loopback.connect();
  }

  /** Accepts TEST_PAIRING_CODE. */
  async startPairing(): Promise<Pairing> {
    if (this.pairingRefusal) {
      throw PeerError.fromBody(this.pairingRefusal);
    }
    let remainingAttemptCount = PAIRING_ATTEMPT_COUNT;
    return {
      expiresAt: Date.now() + PAIRING_LIFETIME_MS,
      submitCode: async (code) => {
        if (remainingAttemptCount === 0) {
          throw new PeerError('pairing_expired', 'the code has no attempts left');
        }
        if (code !== TEST_PAIRING_CODE) {
          throw new PeerError('wrong_code', 'the code is wrong', { remainingAttemptCount: --remainingAttemptCount });
        }
        this.updateDevice({ isPaired: true, status: 'connected' });
      },
    };
  }

  reportStall(): void {
    this.loopback.reportStall();
  }

  setFault(fault: HostFault | undefined): void {
    this.script.fault = fault;
  }

  updateCatalog(changes: Partial<Omit<Catalog, 'revision'>>): void {
    const { catalog } = this.script;
    this.script.catalog = { ...catalog, ...changes, revision: `${catalog.revision}+` };
    this.events.emit('change');
  }

  /** A device that becomes lost or unpaired also loses its connection. */
  updateDevice(changes: Partial<Omit<Device, 'id'>>): void {
    this.device = { ...this.device, ...changes };
    this.script.helperPresent = this.device.helperPresent;
    this.loopback.setRoundTripDelayMs(this.device.latencyMs ?? 0);
    if (this.device.status === 'lost' || !this.device.isPaired) {
      this.loopback.close();
    }
    this.events.emit('change');
  }

  dropLink(): void {
    this.updateDevice({ status: 'lost' });
  }

  async restoreLink(): Promise<void> {
    this.updateDevice({ status: 'connected' });
    await this.connect();
  }

  moveToOtherLink(): void {
    this.loopback.openConnection();
  }

  close(): void {
    this.host.close();
    this.loopback.close();
  }
}

/** Ids repeat from run to run, so that Play last finds its device after the preview reloads. */
function createDeviceId(): string {
  return `00000000-0000-4000-8000-${String(++peerCount).padStart(12, '0')}`;
}
