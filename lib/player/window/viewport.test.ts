import fc from 'fast-check';

import { fitViewport, mapToWindow, panViewport, zoomViewport } from './viewport';

const bounds = { viewSize: { width: 400, height: 600 }, windowSize: { width: 1000, height: 500 } };

describe('viewport', () => {
  it('fits and centres the window', () => {
    expect(fitViewport(bounds)).toEqual({ scale: 0.4, x: 0, y: 200 });
  });

  it('keeps the pixel under a pinch in place', () => {
    const focus = { x: 101, y: 301 };
    const viewport = fitViewport(bounds);

    expect(mapToWindow(zoomViewport(viewport, 5, focus, bounds), focus)).toEqual(mapToWindow(viewport, focus));
  });

  it('does not zoom out beyond the whole window', () => {
    expect(zoomViewport(fitViewport(bounds), 0.1, { x: 0, y: 0 }, bounds)).toEqual(fitViewport(bounds));
  });

  it("stops a pan at the window's edges", () => {
    const viewport = panViewport({ scale: 2, x: -100, y: -100 }, { x: 5000, y: -5000 }, bounds);

    expect(viewport).toEqual({ scale: 2, x: 0, y: -400 });
  });

  it('maps a tap on a corner to that pixel at any size and zoom', () => {
    const size = fc.record({ width: fc.integer({ min: 600, max: 2000 }), height: fc.integer({ min: 600, max: 2000 }) });
    const scale = fc.double({ min: 1, max: 4, noNaN: true });

    fc.assert(
      fc.property(size, scale, (windowSize, zoomScale) => {
        const farEnd = { x: -10_000, y: -10_000 };
        const viewport = panViewport({ scale: zoomScale, x: 0, y: 0 }, farEnd, { ...bounds, windowSize });

        expect(mapToWindow(viewport, { x: 399.5, y: 599.5 })).toEqual({
          x: windowSize.width - 1,
          y: windowSize.height - 1,
        });
      }),
      { seed: 1 },
    );
  });
});
