import { runScript, type RunOptions } from '../runScript';
import type { Backend, ScreenshotScript } from '../script';
import { DAW_SCRIPTS } from './daw';
import { DESKTOP_SCRIPTS } from './desktop';
import { DEVICE_SCRIPTS } from './devices';
import { PLAYER_SCRIPTS } from './player';
import { PLUGIN_SCRIPTS } from './plugins';
import { RECORDING_SCRIPTS } from './recordings';
import { SERVER_SCRIPTS } from './server';
import { SESSION_SCRIPTS } from './session';
import { SETTINGS_SCRIPTS } from './settings';

interface RunnableScript {
  stateNames: string[];
  run(options: RunOptions): Promise<void>;
}

function bindScript<ScriptBackend extends Backend>(script: ScreenshotScript<ScriptBackend>): RunnableScript {
  return { stateNames: Object.keys(script.states), run: (options) => runScript(script, options) };
}

export const SCRIPTS: RunnableScript[] = [
  ...DEVICE_SCRIPTS.map(bindScript),
  ...PLUGIN_SCRIPTS.map(bindScript),
  ...RECORDING_SCRIPTS.map(bindScript),
  ...SETTINGS_SCRIPTS.map(bindScript),
  ...PLAYER_SCRIPTS.map(bindScript),
  ...SESSION_SCRIPTS.map(bindScript),
  ...SERVER_SCRIPTS.map(bindScript),
  ...DESKTOP_SCRIPTS.map(bindScript),
  ...DAW_SCRIPTS.map(bindScript),
];
