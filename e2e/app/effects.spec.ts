import { AUDIBLE_PEAK } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { addEffect, dragMouse, getCenter, openPane, waitForSheetToClose } from './support/playerSteps';

test('Acceptance check 8: Effects limit', async ({ app, desktop, page }) => {
  await app.pairAndOpen('Calf Monosynth', desktop);
  await page.getByRole('switch', { name: 'Hold' }).click();
  await app.pressKey('A3');
  await app.releaseKey();
  await openPane(page, 'Effects');

  await test.step('the fourth effect disables the add button', async () => {
    for (const name of ['Calf Phaser', 'Calf Flanger', 'Calf Compressor', 'Calf Stereo Tools']) {
      await addEffect(page, name);
    }
    await expect(app.getButton('Add effect')).toBeDisabled();
    await expect(page.getByText('4 of 4 · running on Studio PC')).toBeVisible();
    await app.waitForSound();
  });

  await test.step("the host's last effect mutes the held note until it is bypassed", async () => {
    await app.getButton('Edit Calf Stereo Tools').click();
    await page.getByRole('searchbox', { name: 'Search parameters' }).fill('mute');
    await page.getByRole('switch', { name: 'Mute L' }).click();
    await page.getByRole('switch', { name: 'Mute R' }).click();
    await expect.poll(() => app.measureSoundPeak()).toBeLessThan(AUDIBLE_PEAK);
    await openPane(page, 'Effects');
    await page.getByRole('switch', { name: 'Calf Stereo Tools' }).click();
    await app.waitForSound();
  });
});

test('dragging an effect reorders the chain', async ({ app, page }) => {
  await app.tryAlone(18);
  await openPane(page, 'Effects');
  await addEffect(page, 'Plughop Delay');
  await addEffect(page, 'Plughop Reverb');
  await waitForSheetToClose(page);
  const topHandle = page.getByTestId('effect-handle').first();
  const editButtons = app.getButton(/^Edit Plughop/);

  // The list ignores a drag until it has measured its rows, and nothing on screen shows when that is.
  await expect(async () => {
    await dragMouse(page, await getCenter(topHandle), { x: 0, y: 100 });
    await expect(editButtons).toHaveText([/Reverb/, /Delay/], { timeout: 3000 });
  }).toPass({ intervals: [0], timeout: 20_000 });
});
