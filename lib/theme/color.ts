/** Color arithmetic on `#RRGGBB` strings. */

function formatChannel(fraction: number): string {
  return Math.round(fraction * 255)
    .toString(16)
    .padStart(2, '0');
}

/** Returns `color` as `#RRGGBBAA`, replacing any alpha that it has. `opacity` is in 0..1. */
export function applyOpacity(color: string, opacity: number): string {
  return color.slice(0, 7) + formatChannel(opacity);
}

/** `hue` is in degrees; `saturation` and `lightness` are in 0..1. */
export function convertHslToHex(hue: number, saturation: number, lightness: number): string {
  const amplitude = saturation * Math.min(lightness, 1 - lightness);
  const channels = [0, 8, 4].map((offset) => {
    const sector = (offset + hue / 30) % 12;
    return lightness - amplitude * Math.max(-1, Math.min(sector - 3, 9 - sector, 1));
  });
  return `#${channels.map(formatChannel).join('')}`;
}

function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const fraction = parseInt(color.slice(index, index + 2), 16) / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio of two opaque colors, in 1..21. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
