import type { Point } from '@lib/util/geometry';

/** A knob or slider. Positions are in 0..1. */
export interface AdjustableInput {
  position: number;
  /** The change for one notch of the wheel or one arrow key. */
  positionStep: number;
  onChange(position: number): void;
}

export interface ButtonInput {
  /** The right button, which does what a long press does. */
  onSecondaryPress(): void;
}

/** A view that follows the mouse itself. Each point is relative to the view. */
export interface SurfaceInput {
  /** Also called without a button. In `buttonMask`, 1 is the left button and 2 is the right. */
  onPointer(point: Point, buttonMask: number): void;
  /** `notchCount` is positive downwards, and can be a fraction. */
  onScroll(point: Point, notchCount: number): void;
  onZoom(point: Point, factor: number): void;
  onPan(translation: Point): void;
}

/** A mouse and a keyboard. Each method returns the props to spread on the control's view. */
export interface ComputerInput {
  /** Tells the user which keys play notes. */
  readonly keyboardHint: string;
  getAdjustableProps(control: AdjustableInput): object;
  getButtonProps(button: ButtonInput): object;
  getSurfaceProps(surface: SurfaceInput): object;
  /** Makes `label` the accessible name of the dialog that contains the view. */
  getDialogContentProps(label: string): object;
}
