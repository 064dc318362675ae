import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayoutSize } from '@lib/hooks/useLayoutSize';
import { useStableCallback } from '@lib/hooks/useStableCallback';
import { useTheme } from '@lib/hooks/useTheme';
import type { Size } from '@lib/util/geometry';
import { applyOpacity } from '@lib/theme/color';
import { MIN_TOUCH_SIZE, RADII } from '@lib/theme/theme';

import { type Adjustable, getAdjustableProps } from './adjustableProps';
import { useControlPosition } from './useControlPosition';

const HANDLE_RADIUS = MIN_TOUCH_SIZE / 2;
const GLOW_RADIUS = 150;
const GRID_SPACING = 25;
const UNASSIGNED_POSITION = 0.5;

type XyAxis = Omit<Adjustable, 'onChange'>;

interface XyPadProps {
  /** Position 0 is at the left. */
  x?: XyAxis;
  /** Position 0 is at the bottom. */
  y?: XyAxis;
  onMove: (xPosition: number, yPosition: number) => void;
}

/** Fills its parent. A screen reader finds each assigned axis as an adjustable of its own. */
export function XyPad({ x, y, onMove }: XyPadProps): ReactElement {
  const { colors } = useTheme();
  const isDragging = useSharedValue(false);
  const restingX = x?.position ?? UNASSIGNED_POSITION;
  const restingY = y?.position ?? UNASSIGNED_POSITION;
  const xPosition = useControlPosition(restingX, isDragging);
  const yPosition = useControlPosition(restingY, isDragging);
  const handleMove = useStableCallback(onMove);
  const moveX = (position: number): void => onMove(position, restingY);
  const moveY = (position: number): void => onMove(restingX, position);

  return (
    <View role="group" aria-label="XY pad" style={[styles.pad, { backgroundColor: applyOpacity(colors.white, 0.05) }]}>
      {x && <View style={styles.axis} {...getAdjustableProps({ ...x, label: `X, ${x.label}`, onChange: moveX })} />}
      {y && <View style={styles.axis} {...getAdjustableProps({ ...y, label: `Y, ${y.label}`, onChange: moveY })} />}
      <PadSurface xPosition={xPosition} yPosition={yPosition} isDragging={isDragging} onMove={handleMove} />
    </View>
  );
}

/** Returns an SVG path of centred grid points, each a line so short that its round caps form a dot. */
function describeGrid({ width, height }: Size): string {
  const commands: string[] = [];
  for (let y = ((height % GRID_SPACING) + GRID_SPACING) / 2; y < height; y += GRID_SPACING) {
    for (let x = ((width % GRID_SPACING) + GRID_SPACING) / 2; x < width; x += GRID_SPACING) {
      commands.push(`M${Math.round(x)} ${Math.round(y)}h.01`);
    }
  }
  return commands.join('');
}

interface PadSurfaceProps extends Pick<XyPadProps, 'onMove'> {
  xPosition: SharedValue<number>;
  yPosition: SharedValue<number>;
  isDragging: SharedValue<boolean>;
}

const PadSurface = memo(function PadSurface({
  xPosition,
  yPosition,
  isDragging,
  onMove,
}: PadSurfaceProps): ReactElement {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const xTravel = size.width - 2 * HANDLE_RADIUS;
  const yTravel = size.height - 2 * HANDLE_RADIUS;

  const gesture = useMemo(() => {
    const moveHandle = ({ x, y }: { x: number; y: number }): void => {
      'worklet';
      isDragging.set(true);
      xPosition.set(clamp((x - HANDLE_RADIUS) / xTravel, 0, 1));
      yPosition.set(clamp(1 - (y - HANDLE_RADIUS) / yTravel, 0, 1));
      scheduleOnRN(onMove, xPosition.get(), yPosition.get());
    };
    return Gesture.Pan()
      .minDistance(0)
      .onBegin(moveHandle)
      .onUpdate(moveHandle)
      .onFinalize(() => isDragging.set(false));
  }, [xTravel, yTravel, xPosition, yPosition, isDragging, onMove]);

  const columnStyle = useAnimatedStyle(() => ({ transform: [{ translateX: xPosition.get() * xTravel }] }));
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - yPosition.get()) * yTravel }] }));
  const handleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: xPosition.get() * xTravel }, { translateY: (1 - yPosition.get()) * yTravel }],
  }));
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isDragging.get() ? 1.2 : 1, { duration: 120 }) }],
  }));
  const lineColor = applyOpacity(colors.white, 0.22);

  return (
    <GestureDetector gesture={gesture}>
      <View style={[StyleSheet.absoluteFill, size.width === 0 && styles.unmeasured]} onLayout={handleLayout}>
        <Svg width={size.width} height={size.height}>
          <Path d={describeGrid(size)} stroke={lineColor} strokeWidth={2} strokeLinecap="round" />
        </Svg>
        <Animated.View style={[styles.column, { backgroundColor: lineColor }, columnStyle]} />
        <Animated.View style={[styles.row, { backgroundColor: lineColor }, rowStyle]} />
        <Animated.View style={[styles.glow, handleStyle]}>
          <Svg width={2 * GLOW_RADIUS} height={2 * GLOW_RADIUS}>
            <Defs>
              <RadialGradient id="handleGlow">
                <Stop offset={0} stopColor={colors.accent} stopOpacity={0.42} />
                <Stop offset={0.5} stopColor={colors.accent} stopOpacity={0.14} />
                <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Circle cx={GLOW_RADIUS} cy={GLOW_RADIUS} r={GLOW_RADIUS} fill="url(#handleGlow)" />
          </Svg>
          <Animated.View
            style={[styles.handle, { backgroundColor: colors.accent, borderColor: colors.white }, pressStyle]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  pad: { flex: 1, borderRadius: RADII.card, overflow: 'hidden' },
  axis: { flex: 1 },
  unmeasured: { opacity: 0 },
  column: { position: 'absolute', top: 0, bottom: 0, left: HANDLE_RADIUS - 0.5, width: 1 },
  row: { position: 'absolute', left: 0, right: 0, top: HANDLE_RADIUS - 0.5, height: 1 },
  glow: {
    position: 'absolute',
    top: HANDLE_RADIUS - GLOW_RADIUS,
    left: HANDLE_RADIUS - GLOW_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    position: 'absolute',
    width: 2 * HANDLE_RADIUS,
    height: 2 * HANDLE_RADIUS,
    borderRadius: HANDLE_RADIUS,
    borderWidth: 4,
  },
});
