/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its destructuring pattern. */
import assert from 'node:assert';

import { test as baseTest, expect } from '@playwright/test';

import { TestServer } from '../../../dev/harness/testServer';
import { startRelay, type Relay } from '../../../dev/relay/relay';
import { CALF_BUNDLE, findSkipReason, WORKER, type Requirement } from '../../../dev/testing/requirements';
import { AppDriver } from './appDriver';
import { CHROMIUM } from './chromium';
import { installSoundProbe } from './soundProbe';

const DESKTOP_REQUIREMENTS = [WORKER, CALF_BUNDLE];

interface TestFixtures {
  chromiumRequirement: void;
  /** The interfaces on which the app finds and reaches devices. */
  relayInterfaces: string;
  relay: Relay;
  /** A fresh install of the app, on its Devices screen. An uncaught error in the page fails the test. */
  app: AppDriver;
  /** The real server, "Studio PC", with the Calf plugins. The app finds it only in a test that uses this fixture. */
  desktop: TestServer;
}

interface WorkerFixtures {
  /** Undefined if a requirement is missing. A worker fixture must not skip: later tests would be reported as passed. */
  sharedServer: TestServer | undefined;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  chromiumRequirement: [
    async ({}, provide) => {
      skipWithout([CHROMIUM]);
      await provide();
    },
    { auto: true },
  ],

  sharedServer: [
    async ({}, provide) => {
      const canStart = findSkipReason(DESKTOP_REQUIREMENTS) === undefined;
      const server = canStart ? await TestServer.start({ bundlePaths: [CALF_BUNDLE.path] }) : undefined;
      await provide(server);
      await server?.dispose();
    },
    { scope: 'worker' },
  ],

  baseURL: ({}, provide) => provide(process.env.PLUGHOP_PREVIEW_URL),

  relayInterfaces: 'lo',

  async relay({ baseURL, relayInterfaces: interfaces }, provide) {
    const relay = await startRelay({ port: 0, allowedOrigins: [new URL(baseURL ?? '').origin], interfaces });
    await provide(relay);
    await relay.close();
  },

  async desktop({ sharedServer, relay }, provide) {
    skipWithout(DESKTOP_REQUIREMENTS);
    assert(sharedServer);
    relay.setLocalHostPorts([sharedServer.port]);
    await provide(sharedServer);
  },

  async app({ page, relay }, provide) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // With Metro as PLUGHOP_PREVIEW_URL, saving a file would reload the page during the test.
    await page.routeWebSocket('**/hot', () => undefined);
    await installSoundProbe(page);
    await page.goto(`/?relayPort=${relay.port}`);
    await provide(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

/** Skips the running test, with a message that names the package, if a requirement is missing. */
export function skipWithout(requirements: Requirement[]): void {
  const skipReason = findSkipReason(requirements);
  if (skipReason !== undefined) {
    process.stderr.write(`SKIP ${skipReason}\n`);
    baseTest.skip(true, skipReason);
  }
}

export { expect };
