import { clampValue } from '@lib/parameters/range';
import { SYNTH_PLUGIN_ID } from '@lib/synth/pluginIds';

import { convertHslToHex, getContrastRatio } from './color';

/** The colors that a plugin's id determines. Every value is `#RRGGBB`. */
export interface PluginPalette {
  /** The tile's gradient, from top left to bottom right. */
  artwork: readonly [string, string];
  /** The same two hues, dark enough to lie behind text. */
  backdrop: readonly [string, string];
  /** Readable as text on `backdrop` and on the dark background. */
  accent: string;
}

const HUE_SPREAD_DEGREES = 60;
/** Hues run from green through blue and red to orange. Yellow is left out, because darkened it is olive. */
const MIN_HUE = 100;
export const HUE_COUNT = 300;
/** Past this hue the gradient runs backwards, away from yellow. */
const MAX_FORWARD_HUE = 290;
/** Lime and orange also turn muddy at the backdrop's lightness. */
const BACKDROP_HUE_RANGE = { min: 140, max: 370 };
/** The app icon's teal. The hues are rotated so that the built-in synth gets it. */
const BRAND_HUE = 177;
const HUE_OFFSET = BRAND_HUE - MIN_HUE + HUE_COUNT - (hashPluginId(SYNTH_PLUGIN_ID) % HUE_COUNT);
const LIGHTNESS_STEP = 0.01;

/** Returns the 32-bit FNV-1a hash of `pluginId`. */
export function hashPluginId(pluginId: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < pluginId.length; index++) {
    hash = Math.imul(hash ^ pluginId.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

// At equal HSL lightness yellow is far brighter than blue, so lightness is adjusted for each hue.
function darkenForWhite(hue: number, saturation: number, lightness: number, minContrast: number): string {
  const color = convertHslToHex(hue, saturation, lightness);
  return getContrastRatio(color, '#FFFFFF') >= minContrast
    ? color
    : darkenForWhite(hue, saturation, lightness - LIGHTNESS_STEP, minContrast);
}

function lightenForBlack(hue: number, saturation: number, lightness: number, minContrast: number): string {
  const color = convertHslToHex(hue, saturation, lightness);
  return getContrastRatio(color, '#000000') >= minContrast
    ? color
    : lightenForBlack(hue, saturation, lightness + LIGHTNESS_STEP, minContrast);
}

function createPalette(hue: number): PluginPalette {
  const secondHue = hue + (hue > MAX_FORWARD_HUE ? -HUE_SPREAD_DEGREES : HUE_SPREAD_DEGREES);
  return {
    artwork: [darkenForWhite(hue, 0.7, 0.52, 1.9), convertHslToHex(secondHue, 0.66, 0.3)],
    backdrop: [
      darkenForWhite(clampValue(hue, BACKDROP_HUE_RANGE), 0.56, 0.24, 10),
      darkenForWhite(secondHue, 0.52, 0.24, 11),
    ],
    accent: lightenForBlack(hue, 0.82, 0.62, 9.5),
  };
}

const palettesByHue: PluginPalette[] = [];

/** Returns the same object for the same `pluginId`. */
export function getPluginPalette(pluginId: string): PluginPalette {
  const hue = MIN_HUE + ((hashPluginId(pluginId) + HUE_OFFSET) % HUE_COUNT);
  return (palettesByHue[hue] ??= createPalette(hue));
}
