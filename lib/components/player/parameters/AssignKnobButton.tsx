import IconCirclePlus from '@tabler/icons-react-native/IconCirclePlus';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ControlText } from '@lib/components/controls/ControlText';
import { IconButton } from '@lib/components/IconButton';
import { Touchable } from '@lib/components/Touchable';
import { playHaptic } from '@lib/feedback/haptics';
import { useSessionControls } from '@lib/hooks/player/useActiveSession';
import { useTheme } from '@lib/hooks/useTheme';
import { KNOB_LIMIT_MESSAGE } from '@lib/player/controls/knobs';
import { showKnobEditor } from '@lib/sheets/player/showSheets';
import { MIN_TOUCH_SIZE } from '@lib/theme/theme';

import type { ParameterActionProps } from './ParameterRow';

export function useAreAllKnobsInUse(): boolean {
  return useStore(useSessionControls().knobs.store, (state) => !state.slots.includes(undefined));
}

/** Puts a parameter on the first free knob. Afterwards it shows that knob's number and opens its editor. */
export const AssignKnobButton = memo(function AssignKnobButton({
  parameterName,
  ...address
}: ParameterActionProps): ReactElement {
  const { colors } = useTheme();
  const { knobs } = useSessionControls();
  const slot = useStore(knobs.store, () => knobs.findSlot(address));
  const areAllKnobsInUse = useAreAllKnobsInUse();

  if (slot !== undefined) {
    return (
      <Touchable
        aria-label={`${parameterName} is on knob ${slot + 1}`}
        accessibilityHint="Opens the knob editor"
        style={[styles.knobNumber, { borderColor: colors.accent }]}
        onPress={() => showKnobEditor(knobs, slot)}
      >
        <ControlText variant="row" color="accent">
          {slot + 1}
        </ControlText>
      </Touchable>
    );
  }
  return (
    <IconButton
      icon={IconCirclePlus}
      label={`Assign to knob, ${parameterName}`}
      accessibilityHint={areAllKnobsInUse ? KNOB_LIMIT_MESSAGE : undefined}
      variant="filled"
      disabled={areAllKnobsInUse}
      onPress={() => {
        knobs.assignParameter(address);
        playHaptic('success');
      }}
    />
  );
});

const styles = StyleSheet.create({
  knobNumber: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
