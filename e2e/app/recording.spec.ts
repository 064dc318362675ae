import type { Page } from '@playwright/test';

import { formatDuration } from '@lib/text/time';

import { SOX } from '../../dev/testing/requirements';
import { readWithSox } from '../../dev/testing/sox';
import { expect, skipWithout, test } from './support/fixtures';

/** The recorder receives audio up to this long before it is heard. */
const MAX_BUFFER_SECONDS = 0.5;

/** Counts the IndexedDB entries in which the preview keeps its files. */
function countStoredFilePages(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const openRequest = indexedDB.open('plughop-recordings');
        openRequest.onsuccess = () => {
          const countRequest = openRequest.result.transaction('pages').objectStore('pages').count();
          countRequest.onsuccess = () => resolve(countRequest.result);
        };
      }),
  );
}

test('Acceptance check 9: Recording', async ({ desktop, app, page }, testInfo) => {
  skipWithout([SOX]);
  const entry = app.getButton(/^Calf Monosynth.* 0:\d\d$/);
  // On a busy machine, the click that stops the recording comes late.
  let maxDurationSec = 0;

  await test.step('record for 5 s', async () => {
    await app.pairAndOpen('Calf Monosynth', desktop);
    const startTimeMs = performance.now();
    await app.getButton('Record').click();
    await app.pressKey('A3');
    await app.waitForSound();
    await app.releaseKey();
    const stopButton = app.getButton('Stop recording');
    await expect.poll(() => stopButton.innerText(), { intervals: [100] }).toMatch(/0:(0[5-9]|[1-5]\d)/);
    await stopButton.click();
    await expect(stopButton).toBeHidden();
    maxDurationSec = (performance.now() - startTimeMs) / 1000;
  });

  await test.step('one entry of about 5 s appears, and plays the note', async () => {
    await app.hidePlayer();
    await app.getButton('Close Calf Monosynth').click();
    await app.openTab('Recordings');
    await expect(entry).toHaveCount(1);
    await entry.click();
    await app.waitForSound();
  });

  await test.step('its file is a 24-bit WAV of the listed duration', async () => {
    const wavPath = testInfo.outputPath('take.wav');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      app.getButton('Share Calf Monosynth').click(),
    ]);
    await download.saveAs(wavPath);
    const { bitDepth, sampleRate, left } = readWithSox(wavPath);
    const durationSec = left.length / sampleRate;
    expect(bitDepth).toBe(24);
    expect(durationSec).toBeGreaterThanOrEqual(5);
    expect(durationSec).toBeLessThan(maxDurationSec + MAX_BUFFER_SECONDS);
    await expect(entry).toHaveAccessibleName(new RegExp(`${formatDuration(durationSec)}$`));
  });

  await test.step('deleting removes the entry and the file', async () => {
    await app.getButton('Options for Calf Monosynth').click();
    await app.getButton('Delete').click();
    await app.getButton('Delete recording').click();
    await expect(page.getByRole('heading', { name: 'No recordings yet' })).toBeVisible();
    expect(await countStoredFilePages(page)).toBe(0);
  });
});
