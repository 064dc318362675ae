import type { ReactElement } from 'react';
import { useSheetPayload } from 'react-native-actions-sheet';

import { MorphRow } from '@lib/components/player/play/MorphRow';
import { SnapshotBar } from '@lib/components/player/play/SnapshotBar';
import { SheetColumns } from '@lib/components/SheetColumns';
import { SheetFrame } from '@lib/components/SheetFrame';

import { OutputSection } from './OutputSection';
import { TempoSection } from './TempoSection';

export function ControlsSheet(): ReactElement {
  const { title, sections } = useSheetPayload('controls');
  const output = sections.includes('output') && <OutputSection />;
  const otherSections = (
    <>
      {sections.includes('morph') && <MorphRow />}
      {sections.includes('tempo') && <TempoSection />}
    </>
  );
  const hasColumns = sections.length > 1;
  return (
    <SheetFrame title={title} hasColumns={hasColumns} isDraggable={false}>
      {sections.includes('snapshots') && <SnapshotBar />}
      {hasColumns ? <SheetColumns first={otherSections} second={output} /> : output || otherSections}
    </SheetFrame>
  );
}
