import { getContrastRatio, parseColor } from './color';
import { getPluginPalette, PLUGIN_PALETTES, type PluginPalette } from './pluginPalette';
import { DARK_THEME } from './theme';

function measureHueDistance(first: string, second: string): number {
  const [firstHue, secondHue] = [first, second]
    .map(parseColor)
    .map(([red, green, blue]) => Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue));
  return (Math.acos(Math.cos(firstHue - secondHue)) * 180) / Math.PI;
}

it('spreads plugin ids over every palette', () => {
  const palettes = Array.from({ length: 100 }, (_, index) => getPluginPalette(`lv2:plugin-${index}`));

  expect(new Set(palettes)).toEqual(new Set(Object.values(PLUGIN_PALETTES)));
});

describe.each(Object.entries<PluginPalette>(PLUGIN_PALETTES))('the %s palette', (_, palette) => {
  const { accent, backdrop, modulation = DARK_THEME.colors.modulation } = palette;

  it('has an accent that is readable on its backdrop and on the dark background', () => {
    const ratios = [...backdrop, DARK_THEME.colors.background].map((color) => getContrastRatio(accent, color));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  it('keeps the hue of modulation at least 75 degrees from the accent', () => {
    expect(measureHueDistance(accent, modulation)).toBeGreaterThanOrEqual(75);
  });
});
