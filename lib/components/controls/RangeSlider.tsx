import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayoutSize } from '@lib/hooks/useLayoutSize';
import { useStableCallback } from '@lib/hooks/useStableCallback';
import { useTheme } from '@lib/hooks/useTheme';
import { MIN_TOUCH_SIZE } from '@lib/theme/theme';

import { type Adjustable, getAdjustableProps } from './adjustableProps';
import { SLIDE_ACTIVATION_OFFSETS, SLIDE_FAILURE_OFFSETS, sliderStyles, THUMB_SIZE } from './sliderStyles';
import { useControlPosition } from './useControlPosition';

/** The smallest distance between the two positions, so that the range is never empty. */
const MIN_GAP = 0.02;
const THUMB_PADDING = (MIN_TOUCH_SIZE - THUMB_SIZE) / 2;

interface RangeSliderProps {
  low: Adjustable;
  high: Adjustable;
}

/** A slider with two thumbs. A drag moves the thumb that is nearer to its start. */
export function RangeSlider({ low, high }: RangeSliderProps): ReactElement {
  const { colors } = useTheme();
  const [{ width }, handleLayout] = useLayoutSize();
  const travel = Math.max(1, width - THUMB_SIZE);
  const isDraggingLow = useSharedValue(false);
  const isDraggingHigh = useSharedValue(false);
  const lowPosition = useControlPosition(low.position, isDraggingLow);
  const highPosition = useControlPosition(high.position, isDraggingHigh);
  const changeLow = useStableCallback((position: number) => low.onChange(Math.min(position, high.position - MIN_GAP)));
  const changeHigh = useStableCallback((position: number) => high.onChange(Math.max(position, low.position + MIN_GAP)));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(SLIDE_ACTIVATION_OFFSETS)
        .failOffsetY(SLIDE_FAILURE_OFFSETS)
        .onBegin(({ x }) => {
          const isNearerToLow = (x - THUMB_SIZE / 2) / travel < (lowPosition.get() + highPosition.get()) / 2;
          (isNearerToLow ? isDraggingLow : isDraggingHigh).set(true);
        })
        .onUpdate(({ x }) => {
          const position = (x - THUMB_SIZE / 2) / travel;
          if (isDraggingLow.get()) {
            lowPosition.set(clamp(position, 0, highPosition.get() - MIN_GAP));
            scheduleOnRN(changeLow, lowPosition.get());
          } else {
            highPosition.set(clamp(position, lowPosition.get() + MIN_GAP, 1));
            scheduleOnRN(changeHigh, highPosition.get());
          }
        })
        .onFinalize(() => {
          isDraggingLow.set(false);
          isDraggingHigh.set(false);
        }),
    [travel, lowPosition, highPosition, isDraggingLow, isDraggingHigh, changeLow, changeHigh],
  );

  const lowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: lowPosition.get() * travel }] }));
  const highStyle = useAnimatedStyle(() => ({ transform: [{ translateX: highPosition.get() * travel }] }));
  const spanStyle = useAnimatedStyle(() => ({
    marginLeft: lowPosition.get() * travel + THUMB_SIZE / 2,
    width: (highPosition.get() - lowPosition.get()) * travel,
  }));
  const thumb = <View style={[sliderStyles.thumb, { backgroundColor: colors.white }]} />;

  return (
    <GestureDetector gesture={gesture}>
      <View style={sliderStyles.touchArea} onLayout={handleLayout}>
        <View style={[sliderStyles.track, { backgroundColor: colors.fillStrong }]}>
          <Animated.View style={[styles.span, { backgroundColor: colors.accent }, spanStyle]} />
        </View>
        <Animated.View style={[styles.thumbTarget, lowStyle]} {...getAdjustableProps({ ...low, onChange: changeLow })}>
          {thumb}
        </Animated.View>
        <Animated.View
          style={[styles.thumbTarget, highStyle]}
          {...getAdjustableProps({ ...high, onChange: changeHigh })}
        >
          {thumb}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  span: { height: '100%' },
  thumbTarget: { position: 'absolute', left: -THUMB_PADDING, padding: THUMB_PADDING },
});
