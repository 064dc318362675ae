import { expect, type Locator, type Page } from '@playwright/test';

import { measurePeak } from '../../../dev/testing/audioAnalysis';
import { captureSound, type CapturedSound } from './soundProbe';

/** -40 dBFS. */
export const AUDIBLE_PEAK = 0.01;

/** The steps that many tests share, done as a user does them. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async openTab(name: 'Devices' | 'Plugins' | 'Recordings' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Starts on Devices and ends in the Player. */
  async tryAlone(latencyMs: 18 | 100): Promise<void> {
    await this.getButton(/^Try it alone/).click();
    await this.page.getByRole('radio', { name: `${latencyMs} ms` }).click();
    await this.getButton('Start playing').click();
    await this.waitForPlayer();
  }

  /** Chooses an instrument of a host that is not paired yet, types its code, and ends in the Player. */
  async pairAndOpen(pluginName: string, host: { takePairingCode(): Promise<string> }): Promise<void> {
    await this.openTab('Plugins');
    await this.getButton(new RegExp(`^${pluginName}`))
      .first()
      .click();
    await this.page.getByLabel('Pairing code').fill(await host.takePairingCode());
    await this.waitForPlayer();
  }

  async waitForPlayer(): Promise<void> {
    await expect(this.page.getByRole('group', { name: 'Keyboard' })).toBeVisible();
  }

  async hidePlayer(): Promise<void> {
    await this.getButton('Hide player').click();
  }

  /** Holds a white key, such as "A3", until `releaseKey`. */
  async pressKey(noteName: string): Promise<void> {
    const key = this.page.getByRole('group', { name: 'Keyboard' }).getByLabel(noteName, { exact: true });
    const { width, height } = await key.evaluate((element) => element.getBoundingClientRect());
    await key.hover({ position: { x: width / 2, y: height * 0.85 }, force: true });
    await this.page.mouse.down();
  }

  releaseKey(): Promise<void> {
    return this.page.mouse.up();
  }

  captureSound(): Promise<CapturedSound> {
    return captureSound(this.page);
  }

  async measureSoundPeak(): Promise<number> {
    return measurePeak((await this.captureSound()).samples);
  }

  async waitForSound(): Promise<void> {
    await expect.poll(() => this.measureSoundPeak(), { intervals: [100] }).toBeGreaterThan(AUDIBLE_PEAK);
  }
}
