import { memo, type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '@lib/hooks/useStableCallback';

import { type Adjustable, getAdjustableProps } from '../adjustableProps';
import { useControlPosition } from '../useControlPosition';
import { KnobDial } from './KnobDial';
import { computePositionChange } from './knobGeometry';

/** Small enough to feel immediate, and large enough that the taps of a double-tap do not turn the knob. */
const DRAG_THRESHOLD = 4;

interface KnobProps extends Adjustable, PropsWithChildren {
  size: number;
  /** Called on a double-tap. */
  onReset: () => void;
  /** Pass false inside a sheet, whose own vertical pan would compete with the knob's. */
  isDraggable?: boolean;
}

/** Drag vertically to turn it, and move sideways for fine control. `children` are drawn around the dial. */
export function Knob({ size, onReset, isDraggable = true, children, ...control }: KnobProps): ReactElement {
  const isDragging = useSharedValue(false);
  const position = useControlPosition(control.position, isDragging);
  const handleChange = useStableCallback(control.onChange);
  const handleReset = useStableCallback(onReset);

  return (
    <View style={{ width: size, height: size }} {...getAdjustableProps(control)}>
      <KnobDial size={size} position={position} isTouched={isDragging} />
      {children}
      {isDraggable && (
        <KnobTouchArea position={position} isDragging={isDragging} onChange={handleChange} onReset={handleReset} />
      )}
    </View>
  );
}

interface KnobTouchAreaProps extends Pick<KnobProps, 'onChange' | 'onReset'> {
  position: SharedValue<number>;
  isDragging: SharedValue<boolean>;
}

/** Memoized, because each render of a `GestureDetector` reconfigures its native handlers. */
const KnobTouchArea = memo(function KnobTouchArea({
  position,
  isDragging,
  onChange,
  onReset,
}: KnobTouchAreaProps): ReactElement {
  const gesture = useMemo(() => {
    const turn = Gesture.Pan()
      .minDistance(DRAG_THRESHOLD)
      .onBegin(() => isDragging.set(true))
      .onChange(({ changeY, translationX }) => {
        const nextPosition = clamp(position.get() + computePositionChange(changeY, translationX), 0, 1);
        if (nextPosition !== position.get()) {
          position.set(nextPosition);
          scheduleOnRN(onChange, nextPosition);
        }
      })
      .onFinalize(() => isDragging.set(false));
    const reset = Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => scheduleOnRN(onReset));
    return Gesture.Race(turn, reset);
  }, [position, isDragging, onChange, onReset]);

  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
