/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its destructuring pattern. */
import { test as baseTest, expect } from '@playwright/test';

import { DESKTOP_EXECUTABLE } from '../../dev/harness/desktopWindow';
import { CABLE_INTERFACE, NamespaceNetwork, WIFI_INTERFACE } from '../../dev/harness/namespaces';
import { type PhoneHost, startPhoneHost } from '../../dev/harness/phoneHost';
import { TestServer, type TestServerOptions } from '../../dev/harness/testServer';
import { CALF_BUNDLE, MDA_BUNDLE } from '../../dev/testing/requirements';
import { CHROMIUM } from '../app/support/chromium';
import { skipWithout } from '../app/support/fixtures';
import { WindowDriver } from './windowDriver';

const SERVER_OPTIONS: TestServerOptions = {
  executablePath: DESKTOP_EXECUTABLE,
  interfaces: `${WIFI_INTERFACE},${CABLE_INTERFACE}`,
  serveArguments: [`--cable-interfaces=${CABLE_INTERFACE}`],
};

/** The computer key that plays A3 at first. */
export const A3_KEY = 'h';
export const A3_FREQUENCY_HZ = 220;

interface TestFixtures {
  network: NamespaceNetwork;
  /** This computer's server, "Laptop", with the mda plugins. */
  laptop: TestServer;
  /** Another computer on the Wi-Fi, "Studio PC", with the Calf plugins. */
  studio: TestServer;
  /** The app's TypeScript host, "Host phone". It does not announce itself. */
  phone: PhoneHost;
  /** The window of `laptop`. An uncaught error in the page fails the test. */
  app: WindowDriver;
}

export const test = baseTest.extend<TestFixtures>({
  network: [
    async ({}, provide) => {
      skipWithout([CHROMIUM, CALF_BUNDLE, MDA_BUNDLE]);
      const network = await NamespaceNetwork.create();
      await provide(network);
      await network.dispose();
    },
    { auto: true },
  ],

  async laptop({}, provide) {
    const server = await TestServer.start({ ...SERVER_OPTIONS, name: 'Laptop', bundlePaths: [MDA_BUNDLE.path] });
    await provide(server);
    await server.dispose();
  },

  async studio({ network }, provide) {
    const server = await TestServer.start({
      ...SERVER_OPTIONS,
      namespace: network.hostNamespace,
      bundlePaths: [CALF_BUNDLE.path],
    });
    await provide(server);
    await server.dispose();
  },

  async phone({}, provide) {
    const host = await startPhoneHost();
    await provide(host);
    await host.dispose();
  },

  async app({ laptop, page }, provide) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(await WindowDriver.open(page, laptop));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
