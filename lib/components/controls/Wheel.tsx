import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayoutSize } from '@lib/hooks/useLayoutSize';
import { useStableCallback } from '@lib/hooks/useStableCallback';
import { useTheme } from '@lib/hooks/useTheme';
import { applyOpacity } from '@lib/theme/color';
import { MIN_TOUCH_SIZE, RADII } from '@lib/theme/theme';

import { type Adjustable, getAdjustableProps } from './adjustableProps';
import { ControlText } from './ControlText';
import { useControlPosition } from './useControlPosition';

const MARKER_HEIGHT = 5;

interface WheelProps extends Adjustable {
  /** The short name under the wheel. */
  caption: string;
  /** The position to which the wheel springs back. Without it, the wheel stays where it is released. */
  restPosition?: number;
}

/** A vertical wheel. It moves with the finger from wherever it is touched, so a touch alone changes nothing. */
export function Wheel({ caption, restPosition, ...control }: WheelProps): ReactElement {
  const { colors } = useTheme();
  const [{ height: travel }, handleLayout] = useLayoutSize();
  const isDragging = useSharedValue(false);
  const position = useControlPosition(control.position, isDragging);
  const handleChange = useStableCallback(control.onChange);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .onBegin(() => isDragging.set(true))
        .onChange(({ changeY }) => {
          position.set(clamp(position.get() - changeY / travel, 0, 1));
          scheduleOnRN(handleChange, position.get());
        })
        .onFinalize(() => {
          isDragging.set(false);
          if (restPosition !== undefined) {
            scheduleOnRN(handleChange, restPosition);
          }
        }),
    [travel, restPosition, handleChange, isDragging, position],
  );

  const markerStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - position.get()) * travel }] }));
  const tintStyle = useAnimatedStyle(() => ({ opacity: isDragging.get() ? 1 : 0 }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={[styles.wheel, { backgroundColor: colors.fill }]}
        {...getAdjustableProps({ ...control, isDragOnly: restPosition !== undefined })}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: applyOpacity(colors.accent, 0.12) }, tintStyle]}
        />
        <View style={styles.travel} onLayout={handleLayout}>
          <Animated.View style={[styles.marker, { backgroundColor: colors.accent }, markerStyle]} />
        </View>
        <ControlText variant="tab" color="secondaryText" align="center">
          {caption}
        </ControlText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: { width: MIN_TOUCH_SIZE, paddingBottom: 8, borderRadius: RADII.button, overflow: 'hidden' },
  travel: { flex: 1, marginTop: 14, marginBottom: 8, marginHorizontal: 8 },
  marker: { height: MARKER_HEIGHT, marginTop: -MARKER_HEIGHT / 2, borderRadius: MARKER_HEIGHT / 2 },
});
