import { registerSheet, type SheetDefinition } from 'react-native-actions-sheet';

import { ConfirmSheet, type ConfirmPayload } from './ConfirmSheet';
import { PromptSheet, type PromptPayload } from './PromptSheet';
import { SelectSheet, type SelectPayload } from './SelectSheet';

declare module 'react-native-actions-sheet' {
  interface Sheets {
    confirm: SheetDefinition<{ payload: ConfirmPayload; returnValue: boolean | undefined }>;
    select: SheetDefinition<{ payload: SelectPayload<unknown>; returnValue: { index: number } | undefined }>;
    prompt: SheetDefinition<{ payload: PromptPayload; returnValue: boolean | undefined }>;
  }
}

registerSheet('confirm', ConfirmSheet);
registerSheet('select', SelectSheet);
registerSheet('prompt', PromptSheet);
