import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetPayload, useSheetRef } from 'react-native-actions-sheet';

import type { Parameter } from '@lib/api/types.gen';
import { Button } from '@lib/components/Button';
import { ControlText } from '@lib/components/controls/ControlText';
import { Icon } from '@lib/components/Icon';
import { AssignedKnob } from '@lib/components/player/play/AssignedKnob';
import { SheetColumns } from '@lib/components/SheetColumns';
import { SheetFrame } from '@lib/components/SheetFrame';
import { Touchable } from '@lib/components/Touchable';
import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';
import { useInstance, useSessionControls } from '@lib/hooks/player/useActiveSession';
import { useModulatedValues } from '@lib/hooks/player/useMeterValue';
import { useParameter } from '@lib/hooks/player/useParameter';
import { useThrottledStore } from '@lib/hooks/player/useThrottledStore';
import { formatParameter } from '@lib/parameters/format';
import type { KnobSlot } from '@lib/player/controls/knobs';
import { joinDetails } from '@lib/text/details';
import { MIN_TOUCH_SIZE } from '@lib/theme/theme';

import { chooseKnobParameter, promptForParameterValue } from '../parameterPrompts';
import { MidiLearnSection } from './MidiLearnSection';
import { ModulationSection } from './ModulationSection';
import { RangeSection } from './RangeSection';

export function KnobEditorSheet(): ReactElement {
  const { slot } = useSheetPayload('knobEditor');
  const sheet = useSheetRef('knobEditor');
  return (
    <SheetFrame title={`Knob ${slot + 1}`} hasHeader={false} hasColumns isDraggable={false}>
      <KnobSettings slot={slot}>
        <MidiLearnSection slot={slot} />
        <Button label="Clear knob" variant="danger" onPress={() => sheet.current.hide('clear')} />
      </KnobSettings>
    </SheetFrame>
  );
}

function KnobSettings({ slot, children }: { slot: number; children: ReactNode }): ReactNode {
  const { knobs } = useSessionControls();
  const knob = useThrottledStore(knobs.store, (state) => state.slots[slot]);
  const parameter = useParameter(knob?.address);
  return (
    knob &&
    parameter && (
      <SheetColumns
        first={
          <>
            <KnobHeading knob={knob} parameter={parameter} />
            <RangeSection knob={knob} parameter={parameter} />
          </>
        }
        second={
          <ModulationSection modulation={knob.modulation} onChange={(changes) => knobs.setModulation(slot, changes)} />
        }
        footer={children}
      />
    )
  );
}

function KnobHeading({ knob, parameter }: { knob: KnobSlot; parameter: Parameter }): ReactElement {
  const controls = useSessionControls();
  const modulatedValues = useModulatedValues();
  const { slot, address } = knob;
  const instance = useInstance(address.instanceId);
  const valueText = formatParameter(parameter);
  return (
    <View style={styles.heading}>
      <AssignedKnob knob={knob} parameter={parameter} size={72} modulatedValues={modulatedValues} isDraggable={false} />
      <Touchable
        aria-label={`Parameter of knob ${slot + 1}, ${parameter.name}`}
        style={styles.parameter}
        onPress={() => chooseKnobParameter(controls, slot)}
      >
        <ControlText color="secondaryText" align="left">
          {joinDetails(`Knob ${slot + 1}`, address.instanceId !== MAIN_INSTANCE_ID && instance?.name)}
        </ControlText>
        <View style={styles.nameRow}>
          <ControlText variant="section" style={styles.name}>
            {parameter.name}
          </ControlText>
          <Icon icon={IconChevronDown} size={18} />
        </View>
      </Touchable>
      <Touchable
        aria-label={`Value, ${valueText}`}
        style={styles.value}
        onPress={() => promptForParameterValue(controls.session, address)}
      >
        <ControlText variant="section" align="right">
          {valueText}
        </ControlText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  parameter: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flexShrink: 1 },
  value: { maxWidth: '35%', minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
