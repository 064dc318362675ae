import type { Parameter } from '@lib/api/types.gen';

export interface ValueRange {
  min: number;
  max: number;
}

/** A range with the curve that maps it to a control's travel. Plain data, so a worklet can capture it. */
export interface Taper extends ValueRange {
  isLogarithmic: boolean;
}

const LOGARITHMIC_UNITS = new Set(['Hz', 'kHz', 'ms', 's']);

/** A logarithmic range that starts at 0 is offset by this fraction of its maximum, which gives it three decades. */
const ZERO_OFFSET_FRACTION = 0.001;

export function clampValue(value: number, range: ValueRange): number {
  'worklet';
  return Math.min(Math.max(value, range.min), range.max);
}

/** Returns the taper of `parameter` across `range`. Frequencies and times are logarithmic. */
export function getTaper(parameter: Parameter, range: ValueRange = parameter): Taper {
  const prefersLogarithmic = parameter.isLogarithmic || LOGARITHMIC_UNITS.has(parameter.unit);
  const isNumeric = parameter.kind === 'continuous' || parameter.kind === 'integer';
  // A normalized parameter already has the plugin's own curve between its value and its text.
  const isNormalized = parameter.display !== undefined && parameter.min === 0 && parameter.max === 1;
  const isLogarithmic = prefersLogarithmic && isNumeric && !isNormalized && range.min >= 0;
  return { min: range.min, max: range.max, isLogarithmic };
}

function getLogarithmOffset(taper: Taper): number {
  'worklet';
  return taper.min > 0 ? 0 : taper.max * ZERO_OFFSET_FRACTION;
}

/** Returns the position in 0..1 of a control that shows `value`. */
export function convertValueToPosition(value: number, taper: Taper): number {
  'worklet';
  if (taper.max <= taper.min) {
    return 0;
  }
  const clampedValue = clampValue(value, taper);
  if (!taper.isLogarithmic) {
    return (clampedValue - taper.min) / (taper.max - taper.min);
  }
  const offset = getLogarithmOffset(taper);
  const start = taper.min + offset;
  return Math.log((clampedValue + offset) / start) / Math.log((taper.max + offset) / start);
}

/** Returns the value of a control at `position`, which is clamped to 0..1. */
export function convertPositionToValue(position: number, taper: Taper): number {
  'worklet';
  if (position <= 0 || taper.max <= taper.min) {
    return taper.min;
  }
  if (position >= 1) {
    return taper.max;
  }
  if (!taper.isLogarithmic) {
    return taper.min + position * (taper.max - taper.min);
  }
  const offset = getLogarithmOffset(taper);
  const start = taper.min + offset;
  return start * ((taper.max + offset) / start) ** position - offset;
}

/** Returns the value nearest to `value` that `parameter` can take. */
export function quantizeValue(parameter: Parameter, value: number): number {
  const clampedValue = clampValue(value, parameter);
  if (parameter.kind === 'continuous') {
    return clampedValue;
  }
  if (parameter.kind === 'toggle') {
    return findNearestStep([parameter.min, parameter.max], clampedValue);
  }
  if (parameter.kind === 'choice' && parameter.choices?.length) {
    const steps = parameter.choices.map((choice) => choice.value);
    return findNearestStep(steps, clampedValue);
  }
  return clampValue(Math.round(clampedValue), parameter);
}

function findNearestStep(steps: number[], value: number): number {
  return steps.reduce((nearest, step) => (Math.abs(step - value) <= Math.abs(nearest - value) ? step : nearest));
}
