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

/** Returns red, green and blue in 0..1. */
export function parseColor(color: string): number[] {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);
}

function getLuminance(color: string): number {
  const [red, green, blue] = parseColor(color).map((fraction) =>
    fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio of two opaque colors, in 1..21. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
