/** The angle between a knob's lowest and highest position. */
const SWEEP_DEGREES = 270;

/** The vertical drag, in points, that turns a knob through its whole range. */
const FULL_TRAVEL = 180;
/** A finger drifts this far sideways, in points, without the intent of fine control. */
const FINE_CONTROL_THRESHOLD = 28;
/** Each further sideways step of this many points adds one `FULL_TRAVEL` to the drag. */
const FINE_CONTROL_STEP = 14;

interface KnobGeometry {
  center: number;
  ringRadius: number;
  trackRadius: number;
  trackWidth: number;
  capRadius: number;
}

/** `size` is the side of the square that holds the knob and its modulation ring. */
export function computeKnobGeometry(size: number): KnobGeometry {
  return {
    center: size / 2,
    ringRadius: size * 0.47,
    trackRadius: size * 0.38,
    trackWidth: size * 0.062,
    capRadius: size * 0.285,
  };
}

/** Returns the clockwise angle from 12 o'clock, in degrees, of `position` in 0..1. */
export function convertPositionToAngle(position: number): number {
  'worklet';
  return (position - 0.5) * SWEEP_DEGREES;
}

export function computeArcLength(radius: number): number {
  return (2 * Math.PI * radius * SWEEP_DEGREES) / 360;
}

/** Returns the SVG path of the arc between two positions in 0..1. */
export function describeArc(center: number, radius: number, startPosition = 0, endPosition = 1): string {
  const [start, end] = [startPosition, endPosition].map((position) => {
    const radians = (convertPositionToAngle(position) * Math.PI) / 180;
    return `${(center + radius * Math.sin(radians)).toFixed(2)} ${(center - radius * Math.cos(radians)).toFixed(2)}`;
  });
  const largeArcFlag = (endPosition - startPosition) * SWEEP_DEGREES > 180 ? 1 : 0;
  return `M ${start} A ${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`;
}

/** Returns the change of position for a vertical move of `changeY` points, `translationX` points beside the knob. */
export function computePositionChange(changeY: number, translationX: number): number {
  'worklet';
  const fineSteps = Math.max(0, Math.abs(translationX) - FINE_CONTROL_THRESHOLD) / FINE_CONTROL_STEP;
  return -changeY / (FULL_TRAVEL * (1 + fineSteps));
}
