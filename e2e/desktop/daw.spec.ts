import { buildTestHost } from '../../dev/daw/builds';
import { TestHost } from '../../dev/daw/testHost';
import { measurePitch } from '../../dev/testing/audioAnalysis';
import { waitForSheetToClose } from '../app/support/playerSteps';
import { A3_FREQUENCY_HZ, expect, test as windowTest } from './fixtures';

const A3_PITCH = 57;

const test = windowTest.extend<{ daw: TestHost }>({
  async daw({ laptop }, provide) {
    buildTestHost('release');
    const daw = new TestHost('release', laptop);
    await provide(daw);
    await daw.close();
  },
});

test('a producer chooses a plugin for a DAW instance, edits it and assigns a slot', async ({
  studio,
  daw,
  app,
  page,
}) => {
  const track = await daw.addTrack('remote');

  await app.getButton(/^Plughop Remote/).click();
  await app.getButton('Choose an instrument').click();
  await app.getButton(/^Calf Monosynth/).click();
  await page.getByLabel('Pairing code').fill(await studio.takePairingCode());

  await expect(page.getByText('Latency 42.7 ms')).toBeVisible();
  await track.waitForStatus('Calf Monosynth on Studio PC');
  await track.addNote(0, undefined, A3_PITCH);
  expect(measurePitch((await track.bounce(24_000)).left.subarray(12_000), 48_000)).toBeCloseTo(A3_FREQUENCY_HZ, -1);

  await page.getByLabel('Search parameters').fill('Cutoff');
  await app.getButton(/^Cutoff, /).click();
  await page.getByRole('textbox', { name: 'Value' }).fill('600');
  await app.getButton('Set value').click();
  await waitForSheetToClose(page);
  await app.getButton(/^Slot \d+, Cutoff$/).click();
  await page.getByRole('dialog').getByText('Slot 1', { exact: true }).click();

  await expect.poll(() => track.readParameter(0)).toMatchObject({ title: 'Cutoff', unit: 'Hz', text: '600' });
  await page.getByRole('radio', { name: 'Plugin window' }).click();
  await expect(page.getByRole('img', { name: 'Window of Calf Monosynth' })).toBeVisible();
});

test('a producer names a shared channel', async ({ daw, app, page }) => {
  const before = await daw.addTrack('share');
  await before.waitForStatus('Add a second Plughop Share');
  await app.getButton(/^Plughop Share/).click();
  const after = await daw.addTrack('share');
  await expect(page.getByText('Your paired devices can play this channel')).toBeVisible();

  await app.getButton(/^Name/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Big pad');
  await app.getButton('Save name').click();

  await after.waitForStatus('After the synth, shared as “Big pad”');
  await app.openTab('Plugins');
  await expect(app.getButton(/^Big pad/)).toBeVisible();
});
