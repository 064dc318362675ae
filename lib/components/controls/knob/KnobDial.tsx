import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@lib/hooks/useTheme';
import { applyOpacity } from '@lib/theme/color';

import { computeArcLength, computeKnobGeometry, convertPositionToAngle, describeArc } from './knobGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface KnobDialProps {
  size: number;
  position: SharedValue<number>;
  isTouched: SharedValue<boolean>;
}

/** Draws a knob's track, value arc, cap and pointer inside a parent of side `size`. */
export const KnobDial = memo(function KnobDial({ size, position, isTouched }: KnobDialProps): ReactElement {
  const { colors } = useTheme();
  const { center, trackRadius, trackWidth, capRadius } = computeKnobGeometry(size);
  const arcLength = computeArcLength(trackRadius);
  const arc = { d: describeArc(center, trackRadius), fill: 'none', strokeWidth: trackWidth };

  const valueArcProps = useAnimatedProps(() => ({ strokeDashoffset: arcLength * (1 - position.get()) }));
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${convertPositionToAngle(position.get()).toFixed(2)}deg` }],
  }));
  const tintStyle = useAnimatedStyle(() => ({ opacity: isTouched.get() ? 1 : 0 }));
  const capShape = { margin: center - capRadius, borderRadius: capRadius };

  return (
    <>
      <Svg width={size} height={size}>
        <Path {...arc} stroke={applyOpacity(colors.white, 0.12)} strokeLinecap="round" />
        <AnimatedPath
          {...arc}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[arcLength, 2 * arcLength]}
          animatedProps={valueArcProps}
        />
        <Circle cx={center} cy={center} r={capRadius} fill={colors.fill} stroke={colors.border} />
      </Svg>
      <Animated.View
        style={[styles.cap, capShape, { backgroundColor: applyOpacity(colors.accent, 0.25) }, tintStyle]}
      />
      <Animated.View style={[styles.cap, capShape, rotationStyle]}>
        <View
          style={[
            styles.pointer,
            { width: size * 0.036, height: size * 0.14, marginTop: size * 0.04, backgroundColor: colors.white },
          ]}
        />
      </Animated.View>
    </>
  );
});

const styles = StyleSheet.create({
  cap: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, alignItems: 'center' },
  pointer: { borderRadius: 2 },
});
