import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@lib/hooks/useTheme';

/** The level at which a bar is empty. */
const FLOOR_DB = -54;
/** A bar turns to the warning color within 3 dB of full scale. */
const WARNING_FRACTION = 1 + 3 / FLOOR_DB;
const SMOOTHING = { duration: 70, easing: Easing.linear };
const BAR_HEIGHT = 4;

/** The peaks are linear magnitudes, where 1 is full scale. */
export interface Levels {
  peakLeft: number;
  peakRight: number;
  isClipping: boolean;
}

interface LevelMeterProps {
  levels: SharedValue<Levels>;
  /** By default the meter is as wide as its parent. */
  width?: number;
}

/** A stereo peak meter with a clip light. It moves on the UI thread. */
export function LevelMeter({ levels, width }: LevelMeterProps): ReactElement {
  const { colors } = useTheme();
  const { danger: litColor, fillStrong: unlitColor } = colors;
  const clipStyle = useAnimatedStyle(() => ({ backgroundColor: levels.get().isClipping ? litColor : unlitColor }));

  return (
    <View accessible role="img" aria-label="Level meter" style={[styles.meter, { width }]}>
      <View style={styles.bars}>
        <LevelBar levels={levels} channel="peakLeft" />
        <LevelBar levels={levels} channel="peakRight" />
      </View>
      <Animated.View testID="clip-light" style={[styles.clipLight, clipStyle]} />
    </View>
  );
}

interface LevelBarProps {
  levels: SharedValue<Levels>;
  channel: 'peakLeft' | 'peakRight';
}

function LevelBar({ levels, channel }: LevelBarProps): ReactElement {
  const { good, warning, fillStrong } = useTheme().colors;
  const fraction = useDerivedValue(() =>
    withTiming(clamp(1 - (20 * Math.log10(levels.get()[channel])) / FLOOR_DB, 0, 1), SMOOTHING),
  );
  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: fraction.get() > WARNING_FRACTION ? warning : good,
    transform: [{ scaleX: fraction.get() }],
  }));

  return (
    <View style={[styles.track, { backgroundColor: fillStrong }]}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 3 },
  bars: { flex: 1, gap: 3 },
  track: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
  clipLight: { width: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
