import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getSlider, waitForSheetToClose } from '../app/support/playerSteps';
import { A3_FREQUENCY_HZ, A3_KEY, expect, test } from './fixtures';
import { WindowDriver } from './windowDriver';

const RECORDING_NAME = /^MDA ePiano.* 0:\d\d$/;

async function recordNote(app: WindowDriver): Promise<void> {
  await app.openInstrument('MDA ePiano');
  await app.getButton('Record').click();
  await expect(app.getButton('Stop recording')).toBeVisible();
  await app.playKey(A3_KEY, A3_FREQUENCY_HZ);
}

async function expectRecordedNote(app: WindowDriver): Promise<void> {
  await app.openTab('Recordings');
  await app.getButton(RECORDING_NAME).click();
  await app.page.waitForFunction(() => globalThis.soundProbe !== undefined);
  await app.waitForSound();
}

test('a new browser profile has the sound, the snapshot and the recording after a restart', async ({
  laptop,
  app,
  page,
  browser,
}) => {
  await recordNote(app);
  await app.getButton('Stop recording').click();
  await getSlider(page, 'Envelope Decay').press('ArrowUp');
  await app.getButton(/^Snapshot 1/).click({ button: 'right' });
  await expect(app.getButton(/^Snapshot 1.*empty/)).toHaveCount(0);
  await app.hidePlayer();
  await app.quitServer();

  await laptop.restart();
  const newApp = await WindowDriver.open(await browser.newPage(), laptop);

  await expectRecordedNote(newApp);
  await newApp.openTab('Devices');
  await newApp.getButton('Play last: MDA ePiano').click();
  await expect(getSlider(newApp.page, 'Envelope Decay')).toHaveAttribute('aria-valuenow', '55');
  await expect(newApp.getButton(/^Snapshot \d.*empty/)).toHaveCount(7);
  await newApp.page.close();
});

test('a pairing survives a restart of this computer', async ({ laptop, studio, app, page }) => {
  await app.pairAndOpen('Calf Monosynth', studio);

  await laptop.restart();
  const newApp = await WindowDriver.open(await page.context().newPage(), laptop);

  await newApp.openInstrument('Calf Monosynth');
  await newApp.playKey(A3_KEY, A3_FREQUENCY_HZ);
});

test('Export saves the file that the server keeps', async ({ laptop, app, page }) => {
  await recordNote(app);
  await app.getButton('Stop recording').click();
  await app.hidePlayer();
  await app.openTab('Recordings');

  const [download] = await Promise.all([page.waitForEvent('download'), app.getButton('Export').click()]);

  const directory = join(laptop.dataDirectory, 'recordings');
  const storedFile = readFileSync(join(directory, readdirSync(directory)[0]));
  expect(readFileSync(await download.path()).equals(storedFile)).toBe(true);
});

test('a second window takes over with the take that the first was recording', async ({ laptop, app, page }) => {
  await recordNote(app);

  const secondApp = await WindowDriver.open(await page.context().newPage(), laptop);

  await expect(page.getByText('Plughop is open in another window')).toBeVisible();
  await expectRecordedNote(secondApp);
});

test('a window that becomes active again sees what the other one changed', async ({ laptop, app, page }) => {
  const secondApp = await WindowDriver.open(await page.context().newPage(), laptop);
  await secondApp.openTab('Plugins');
  await secondApp.page.getByRole('switch', { name: 'Favorite MDA ePiano' }).click();

  await app.getButton('Use this window').click();

  await app.openTab('Plugins');
  await expect(page.getByRole('switch', { name: 'Favorite MDA ePiano' })).toBeChecked();
});

test('a take survives a server that is killed', async ({ laptop, app, page }) => {
  await recordNote(app);

  await laptop.stop('SIGKILL');
  await expect(page.getByText('Plughop isn’t running')).toBeVisible();

  await laptop.restart();
  await expectRecordedNote(await WindowDriver.open(await page.context().newPage(), laptop));
});

test('a new name reaches other devices and survives a reload', async ({ laptop, app, page }) => {
  await app.openTab('Settings');
  await app.getButton(/^Device name/).click();
  await page.getByRole('textbox', { name: 'Device name' }).fill('Stage rig');
  await app.getButton('Save').click();
  await waitForSheetToClose(page);

  await page.reload();

  await expect(app.getButton(/^Stage rig/)).toBeVisible();
  const response = await page.request.get(`http://127.0.0.1:${laptop.port}/v1/device`);
  expect(await response.json()).toMatchObject({ name: 'Stage rig' });
});
