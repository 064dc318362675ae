import { InvalidArgumentError } from 'commander';

import type { ParameterAddress } from '@lib/api/types.gen';
import { setParameterFromText } from '@lib/player/controls/typedEntry';
import type { PlayerSession } from '@lib/player/playerSession';
import { getErrorMessage } from '@lib/util/errors';

export interface ParameterAssignment {
  /** A parameter's id or name. */
  name: string;
  /** A value as a user would type it. */
  text: string;
}

export function parseAssignment(argument: string): ParameterAssignment {
  const separatorIndex = argument.indexOf('=');
  if (separatorIndex < 1) {
    throw new InvalidArgumentError('Expected NAME=VALUE.');
  }
  return { name: argument.slice(0, separatorIndex).trim(), text: argument.slice(separatorIndex + 1) };
}

export async function applyAssignment(session: PlayerSession, { name, text }: ParameterAssignment): Promise<void> {
  const address = findParameterAddress(session, name);
  try {
    await setParameterFromText(session, address, text);
  } catch (cause) {
    throw new Error(`cannot set parameter "${name}" to "${text}": ${getErrorMessage(cause)}`, { cause });
  }
}

/** Searches the instrument and then each effect. Within one plugin, an id wins over a name. */
function findParameterAddress(session: PlayerSession, name: string): ParameterAddress {
  const { instances } = session.getStatus();
  for (const { instanceId, parameters } of instances) {
    const parameter =
      parameters.find(({ id }) => id === name) ??
      parameters.find((candidate) => candidate.name.toLowerCase() === name.toLowerCase());
    if (parameter) {
      return { instanceId, index: parameter.index };
    }
  }
  const pluginNames = instances.map((instance) => instance.name).join(', ');
  throw new Error(`no parameter has the name or id "${name}" in ${pluginNames}`);
}
