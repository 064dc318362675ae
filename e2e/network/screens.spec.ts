/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its destructuring pattern. */
import { chmodSync, chownSync, cpSync, renameSync } from 'node:fs';
import { join } from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { PHONE_OPTIONS, startNamespaceServer } from '../../dev/harness/namespaceDevices';
import { NamespaceNetwork } from '../../dev/harness/namespaces';
import type { TestServer } from '../../dev/harness/testServer';
import { PROBE_BUNDLE } from '../../dev/testing/requirements';
import { expect, test as previewTest } from '../app/support/fixtures';

const PLUGIN_NAME = 'Test Probe';
const OTHER_USER_ID = 65534;
/** For this long the header shows the Auto buffer's initial size, which is under 30 ms on any fast link. */
const BUFFER_STARTUP_MS = 5000;
/** A shared machine can stall for a minute or two, and the Auto buffer shrinks 25 s after the last stall. */
const LATENCY_TIMEOUT_MS = 240_000;

const test = previewTest.extend<{ network: NamespaceNetwork }>({
  relayInterfaces: PHONE_OPTIONS.interfaces,

  network: [
    async ({}, provide) => {
      const network = await NamespaceNetwork.create();
      await provide(network);
      await network.dispose();
    },
    { auto: true },
  ],

  async desktop({ network }, provide) {
    // In a user namespace the server keeps its database role, but may not read another user's files.
    const server = await startNamespaceServer(network, { commandPrefix: ['unshare', '--map-root-user'] });
    await provide(server);
    await server.dispose();
  },
});

function getHeader(page: Page): Locator {
  return page.getByRole('button').filter({ has: page.getByRole('heading', { name: PLUGIN_NAME }) });
}

function installGatedBundle(server: TestServer, bundleName: string): void {
  // The server watches its search path, and must never see the bundle while it is readable.
  const stagingPath = join(server.scratchDirectory, bundleName);
  cpSync(PROBE_BUNDLE.path, stagingPath, { recursive: true });
  chownSync(stagingPath, OTHER_USER_ID, OTHER_USER_ID);
  chmodSync(stagingPath, 0o700);
  renameSync(stagingPath, join(server.pluginDirectory, bundleName));
}

test('Acceptance check 5: Cable latency', async ({ network, desktop, app, page }) => {
  test.setTimeout(test.info().timeout + LATENCY_TIMEOUT_MS);
  const readCableLatencyMs = async () => Number(/Cable · (\d+) ms/.exec(await getHeader(page).innerText())?.[1]);
  await network.plugInCable();

  await app.pairAndOpen(PLUGIN_NAME, desktop);
  await page.waitForTimeout(BUFFER_STARTUP_MS);

  await expect.poll(readCableLatencyMs, { timeout: LATENCY_TIMEOUT_MS }).toBeLessThan(30);
  await app.pressKey('A3');
  await app.waitForSound();
});

test('Acceptance check 11: Helper missing', async ({ desktop, app, page }) => {
  const row = app.getButton(/^Gated Synth/);
  installGatedBundle(desktop, 'Gated Synth.lv2');
  await app.openTab('Plugins');
  await expect(row).toContainText('Needs helper');

  await row.click();
  await page.getByLabel('Pairing code').fill(await desktop.takePairingCode());

  await expect(row).toContainText('Install the desktop helper to open this plugin');
});

test('Acceptance check 12: Connection drop', async ({ network, desktop, app, page }) => {
  await app.pairAndOpen(PLUGIN_NAME, desktop);
  await app.pressKey('A3');
  await app.waitForSound();

  await network.setHostWifi(false);

  await expect(page.getByRole('alert')).toContainText('Reconnecting…');
  const startTime = performance.now();
  expect(await app.measureSoundPeak()).toBe(0);
  await expect(page.getByRole('heading', { name: 'Session closed' })).toBeVisible({ timeout: 40_000 });
  // Playwright polls the page, so it sees each change up to 1 s late.
  expect(Math.abs((performance.now() - startTime) / 1000 - 30)).toBeLessThan(3);
  await app.releaseKey();
  await app.getButton('Close').click();
  await app.openTab('Devices');
  await expect(app.getButton(/^Studio PC/)).toContainText('Lost');
});
