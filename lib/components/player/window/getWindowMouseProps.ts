import type { SharedValue } from 'react-native-reanimated';

import {
  mapToWindow,
  panViewport,
  type Viewport,
  type ViewportBounds,
  zoomViewport,
} from '@lib/player/window/viewport';
import type { WindowPointer } from '@lib/player/window/windowPointer';
import { getComputerInput } from '@lib/stores/computerInput';

/** Returns the props that make this device's mouse the host's mouse, or undefined on a touch screen. */
export function getWindowMouseProps(
  viewport: SharedValue<Viewport>,
  bounds: ViewportBounds,
  pointer: WindowPointer,
): object | undefined {
  return getComputerInput()?.getSurfaceProps({
    onPointer: (point, buttonMask) => pointer.setMouseState(mapToWindow(viewport.get(), point), buttonMask),
    onScroll: (point, notchCount) => pointer.scrollBySteps(mapToWindow(viewport.get(), point), notchCount),
    onZoom: (point, factor) => viewport.set(zoomViewport(viewport.get(), factor, point, bounds)),
    onPan: (translation) => viewport.set(panViewport(viewport.get(), translation, bounds)),
  });
}
