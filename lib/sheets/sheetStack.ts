/**
 * On iOS each sheet is a presented view controller. While one is being dismissed, UIKit ignores a request to present
 * or dismiss another, which loses the share sheet or leaves an invisible modal that takes every touch.
 */

import { getSheetStack, SheetManager, type Sheets } from 'react-native-actions-sheet';

import { sleep } from '@lib/util/sleep';

/** The library reports a close before React unmounts the modal, and an unmounted modal emits no dismissal event. */
const DISMISSAL_DURATION_MS = 80;
/** Until a sheet covers the screen, a double tap can request it again. The library would then stack two. */
const OPENING_DURATION_MS = 1000;

const openingSheetIds = new Set<keyof Sheets>();

/** Resolves to the sheet's result once the caller can present something else, or to undefined for a repeated request. */
export async function showSheet<Id extends keyof Sheets>(
  id: Id,
  options?: { payload: Sheets[Id]['payload'] },
): Promise<Sheets[Id]['returnValue'] | undefined> {
  if (openingSheetIds.has(id)) {
    return undefined;
  }
  openingSheetIds.add(id);
  const closure = SheetManager.show(id, options);
  // A sheet that unmounts with its parent reports no closure.
  await Promise.race([closure, sleep(OPENING_DURATION_MS)]);
  openingSheetIds.delete(id);
  const result = await closure;
  await sleep(DISMISSAL_DURATION_MS);
  return result;
}

/** Closes the sheets one at a time, the topmost first. */
export async function hideAllSheets(): Promise<void> {
  for (const { id, context } of getSheetStack().reverse()) {
    await SheetManager.hide(id, { context });
    await sleep(DISMISSAL_DURATION_MS);
  }
}
