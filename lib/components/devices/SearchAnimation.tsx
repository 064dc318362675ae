import { useFocusEffect } from '@react-navigation/native';
import IconDevices from '@tabler/icons-react-native/IconDevices';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useTheme } from '@lib/hooks/useTheme';

import { Icon } from '../Icon';

const CYCLE_DURATION_MS = 5400;
const RING_PHASES = [0, 1 / 3, 2 / 3];
const CENTER_SCALE = 0.4;

function Ring({ clock, phase }: { clock: SharedValue<number>; phase: number }): ReactElement {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const progress = (clock.get() + phase) % 1;
    return {
      opacity: 0.17 * (1 - progress),
      transform: [{ scale: interpolate(progress, [0, 1], [CENTER_SCALE, 1.1]) }],
    };
  });
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.circle, { backgroundColor: colors.primary }, animatedStyle]}
    />
  );
}

/** Rings that spread from a device icon. With reduced motion they stand still. */
export function SearchAnimation({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const clock = useSharedValue(0);
  useFocusEffect(
    useCallback(() => {
      clock.set(0);
      clock.set(withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear }), -1));
      return () => cancelAnimation(clock);
    }, [clock]),
  );
  const centerSize = size * CENTER_SCALE;
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      {RING_PHASES.map((phase) => (
        <Ring key={phase} clock={clock} phase={phase} />
      ))}
      <View style={[styles.circle, { width: centerSize, height: centerSize, backgroundColor: colors.primary }]}>
        <Icon icon={IconDevices} size={centerSize * 0.45} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
