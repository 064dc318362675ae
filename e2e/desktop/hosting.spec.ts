import { spawn } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { PairedPlayer } from '../../dev/harness/pairedPlayer';
import { DISTRIBUTION_DIRECTORY } from '../../dev/harness/paths';
import { LockstepAudioOutput } from '../../dev/standins/node/lockstepAudioOutput';
import { expect, test as windowTest } from './fixtures';

const test = windowTest.extend<{ player: PairedPlayer }>({
  /** A phone that has paired by reading the code from the window. */
  async player({ laptop, app }, provide) {
    const takePairingCode = async () => (await app.page.getByText(/^\d{3} \d{3}$/).innerText()).replace(' ', '');
    const player = await PairedPlayer.pair({ port: laptop.port, takePairingCode }, { interfaces: 'lo' });
    await provide(player);
    player.close();
  },
});

test('Stop ends the session of a player that paired with the code in the window', async ({ player, app, page }) => {
  const session = await player.openSession('MDA ePiano', {
    audioOutput: new LockstepAudioOutput(),
    bufferSize: 'auto',
  });
  await expect(page.getByText('MDA ePiano')).toBeVisible();

  await app.getButton(/^Stop /).click();
  await app.getButton('Stop playing').click();

  await expect.poll(() => session.getStatus().error?.code).toBe('stopped_by_owner');
});

test('Forget unpairs a player', async ({ player, app }) => {
  await app.openTab('Settings');

  await app.getButton(/^Forget /).click();
  await app.getButton('Forget device').click();

  await expect.poll(() => player.peer.getDevice().isPaired).toBe(false);
});

test('a plugin that fails the scan is listed with its reason until it is removed', async ({ laptop, app, page }) => {
  const bundlePath = join(laptop.pluginDirectory, 'broken.clap');
  writeFileSync(bundlePath, 'not a library');
  await app.getButton('1 scan problem').click();
  await expect(page.getByText('broken.clap', { exact: true })).toBeVisible();

  rmSync(bundlePath);
  await app.getButton('Rescan').click();
  await app.getButton(/^Every plugin/).click();

  await expect(page.getByText('Scan finished').first()).toBeVisible();
  await expect(page.getByText('broken.clap', { exact: true })).toHaveCount(0);
});

test("Settings follows the helper's status", async ({ laptop, app, page }) => {
  await app.openTab('Settings');
  await expect(page.getByText('Not running', { exact: true })).toBeVisible();

  const helperPath = join(DISTRIBUTION_DIRECTORY, 'plughop-helper');
  const helper = spawn(helperPath, ['--data-directory', laptop.dataDirectory], {
    env: laptop.environment,
    stdio: 'ignore',
  });

  await expect(page.getByText('Running', { exact: true }))
    .toBeVisible()
    .finally(() => helper.kill());
});
