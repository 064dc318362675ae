import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { SOX } from '../../dev/testing/requirements';
import { expect, skipWithout, test } from './support/fixtures';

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

function readWavProperty(path: string, soxOption: string): number {
  return Number(execFileSync(SOX.path, ['--info', soxOption, path], { encoding: 'utf8' }));
}

test('Acceptance check 9: Recording', async ({ desktop, app, page }, testInfo) => {
  skipWithout([SOX]);
  const entry = app.getButton(/^Calf Monosynth.* 0:0[56]$/);

  await test.step('record for 5 s', async () => {
    await app.pairAndOpen('Calf Monosynth', desktop);
    await app.getButton('Record').click();
    await app.pressKey('A3');
    await app.waitForSound();
    await app.releaseKey();
    const stopButton = app.getButton('Stop recording');
    await expect.poll(() => stopButton.innerText(), { intervals: [100] }).toContain('0:05');
    await stopButton.click();
  });

  await test.step('one entry of about 5 s appears, and plays the note', async () => {
    await app.hidePlayer();
    await app.getButton('Close Calf Monosynth').click();
    await app.openTab('Recordings');
    await expect(entry).toHaveCount(1);
    await entry.click();
    await app.waitForSound();
  });

  await test.step('its file is a 24-bit WAV', async () => {
    const wavPath = testInfo.outputPath('take.wav');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      app.getButton('Share Calf Monosynth').click(),
    ]);
    await download.saveAs(wavPath);
    expect(readWavProperty(wavPath, '-b')).toBe(24);
    expect(Math.abs(readWavProperty(wavPath, '-D') - 5)).toBeLessThan(1.5);
  });

  await test.step('deleting removes the entry and the file', async () => {
    await app.getButton('Options for Calf Monosynth').click();
    await app.getButton('Delete').click();
    await app.getButton('Delete recording').click();
    await expect(page.getByRole('heading', { name: 'No recordings yet' })).toBeVisible();
    expect(await countStoredFilePages(page)).toBe(0);
  });
});
