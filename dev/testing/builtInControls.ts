import type { OpenControlsOptions } from '@lib/player/controls/openSessionControls';
import { SYNTH_PLUGIN_ID } from '@lib/synth/pluginIds';

import { type ControlsDriver, openControlsDriver } from './controlsDriver';
import { LoopbackHost } from './host/loopbackHost';

/**
 * Returns a function that opens the built-in synth on a new host. The test file runs on fake timers that also
 * advance in real time, so a test can both await replies and skip ahead.
 */
export function setUpBuiltInControls(): (options?: Partial<OpenControlsOptions>) => Promise<ControlsDriver> {
  beforeEach(() => jest.useFakeTimers({ advanceTimers: 1 }));
  afterEach(() => jest.useRealTimers());
  return (options) => {
    const { peer } = new LoopbackHost();
    const [synth] = peer.getPluginList().plugins.filter(({ id }) => id === SYNTH_PLUGIN_ID);
    return openControlsDriver(peer, synth, options);
  };
}
