import { type ReactElement, useMemo } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '@lib/hooks/useStableCallback';
import { getComputerInput } from '@lib/stores/computerInput';
import { prefetchAudio } from '@lib/stores/prefetch';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '@lib/theme/theme';

const PRESSED_OPACITY = 0.6;
const LONG_PRESS_DURATION_MS = 450;
const MAX_TAP_DURATION_MS = 10_000;
const MAX_TAP_DISTANCE = 24;

export interface TapTargetProps extends ViewProps {
  label: string;
  disabled?: boolean;
  /** Pass true if a press changes the screen and not the sound, so that audio is prefetched for the render. */
  prefetchesAudio?: boolean;
  onPress: () => void;
  /** `label` names the action for a screen reader. */
  longPress?: { label: string; onPress: () => void };
}

/**
 * A button that is pressed while other fingers play. `Touchable` is not enough there: Android gives every pointer
 * to the view that the first one touched, and an active gesture cancels a `Pressable` on both platforms.
 */
export function TapTarget({
  label,
  disabled = false,
  prefetchesAudio = false,
  onPress,
  longPress,
  style,
  ...props
}: TapTargetProps): ReactElement {
  const isPressed = useSharedValue(false);
  const handlePress = useStableCallback(onPress);
  const handleLongPress = useStableCallback(longPress?.onPress);
  const hasLongPress = longPress !== undefined;

  const gesture = useMemo(() => {
    const tap = Gesture.Tap()
      .enabled(!disabled)
      .maxDuration(MAX_TAP_DURATION_MS)
      .maxDistance(MAX_TAP_DISTANCE)
      .onBegin(() => {
        isPressed.set(true);
        if (prefetchesAudio) {
          scheduleOnRN(prefetchAudio);
        }
      })
      .onStart(() => scheduleOnRN(handlePress))
      .onFinalize(() => isPressed.set(false));
    if (!hasLongPress) {
      return tap;
    }
    const hold = Gesture.LongPress()
      .enabled(!disabled)
      .minDuration(LONG_PRESS_DURATION_MS)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(() => scheduleOnRN(handleLongPress));
    return Gesture.Race(hold, tap);
  }, [disabled, prefetchesAudio, hasLongPress, handlePress, handleLongPress, isPressed]);

  const restingOpacity = disabled ? DISABLED_OPACITY : 1;
  const pressedStyle = useAnimatedStyle(() => ({ opacity: isPressed.get() ? PRESSED_OPACITY : restingOpacity }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        focusable={!disabled}
        role="button"
        aria-label={label}
        aria-disabled={disabled}
        accessibilityActions={[{ name: 'activate' }, ...(longPress ? [{ name: 'hold', label: longPress.label }] : [])]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (!disabled) {
            (actionName === 'activate' ? handlePress : handleLongPress)();
          }
        }}
        style={[styles.target, style, pressedStyle]}
        {...(hasLongPress && !disabled && getComputerInput()?.getButtonProps({ onSecondaryPress: handleLongPress }))}
        {...props}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
