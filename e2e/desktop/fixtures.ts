/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its destructuring pattern. */
import { test as baseTest, expect, type Page } from '@playwright/test';

import { createWindowUrl, DESKTOP_EXECUTABLE } from '../../dev/harness/desktopWindow';
import { CABLE_INTERFACE, NamespaceNetwork, WIFI_INTERFACE } from '../../dev/harness/namespaces';
import { type PhoneHost, startPhoneHost } from '../../dev/harness/phoneHost';
import { TestServer, type TestServerOptions } from '../../dev/harness/testServer';
import { measurePeak, measurePitch } from '../../dev/testing/audioAnalysis';
import { CALF_BUNDLE, MDA_BUNDLE } from '../../dev/testing/requirements';
import { AppDriver, AUDIBLE_PEAK } from '../app/support/appDriver';
import { CHROMIUM } from '../app/support/chromium';
import { skipWithout } from '../app/support/fixtures';
import { installSoundProbe } from '../app/support/soundProbe';

const SERVER_OPTIONS: TestServerOptions = {
  executablePath: DESKTOP_EXECUTABLE,
  interfaces: `${WIFI_INTERFACE},${CABLE_INTERFACE}`,
  serveArguments: [`--cable-interfaces=${CABLE_INTERFACE}`],
};

/** The computer key that plays A3 at first. */
export const A3_KEY = 'h';
export const A3_FREQUENCY_HZ = 220;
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

interface TestFixtures {
  network: NamespaceNetwork;
  /** This computer's server, "Laptop", with the mda plugins. */
  laptop: TestServer;
  /** Another computer on the Wi-Fi, "Studio PC", with the Calf plugins. */
  studio: TestServer;
  /** The app's TypeScript host, "Host phone". It does not announce itself. */
  phone: PhoneHost;
  /** The window of `laptop`. An uncaught error in the page fails the test. */
  app: WindowDriver;
}

export const test = baseTest.extend<TestFixtures>({
  network: [
    async ({}, provide) => {
      skipWithout([CHROMIUM, CALF_BUNDLE, MDA_BUNDLE]);
      const network = await NamespaceNetwork.create();
      await provide(network);
      await network.dispose();
    },
    { auto: true },
  ],

  async laptop({}, provide) {
    const server = await TestServer.start({ ...SERVER_OPTIONS, name: 'Laptop', bundlePaths: [MDA_BUNDLE.path] });
    await provide(server);
    await server.dispose();
  },

  async studio({ network }, provide) {
    const server = await TestServer.start({
      ...SERVER_OPTIONS,
      namespace: network.hostNamespace,
      bundlePaths: [CALF_BUNDLE.path],
    });
    await provide(server);
    await server.dispose();
  },

  async phone({}, provide) {
    const host = await startPhoneHost();
    await provide(host);
    await host.dispose();
  },

  async app({ laptop, page }, provide) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(await WindowDriver.open(page, laptop));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
