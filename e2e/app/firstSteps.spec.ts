import { measurePitch } from '../../dev/testing/audioAnalysis';
import { expect, test } from './support/fixtures';

test('Acceptance check 1: Empty start', async ({ app, page }) => {
  await expect(page.getByRole('heading', { name: 'Open the app on your other device' })).toBeVisible();
  await expect(app.getButton('Try it alone')).toBeVisible();
});

test('Acceptance check 2: Try-out latency', async ({ app, page }) => {
  await app.tryAlone(100);
  expect(await app.measureSoundPeak()).toBe(0);

  await app.pressKey('A3');

  await app.waitForSound();
  await expect(page.getByLabel(/^Wi-Fi · \d{3} ms, high latency/)).toBeVisible();
});

test('Acceptance check 3: Discovery', async ({ desktop: _desktop, app, page }) => {
  await app.getButton(/^Studio PC/).click();

  await expect(page.locator('body')).toMatchAriaSnapshot(`
    - heading "Studio PC"
    - button /^Calf Monosynth/
    - button /^Calf Organ/
    - heading "Preview phone"
    - button /^Plughop Synth/
  `);
});

test('Acceptance check 4: Remote open', async ({ desktop, app }) => {
  await app.pairAndOpen('Calf Monosynth', desktop);

  await app.pressKey('A3');

  await app.waitForSound();
  await expect(async () => {
    const { samples, sampleRate } = await app.captureSound();
    expect(measurePitch(samples, sampleRate)).toBeCloseTo(220, -1);
  }).toPass();
});
