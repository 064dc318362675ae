import { SYNTH_PLUGIN_ID } from '@lib/synth/pluginIds';

/** The colors that a plugin's id determines. Every value is `#RRGGBB`. */
export interface PluginPalette {
  /** The tile's gradient, from top left to bottom right. */
  artwork: readonly [string, string];
  /** The same two hues, dark enough to lie behind text. */
  backdrop: readonly [string, string];
  /** Readable as text on `backdrop` and on the dark background. */
  accent: string;
  /** Replaces the theme's pink where `accent` is too close to it. */
  modulation?: string;
}

const CYAN = '#67E8F9';
const MINT = '#6EE7B7';

/** A table and not a hue wheel, because many hues turn olive or brown at a backdrop's lightness. */
export const PLUGIN_PALETTES = {
  fuchsia: { artwork: ['#DD48E0', '#41209A'], backdrop: ['#591C63', '#241D62'], accent: '#F592F7', modulation: CYAN },
  pink: { artwork: ['#F2479B', '#8A2A1B'], backdrop: ['#661A46', '#38175A'], accent: '#FF8FC6', modulation: CYAN },
  coral: { artwork: ['#FA5563', '#6B1A85'], backdrop: ['#691D33', '#3C1859'], accent: '#FF9791', modulation: CYAN },
  orange: { artwork: ['#FB8332', '#9D174D'], backdrop: ['#6B2820', '#4A1646'], accent: '#FFA866' },
  gold: { artwork: ['#F0AC1E', '#A8321B'], backdrop: ['#632F1B', '#301B54'], accent: '#FFD15C' },
  lime: { artwork: ['#84C92A', '#0B6460'], backdrop: ['#184E32', '#0E364D'], accent: '#B4EC5E' },
  mint: { artwork: ['#22CC8A', '#124E86'], backdrop: ['#0F5040', '#132F5B'], accent: '#58EDB4' },
  teal: { artwork: ['#22CCC4', '#1E2A8A'], backdrop: ['#11504D', '#1D2260'], accent: '#52E8E0' },
  sky: { artwork: ['#2BB3F3', '#3730A3'], backdrop: ['#10466B', '#282063'], accent: '#5CCBFF' },
  cobalt: { artwork: ['#4776FF', '#0A5568'], backdrop: ['#1B327A', '#0C3C4C'], accent: '#7DB9FF' },
  indigo: { artwork: ['#6660FA', '#86198F'], backdrop: ['#2B2878', '#4A1857'], accent: '#A9AEFF', modulation: MINT },
  violet: { artwork: ['#A65CF7', '#1E3A8A'], backdrop: ['#452275', '#152A5E'], accent: '#C6A2FF', modulation: CYAN },
} as const satisfies Record<string, PluginPalette>;

const PALETTE_LIST: PluginPalette[] = Object.values(PLUGIN_PALETTES);

/** Returns the 32-bit FNV-1a hash of `pluginId`. */
export function hashPluginId(pluginId: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < pluginId.length; index++) {
    hash = Math.imul(hash ^ pluginId.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Returns the same object for the same `pluginId`. The built-in synth has the app icon's teal. */
export function getPluginPalette(pluginId: string): PluginPalette {
  return pluginId === SYNTH_PLUGIN_ID
    ? PLUGIN_PALETTES.teal
    : PALETTE_LIST[hashPluginId(pluginId) % PALETTE_LIST.length];
}
