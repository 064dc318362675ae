import type { PluginEntry, PluginFormat } from '@lib/api/types.gen';
import type { OpenControlsOptions } from '@lib/player/controls/openSessionControls';

import { type ControlsDriver, openControlsDriver } from './controlsDriver';
import { setUpPairedServer } from './pairedServer';
import type { Requirement } from './requirements';

interface ServerControls {
  findPlugin(name: string, format?: PluginFormat): PluginEntry;
  /** The session closes after the test. */
  openPlugin(name: string, options?: Partial<OpenControlsOptions> & { format?: PluginFormat }): Promise<ControlsDriver>;
}

/** Like `setUpPairedServer`, for tests of a session's controls. */
export function setUpServerControls(bundles: Requirement[]): ServerControls {
  const drivers: ControlsDriver[] = [];
  const { getPlayer } = setUpPairedServer(bundles);

  afterEach(() => Promise.all(drivers.splice(0).map(({ controls }) => controls.close())));

  return {
    findPlugin: (name, format) => getPlayer().findPlugin(name, { format }),
    async openPlugin(name, { format, ...options } = {}) {
      const driver = await openControlsDriver(getPlayer().peer, getPlayer().findPlugin(name, { format }), options);
      drivers.push(driver);
      return driver;
    },
  };
}
