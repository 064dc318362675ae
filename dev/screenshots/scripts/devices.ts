import { REMOTE_PLAYER } from '../../simulation/simulatedNetwork';
import { selectScenario } from '../backends/simulation';
import type { ScreenshotScript } from '../script';

export const DEVICE_SCRIPTS: ScreenshotScript[] = [
  {
    startBackend: selectScenario('empty'),
    states: {
      'devices-empty': (app) => app.waitForText('Open the app on your other device'),
      'devices-offline': (app) =>
        app.page.evaluate(() => scenario.network.directory.setNetworkState({ isOffline: true })),
      'devices-denied': (app) =>
        app.page.evaluate(() =>
          scenario.network.directory.setNetworkState({ isOffline: false, localNetworkAccess: 'denied' }),
        ),
      'devices-try-out': (app) => app.pressControl('Try it alone'),
      'devices-denied-with-last': async (app) => {
        await app.pressControl('Start playing');
        await app.hidePlayer();
      },
      'plugins-denied': (app) => app.openTab('Plugins'),
      'help-check-denied': async (app) => {
        await app.openTab('Settings');
        await app.pressControl(/^Help/);
        await app.pressControl('Check the connection');
        await app.waitForText('Check again');
      },
    },
  },
  {
    startBackend: selectScenario('studio'),
    states: {
      'devices-list': async (app) => {
        await app.openPlugin('Aurora Poly');
        await app.pressControl('Next preset');
        await app.hidePlayer();
        await app.pressControl('Close Aurora Poly');
        await app.openTab('Devices');
      },
      'devices-lost-menu': (app) => app.pressControl(/^Old phone/),
      'devices-address': async (app) => {
        await app.closeSheet();
        await app.pressControl('Add a device by address');
      },
      'devices-address-unreachable': async (app) => {
        await app.page.getByRole('textbox').fill('192.0.2.99');
        await app.pressControl('Add device');
        await app.waitForText('No Plughop device answered');
      },
      'devices-hosting': async (app) => {
        await app.page.getByRole('textbox').clear();
        await app.closeSheet();
        await app.page.evaluate(async (player) => {
          await scenario.network.openRemoteSession(scenario.platform.audioOutput);
          scenario.network.endpoint.showPairingCode(player);
        }, REMOTE_PLAYER);
      },
      'devices-stop-player': (app) => app.pressControl(`Stop ${REMOTE_PLAYER.name}`),
      'devices-player-reconnecting': async (app) => {
        await app.closeSheet();
        await app.pressControl(/pair with/);
        await app.page.evaluate(() => scenario.network.dropRemoteLink());
        await app.waitForText(/^Reconnecting…/);
        await app.scrollToText('Playing this device');
      },
      'devices-last-host-lost': async (app) => {
        await app.changePeer('Studio PC', (peer) => peer.dropLink());
        await app.pressControl(/^Play last/);
        await app.waitForText('isn’t nearby');
      },
    },
  },
  {
    startBackend: selectScenario('problems'),
    states: {
      'devices-problems': (app) => app.waitForText('Attic PC'),
      'devices-newer-version': (app) => app.pressControl(/^スタジオ/),
      'devices-discard-address': async (app) => {
        await app.closeSheet();
        await app.pressControl('Add a device by address');
        await app.page.getByRole('textbox').fill('192.168');
        await app.page.getByLabel('Close sheet').last().dispatchEvent('click');
        await app.waitForText('Discard what you typed?');
      },
    },
  },
  {
    startBackend: selectScenario('unreadableStorage'),
    states: {
      'startup-failed': (app) => app.waitForText('couldn’t start'),
      'startup-failed-details': (app) => app.pressControl('Show details'),
    },
  },
  {
    startBackend: selectScenario('damagedStorage'),
    states: { 'startup-damaged-record': (app) => app.waitForText('couldn’t be read') },
  },
  {
    startBackend: selectScenario('studio'),
    expectsRenderError: true,
    states: {
      'render-failed': async (app) => {
        // A device without a kind has no icon to render.
        await app.changePeer('Studio PC', (peer) => peer.updateDevice({ kind: undefined }));
        await app.waitForText('Something went wrong');
      },
    },
  },
];
