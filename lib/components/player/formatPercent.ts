import { formatQuantity } from '@lib/parameters/format';

/** Returns text such as "38 %" for a `fraction` of 0.38. */
export function formatPercent(fraction: number): string {
  return formatQuantity(Math.round(fraction * 100), '%');
}
