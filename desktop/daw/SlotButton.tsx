import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ControlText } from '@lib/components/controls/ControlText';
import type { ParameterActionProps } from '@lib/components/player/parameters/ParameterRow';
import { Touchable } from '@lib/components/Touchable';
import { useEditedSession } from '@lib/hooks/player/useEditedSession';
import { useTheme } from '@lib/hooks/useTheme';
import type { EditedSession } from '@lib/player/editedSession';
import { searchOption } from '@lib/sheets/player/SearchSheet';
import { MIN_TOUCH_SIZE, RADII } from '@lib/theme/theme';

import { changeInstance } from './dawFlows';
import { findSelectedInstance, useDawStore } from './dawStore';

const NO_PARAMETER = -1;

async function chooseSlot(
  session: EditedSession,
  { instanceId, index, parameterName }: ParameterActionProps,
): Promise<void> {
  const instance = findSelectedInstance(useDawStore.getState());
  const paramMap = instance?.player?.plugin?.paramMap ?? [];
  const options = paramMap.map((parameterIndex, slotIndex) => ({
    value: { slotIndex, parameterIndex: index },
    label: `Slot ${slotIndex + 1}`,
    note: session.getParameter({ instanceId, index: parameterIndex })?.name ?? 'Free',
  }));
  const currentSlotIndex = paramMap.indexOf(index);
  const currentOption = options[currentSlotIndex];
  if (currentSlotIndex >= 0) {
    options.unshift({
      value: { slotIndex: currentSlotIndex, parameterIndex: NO_PARAMETER },
      label: 'No slot',
      note: '',
    });
  }
  const assignment = await searchOption({
    title: `Automate ${parameterName} with`,
    noun: 'option',
    options,
    selectedIndex: options.indexOf(currentOption),
  });
  if (instance && assignment) {
    await changeInstance('Couldn’t assign the slot', (client) => client.assignSlot(instance.id, assignment));
  }
}

/** Shows and changes the slot through which the DAW automates a parameter. */
export function SlotButton(props: ParameterActionProps): ReactElement {
  const { colors } = useTheme();
  const session = useEditedSession();
  const slotIndex = useDawStore(
    (state) => findSelectedInstance(state)?.player?.plugin?.paramMap.indexOf(props.index) ?? -1,
  );
  const label = slotIndex >= 0 ? `Slot ${slotIndex + 1}` : 'Assign';
  return (
    <Touchable
      aria-label={`${label}, ${props.parameterName}`}
      accessibilityHint="Chooses the slot that your DAW automates"
      style={[styles.button, { borderColor: colors.fillStrong }, slotIndex < 0 && styles.unassigned]}
      onPress={() => chooseSlot(session, props)}
    >
      <ControlText weight="medium" color={slotIndex >= 0 ? 'accent' : 'secondaryText'}>
        {label}
      </ControlText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 72,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.button,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unassigned: { borderStyle: 'dashed' },
});
