import { getContrastRatio } from './color';
import { getPluginPalette, HUE_COUNT } from './pluginPalette';
import { DARK_THEME } from './theme';

const palettes = [...new Set(Array.from({ length: 5000 }, (_, index) => getPluginPalette(`lv2:plugin-${index}`)))];

describe('getPluginPalette', () => {
  it('uses every hue', () => {
    expect(palettes).toHaveLength(HUE_COUNT);
  });

  it('keeps every accent readable on its backdrop and on the dark background', () => {
    const ratios = palettes.flatMap(({ accent, backdrop }) =>
      [...backdrop, DARK_THEME.colors.background].map((color) => getContrastRatio(accent, color)),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
