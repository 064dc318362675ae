import type { DawInstance } from '../../../desktop/api/daw';
import { startDaw, type DawBackend } from '../backends/desktop';
import type { ScreenshotDriver } from '../screenshotDriver';
import type { ScreenshotScript } from '../script';

const EDITOR_SOCKET_PATTERN = /\/daw\/v1\/instances\/[^/]+\/editor/;
const INVALID_STATE = Buffer.from('not a state');

/** Applies `change` to each instance that the window receives, for states that the test DAW cannot cause or hold. */
async function overrideInstances(
  { page }: ScreenshotDriver,
  change: (instance: DawInstance) => Partial<DawInstance>,
): Promise<void> {
  await page.route('**/daw/v1/instances', async (route) => {
    const instances = (await (await route.fetch()).json()) as DawInstance[];
    await route.fulfill({ json: instances.map((instance) => ({ ...instance, ...change(instance) })) });
  });
}

async function showInstance(app: ScreenshotDriver, name: RegExp): Promise<void> {
  await app.openTab('Devices');
  await app.pressControl(name);
}

export const DAW_SCRIPTS: ScreenshotScript<DawBackend>[] = [
  {
    startBackend: startDaw,
    waitUntilReady: (app) => app.waitForWindowTiles(),
    states: {
      'daw-no-plugin': async (app, { daw }) => {
        await daw.addTrack('remote');
        await showInstance(app, /^Plughop Remote/);
      },
      'daw-picker': (app) => app.pressControl('Choose an instrument'),
      'daw-picker-no-matches': (app) => app.page.getByRole('searchbox').fill('theremin'),
      'daw-parameters': async (app) => {
        await app.page.getByRole('searchbox').fill('Monosynth');
        await app.pressControl(/^Calf Monosynth/);
        await app.page.getByLabel('Search parameters').waitFor();
      },
      'daw-slot': (app) => app.pressControl(/^Slot 2, /),
      'daw-latency': async (app) => {
        await app.closeSheet();
        await app.pressControl(/^Latency/);
      },
      'daw-window': async (app) => {
        await app.closeSheet();
        await app.pressControl('Plugin window', 'radio');
        await app.getControl('Window of Calf Monosynth', 'img').waitFor();
      },
      'daw-replace-plugin': async (app) => {
        await app.pressControl('Change');
        await app.page.getByRole('searchbox').fill('Nekobi');
        await app.pressControl(/^Nekobi/);
        await app.waitForText('Replace Calf Monosynth?');
      },
      'daw-instances': async (app, { daw }) => {
        await daw.addTrack('effect');
        await daw.addTrack('share');
        await app.closeSheet();
        await app.openTab('Devices');
        await app.waitForText('Add a second Plughop Share');
        await app.scrollToText('In your DAW');
      },
      'daw-warning': async (app) => {
        await showInstance(app, /^Plughop Remote/);
        await overrideInstances(app, ({ player }) => ({
          trackName: 'リードシンセ, doubled in the last chorus',
          status: 'The last bounce is missing sound, because the host did not answer',
          lateBlockCount: 12,
          player: player && { ...player, hasWarning: true },
        }));
        await app.waitForText('12 dropouts');
      },
      'daw-loading': async (app) => {
        await overrideInstances(app, () => ({ state: 'loading', status: 'Loading Calf Monosynth…' }));
        await app.waitForText('Loading Calf Monosynth');
      },
      'daw-plugin-stopped': async (app) => {
        await overrideInstances(app, () => ({ state: 'failed', status: 'Stopped on Studio PC' }));
        await app.waitForText('Stopped on Studio PC');
      },
      'daw-editor-interrupted': async (app, { host }) => {
        await host.stop();
        await overrideInstances(app, () => ({ state: 'open' }));
        await app.waitForText('Editing was interrupted');
      },
      'daw-editor-connecting': async (app) => {
        await app.page.routeWebSocket(EDITOR_SOCKET_PATTERN, () => undefined);
        await app.page.reload();
        await showInstance(app, /^Plughop Remote/);
        await app.waitForText('Getting its settings…');
      },
      'daw-host-missing': async (app) => {
        await app.page.unrouteAll({ behavior: 'wait' });
        await app.waitForText('Host device not found');
      },
    },
  },
  {
    startBackend: startDaw,
    states: {
      'daw-share-incomplete': async (app, { daw }) => {
        await daw.addTrack('share');
        await showInstance(app, /^Plughop Share/);
      },
      'daw-share': async (app, { daw }) => {
        await daw.addTrack('share');
        await app.waitForText('Your paired devices can play this channel');
      },
      'daw-share-name': (app) => app.pressControl(/^Name/),
      'daw-share-position': async (app) => {
        await app.closeSheet();
        await app.pressControl(/^Position/);
      },
      'daw-share-link': async (app) => {
        await app.closeSheet();
        await app.pressControl(/^Link/);
      },
      'daw-unreadable-state': async (app, { daw }) => {
        const track = await daw.addTrack('effect');
        await track.loadState(INVALID_STATE);
        await app.closeSheet();
        await showInstance(app, /^Plughop Effect The saved state/);
      },
      'daw-share-unreadable-state': async (app, { daw }) => {
        const track = await daw.addTrack('share');
        await track.loadState(INVALID_STATE);
        await showInstance(app, /^Plughop Share The saved state/);
      },
      'daw-removed': async (app, { daw }) => {
        const track = await daw.addTrack('remote');
        await showInstance(app, /^Plughop Remote/);
        await track.remove();
        await app.waitForText('has left your DAW');
      },
    },
  },
];
