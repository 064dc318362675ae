import type { Parameter, ParameterChoice } from '@lib/api/types.gen';

import { formatQuantity } from './format';
import { convertAmount, parseQuantity } from './quantity';
import { clampValue, quantizeValue } from './range';

/** A value, or the reason why the text is refused, in the user's words. */
export type TypedValueResult = { value: number; reason?: undefined } | { value?: undefined; reason: string };

/** The number of choices that a refusal lists. */
const LISTED_CHOICE_COUNT = 6;

/** Reads what a person typed for `parameter`: "600", "1.2k", "1,2 kHz", "-6 dB", "on" or a choice's name. */
export function parseTypedValue(parameter: Parameter, text: string): TypedValueResult {
  const normalizedText = text.trim().toLowerCase();
  const choice = listNamedValues(parameter).find(({ label }) => label.trim().toLowerCase() === normalizedText);
  if (choice !== undefined) {
    return { value: choice.value };
  }
  const result = parseAmount(text, parameter.unit);
  if (result === undefined) {
    return { reason: describeExpectedText(parameter) };
  }
  return result.reason === undefined ? validateValue(parameter, result.value) : result;
}

/** Reads `text` as an amount in `unit`. Returns undefined if it does not start with a number. */
export function parseAmount(text: string, unit: string): TypedValueResult | undefined {
  const quantity = parseQuantity(text);
  if (quantity === undefined) {
    return undefined;
  }
  if (quantity.amounts.length > 1) {
    return { reason: `That could be ${quantity.amounts.join(' or ')}. Type the one you mean.` };
  }
  const value = convertAmount(quantity.amounts[0], quantity.suffix, unit);
  if (value === undefined) {
    return { reason: unit === '' ? 'This setting has no unit. Type just the number.' : `This setting is in ${unit}.` };
  }
  return { value };
}

function validateValue(parameter: Parameter, value: number): TypedValueResult {
  const { min, max, unit, kind } = parameter;
  // A limit is accepted as it is displayed, although its exact value may be slightly smaller.
  if (formatQuantity(clampValue(value, parameter), unit) !== formatQuantity(value, unit)) {
    return { reason: `Type a value from ${formatQuantity(min, unit)} to ${formatQuantity(max, unit)}.` };
  }
  const quantizedValue = quantizeValue(parameter, value);
  if (kind !== 'continuous' && Math.fround(quantizedValue) !== Math.fround(value)) {
    return { reason: describeExpectedText(parameter) };
  }
  return { value: quantizedValue };
}

function listNamedValues(parameter: Parameter): ParameterChoice[] {
  const toggleStates = [
    { label: 'On', value: parameter.max },
    { label: 'Off', value: parameter.min },
  ];
  return [...(parameter.choices ?? []), ...(parameter.kind === 'toggle' ? toggleStates : [])];
}

function describeExpectedText(parameter: Parameter): string {
  const labels = [...new Set(listNamedValues(parameter).map((choice) => choice.label))];
  if (labels.length > 0 && (parameter.kind === 'toggle' || parameter.kind === 'choice')) {
    const ending = labels.length > LISTED_CHOICE_COUNT ? '…' : '.';
    return `Type one of: ${labels.slice(0, LISTED_CHOICE_COUNT).join(', ')}${ending}`;
  }
  const example = formatQuantity(parameter.defaultValue, parameter.unit);
  return `Type a ${parameter.kind === 'continuous' ? 'number' : 'whole number'}, such as ${example}.`;
}
