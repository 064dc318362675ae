import { createNanoEvents, type Unsubscribe } from 'nanoevents';

import type { DeviceAddress, DeviceIdentity, DeviceInfo, InterfaceKind } from '@lib/api';
import { PROTOCOL_VERSION } from '@lib/constants/protocol';
import type { NetworkState, NetworkStatus } from '@lib/platform/networkStatus';
import { isSameJson } from '@lib/util/equality';

import { findInterfaceKind } from './localLink';

/** Drops the other properties of a DeviceInfo or a Device. */
export function getIdentity({ id, name, kind }: DeviceIdentity): DeviceIdentity {
  return { id, name, kind };
}

/** Returns a device's DNS-SD instance name. */
export function getServiceName(deviceId: string): string {
  return `plughop-${deviceId}`;
}

/** What this device tells others about itself, as a player and as a host. */
export class LocalDevice {
  /** Set while this device's endpoint listens. */
  port: number | undefined;
  private readonly events = createNanoEvents<{ rename(): void }>();

  private constructor(
    public identity: DeviceIdentity,
    public network: NetworkState,
    private readonly networkStatus: NetworkStatus,
  ) {}

  static async create(identity: DeviceIdentity, networkStatus: NetworkStatus): Promise<LocalDevice> {
    return new LocalDevice(getIdentity(identity), await networkStatus.getState(), networkStatus);
  }

  setName(name: string): void {
    if (name !== this.identity.name) {
      this.identity = { ...this.identity, name };
      this.events.emit('rename');
    }
  }

  subscribeToName(listener: () => void): Unsubscribe {
    return this.events.on('rename', listener);
  }

  /** Also keeps `network` current. */
  subscribeToNetwork(listener: () => void): Unsubscribe {
    let reportedNetwork = this.network;
    return this.networkStatus.subscribe((network) => {
      this.network = network;
      // A phone reports its state after every poll.
      if (!isSameJson(network, reportedNetwork)) {
        reportedNetwork = network;
        listener();
      }
    });
  }

  getInterfaceKind(remoteAddress: string): InterfaceKind {
    return findInterfaceKind(this.network, remoteAddress) ?? 'other';
  }

  listAddresses(): DeviceAddress[] {
    const { port } = this;
    return port === undefined
      ? []
      : this.network.interfaces.map(({ address, kind }) => ({ address, port, interfaceKind: kind }));
  }

  /** Describes this device to the one at `remoteAddress`. */
  getInfo(remoteAddress: string, catalogRevision = ''): DeviceInfo {
    return {
      ...this.identity,
      protocolVersion: PROTOCOL_VERSION,
      helperPresent: false,
      interfaceKind: this.getInterfaceKind(remoteAddress),
      addresses: this.listAddresses(),
      catalogRevision,
    };
  }
}
