import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ScanReport, WindowEvent } from '../../../desktop/api/desktop';
import { createWindowUrl } from '../../harness/desktopWindow';
import { startDesktop, type DesktopBackend } from '../backends/desktop';
import type { ScreenshotDriver } from '../screenshotDriver';
import type { ScreenshotScript } from '../script';

const EVENT_SOCKET_PATTERN = /\/desktop\/v1\/events/;
const INVALID_BUNDLE_NAMES = ['Granular Cloud.clap', 'Old Sampler.clap', 'Tube Stage.clap', '残響.clap'];

/** Reloads the window with `changes` applied to each scan report, for states that a real scan leaves too soon. */
async function overrideScanReport({ page }: ScreenshotDriver, changes: Partial<ScanReport>): Promise<void> {
  await page.routeWebSocket(EVENT_SOCKET_PATTERN, (socket) =>
    socket.connectToServer().onMessage((message) => {
      const event = JSON.parse(message.toString()) as WindowEvent;
      Object.assign(event.state?.scan ?? {}, changes);
      socket.send(Buffer.from(JSON.stringify(event)));
    }),
  );
  await page.reload();
}

/** Opens the list of sound outputs with `outputNames` in place of this computer's own. */
async function showSoundOutputs(app: ScreenshotDriver, outputNames: string[]): Promise<void> {
  await app.page.route('**/local/v1/sound-outputs', (route) => route.fulfill({ json: outputNames }));
  await app.pressControl(/^Sound output/);
  await app.getControl(/^Sound output/, 'dialog').waitFor();
}

export const DESKTOP_SCRIPTS: ScreenshotScript<DesktopBackend>[] = [
  {
    startBackend: startDesktop,
    states: {
      'desktop-devices-empty': (app) => app.waitForText('This computer'),
      'desktop-plugins': (app) => app.openTab('Plugins'),
      'desktop-player': (app) => app.openPlugin('MDA ePiano'),
      'desktop-devices-scan-problems': async (app, { laptop }) => {
        INVALID_BUNDLE_NAMES.forEach((name) => writeFileSync(join(laptop.pluginDirectory, name), 'not a library'));
        await app.hidePlayer();
        await app.pressControl('Close MDA ePiano');
        await app.openTab('Devices');
        await app.waitForText('4 scan problems');
      },
      'desktop-settings': (app) => app.openTab('Settings'),
      'desktop-sound-output': (app) => showSoundOutputs(app, ['Built-in Audio Analog Stereo', 'USB Audio Interface']),
      'desktop-sound-output-none': async (app) => {
        await app.closeSheet();
        await showSoundOutputs(app, []);
      },
      'desktop-scan-problems': async (app) => {
        await app.closeSheet();
        await app.pressControl(/^Show all/);
        await app.pressControl(/^Where Plughop looks/);
        await app.scrollToText('Plugins on this computer');
      },
      'desktop-rescan': (app) => app.pressControl('Rescan'),
      'desktop-scan-finished': async (app) => {
        await app.pressControl(/^New and failed plugins/);
        await app.waitForText('Scan finished');
      },
      'desktop-scanning': async (app) => {
        await overrideScanReport(app, { isScanning: true, scannedBundleCount: 11, totalBundleCount: 40, failures: [] });
        await app.openTab('Settings');
        await app.scrollToText('Plugins on this computer');
      },
      'desktop-hosting-unavailable': async (app) => {
        await overrideScanReport(app, {
          pluginCount: 0,
          failures: [],
          hostingError: 'Plughop hosts desktop plugins on Linux only, for now.',
        });
        await app.openTab('Settings');
        await app.scrollToText('Plugins on this computer');
      },
    },
  },
  {
    startBackend: startDesktop,
    states: {
      'desktop-replaced': async (app, { laptop }) => {
        const otherPage = await app.page.context().newPage();
        await otherPage.goto(await createWindowUrl(laptop));
        await app.waitForText('open in another window');
        await otherPage.close();
      },
      'desktop-database-down': async (app, { database }) => {
        database.setAvailable(false);
        await app.pressControl('Use this window');
        await app.waitForText('can’t be read');
      },
      'desktop-link-expired': async (app, { database, url }) => {
        database.setAvailable(true);
        await app.page.goto(url);
        await app.waitForText('This link has expired');
      },
      'desktop-disconnected': async (app, { laptop }) => {
        await app.page.goto(await createWindowUrl(laptop));
        await app.waitForText('This computer');
        await laptop.stop();
        await app.waitForText('isn’t running');
      },
      'desktop-quit-confirmation': async (app, { laptop }) => {
        await laptop.restart();
        await app.page.goto(await createWindowUrl(laptop));
        await app.openTab('Settings');
        await app.pressControl('Quit');
      },
      'desktop-quit': async (app) => {
        await app.pressControl('Quit Plughop');
        await app.waitForText('Plughop has quit');
      },
      'desktop-connecting': async (app, { laptop }) => {
        await laptop.restart();
        await app.page.routeWebSocket(EVENT_SOCKET_PATTERN, () => undefined);
        await app.page.goto(await createWindowUrl(laptop));
        await app.waitForText('Opening Plughop');
      },
    },
  },
];
