import type { WindowPointerBody } from '@lib/api/types.gen';

import { WindowPointer } from './windowPointer';

let messages: WindowPointerBody[];
let pointer: WindowPointer;

beforeEach(() => {
  jest.useFakeTimers();
  messages = [];
  pointer = new WindowPointer({ sendWindowPointer: (message) => messages.push(message) });
});

afterEach(() => jest.useRealTimers());

function listPressedXCoordinates(): number[] {
  return messages.filter((message) => message.buttonMask !== 0).map((message) => message.x);
}

describe('WindowPointer', () => {
  it('hovers, presses and releases the left button for a click', () => {
    pointer.clickLeftButton({ x: 5, y: 6 }, 1);
    expect(messages.map((message) => message.buttonMask)).toEqual([0, 1, 0]);
  });

  it('hovers, presses and releases the right button for a right click', () => {
    pointer.clickRightButton({ x: 5, y: 6 });
    expect(messages.map((message) => message.buttonMask)).toEqual([0, 2, 0]);
  });

  it('clicks one pixel twice for a double-tap', () => {
    pointer.clickLeftButton({ x: 100, y: 100 }, 0.5);
    jest.advanceTimersByTime(200);
    pointer.clickLeftButton({ x: 120, y: 100 }, 0.5);

    expect(listPressedXCoordinates()).toEqual([100, 100]);
  });

  it.each([
    ['a late', 600, 110],
    ['a distant', 200, 160],
  ])('clicks the touched pixel for %s second tap', (_, delayMs, x) => {
    pointer.clickLeftButton({ x: 100, y: 100 }, 1);
    jest.advanceTimersByTime(delayMs);
    pointer.clickLeftButton({ x, y: 100 }, 1);

    expect(listPressedXCoordinates()).toEqual([100, x]);
  });

  it('holds the left button from the start of a drag to its last pixel', () => {
    pointer.startDrag({ x: 10, y: 50 });
    pointer.moveDrag({ x: 10, y: 20 });
    pointer.moveDrag({ x: 10, y: 20 });
    pointer.endDrag();
    pointer.endDrag();

    expect(messages).toEqual([
      { x: 10, y: 50, buttonMask: 0 },
      { x: 10, y: 50, buttonMask: 1 },
      { x: 10, y: 20, buttonMask: 1 },
      { x: 10, y: 20, buttonMask: 0 },
    ]);
  });

  it('adds small moves up to one wheel step', () => {
    [-10, -10, -10].forEach((changeY) => pointer.turnWheel({ x: 1, y: 2 }, changeY));

    expect(messages).toEqual([{ x: 1, y: 2, buttonMask: 0, scrollSteps: 1 }]);
  });

  it("keeps a fast scroll within the protocol's limit", () => {
    pointer.turnWheel({ x: 1, y: 2 }, 5000);

    expect(messages[0].scrollSteps).toBe(-20);
  });
});
