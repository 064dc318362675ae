import IconAdjustmentsHorizontal from '@tabler/icons-react-native/IconAdjustmentsHorizontal';
import IconAppWindow from '@tabler/icons-react-native/IconAppWindow';
import IconArrowsMove from '@tabler/icons-react-native/IconArrowsMove';
import IconPiano from '@tabler/icons-react-native/IconPiano';
import IconStack2 from '@tabler/icons-react-native/IconStack2';
import { useDeferredValue } from 'react';

import { type PlayerPane, usePlayerViewStore } from '@lib/stores/playerView';
import type { IconComponent } from '@lib/types/icon';

export const PANES: { value: PlayerPane; label: string; fullLabel?: string; icon: IconComponent }[] = [
  { value: 'play', label: 'Play', icon: IconPiano },
  { value: 'xyPad', label: 'XY pad', icon: IconArrowsMove },
  { value: 'parameters', label: 'Parameters', icon: IconAdjustmentsHorizontal },
  { value: 'effects', label: 'Effects', icon: IconStack2 },
  { value: 'window', label: 'Window', fullLabel: 'Plugin window', icon: IconAppWindow },
];

/** Returns the pane to draw. It follows the selected one at low priority, so React yields to audio while it renders. */
export function useVisiblePane(): PlayerPane {
  return useDeferredValue(usePlayerViewStore((view) => view.pane));
}

/** Returns which parts of the keyboard a phone shows under `pane`. */
export function useKeyboardParts(pane: PlayerPane): { hasKeyboard: boolean; hasToolbar: boolean } {
  const isOptionalKeyboardShown = usePlayerViewStore((view) => view.isOptionalKeyboardShown);
  if (pane === 'xyPad' || pane === 'window') {
    return { hasKeyboard: isOptionalKeyboardShown, hasToolbar: isOptionalKeyboardShown };
  }
  return { hasKeyboard: true, hasToolbar: pane === 'play' };
}
