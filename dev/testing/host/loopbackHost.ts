import { Host, type HostOptions } from '@lib/host/host';
import { LoopbackPeer } from '@lib/network/loopback/loopbackPeer';
import { SYNTH_PLUGIN_ID } from '@lib/synth/pluginIds';

import { type OpenOptions, SessionDriver } from './sessionDriver';

export const LOOPBACK_IDENTITY = {
  id: '00000000-0000-4000-8000-00000000000a',
  name: 'My phone',
  kind: 'phone',
} as const;

/** A Host with a loopback peer that has no delay. */
export class LoopbackHost {
  readonly host: Host;
  readonly peer: LoopbackPeer;

  constructor(options: Partial<HostOptions> = {}) {
    this.host = new Host({ deviceId: LOOPBACK_IDENTITY.id, ...options });
    this.peer = new LoopbackPeer({ host: this.host, identity: LOOPBACK_IDENTITY, roundTripDelayMs: 0 });
  }

  /** Opens the synth unless `options` names another plugin. */
  async openSession(options: Partial<OpenOptions> = {}): Promise<SessionDriver> {
    return SessionDriver.open(await this.peer.connect(), { pluginId: SYNTH_PLUGIN_ID, ...options });
  }

  close(): void {
    this.host.close();
    this.peer.close();
  }
}
