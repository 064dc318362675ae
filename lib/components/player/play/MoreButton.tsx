import IconDots from '@tabler/icons-react-native/IconDots';
import type { ReactElement } from 'react';

import { IconButton } from '@lib/components/IconButton';
import { type ControlSection, showControls } from '@lib/sheets/player/showSheets';

/** Opens the `sections` for which the layout has no room. */
export function MoreButton({ sections }: { sections: ControlSection[] }): ReactElement {
  const label = 'More controls';
  return <IconButton icon={IconDots} label={label} variant="filled" onPress={() => showControls(label, sections)} />;
}
