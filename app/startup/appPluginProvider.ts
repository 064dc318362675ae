import { AppState } from 'react-native';

import { BUILTIN_PROVIDER } from '@lib/host/builtinProvider';
import type { PluginProvider } from '@lib/host/pluginProvider';
import { loadWavetables } from '@lib/synth/instrument/wavetables';

/** The built-in plugins, which another device can also open while this one's screen is off. */
export const APP_PLUGIN_PROVIDER: PluginProvider = {
  ...BUILTIN_PROVIDER,
  loadPlugin(entry) {
    // Android stops a background app's timers, so `precomputeWavetables` would never finish.
    if (AppState.currentState === 'background') {
      loadWavetables();
    }
    return BUILTIN_PROVIDER.loadPlugin(entry);
  },
};
