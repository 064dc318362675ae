import { registerSheet, type SheetDefinition } from 'react-native-actions-sheet';

import { ControlsSheet } from './controls/ControlsSheet';
import { KnobEditorSheet } from './knobEditor/KnobEditorSheet';
import { LatencySheet } from './LatencySheet';
import { type SearchPayload, SearchSheet } from './SearchSheet';
import type { ControlSection } from './showSheets';

declare module 'react-native-actions-sheet' {
  interface Sheets {
    controls: SheetDefinition<{ payload: { title: string; sections: ControlSection[] } }>;
    knobEditor: SheetDefinition<{ payload: { slot: number }; returnValue: 'clear' | undefined }>;
    latency: SheetDefinition;
    search: SheetDefinition<{ payload: SearchPayload<unknown>; returnValue: { index: number } | undefined }>;
  }
}

registerSheet('controls', ControlsSheet);
registerSheet('knobEditor', KnobEditorSheet);
registerSheet('latency', LatencySheet);
registerSheet('search', SearchSheet);
