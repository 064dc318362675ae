import { selectScenario } from '../backends/simulation';
import type { ScreenshotDriver } from '../screenshotDriver';
import type { ScreenshotScript } from '../script';

/** The session closes 30 s after its link drops. */
const SESSION_CLOSE_TIMEOUT_MS = 60_000;

async function dropLink(app: ScreenshotDriver): Promise<void> {
  await app.changePeer('Studio PC', (peer) => peer.dropLink());
  await app.waitForText('Reconnecting…');
}

export const SESSION_SCRIPTS: ScreenshotScript[] = [
  {
    startBackend: selectScenario('studio'),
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
      'session-low-space': async (app) => {
        await app.closeToast();
        await app.page.evaluate(() => (scenario.platform.recordingFiles.freeByteCount = 0));
        await app.pressControl('Record');
        await app.waitForText('Couldn’t record');
      },
      'session-interrupted': async (app) => {
        await app.closeToast();
        await app.page.evaluate(() => (soundProbe?.context as AudioContext).suspend());
        await app.waitForText('Sound paused');
      },
      'session-reconnecting': async (app) => {
        await app.pressControl('Resume');
        await dropLink(app);
      },
      'session-reconnecting-mini-player': (app) => app.hidePlayer(),
    },
  },
  {
    startBackend: selectScenario('studio'),
    states: {
      'session-latency': async (app) => {
        await app.openPlugin('عود');
        await app.pressControl(/^عود/);
      },
      'session-plugin-restarted': async (app) => {
        await app.closeSheet();
        await app.changePeer('Studio PC', (peer) => peer.setFault('crashes_once'));
        await app.waitForText('restarted');
      },
      'session-plugin-crashed': async (app) => {
        await app.changePeer('Studio PC', (peer) => peer.setFault('crashes'));
        await app.waitForText(/^Open with .*default sound/);
        await app.closeToast();
      },
      'session-stopped-in-background': async (app) => {
        await app.changePeer('Studio PC', (peer) => peer.setFault(undefined));
        await app.pressControl('Try again');
        await app.waitForPlayer();
        await app.hidePlayer();
        await app.openTab('Recordings');
        await app.changePeer('Studio PC', (peer) => peer.setFault('crashes'));
        await app.waitForText(/stopped$/);
      },
    },
  },
  {
    startBackend: selectScenario('studio'),
    states: {
      'session-recording-saving': async (app) => {
        await app.openPlugin('Aurora Poly');
        await app.pressControl('Record');
        await app.waitForText(/^0:0[1-9]$/);
        await app.page.evaluate(() => {
          scenario.platform.storage.setItem = () => new Promise(() => undefined);
        });
        await app.pressControl('Stop recording');
        await app.page.getByRole('button', { name: 'Saving' }).waitFor();
      },
    },
  },
  {
    startBackend: selectScenario('problems'),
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
    startBackend: selectScenario('studio'),
    hasRealTimeouts: true,
    states: {
      'session-closed': async (app) => {
        await app.openPlugin('さくら');
        await dropLink(app);
        await app.getControl('Open again').waitFor({ timeout: SESSION_CLOSE_TIMEOUT_MS });
      },
      'session-failed': async (app) => {
        await app.pressControl('Open again');
        await app.waitForText('Try again');
      },
    },
  },
];
