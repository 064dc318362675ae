import { ignoreError } from '@lib/util/errors';

import { addEffect, dragMouse, getCenter, getSlider, openPane } from '../../../e2e/app/support/playerSteps';
import type { ScreenshotDriver } from '../screenshotDriver';
import type { ScreenshotScript } from '../script';

const PING_RECOVERY_TIMEOUT_MS = 8000;

/** A new layout restarts the window's stream, and its first picture arrives in many frames. */
async function waitForWindowTiles({ page }: ScreenshotDriver): Promise<void> {
  await page.waitForFunction(() => {
    const picture = document.querySelector('[aria-label^="Window of"]');
    const [pictureArea = 0, ...tileAreas] = (picture ? [picture, ...picture.querySelectorAll('img')] : [])
      .map((element) => element.getBoundingClientRect())
      .map(({ width, height }) => Math.ceil(width * height));
    return tileAreas.reduce((sum, area) => sum + area, 0) >= pictureArea;
  });
}

export const SERVER_SCRIPT: ScreenshotScript = {
  async waitUntilReady(app) {
    await waitForWindowTiles(app);
    // A resize delays pings. On a busy machine the warning stays, and is captured.
    await app.page
      .getByLabel(/high latency/)
      .filter({ visible: true })
      .first()
      .waitFor({ state: 'hidden', timeout: PING_RECOVERY_TIMEOUT_MS })
      .catch(ignoreError);
  },
  states: {
    'server-knob-editor': async (app) => {
      // Each screenshot stalls the page, and an automatic buffer would grow to cover those stalls.
      await app.openTab('Settings');
      await app.pressControl(/^Audio buffer size/);
      await app.pressControl(/^512 samples/, 'radio');
      await app.pairAndOpen('Calf Monosynth', app.host);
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
    'server-plugins': async (app) => {
      await app.hidePlayer();
      await app.pressControl('Favorite Calf Monosynth', 'switch');
    },
  },
};
