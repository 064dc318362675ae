import { Host } from '@lib/host/host';
import { LoopbackPeer } from '@lib/network/loopback/loopbackPeer';
import type { OpenControlsOptions } from '@lib/player/controls/openSessionControls';
import { SYNTH_PLUGIN_ID } from '@lib/synth/pluginIds';

import { type ControlsDriver, openControlsDriver } from './controlsDriver';

const IDENTITY = { id: '00000000-0000-4000-8000-000000000001', name: 'Phone', kind: 'phone' } as const;

/**
 * Returns a function that opens the built-in synth on a new host. The test file runs on fake timers that also
 * advance in real time, so a test can both await replies and skip ahead.
 */
export function setUpBuiltInControls(): (options?: Partial<OpenControlsOptions>) => Promise<ControlsDriver> {
  beforeEach(() => jest.useFakeTimers({ advanceTimers: 1 }));
  afterEach(() => jest.useRealTimers());
  return (options) => {
    const peer = new LoopbackPeer({
      host: new Host({ deviceId: IDENTITY.id }),
      identity: IDENTITY,
      roundTripDelayMs: 0,
    });
    const [synth] = peer.getPluginList().plugins.filter(({ id }) => id === SYNTH_PLUGIN_ID);
    return openControlsDriver(peer, synth, options);
  };
}
