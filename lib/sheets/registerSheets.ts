import { registerSheet, type SheetDefinition } from 'react-native-actions-sheet';

import type { Settings } from '@lib/stores/settings';

import { ConfirmSheet, type ConfirmPayload } from './ConfirmSheet';
import { PairingSheet, type PairingPayload } from './PairingSheet';
import { PromptSheet, type PromptPayload } from './PromptSheet';
import { SelectSheet, type SelectPayload } from './SelectSheet';
import { TryOutSheet } from './TryOutSheet';

declare module 'react-native-actions-sheet' {
  interface Sheets {
    confirm: SheetDefinition<{ payload: ConfirmPayload; returnValue: boolean | undefined }>;
    select: SheetDefinition<{ payload: SelectPayload<unknown>; returnValue: { index: number } | undefined }>;
    prompt: SheetDefinition<{ payload: PromptPayload; returnValue: boolean | undefined }>;
    pairing: SheetDefinition<{ payload: PairingPayload; returnValue: boolean | undefined }>;
    tryOut: SheetDefinition<{ returnValue: Settings['tryOutLatencyMs'] | undefined }>;
  }
}

registerSheet('confirm', ConfirmSheet);
registerSheet('select', SelectSheet);
registerSheet('prompt', PromptSheet);
registerSheet('pairing', PairingSheet);
registerSheet('tryOut', TryOutSheet);
