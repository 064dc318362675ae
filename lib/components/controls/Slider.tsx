import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Slider as AwesomeSlider } from 'react-native-awesome-slider';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useStableCallback } from '@lib/hooks/useStableCallback';
import { useTheme } from '@lib/hooks/useTheme';
import { type ColorName, DISABLED_OPACITY, MIN_TOUCH_SIZE } from '@lib/theme/theme';

import { type Adjustable, getAdjustableProps } from './adjustableProps';
import { SLIDE_ACTIVATION_OFFSETS, SLIDE_FAILURE_OFFSETS, sliderStyles, THUMB_SIZE } from './sliderStyles';
import { useControlPosition } from './useControlPosition';

/** Reaches the outer half of the thumb at both ends of the track. */
const HIT_SLOP = { top: 0, bottom: 0, left: THUMB_SIZE / 2, right: THUMB_SIZE / 2 };

export interface SliderProps extends Adjustable {
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Slider({ color = 'accent', disabled = false, style, ...control }: SliderProps): ReactElement {
  const isDragging = useSharedValue(false);
  const position = useControlPosition(control.position, isDragging);
  const handleChange = useStableCallback(control.onChange);

  return (
    <View
      style={[sliderStyles.touchArea, disabled && styles.disabled, style]}
      {...getAdjustableProps(control, disabled)}
    >
      <SliderTrack
        position={position}
        isDragging={isDragging}
        color={color}
        disabled={disabled}
        onChange={handleChange}
      />
    </View>
  );
}

interface SliderTrackProps extends Required<Pick<SliderProps, 'color' | 'disabled' | 'onChange'>> {
  position: SharedValue<number>;
  isDragging: SharedValue<boolean>;
}

/** Memoized, so that a new value does not render the library's slider. */
const SliderTrack = memo(function SliderTrack({
  position,
  isDragging,
  color,
  disabled,
  onChange,
}: SliderTrackProps): ReactElement {
  const { colors, isDark } = useTheme();
  const minPosition = useSharedValue(0);
  const maxPosition = useSharedValue(1);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isDragging.get() ? 1.3 : 1, { duration: 100 }) }],
  }));

  return (
    <AwesomeSlider
      progress={position}
      minimumValue={minPosition}
      maximumValue={maxPosition}
      isScrubbing={isDragging}
      disable={disabled}
      // The library puts the thumb's left edge under the finger. A zero width centres the thumb there.
      thumbWidth={0}
      sliderHeight={MIN_TOUCH_SIZE}
      panHitSlop={HIT_SLOP}
      activeOffsetX={SLIDE_ACTIVATION_OFFSETS}
      failOffsetY={SLIDE_FAILURE_OFFSETS}
      renderBubble={() => null}
      renderContainer={({ seekStyle }) => (
        <View style={[sliderStyles.track, styles.track, { backgroundColor: colors.fillStrong }]}>
          <View style={[styles.trackStart, { backgroundColor: colors[color] }]} />
          <Animated.View style={[seekStyle, styles.filledTrack, { backgroundColor: colors[color] }]} />
        </View>
      )}
      renderThumb={() => (
        <Animated.View
          style={[
            sliderStyles.thumb,
            styles.thumb,
            { backgroundColor: isDark ? colors.white : colors[color] },
            thumbStyle,
          ]}
        />
      )}
      onValueChange={onChange}
    />
  );
});

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
  track: { alignSelf: 'stretch' },
  trackStart: { width: THUMB_SIZE / 2 + 1, height: '100%' },
  filledTrack: { left: THUMB_SIZE / 2 },
  thumb: { marginLeft: -THUMB_SIZE / 2 },
});
