import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@lib/hooks/useTheme';

import { computeKnobGeometry, convertPositionToAngle, describeArc } from './knobGeometry';

interface ModulationRingProps {
  size: number;
  /** The lowest and highest position, in 0..1, that the modulator reaches. */
  startPosition: number;
  endPosition: number;
  livePosition: DerivedValue<number>;
}

/** The outer ring of a knob. Only a transform changes while the modulator runs. */
export const ModulationRing = memo(function ModulationRing({
  size,
  startPosition,
  endPosition,
  livePosition,
}: ModulationRingProps): ReactElement {
  const { colors } = useTheme();
  const { center, ringRadius } = computeKnobGeometry(size);
  const dotRadius = size * 0.045;
  const rotationStyle = useAnimatedStyle(() => {
    // The host's reading lags a turn of the knob, which would leave the dot outside its arc.
    const position = clamp(livePosition.get(), startPosition, endPosition);
    return { transform: [{ rotate: `${convertPositionToAngle(position).toFixed(2)}deg` }] };
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={size} height={size}>
        <Path
          d={describeArc(center, ringRadius, startPosition, endPosition)}
          fill="none"
          stroke={colors.modulation}
          strokeOpacity={0.6}
          strokeWidth={size * 0.03}
          strokeLinecap="round"
        />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <View
          style={{
            alignSelf: 'center',
            width: 2 * dotRadius,
            height: 2 * dotRadius,
            marginTop: center - ringRadius - dotRadius,
            borderRadius: dotRadius,
            backgroundColor: colors.modulation,
          }}
        />
      </Animated.View>
    </View>
  );
});
