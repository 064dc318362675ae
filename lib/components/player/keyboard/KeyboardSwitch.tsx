import IconPiano from '@tabler/icons-react-native/IconPiano';
import type { ReactNode } from 'react';

import { ControlChip } from '@lib/components/controls/ControlChip';
import { useFormFactor } from '@lib/hooks/useFormFactor';
import { updatePlayerView, usePlayerViewStore } from '@lib/stores/playerView';

/** Shows or hides the keyboard under the XY pad and the window. A tablet always has its keyboard. */
export function KeyboardSwitch({ height }: { height?: number }): ReactNode {
  const isShown = usePlayerViewStore((view) => view.isOptionalKeyboardShown);
  return (
    useFormFactor() !== 'tablet' && (
      <ControlChip
        label="Show keyboard"
        icon={IconPiano}
        height={height}
        isOn={isShown}
        prefetchesAudio
        onPress={() => updatePlayerView({ isOptionalKeyboardShown: !isShown })}
      />
    )
  );
}
