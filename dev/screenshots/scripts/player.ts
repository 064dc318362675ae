import { addEffect, openPane, waitForSheetToClose } from '../../../e2e/app/support/playerSteps';
import { WINDOW_ONLY_ENTRY } from '../../testPeer/catalogs';
import { selectScenario } from '../backends/simulation';
import type { ScreenshotScript } from '../script';

export const PLAYER_SCRIPTS: ScreenshotScript[] = [
  {
    startBackend: selectScenario('empty'),
    states: {
      'player-try-out': (app) => app.tryAlone(100),
      'player-latency': (app) => app.pressControl(/^Plughop Synth/),
      'player-tempo': async (app) => {
        await app.closeSheet();
        await app.pressControl(/^Tempo/);
      },
      'player-output': async (app) => {
        await app.closeSheet();
        await app.pressControl('Volume');
      },
      'player-more-controls': async (app) => {
        await app.closeSheet();
        await app.page.setViewportSize({ width: 360, height: 640 });
        await app.pressControl('More controls');
      },
      'player-xy-pad': async (app) => {
        await app.closeSheet();
        await openPane(app.page, 'XY pad');
      },
      'player-xy-pad-keyboard': (app) => app.pressControl('Show keyboard', 'switch'),
      'player-xy-pad-axis': (app) => app.pressControl(/^X axis/),
      'player-search-no-matches': (app) => app.page.getByRole('searchbox').fill('wobble'),
      'player-snapshot-empty': async (app) => {
        await app.closeSheet();
        await openPane(app.page, 'Play');
        await app.pressControl('None', 'radio');
        await app.pressControl('Snapshot 1, empty');
        await app.waitForText('Snapshot 1 is empty');
      },
      'player-knob-cleared': async (app) => {
        await app.closeToast();
        await app.pressControl(/^Edit knob 1/);
        await app.pressControl('Clear knob');
        await app.waitForText('Cleared knob 1');
      },
      'window-none': async (app) => {
        await app.closeToast();
        await openPane(app.page, 'Window');
      },
    },
  },
  {
    startBackend: selectScenario('empty'),
    hasRealTimeouts: true,
    states: {
      'knob-editor-midi-timed-out': async (app) => {
        await app.tryAlone(18);
        await app.pressControl(/^Edit knob 1/);
        await app.pressControl('MIDI learn', 'switch');
        await app.waitForText('Nothing arrived');
      },
    },
  },
  {
    startBackend: selectScenario('windowOnly'),
    states: {
      'player-no-parameters': (app) => app.openPlugin(WINDOW_ONLY_ENTRY.name),
      'parameters-none': (app) => openPane(app.page, 'Parameters'),
      'effects-none-installed': async (app) => {
        await openPane(app.page, 'Effects');
        await app.pressControl('Add effect');
      },
      'window-opening': async (app) => {
        await app.closeSheet();
        await app.changePeer('Studio PC', (peer) => peer.setFault('never_answers'));
        await openPane(app.page, 'Window');
        await app.waitForText('Opening the window');
      },
    },
  },
  {
    startBackend: selectScenario('studio'),
    states: {
      'player-presets': async (app) => {
        await app.openPlugin('Library Keys');
        await app.pressControl('Next preset');
        await app.pressControl(/^Presets/);
      },
      'knob-editor-none': async (app) => {
        await app.closeSheet();
        await app.pressControl(/^Edit knob 1/);
      },
      'knob-editor-random': (app) => app.pressControl('Random', 'radio'),
      'knob-editor-follower': (app) => app.pressControl('Follower', 'radio'),
      'knob-editor-swell': (app) => app.pressControl('Swell', 'radio'),
      'knob-editor-lfo': async (app) => {
        await app.pressControl('LFO', 'radio');
        await app.pressControl('MIDI learn', 'switch');
      },
      'player-assign-knob': async (app) => {
        await app.closeSheet();
        await app.pressControl('Assign knob 7');
      },
      'player-play': async (app) => {
        await app.closeSheet();
        await app.saveSnapshot(1);
        await app.pressControl('Next preset');
        await app.saveSnapshot(2);
        await app.saveSnapshot(3);
        await app.setSlider('Morph', 0.5);
        await app.holdChord(['C3', 'E3', 'G3']);
      },
      'player-replace-snapshot': (app) => app.longPressButton(/^Snapshot 3/, app.page.getByText('Replace snapshot 3?')),
      'player-morph-choice': async (app) => {
        await app.closeSheet();
        await app.pressControl('Choose snapshot B');
      },
      'player-output-refused': async (app) => {
        await app.closeSheet();
        await app.pressControl('There', 'radio');
        await app.waitForText('Couldn’t move the sound');
      },
    },
  },
  {
    startBackend: selectScenario('studio'),
    states: {
      'parameters-list': async (app) => {
        await app.openPlugin('Modular Matrix');
        await openPane(app.page, 'Parameters');
      },
      'parameters-knob-limit': async (app) => {
        await app.page.getByRole('searchbox').fill('module 500');
        await app.pressControl('Assign to knob, Module 500 Time');
        await app.pressControl('Assign to knob, Module 500 Pan');
      },
      'parameters-invalid-value': async (app) => {
        await app.pressControl(/^Module 500 Frequency, /);
        await app.getControl('Value', 'textbox').fill('-6 dB');
        await app.pressControl('Set value');
      },
      'parameters-choice': async (app) => {
        await app.getControl('Value', 'textbox').fill('1.2k');
        await app.pressControl('Set value');
        await waitForSheetToClose(app.page);
        await app.page.getByRole('searchbox').fill('500 mode');
        await app.pressControl(/^Module 500 Mode, /);
      },
      'parameters-no-matches': async (app) => {
        await app.closeSheet();
        await app.page.getByRole('searchbox').fill('wobble');
      },
    },
  },
  {
    startBackend: selectScenario('studio'),
    states: {
      'effects-empty': async (app) => {
        await app.openPlugin('Basement Bass');
        await openPane(app.page, 'Effects');
      },
      'effects-add': (app) => app.pressControl('Add effect'),
      'effects-full': async (app) => {
        await app.closeSheet();
        for (const name of ['Reel Echo', 'Silver Plate', 'Spring Tank', 'Cathedral Reverb']) {
          await addEffect(app.page, name);
        }
        await app.pressControl('Silver Plate', 'switch');
      },
      'effects-menu': (app) => app.pressControl('Options for Spring Tank'),
      'effects-removed': async (app) => {
        await app.pressControl('Remove');
        await app.waitForText('Removed Spring Tank');
      },
      'effects-parameters': async (app) => {
        await app.closeToast();
        await app.pressControl('Edit Reel Echo');
      },
      'effects-plugin-choice': (app) => app.pressControl('Plugin, Reel Echo'),
      'effects-loading': async (app) => {
        await app.closeSheet();
        await openPane(app.page, 'Effects');
        await app.changePeer('Studio PC', (peer) => peer.setFault('never_answers'));
        await app.pressControl('Add effect');
        await app.pressControl(/^Spring Tank/);
        await app.waitForText('Loading Spring Tank');
      },
    },
  },
];
