import { dragMouse, getBounds, getSlider, locateCalfCutoffKnob, waitForSheetToClose } from '../app/support/playerSteps';
import { A3_FREQUENCY_HZ, A3_KEY, expect, test } from './fixtures';

test('pairs with the TypeScript host at a typed address, and plays Plughop Synth', async ({ phone, app, page }) => {
  await app.getButton('Add a device by address').click();
  await page.getByRole('textbox', { name: 'Address' }).fill(`127.0.0.1:${phone.port}`);
  await app.getButton('Add device').click();
  await waitForSheetToClose(page);

  await app.pairAndOpen('Plughop Synth', phone);

  await app.playKey(A3_KEY, A3_FREQUENCY_HZ);
});

test('discovers a second server, pairs with it, and plays its plugin with the mouse', async ({ studio, app, page }) => {
  await expect(page.getByText('Studio PC')).toBeVisible();
  await app.pairAndOpen('Calf Monosynth', studio);

  await app.playUntilHeard(() => app.releaseKey().then(() => app.pressKey('A3')), A3_FREQUENCY_HZ);

  expect(await studio.runCommand('list-devices')).toMatch(/Laptop +desktop/);
});

test('plays the plugins of this computer without pairing', async ({ app }) => {
  await app.openInstrument('MDA ePiano');

  await app.playKey(A3_KEY, A3_FREQUENCY_HZ);
});

test('moves a session to a cable and back', async ({ network, studio, app, page }) => {
  await app.pairAndOpen('Calf Monosynth', studio);
  const getLinkChip = (link: string) => page.getByText(new RegExp(`^${link} ·`)).filter({ visible: true });

  await network.plugInCable();
  await expect(getLinkChip('Cable').last()).toBeVisible();
  await network.unplugCable();
  await expect(getLinkChip('Wi-Fi').last()).toBeVisible();

  await app.playKey(A3_KEY, A3_FREQUENCY_HZ);
});

test('plays on after the other server has restarted', async ({ studio, app, page }) => {
  await app.pairAndOpen('Calf Monosynth', studio);

  await studio.restart(0);

  await expect(page.getByText('Studio PC reopened Calf Monosynth')).toBeVisible();
  await expect(page.getByText('Reconnecting…')).toHaveCount(0);
  await app.playKey(A3_KEY, A3_FREQUENCY_HZ);
});

test('X moves the computer keys up an octave', async ({ app, page }) => {
  await app.openInstrument('MDA ePiano');

  await page.keyboard.press('x');

  await app.playKey(A3_KEY, 2 * A3_FREQUENCY_HZ);
});

test('typing in a field plays no note', async ({ app, page }) => {
  await app.openInstrument('MDA ePiano');
  await app.openPane('Parameters');
  const searchField = page.getByRole('searchbox', { name: /parameters/ });

  await searchField.pressSequentially('hh', { delay: 300 });

  await expect(searchField).toHaveValue('hh');
  expect(await app.measureSoundPeak()).toBe(0);
});

test('the wheel turns a knob', async ({ app, page }) => {
  await app.openInstrument('MDA ePiano');
  const knob = getSlider(page, 'Envelope Decay');
  await expect(knob).toHaveAttribute('aria-valuenow', '50');

  await knob.hover();
  await page.mouse.wheel(0, -120);
  await page.mouse.wheel(0, -120);

  await expect(knob).toHaveAttribute('aria-valuenow', '60');
});

test('the wheel moves a slider without scrolling its list', async ({ app, page }) => {
  await app.openInstrument('MDA ePiano');
  await app.openPane('Parameters');
  await expect(getSlider(page, 'Envelope Decay')).toHaveCount(2);
  const slider = getSlider(page, 'Envelope Decay').last();
  await slider.hover();
  const bounds = await getBounds(slider);

  await page.mouse.wheel(0, 120);

  await expect(slider).toHaveAttribute('aria-valuenow', '45');
  expect(await getBounds(slider)).toEqual(bounds);
});

test('scrolling the list moves no slider that passes under the pointer', async ({ app, page }) => {
  await app.openInstrument('MDA ePiano');
  await app.openPane('Parameters');
  await expect(getSlider(page, 'Envelope Decay')).toHaveCount(2);
  const slider = getSlider(page, 'Envelope Decay').last();
  const { x, y, width } = await getBounds(slider);
  await page.mouse.move(x + width / 2, y - 2);

  for (const scrollOffset of [10, 20, 30]) {
    await page.mouse.wheel(0, 10);
    await expect.poll(async () => (await getBounds(slider)).y).toBeCloseTo(y - scrollOffset, 0);
  }

  await expect(slider).toHaveAttribute('aria-valuenow', '50');
});

test("the mouse and the wheel reach the plugin's own window", async ({ studio, app, page }) => {
  const readCutoffPosition = async () => Number(await getSlider(page, 'Cutoff').getAttribute('aria-valuenow'));
  await app.pairAndOpen('Calf Monosynth', studio);
  const initialPosition = await readCutoffPosition();
  await app.openPane('Window');
  const knob = await locateCalfCutoffKnob(page);

  await dragMouse(page, knob, { x: 0, y: -30 });
  await expect.poll(readCutoffPosition).toBeGreaterThan(initialPosition + 10);

  await page.mouse.move(knob.x, knob.y);
  await expect
    .poll(() => page.mouse.wheel(0, 120).then(readCutoffPosition), { intervals: [50] })
    .toBeLessThan(initialPosition + 10);
});
