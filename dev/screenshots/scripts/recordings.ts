import { selectScenario } from '../backends/simulation';
import type { ScreenshotScript } from '../script';

export const RECORDING_SCRIPTS: ScreenshotScript[] = [
  { startBackend: selectScenario('empty'), states: { 'recordings-empty': (app) => app.openTab('Recordings') } },
  {
    startBackend: selectScenario('studio'),
    states: {
      'recordings-list': async (app) => {
        await app.openTab('Recordings');
        await app.setSlider('Position', 0.4);
      },
      'recordings-menu': (app) => app.pressControl('Options for Verse idea'),
      'recordings-rename': async (app) => {
        await app.pressControl('Rename');
        await app.waitForText('Rename recording');
      },
      'recordings-delete': async (app) => {
        await app.closeSheet();
        await app.pressControl(/^Options for 夜明け/);
        await app.pressControl('Delete');
        await app.waitForText('Delete recording');
      },
      'recordings-playback-failed': async (app) => {
        await app.closeSheet();
        await app.page.evaluate(() => scenario.platform.recordingFiles.contentsByName.clear());
        await app.pressControl(/^夜明け/);
        await app.waitForText('Couldn’t play this recording');
      },
    },
  },
];
