import type { PluginEntry, PluginFormat } from '@lib/api/types.gen';
import type { OpenControlsOptions } from '@lib/player/controls/openSessionControls';

import { PairedPlayer } from '../harness/pairedPlayer';
import { TestServer } from '../harness/testServer';
import { type ControlsDriver, openControlsDriver } from './controlsDriver';
import type { Requirement } from './requirements';

export interface ServerControls {
  findPlugin(name: string, format?: PluginFormat): PluginEntry;
  /** The session closes after the test. */
  openPlugin(name: string, options?: Partial<OpenControlsOptions> & { format?: PluginFormat }): Promise<ControlsDriver>;
}

/** Runs a real server with `bundles`, and a paired player, for the tests of the enclosing `describe`. */
export function setUpServerControls(bundles: Requirement[]): ServerControls {
  const drivers: ControlsDriver[] = [];
  let server: TestServer;
  let player: PairedPlayer;

  beforeAll(async () => {
    server = await TestServer.start({ bundlePaths: bundles.map(({ path }) => path) });
    player = await PairedPlayer.pair(server);
  });
  afterEach(() => Promise.all(drivers.splice(0).map(({ controls }) => controls.close())));
  afterAll(async () => {
    player?.close();
    await server?.dispose();
  });

  return {
    findPlugin: (name, format) => player.findPlugin(name, { format }),
    async openPlugin(name, { format, ...options } = {}) {
      const driver = await openControlsDriver(player.peer, player.findPlugin(name, { format }), options);
      drivers.push(driver);
      return driver;
    },
  };
}
