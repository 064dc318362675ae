import type { Parameter } from '@lib/api/types.gen';
import type { Adjustable } from '@lib/components/controls/adjustableProps';
import { formatParameter } from '@lib/parameters/format';
import { convertValueToPosition, getTaper, type Taper } from '@lib/parameters/range';

/** With more steps than this, a screen reader's default increment already reaches the next one. */
const MAX_SINGLE_STEP_COUNT = 20;

function countSteps({ kind, choices }: Parameter, { min, max }: Taper): number {
  if (kind === 'continuous') {
    return Infinity;
  }
  if (kind === 'choice' && choices) {
    return choices.filter(({ value }) => value >= min && value <= max).length - 1;
  }
  return kind === 'toggle' ? 1 : max - min;
}

/** Returns what a knob, a slider or an axis shows for `parameter` within `taper`. */
export function describeParameterControl(
  parameter: Parameter,
  taper: Taper = getTaper(parameter),
): Omit<Adjustable, 'onChange'> {
  const stepCount = countSteps(parameter, taper);
  return {
    label: parameter.name,
    position: convertValueToPosition(parameter.value, taper),
    valueText: formatParameter(parameter),
    positionStep: stepCount <= MAX_SINGLE_STEP_COUNT ? 1 / Math.max(stepCount, 1) : undefined,
  };
}
