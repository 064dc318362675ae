import { ignoreError } from '@lib/util/errors';

import { addEffect, dragMouse, getCenter, getSlider, openPane } from '../../../e2e/app/support/playerSteps';
import { selectServer, type ServerBackend } from '../backends/server';
import { SIZES } from '../displays';
import type { ScreenshotScript } from '../script';

const PING_RECOVERY_TIMEOUT_MS = 8000;

const PLAYING_SCRIPT: ScreenshotScript<ServerBackend> = {
  startBackend: selectServer(),
  // Otherwise a toast about slow audio would stay in every later screenshot.
  hasRealTimeouts: true,
  async waitUntilReady(app) {
    await app.waitForWindowTiles();
    // A resize delays pings. On a busy machine the warning stays, and is captured.
    await app.page
      .getByLabel(/high latency/)
      .filter({ visible: true })
      .first()
      .waitFor({ state: 'hidden', timeout: PING_RECOVERY_TIMEOUT_MS })
      .catch(ignoreError);
  },
  states: {
    'server-knob-editor': async (app, { host }) => {
      // Each screenshot stalls the page, and an automatic buffer would grow to cover those stalls.
      await app.openTab('Settings');
      await app.pressControl(/^Audio buffer size/);
      await app.pressControl(/^512 samples/, 'radio');
      await app.pairAndOpen('Calf Monosynth', host);
      for (const slotNumber of [1, 2, 3]) {
        await app.pressControl('Next preset');
        await app.saveSnapshot(slotNumber);
      }
      await app.setSlider('Morph', 0.5);
      await dragMouse(app.page, await getCenter(getSlider(app.page, 'Cutoff')), { x: 0, y: -100 });
      await app.holdChord(['G3']);
      await app.pressControl(/^Edit knob 1/);
      await app.pressControl('LFO', 'radio');
      await app.setSlider('Depth', 0.12);
    },
    'server-play': (app) => app.closeSheet(),
    'server-parameters': (app) => openPane(app.page, 'Parameters'),
    'server-effects': async (app) => {
      await openPane(app.page, 'Effects');
      for (const name of ['Calf Saturator', 'MDA Delay', 'Calf Reverb']) {
        await addEffect(app.page, name);
      }
      await app.pressControl('MDA Delay', 'switch');
    },
    'server-window': async (app) => {
      await openPane(app.page, 'Window');
      await app.getControl('Window of Calf Monosynth', 'img').waitFor();
    },
    'server-window-typing': (app) => app.pressControl('Type text', 'switch'),
    'server-window-enlarged': async (app) => {
      await app.pressControl('Type text', 'switch');
      await app.pressControl('Show keyboard', 'switch');
      await app.page.setViewportSize(SIZES['1180x820']);
      await app.pressControl('Enlarge window', 'switch');
    },
    'server-plugins': async (app) => {
      await app.hidePlayer();
      await app.pressControl('Favorite Calf Monosynth', 'switch');
    },
  },
};

const MISSING_XVFB_SCRIPT: ScreenshotScript<ServerBackend> = {
  startBackend: selectServer({ environment: { PATH: '' } }),
  states: {
    'server-window-failed': async (app, { host }) => {
      await app.pairAndOpen('Calf Monosynth', host);
      await openPane(app.page, 'Window');
      await app.waitForText('Window unavailable');
    },
  },
};

export const SERVER_SCRIPTS = [PLAYING_SCRIPT, MISSING_XVFB_SCRIPT];
