import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

const START_OFFSET = 28;
const TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

/** Slides a view up into position whenever its `Activity` becomes visible. With reduced motion it does not move. */
export function useEntranceStyle(): AnimatedStyle<ViewStyle> {
  const startOffset = useReducedMotion() ? 0 : START_OFFSET;
  const offset = useSharedValue(startOffset);
  useEffect(() => {
    offset.set(withTiming(0, TIMING));
    return () => offset.set(startOffset);
  }, [offset, startOffset]);
  // A frame whose timestamp precedes the start of the animation extrapolates the easing.
  return useAnimatedStyle(() => ({ transform: [{ translateY: Math.min(offset.get(), START_OFFSET) }] }));
}
