import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { memo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CONTROL_CHIP_HEIGHT, ControlChip } from '@lib/components/controls/ControlChip';
import { ControlText } from '@lib/components/controls/ControlText';
import { TapTarget } from '@lib/components/controls/TapTarget';
import { Icon } from '@lib/components/Icon';
import { playHaptic } from '@lib/feedback/haptics';
import { useSessionControls } from '@lib/hooks/player/useActiveSession';
import { useAreWheelsShown } from '@lib/hooks/player/useAreWheelsShown';
import { useFormFactor } from '@lib/hooks/useFormFactor';
import { useTheme } from '@lib/hooks/useTheme';
import { formatNoteName } from '@lib/midi/notes';
import { getComputerInput } from '@lib/stores/computerInput';
import { FIRST_NOTE_RANGE, shiftOctave, updatePlayerView, usePlayerViewStore } from '@lib/stores/playerView';
import { RADII } from '@lib/theme/theme';

interface KeyboardToolbarProps extends PropsWithChildren {
  hasWheelsSwitch?: boolean;
}

/** Octave shift, Wheels, Hold and Panic. `children` fill the space in the middle. */
export const KeyboardToolbar = memo(function KeyboardToolbar({
  hasWheelsSwitch = true,
  children,
}: KeyboardToolbarProps): ReactElement {
  const { keyboard } = useSessionControls();
  const isHoldOn = useStore(keyboard.store, (state) => state.isHoldOn);
  const areWheelsShown = useAreWheelsShown();

  return (
    <View style={styles.toolbar}>
      <OctaveStepper />
      <View style={styles.middle}>{children ?? <KeyboardHint />}</View>
      {hasWheelsSwitch && (
        <ControlChip
          label="Wheels"
          isOn={areWheelsShown}
          prefetchesAudio
          onPress={() => updatePlayerView({ areWheelsShown: !areWheelsShown })}
        />
      )}
      <ControlChip label="Hold" isOn={isHoldOn} onPress={() => keyboard.setHold(!isHoldOn)} />
      <ControlChip
        label="Panic"
        accessibilityHint="Stops every note"
        onPress={() => {
          keyboard.sendPanic();
          playHaptic('impact');
        }}
      />
    </View>
  );
});

function KeyboardHint(): ReactNode {
  const hint = getComputerInput()?.keyboardHint;
  const hasRoom = useFormFactor() !== 'phone';
  return (
    hasRoom &&
    hint && (
      <ControlText variant="detail" color="secondaryText" style={styles.hint}>
        {hint}
      </ControlText>
    )
  );
}

function OctaveStepper(): ReactElement {
  const { colors } = useTheme();
  const firstNote = usePlayerViewStore((view) => view.firstNote);
  const accessibilityValue = { text: formatNoteName(firstNote) };
  return (
    <View style={styles.stepper}>
      <View style={[styles.stepperSurface, { backgroundColor: colors.fill }]} />
      <TapTarget
        label="Octave down"
        accessibilityValue={accessibilityValue}
        disabled={firstNote <= FIRST_NOTE_RANGE.min}
        onPress={() => shiftOctave(-1)}
      >
        <Icon icon={IconMinus} size={16} />
      </TapTarget>
      <ControlText weight="medium" align="center" aria-live="polite" style={styles.octave}>
        {formatNoteName(firstNote)}
      </ControlText>
      <TapTarget
        label="Octave up"
        accessibilityValue={accessibilityValue}
        disabled={firstNote >= FIRST_NOTE_RANGE.max}
        onPress={() => shiftOctave(1)}
      >
        <Icon icon={IconPlus} size={16} />
      </TapTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: 5 },
  middle: { flex: 1 },
  hint: { marginVertical: 'auto', marginLeft: 10 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  stepperSurface: { position: 'absolute', left: 0, right: 0, height: CONTROL_CHIP_HEIGHT, borderRadius: RADII.chip },
  octave: { width: 28, marginHorizontal: -7, pointerEvents: 'none' },
});
