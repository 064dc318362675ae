/** Opens the sheets that contain Player components. It imports none of them, so those components can import it. */
import { showToast } from '@lib/feedback/toast';
import type { Knobs } from '@lib/player/controls/knobs';
import { showSheet } from '@lib/sheets/sheetStack';

export type ControlSection = 'snapshots' | 'morph' | 'output' | 'tempo';

export function showControls(title: string, sections: ControlSection[]): void {
  void showSheet('controls', { payload: { title, sections } });
}

/** The knob is cleared only after the editor has closed, because an editor without a knob would collapse on its way out. */
export async function showKnobEditor(knobs: Knobs, slot: number): Promise<void> {
  if ((await showSheet('knobEditor', { payload: { slot } })) === 'clear') {
    const restoreKnob = knobs.clearSlot(slot);
    showToast({ message: `Cleared knob ${slot + 1}`, action: { label: 'Undo', onPress: restoreKnob } });
  }
}
