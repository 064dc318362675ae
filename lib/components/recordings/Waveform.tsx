import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@lib/hooks/useTheme';

import { BAR_WIDTH, createWaveformPath } from './waveformPath';

/** A finger that moves this far sideways scrubs. One that moves this far vertically scrolls the list. */
const DRAG_THRESHOLD = 8;

interface WaveformProps {
  peaks: readonly number[];
  height: number;
  /** The played part, in 0..1. */
  progress: SharedValue<number>;
  onSeek: (progress: number) => void;
}

export const Waveform = memo(function Waveform({ peaks, height, progress, onSeek }: WaveformProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const dragX = useSharedValue<number | null>(null);
  const path = useMemo(() => createWaveformPath(peaks, width, height), [peaks, width, height]);
  const playedStyle = useAnimatedStyle(() => ({
    width: clamp(dragX.get() ?? progress.get() * width, 0, width),
  }));

  const gesture = useMemo(() => {
    const seekToTouch = ({ x }: { x: number }, isCompleted: boolean): void => {
      'worklet';
      if (isCompleted && width > 0) {
        const newProgress = clamp(x / width, 0, 1);
        progress.set(newProgress);
        scheduleOnRN(onSeek, newProgress);
      }
    };
    const drag = Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => dragX.set(x))
      .onEnd(seekToTouch)
      .onFinalize(() => dragX.set(null));
    return Gesture.Race(drag, Gesture.Tap().maxDistance(DRAG_THRESHOLD).onEnd(seekToTouch));
  }, [dragX, onSeek, progress, width]);

  const renderBars = (color: string): ReactElement => (
    <View style={{ width }}>
      <Svg width={width} height={height}>
        <Path d={path} stroke={color} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
      </Svg>
    </View>
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={styles.layer}>{renderBars(colors.fillStrong)}</View>
        <Animated.View style={[styles.layer, playedStyle]}>{renderBars(colors.primary)}</Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, overflow: 'hidden' },
});
