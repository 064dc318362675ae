import { execFile } from 'node:child_process';
import { cpSync, existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { createWindowClient } from '../../dev/harness/desktopWindow';
import { DISTRIBUTION_DIRECTORY } from '../../dev/harness/paths';
import { installSoundProbe } from '../app/support/soundProbe';
import { A3_FREQUENCY_HZ, A3_KEY, expect, test as windowTest } from './fixtures';
import { WindowDriver } from './windowDriver';

interface Installation {
  /** Runs `plughop open-ui`, and returns the address that it gave the browser. */
  openWindow(environment?: Record<string, string>): Promise<string>;
  isServerRunning(): boolean;
}

const test = windowTest.extend<{ installation: Installation }>({
  /** A copy of dist/ with no running server. Its PATH has neither Node nor a real browser. */
  async installation({ laptop }, provide) {
    await laptop.stop();
    const directory = join(laptop.scratchDirectory, 'installation');
    cpSync(DISTRIBUTION_DIRECTORY, directory, { recursive: true });
    writeFileSync(join(directory, 'xdg-open'), '#!/bin/sh\necho "$1"\n', { mode: 0o755 });
    const isServerRunning = () => existsSync(laptop.adminSocketPath);

    await provide({
      isServerRunning,
      async openWindow(environment) {
        const options = { cwd: '/', env: { ...laptop.environment, PATH: directory, ...environment } };
        const commandArguments = ['open-ui', '--data-directory', laptop.dataDirectory];
        return (await promisify(execFile)('plughop', commandArguments, options)).stdout.trim();
      },
    });
    if (isServerRunning()) {
      await (await createWindowClient(laptop)).sendRequest('POST', { url: '/local/v1/shutdown' });
    }
  },
});

test('open-ui starts a server whose window plays, and Quit ends it', async ({ installation, page }) => {
  const app = new WindowDriver(page);
  await installSoundProbe(page);

  await page.goto(await installation.openWindow());
  await app.openInstrument('MDA ePiano');
  await app.playKey(A3_KEY, A3_FREQUENCY_HZ);

  await app.hidePlayer();
  await app.quitServer();
  await expect.poll(installation.isServerRunning).toBe(false);
});

test('open-ui reuses a running server', async ({ installation }) => {
  const firstUrl = new URL(await installation.openWindow());

  expect(new URL(await installation.openWindow()).origin).toBe(firstUrl.origin);
});

test('open-ui says why the server did not start', async ({ installation }) => {
  await expect(installation.openWindow({ DATABASE_URL: 'postgres://127.0.0.1:1/plughop' })).rejects.toThrow(
    /the server did not start.*PostgreSQL/s,
  );
});
