import { REMOTE_PLAYER } from '../../simulation/simulatedNetwork';
import type { ScreenshotScript } from '../script';

export const DEVICE_SCRIPTS: ScreenshotScript[] = [
  {
    scenarioName: 'empty',
    states: {
      'devices-empty': (app) => app.waitForText('Open the app on your other device'),
      'devices-offline': (app) =>
        app.page.evaluate(() => scenario.network.directory.setNetworkState({ isOffline: true })),
      'devices-denied': (app) =>
        app.page.evaluate(() =>
          scenario.network.directory.setNetworkState({ isOffline: false, localNetworkAccess: 'denied' }),
        ),
      'devices-try-out': (app) => app.pressControl('Try it alone'),
    },
  },
  {
    scenarioName: 'studio',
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
      'devices-hosting': async (app) => {
        await app.closeSheet();
        await app.page.evaluate(async (player) => {
          await scenario.network.openRemoteSession(scenario.platform.audioOutput);
          scenario.network.endpoint.showPairingCode(player);
        }, REMOTE_PLAYER);
      },
      'devices-stop-player': (app) => app.pressControl(`Stop ${REMOTE_PLAYER.name}`),
    },
  },
  {
    scenarioName: 'problems',
    states: {
      'devices-problems': (app) => app.waitForText('Attic PC'),
      'devices-discard-address': async (app) => {
        await app.pressControl('Add a device by address');
        await app.page.getByRole('textbox').fill('192.168');
        await app.page.getByLabel('Close sheet').last().dispatchEvent('click');
        await app.waitForText('Discard what you typed?');
      },
    },
  },
  { scenarioName: 'unreadableStorage', states: { 'startup-failed': (app) => app.waitForText('couldn’t start') } },
];
