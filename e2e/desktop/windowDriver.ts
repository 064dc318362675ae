import { expect, type Page } from '@playwright/test';

import { createWindowUrl } from '../../dev/harness/desktopWindow';
import type { TestServer } from '../../dev/harness/testServer';
import { measurePeak, measurePitch } from '../../dev/testing/audioAnalysis';
import { AppDriver, AUDIBLE_PEAK } from '../app/support/appDriver';
import { installSoundProbe } from '../app/support/soundProbe';

const PITCH_TOLERANCE = 0.02;
const NOTE_TIMEOUT_MS = 3000;

export class WindowDriver extends AppDriver {
  /** Opens the window of `server` in `page`, on its Devices screen. */
  static async open(page: Page, server: TestServer): Promise<WindowDriver> {
    await installSoundProbe(page);
    await page.goto(await createWindowUrl(server));
    await expect(page.getByRole('heading', { name: 'Devices' })).toBeVisible();
    return new WindowDriver(page);
  }

  /** Chooses an instrument that needs no pairing, and ends in the Player. */
  async openInstrument(pluginName: string): Promise<void> {
    await this.openTab('Plugins');
    await this.getButton(new RegExp(`^${pluginName}`)).click();
    await this.waitForPlayer();
  }

  openPane(name: 'Parameters' | 'Window'): Promise<void> {
    return this.page.getByRole('radio', { name }).click();
  }

  async quitServer(): Promise<void> {
    await this.openTab('Settings');
    await this.getButton('Quit').click();
    await this.getButton('Quit Plughop').click();
    await expect(this.page.getByText('Plughop has quit')).toBeVisible();
  }

  /** Repeats `restartNote` until its pitch is heard, because a host releases its notes when a busy page stalls. */
  async playUntilHeard(restartNote: () => Promise<void>, expectedHz: number): Promise<void> {
    const measureError = async (): Promise<number> => {
      const { samples, sampleRate } = await this.captureSound();
      return measurePeak(samples) > AUDIBLE_PEAK
        ? Math.abs(measurePitch(samples, sampleRate) / expectedHz - 1)
        : Infinity;
    };
    await expect(async () => {
      await restartNote();
      await expect.poll(measureError, { intervals: [100], timeout: NOTE_TIMEOUT_MS }).toBeLessThan(PITCH_TOLERANCE);
    }).toPass({ timeout: 10 * NOTE_TIMEOUT_MS });
  }

  async waitForSilence(): Promise<void> {
    await expect.poll(() => this.measureSoundPeak(), { intervals: [100] }).toBeLessThan(AUDIBLE_PEAK);
  }

  /** Holds a computer key until its pitch is heard, then releases it and waits for silence. */
  async playKey(key: string, expectedHz: number): Promise<void> {
    const { keyboard } = this.page;
    await this.playUntilHeard(() => keyboard.up(key).then(() => keyboard.down(key)), expectedHz);
    await keyboard.up(key);
    await this.waitForSilence();
  }
}
