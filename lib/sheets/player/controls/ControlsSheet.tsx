import type { ReactElement } from 'react';
import { useSheetPayload } from 'react-native-actions-sheet';

import { MorphRow } from '@lib/components/player/play/MorphRow';
import { SnapshotBar } from '@lib/components/player/play/SnapshotBar';
import { SheetFrame } from '@lib/components/SheetFrame';

import { OutputSection } from './OutputSection';
import { TempoSection } from './TempoSection';

export function ControlsSheet(): ReactElement {
  const { title, sections } = useSheetPayload('controls');
  return (
    <SheetFrame title={title} isDraggable={false}>
      {sections.includes('snapshots') && <SnapshotBar />}
      {sections.includes('morph') && <MorphRow />}
      {sections.includes('output') && <OutputSection />}
      {sections.includes('tempo') && <TempoSection />}
    </SheetFrame>
  );
}
