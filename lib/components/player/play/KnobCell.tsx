import IconPlus from '@tabler/icons-react-native/IconPlus';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { ControlText } from '@lib/components/controls/ControlText';
import { Icon } from '@lib/components/Icon';
import { Touchable } from '@lib/components/Touchable';
import { useSessionControls } from '@lib/hooks/player/useActiveSession';
import type { ModulatedValues } from '@lib/hooks/player/useMeterValue';
import { useParameter } from '@lib/hooks/player/useParameter';
import { useThrottledStore } from '@lib/hooks/player/useThrottledStore';
import { useTheme } from '@lib/hooks/useTheme';
import { formatParameter } from '@lib/parameters/format';
import { chooseKnobParameter } from '@lib/sheets/player/parameterPrompts';
import { showKnobEditor } from '@lib/sheets/player/showSheets';
import { applyOpacity } from '@lib/theme/color';

import { AssignedKnob } from './AssignedKnob';

/** The height of a knob's name and value at the default text size. */
export const KNOB_LABEL_HEIGHT = 32;

interface KnobCellProps {
  slot: number;
  size: number;
  modulatedValues: SharedValue<ModulatedValues>;
}

export const KnobCell = memo(function KnobCell({ slot, size, modulatedValues }: KnobCellProps): ReactElement {
  const { colors } = useTheme();
  const controls = useSessionControls();
  const knob = useThrottledStore(controls.knobs.store, (state) => state.slots[slot]);
  const parameter = useParameter(knob?.address);

  if (!knob || !parameter) {
    const outline = { width: size * 0.76, height: size * 0.76, borderRadius: size, marginVertical: size * 0.12 };
    return (
      <Touchable
        aria-label={`Assign knob ${slot + 1}`}
        style={styles.cell}
        onPress={() => chooseKnobParameter(controls, slot)}
      >
        <View style={[styles.outline, outline, { borderColor: applyOpacity(colors.white, 0.26) }]}>
          <Icon icon={IconPlus} size={size * 0.3} color="secondaryText" />
        </View>
        <ControlText weight="medium" color="secondaryText" style={styles.name}>
          Assign
        </ControlText>
      </Touchable>
    );
  }

  return (
    <View style={styles.cell}>
      <AssignedKnob knob={knob} parameter={parameter} size={size} modulatedValues={modulatedValues} />
      <Touchable
        aria-label={`Edit knob ${slot + 1}, ${parameter.name}`}
        style={styles.label}
        onPress={() => showKnobEditor(controls.knobs, slot)}
      >
        <ControlText weight="medium" align="center" style={styles.name}>
          {parameter.name}
        </ControlText>
        <ControlText variant="caption" weight="regular" color="secondaryText" align="center">
          {formatParameter(parameter)}
        </ControlText>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center' },
  outline: { borderWidth: 1.5, borderStyle: 'dashed', alignItems: 'center', justifyContent: 'center' },
  // The touch target reaches into the gap at the bottom of the dial, which makes it 44 points high.
  label: { alignSelf: 'stretch', marginTop: -12, paddingTop: 12, paddingBottom: 4, paddingHorizontal: 2 },
  name: { marginTop: -6 },
});
