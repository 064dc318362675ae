import type { CatalogEntry } from '@lib/host/pluginProvider';
import { DELAY_PLUGIN } from '@lib/synth/effects/delay';
import { REVERB_PLUGIN } from '@lib/synth/effects/reverb';
import { SYNTH_PLUGIN } from '@lib/synth/instrument/synth';
import {
  defineChoice,
  defineInteger,
  defineLinear,
  defineLogarithmic,
  definePercentage,
  defineToggle,
} from '@lib/synth/parameterDefinitions';
import type { Plugin } from '@lib/synth/plugin';

import { MANY_PARAMETERS_ENTRY, MANY_PRESETS_ENTRY, WINDOW_ONLY_ENTRY } from './catalogs';

const LARGE_PARAMETER_COUNT = 5000;
const LARGE_PRESET_COUNT = 1150;

const MODULE_PARAMETERS = [
  defineLogarithmic('Frequency', { unit: 'Hz', min: 20, max: 20_000, defaultValue: 440 }),
  defineLogarithmic('Time', { unit: 'ms', min: 0, max: 5000, defaultValue: 250 }),
  defineLinear('Gain', { unit: 'dB', min: -60, max: 12, defaultValue: -6 }),
  defineLinear('Pan', { unit: '', min: -1, max: 1, defaultValue: 0 }),
  definePercentage('Aftertouch to Wavetable Position Modulation Amount', 50),
  definePercentage('フィルターの深さ', 25),
  defineInteger('Transpose', { unit: 'st', min: -24, max: 24, defaultValue: 0 }),
  defineToggle('Enabled', true),
  defineChoice('Mode', ['Low-pass', 'Band-pass', 'High-pass', 'Comb with negative feedback and damping'], 0),
];

/** Every canned plugin with parameters sounds like a built-in one, so that meters, recordings and audio assertions work. */
export function createCannedPlugin(entry: CatalogEntry): Plugin {
  if (entry.kind === 'effect') {
    return /Echo|Delay/.test(entry.name) ? DELAY_PLUGIN : REVERB_PLUGIN;
  }
  if (entry.id === WINDOW_ONLY_ENTRY.id) {
    return { parameters: {}, presets: [], createProcessor: () => ({ processBlock: () => undefined }) };
  }
  if (entry.id === MANY_PARAMETERS_ENTRY.id) {
    return addParameters(SYNTH_PLUGIN);
  }
  return entry.id === MANY_PRESETS_ENTRY.id ? repeatPresets(SYNTH_PLUGIN) : SYNTH_PLUGIN;
}

function addParameters(plugin: Plugin): Plugin {
  const addedCount = LARGE_PARAMETER_COUNT - Object.keys(plugin.parameters).length;
  const addedEntries = Array.from({ length: addedCount }, (_, index) => {
    const definition = MODULE_PARAMETERS[index % MODULE_PARAMETERS.length];
    const moduleNumber = Math.floor(index / MODULE_PARAMETERS.length) + 1;
    return [`module${index}`, { ...definition, name: `Module ${moduleNumber} ${definition.name}` }];
  });
  return { ...plugin, parameters: { ...plugin.parameters, ...Object.fromEntries(addedEntries) } };
}

function repeatPresets(plugin: Plugin): Plugin {
  const presets = Array.from({ length: LARGE_PRESET_COUNT }, (_, index) => {
    const { name, values } = plugin.presets[index % plugin.presets.length];
    return { name: `Bank ${Math.floor(index / plugin.presets.length) + 1}: ${name}`, values };
  });
  return { ...plugin, presets };
}
