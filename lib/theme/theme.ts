import { applyOpacity } from './color';
import { getPluginPalette } from './pluginPalette';

const darkColors = {
  background: '#0A0A0B',
  card: '#18181B',
  sheet: '#121212',
  /** Toasts and other surfaces that float above any screen. */
  raised: '#27272A',
  /** The surface of a control. It is translucent, so it suits a page, a sheet and the Player's backdrop alike. */
  fill: applyOpacity('#FFFFFF', 0.07),
  /** Tracks, handles and dashed outlines. */
  fillStrong: applyOpacity('#FFFFFF', 0.16),
  selectedSegment: applyOpacity('#FFFFFF', 0.16),
  border: applyOpacity('#FFFFFF', 0.08),
  text: '#ECEDEE',
  secondaryText: applyOpacity('#ECEDEE', 0.6),
  primary: '#ECEDEE',
  onPrimary: '#0A0A0B',
  /** The plugin's color in the Player, and the primary color elsewhere. */
  accent: '#ECEDEE',
  onAccent: '#0A0A0B',
  good: '#4ADE80',
  goodFill: applyOpacity('#4ADE80', 0.14),
  warning: '#FBBF24',
  warningFill: applyOpacity('#FBBF24', 0.14),
  danger: '#F87171',
  dangerFill: applyOpacity('#F87171', 0.14),
  modulation: '#F0ABFC',
  recording: '#DC2626',
  switchOn: '#0969FF',
  /** Glyphs on artwork, and the thumbs of sliders and switches. */
  white: '#FFFFFF',
};

export type ThemeColors = typeof darkColors;
export type ColorName = keyof ThemeColors;

const lightColors: ThemeColors = {
  ...darkColors,
  background: '#FFFFFF',
  card: '#F5F5F6',
  sheet: '#FFFFFF',
  raised: '#FFFFFF',
  fill: applyOpacity('#11181C', 0.055),
  fillStrong: applyOpacity('#11181C', 0.16),
  selectedSegment: '#FFFFFF',
  border: applyOpacity('#11181C', 0.08),
  text: '#11181C',
  secondaryText: applyOpacity('#11181C', 0.63),
  primary: '#0969FF',
  onPrimary: '#FFFFFF',
  accent: '#0969FF',
  onAccent: '#FFFFFF',
  good: '#15803D',
  goodFill: '#DCFCE7',
  warning: '#B45309',
  warningFill: '#FEF3C7',
  danger: '#C81E1E',
  dangerFill: '#FEE9E9',
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const DARK_THEME: Theme = { isDark: true, colors: darkColors };
export const LIGHT_THEME: Theme = { isDark: false, colors: lightColors };

/** Returns the dark theme with the accent of `pluginId`. */
export function createPlayerTheme(pluginId: string): Theme {
  // The backdrop is lighter than the page, so secondary text needs more opacity for the same contrast.
  const secondaryText = applyOpacity(darkColors.text, 0.7);
  const { accent, modulation = darkColors.modulation } = getPluginPalette(pluginId);
  return { isDark: true, colors: { ...darkColors, secondaryText, accent, modulation } };
}

export type Tone = 'neutral' | 'good' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'secondaryText', background: 'fill' },
  good: { foreground: 'good', background: 'goodFill' },
  warning: { foreground: 'warning', background: 'warningFill' },
  danger: { foreground: 'danger', background: 'dangerFill' },
};

export const FONTS = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.semibold, fontSize: 24, lineHeight: 34 },
  section: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 26 },
  button: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 22 },
  row: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 19 },
  detail: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 16 },
  tab: { fontFamily: FONTS.regular, fontSize: 10, lineHeight: 15 },
} as const;

export const RADII = { badge: 8, chip: 10, button: 12, card: 16, sheet: 25 } as const;

export const PAGE_MARGIN = 20;
export const SECTION_GAP = 18;
export const COLUMN_GAP = 28;
export const BUTTON_HEIGHT = 50;
export const MINI_PLAYER_HEIGHT = 56;
export const RAIL_WIDTH = 80;
export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.4;
/** WCAG asks for 200%. Beyond it a phone's row holds too few words to be read. */
export const MAX_FONT_SCALE = 2;
/** Headings start larger, so they grow less, as they do in both phone systems. */
export const MAX_HEADING_FONT_SCALE = 1.6;
/** For text in bars and controls whose size is fixed. */
export const MAX_CONTROL_FONT_SCALE = 1.3;
export const FLOATING_SHADOW = '0 6px 24px rgba(0, 0, 0, 0.18)';
