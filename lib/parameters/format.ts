import type { Parameter } from '@lib/api/types.gen';

import { quantizeValue } from './range';

const SIGNIFICANT_DIGIT_COUNT = 3;
const MAX_DECIMAL_COUNT = 4;

/** The unit that replaces another from a magnitude of 1,000 on. */
const THOUSANDFOLD_UNITS = new Map([
  ['Hz', 'kHz'],
  ['ms', 's'],
]);

function roundForDisplay(value: number): number {
  if (Math.abs(value) >= 10 ** SIGNIFICANT_DIGIT_COUNT) {
    return Math.round(value);
  }
  return Number(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)).toFixed(MAX_DECIMAL_COUNT));
}

/** Returns text such as "600 Hz", "1.2 kHz" or "0.38". */
export function formatQuantity(value: number, unit: string): string {
  const roundedValue = roundForDisplay(value);
  const largerUnit = THOUSANDFOLD_UNITS.get(unit);
  if (largerUnit !== undefined && Math.abs(roundedValue) >= 1000) {
    return formatQuantity(value / 1000, largerUnit);
  }
  return `${roundedValue} ${unit}`.trim();
}

/** Returns text such as "38 %" for a `fraction` of 0.38. */
export function formatPercent(fraction: number): string {
  return formatQuantity(Math.round(fraction * 100), '%');
}

/**
 * Returns the text of `value` with its unit or label. `display` is the plugin's own text for `value`, if it has one.
 */
export function formatValue(parameter: Parameter, value: number, display?: string): string {
  if (display !== undefined) {
    return /\d$/.test(display) ? `${display} ${parameter.unit}`.trim() : display;
  }
  const quantizedValue = quantizeValue(parameter, value);
  const label = parameter.choices?.find((choice) => choice.value === quantizedValue)?.label;
  if (label !== undefined) {
    return label;
  }
  if (parameter.kind === 'toggle') {
    return quantizedValue === parameter.max ? 'On' : 'Off';
  }
  return formatQuantity(quantizedValue, parameter.unit);
}

/** Returns the text of the parameter's current value. */
export function formatParameter(parameter: Parameter): string {
  return formatValue(parameter, parameter.value, parameter.display);
}
