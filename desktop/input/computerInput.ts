import type { DOMAttributes, PointerEvent, RefAttributes, WheelEvent as ReactWheelEvent } from 'react';

import { clampValue } from '@lib/parameters/range';
import type { AdjustableInput, ButtonInput, ComputerInput, SurfaceInput } from '@lib/platform/computerInput';
import type { Point } from '@lib/util/geometry';

type ElementProps = DOMAttributes<HTMLElement> & { tabIndex?: number; dataSet?: { takesWheel: true } };

const WHEEL_TARGET_PROPS = { dataSet: { takesWheel: true } } as const;
const WHEEL_TARGET_SELECTOR = '[data-takes-wheel]';

/** Browsers report 100 to 140 pixels for one notch, and a touchpad reports fractions of that. */
const NOTCH_PIXELS = 100;
/** A longer pause ends a series of adjustments. By then the control has rendered its latest position. */
const ADJUSTMENT_TIMEOUT_MS = 400;
const FINE_STEP_FACTOR = 0.1;
const ZOOM_FACTOR_PER_NOTCH = 1.25;
const POSITION_RANGE = { min: 0, max: 1 };
const ARROW_STEPS: Record<string, number> = { ArrowUp: 1, ArrowRight: 1, ArrowDown: -1, ArrowLeft: -1 };

/** Bits of `MouseEvent.buttons`. */
const LEFT_AND_RIGHT_BUTTONS = 0b011;
const MIDDLE_BUTTON = 0b100;

/** The mouse and the focus keys, through the DOM props that react-native-web passes on. */
export function createComputerInput(page: Window): ComputerInput {
  let adjustment: { element: HTMLElement; position: number; timeMs: number } | undefined;
  let scrollPoint: Point | undefined;

  // React's own wheel listener is passive, so this one decides whether the wheel scrolls or goes to a control.
  page.addEventListener(
    'wheel',
    (event) => {
      // A slider that scrolls under a resting pointer must not take over the wheel.
      const isScrolling = scrollPoint?.x === event.screenX && scrollPoint.y === event.screenY;
      if (!isScrolling && (event.target as Element).closest(WHEEL_TARGET_SELECTOR)) {
        event.preventDefault();
      } else {
        scrollPoint = { x: event.screenX, y: event.screenY };
      }
    },
    { capture: true, passive: false },
  );

  function getAdjustableProps({ position, positionStep, onChange }: AdjustableInput): ElementProps {
    function adjustPosition(element: HTMLElement, stepCount: number, isFine: boolean): void {
      // `position` lags behind fast turns, and a stepped parameter rounds small ones away.
      const timeMs = performance.now();
      const previous =
        adjustment?.element === element && timeMs - adjustment.timeMs < ADJUSTMENT_TIMEOUT_MS
          ? adjustment
          : { position };
      const change = stepCount * positionStep * (isFine ? FINE_STEP_FACTOR : 1);
      adjustment = { element, position: clampValue(previous.position + change, POSITION_RANGE), timeMs };
      onChange(adjustment.position);
    }

    return {
      ...WHEEL_TARGET_PROPS,
      tabIndex: 0,
      onWheel(event) {
        if (event.defaultPrevented) {
          adjustPosition(event.currentTarget, -countNotches(event), event.shiftKey);
        }
      },
      onKeyDown(event) {
        if (event.key in ARROW_STEPS) {
          event.preventDefault();
          adjustPosition(event.currentTarget, ARROW_STEPS[event.key], event.shiftKey);
        }
      },
    };
  }

  return {
    keyboardHint: 'Play with the keys A to L · Z and X change the octave',
    getAdjustableProps,
    getButtonProps,
    getSurfaceProps,
    getDialogContentProps,
  };
}

/** react-native-actions-sheet passes no accessibility props to its Modal, which is the dialog element. */
function getDialogContentProps(label: string): RefAttributes<HTMLElement> {
  return { ref: (element) => element?.closest('[aria-modal]')?.setAttribute('aria-label', label) };
}

function getButtonProps({ onSecondaryPress }: ButtonInput): ElementProps {
  return {
    onContextMenu(event) {
      event.preventDefault();
      onSecondaryPress();
    },
  };
}

function getSurfaceProps({ onPointer, onScroll, onZoom, onPan }: SurfaceInput): ElementProps {
  function handlePointer(event: PointerEvent<HTMLElement>): void {
    if (event.buttons & MIDDLE_BUTTON) {
      onPan({ x: event.movementX, y: event.movementY });
    } else if (event.isPrimary) {
      onPointer(getLocalPoint(event), event.buttons & LEFT_AND_RIGHT_BUTTONS);
    }
  }

  return {
    ...WHEEL_TARGET_PROPS,
    onPointerDown(event) {
      event.currentTarget.setPointerCapture(event.pointerId);
      handlePointer(event);
    },
    // Keeps the focus in the field that types into the plugin.
    onMouseDown: (event) => event.preventDefault(),
    onPointerMove: handlePointer,
    onPointerUp: handlePointer,
    onPointerCancel: handlePointer,
    onContextMenu: (event) => event.preventDefault(),
    onWheel(event) {
      // A touchpad's pinch also arrives as a wheel event with ctrlKey.
      if (event.ctrlKey) {
        onZoom(getLocalPoint(event), ZOOM_FACTOR_PER_NOTCH ** -countNotches(event));
      } else {
        onScroll(getLocalPoint(event), countNotches(event));
      }
    },
  };
}

/** Returns -1..1, positive downwards. With Shift held, browsers report the wheel as horizontal. */
function countNotches({ deltaX, deltaY, shiftKey }: ReactWheelEvent): number {
  return clampValue((shiftKey ? deltaY || deltaX : deltaY) / NOTCH_PIXELS, { min: -1, max: 1 });
}

function getLocalPoint({ currentTarget, clientX, clientY }: PointerEvent | ReactWheelEvent): Point {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}
