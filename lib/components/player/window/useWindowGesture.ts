import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '@lib/feedback/haptics';
import type { Point } from '@lib/util/geometry';
import {
  mapToWindow,
  panViewport,
  type Viewport,
  type ViewportBounds,
  zoomViewport,
} from '@lib/player/window/viewport';
import type { WindowPointer } from '@lib/player/window/windowPointer';

/** Leaves time for the second finger of a pinch to land before the first one drags a control. */
const DRAG_THRESHOLD = 8;

interface WindowGestureOptions {
  viewport: SharedValue<Viewport>;
  bounds: ViewportBounds;
  pointer: WindowPointer;
  /** Whether a one-finger drag turns the mouse wheel instead of holding the left button. */
  isScrollMode: boolean;
}

/** One finger is the host's mouse. Two fingers zoom and pan `viewport`, on the UI thread alone. */
export function useWindowGesture({ viewport, bounds, pointer, isScrollMode }: WindowGestureOptions): ComposedGesture {
  const touchedPixel = useSharedValue<Point>({ x: 0, y: 0 });

  return useMemo(() => {
    // A worklet can capture these functions, but not the class instance that holds them.
    const { clickLeftButton, clickRightButton, startDrag, moveDrag, endDrag, turnWheel } = pointer;

    const tap = Gesture.Tap()
      .maxDistance(DRAG_THRESHOLD)
      .onTouchesDown((event, stateManager) => {
        if (event.numberOfTouches > 1) {
          stateManager.fail();
        }
      })
      .onStart((event) => scheduleOnRN(clickLeftButton, mapToWindow(viewport.get(), event), viewport.get().scale));

    const longPress = Gesture.LongPress().onStart((event) => {
      scheduleOnRN(clickRightButton, mapToWindow(viewport.get(), event));
      scheduleOnRN(playHaptic, 'impact');
    });

    const drag = Gesture.Pan()
      .maxPointers(1)
      .minDistance(DRAG_THRESHOLD)
      .onBegin((event) => touchedPixel.set(mapToWindow(viewport.get(), event)))
      .onStart(() => {
        if (!isScrollMode) {
          scheduleOnRN(startDrag, touchedPixel.get());
        }
      })
      .onChange((event) => {
        if (isScrollMode) {
          scheduleOnRN(turnWheel, touchedPixel.get(), event.changeY);
        } else {
          scheduleOnRN(moveDrag, mapToWindow(viewport.get(), event));
        }
      })
      .onFinalize(() => scheduleOnRN(endDrag));

    const zoom = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      viewport.set(zoomViewport(viewport.get(), scaleChange, { x: focalX, y: focalY }, bounds)),
    );

    const pan = Gesture.Pan()
      .minPointers(2)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        viewport.set(panViewport(viewport.get(), { x: changeX, y: changeY }, bounds)),
      );

    return Gesture.Race(Gesture.Simultaneous(zoom, pan), drag, longPress, tap);
  }, [viewport, bounds, pointer, isScrollMode, touchedPixel]);
}
