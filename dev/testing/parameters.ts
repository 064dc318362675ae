import type { Parameter } from '@lib/api/types.gen';

/** Returns a continuous parameter in 0..1, changed by `overrides`. */
export function createParameter(overrides: Partial<Parameter> = {}): Parameter {
  return {
    index: 0,
    id: 'amount',
    name: 'Amount',
    unit: '',
    kind: 'continuous',
    min: 0,
    max: 1,
    defaultValue: 0,
    value: 0,
    isLogarithmic: false,
    ...overrides,
  };
}
