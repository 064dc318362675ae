import { AppState } from 'react-native';

import { SYNTH_PLUGIN } from '@lib/synth/instrument/synth';

import { APP_PLUGIN_PROVIDER } from './appPluginProvider';

jest.useFakeTimers();

it('loads the synth in the background, where no timer fires', async () => {
  AppState.currentState = 'background';
  const [synth] = APP_PLUGIN_PROVIDER.getCatalog().plugins;

  expect(await APP_PLUGIN_PROVIDER.loadPlugin(synth)).toBe(SYNTH_PLUGIN);
});
