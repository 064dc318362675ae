import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Parameter } from '@lib/api/types.gen';
import type { Adjustable } from '@lib/components/controls/adjustableProps';
import { ControlLabel } from '@lib/components/controls/ControlLabel';
import { RangeSlider } from '@lib/components/controls/RangeSlider';
import { describeParameterControl } from '@lib/components/player/parameterControl';
import { useSessionControls } from '@lib/hooks/player/useActiveSession';
import { formatPercent, formatValue } from '@lib/parameters/format';
import { convertPositionToValue, convertValueToPosition, getTaper, quantizeValue } from '@lib/parameters/range';
import type { KnobSlot } from '@lib/player/controls/knobs';

export function RangeSection({ knob, parameter }: { knob: KnobSlot; parameter: Parameter }): ReactElement {
  const { knobs } = useSessionControls();
  const parameterTaper = getTaper(parameter);
  // The text of such a parameter is known only for its current value, so its limits are given as travel.
  const hasOnlyPluginText = parameter.display !== undefined && parameter.kind === 'continuous';

  function describeLimit(limit: 'min' | 'max', label: string): Adjustable {
    const position = convertValueToPosition(knob.taper[limit], parameterTaper);
    return {
      label,
      position,
      positionStep: describeParameterControl(parameter).positionStep,
      valueText: hasOnlyPluginText ? formatPercent(position) : formatValue(parameter, knob.taper[limit]),
      onChange: (newPosition) => {
        const value = quantizeValue(parameter, convertPositionToValue(newPosition, parameterTaper));
        knobs.setRange(knob.slot, { ...knob.taper, [limit]: value });
      },
    };
  }

  const low = describeLimit('min', 'Lowest value');
  const high = describeLimit('max', 'Highest value');
  return (
    <View>
      <ControlLabel label="Range" valueText={`${low.valueText} – ${high.valueText}`} />
      <RangeSlider low={low} high={high} />
    </View>
  );
}
