import type { PlayerSession } from '../playerSession';
import type { Point } from '@lib/util/geometry';

const NO_BUTTON = 0;
const LEFT_BUTTON = 1;
const RIGHT_BUTTON = 2;

/** GTK's and Qt's default double-click time. */
const DOUBLE_TAP_INTERVAL_MS = 400;
/** The scatter of a finger's two taps, in view points. */
const DOUBLE_TAP_RADIUS = 16;

/** The drag, in view points, that equals one step of a mouse wheel. */
const SCROLL_STEP_DISTANCE = 24;
/** The limit of `scrollSteps` in one message. */
const MAX_SCROLL_STEP_COUNT = 20;

/** Turns touch gestures, or a real mouse, into the host's mouse. Every `pixel` is in the window's coordinates. */
export class WindowPointer {
  private dragPixel: Point | undefined;
  private previousTap: { pixel: Point; timeMs: number } | undefined;
  private scrollRemainder = 0;

  constructor(private readonly session: Pick<PlayerSession, 'sendWindowPointer'>) {}

  /**
   * Clicks the left button. The second tap of a double-tap clicks the first one's pixel, because toolkits accept only
   * a few pixels between the two. `scale` is the number of view points per pixel.
   */
  readonly clickLeftButton = (pixel: Point, scale: number): void => {
    const timeMs = Date.now();
    const previous = this.previousTap;
    const isDoubleTap =
      previous !== undefined &&
      timeMs - previous.timeMs <= DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(pixel.x - previous.pixel.x, pixel.y - previous.pixel.y) * scale <= DOUBLE_TAP_RADIUS;
    this.sendClick(isDoubleTap ? previous.pixel : pixel, LEFT_BUTTON);
    this.previousTap = isDoubleTap ? undefined : { pixel, timeMs };
  };

  readonly clickRightButton = (pixel: Point): void => this.sendClick(pixel, RIGHT_BUTTON);

  readonly startDrag = (pixel: Point): void => {
    this.sendPress(pixel, LEFT_BUTTON);
    this.dragPixel = pixel;
  };

  readonly moveDrag = (pixel: Point): void => {
    if (this.dragPixel && (pixel.x !== this.dragPixel.x || pixel.y !== this.dragPixel.y)) {
      this.dragPixel = pixel;
      this.session.sendWindowPointer({ ...pixel, buttonMask: LEFT_BUTTON });
    }
  };

  /** Does nothing unless a drag is in progress. */
  readonly endDrag = (): void => {
    if (this.dragPixel) {
      this.session.sendWindowPointer({ ...this.dragPixel, buttonMask: NO_BUTTON });
      this.dragPixel = undefined;
    }
  };

  /** Turns the wheel over `pixel`. A finger that moves up, with a negative `changeY` in view points, scrolls down. */
  readonly turnWheel = (pixel: Point, changeY: number): void => {
    this.scrollRemainder -= changeY;
    const stepCount = Math.trunc(this.scrollRemainder / SCROLL_STEP_DISTANCE);
    if (stepCount !== 0) {
      this.scrollRemainder %= SCROLL_STEP_DISTANCE;
      const scrollSteps = Math.sign(stepCount) * Math.min(Math.abs(stepCount), MAX_SCROLL_STEP_COUNT);
      this.session.sendWindowPointer({ ...pixel, buttonMask: NO_BUTTON, scrollSteps });
    }
  };

  /** Passes on a real mouse, which also hovers. */
  setMouseState(pixel: Point, buttonMask: number): void {
    this.dragPixel = buttonMask === NO_BUTTON ? undefined : pixel;
    this.session.sendWindowPointer({ ...pixel, buttonMask });
  }

  /** Turns the wheel down by `stepCount`. Fractions add up. */
  scrollBySteps(pixel: Point, stepCount: number): void {
    this.turnWheel(pixel, -stepCount * SCROLL_STEP_DISTANCE);
  }

  /** The pointer arrives before the button goes down, because many controls ignore a press without a hover. */
  private sendPress(pixel: Point, buttonMask: number): void {
    this.session.sendWindowPointer({ ...pixel, buttonMask: NO_BUTTON });
    this.session.sendWindowPointer({ ...pixel, buttonMask });
  }

  private sendClick(pixel: Point, buttonMask: number): void {
    this.sendPress(pixel, buttonMask);
    this.session.sendWindowPointer({ ...pixel, buttonMask: NO_BUTTON });
  }
}
