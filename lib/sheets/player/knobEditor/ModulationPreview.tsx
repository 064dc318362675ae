import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Modulation } from '@lib/api/types.gen';
import { ControlText } from '@lib/components/controls/ControlText';
import { useLayoutSize } from '@lib/hooks/useLayoutSize';
import { useTheme } from '@lib/hooks/useTheme';
import { RADII } from '@lib/theme/theme';

import { computeModulationCurve, type ModulationCurve } from './modulationCurve';

const PREVIEW_HEIGHT = 72;
const CURVE_INSET = 14;
const DOT_RADIUS = 5;
/** A dot that crosses the preview faster than this only flickers. */
const MIN_ANIMATED_DURATION_SEC = 2;

function convertLevelToY(level: number): number {
  'worklet';
  return PREVIEW_HEIGHT - CURVE_INSET - level * (PREVIEW_HEIGHT - 2 * CURVE_INSET);
}

interface ModulationPreviewProps {
  modulation: Modulation;
  /** Says what drives the modulator, where its curve does not. */
  caption?: string;
}

export function ModulationPreview({ modulation, caption }: ModulationPreviewProps): ReactElement {
  const { colors } = useTheme();
  const [{ width }, handleLayout] = useLayoutSize();
  const curve = useMemo(() => computeModulationCurve(modulation), [modulation]);
  const hasDot = !useReducedMotion() && curve.durationSec >= MIN_ANIMATED_DURATION_SEC;
  const stepWidth = width / (curve.levels.length - 1);
  const points = curve.levels.map(
    (level, step) => `${(step * stepWidth).toFixed(1)} ${convertLevelToY(level).toFixed(1)}`,
  );
  const line = `M${points.join('L')}`;

  return (
    <View
      accessible
      role="img"
      aria-label={caption ?? 'Modulation preview'}
      style={[styles.preview, { backgroundColor: colors.fill }]}
      onLayout={handleLayout}
    >
      <Svg width={width} height={PREVIEW_HEIGHT}>
        <Path d={`${line}V${PREVIEW_HEIGHT}H0Z`} fill={colors.modulation} fillOpacity={0.08} />
        <Path d={line} fill="none" stroke={colors.modulation} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
      {hasDot && <TravelingDot curve={curve} width={width} />}
      <ControlText variant="caption" weight="regular" color="secondaryText" style={styles.caption}>
        {caption}
      </ControlText>
    </View>
  );
}

function TravelingDot({
  curve: { levels, durationSec },
  width,
}: {
  curve: ModulationCurve;
  width: number;
}): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(0);
    progress.set(withRepeat(withTiming(1, { duration: 1000 * durationSec, easing: Easing.linear }), -1));
  }, [progress, durationSec]);

  const positionStyle = useAnimatedStyle(() => {
    const level = levels[Math.round(progress.get() * (levels.length - 1))];
    return { transform: [{ translateX: progress.get() * width }, { translateY: convertLevelToY(level) }] };
  });
  return <Animated.View style={[styles.dot, { backgroundColor: colors.white }, positionStyle]} />;
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT, borderRadius: RADII.button, overflow: 'hidden', justifyContent: 'center' },
  caption: { position: 'absolute', right: 12 },
  dot: {
    position: 'absolute',
    top: -DOT_RADIUS,
    left: -DOT_RADIUS,
    width: 2 * DOT_RADIUS,
    height: 2 * DOT_RADIUS,
    borderRadius: DOT_RADIUS,
  },
});
