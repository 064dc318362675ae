import type { ScreenshotDriver } from '../screenshotDriver';
import type { ScreenshotScript } from '../script';

/** The session closes 30 s after its link drops. */
const SESSION_CLOSE_TIMEOUT_MS = 60_000;

async function dropLinks(app: ScreenshotDriver): Promise<void> {
  await app.page.evaluate(() => {
    const { directory } = scenario.network;
    directory.getState().peers.forEach((peer) => directory.getPeer(peer.getDevice().id)?.dropLink());
  });
  await app.waitForText('Reconnecting…');
}

export const SESSION_SCRIPTS: ScreenshotScript[] = [
  {
    scenarioName: 'studio',
    states: {
      'session-recording': async (app) => {
        await app.openPlugin('Symphonic');
        await app.pressControl('Wheels', 'switch');
        await app.pressControl('Record');
        await app.waitForText(/^0:0[1-9]$/);
      },
      'session-stop-recording': async (app) => {
        await app.hidePlayer();
        await app.pressControl(/^Close Symphonic/);
      },
      'session-recording-saved': async (app) => {
        await app.pressControl('Keep recording');
        await app.pressControl(/^Show the player/);
        await app.pressControl('Stop recording');
        await app.page.getByRole('status').waitFor();
      },
      'session-interrupted': async (app) => {
        await app.closeToast();
        await app.page.evaluate(() => (soundProbe?.context as AudioContext).suspend());
        await app.waitForText('Sound paused');
      },
      'session-reconnecting': async (app) => {
        await app.pressControl('Resume');
        await dropLinks(app);
      },
    },
  },
  {
    scenarioName: 'problems',
    states: {
      'session-loading': async (app) => {
        await app.choosePlugin('Basement Bass');
        await app.waitForText('Connecting…');
        await app.pressControl(/^Basement Bass/);
        await app.waitForText('Cancel');
      },
    },
  },
  {
    scenarioName: 'studio',
    hasRealTimeouts: true,
    states: {
      'session-closed': async (app) => {
        await app.openPlugin('さくら');
        await dropLinks(app);
        await app.getControl('Open again').waitFor({ timeout: SESSION_CLOSE_TIMEOUT_MS });
      },
      'session-failed': async (app) => {
        await app.pressControl('Open again');
        await app.waitForText('Try again');
      },
    },
  },
];
