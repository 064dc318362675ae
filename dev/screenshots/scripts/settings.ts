import type { ScreenshotDriver } from '../screenshotDriver';
import type { ScreenshotScript } from '../script';

async function learnController(app: ScreenshotDriver, knobNumber: number): Promise<void> {
  await app.pressControl(new RegExp(`^Edit knob ${knobNumber}`));
  await app.pressControl('MIDI learn', 'switch');
  await app.page.evaluate(() => scenario.platform.midiTransport.sendMessage([0xb0, 74, 64]));
}

export const SETTINGS_SCRIPTS: ScreenshotScript[] = [
  {
    scenarioName: 'studio',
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
        await app.getControl('Forget Old phone').scrollIntoViewIfNeeded();
      },
      'settings-midi-connected': async (app) => {
        await app.page.evaluate(() => (scenario.platform.midiTransport.access = 'granted'));
        await app.pressControl(/^Search for controllers/);
        await app.pressControl('Connect Pocket Keys 25');
      },
      'settings-forget': (app) => app.pressControl('Forget Studio PC'),
      'settings-bottom': async (app) => {
        await app.closeSheet();
        await app.page.getByText(/^Version/).scrollIntoViewIfNeeded();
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
  { scenarioName: 'headphones', states: { 'settings-bluetooth-headphones': (app) => app.openTab('Settings') } },
  {
    scenarioName: 'offline',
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
