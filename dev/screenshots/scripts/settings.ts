import { selectScenario } from '../backends/simulation';
import type { ScreenshotDriver } from '../screenshotDriver';
import type { ScreenshotScript } from '../script';

async function learnController(app: ScreenshotDriver, knobNumber: number): Promise<void> {
  await app.pressControl(new RegExp(`^Edit knob ${knobNumber}`));
  await app.pressControl('MIDI learn', 'switch');
  await app.page.evaluate(() => scenario.platform.midiTransport.sendMessage([0xb0, 74, 64]));
}

export const SETTINGS_SCRIPTS: ScreenshotScript[] = [
  {
    startBackend: selectScenario('studio'),
    states: {
      'settings-top': (app) => app.openTab('Settings'),
      'settings-invalid-name': async (app) => {
        await app.pressControl(/^Device name/);
        await app.getControl('Device name', 'textbox').fill('');
        await app.pressControl('Save');
      },
      'settings-buffer-size': async (app) => {
        await app.closeSheet();
        await app.pressControl(/^Audio buffer size/);
      },
      'settings-midi-denied': async (app) => {
        await app.closeSheet();
        await app.page.evaluate(() => (scenario.platform.midiTransport.access = 'denied'));
        await app.pressControl(/^Search for controllers/);
        await app.scrollToText('MIDI inputs');
      },
      'settings-midi-connected': async (app) => {
        await app.page.evaluate(() => (scenario.platform.midiTransport.access = 'granted'));
        await app.pressControl(/^Search for controllers/);
        await app.pressControl('Connect Pocket Keys 25');
        await app.scrollToText('MIDI inputs');
      },
      'settings-forget': (app) => app.pressControl('Forget Studio PC'),
      'settings-bottom': async (app) => {
        await app.closeSheet();
        await app.scrollToText(/^Version/);
      },
      'knob-editor-midi-bound': async (app) => {
        await app.openPlugin('Aurora Poly');
        await learnController(app, 1);
        await app.waitForText('Unlink');
      },
      'knob-editor-midi-conflict': async (app) => {
        await app.closeSheet();
        await learnController(app, 2);
        await app.waitForText('Move it to knob 2?');
      },
    },
  },
  {
    startBackend: selectScenario('empty'),
    states: {
      'settings-hosting-failed': async (app) => {
        await app.openTab('Settings');
        await app.page.evaluate(() =>
          scenario.network.endpoint.store.setState({ addresses: [], error: 'bind failed: EADDRINUSE' }),
        );
      },
      'settings-midi-failed': async (app) => {
        await app.pressControl(/^Search for controllers/);
        await app.pressControl('Connect Pocket Keys 25');
        await app.page.evaluate(() => {
          scenario.platform.midiTransport.devicesInRange = [];
          scenario.platform.midiTransport.dropConnections();
        });
        await app.pressControl('Connect Stage Pads');
        await app.waitForText('Couldn’t connect');
        await app.scrollToText('MIDI inputs');
      },
      'settings-midi-none-found': async (app) => {
        await app.pressControl('Remove Pocket Keys 25');
        for (const name of [/^Searching/, /^Search for controllers/, /^Searching/]) {
          await app.pressControl(name);
        }
        await app.waitForText('None found');
        await app.scrollToText('MIDI inputs');
      },
      'settings-midi-off': async (app) => {
        await app.page.evaluate(() => (scenario.platform.midiTransport.access = 'off'));
        await app.pressControl(/^Search for controllers/);
        await app.waitForText('Bluetooth is off');
        await app.scrollToText('MIDI inputs');
      },
      'settings-save-failed': async (app) => {
        await app.page.evaluate(
          () => void (scenario.platform.storage.setItem = () => Promise.reject(new Error('disk full'))),
        );
        await app.pressControl('Cable', 'radio');
        await app.waitForText('couldn’t be saved');
      },
    },
  },
  {
    startBackend: selectScenario('studio'),
    states: {
      'help-check-passed': async (app) => {
        await app.openTab('Settings');
        await app.pressControl(/^Help/);
        await app.pressControl('Check the connection');
        await app.waitForText('Check again');
      },
      'help-check-running': async (app) => {
        await app.openTab('Devices');
        await app.pressControl(/^Old phone/);
        await app.pressControl('Check the connection');
        await app.waitForText('Checking…');
      },
    },
  },
  {
    startBackend: selectScenario('headphones'),
    states: {
      'settings-bluetooth-headphones': (app) => app.openTab('Settings'),
      'player-latency-bluetooth': async (app) => {
        await app.openTab('Devices');
        await app.tryAlone(18);
        await app.pressControl(/^Plughop Synth/);
      },
    },
  },
  {
    startBackend: selectScenario('offline'),
    hasRealTimeouts: true,
    states: {
      'help-top': (app) => app.pressControl('Not showing up? Get help'),
      'help-guide': (app) => app.pressControl(/^Cable with Android/),
      'help-check-failed': async (app) => {
        await app.pressControl('Check the connection');
        await app.waitForText('Check again');
      },
    },
  },
];
