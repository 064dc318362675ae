import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Parameter } from '@lib/api/types.gen';
import { ControlText } from '@lib/components/controls/ControlText';
import { XyPad } from '@lib/components/controls/XyPad';
import { Icon } from '@lib/components/Icon';
import { Touchable } from '@lib/components/Touchable';
import { useSessionControls } from '@lib/hooks/player/useActiveSession';
import { useParameter } from '@lib/hooks/player/useParameter';
import { useFormFactor } from '@lib/hooks/useFormFactor';
import { useTheme } from '@lib/hooks/useTheme';
import { formatParameter } from '@lib/parameters/format';
import type { XyAxis } from '@lib/player/controls/xyPad';
import { chooseAxisParameter } from '@lib/sheets/player/parameterPrompts';
import { RADII } from '@lib/theme/theme';

import { KeyboardSwitch } from './keyboard/KeyboardSwitch';
import { describeParameterControl } from './parameterControl';

const PICKER_HEIGHT = 54;

function useAxisParameter(axis: XyAxis): Parameter | undefined {
  const { xyPad } = useSessionControls();
  return useParameter(useStore(xyPad.store, (addresses) => addresses[axis]));
}

export const XyPadPane = memo(function XyPadPane(): ReactElement {
  const isLandscape = useFormFactor() === 'phoneLandscape';
  return (
    <View style={[styles.pane, isLandscape && styles.landscapePane]}>
      <SessionXyPad />
      <View style={isLandscape ? styles.pickerColumn : styles.pickerRow}>
        <AxisPicker axis="x" />
        <AxisPicker axis="y" />
        <KeyboardSwitch height={PICKER_HEIGHT} />
      </View>
    </View>
  );
});

function SessionXyPad(): ReactElement {
  const { xyPad } = useSessionControls();
  const xParameter = useAxisParameter('x');
  const yParameter = useAxisParameter('y');
  return (
    <XyPad
      x={xParameter && describeParameterControl(xParameter)}
      y={yParameter && describeParameterControl(yParameter)}
      onMove={(xPosition, yPosition) => xyPad.setPosition(xPosition, yPosition)}
    />
  );
}

function AxisPicker({ axis }: { axis: XyAxis }): ReactElement {
  const { colors } = useTheme();
  const controls = useSessionControls();
  const parameter = useAxisParameter(axis);
  const axisName = axis.toUpperCase();
  return (
    <Touchable
      aria-label={`${axisName} axis, ${parameter?.name ?? 'not assigned'}`}
      style={[styles.picker, { backgroundColor: colors.fill }]}
      onPress={() => chooseAxisParameter(controls, axis)}
    >
      <View style={styles.labels}>
        <ControlText variant="label" align="left">{`${axisName} · ${parameter?.name ?? 'Choose'}`}</ControlText>
        <ControlText color="secondaryText" align="left">
          {parameter ? formatParameter(parameter) : 'Not assigned'}
        </ControlText>
      </View>
      <Icon icon={IconChevronDown} size={16} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: 8 },
  landscapePane: { flexDirection: 'row' },
  pickerRow: { height: PICKER_HEIGHT, flexDirection: 'row', gap: 6 },
  pickerColumn: { width: 168, gap: 6 },
  picker: {
    flex: 1,
    paddingLeft: 12,
    paddingRight: 8,
    borderRadius: RADII.chip,
    flexDirection: 'row',
    alignItems: 'center',
  },
  labels: { flex: 1 },
});
