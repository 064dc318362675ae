import fc from 'fast-check';

import { INITIAL_VIEWPORT, mapToWindow, panViewport, refitViewport, zoomViewport } from './viewport';

const bounds = { viewSize: { width: 400, height: 600 }, windowSize: { width: 1000, height: 500 } };
const fittedViewport = refitViewport(INITIAL_VIEWPORT, bounds);
const zoomedViewport = { scale: 2, x: -100, y: -100, isZoomed: true };

describe('viewport', () => {
  it('fits and centres the window', () => {
    expect(fittedViewport).toMatchObject({ scale: 0.4, x: 0, y: 200 });
  });

  it('keeps the zoom when a menu enlarges the window', () => {
    const enlargedBounds = { ...bounds, windowSize: { width: 1000, height: 700 } };

    expect(refitViewport(zoomedViewport, enlargedBounds)).toEqual(zoomedViewport);
  });

  it('keeps the pixel under a pinch in place', () => {
    const focus = { x: 101, y: 301 };

    expect(mapToWindow(zoomViewport(fittedViewport, 5, focus, bounds), focus)).toEqual(
      mapToWindow(fittedViewport, focus),
    );
  });

  it('does not zoom out beyond the whole window', () => {
    expect(zoomViewport(fittedViewport, 0.1, { x: 0, y: 0 }, bounds)).toEqual(fittedViewport);
  });

  it("stops a pan at the window's edges", () => {
    const viewport = panViewport(zoomedViewport, { x: 5000, y: -5000 }, bounds);

    expect(viewport).toMatchObject({ scale: 2, x: 0, y: -400 });
  });

  it('maps a tap on a corner to that pixel at any size and zoom', () => {
    const size = fc.record({ width: fc.integer({ min: 600, max: 2000 }), height: fc.integer({ min: 600, max: 2000 }) });
    const scale = fc.double({ min: 1, max: 4, noNaN: true });

    fc.assert(
      fc.property(size, scale, (windowSize, zoomScale) => {
        const translationToCorner = { x: -10_000, y: -10_000 };
        const viewport = panViewport({ ...zoomedViewport, scale: zoomScale }, translationToCorner, {
          ...bounds,
          windowSize,
        });

        expect(mapToWindow(viewport, { x: 399.5, y: 599.5 })).toEqual({
          x: windowSize.width - 1,
          y: windowSize.height - 1,
        });
      }),
      { seed: 1 },
    );
  });
});
