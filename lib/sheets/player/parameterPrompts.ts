import type { Parameter, ParameterAddress } from '@lib/api/types.gen';
import { playHaptic } from '@lib/feedback/haptics';
import { formatParameter, formatValue } from '@lib/parameters/format';
import { quantizeValue } from '@lib/parameters/range';
import { requireParameter } from '@lib/player/controls/parameterReference';
import type { SessionControls } from '@lib/player/controls/sessionControls';
import { setParameterFromText } from '@lib/player/controls/typedEntry';
import type { XyAxis } from '@lib/player/controls/xyPad';
import type { EditedSession } from '@lib/player/editedSession';

import { promptForText } from '../PromptSheet';
import { selectOption } from '../SelectSheet';
import { searchOption } from './SearchSheet';

/** A longer list of choices gets a search field. */
const MAX_PLAIN_CHOICE_COUNT = 10;

function chooseParameter(
  { session, knobs }: SessionControls,
  title: string,
  currentAddress: ParameterAddress | undefined,
): Promise<ParameterAddress | undefined> {
  const { instances } = session.getStatus();
  const options = instances.flatMap(({ instanceId, name: instanceName, parameters }) => {
    const instanceKnobs = knobs.listKnobs().filter(({ address }) => address.instanceId === instanceId);
    const knobNames = new Map(instanceKnobs.map(({ address, slot }) => [address.index, `Knob ${slot + 1}`]));
    const detail = instances.length > 1 ? instanceName : undefined;
    return parameters.map(({ index, name }) => ({
      value: { instanceId, index },
      label: name,
      detail,
      note: knobNames.get(index),
    }));
  });
  const selectedIndex = options.findIndex(
    ({ value }) => value.instanceId === currentAddress?.instanceId && value.index === currentAddress.index,
  );
  const emptyMessage = 'This plugin has no settings that another device can move.';
  return searchOption({ title, noun: 'parameter', options, selectedIndex, emptyMessage });
}

export async function chooseKnobParameter(controls: SessionControls, slot: number): Promise<void> {
  const { knobs } = controls;
  const address = await chooseParameter(controls, `Knob ${slot + 1}`, knobs.store.getState().slots[slot]?.address);
  if (address !== undefined && knobs.findSlot(address) !== slot) {
    knobs.assignParameter(address, slot);
    playHaptic('success');
  }
}

export async function chooseAxisParameter(controls: SessionControls, axis: XyAxis): Promise<void> {
  const { xyPad } = controls;
  const address = await chooseParameter(controls, `${axis.toUpperCase()} axis`, xyPad.store.getState()[axis]);
  if (address !== undefined) {
    xyPad.assignParameter(axis, address);
  }
}

/** A plugin that formats its own values has a range, such as 0 to 1, that would only mislead. */
function describeRange(parameter: Parameter): string | undefined {
  const [min, max, defaultValue] = [parameter.min, parameter.max, parameter.defaultValue].map((value) =>
    formatValue(parameter, value),
  );
  return parameter.display === undefined ? `From ${min} to ${max}. The default is ${defaultValue}.` : undefined;
}

/** Lists the values of a choice, and lets the user type the value of any other parameter. */
export async function promptForParameterValue(session: EditedSession, address: ParameterAddress): Promise<void> {
  const parameter = requireParameter(session, address);
  const { name: title, kind, choices: options = [] } = parameter;
  if (kind !== 'choice' || options.length === 0) {
    await promptForText({
      title,
      label: 'Value',
      hint: describeRange(parameter),
      initialText: formatParameter(parameter),
      submitLabel: 'Set value',
      inputProps: { autoCapitalize: 'none', keyboardType: 'numbers-and-punctuation' },
      onSubmit: (text) => setParameterFromText(session, address, text),
    });
    return;
  }
  const selectedValue = quantizeValue(parameter, parameter.value);
  const selectedIndex = options.findIndex((option) => option.value === selectedValue);
  const value = await (options.length > MAX_PLAIN_CHOICE_COUNT
    ? searchOption({ title, noun: 'choice', options, selectedIndex })
    : selectOption({ title, options, selectedValue }));
  if (value !== undefined) {
    session.setParameter(address, value);
  }
}
