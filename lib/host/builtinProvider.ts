import { DELAY_PLUGIN } from '@lib/synth/effects/delay';
import { REVERB_PLUGIN } from '@lib/synth/effects/reverb';
import { SYNTH_PLUGIN } from '@lib/synth/instrument/synth';
import { precomputeWavetables } from '@lib/synth/instrument/wavetables';
import type { Plugin } from '@lib/synth/plugin';
import { DELAY_PLUGIN_ID, REVERB_PLUGIN_ID, SYNTH_PLUGIN_ID } from '@lib/synth/pluginIds';

import type { Catalog, CatalogEntry, PluginProvider } from './pluginProvider';

const COMMON_PROPERTIES = { vendor: 'Plughop', format: 'builtin', needsHelper: false, hasWindow: false } as const;

const ENTRIES: CatalogEntry[] = [
  { ...COMMON_PROPERTIES, id: SYNTH_PLUGIN_ID, name: 'Plughop Synth', kind: 'instrument' },
  { ...COMMON_PROPERTIES, id: DELAY_PLUGIN_ID, name: 'Plughop Delay', kind: 'effect' },
  { ...COMMON_PROPERTIES, id: REVERB_PLUGIN_ID, name: 'Plughop Reverb', kind: 'effect' },
];

const CATALOG: Catalog = { revision: ENTRIES.map((entry) => entry.id).join(), isScanning: false, plugins: ENTRIES };

const PLUGINS: Record<string, Plugin> = {
  [SYNTH_PLUGIN_ID]: SYNTH_PLUGIN,
  [DELAY_PLUGIN_ID]: DELAY_PLUGIN,
  [REVERB_PLUGIN_ID]: REVERB_PLUGIN,
};

export const BUILTIN_PROVIDER: PluginProvider = {
  getCatalog: () => CATALOG,
  async loadPlugin({ id }) {
    if (id === SYNTH_PLUGIN_ID) {
      await precomputeWavetables();
    }
    return PLUGINS[id];
  },
};
