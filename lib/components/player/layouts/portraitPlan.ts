import { clampValue } from '@lib/parameters/range';
import { MIN_TOUCH_SIZE } from '@lib/theme/theme';
import type { Size } from '@lib/util/geometry';

import { KNOB_GAP } from '../play/KnobGrid';

/** The preset stepper, the snapshots and the keyboard's toolbar, with their gaps. */
const ESSENTIAL_ROWS_HEIGHT = 3 * MIN_TOUCH_SIZE + 28;
/** Below this height, the white part of a key is too short to choose a velocity on. */
const MIN_KEYBOARD_HEIGHT = 132;
const PREFERRED_KNOB_SIZE = 62;
const KNOB_SIZE_RANGE = { min: 54, max: 92 };
const KNOB_ROW_COUNT = 2;
const KNOB_COLUMN_COUNT = 4;

interface PortraitPlan {
  knobSize: number;
  hasMorphRow: boolean;
  hasOutputRow: boolean;
}

/**
 * Fits the Play pane and its keyboard into `size` without scrolling. The output row collapses first, then the morph
 * row, then the knobs shrink. Spare height is shared between the knobs and the keyboard.
 */
export function planPortraitLayout({ width, height }: Size, knobLabelHeight: number): PortraitPlan {
  const knobsHeight = KNOB_ROW_COUNT * (PREFERRED_KNOB_SIZE + knobLabelHeight);
  const freeHeight = height - ESSENTIAL_ROWS_HEIGHT - MIN_KEYBOARD_HEIGHT - knobsHeight;
  const secondaryRowCount = clampValue(Math.floor(freeHeight / MIN_TOUCH_SIZE), { min: 0, max: 2 });
  const spareHeight = freeHeight - secondaryRowCount * MIN_TOUCH_SIZE;
  const knobSize = Math.min(
    PREFERRED_KNOB_SIZE + spareHeight / 2 / KNOB_ROW_COUNT,
    width / KNOB_COLUMN_COUNT - KNOB_GAP,
  );
  return {
    knobSize: Math.floor(clampValue(knobSize, KNOB_SIZE_RANGE)),
    hasMorphRow: secondaryRowCount >= 1,
    hasOutputRow: secondaryRowCount >= 2,
  };
}
