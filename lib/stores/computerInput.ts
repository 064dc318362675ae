import type { ComputerInput } from '@lib/platform/computerInput';

import { getServices } from './services';

/** Returns undefined on a touch screen. */
export function getComputerInput(): ComputerInput | undefined {
  return getServices().platform.computerInput;
}

/** Returns the word that starts an instruction to press something. */
export function getPressVerb(): string {
  return getComputerInput() ? 'Click' : 'Tap';
}
