import { DEVICE_SCRIPTS } from './devices';
import { PLAYER_SCRIPTS } from './player';
import { PLUGIN_SCRIPTS } from './plugins';
import { RECORDING_SCRIPTS } from './recordings';
import { SERVER_SCRIPT } from './server';
import { SESSION_SCRIPTS } from './session';
import { SETTINGS_SCRIPTS } from './settings';

export const SCRIPTS = [
  ...DEVICE_SCRIPTS,
  ...PLUGIN_SCRIPTS,
  ...RECORDING_SCRIPTS,
  ...SETTINGS_SCRIPTS,
  ...PLAYER_SCRIPTS,
  ...SESSION_SCRIPTS,
  SERVER_SCRIPT,
];
