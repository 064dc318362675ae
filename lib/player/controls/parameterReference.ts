import type { Instance, Parameter, ParameterAddress } from '@lib/api/types.gen';

import type { EditedSession } from '../editedSession';
import type { PlayerSession } from '../playerSession';
import type { ParameterReference } from './records';

/** An instance id alone is not enough, because another effect can reuse the id of a removed one. */
export function findInstance(
  session: PlayerSession,
  { instanceId, pluginId }: Pick<Instance, 'instanceId' | 'pluginId'>,
): Instance | undefined {
  const { instances } = session.getStatus();
  return instances.find((instance) => instance.instanceId === instanceId && instance.pluginId === pluginId);
}

/** Returns undefined while the session has no such parameter, as after the removal of its effect. */
export function findParameter(session: PlayerSession, reference: ParameterReference): Parameter | undefined {
  return findInstance(session, reference)?.parameters.find(({ id }) => id === reference.parameterId);
}

export function requireParameter(session: EditedSession, address: ParameterAddress): Parameter {
  const parameter = session.getParameter(address);
  if (parameter === undefined) {
    throw new Error(`instance ${address.instanceId} has no parameter at index ${address.index}`);
  }
  return parameter;
}

export function createReference(session: PlayerSession, address: ParameterAddress): ParameterReference {
  const parameterId = requireParameter(session, address).id;
  const [instance] = session.getStatus().instances.filter(({ instanceId }) => instanceId === address.instanceId);
  return { instanceId: instance.instanceId, pluginId: instance.pluginId, parameterId };
}

/** Calls `listener` whenever references may resolve differently. */
export function subscribeToInstances(session: PlayerSession, listener: () => void): void {
  let knownInstances = session.getStatus().instances;
  session.on('status', ({ instances }) => {
    if (instances !== knownInstances) {
      knownInstances = instances;
      listener();
    }
  });
}
