import type { Parameter, ParameterAddress } from '@lib/api/types.gen';
import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';
import type { PlayerSession } from '@lib/player/playerSession';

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

export function findParameterAddress(
  session: PlayerSession,
  parameterId: string,
  instanceId: number = MAIN_INSTANCE_ID,
): ParameterAddress {
  const instance = session.getStatus().instances.find((candidate) => candidate.instanceId === instanceId);
  const parameter = instance?.parameters.find(({ id }) => id === parameterId);
  if (!parameter) {
    throw new Error(`instance ${instanceId} has no parameter "${parameterId}"`);
  }
  return { instanceId, index: parameter.index };
}
