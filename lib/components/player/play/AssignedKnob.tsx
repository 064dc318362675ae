import type { ReactElement } from 'react';
import { Easing, type SharedValue, useDerivedValue, withTiming } from 'react-native-reanimated';

import type { Parameter } from '@lib/api/types.gen';
import { Knob } from '@lib/components/controls/knob/Knob';
import { ModulationRing } from '@lib/components/controls/knob/ModulationRing';
import { playHaptic } from '@lib/feedback/haptics';
import { useSessionControls } from '@lib/hooks/player/useActiveSession';
import { METER_INTERVAL_MS, type ModulatedValues } from '@lib/hooks/player/useMeterValue';
import { convertValueToPosition } from '@lib/parameters/range';
import { getModulationExtent, type KnobSlot } from '@lib/player/controls/knobs';

import { describeParameterControl } from '../parameterControl';

const INTERPOLATION = { duration: METER_INTERVAL_MS, easing: Easing.linear };

interface AssignedKnobProps {
  knob: KnobSlot;
  parameter: Parameter;
  size: number;
  modulatedValues: SharedValue<ModulatedValues>;
  isDraggable?: boolean;
}

/** The dial of a knob slot that has a parameter. */
export function AssignedKnob({ isDraggable, ...props }: AssignedKnobProps): ReactElement {
  const { knobs } = useSessionControls();
  const { knob, parameter, size } = props;
  return (
    <Knob
      {...describeParameterControl(parameter, knob.taper)}
      size={size}
      isDraggable={isDraggable}
      onChange={(position) => knobs.setPosition(knob.slot, position)}
      onReset={() => {
        knobs.resetValue(knob.slot);
        playHaptic('selection');
      }}
    >
      {knob.modulation.type !== 'none' && <LiveModulationRing {...props} />}
    </Knob>
  );
}

function LiveModulationRing({ knob, parameter, size, modulatedValues }: AssignedKnobProps): ReactElement {
  const { slot, taper, modulation } = knob;
  const extent = getModulationExtent(parameter.value, taper, modulation);
  const livePosition = useDerivedValue(() =>
    withTiming(convertValueToPosition(modulatedValues.get()[slot] ?? taper.min, taper), INTERPOLATION),
  );
  return (
    <ModulationRing
      size={size}
      startPosition={convertValueToPosition(extent.min, taper)}
      endPosition={convertValueToPosition(extent.max, taper)}
      livePosition={livePosition}
    />
  );
}
