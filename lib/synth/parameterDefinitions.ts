import type { ParameterDefinition } from './plugin';

type Quantity = Pick<ParameterDefinition, 'unit' | 'min' | 'max' | 'defaultValue'>;

export function defineLinear(name: string, quantity: Quantity): ParameterDefinition {
  return { name, kind: 'continuous', isLogarithmic: false, ...quantity };
}

export function defineLogarithmic(name: string, quantity: Quantity): ParameterDefinition {
  return { ...defineLinear(name, quantity), isLogarithmic: true };
}

export function defineInteger(name: string, quantity: Quantity): ParameterDefinition {
  return { ...defineLinear(name, quantity), kind: 'integer' };
}

export function definePercentage(name: string, defaultValue: number): ParameterDefinition {
  return defineLinear(name, { unit: '%', min: 0, max: 100, defaultValue });
}

export function defineToggle(name: string, isOnByDefault: boolean): ParameterDefinition {
  return { ...defineLinear(name, { unit: '', min: 0, max: 1, defaultValue: Number(isOnByDefault) }), kind: 'toggle' };
}

/** The parameter's value is an index into `labels`. */
export function defineChoice(name: string, labels: readonly string[], defaultValue: number): ParameterDefinition {
  return {
    ...defineLinear(name, { unit: '', min: 0, max: labels.length - 1, defaultValue }),
    kind: 'choice',
    choices: labels.map((label, value) => ({ value, label })),
  };
}
