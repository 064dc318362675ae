/** Zoom and pan of a plugin window inside a view. Gestures call the worklets on the UI thread. */
import type { Point, Size } from '@lib/util/geometry';

/** The window's pixel (0, 0) is drawn at the view's point (`x`, `y`), and one pixel spans `scale` points. */
export interface Viewport extends Point {
  scale: number;
  /** Whether the user has zoomed in from the whole window. */
  isZoomed: boolean;
}

/** Draws nothing until `refitViewport` has given it a scale. */
export const INITIAL_VIEWPORT: Viewport = { scale: 0, x: 0, y: 0, isZoomed: false };

export interface ViewportBounds {
  viewSize: Size;
  windowSize: Size;
}

/** A control of 12 pixels, the smallest that is common, then spans a 44-point touch target. */
const MAX_SCALE = 4;
/** A small window is not enlarged further at first, because its picture would blur. */
const MAX_FITTED_SCALE = 2;

function computeFittedScale({ viewSize, windowSize }: ViewportBounds): number {
  'worklet';
  return Math.min(viewSize.width / windowSize.width, viewSize.height / windowSize.height, MAX_FITTED_SCALE);
}

/** Centres content that is smaller than the view, and leaves no gap beside content that is larger. */
function constrainOffset(offset: number, contentLength: number, viewLength: number): number {
  'worklet';
  const freeLength = viewLength - contentLength;
  return freeLength >= 0 ? freeLength / 2 : Math.min(0, Math.max(freeLength, offset));
}

/** Returns `viewport` moved by `translation` points, as far as the window's edges allow. */
export function panViewport(viewport: Viewport, translation: Point, bounds: ViewportBounds): Viewport {
  'worklet';
  const { viewSize, windowSize } = bounds;
  return {
    ...viewport,
    x: constrainOffset(viewport.x + translation.x, windowSize.width * viewport.scale, viewSize.width),
    y: constrainOffset(viewport.y + translation.y, windowSize.height * viewport.scale, viewSize.height),
  };
}

/** Returns `viewport` for new `bounds`, as when a menu opens. It shows the whole window unless the user has zoomed in. */
export function refitViewport(viewport: Viewport, bounds: ViewportBounds): Viewport {
  const scale = Math.max(computeFittedScale(bounds), viewport.isZoomed ? viewport.scale : 0);
  return panViewport({ ...viewport, scale }, { x: 0, y: 0 }, bounds);
}

/** Returns `viewport` zoomed by `factor`, with the pixel under the view's point `focus` left in place. */
export function zoomViewport(viewport: Viewport, factor: number, focus: Point, bounds: ViewportBounds): Viewport {
  'worklet';
  const fittedScale = computeFittedScale(bounds);
  const scale = Math.min(MAX_SCALE, Math.max(fittedScale, viewport.scale * factor));
  const growth = scale / viewport.scale - 1;
  const translation = { x: (viewport.x - focus.x) * growth, y: (viewport.y - focus.y) * growth };
  return panViewport({ ...viewport, scale, isZoomed: scale > fittedScale }, translation, bounds);
}

/** Returns the window pixel under the view's point `viewPoint`. It may lie outside the window. */
export function mapToWindow(viewport: Viewport, viewPoint: Point): Point {
  'worklet';
  return {
    x: Math.floor((viewPoint.x - viewport.x) / viewport.scale),
    y: Math.floor((viewPoint.y - viewport.y) / viewport.scale),
  };
}
