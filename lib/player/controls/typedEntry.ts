import type { Parameter, ParameterAddress } from '@lib/api/types.gen';
import { formatParameter } from '@lib/parameters/format';
import { parseQuantity } from '@lib/parameters/quantity';
import { parseAmount, parseTypedValue, type TypedValueResult } from '@lib/parameters/typedValue';
import { UserFacingError } from '@lib/util/errors';

import type { EditedSession } from '../editedSession';
import { requireParameter } from './parameterReference';

/** Sets the parameter from what a person typed. Rejects with the reason in the user's words. */
export async function setParameterFromText(
  session: EditedSession,
  address: ParameterAddress,
  text: string,
): Promise<void> {
  const parameter = requireParameter(session, address);
  const hasPluginText = parameter.display !== undefined && parameter.kind !== 'toggle' && parameter.kind !== 'choice';
  const { value, reason } = hasPluginText
    ? await parseWithPlugin(session, address, parameter, text)
    : parseTypedValue(parameter, text);
  if (value === undefined) {
    throw new UserFacingError(reason);
  }
  session.setParameter(address, value);
}

/**
 * Plugins read text carelessly: to many, "1,2 kHz" is 1 and "loud" is 0. So a number is normalized first, and the host
 * accepts a value only if the plugin displays it as that text.
 */
async function parseWithPlugin(
  session: EditedSession,
  address: ParameterAddress,
  parameter: Parameter,
  text: string,
): Promise<TypedValueResult> {
  const currentText = formatParameter(parameter);
  const displayedUnit = parseQuantity(currentText)?.suffix ?? parameter.unit;
  // A bare "600" means hertz although the plugin displays "1.2 kHz" at present.
  const unit = displayedUnit.toLowerCase() === 'khz' ? 'Hz' : displayedUnit;
  const amount = parseAmount(text, unit);
  if (amount?.reason !== undefined) {
    return amount;
  }
  const value = await session.parseParameterText(address, (amount ? `${amount.value} ${unit}` : text).trim());
  return value === undefined ? { reason: `The plugin has no such value. Type one like ${currentText}.` } : { value };
}
