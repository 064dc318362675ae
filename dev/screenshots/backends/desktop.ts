import { TestHost } from '../../daw/testHost';
import { trackDisposable, type AddCleanup } from '../../harness/commandLine';
import { DatabaseProxy } from '../../harness/databaseProxy';
import { createWindowClient, createWindowUrl, pairDesktop } from '../../harness/desktopWindow';
import { TestServer } from '../../harness/testServer';
import { MDA_BUNDLE } from '../../testing/requirements';
import type { Builds } from '../builds';
import type { Backend } from '../script';
import { startPluginHost } from './server';

export interface DesktopBackend extends Backend {
  /** The server whose window the page shows. */
  laptop: TestServer;
  database: DatabaseProxy;
}

export interface DawBackend extends DesktopBackend {
  /** Another computer, which `laptop` is paired with. */
  host: TestServer;
  daw: TestHost;
}

export async function startDesktop(builds: Builds, addCleanup: AddCleanup): Promise<DesktopBackend> {
  const executablePath = builds.getDesktopExecutable();
  const database = await trackDisposable(addCleanup, DatabaseProxy.start());
  const laptop = await trackDisposable(
    addCleanup,
    TestServer.start({
      name: 'Laptop',
      executablePath,
      bundlePaths: [MDA_BUNDLE.path],
      mapDatabaseUrl: (url) => database.mapDatabaseUrl(url),
    }),
  );
  return { url: await createWindowUrl(laptop), laptop, database };
}

export async function startDaw(builds: Builds, addCleanup: AddCleanup): Promise<DawBackend> {
  const host = await startPluginHost(addCleanup);
  const desktop = await startDesktop(builds, addCleanup);
  await pairDesktop(await createWindowClient(desktop.laptop), host);
  const daw = new TestHost('release', desktop.laptop);
  addCleanup(() => daw.close());
  return { ...desktop, host, daw };
}
