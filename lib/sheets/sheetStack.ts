/**
 * On iOS each sheet is a presented view controller. While one is being dismissed, UIKit ignores a request to present
 * or dismiss another, which loses the share sheet or leaves an invisible modal that takes every touch.
 */

import { getSheetStack, SheetManager } from 'react-native-actions-sheet';

import { sleep } from '@lib/util/sleep';

/** The library reports a close before React unmounts the modal, and an unmounted modal emits no dismissal event. */
const DISMISSAL_DURATION_MS = 80;

/** Resolves to the sheet's result, once the caller can present something else. */
export const showSheet: typeof SheetManager.show = async (id, options) => {
  const result = await SheetManager.show(id, options);
  await sleep(DISMISSAL_DURATION_MS);
  return result;
};

/** Closes the sheets one at a time, the topmost first. */
export async function hideAllSheets(): Promise<void> {
  for (const { id, context } of getSheetStack().reverse()) {
    await SheetManager.hide(id, { context });
    await sleep(DISMISSAL_DURATION_MS);
  }
}
