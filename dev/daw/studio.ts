import { join } from 'node:path';

import { WebSocket } from 'ws';

import type { DawInstance, DawInstanceKind } from '../../desktop/api/daw';
import { DawClient } from '../../desktop/daw/dawClient';
import type { ServerClient } from '../../desktop/server/client';
import type { LinkProfile } from '../bench/linkModel';
import { startLinkProxy } from '../bench/linkProxy';
import { type AddCleanup, trackDisposable } from '../harness/commandLine';
import { createWindowClient, DESKTOP_EXECUTABLE, pairDesktop } from '../harness/desktopWindow';
import { TEST_PLUGIN_DIRECTORY } from '../harness/paths';
import { TestServer } from '../harness/testServer';
import { pollUntil } from '../testing/pollUntil';
import type { TestHost, TestTrack, TrackOptions } from './testHost';

// Node 20 has no WebSocket of its own, and the window's editor needs one.
Object.assign(globalThis, { WebSocket });

const TEST_PLUGIN_NAMES = ['probe', 'state', 'gain', 'faults', 'many_parameters', 'crash_on_restore'] as const;
export type TestPluginName = (typeof TEST_PLUGIN_NAMES)[number];

export interface StudioOptions {
  /** The simulated link between the two servers. Default: none. */
  linkProfile?: LinkProfile;
  seed?: number;
  /** Further bundles of both servers. */
  bundlePaths?: string[];
  /** Replaces all of Studio PC's bundles. */
  hostBundlePaths?: string[];
}

export function getTestPluginId(name: TestPluginName): string {
  return `lv2:urn:plughop:test:${name}`;
}

/** Two real servers with the test plugins: "Laptop", where the DAW runs, and "Studio PC", which it is paired with. */
export class Studio {
  static async start(
    { linkProfile, seed = 1, bundlePaths = [], hostBundlePaths }: StudioOptions,
    addCleanup: AddCleanup,
  ): Promise<Studio> {
    const testBundlePaths = TEST_PLUGIN_NAMES.map((name) => join(TEST_PLUGIN_DIRECTORY, `lv2/${name}.lv2`));
    const options = { executablePath: DESKTOP_EXECUTABLE, bundlePaths: [...testBundlePaths, ...bundlePaths] };
    const [laptop, host] = await Promise.all(
      [{ name: 'Laptop' }, { name: 'Studio PC', bundlePaths: hostBundlePaths ?? options.bundlePaths }].map((server) =>
        trackDisposable(addCleanup, TestServer.start({ ...options, ...server })),
      ),
    );
    const { port } = linkProfile
      ? await trackDisposable(addCleanup, startLinkProxy({ profile: linkProfile, seed, targetPort: host.port }))
      : host;
    const windowClient = await createWindowClient(laptop);
    await pairDesktop(windowClient, { port, takePairingCode: () => host.takePairingCode() });
    return new Studio(laptop, host, windowClient);
  }

  private constructor(
    readonly laptop: TestServer,
    readonly host: TestServer,
    public windowClient: ServerClient,
  ) {}

  get client(): DawClient {
    return new DawClient(this.windowClient);
  }

  async restartLaptop(): Promise<void> {
    await this.laptop.restart();
    this.windowClient = await createWindowClient(this.laptop);
  }

  /** Resolves once exactly `count` instances are connected, and each satisfies `isExpected`. */
  waitForInstances(count: number, isExpected: (instance: DawInstance) => boolean = () => true): Promise<DawInstance[]> {
    return pollUntil(
      () => this.client.listInstances(),
      (instances) => instances.length === count && instances.every(isExpected),
    );
  }

  /** Opens a plugin of Studio PC. */
  async chooseTestPlugin(id: string, name: TestPluginName): Promise<void> {
    await this.client.choosePlugin(id, { deviceId: this.host.deviceId, pluginId: getTestPluginId(name) });
  }

  /** Resolves once the new instance has connected. */
  async addInstance(
    daw: TestHost,
    kind: DawInstanceKind,
    options?: TrackOptions,
  ): Promise<{ track: TestTrack; id: string }> {
    const index = (await this.client.listInstances()).length;
    const track = await daw.addTrack(kind, options);
    return { track, id: (await this.waitForInstances(index + 1))[index].id };
  }

  /** Resolves once a new Remote or Effect shows that it plays a plugin of Studio PC. */
  async openTestPlugin(
    daw: TestHost,
    name: TestPluginName,
    options?: TrackOptions,
  ): Promise<{ track: TestTrack; id: string }> {
    const { track, id } = await this.addInstance(daw, name === 'gain' ? 'effect' : 'remote', options);
    await this.chooseTestPlugin(id, name);
    await track.waitForStatus('on Studio PC');
    return { track, id };
  }
}
