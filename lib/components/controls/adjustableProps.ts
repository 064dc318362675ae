import type { ViewProps } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { getComputerInput } from '@lib/stores/computerInput';

/** A control whose value is a `position` in 0..1. */
export interface Adjustable {
  label: string;
  position: number;
  /** The value as a screen reader speaks it, with its unit. */
  valueText: string;
  /** The change of position per screen reader swipe, notch of a mouse wheel or arrow key. */
  positionStep?: number;
  /** For a control that springs back, because a wheel or an arrow key never lets go of it. */
  isDragOnly?: boolean;
  onChange: (position: number) => void;
}

const DEFAULT_POSITION_STEP = 0.05;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props that make a view adjustable with a screen reader, a mouse wheel and the arrow keys. */
export function getAdjustableProps(control: Adjustable, isDisabled = false): ViewProps {
  const { label, position, valueText, positionStep = DEFAULT_POSITION_STEP, onChange } = control;
  const computerInput = isDisabled || control.isDragOnly ? undefined : getComputerInput();
  return {
    ...computerInput?.getAdjustableProps({ position, positionStep, onChange }),
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: ADJUST_ACTIONS,
    'aria-label': label,
    'aria-disabled': isDisabled,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(position * 100),
    'aria-valuetext': valueText,
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (!isDisabled) {
        onChange(clamp(position + (actionName === 'increment' ? positionStep : -positionStep), 0, 1));
      }
    },
  };
}
