import type { ReactElement } from 'react';
import { View } from 'react-native';

import { convertPositionToValue, convertValueToPosition, type Taper } from '@lib/parameters/range';

import { ControlLabel } from './ControlLabel';
import { Slider, type SliderProps } from './Slider';

interface LabeledSliderProps extends Omit<SliderProps, 'position' | 'onChange' | 'style'> {
  value: number;
  taper: Taper;
  onChange: (value: number) => void;
}

/** A slider for a value within `taper`, under its name and value. */
export function LabeledSlider({ value, taper, onChange, ...slider }: LabeledSliderProps): ReactElement {
  return (
    <View>
      <ControlLabel label={slider.label} valueText={slider.valueText} />
      <Slider
        position={convertValueToPosition(value, taper)}
        onChange={(position) => onChange(convertPositionToValue(position, taper))}
        {...slider}
      />
    </View>
  );
}
